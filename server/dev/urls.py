from django.urls import include, path

from config.urls import handler400, handler404, handler500  # noqa: F401
from dev.storage import download_file

urlpatterns = [
    path("", include("config.urls")),
    path("dev/files/<str:signed_name>", download_file, name="download-file"),
]
