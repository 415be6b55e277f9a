from typing import cast

from django.utils import timezone
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User

SESSION_ID_CLAIM = "sid"


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a valid token only while its `AuthSession` row exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(
                auth_sessions__id=validated_token[SESSION_ID_CLAIM],
                auth_sessions__expires_at__gt=timezone.now(),
            )
        except (KeyError, User.DoesNotExist) as error:
            raise AuthenticationFailed("The token's session is revoked or expired.") from error


class SessionTokenScheme(SimpleJWTScheme):
    """Registers the bearer scheme of `SessionTokenAuthentication` with drf-spectacular."""

    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"


def get_request_user(request: Request) -> User:
    """Returns the user of a request that has passed `IsAuthenticated`."""
    return cast(User, request.user)


def get_request_session_id(request: Request) -> str:
    """Returns the `AuthSession` id of a request that has passed `IsAuthenticated`."""
    return str(cast(Token, request.auth)[SESSION_ID_CLAIM])
