from unittest.mock import Mock

import pytest
from django.db import OperationalError

from tests.clients import get_error, put_sync_body


def test_health_answers_without_a_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(anonymous_client, monkeypatch):
    monkeypatch.setattr("api.views.connection", Mock(**{"cursor.side_effect": OperationalError}))

    assert get_error(anonymous_client.get("/health")) == (503, "service_unavailable")


def test_an_unexpected_exception_reveals_no_detail(anonymous_client, monkeypatch):
    monkeypatch.setattr("api.views.connection", Mock(**{"cursor.side_effect": KeyError("secret")}))
    anonymous_client.raise_request_exception = False

    response = anonymous_client.get("/health")

    assert get_error(response) == (500, "server_error")
    assert b"secret" not in response.content


def test_an_unknown_route_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_an_unknown_method_has_the_error_shape(anonymous_client):
    assert get_error(anonymous_client.delete("/health")) == (405, "method_not_allowed")


def test_a_disallowed_host_has_the_error_shape(anonymous_client, settings):
    settings.ALLOWED_HOSTS = ["api.ironweek.test"]

    assert get_error(anonymous_client.get("/health")) == (400, "malformed_request")


def test_a_validation_error_has_one_message_per_field(anonymous_client):
    response = anonymous_client.post("/auth/login", {"email": "lifter"})

    assert response.json()["fieldErrors"] == {
        "email": "Enter a valid email address.",
        "password": "Enter your password.",
    }


def test_a_form_body_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", {"email": "lifter"}, format="multipart")

    assert get_error(response) == (400, "malformed_request")


def test_a_body_over_2_mib_is_refused(premium_client):
    body = '{"records": []}'.ljust(2 * 1024 * 1024 + 1)

    assert get_error(put_sync_body(premium_client, body)) == (413, "payload_too_large")


def test_a_body_of_2_mib_is_accepted(premium_client):
    body = '{"records": []}'.ljust(2 * 1024 * 1024)

    assert put_sync_body(premium_client, body).status_code == 200


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("[" * 500_000 + "]" * 500_000, id="nested arrays"),
        pytest.param('{"a":' * 300_000 + "1" + "}" * 300_000, id="nested objects"),
        pytest.param("9" * 1_000_000, id="long integer"),
        pytest.param('{"records": [', id="truncated"),
        pytest.param(b"\xff\xfe", id="invalid UTF-8"),
    ],
)
def test_an_unparseable_body_is_refused(premium_client, body):
    assert get_error(put_sync_body(premium_client, body)) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["", "null", "[]", "1", '{"records": {}}', '{"records": "a"}'])
def test_a_body_of_the_wrong_shape_is_refused(premium_client, body):
    assert get_error(put_sync_body(premium_client, body)) == (400, "validation_failed")
