"""The server's side of the sync protocol. docs/api.md states the rules."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum

from django.db import transaction
from django.db.models import Max, Value
from django.utils import timezone

from accounts.broadcast import broadcast_on_commit
from accounts.models import User
from accounts.services.locking import lock_user
from sync.models import Record, RecordRow, select_record_rows

PAGE_SIZE = 500
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

# (type, record_id)
RecordKey = tuple[str, str]


class UploadStatus(StrEnum):
    APPLIED = "applied"
    STALE = "stale"
    REJECTED = "rejected"


@dataclass(frozen=True)
class Rejection:
    """Takes the position of an invalid record in a batch."""

    reason: str


@dataclass(frozen=True)
class UploadResult:
    status: UploadStatus
    reason: str | None = None


@dataclass(frozen=True)
class RecordPage:
    records: list[RecordRow]
    next_since: datetime
    has_more: bool


def get_record_page(user: User, since: datetime = INITIAL_CURSOR) -> RecordPage:
    rows = list(select_record_rows(user, server_updated_at__gt=since)[: PAGE_SIZE + 1])
    records = rows[:PAGE_SIZE]
    next_since = records[-1]["server_updated_at"] if records else since
    return RecordPage(records, next_since, has_more=len(rows) > PAGE_SIZE)


def get_stored_versions(user: User, record_ids: list[str]) -> dict[RecordKey, datetime]:
    rows = user.records.filter(record_id__in=record_ids)
    return {
        (type_name, record_id): updated_at
        for type_name, record_id, updated_at in rows.values_list("type", "record_id", "updated_at")
    }


def write_records(user: User, records: Collection[Record]) -> None:
    """Writes `records` after every cursor issued so far, even if the clock has gone backwards."""
    aggregates = user.records.aggregate(latest=Max("server_updated_at", default=INITIAL_CURSOR))
    cursor = max(timezone.now(), aggregates["latest"])
    for record in records:
        cursor += timedelta(microseconds=1)
        record.user = user
        # An expression makes Django insert with VALUES. Its default, UNNEST, sends `data` as an
        # array literal, and escaping every quote of the JSON for that doubles the insert's time.
        record.server_updated_at = Value(cursor)
    Record.objects.bulk_create(
        records,
        update_conflicts=True,
        unique_fields=["user", "record_id", "type"],
        update_fields=["updated_at", "deleted", "data", "server_updated_at"],
    )


@transaction.atomic
def upsert_records(
    user: User, batch: Sequence[Record | Rejection], origin_session_id: str
) -> list[UploadResult]:
    """Applies each record that is strictly later than its stored version, in batch order."""
    # Without the lock, an upload could commit behind a cursor that a phone already holds.
    lock_user(user)
    record_ids = [item.record_id for item in batch if isinstance(item, Record)]
    versions = get_stored_versions(user, record_ids)

    applied_records: dict[RecordKey, Record] = {}
    results = []
    for item in batch:
        if isinstance(item, Rejection):
            results.append(UploadResult(UploadStatus.REJECTED, item.reason))
            continue
        key = (item.type, item.record_id)
        if key in versions and item.updated_at <= versions[key]:
            results.append(UploadResult(UploadStatus.STALE))
            continue
        versions[key] = item.updated_at
        applied_records[key] = item
        results.append(UploadResult(UploadStatus.APPLIED))

    if applied_records:
        write_records(user, applied_records.values())
        event = {"type": "records.changed", "origin_session_id": origin_session_id}
        broadcast_on_commit(user.id, event)
    return results
