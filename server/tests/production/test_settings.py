import os
import subprocess
import sys

import pytest


@pytest.fixture
def run_deploy_check(release_directory):
    def run_command(variables):
        command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
        environment = {"PATH": os.environ["PATH"], **variables}
        return subprocess.run(
            command, cwd=release_directory, env=environment, capture_output=True, text=True
        )

    return run_command


def test_production_passes_the_deploy_check(run_deploy_check, production_variables):
    result = run_deploy_check(production_variables | {"DATABASE_URL": "postgres:///unused"})

    assert result.returncode == 0, result.stderr


def test_production_names_every_missing_variable(run_deploy_check):
    result = run_deploy_check({"SECRET_KEY": ""})

    assert result.returncode != 0
    assert (
        "Missing environment variables: SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL, "
        "EMAIL_URL, DEFAULT_FROM_EMAIL, S3_BUCKET_NAME, S3_REGION_NAME, S3_ACCESS_KEY_ID, "
        "S3_SECRET_ACCESS_KEY."
    ) in result.stderr
