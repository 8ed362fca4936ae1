"""Development entry point: the real API and worker, with fakes at the edges."""

import argparse
import logging
import os
import signal
import subprocess
import sys
import uuid
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev import database
from dev.fake_model.endpoint import FakeModel, create_model_router
from dev.inbox import Inbox
from dev.integrations import create_dev_integrations
from dev.panel import create_panel_router
from dev.settings import create_dev_settings, get_api_port, get_fake_model_url
from proofline.api import create_app
from proofline.core.logging import configure_logging
from proofline.core.settings import Settings
from proofline.runtime import create_runtime
from proofline.searches.refresh import refresh_boards

_LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def _prepare_backends(settings: Settings) -> None:
    try:
        database.create_database(settings.database_url)
    except OperationalError as error:
        sys.exit(f"Cannot use the MySQL server at DATABASE_URL: {error.orig}")
    try:
        Redis.from_url(settings.redis_url).ping()
    except RedisError as error:
        sys.exit(f"Cannot use the Redis server at REDIS_URL: {error}")
    database.migrate_database(settings.database_url)


def _isolate_environment() -> None:
    """Point this process and its worker at a new database, new Redis keys and the fake model."""
    name = f"proofline_test_{uuid.uuid4().hex[:12]}"
    database_url = create_dev_settings().database_url
    os.environ["DATABASE_URL"] = database.replace_database_name(database_url, name)
    os.environ["REDIS_KEY_PREFIX"] = f"{name}:"
    os.environ["LLM_BASE_URL"] = get_fake_model_url()
    os.environ["LLM_RESPONSE_FORMAT"] = "json_schema"


def _delete_storage(settings: Settings) -> None:
    database.drop_database(settings.database_url)
    database.delete_redis_keys(Redis.from_url(settings.redis_url), settings.redis_key_prefix)


@contextmanager
def _run_worker() -> Iterator[None]:
    environment = {**os.environ, "C_FORCE_ROOT": "1", "PYTHONWARNINGS": "ignore:You're running"}
    with subprocess.Popen([sys.executable, "-m", "dev.worker"], env=environment) as process:
        try:
            yield
        finally:
            process.terminate()
            try:
                process.wait(timeout=5)
            except subprocess.TimeoutExpired:
                process.kill()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="for tests: use the fake model and a throwaway database",
    )
    is_temporary = parser.parse_args().temporary
    # uvicorn raises the signal again after its shutdown; exiting by exception runs the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    configure_logging()
    logging.getLogger("proofline").setLevel(logging.WARNING)
    if is_temporary:
        _isolate_environment()

    inbox = Inbox()
    settings = create_dev_settings(
        smtp_host="127.0.0.1", smtp_port=inbox.port, smtp_security="none"
    )
    _prepare_backends(settings)
    runtime = create_runtime(settings, create_dev_integrations(settings))
    refresh_boards(runtime)
    app = create_app(runtime)
    app.include_router(create_model_router(FakeModel()))
    app.include_router(create_panel_router(inbox))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=_LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )

    with ExitStack() as cleanup:
        if is_temporary:
            cleanup.callback(_delete_storage, settings)
        inbox.controller.start()
        cleanup.callback(inbox.controller.stop)
        cleanup.enter_context(_run_worker())
        host = os.environ.get("API_HOST", "127.0.0.1")
        print(f"API at http://{host}:{get_api_port()}", flush=True)
        uvicorn.run(
            app, host=host, port=get_api_port(), log_config=None, timeout_graceful_shutdown=2
        )


if __name__ == "__main__":
    main()
