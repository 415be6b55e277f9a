"""API calls that tests of several apps share."""

import json

from rest_framework.test import APIClient

from accounts.services.sessions import create_session
from dev.logins import PASSWORD

PAST = "2020-01-01T00:00:00.000Z"
FUTURE = "2999-01-01T00:00:00.000Z"


def create_client(token=None):
    client = APIClient(headers={"Authorization": f"Bearer {token}"} if token else {})
    client.default_format = "json"
    return client


def create_user_client(user):
    return create_client(create_session(user).token)


def get_error(response):
    return response.status_code, response.json()["code"]


def log_in(email, password=PASSWORD, **request_options):
    body = {"email": email, "password": password}
    return create_client().post("/auth/login", body, **request_options)


def put_receipt(client, transaction_id="transaction-1", plan="monthly", expires_at=FUTURE):
    receipt = json.dumps({"transactionId": transaction_id, "plan": plan, "expiresAt": expires_at})
    return client.put("/account/entitlement", {"receipt": receipt})


def put_sync_body(client, body):
    return client.generic("PUT", "/sync", body, content_type="application/json")


def put_records(client, *records):
    # Unlike DRF's renderer, `json.dumps` can encode NaN and unpaired surrogates.
    response = put_sync_body(client, json.dumps({"records": records}))
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def get_page(client, since=None):
    response = client.get("/sync", {"since": since} if since else {})
    assert response.status_code == 200, response.json()
    return response.json()


def get_records(client, since=None):
    return get_page(client, since)["records"]
