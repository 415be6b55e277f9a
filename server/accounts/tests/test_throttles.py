import pytest

from tests.clients import get_error, log_in
from tests.concurrency import run_concurrently

EMAIL = "lifter@ironweek.test"
THROTTLED = (429, "throttled")


@pytest.fixture
def set_rates(db, settings):
    def update_settings(**rates):
        settings.THROTTLE_RATES = settings.THROTTLE_RATES | rates

    return update_settings


@pytest.mark.parametrize(
    ("scope", "route"),
    [
        ("auth_ip", "POST /auth/signup"),
        ("auth_ip", "POST /auth/login"),
        ("auth_ip", "POST /auth/google"),
        ("auth_ip", "POST /auth/password-reset"),
        ("auth_ip", "POST /auth/password-reset/confirm"),
        ("sign_in_email", "POST /auth/signup"),
        ("password_reset_email", "POST /auth/password-reset"),
        ("receipt_user", "PUT /account/entitlement"),
        ("export_user", "POST /account/export"),
    ],
)
def test_a_route_is_throttled_in_its_scope(set_rates, free_client, scope, route):
    set_rates(**{scope: "1/hour"})
    request = (*route.split(), f'{{"email": "{EMAIL}"}}', "application/json")

    assert free_client.generic(*request).status_code != 429
    assert get_error(free_client.generic(*request)) == THROTTLED


def test_an_email_is_throttled_across_addresses_and_letter_case(set_rates):
    set_rates(sign_in_email="1/hour")
    log_in(EMAIL, REMOTE_ADDR="127.0.0.2")

    assert get_error(log_in(f" {EMAIL.upper()}", REMOTE_ADDR="127.0.0.3")) == THROTTLED


def test_each_client_has_its_own_counter(set_rates):
    set_rates(auth_ip="1/hour", sign_in_email="1/hour")
    log_in(EMAIL, REMOTE_ADDR="127.0.0.2")

    assert log_in("other@ironweek.test", REMOTE_ADDR="127.0.0.3").status_code == 400


def test_a_forwarded_address_is_ignored_without_a_proxy(set_rates):
    set_rates(auth_ip="1/hour")
    log_in(EMAIL)

    assert get_error(log_in(EMAIL, headers={"X-Forwarded-For": "127.0.0.2"})) == THROTTLED


def test_the_counter_resets_after_retry_after(set_rates, advance_clock):
    set_rates(auth_ip="1/hour")
    log_in(EMAIL)

    advance_clock(seconds=int(log_in(EMAIL).headers["Retry-After"]))

    assert log_in(EMAIL).status_code == 400


def test_concurrent_requests_do_not_exceed_the_rate(set_rates, transactional_db):
    set_rates(auth_ip="30/hour")

    responses = run_concurrently(lambda: log_in(EMAIL), count=40)

    assert sorted(response.status_code for response in responses) == [400] * 30 + [429] * 10
