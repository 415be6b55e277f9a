from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from dev.logins import FREE_EMAIL, PASSWORD, PREMIUM_EMAIL, create_test_logins


def create_database_if_missing() -> None:
    # Connects without Django's pool, which would retry until its timeout and hide the cause.
    parameters = connection.get_connection_params()
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        database_name = parameters["dbname"]
        parameters["dbname"] = "postgres"
        with psycopg.connect(**parameters, autocommit=True) as server:
            query = "SELECT 1 FROM pg_database WHERE datname = %s"
            if server.execute(query, [database_name]).fetchone():
                raise
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


class Command(BaseCommand):
    help = (
        "Creates the database at DATABASE_URL if it is missing, migrates it and adds test logins."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_missing()
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f"Cannot use PostgreSQL. Start it or set DATABASE_URL ({cause})."
            ) from error
        call_command("migrate", verbosity=0)
        create_test_logins()
        self.stdout.write(f"Test logins: {FREE_EMAIL} and {PREMIUM_EMAIL}, password {PASSWORD}")
