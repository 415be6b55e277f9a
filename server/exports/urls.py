from django.urls import path

from exports.views import ExportView

urlpatterns = [path("account/export", ExportView.as_view())]
