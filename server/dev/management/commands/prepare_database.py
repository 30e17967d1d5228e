from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if it is missing, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")
        parser.add_argument("--demo-data", action="store_true", help="Load the demo data.")

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        try:
            create_database(name=name, drop_existing=options["recreate"])
        except psycopg.OperationalError as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host ({reason})"
            ) from error
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError(
                f"Grant CREATEDB to the role in DATABASE_URL, or create the database {name}."
            ) from error
        call_command("migrate", verbosity=0, skip_checks=True)
        if options["demo_data"]:
            call_command("load_demo_data")


def create_database(*, name: str, drop_existing: bool) -> None:
    parameters = {
        **connection.get_connection_params(),
        "dbname": MAINTENANCE_DATABASE,
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    identifier = sql.Identifier(name)
    with psycopg.connect(**parameters, autocommit=True) as server:
        if drop_existing:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
