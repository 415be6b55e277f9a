"""Builds valid wire records for the tests and the benchmark. Keywords override keys of `data`."""

from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

UPDATED_AT = "2027-01-02T00:00:00.000Z"
BENCH_PRESS = {
    "name": "Barbell Bench Press",
    "equipment": "barbell",
    "usesBar": True,
    "isTimed": False,
    "usesAssistance": False,
}


def build_record(
    type_name: str, record_id: str, data: JsonObject, updated_at: str = UPDATED_AT
) -> JsonObject:
    return {
        "type": type_name,
        "id": record_id,
        "updatedAt": updated_at,
        "deleted": False,
        "data": data,
    }


def build_tombstone(record: JsonObject, updated_at: str) -> JsonObject:
    return {**record, "updatedAt": updated_at, "deleted": True, "data": None}


def build_entry(**overrides: object) -> JsonObject:
    return {
        "id": str(uuid4()),
        "exerciseId": "barbell-bench-press",
        "exercise": BENCH_PRESS,
        "supersetWithNext": False,
        "restSeconds": None,
        "note": "",
        **overrides,
    }


def build_planned_set(**overrides: object) -> JsonObject:
    return {"id": str(uuid4()), "weight": 60, "reps": 8, "isDrop": False, **overrides}


def build_workout_entry(**overrides: object) -> JsonObject:
    return build_entry(warmupSets=1, sets=[build_planned_set()]) | overrides


def build_workout(updated_at: str = UPDATED_AT, **overrides: object) -> JsonObject:
    data: JsonObject = {
        "id": "push",
        "name": "Push",
        "targetMinutes": 60,
        "warmupOn": True,
        "restOn": True,
        "restSeconds": 90,
        "entries": [build_workout_entry()],
        **overrides,
    }
    return build_record("workout", data["id"], data, updated_at)


def build_logged_set() -> JsonObject:
    return {
        "id": str(uuid4()),
        "weight": 61.23496995,
        "reps": 8,
        "kind": "working",
        "completed": True,
        "completedAt": "2027-01-01T18:10:00.000Z",
    }


def build_session(**overrides: object) -> JsonObject:
    """Returns a session of typical size: 6 exercises of 3 sets."""
    entries = [
        build_entry(
            plannedEntryId=str(uuid4()),
            isSkipped=False,
            sets=[build_logged_set() for _ in range(3)],
        )
        for _ in range(6)
    ]
    data: JsonObject = {
        "id": str(uuid4()),
        "workoutId": "push",
        "workoutName": "Push",
        "targetMinutes": 60,
        "restOn": True,
        "restSeconds": 90,
        "date": "2027-01-01",
        "startedAt": "2027-01-01T18:00:00.000Z",
        "endedAt": "2027-01-01T19:00:00.000Z",
        "state": "finished",
        "note": "",
        "entries": entries,
        **overrides,
    }
    return build_record("session", data["id"], data)
