"""Issues and revokes session tokens."""

from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.authentication import SESSION_ID_CLAIM
from accounts.broadcast import broadcast_on_commit
from accounts.models import User
from api.errors import NotAuthenticatedError

ACCESS_CHANGED_EVENT = {"type": "access.changed"}


@dataclass(frozen=True)
class AuthResult:
    token: str
    user: User


def get_session_expiry() -> datetime:
    return timezone.now() + settings.SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"]


def issue_token(user: User, session_id: str) -> AuthResult:
    token = AccessToken.for_user(user)
    token[SESSION_ID_CLAIM] = session_id
    return AuthResult(token=str(token), user=user)


def create_session(user: User) -> AuthResult:
    session = user.auth_sessions.create(expires_at=get_session_expiry())
    return issue_token(user, str(session.id))


def refresh_session(user: User, session_id: str) -> AuthResult:
    """Extends the session. Its earlier tokens stay valid, because the response may be lost."""
    if not user.auth_sessions.filter(id=session_id).update(expires_at=get_session_expiry()):
        raise NotAuthenticatedError
    return issue_token(user, session_id)


@transaction.atomic
def revoke_session(user: User, session_id: str) -> None:
    user.auth_sessions.filter(id=session_id).delete()
    broadcast_on_commit(user.id, ACCESS_CHANGED_EVENT)


@transaction.atomic
def revoke_all_sessions(user: User) -> None:
    user.auth_sessions.all().delete()
    broadcast_on_commit(user.id, ACCESS_CHANGED_EVENT)
