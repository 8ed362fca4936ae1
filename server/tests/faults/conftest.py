import dataclasses
import socket
import sys
import threading
from contextlib import ExitStack

import pytest
import uvicorn
from fastapi import FastAPI
from redis import Redis, RedisError

from dev.fake_model.endpoint import create_model_router
from dev.inbox import find_free_port
from dev.processes import run_process, wait_until
from dev.settings import FAKE_MODEL_PATH
from proofline.runtime import create_runtime
from tests.support.drafts import prepare_account
from tests.support.scripted_model import RESUME


class RedisServer:
    """A Redis process that belongs to one test, and loses its data when it stops."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        self.cleanup = ExitStack()

    def start_process(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = self.cleanup.enter_context(run_process(["redis-server", *options]))
        wait_until(self.is_ready)

    def stop_process(self):
        self.cleanup.close()

    def is_ready(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.ping()
        except RedisError:
            return False


@dataclasses.dataclass
class BlockedCall:
    started: threading.Event = dataclasses.field(default_factory=threading.Event)
    release: threading.Event = dataclasses.field(default_factory=threading.Event)

    def __call__(self):
        self.started.set()
        self.release.wait()


@pytest.fixture(autouse=True)
def fact_base(client):
    return prepare_account(client)


@pytest.fixture
def redis_server(app, runtime):
    """Point the API at a private Redis server, through the real Celery queue."""
    server = RedisServer()
    server.start_process()
    settings = runtime.settings.model_copy(update={"redis_url": server.url})
    private_runtime = create_runtime(settings, runtime.integrations)
    app.state.runtime = dataclasses.replace(private_runtime, sessions=runtime.sessions)
    yield server
    server.stop_process()


@pytest.fixture
def model_url(fake_llm):
    model_app = FastAPI()
    model_app.include_router(create_model_router(fake_llm))
    server = uvicorn.Server(uvicorn.Config(model_app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}{FAKE_MODEL_PATH}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def blocked_model_call(fake_llm, model_url):
    call = BlockedCall()
    fake_llm.set_side_effect(RESUME, call)
    yield call
    call.release.set()


@pytest.fixture
def start_module(runtime, redis_server, model_url):
    """Return a function that runs a Python module against this test's storage and model."""
    environment = {
        "SECRET_KEY": runtime.settings.secret_key.get_secret_value(),
        "SMTP_HOST": runtime.settings.smtp_host,
        "MAIL_SENDER": runtime.settings.mail_sender,
        "LLM_MODEL": runtime.settings.llm_model,
        "LLM_PROVIDER_NAME": runtime.settings.llm_provider_name,
        "DATABASE_URL": runtime.settings.database_url,
        "REDIS_URL": redis_server.url,
        "REDIS_KEY_PREFIX": runtime.settings.redis_key_prefix,
        "LLM_BASE_URL": model_url,
        "LLM_RESPONSE_FORMAT": "json_schema",
    }
    with ExitStack() as cleanup:
        yield lambda *arguments: cleanup.enter_context(
            run_process([sys.executable, "-m", *arguments], environment)
        )


@pytest.fixture
def start_worker(start_module):
    """Return a function that starts a Celery process with the periodic schedule."""
    return lambda: start_module("dev.worker")
