"""What the entries and sets of workouts and sessions share."""

from typing import Any

from rest_framework.serializers import ValidationError

from api.fields import BooleanField, IntegerField, NumberField
from sync.serializers.base import DataSerializer
from sync.serializers.exercise import ExerciseSnapshotSerializer
from sync.serializers.fields import IdField, NoteField, RestSecondsField

MAX_ENTRY_COUNT = 30
MAX_SET_COUNT = 30
MAX_WARMUP_SET_COUNT = 3


class BaseSetSerializer(DataSerializer):
    id = IdField()
    weight = NumberField(min_value=0, max_value=1000, help_text="In kilograms, unrounded.")
    reps = IntegerField(min_value=1, max_value=100, required=False)
    holdSeconds = IntegerField(
        min_value=1, max_value=3600, required=False, help_text="Present exactly if `reps` is not."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("reps" in attrs) == ("holdSeconds" in attrs):
            raise ValidationError("A set has either reps or a hold time.")
        return attrs


class BaseEntrySerializer(DataSerializer):
    id = IdField()
    exerciseId = IdField()
    exercise = ExerciseSnapshotSerializer()
    supersetWithNext = BooleanField()
    restSeconds = RestSecondsField(allow_null=True)
    note = NoteField()
