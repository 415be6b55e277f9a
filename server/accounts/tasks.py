from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from accounts.models import (
    RESET_CODE_LIFETIME_MINUTES,
    AuthSession,
    DeletionNotice,
    PasswordReset,
    ThrottleCounter,
)

# Longer than all retries of a mail task, so that a notice is not queued twice.
REQUEUE_DELAY = timedelta(minutes=30)

RESET_CODE_BODY = """\
Your Ironweek code is {code}

Enter it in the app within {minutes} minutes to choose a new password.

If you didn't ask for this, ignore this email. Your password stays the same.
"""

DELETION_NOTICE_BODY = """\
Your Ironweek account has been deleted, along with the workout log saved to it.

The log on your phone is still there. If you have a monthly or yearly Premium plan, \
cancel it in the App Store or Google Play so that it doesn't renew.
"""

# `smtplib.SMTPException` and socket errors are subclasses of `OSError`.
mail_task = shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=7)


@mail_task
def send_reset_code(reset_id: str) -> None:
    reset = PasswordReset.objects.filter(id=reset_id, expires_at__gt=timezone.now()).first()
    if reset is None:
        return
    body = RESET_CODE_BODY.format(code=reset.derive_code(), minutes=RESET_CODE_LIFETIME_MINUTES)
    send_mail("Reset your Ironweek password", body, None, [reset.user.email])


@mail_task
def send_deletion_notice(notice_id: str) -> None:
    notice = DeletionNotice.objects.filter(id=notice_id).first()
    if notice is None:
        return
    send_mail("Your Ironweek account was deleted", DELETION_NOTICE_BODY, None, [notice.email])
    notice.delete()


@shared_task
def requeue_deletion_notices() -> None:
    """Queues the notices that a broker or mail outage left unsent."""
    for notice in DeletionNotice.objects.filter(created_at__lte=timezone.now() - REQUEUE_DELAY):
        send_deletion_notice.delay(str(notice.id))


@shared_task
def purge_expired_rows() -> None:
    for model in (AuthSession, DeletionNotice, PasswordReset, ThrottleCounter):
        model.objects.filter(expires_at__lte=timezone.now()).delete()
