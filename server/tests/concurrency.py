"""Runs requests on other threads, each with its own database connection."""

from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_and_close_connection(operation):
    try:
        return operation()
    finally:
        connection.close()


def run_concurrently(operation, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_and_close_connection, [operation] * count))
