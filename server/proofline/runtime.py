"""What an entry point hands to the API and the worker."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from redis import Redis
from sqlalchemy.orm import Session, sessionmaker
from starlette.requests import HTTPConnection

from proofline.core.database import create_session_factory
from proofline.core.rate_limits import RateLimiter
from proofline.core.settings import Settings
from proofline.core.task_queue import (
    REDIS_TIMEOUT_SECONDS,
    CeleryTaskQueue,
    TaskQueue,
    create_celery,
)
from proofline.integrations.app_stores.models import AppStore, StoreName
from proofline.integrations.hiring_sites import Board, HiringSites
from proofline.integrations.identity.models import IdentityProvider, ProviderName
from proofline.integrations.llm import LlmClient
from proofline.integrations.mail import Mailer


@dataclass(frozen=True)
class Integrations:
    """Clients of outside services."""

    mailer: Mailer
    identity_providers: Mapping[ProviderName, IdentityProvider]
    app_stores: Mapping[StoreName, AppStore]
    llm: LlmClient
    hiring_sites: HiringSites
    employer_boards: list[Board]


@dataclass(frozen=True)
class Runtime:
    """Routes and tasks open `with runtime.sessions.begin()` themselves.

    A session from a `yield` dependency holds a connection while it waits for a thread, which
    deadlocks the pool under load.
    """

    settings: Settings
    sessions: sessionmaker[Session]
    redis: Redis
    rate_limiter: RateLimiter
    queue: TaskQueue
    integrations: Integrations


def create_runtime(settings: Settings, integrations: Integrations) -> Runtime:
    redis = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return Runtime(
        settings=settings,
        sessions=create_session_factory(settings),
        redis=redis,
        rate_limiter=RateLimiter(redis, settings),
        queue=CeleryTaskQueue(create_celery(settings)),
        integrations=integrations,
    )


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
