from unittest.mock import patch

import pytest

from accounts.models import DeletionNotice, User
from accounts.tasks import requeue_deletion_notices
from dev.sample_records import build_workout
from sync.models import Record
from tests.clients import create_user_client, put_records

pytestmark = pytest.mark.usefixtures("transactional_db")


def test_deletion_revokes_the_token_of_every_phone(free_user, free_client):
    other_phone_client = create_user_client(free_user)

    free_client.delete("/account")

    assert free_client.get("/account").status_code == 401
    assert other_phone_client.get("/account").status_code == 401


def test_deletion_removes_only_the_owners_records(premium_client, other_premium_client):
    put_records(premium_client, build_workout(name="Deleted"))
    put_records(other_premium_client, build_workout(name="Kept"))

    premium_client.delete("/account")

    assert [record.data["name"] for record in Record.objects.all()] == ["Kept"]


def test_deletion_mails_a_confirmation(free_user, free_client, mailoutbox):
    free_client.delete("/account")

    assert [message.to for message in mailoutbox] == [[free_user.email]]


def test_deletion_retains_no_address(free_client):
    free_client.delete("/account")

    assert not User.objects.exists()
    assert not DeletionNotice.objects.exists()


def test_the_confirmation_is_sent_after_a_mail_outage(free_client, mailoutbox, advance_clock):
    with patch("accounts.tasks.send_mail", side_effect=ConnectionRefusedError):
        assert free_client.delete("/account").status_code == 204
    advance_clock(hours=1)

    requeue_deletion_notices()

    assert len(mailoutbox) == 1
