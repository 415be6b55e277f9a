import socket
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.logins import FREE_EMAIL, PREMIUM_EMAIL, create_login
from dev.processes import HOST
from tests.clients import create_client, create_user_client


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def anonymous_client(db):
    return create_client()


@pytest.fixture
def free_user(db):
    return create_login(FREE_EMAIL, is_premium=False)


@pytest.fixture
def premium_user(db):
    return create_login(PREMIUM_EMAIL, is_premium=True)


@pytest.fixture
def free_client(free_user):
    return create_user_client(free_user)


@pytest.fixture
def premium_client(premium_user):
    return create_user_client(premium_user)


@pytest.fixture
def other_premium_client(db):
    return create_user_client(create_login("other@ironweek.test", is_premium=True))


@pytest.fixture
def advance_clock(time_machine):
    """Returns a function that moves the system clock by the `timedelta` of its keywords."""
    return lambda **duration: time_machine.move_to(timezone.now() + timedelta(**duration))


@pytest.fixture(scope="session")
def closed_port():
    """Reserves a port that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind((HOST, 0))
        yield reservation.getsockname()[1]
