"""Overlaps two uploads of one account on separate database connections."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction

from dev.processes import wait_until
from dev.sample_records import build_workout
from tests.clients import FUTURE, PAST, create_user_client, get_page, get_records, put_records
from tests.concurrency import run_and_close_connection, run_concurrently

pytestmark = pytest.mark.usefixtures("transactional_db")


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.fetchone() is not None


@pytest.fixture
def start_upload(premium_user):
    """Returns a function that uploads from a second phone, until that finishes or blocks."""
    client = create_user_client(premium_user)

    def submit_upload(record):
        future = executor.submit(
            run_and_close_connection, lambda: client.put("/sync", {"records": [record]})
        )
        wait_until(lambda: future.done() or is_blocking_another_connection())
        return future

    with ThreadPoolExecutor(1) as executor:
        yield submit_upload


def test_a_slow_commit_does_not_land_behind_a_cursor(premium_client, start_upload):
    with transaction.atomic():
        put_records(premium_client, build_workout(id="slow"))
        second_upload = start_upload(build_workout(id="fast"))
        [page] = run_concurrently(lambda: get_page(premium_client), count=1)
    second_upload.result()

    records = page["records"] + get_records(premium_client, page["nextSince"])

    assert {record["id"] for record in records} == {"slow", "fast"}


def test_a_concurrent_earlier_version_does_not_replace_a_later_one(premium_client, start_upload):
    with transaction.atomic():
        put_records(premium_client, build_workout(updated_at=FUTURE))
        second_upload = start_upload(build_workout(updated_at=PAST))
    second_upload.result()

    assert get_records(premium_client)[0]["updatedAt"] == FUTURE


def test_an_upload_during_account_deletion_is_refused(premium_client, start_upload):
    with transaction.atomic():
        premium_client.delete("/account")
        upload = start_upload(build_workout())

    assert upload.result().status_code == 401
