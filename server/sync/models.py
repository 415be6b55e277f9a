from datetime import datetime
from typing import TypedDict

from django.db import models
from django.db.models.functions import Cast

from accounts.models import User


class Record(models.Model):
    """The latest version of one synced record. A deleted record stays as a tombstone."""

    # Both indexes in `Meta` start with this column.
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="records", db_index=False)
    type = models.CharField(max_length=20)
    record_id = models.CharField(max_length=80)
    # The phone's clock: decides which version wins.
    updated_at = models.DateTimeField()
    deleted = models.BooleanField()
    data = models.JSONField(null=True)
    # Strictly increasing per user, in commit order: the download cursor.
    server_updated_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "record_id", "type"], name="record_key"),
            models.CheckConstraint(
                condition=models.Q(deleted=True, data__isnull=True)
                | models.Q(deleted=False, data__isnull=False),
                name="record_data_is_null_iff_deleted",
            ),
        ]
        indexes = [models.Index(fields=["user", "server_updated_at"], name="record_cursor")]

    def __str__(self) -> str:
        return f"{self.type}/{self.record_id}"


class RecordRow(TypedDict):
    type: str
    record_id: str
    updated_at: datetime
    deleted: bool
    server_updated_at: datetime
    data_json: str | None


def select_record_rows(user: User, **filters: object) -> models.QuerySet[Record, RecordRow]:
    """Selects in cursor order. `data` stays JSON text, because readers only pass it on."""
    records = user.records.filter(**filters).order_by("server_updated_at")
    return records.values(
        "type",
        "record_id",
        "updated_at",
        "deleted",
        "server_updated_at",
        data_json=Cast("data", models.TextField()),
    )
