"""The requests and responses of /sync."""

from datetime import datetime
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from api.fields import ArrayField
from api.timestamps import format_timestamp
from api.validation import flatten_errors
from sync.models import Record, RecordRow
from sync.serializers.records import (
    RECORD_TYPES,
    get_record_serializer,
    parse_record,
    serialize_record,
)
from sync.services import Rejection, UploadStatus

MAX_BATCH_SIZE = 200


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="SyncRecord",
        serializers={name: get_record_serializer(name) for name in RECORD_TYPES},
        resource_type_field_name="type",
    )
)
class RecordField(serializers.Field[Any, Any, Any, Any]):
    """Yields a `Rejection` instead of raising, so that an invalid record never fails its batch."""

    def run_validation(self, data: object = None) -> Record | Rejection:
        try:
            return parse_record(data)
        except serializers.ValidationError as error:
            path, message = next(iter(flatten_errors(error.detail).items()))
            return Rejection(reason=f"{path}: {message}" if path else message)

    def to_representation(self, value: RecordRow) -> dict[str, Any]:
        return serialize_record(value)


class CursorField(serializers.DateTimeField):
    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value, "microseconds")


class DownloadQuerySerializer(serializers.Serializer[Any]):
    since = CursorField(
        required=False, help_text="The last `nextSince`. Omit it to download everything."
    )


class DownloadPageSerializer(serializers.Serializer[Any]):
    records = ArrayField(child=RecordField())
    nextSince = CursorField(source="next_since", help_text="Opaque: send it back unchanged.")
    hasMore = serializers.BooleanField(source="has_more")


class UploadBatchSerializer(serializers.Serializer[Any]):
    records = ArrayField(child=RecordField(), max_length=MAX_BATCH_SIZE)


class UploadResultSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField([status.value for status in UploadStatus])
    reason = serializers.CharField(
        allow_null=True, help_text="For `rejected`: the first invalid field's path and its error."
    )


class UploadResponseSerializer(serializers.Serializer[Any]):
    results = UploadResultSerializer(many=True, help_text="One per record, in request order.")
