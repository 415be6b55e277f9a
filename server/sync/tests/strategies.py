"""Generates the records that the app's schemas in src/domain accept.

The limits are restated from those schemas, not imported from the serializers under test.
"""

import string

from hypothesis import strategies as st

from sync.serializers.exercise import EQUIPMENT_TYPES, MUSCLES


def build_objects(**fields):
    return st.fixed_dictionaries(fields)


def build_texts(min_size, max_size):
    characters = st.characters(codec="utf-8", exclude_characters="\0")
    longest_texts = characters.map(lambda character: character * max_size)
    return st.text(characters, min_size=min_size, max_size=max_size) | longest_texts


def build_arrays(items, min_size, max_size):
    longest_arrays = items.map(lambda item: [item] * max_size)
    return st.lists(items, min_size=min_size, max_size=3) | longest_arrays


ids = st.text(string.ascii_letters + string.digits + "_-", min_size=1, max_size=80)
dates = st.dates().map(lambda date: date.isoformat())
timestamps = st.datetimes().map(lambda time: f"{time.isoformat(timespec='milliseconds')}Z")
rest_seconds = st.integers(15, 600)
muscles = st.sampled_from(MUSCLES)

snapshot_fields = {
    "name": build_texts(1, 60),
    "equipment": st.sampled_from(EQUIPMENT_TYPES),
    "usesBar": st.booleans(),
    "isTimed": st.booleans(),
    "usesAssistance": st.booleans(),
}
workout_fields = {
    "id": ids,
    "targetMinutes": st.integers(10, 240),
    "restOn": st.booleans(),
    "restSeconds": rest_seconds,
}


def build_sets(**fields):
    fields |= {"id": ids, "weight": st.floats(0, 1000) | st.integers(0, 1000)}
    timed_sets = build_objects(holdSeconds=st.integers(1, 3600), **fields)
    return build_objects(reps=st.integers(1, 100), **fields) | timed_sets


def build_entries(**fields):
    return build_objects(
        id=ids,
        exerciseId=ids,
        exercise=build_objects(**snapshot_fields),
        supersetWithNext=st.booleans(),
        restSeconds=st.none() | rest_seconds,
        note=build_texts(0, 500),
        **fields,
    )


def clear_first_drop(sets):
    return [sets[0] | {"isDrop": False}, *sets[1:]]


def clear_last_superset(entries):
    return entries and [*entries[:-1], entries[-1] | {"supersetWithNext": False}]


workout_entries = build_entries(
    warmupSets=st.integers(0, 3),
    sets=build_arrays(build_sets(isDrop=st.booleans()), 1, 30).map(clear_first_drop),
)
workouts = build_objects(
    name=build_texts(1, 40),
    warmupOn=st.booleans(),
    entries=build_arrays(workout_entries, 0, 30).map(clear_last_superset),
    **workout_fields,
)

logged_sets = build_sets(
    kind=st.sampled_from(["warmup", "working", "drop"]),
    completed=st.booleans(),
    completedAt=st.none() | timestamps,
)
session_entries = build_entries(
    plannedEntryId=st.none() | ids, isSkipped=st.booleans(), sets=build_arrays(logged_sets, 0, 33)
)
sessions = build_objects(
    workoutId=ids,
    workoutName=build_texts(1, 40),
    date=dates,
    startedAt=timestamps,
    endedAt=timestamps,
    state=st.just("finished"),
    note=build_texts(0, 500),
    entries=build_arrays(session_entries, 0, 60),
    **workout_fields,
)

exercises = build_objects(
    id=ids,
    aliases=build_arrays(build_texts(1, 60), 0, 10),
    primaryMuscles=build_arrays(muscles, 1, 22),
    secondaryMuscles=build_arrays(muscles, 0, 22),
    mediaKey=st.none() | ids,
    formSteps=build_arrays(build_texts(0, 300), 0, 10),
    isCustom=st.booleans(),
    **snapshot_fields,
)
week_plan_days = build_objects(weekday=st.integers(0, 6), workoutId=st.none() | ids)
body_weights = build_objects(date=dates, weightKg=st.floats(20, 400))
body_stats = build_objects(
    heightCm=st.none() | st.floats(50, 280),
    unit=st.sampled_from(["kg", "lb"]),
    barKg=st.floats(0, 100),
    plateSet=build_arrays(st.floats(0.1, 50), 1, 20),
)

# Record type: (strategy of `data`, function from `data` to the record id)
DATA_STRATEGIES = {
    "workout": (workouts, lambda data: data["id"]),
    "weekPlanDay": (week_plan_days, lambda data: str(data["weekday"])),
    "session": (sessions, lambda data: data["id"]),
    "customExercise": (exercises, lambda data: data["id"]),
    "bodyWeight": (body_weights, lambda data: data["date"]),
    "bodyStats": (body_stats, lambda data: "bodyStats"),
}
