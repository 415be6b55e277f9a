import pytest

from dev.sample_records import build_tombstone, build_workout
from tests.clients import FUTURE, PAST, get_error, get_records, put_receipt, put_records

PREMIUM_REQUIRED = (403, "premium_required")


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_a_free_account_cannot_sync(free_client, method):
    assert get_error(free_client.generic(method, "/sync")) == PREMIUM_REQUIRED


def test_a_lapse_blocks_sync_and_keeps_the_records(free_client):
    workout = build_workout()
    put_receipt(free_client)
    put_records(free_client, workout)

    put_receipt(free_client, expires_at=PAST)
    assert get_error(free_client.get("/sync")) == PREMIUM_REQUIRED

    put_receipt(free_client)
    assert get_records(free_client) == [workout]


def test_a_user_cannot_read_another_users_records(premium_client, other_premium_client):
    put_records(premium_client, build_workout())

    assert get_records(other_premium_client) == []


def test_a_user_cannot_delete_another_users_record(
    premium_user, premium_client, other_premium_client
):
    workout = build_workout()
    put_records(premium_client, workout)

    put_records(
        other_premium_client, build_tombstone(workout, FUTURE) | {"user": str(premium_user.id)}
    )

    assert get_records(premium_client) == [workout]


def test_another_users_version_does_not_make_an_upload_stale(premium_client, other_premium_client):
    put_records(other_premium_client, build_workout(updated_at=FUTURE))

    assert put_records(premium_client, build_workout(updated_at=PAST))[0]["status"] == "applied"
