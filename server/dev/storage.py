"""A stand-in for S3: files on disk, behind signed URLs that expire."""

from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage, default_storage
from django.http import FileResponse, Http404, HttpRequest
from django.urls import reverse


class SignedFileSystemStorage(FileSystemStorage):
    def url(self, name: str | None) -> str:
        return reverse("download-file", args=[signing.dumps(name)])


def download_file(request: HttpRequest, signed_name: str) -> FileResponse:
    try:
        file_name = signing.loads(signed_name, max_age=settings.EXPORT_URL_LIFETIME_SECONDS)
        return FileResponse(default_storage.open(file_name), as_attachment=True)
    except (signing.BadSignature, FileNotFoundError) as error:
        raise Http404 from error
