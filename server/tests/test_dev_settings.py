import os
import subprocess
import sys

import psycopg
import pytest
from django.db import connection

from dev.processes import SERVER_DIRECTORY, get_active_database_url
from tests.clients import get_error


def run_prepare_command(database_url):
    command = [sys.executable, "manage.py", "prepare_dev_database", "--settings", "dev.settings"]
    environment = os.environ | {"DATABASE_URL": database_url}
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.fixture
def new_database_url(transactional_db):
    test_name = connection.settings_dict["NAME"]
    yield get_active_database_url().replace(f"/{test_name}?", f"/{test_name}_dev?")
    with connection.cursor() as cursor:
        cursor.execute(f'DROP DATABASE IF EXISTS "{test_name}_dev"')


def test_prepare_creates_the_database_and_logins_idempotently(new_database_url):
    exit_codes = [run_prepare_command(new_database_url).returncode for _ in range(2)]

    with psycopg.connect(new_database_url) as database:
        logins = database.execute(
            "SELECT email, plan FROM accounts_user"
            " LEFT JOIN accounts_purchase ON user_id = accounts_user.id ORDER BY email"
        ).fetchall()
    assert exit_codes == [0, 0]
    assert logins == [("free@ironweek.test", None), ("premium@ironweek.test", "lifetime")]


def test_prepare_prints_one_line_if_postgresql_is_down(closed_port):
    result = run_prepare_command(f"postgres://127.0.0.1:{closed_port}/ironweek")

    [line] = (result.stdout + result.stderr).splitlines()
    assert "Cannot use PostgreSQL" in line
    assert result.returncode == 1


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.test", False)],
)
def test_cors_allows_only_localhost(anonymous_client, origin, is_allowed):
    response = anonymous_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_a_fake_google_token_signs_in(anonymous_client):
    response = anonymous_client.post("/auth/google", {"idToken": "fake-google:Sam@ironweek.test"})

    assert response.json()["account"]["email"] == "sam@ironweek.test"


@pytest.mark.parametrize("id_token", ["sam@ironweek.test", "fake-google:sam"])
def test_a_malformed_fake_google_token_is_refused(anonymous_client, id_token):
    response = anonymous_client.post("/auth/google", {"idToken": id_token})

    assert get_error(response) == (400, "invalid_google_token")
