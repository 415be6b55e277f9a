import json

import pytest

from accounts.models import User
from dev.logins import PASSWORD
from tests.clients import create_client, get_error, log_in
from tests.concurrency import run_concurrently


def sign_up(email="lifter@example.test", password=PASSWORD, **extra_fields):
    body = json.dumps({"email": email, "password": password, **extra_fields})
    return create_client().generic("POST", "/auth/signup", body, content_type="application/json")


pytestmark = pytest.mark.django_db


def test_signup_returns_a_token_for_a_free_account():
    client = create_client(sign_up().json()["token"])

    assert client.get("/account").json() == {
        "uid": str(User.objects.get().id),
        "email": "lifter@example.test",
        "provider": "password",
        "entitlement": {"premium": False, "plan": None, "expiresAt": None},
    }


def test_signup_ignores_an_entitlement_in_the_body():
    response = sign_up(entitlement={"premium": True, "plan": "lifetime", "expiresAt": None})

    assert response.json()["account"]["entitlement"]["premium"] is False


def test_signup_refuses_an_email_that_differs_only_in_case():
    sign_up("lifter@example.test")

    assert get_error(sign_up("Lifter@Example.test")) == (409, "email_taken")


def test_concurrent_signups_create_one_account(transactional_db):
    responses = run_concurrently(sign_up, count=4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    "password",
    ["x7!kq", "password123", "73920184756", "lifter@example", "x" * 129, "long enough \ud800"],
    ids=ascii,
)
def test_signup_refuses_an_unacceptable_password(password):
    assert list(sign_up(password=password).json()["fieldErrors"]) == ["password"]


@pytest.mark.parametrize(
    "email",
    ["", "lifter", "a@b.test\nBcc: c@d.test", "a\0@b.test", "\ud800@b.test", ["a@b.test"]],
    ids=ascii,
)
def test_signup_refuses_an_invalid_email(email):
    assert list(sign_up(email).json()["fieldErrors"]) == ["email"]


def test_login_trims_the_email_and_ignores_its_case(free_user):
    response = log_in(f"  {free_user.email.upper()} ")

    assert response.json()["account"]["uid"] == str(free_user.id)


def test_login_does_not_trim_the_password(free_user):
    assert get_error(log_in(free_user.email, f"{PASSWORD} ")) == (400, "invalid_credentials")


def test_login_answers_an_unknown_email_like_a_wrong_password(free_user):
    assert log_in("unknown@ironweek.test").json() == log_in(free_user.email, "incorrect").json()


def test_login_ignores_an_invalid_bearer_token(free_user):
    response = log_in(free_user.email, headers={"Authorization": "Bearer invalid"})

    assert response.status_code == 200


def test_login_fails_if_the_password_changes_during_its_check(free_user, monkeypatch):
    def authenticate_then_change_password(**credentials):
        User.objects.update(password="another hash")
        return free_user

    monkeypatch.setattr("accounts.services.sign_in.authenticate", authenticate_then_change_password)

    assert get_error(log_in(free_user.email)) == (400, "invalid_credentials")
