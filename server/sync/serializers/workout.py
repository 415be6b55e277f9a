from typing import Any

from rest_framework.serializers import Serializer, ValidationError

from api.fields import ArrayField, BooleanField, IntegerField
from sync.serializers import entry
from sync.serializers.fields import IdField, RestSecondsField, TargetMinutesField, WorkoutNameField


class PlannedSetSerializer(entry.BaseSetSerializer):
    isDrop = BooleanField()


class WorkoutEntrySerializer(entry.BaseEntrySerializer):
    warmupSets = IntegerField(min_value=0, max_value=entry.MAX_WARMUP_SET_COUNT)
    sets = ArrayField(child=PlannedSetSerializer(), min_length=1, max_length=entry.MAX_SET_COUNT)

    def validate_sets(self, sets: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if sets[0]["isDrop"]:
            raise ValidationError("The first set cannot be a drop set.")
        return sets


class WorkoutSerializer(Serializer[Any]):
    id = IdField()
    name = WorkoutNameField()
    targetMinutes = TargetMinutesField()
    warmupOn = BooleanField()
    restOn = BooleanField()
    restSeconds = RestSecondsField()
    entries = ArrayField(child=WorkoutEntrySerializer(), max_length=entry.MAX_ENTRY_COUNT)

    def validate_entries(self, entries: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if entries and entries[-1]["supersetWithNext"]:
            raise ValidationError("The last exercise has no next one to superset with.")
        return entries


class WeekPlanDaySerializer(Serializer[Any]):
    weekday = IntegerField(min_value=0, max_value=6, help_text="Monday is 0.")
    workoutId = IdField(allow_null=True)
