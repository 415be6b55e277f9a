"""Runs server processes on the loopback interface, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

SERVER_DIRECTORY = Path(__file__).parent.parent
HOST = "127.0.0.1"


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"`predicate` was still false after {timeout_seconds} s.")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def get_active_database_url() -> str:
    """Returns `DATABASE_URL` with the name of the database that this process is connected to."""
    url = urlsplit(settings.DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def run_module(
    arguments: list[str], variables: Mapping[str, str], directory: Path
) -> Iterator[None]:
    """Runs `python -m <arguments>` on the active database until the context exits."""
    environment = {**os.environ, "DATABASE_URL": get_active_database_url(), **variables}
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=directory, env=environment) as process:
        try:
            yield
        finally:
            process.terminate()


@contextmanager
def run_server(variables: Mapping[str, str], directory: Path = SERVER_DIRECTORY) -> Iterator[str]:
    """Runs daphne and yields its base URL."""
    port = find_free_port()
    arguments = ["daphne", "-v", "0", "-b", HOST, "-p", str(port), "config.asgi:application"]
    with run_module(arguments, variables, directory):
        wait_until(lambda: is_port_open(port))
        yield f"http://{HOST}:{port}"
