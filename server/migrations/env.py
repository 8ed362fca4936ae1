from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from pydantic_settings import BaseSettings
from sqlalchemy import NullPool, create_engine

from proofline.core.settings import Settings
from proofline.models.base import Base, UtcDateTime


class MigrationSettings(BaseSettings):
    model_config = Settings.model_config

    database_url: str


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:  # noqa: ANN401
    """Render UtcDateTime as its column type, so that migrations import no application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


database_url = context.config.attributes.get("database_url") or MigrationSettings().database_url
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
