from dataclasses import dataclass
from datetime import datetime, timedelta

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.locking import lock_user
from api.task_queue import enqueue_on_commit
from exports.models import Export
from exports.tasks import build_export

EXPORT_LIFETIME = timedelta(days=7)
# An export that is pending for longer has lost its task, for example to a broker outage.
PENDING_TIMEOUT = timedelta(minutes=10)
NO_EXPORT_STATUS = "none"


@dataclass(frozen=True)
class ExportState:
    status: str
    requested_at: datetime | None = None
    download_url: str | None = None


def get_export_state(user: User) -> ExportState:
    """Returns the state of the user's newest unexpired export."""
    now = timezone.now()
    export = user.exports.filter(expires_at__gt=now).order_by("created_at").last()
    if export is None:
        return ExportState(NO_EXPORT_STATUS)
    if export.status == Export.Status.READY:
        return ExportState(export.status, export.created_at, default_storage.url(export.file_name))
    is_timed_out = now - export.created_at > PENDING_TIMEOUT
    return ExportState(Export.Status.FAILED if is_timed_out else export.status, export.created_at)


@transaction.atomic
def request_export(user: User) -> None:
    """Queues a new export unless one is pending."""
    lock_user(user)
    if get_export_state(user).status != Export.Status.PENDING:
        export = user.exports.create(expires_at=timezone.now() + EXPORT_LIFETIME)
        enqueue_on_commit(build_export, str(export.id))
