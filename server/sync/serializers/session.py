from api.fields import ArrayField, BooleanField, DateField, EnumField, TimestampField
from sync.serializers import entry
from sync.serializers.base import DataSerializer
from sync.serializers.fields import (
    IdField,
    NoteField,
    RestSecondsField,
    TargetMinutesField,
    WorkoutNameField,
)


class LoggedSetSerializer(entry.BaseSetSerializer):
    kind = EnumField(["warmup", "working", "drop"])
    completed = BooleanField()
    completedAt = TimestampField(allow_null=True)


class SessionEntrySerializer(entry.BaseEntrySerializer):
    plannedEntryId = IdField(allow_null=True)
    isSkipped = BooleanField()
    sets = ArrayField(
        child=LoggedSetSerializer(), max_length=entry.MAX_SET_COUNT + entry.MAX_WARMUP_SET_COUNT
    )


class FinishedSessionSerializer(DataSerializer):
    id = IdField()
    workoutId = IdField()
    workoutName = WorkoutNameField()
    targetMinutes = TargetMinutesField()
    restOn = BooleanField()
    restSeconds = RestSecondsField()
    date = DateField(help_text="The local date of `startedAt`.")
    startedAt = TimestampField()
    endedAt = TimestampField()
    state = EnumField(["finished"])
    note = NoteField()
    # Swapping a begun entry splits it in two, so a session can hold more entries than a workout.
    entries = ArrayField(child=SessionEntrySerializer(), max_length=2 * entry.MAX_ENTRY_COUNT)
