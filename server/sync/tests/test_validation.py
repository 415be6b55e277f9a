import pytest

from dev.sample_records import (
    build_planned_set,
    build_record,
    build_session,
    build_workout,
    build_workout_entry,
)
from tests.clients import get_records, put_records


def build_workout_with_entry(**overrides):
    return build_workout(entries=[build_workout_entry(**overrides)])


def build_workout_with_set(**overrides):
    return build_workout_with_entry(sets=[build_planned_set(**overrides)])


def build_nested_list(depth):
    return [build_nested_list(depth - 1)] if depth else []


SET_PATH = "data.entries.0.sets.0"

# Test id: (invalid record, path of the invalid field)
INVALID_RECORDS = {
    "NaN": (build_workout_with_set(weight=float("nan")), f"{SET_PATH}.weight"),
    "infinity": (build_workout_with_set(reps=float("inf")), f"{SET_PATH}.reps"),
    "integer beyond a float": (build_workout_with_set(weight=10**400), f"{SET_PATH}.weight"),
    "weight over the limit": (build_workout_with_set(weight=1000.5), f"{SET_PATH}.weight"),
    "string for a number": (build_workout_with_set(weight="60"), f"{SET_PATH}.weight"),
    "boolean for an integer": (build_workout_with_set(reps=True), f"{SET_PATH}.reps"),
    "fractional reps": (build_workout_with_set(reps=7.5), f"{SET_PATH}.reps"),
    "reps and hold": (build_workout_with_set(holdSeconds=30), SET_PATH),
    "neither reps nor hold": (
        build_workout_with_entry(sets=[{"id": "a", "weight": 0, "isDrop": False}]),
        SET_PATH,
    ),
    "leading drop set": (build_workout_with_set(isDrop=True), "data.entries.0.sets"),
    "no sets": (build_workout_with_entry(sets=[]), "data.entries.0.sets"),
    "too many sets": (build_workout_with_entry(sets=[{}] * 100_000), "data.entries.0.sets"),
    "trailing superset": (build_workout_with_entry(supersetWithNext=True), "data.entries"),
    "NUL": (build_workout(name="Push\0"), "data.name"),
    "unpaired surrogate": (build_workout(name="Push\ud83d"), "data.name"),
    "empty name": (build_workout(name=""), "data.name"),
    "long name": (build_workout(name="x" * 41), "data.name"),
    "nested name": (build_workout(name=build_nested_list(500)), "data.name"),
    "number for a boolean": (build_workout(restOn=1), "data.restOn"),
    "active session": (build_session(state="active"), "data.state"),
    "nonexistent date": (build_session(date="2027-02-30"), "data.date"),
    "unknown type": (build_workout() | {"type": "\ud83d"}, "type"),
    "array for a type": (build_workout() | {"type": []}, "type"),
    "newline after the id": (build_workout(id="push\n"), "id"),
    "id of another record": (build_workout() | {"id": "pull"}, "id"),
    "id of another weekday": (
        build_record("weekPlanDay", "1", {"weekday": 2, "workoutId": None}),
        "id",
    ),
    "time without milliseconds": (build_workout(updated_at="2027-01-02T00:00:00Z"), "updatedAt"),
    "tombstone with data": (build_workout() | {"deleted": True}, "data"),
    "no data": (build_workout() | {"data": None}, "data"),
}


@pytest.mark.parametrize(("record", "path"), INVALID_RECORDS.values(), ids=INVALID_RECORDS)
def test_an_invalid_record_is_rejected_with_its_field_path(premium_client, record, path):
    [result] = put_records(premium_client, record)

    assert result["status"] == "rejected"
    assert result["reason"].startswith(f"{path}: ")


def test_invalid_records_do_not_fail_their_batch(premium_client):
    session = build_session()

    results = put_records(premium_client, None, build_workout(name=""), session, [])

    assert [result["status"] for result in results] == [
        "rejected",
        "rejected",
        "applied",
        "rejected",
    ]
    assert get_records(premium_client) == [session]


def test_an_unknown_key_is_not_stored(premium_client):
    put_records(premium_client, build_workout(unknownKey="\0"))

    assert "unknownKey" not in get_records(premium_client)[0]["data"]
