"""Two servers and a Celery worker on a real Redis, with local SMTP and S3 servers."""

import json
import os
import re
from uuid import uuid4

import pytest
import requests
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from moto.server import ThreadedMotoServer
from redis import Redis
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from accounts.models import DeletionNotice
from dev.processes import HOST, find_free_port, run_module, run_server, wait_until
from dev.sample_records import build_session
from exports.models import Export
from tests.production.http_client import EMAIL, sign_in, sign_up_with_premium

REDIS_URL = os.environ.get("TEST_REDIS_URL")

pytestmark = [
    pytest.mark.skipif(not REDIS_URL, reason="TEST_REDIS_URL is not set."),
    pytest.mark.usefixtures("transactional_db"),
]


@pytest.fixture(scope="module")
def smtp_server(tmp_path_factory):
    handler = Mailbox(tmp_path_factory.mktemp("smtp") / "inbox")
    controller = Controller(handler, hostname=HOST, port=find_free_port(), server_hostname=HOST)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def s3_url(production_variables):
    server = ThreadedMotoServer(HOST, port=0, verbose=False)
    server.start()
    url = f"http://{HOST}:{server.get_host_and_port()[1]}"
    requests.put(f"{url}/{production_variables['S3_BUCKET_NAME']}").raise_for_status()
    yield url
    server.stop()


@pytest.fixture(scope="module")
def redis_key_prefix():
    prefix = f"test-{uuid4()}"
    yield prefix
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="module")
def base_urls(
    django_db_setup, production_variables, release_directory, smtp_server, s3_url, redis_key_prefix
):
    variables = production_variables | {
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "EMAIL_URL": f"smtp://{HOST}:{smtp_server.port}",
        "S3_ENDPOINT_URL": s3_url,
    }
    worker_arguments = ["celery", "--app", "config", "worker", "--concurrency", "1"]
    with (
        run_module(worker_arguments, variables, release_directory),
        run_server(variables, release_directory) as first_url,
        run_server(variables, release_directory) as second_url,
    ):
        yield first_url, second_url


@pytest.fixture
def client(base_urls):
    return sign_up_with_premium(base_urls[0])


@pytest.fixture
def second_server_socket(base_urls, client):
    with connect(f"{base_urls[1].replace('http', 'ws')}/sync/live", proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "token": client.token}))
        assert json.loads(socket.recv(timeout=10)) == {"type": "ready"}
        yield socket


def wait_for_mail(smtp_server, subject):
    def find_bodies():
        messages = smtp_server.handler.mailbox
        return [message.get_payload() for message in messages if message["Subject"] == subject]

    wait_until(find_bodies)
    return find_bodies()[0]


def wait_for_download_url(client):
    def get_download_url():
        return client.send_request("GET", "/account/export").json()["downloadUrl"]

    client.send_request("POST", "/account/export")
    wait_until(get_download_url)
    return get_download_url()


def test_an_upload_notifies_a_socket_on_another_server(base_urls, second_server_socket):
    sign_in(base_urls[0], EMAIL).send_request("PUT", "/sync", {"records": [build_session()]})

    assert json.loads(second_server_socket.recv(timeout=10)) == {"type": "changed"}


def test_logout_closes_a_socket_on_another_server(client, second_server_socket):
    client.send_request("POST", "/auth/logout")

    with pytest.raises(ConnectionClosed, match="4401"):
        second_server_socket.recv(timeout=10)


def test_the_worker_mails_a_valid_reset_code(client, smtp_server):
    client.send_request("POST", "/auth/password-reset", {"email": EMAIL})
    code = re.search(r"\d{6}", wait_for_mail(smtp_server, "Reset your Ironweek password")).group()

    body = {"email": EMAIL, "code": code, "password": "heavy triples 5x3"}

    assert client.send_request("POST", "/auth/password-reset/confirm", body).status_code == 200


def test_the_worker_writes_an_export_to_s3(client):
    session = build_session()
    client.send_request("PUT", "/sync", {"records": [session]})

    download_url = wait_for_download_url(client)

    assert "X-Amz-Expires=300" in download_url
    assert requests.get(download_url).json()["records"] == [session]


def test_the_worker_removes_the_export_of_a_deleted_account(client):
    download_url = wait_for_download_url(client)

    client.send_request("DELETE", "/account")
    wait_until(lambda: not Export.objects.exists() and not DeletionNotice.objects.exists())

    assert requests.get(download_url).status_code == 404
