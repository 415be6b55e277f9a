from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import DeletionNotice, User
from accounts.services.locking import lock_user
from accounts.services.sessions import revoke_all_sessions
from accounts.tasks import send_deletion_notice
from api.task_queue import enqueue_on_commit

DELETION_NOTICE_LIFETIME = timedelta(days=3)


@transaction.atomic
def delete_account(user: User) -> None:
    """Deletes the user and, by cascade, their rows. `exports.signals` removes their files."""
    lock_user(user)
    revoke_all_sessions(user)
    notice = DeletionNotice.objects.create(
        email=user.email, expires_at=timezone.now() + DELETION_NOTICE_LIFETIME
    )
    user.delete()
    enqueue_on_commit(send_deletion_notice, str(notice.id))
