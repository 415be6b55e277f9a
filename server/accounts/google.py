"""Verifies Google ID tokens."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial

import requests
from cachecontrol import CacheControl
from django.conf import settings
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from accounts.errors import InvalidGoogleTokenError
from accounts.models import normalize_email
from api.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 10


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str


@cache
def get_certificate_transport() -> Callable[..., Response]:
    """Returns a transport that caches Google's certificates for as long as their headers allow."""
    return partial(Request(CacheControl(requests.Session())), timeout=CERTIFICATE_TIMEOUT_SECONDS)


def verify_id_token(id_token: str) -> GoogleIdentity:
    if not settings.GOOGLE_CLIENT_IDS:
        logger.warning("Refused a Google ID token because GOOGLE_CLIENT_IDS is empty.")
        raise InvalidGoogleTokenError
    try:
        claims = verify_oauth2_token(
            id_token,
            get_certificate_transport(),
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        logger.exception("Failed to fetch Google's certificates.")
        raise ServiceUnavailableError from error
    except (GoogleAuthError, TypeError, ValueError) as error:
        raise InvalidGoogleTokenError from error
    if claims.get("email_verified") is not True or not claims.get("email"):
        raise InvalidGoogleTokenError
    return GoogleIdentity(subject=claims["sub"], email=normalize_email(claims["email"]))
