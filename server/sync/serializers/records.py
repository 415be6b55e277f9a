"""Converts between wire records, `{type, id, updatedAt, deleted, data}`, and `Record` rows."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any

import orjson
from drf_spectacular.utils import inline_serializer
from rest_framework.serializers import Serializer, ValidationError

from api.fields import BooleanField, DateField, EnumField, PatternField, TimestampField
from api.timestamps import format_timestamp
from sync.models import Record, RecordRow
from sync.serializers.body import BodyStatsSerializer, BodyWeightSerializer
from sync.serializers.exercise import ExerciseSerializer
from sync.serializers.fields import IdField
from sync.serializers.session import FinishedSessionSerializer
from sync.serializers.workout import WeekPlanDaySerializer, WorkoutSerializer


@dataclass(frozen=True)
class RecordType:
    data_serializer_class: type[Serializer[Any]]
    id_field: PatternField
    # The key of `data` whose value is the record's id, or None for a singleton.
    id_key: str | None


RECORD_TYPES = {
    "workout": RecordType(WorkoutSerializer, IdField(), "id"),
    "weekPlanDay": RecordType(WeekPlanDaySerializer, PatternField("[0-6]"), "weekday"),
    "session": RecordType(FinishedSessionSerializer, IdField(), "id"),
    "customExercise": RecordType(ExerciseSerializer, IdField(), "id"),
    "bodyWeight": RecordType(BodyWeightSerializer, DateField(), "date"),
    "bodyStats": RecordType(BodyStatsSerializer, PatternField("bodyStats"), None),
}
TYPE_FIELD = EnumField(list(RECORD_TYPES))


@cache
def get_record_serializer(type_name: str) -> Serializer[Any]:
    """Returns a shared instance: building nested fields costs more than validating a record."""
    record_type = RECORD_TYPES[type_name]
    return inline_serializer(
        f"{type_name[0].upper()}{type_name[1:]}Record",
        {
            "type": EnumField([type_name]),
            "id": record_type.id_field,
            "updatedAt": TimestampField(),
            "deleted": BooleanField(),
            "data": record_type.data_serializer_class(allow_null=True),
        },
    )


def parse_record(wire_record: object) -> Record:
    """Returns an unsaved `Record` without an owner, or raises `ValidationError`."""
    if not isinstance(wire_record, dict):
        raise ValidationError("Expected an object.")
    try:
        type_name = TYPE_FIELD.to_internal_value(wire_record.get("type"))
    except ValidationError as error:
        raise ValidationError({"type": error.detail}) from error

    values = get_record_serializer(type_name).run_validation(wire_record)
    data = values["data"]
    if values["deleted"] != (data is None):
        raise ValidationError({"data": "Expected null exactly if deleted is true."})
    id_key = RECORD_TYPES[type_name].id_key
    if data is not None and id_key is not None and str(data[id_key]) != values["id"]:
        raise ValidationError({"id": f"Expected the value of data.{id_key}."})

    return Record(
        type=type_name,
        record_id=values["id"],
        updated_at=datetime.fromisoformat(values["updatedAt"]),
        deleted=values["deleted"],
        data=data,
    )


def serialize_record(row: RecordRow) -> dict[str, Any]:
    """Returns the wire record for orjson. `data` was validated on upload and passes through."""
    return {
        "type": row["type"],
        "id": row["record_id"],
        "updatedAt": format_timestamp(row["updated_at"]),
        "deleted": row["deleted"],
        "data": orjson.Fragment(row["data_json"] or "null"),
    }
