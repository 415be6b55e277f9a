"""Runs the real google-auth against locally generated keys."""

import json
import time
from types import SimpleNamespace

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from accounts.models import User
from config.settings import base
from tests.clients import create_client, get_error, log_in

CLIENT_IDS = ["ios-client", "android-client"]
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNKNOWN_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
INVALID_TOKEN = (400, "invalid_google_token")


@pytest.fixture(autouse=True)
def certificate_response(db, settings, monkeypatch):
    settings.GOOGLE_TOKEN_VERIFIER = base.GOOGLE_TOKEN_VERIFIER
    settings.GOOGLE_CLIENT_IDS = CLIENT_IDS
    pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    response = SimpleNamespace(status=200, data=json.dumps({"key-1": pem.decode()}).encode())
    monkeypatch.setattr(
        "accounts.google.get_certificate_transport", lambda: lambda url, method: response
    )
    return response


def build_id_token(key=SIGNING_KEY, algorithm="RS256", **overrides):
    now_seconds = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_IDS[0],
        "sub": "subject-1",
        "email": "Lifter@ironweek.test",
        "email_verified": True,
        "iat": now_seconds,
        "exp": now_seconds + 3600,
        **overrides,
    }
    return jwt.encode(claims, key, algorithm, headers={"kid": "key-1"})


def post_id_token(id_token):
    return create_client().post("/auth/google", {"idToken": id_token})


def sign_in(**claims):
    return post_id_token(build_id_token(**claims))


@pytest.mark.parametrize("client_id", CLIENT_IDS)
def test_a_token_of_each_platform_creates_an_account(client_id):
    account = sign_in(aud=client_id).json()["account"]

    assert (account["email"], account["provider"]) == ("lifter@ironweek.test", "google")


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"key": UNKNOWN_KEY}, id="signature"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"iat": 1000, "exp": 2000}, id="expiry"),
        pytest.param({"iss": "https://issuer.test"}, id="issuer"),
        pytest.param({"email_verified": False}, id="unverified email"),
        pytest.param({"email": None}, id="no email"),
    ],
)
def test_an_invalid_token_is_refused(overrides):
    assert get_error(sign_in(**overrides)) == INVALID_TOKEN


@pytest.mark.parametrize("id_token", ["a", "a.b.c", "e30.e30.", "W10.W10.", "fake-google:a@b.test"])
def test_a_malformed_token_is_refused(id_token):
    assert get_error(post_id_token(id_token)) == INVALID_TOKEN


def test_every_token_is_refused_without_client_ids(settings):
    settings.GOOGLE_CLIENT_IDS = []

    assert get_error(sign_in()) == INVALID_TOKEN


def test_a_certificate_outage_is_not_reported_as_an_invalid_token(certificate_response):
    certificate_response.status = 500

    assert get_error(sign_in()) == (503, "service_unavailable")


def test_the_account_is_keyed_by_subject():
    first_account = sign_in(email="old@ironweek.test").json()["account"]

    assert sign_in(email="new@ironweek.test").json()["account"]["uid"] == first_account["uid"]


def test_another_subject_cannot_take_over_a_linked_account():
    sign_in(sub="subject-1")
    User.objects.update(is_email_verified=True)

    assert sign_in(sub="subject-2").status_code == 409


def test_an_unverified_password_account_is_not_linked(free_user):
    assert get_error(sign_in(email=free_user.email)) == (409, "password_sign_in_required")


def test_a_password_account_is_linked_after_a_reset(free_user, anonymous_client):
    anonymous_client.post("/auth/password-reset", {"email": free_user.email})
    code = free_user.passwordreset.derive_code()
    body = {"email": free_user.email, "code": code, "password": "heavy triples 5x3"}
    anonymous_client.post("/auth/password-reset/confirm", body)

    assert sign_in(email=free_user.email).json()["account"]["uid"] == str(free_user.id)


def test_a_google_account_has_no_password():
    sign_in()

    assert get_error(log_in("lifter@ironweek.test")) == (400, "invalid_credentials")
