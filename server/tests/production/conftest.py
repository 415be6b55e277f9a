"""Runs the production settings from a copy of the server that has no dev/ directory."""

import secrets
import shutil

import pytest

from dev.processes import HOST, SERVER_DIRECTORY


@pytest.fixture(scope="session")
def release_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("release") / "server"
    ignore = shutil.ignore_patterns(".*", "dev", "tests", "conftest.py")
    return shutil.copytree(SERVER_DIRECTORY, directory, ignore=ignore)


@pytest.fixture(scope="session")
def production_variables(closed_port):
    """A complete environment in which Redis, the mail server and S3 are down."""
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": HOST,
        "REDIS_URL": f"redis://{HOST}:{closed_port}",
        "EMAIL_URL": f"smtp://{HOST}:{closed_port}",
        "DEFAULT_FROM_EMAIL": "no-reply@ironweek.test",
        "S3_ENDPOINT_URL": f"http://{HOST}:{closed_port}",
        "S3_BUCKET_NAME": "ironweek-exports",
        "S3_REGION_NAME": "us-east-1",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
    }
