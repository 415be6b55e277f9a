"""Sets and resets passwords."""

from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.errors import InvalidResetCodeError
from accounts.models import RESET_CODE_LIFETIME_MINUTES, PasswordReset, User
from accounts.services.locking import find_user_for_update
from accounts.services.sessions import AuthResult, create_session, revoke_all_sessions
from accounts.tasks import send_reset_code
from api.errors import ValidationFailedError
from api.task_queue import enqueue_on_commit

MAX_RESET_ATTEMPT_COUNT = 5


def validate_new_password(email: str, password: str) -> None:
    try:
        validate_password(password, User(email=email))
    except ValidationError as error:
        raise ValidationFailedError({"password": error.messages[0]}) from error


@transaction.atomic
def request_password_reset(email: str) -> None:
    """Replaces the account's reset code and mails it. Does nothing for an unknown `email`."""
    user = find_user_for_update(email=email)
    if user is None:
        return
    PasswordReset.objects.filter(user=user).delete()
    expires_at = timezone.now() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    reset = PasswordReset.objects.create(user=user, expires_at=expires_at)
    enqueue_on_commit(send_reset_code, str(reset.id))


def consume_reset_code(user: User, code: str) -> bool:
    """Deletes the reset if `code` matches, and counts a failed attempt if it does not."""
    reset = PasswordReset.objects.filter(
        user=user, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_RESET_ATTEMPT_COUNT
    ).first()
    if reset is None:
        return False
    if not constant_time_compare(code, reset.derive_code()):
        reset.failed_attempt_count += 1
        reset.save()
        return False
    reset.delete()
    return True


def confirm_password_reset(email: str, code: str, password: str) -> AuthResult:
    validate_new_password(email, password)
    with transaction.atomic():
        user = find_user_for_update(email=email)
        if user is not None and consume_reset_code(user, code):
            user.set_password(password)
            user.is_email_verified = True
            user.save()
            revoke_all_sessions(user)
            return create_session(user)
    # Raised outside the transaction, so that the failed attempt is not rolled back.
    raise InvalidResetCodeError
