"""Checks PostgreSQL and Redis, then creates, migrates and seeds the database."""

import click
import flask_migrate
import psycopg
from redis import RedisError

from dev.databases import create_database_if_missing, recreate_database
from dev.environment import apply_default_environment
from dev.seed import seed_database_once
from featherline.app import create_app
from featherline.core.resources import get_redis, get_settings


@click.command()
@click.option("--reset", is_flag=True, help="Start from an empty database and Redis index (test databases only).")
def main(reset: bool) -> None:
    apply_default_environment()
    with create_app().app_context():
        database_url = str(get_settings().database_url)
        try:
            get_redis().ping()
            if reset:
                recreate_database(database_url)
                get_redis().flushdb()
            create_database_if_missing(database_url)
        except RedisError as error:
            raise SystemExit(f"Cannot use Redis. Start it, or set REDIS_URL. ({error})") from None
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise SystemExit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL. ({cause})") from None

        flask_migrate.upgrade()
        seed_database_once()


if __name__ == "__main__":
    main()
