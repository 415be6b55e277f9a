from typing import Any

from rest_framework.serializers import ValidationError

from api.fields import ArrayField, BooleanField, IntegerField
from sync.serializers import entry
from sync.serializers.base import DataSerializer
from sync.serializers.fields import IdField, RestSecondsField, TargetMinutesField, WorkoutNameField


class PlannedSetSerializer(entry.BaseSetSerializer):
    isDrop = BooleanField()


class WorkoutEntrySerializer(entry.BaseEntrySerializer):
    warmupSets = IntegerField(min_value=0, max_value=entry.MAX_WARMUP_SET_COUNT)
    sets = ArrayField(child=PlannedSetSerializer(), min_length=1, max_length=entry.MAX_SET_COUNT)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["sets"][0]["isDrop"]:
            raise ValidationError({"sets": "The first set cannot be a drop set."})
        return attrs


class WorkoutSerializer(DataSerializer):
    id = IdField()
    name = WorkoutNameField()
    targetMinutes = TargetMinutesField()
    warmupOn = BooleanField()
    restOn = BooleanField()
    restSeconds = RestSecondsField()
    entries = ArrayField(child=WorkoutEntrySerializer(), max_length=entry.MAX_ENTRY_COUNT)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["entries"] and attrs["entries"][-1]["supersetWithNext"]:
            raise ValidationError(
                {"entries": "The last exercise has no next one to superset with."}
            )
        return attrs


class WeekPlanDaySerializer(DataSerializer):
    weekday = IntegerField(min_value=0, max_value=6, help_text="Monday is 0.")
    workoutId = IdField(allow_null=True)
