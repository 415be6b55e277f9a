"""Sends requests generated from openapi.yaml to a local server."""

from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services.sessions import create_session
from dev.logins import create_login
from dev.processes import SERVER_DIRECTORY, run_server

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


@pytest.fixture(scope="module")
def base_url(django_db_setup, tmp_path_factory):
    media_directory = str(tmp_path_factory.mktemp("media"))
    with run_server(
        {"DJANGO_SETTINGS_MODULE": "tests.settings", "MEDIA_ROOT": media_directory}
    ) as url:
        yield url


@schema.parametrize()
@settings(max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_every_response_is_documented_and_none_is_a_server_error(case, base_url, transactional_db):
    # One account per request, because a request can revoke its token or delete its account.
    token = create_session(create_login(f"{uuid4()}@ironweek.test", is_premium=True)).token

    response = case.call(base_url=base_url, headers={"Authorization": f"Bearer {token}"})

    case.validate_response(response, checks=CHECKS)
