import json
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from dev.sample_records import build_session, build_tombstone, build_workout
from exports.models import Export
from exports.tasks import build_export, purge_exports
from tests.clients import FUTURE, PAST, create_client, put_receipt, put_records

pytestmark = pytest.mark.usefixtures("transactional_db")


def get_state(client):
    return client.get("/account/export").json()


def request_download_url(client):
    assert client.post("/account/export").status_code == 202
    return get_state(client)["downloadUrl"]


def download_export(client):
    return json.loads(create_client().get(request_download_url(client)).getvalue())


def count_files(directory):
    return len(list(directory.rglob("*.json")))


def simulate_broker_outage():
    return patch("celery.app.task.Task.apply_async", side_effect=OperationalError)


def test_an_export_holds_the_records_without_tombstones(premium_client):
    records = [build_workout(name='Día "A" 💪'), build_session()]
    put_records(premium_client, *records, build_tombstone(build_session(), FUTURE))

    assert download_export(premium_client)["records"] == records


def test_an_export_holds_the_account_and_its_purchases(free_user, free_client):
    put_receipt(free_client, "order-7")

    account = download_export(free_client)["account"]

    assert account["email"] == free_user.email
    assert account["purchases"] == [
        {"transactionId": "order-7", "plan": "monthly", "expiresAt": FUTURE}
    ]


def test_an_export_is_allowed_after_a_lapse(free_client):
    put_receipt(free_client)
    put_records(free_client, build_workout())
    put_receipt(free_client, expires_at=PAST)

    assert len(download_export(free_client)["records"]) == 1


def test_an_export_holds_no_record_of_another_user(premium_client, free_client):
    put_records(premium_client, build_workout())

    assert download_export(free_client)["records"] == []


def test_a_user_does_not_see_another_users_export(premium_client, free_client):
    request_download_url(premium_client)

    assert get_state(free_client) == {"status": "none", "requestedAt": None, "downloadUrl": None}


def test_a_download_url_expires(free_client, advance_clock):
    url = request_download_url(free_client)

    advance_clock(minutes=6)

    assert create_client().get(url).status_code == 404


def test_a_download_url_with_a_wrong_signature_is_refused(free_client):
    assert create_client().get(f"{request_download_url(free_client)}x").status_code == 404


def test_a_pending_export_is_not_queued_twice(free_client):
    with simulate_broker_outage():
        free_client.post("/account/export")

    assert free_client.post("/account/export").json()["status"] == "pending"
    assert Export.objects.count() == 1


def test_an_export_whose_task_was_lost_can_be_requested_again(free_client, advance_clock):
    with simulate_broker_outage():
        free_client.post("/account/export")

    advance_clock(minutes=11)

    assert get_state(free_client)["status"] == "failed"
    assert free_client.post("/account/export").json()["status"] == "ready"


def test_a_storage_error_fails_the_export(free_client):
    with patch("dev.storage.SignedFileSystemStorage.save", side_effect=OSError):
        free_client.post("/account/export")

    assert get_state(free_client)["status"] == "failed"


def test_a_redelivered_task_writes_no_second_file(free_client, media_directory):
    request_download_url(free_client)

    build_export(str(Export.objects.get().id))

    assert count_files(media_directory) == 1


def test_purge_removes_only_expired_exports(free_client, media_directory, advance_clock):
    request_download_url(free_client)
    advance_clock(days=8)
    request_download_url(free_client)

    purge_exports()

    assert count_files(media_directory) == Export.objects.count() == 1
    assert get_state(free_client)["status"] == "ready"


def test_account_deletion_removes_only_its_files(free_client, premium_client, media_directory):
    deleted_url = request_download_url(free_client)
    request_download_url(premium_client)

    free_client.delete("/account")

    assert create_client().get(deleted_url).status_code == 404
    assert count_files(media_directory) == 1


def test_purge_removes_the_files_of_an_account_deleted_in_an_outage(free_client, media_directory):
    request_download_url(free_client)
    with simulate_broker_outage():
        free_client.delete("/account")

    purge_exports()

    assert count_files(media_directory) == 0
