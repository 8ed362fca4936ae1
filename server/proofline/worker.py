from collections.abc import Callable

import structlog
from celery import Celery

from proofline.accounts.tasks import DELETE_EXPIRED_CREDENTIALS
from proofline.core.task_queue import Task, create_celery
from proofline.credits.tasks import CONSUME_GRANTED_PURCHASES
from proofline.drafts.tasks import FAIL_OVERDUE_DRAFTS, RUN_DRAFT
from proofline.runtime import Runtime
from proofline.searches.tasks import REFRESH_SEARCH_INDEX

logger = structlog.get_logger()

TASKS: list[Task] = [
    DELETE_EXPIRED_CREDENTIALS,
    CONSUME_GRANTED_PURCHASES,
    RUN_DRAFT,
    FAIL_OVERDUE_DRAFTS,
    REFRESH_SEARCH_INDEX,
]


def bind_task(task: Task, runtime: Runtime) -> Callable[..., None]:
    def run_task(*arguments: str) -> None:
        with structlog.contextvars.bound_contextvars(task=task.name, task_arguments=arguments):
            try:
                task.function(runtime, *arguments)
            except Exception:
                # Not re-raised: Celery would log the exception's message.
                logger.exception("task_failed")

    return run_task


def create_worker(runtime: Runtime) -> Celery:
    celery = create_celery(runtime.settings)
    for task in TASKS:
        celery.task(name=task.name, shared=False)(bind_task(task, runtime))
    celery.conf.beat_schedule = {
        task.name: {
            "task": task.name,
            "schedule": task.interval_seconds,
            "options": {"queue": task.queue_name, "expires": task.interval_seconds},
        }
        for task in TASKS
        if task.interval_seconds
    }
    return celery
