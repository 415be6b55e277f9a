"""A production server whose Redis and mail server are down."""

import socket

import pytest

from accounts.models import User
from dev.processes import HOST, run_server
from dev.sample_records import build_session
from tests.production.http_client import EMAIL, sign_in, sign_up_with_premium

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture(scope="module", params=["connection refused", "no response"])
def base_url(request, django_db_setup, production_variables, release_directory, closed_port):
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1] if request.param == "no response" else closed_port
        urls = {"REDIS_URL": f"redis://{HOST}:{port}", "EMAIL_URL": f"smtp://{HOST}:{port}"}
        with run_server(production_variables | urls, release_directory) as url:
            yield url


@pytest.fixture
def client(base_url):
    return sign_up_with_premium(base_url)


def test_sign_in_and_sync_work(base_url, client):
    session = build_session()

    assert client.send_request("PUT", "/sync", {"records": [session]}).status_code == 200

    assert sign_in(base_url, EMAIL).send_request("GET", "/sync").json()["records"] == [session]


def test_logout_revokes_the_token(client):
    assert client.send_request("POST", "/auth/logout").status_code == 204

    assert client.send_request("GET", "/account").status_code == 401


def test_a_password_reset_request_is_answered(client):
    response = client.send_request("POST", "/auth/password-reset", {"email": EMAIL})

    assert response.status_code == 204


def test_an_account_can_be_deleted(client):
    assert client.send_request("DELETE", "/account").status_code == 204

    assert not User.objects.exists()
