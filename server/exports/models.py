from django.db import models

from accounts.models import ExpiringModel, User


class Export(ExpiringModel):
    class Status(models.TextChoices):
        PENDING = "pending"
        READY = "ready"
        FAILED = "failed"

    # The row outlives a deleted account until `purge_exports` has removed its file.
    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="exports")
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.PENDING)

    @property
    def file_name(self) -> str:
        return f"exports/ironweek-{self.id}.json"
