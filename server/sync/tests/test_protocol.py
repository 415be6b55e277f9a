import re

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from dev.sample_records import build_session, build_tombstone, build_workout
from tests.clients import FUTURE, PAST, get_error, get_page, get_records, put_records

EARLIER = "2027-01-01T00:00:00.000Z"
LATER = "2027-01-01T00:00:00.001Z"


def get_statuses(results):
    return [result["status"] for result in results]


def get_names(client, since=None):
    return [record["data"]["name"] for record in get_records(client, since)]


def build_workouts(indexes):
    return [build_workout(id=str(index), entries=[]) for index in indexes]


def test_a_later_version_replaces_the_stored_one(premium_client):
    put_records(premium_client, build_workout(name="Push", updated_at=EARLIER))

    results = put_records(premium_client, build_workout(name="Pull", updated_at=LATER))

    assert results == [{"status": "applied", "reason": None}]
    assert get_names(premium_client) == ["Pull"]


@pytest.mark.parametrize("updated_at", [EARLIER, LATER], ids=["earlier", "equal"])
def test_a_version_that_is_not_later_is_stale(premium_client, updated_at):
    put_records(premium_client, build_workout(name="Push", updated_at=LATER))

    results = put_records(premium_client, build_workout(name="Pull", updated_at=updated_at))

    assert results == [{"status": "stale", "reason": None}]
    assert get_names(premium_client) == ["Push"]


def test_a_future_updated_at_is_stored_unchanged(premium_client):
    put_records(premium_client, build_workout(updated_at=FUTURE))

    assert get_records(premium_client)[0]["updatedAt"] == FUTURE


def test_the_latest_of_several_versions_in_one_batch_wins(premium_client):
    versions = [build_workout(name=time, updated_at=time) for time in (PAST, LATER, EARLIER)]

    results = put_records(premium_client, *versions)

    assert get_statuses(results) == ["applied", "applied", "stale"]
    assert get_names(premium_client) == [LATER]


def test_records_of_different_types_can_share_an_id(premium_client):
    put_records(premium_client, build_workout(id="shared"))

    put_records(premium_client, build_session(id="shared"))

    assert [record["type"] for record in get_records(premium_client)] == ["workout", "session"]


def test_an_old_edit_that_is_uploaded_late_follows_the_cursor(premium_client):
    put_records(premium_client, build_workout(id="online", updated_at=LATER))
    cursor = get_page(premium_client)["nextSince"]

    put_records(premium_client, build_workout(id="offline", name="Legs", updated_at=PAST))

    assert get_names(premium_client, cursor) == ["Legs"]


def test_a_write_follows_the_cursor_if_the_server_clock_goes_back(premium_client, advance_clock):
    advance_clock(hours=2)
    put_records(premium_client, build_workout(id="first"))
    cursor = get_page(premium_client)["nextSince"]
    advance_clock(hours=-1)

    put_records(premium_client, build_workout(id="second", name="Legs"))

    assert get_names(premium_client, cursor) == ["Legs"]


def test_a_deletion_is_downloaded_as_a_tombstone(premium_client):
    workout = build_workout(updated_at=EARLIER)
    put_records(premium_client, workout)
    cursor = get_page(premium_client)["nextSince"]

    put_records(premium_client, build_tombstone(workout, LATER))

    assert get_records(premium_client, cursor) == [build_tombstone(workout, LATER)]


@pytest.mark.parametrize(("updated_at", "expected_status"), [(PAST, "stale"), (LATER, "applied")])
def test_only_a_later_edit_replaces_a_tombstone(premium_client, updated_at, expected_status):
    put_records(premium_client, build_tombstone(build_workout(), EARLIER))

    results = put_records(premium_client, build_workout(updated_at=updated_at))

    assert get_statuses(results) == [expected_status]


def test_a_page_boundary_inside_a_batch_loses_no_record(premium_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for start_index in (0, 200, 400):
        put_records(premium_client, *build_workouts(range(start_index, start_index + 200)))

    first_page = get_page(premium_client)
    last_page = get_page(premium_client, first_page["nextSince"])

    assert (first_page["records"], first_page["hasMore"]) == (build_workouts(range(500)), True)
    assert (last_page["records"], last_page["hasMore"]) == (build_workouts(range(500, 600)), False)


def test_a_repeated_upload_does_not_move_the_cursor(premium_client):
    put_records(premium_client, build_workout())
    cursor = get_page(premium_client)["nextSince"]

    put_records(premium_client, build_workout())

    assert get_page(premium_client, cursor) == {
        "records": [],
        "nextSince": cursor,
        "hasMore": False,
    }


def test_the_cursor_is_utc_with_microseconds(premium_client):
    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{6}Z", get_page(premium_client)["nextSince"])


@pytest.mark.parametrize("since", ["yesterday", "0001-01-01T00:00:00+14:00", "\0"], ids=ascii)
def test_an_invalid_cursor_is_refused(premium_client, since):
    assert get_error(premium_client.get("/sync", {"since": since})) == (400, "validation_failed")


def test_a_batch_over_200_records_is_refused(premium_client):
    response = premium_client.put("/sync", {"records": build_workouts(range(201))})

    assert get_error(response) == (400, "validation_failed")


def test_a_download_is_compressed(premium_client):
    put_records(premium_client, build_session())

    response = premium_client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("batch_size", [1, 200])
def test_an_upload_runs_six_queries(premium_client, batch_size):
    with CaptureQueriesContext(connection) as queries:
        put_records(premium_client, *build_workouts(range(batch_size)))

    assert len([query for query in queries if "SAVEPOINT" not in query["sql"]]) == 6


@pytest.mark.parametrize("page_size", [1, 200])
def test_a_download_runs_three_queries(premium_client, page_size, django_assert_num_queries):
    put_records(premium_client, *build_workouts(range(page_size)))

    with django_assert_num_queries(3):
        get_page(premium_client)
