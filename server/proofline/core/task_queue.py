from collections.abc import Callable
from dataclasses import dataclass
from typing import Literal, Protocol

from celery import Celery

from proofline.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Task:
    """A background job. The worker calls `function(runtime, *arguments)`."""

    function: Callable[..., None]
    queue_name: Literal["drafts", "maintenance"]
    interval_seconds: float | None = None

    @property
    def name(self) -> str:
        return self.function.__name__


class TaskQueue(Protocol):
    def enqueue_task(self, task: Task, *arguments: str, delay_seconds: float = 0) -> None:
        """Publish `task`. `arguments` are ids only, because brokers and logs show them."""


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue_task(self, task: Task, *arguments: str, delay_seconds: float = 0) -> None:
        self._celery.send_task(
            task.name, args=arguments, queue=task.queue_name, countdown=delay_seconds or None
        )


def create_celery(settings: Settings) -> Celery:
    celery = Celery("proofline", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        # A request waits for the publish. One retry replaces a connection that has gone stale.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Drafts wait on the network, so threads give the most concurrency per megabyte.
        worker_pool="threads",
        worker_concurrency=150,
        worker_prefetch_multiplier=2,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
    )
    return celery
