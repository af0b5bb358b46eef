"""Creates and drops the database that the settings name."""

import sys
from typing import Any

import psycopg
from django.db import connection
from psycopg import sql

MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 5


def create_missing_database() -> None:
    """Exit with a one-line message if PostgreSQL is unreachable or refuses the database."""
    name = connection.settings_dict["NAME"]
    if _can_connect(name):
        return
    try:
        _run_on_database_name("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f'Cannot use database "{name}". Start PostgreSQL or set DATABASE_URL ({reason}).')


def drop_database() -> None:
    _run_on_database_name("DROP DATABASE IF EXISTS {} WITH (FORCE)")


def _connect(database_name: str) -> psycopg.Connection[Any]:
    parameters = connection.get_connection_params()
    parameters.update(dbname=database_name, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    return psycopg.connect(**parameters, autocommit=True)


def _can_connect(database_name: str) -> bool:
    try:
        _connect(database_name).close()
    except psycopg.OperationalError:
        return False
    return True


def _run_on_database_name(statement: str) -> None:
    with _connect(MAINTENANCE_DATABASE) as maintenance_connection:
        name = sql.Identifier(connection.settings_dict["NAME"])
        maintenance_connection.execute(sql.SQL(statement).format(name))
