import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from accounts.models import AuthSession
from accounts.services.passwords import confirm_password_reset, request_password_reset
from accounts.services.sessions import create_session
from config.asgi import application
from dev.sample_records import build_workout
from tests.clients import PAST, create_client, put_receipt, put_records

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture
def token(premium_user):
    return create_session(premium_user).token


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/sync/live")
    await communicator.connect(timeout=10)
    yield communicator
    await communicator.disconnect(timeout=10)
    await get_channel_layer().flush()


@pytest.fixture
async def ready_socket(socket, token):
    await socket.send_json_to({"type": "authenticate", "token": token})
    assert await socket.receive_json_from(timeout=10) == {"type": "ready"}
    return socket


async def receive_close_code(socket):
    return (await socket.receive_output(timeout=10))["code"]


async def upload_workout(client, **overrides):
    await database_sync_to_async(put_records)(client, build_workout(**overrides))


async def test_an_upload_notifies_another_phone(ready_socket, premium_client):
    await upload_workout(premium_client)

    assert await ready_socket.receive_json_from(timeout=10) == {"type": "changed"}


async def test_an_upload_does_not_notify_its_own_phone(ready_socket, token):
    await upload_workout(create_client(token))

    assert await ready_socket.receive_nothing()


async def test_an_upload_does_not_notify_another_user(ready_socket, other_premium_client):
    await upload_workout(other_premium_client)

    assert await ready_socket.receive_nothing()


async def test_an_upload_that_applies_nothing_notifies_nobody(ready_socket, premium_client):
    await upload_workout(premium_client, name="")

    assert await ready_socket.receive_nothing()


async def test_an_unauthenticated_socket_is_not_notified(socket, premium_client):
    await upload_workout(premium_client)

    assert await socket.receive_nothing()


async def test_an_invalid_token_closes_the_socket(socket):
    await socket.send_json_to({"type": "authenticate", "token": "invalid"})

    assert await receive_close_code(socket) == 4401


async def test_a_free_account_cannot_subscribe(socket, free_user):
    result = await database_sync_to_async(create_session)(free_user)

    await socket.send_json_to({"type": "authenticate", "token": result.token})

    assert await receive_close_code(socket) == 4403


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "hello"},
        {"text_data": "[" * 100_000},
        {"text_data": '{"type": "authenticate", "token": 1}'},
        {"text_data": '{"type": "authenticate", "token": "\\ud800"}'},
        {"bytes_data": b"\0"},
    ],
)
async def test_a_malformed_first_message_closes_the_socket(socket, frame):
    await socket.send_to(**frame)

    assert await receive_close_code(socket) == 4400


@pytest.fixture
def short_timeout(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)


async def test_a_socket_that_does_not_authenticate_times_out(short_timeout, socket):
    assert await receive_close_code(socket) == 4408


async def test_an_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/unknown").connect(timeout=10)

    assert not is_connected


@pytest.mark.parametrize("route", ["POST /auth/logout", "DELETE /account"])
async def test_a_revocation_closes_the_socket(ready_socket, token, route):
    await database_sync_to_async(create_client(token).generic)(*route.split())

    assert await receive_close_code(ready_socket) == 4401


async def test_a_password_reset_closes_the_socket(ready_socket, premium_user):
    def reset_password():
        request_password_reset(premium_user.email)
        code = premium_user.passwordreset.derive_code()
        confirm_password_reset(premium_user.email, code, "heavy triples 5x3")

    await database_sync_to_async(reset_password)()

    assert await receive_close_code(ready_socket) == 4401


async def test_a_logout_on_another_phone_keeps_the_socket_open(ready_socket, premium_client):
    await database_sync_to_async(premium_client.post)("/auth/logout")

    assert await ready_socket.receive_nothing()


async def test_a_socket_that_missed_its_revocation_is_not_notified(ready_socket, premium_user):
    await AuthSession.objects.all().adelete()
    result = await database_sync_to_async(create_session)(premium_user)

    await upload_workout(create_client(result.token))

    assert await receive_close_code(ready_socket) == 4401


async def test_a_lapse_closes_the_socket(ready_socket, premium_user, premium_client):
    purchase = await premium_user.purchases.aget()

    await database_sync_to_async(put_receipt)(
        premium_client, purchase.transaction_id, expires_at=PAST
    )

    assert await receive_close_code(ready_socket) == 4403
