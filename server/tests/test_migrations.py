import io

from alembic import command

from dev.database import create_alembic_config


def test_migrations_build_the_schema_of_the_models(base_runtime):
    config = create_alembic_config(base_runtime.settings.database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
