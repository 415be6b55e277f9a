import re
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core import mail

from dev.logins import FREE_EMAIL
from tests.clients import create_client, get_error, log_in
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.usefixtures("transactional_db", "free_user")

NEW_PASSWORD = "heavy triples 5x3"
INVALID_CODE = (400, "invalid_reset_code")


def request_reset(email=FREE_EMAIL):
    return create_client().post("/auth/password-reset", {"email": email})


def request_code():
    request_reset()
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def confirm_reset(code, password=NEW_PASSWORD, email=FREE_EMAIL):
    body = {"email": email, "code": code, "password": password}
    return create_client().post("/auth/password-reset/confirm", body)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_the_code_is_mailed_to_the_account():
    request_reset()

    assert [message.to for message in mail.outbox] == [[FREE_EMAIL]]


def test_an_unknown_email_gets_the_same_response_and_no_mail():
    response = request_reset("unknown@ironweek.test")

    assert mail.outbox == []
    assert response.status_code == request_reset().status_code == 204


def test_a_reset_replaces_the_password():
    confirm_reset(request_code())

    assert log_in(FREE_EMAIL, NEW_PASSWORD).status_code == 200
    assert log_in(FREE_EMAIL).status_code == 400


def test_a_reset_signs_in():
    token = confirm_reset(request_code()).json()["token"]

    assert create_client(token).get("/account").status_code == 200


def test_a_reset_revokes_earlier_tokens(free_client):
    confirm_reset(request_code())

    assert free_client.get("/account").status_code == 401


def test_a_code_works_once():
    code = request_code()
    confirm_reset(code)

    assert get_error(confirm_reset(code)) == INVALID_CODE


def test_a_code_expires_after_15_minutes(advance_clock):
    code = request_code()

    advance_clock(minutes=16)

    assert get_error(confirm_reset(code)) == INVALID_CODE


def test_a_new_code_replaces_the_previous_one():
    previous_code = request_code()
    request_code()

    assert get_error(confirm_reset(previous_code)) == INVALID_CODE


def test_a_code_does_not_reset_another_account(premium_user):
    request_reset(premium_user.email)

    assert get_error(confirm_reset(request_code(), email=premium_user.email)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_allows_five_attempts_even_if_concurrent(failure_count, expected_status):
    code = request_code()

    run_concurrently(lambda: confirm_reset(get_wrong_code(code)), failure_count)

    assert confirm_reset(code).status_code == expected_status


def test_a_weak_password_does_not_consume_the_code():
    code = request_code()

    assert get_error(confirm_reset(code, "password")) == (400, "validation_failed")
    assert confirm_reset(code).status_code == 200


def test_the_same_mail_is_retried_after_an_smtp_error(monkeypatch):
    send_mail = Mock(side_effect=[SMTPServerDisconnected, 1])
    monkeypatch.setattr("accounts.tasks.send_mail", send_mail)

    request_reset()

    first_call, second_call = send_mail.call_args_list
    assert first_call == second_call
