"""Creates, migrates and drops development and test databases."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url

_ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def _execute_database_statement(database_url: str, statement: str) -> None:
    """Run `statement`, with `{name}` standing for the URL's database, which need not exist."""
    url = make_url(database_url)
    with create_engine(url.set(database=""), poolclass=NullPool).connect() as connection:
        name = connection.dialect.identifier_preparer.quote_identifier(url.database or "")
        connection.exec_driver_sql(statement.format(name=name))


def create_database(database_url: str) -> None:
    _execute_database_statement(
        database_url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4"
    )


def drop_database(database_url: str) -> None:
    _execute_database_statement(database_url, "DROP DATABASE IF EXISTS {name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(_ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def delete_redis_keys(redis: Redis, key_prefix: str) -> None:
    for key in redis.scan_iter(match=f"{key_prefix}*", count=1000):
        redis.delete(key)
