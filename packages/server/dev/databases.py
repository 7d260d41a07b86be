"""Creates and drops the databases of development, tests and benchmarks."""

import re

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

DISPOSABLE_NAME_PATTERN = re.compile(r".+_(test|e2e|benchmark)(_\w+)?")


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection[TupleRow]:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    if not DISPOSABLE_NAME_PATTERN.fullmatch(name):
        raise ValueError(f"refusing to drop database {name!r}: its name must end in _test, _e2e or _benchmark")

    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_missing(database_url)
