from tempfile import TemporaryFile

from celery import shared_task
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from exports.document import write_document
from exports.models import Export


@shared_task
def build_export(export_id: str) -> None:
    pending_exports = Export.objects.filter(id=export_id, status=Export.Status.PENDING)
    try:
        # The row lock makes an account deletion wait, so that its purge finds the file.
        with transaction.atomic(), TemporaryFile() as document_file:
            export = pending_exports.select_for_update().first()
            if export is None or export.user is None:
                return
            write_document(export.user, document_file)
            default_storage.save(export.file_name, File(document_file))
            pending_exports.update(status=Export.Status.READY)
    except Exception:
        pending_exports.update(status=Export.Status.FAILED)
        raise


@shared_task
def purge_exports() -> None:
    """Deletes the files and rows of expired exports, and of deleted accounts' exports."""
    for export in Export.objects.filter(Q(expires_at__lte=timezone.now()) | Q(user=None)):
        default_storage.delete(export.file_name)
        export.delete()
