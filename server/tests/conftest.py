import dataclasses
import uuid

import pytest
import structlog
from fastapi.testclient import TestClient

from dev import database
from dev.inbox import Inbox
from dev.integrations import create_dev_integrations
from dev.settings import create_dev_settings
from proofline.api import create_app
from proofline.integrations.llm import LlmClient
from proofline.models.base import Base
from proofline.runtime import create_runtime
from tests.support.accounts import sign_in_client
from tests.support.scripted_model import ScriptedModel
from tests.support.task_queue import RecordingTaskQueue


@pytest.fixture(autouse=True)
def use_plain_tracebacks():
    """structlog's default formatter takes seconds to render one exception."""
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer])


@pytest.fixture(scope="session")
def inbox():
    inbox = Inbox()
    inbox.controller.start()
    yield inbox
    inbox.controller.stop()


@pytest.fixture(scope="session")
def base_runtime(inbox):
    """A runtime on a new database and Redis key prefix, so that test runs never collide."""
    name = f"proofline_test_{uuid.uuid4().hex[:12]}"
    settings = create_dev_settings(
        database_url=database.replace_database_name(create_dev_settings().database_url, name),
        redis_key_prefix=f"{name}:",
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_security="none",
        draft_cancel_window_seconds=0,
        llm_response_format="json_schema",
        llm_retry_delay_seconds=0,
    )
    database.create_database(settings.database_url)
    database.migrate_database(settings.database_url)
    yield create_runtime(settings, create_dev_integrations(settings))
    database.drop_database(settings.database_url)


@pytest.fixture
def fake_llm():
    return ScriptedModel(delay_seconds=0)


@pytest.fixture
def integrations(base_runtime, fake_llm):
    """Override this fixture in a test module to replace one integration."""
    llm = LlmClient(base_runtime.settings, fake_llm.create_transport())
    return dataclasses.replace(base_runtime.integrations, llm=llm)


@pytest.fixture
def runtime(base_runtime, integrations):
    yield dataclasses.replace(base_runtime, queue=RecordingTaskQueue(), integrations=integrations)
    with base_runtime.sessions.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    database.delete_redis_keys(base_runtime.redis, base_runtime.settings.redis_key_prefix)


@pytest.fixture(scope="session")
def base_app(base_runtime):
    return create_app(base_runtime)


@pytest.fixture
def app(base_app, runtime):
    base_app.state.runtime = runtime
    return base_app


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def client(app):
    """A client signed in to a new account. `client.user_id` is that account's id."""
    return sign_in_client(app, "maya@example.com")


@pytest.fixture
def other_client(app):
    return sign_in_client(app, "jordan@example.com")


@pytest.fixture
def run_pending_tasks(runtime):
    return lambda: runtime.queue.run_pending_tasks(runtime)
