import jwt
import pytest
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import AuthSession
from accounts.services.sessions import create_session
from accounts.tasks import purge_expired_rows
from tests.clients import create_client, create_user_client, get_error

NOT_AUTHENTICATED = (401, "not_authenticated")


def refresh_client(client):
    return create_client(client.post("/auth/refresh").json()["token"])


@pytest.mark.parametrize(
    "route",
    [
        "POST /auth/refresh",
        "POST /auth/logout",
        "GET /account",
        "DELETE /account",
        "PUT /account/entitlement",
        "GET /account/export",
        "POST /account/export",
        "GET /sync",
        "PUT /sync",
    ],
)
def test_a_private_route_requires_a_token(anonymous_client, route):
    assert get_error(anonymous_client.generic(*route.split())) == NOT_AUTHENTICATED


def test_a_token_signed_with_another_key_is_refused(free_user):
    claims = AccessToken(create_session(free_user).token).payload
    client = create_client(jwt.encode(claims, "another-signing-key-of-at-least-32-bytes"))

    assert get_error(client.get("/account")) == NOT_AUTHENTICATED


def test_a_token_without_a_session_id_is_refused(free_user):
    client = create_client(str(AccessToken.for_user(free_user)))

    assert get_error(client.get("/account")) == NOT_AUTHENTICATED


def test_a_token_expires_after_180_days(free_client, advance_clock):
    advance_clock(days=181)

    assert get_error(free_client.get("/account")) == NOT_AUTHENTICATED


def test_refresh_extends_the_session(free_client, advance_clock):
    advance_clock(days=170)
    refreshed_client = refresh_client(free_client)

    advance_clock(days=170)

    assert refreshed_client.get("/account").status_code == 200


def test_the_old_token_stays_valid_if_the_refresh_response_is_lost(free_client):
    refresh_client(free_client)

    assert free_client.get("/account").status_code == 200


def test_logout_revokes_every_token_of_the_session(free_client):
    refreshed_client = refresh_client(free_client)

    refreshed_client.post("/auth/logout")

    assert get_error(refreshed_client.get("/account")) == NOT_AUTHENTICATED
    assert get_error(free_client.post("/auth/refresh")) == NOT_AUTHENTICATED


def test_logout_keeps_the_session_of_another_phone(free_user, free_client):
    create_user_client(free_user).post("/auth/logout")

    assert free_client.get("/account").status_code == 200


def test_purge_deletes_only_expired_sessions(free_user, advance_clock):
    create_session(free_user)
    advance_clock(days=181)
    active_client = create_user_client(free_user)

    purge_expired_rows()

    assert AuthSession.objects.count() == 1
    assert active_client.get("/account").status_code == 200
