"""Fields that several record types share. The limits mirror the app's schemas in src/domain."""

from functools import partial

from api.fields import IntegerField, PatternField, TextField

IdField = partial(PatternField, "[A-Za-z0-9_-]{1,80}")
NoteField = partial(TextField, max_length=500, allow_blank=True)
ExerciseNameField = partial(TextField, min_length=1, max_length=60)
WorkoutNameField = partial(TextField, min_length=1, max_length=40)
RestSecondsField = partial(IntegerField, min_value=15, max_value=600)
TargetMinutesField = partial(IntegerField, min_value=10, max_value=240)
