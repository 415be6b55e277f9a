"""Exchanges a password or a Google ID token for a session."""

from django.conf import settings
from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils.module_loading import import_string

from accounts.errors import EmailTakenError, InvalidCredentialsError, PasswordSignInRequiredError
from accounts.google import GoogleIdentity
from accounts.models import User
from accounts.services.locking import find_user_for_update
from accounts.services.passwords import validate_new_password
from accounts.services.sessions import AuthResult, create_session


def sign_up(email: str, password: str) -> AuthResult:
    validate_new_password(email, password)
    defaults = {"password": make_password(password)}
    with transaction.atomic():
        user, is_created = User.objects.get_or_create(email=email, defaults=defaults)
        if not is_created:
            raise EmailTakenError
        return create_session(user)


def sign_in_with_password(email: str, password: str) -> AuthResult:
    user = authenticate(email=email, password=password)
    with transaction.atomic():
        # A reset that committed during the hash must not be followed by a session for the old
        # password, so the hash is compared again under the lock.
        if user is None or find_user_for_update(id=user.id, password=user.password) is None:
            raise InvalidCredentialsError
        return create_session(user)


def get_or_create_google_user(identity: GoogleIdentity) -> User:
    if user := find_user_for_update(google_subject=identity.subject):
        return user
    # Anyone can sign up with another person's address, so only a verified one is linked.
    User.objects.filter(email=identity.email, is_email_verified=True, google_subject=None).update(
        google_subject=identity.subject
    )
    try:
        return User.objects.get_or_create(
            google_subject=identity.subject,
            defaults={"email": identity.email, "password": make_password(None)},
        )[0]
    except IntegrityError as error:
        raise PasswordSignInRequiredError from error


def sign_in_with_google(id_token: str) -> AuthResult:
    identity: GoogleIdentity = import_string(settings.GOOGLE_TOKEN_VERIFIER)(id_token)
    with transaction.atomic():
        return create_session(get_or_create_google_user(identity))
