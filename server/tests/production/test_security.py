import json

import pytest
import requests

from accounts.models import User
from dev.processes import run_server
from tests.clients import get_error
from tests.production.http_client import EMAIL, HttpClient, sign_in

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture(scope="module")
def base_url(django_db_setup, production_variables, release_directory):
    with run_server(production_variables, release_directory) as url:
        yield url


@pytest.mark.parametrize(("path", "expected_status"), [("/account", 301), ("/health", 200)])
def test_only_health_answers_without_tls(base_url, path, expected_status):
    assert requests.get(base_url + path, allow_redirects=False).status_code == expected_status


def test_passwords_are_hashed_with_argon2(base_url):
    sign_in(base_url, EMAIL, "/auth/signup")

    assert User.objects.get().password.startswith("argon2$argon2id$")


def test_a_fake_google_token_is_refused(base_url):
    body = {"idToken": f"fake-google:{EMAIL}"}

    response = HttpClient(base_url).send_request("POST", "/auth/google", body)

    assert get_error(response) == (400, "invalid_google_token")


def test_a_fake_receipt_is_refused(base_url):
    client = sign_in(base_url, EMAIL, "/auth/signup")
    receipt = json.dumps({"transactionId": "order-1", "plan": "lifetime", "expiresAt": None})

    response = client.send_request("PUT", "/account/entitlement", {"receipt": receipt})

    assert get_error(response) == (400, "invalid_receipt")
