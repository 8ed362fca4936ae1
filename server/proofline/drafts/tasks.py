import asyncio
from contextlib import suppress

import structlog
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import select, update

from proofline.core.clock import get_current_time
from proofline.core.errors import NotFoundError, UnauthorizedError
from proofline.core.task_queue import Task
from proofline.drafts.lifecycle import end_draft, lock_draft
from proofline.drafts.progress import publish_progress
from proofline.drafts.results import claim_draft, store_result
from proofline.drafts.writer import check_documents, write_documents
from proofline.integrations.llm import ModelError
from proofline.models.drafts import ACTIVE_STATUSES, Draft, DraftStatus, DraftStep
from proofline.runtime import Runtime

logger = structlog.get_logger()

# Raised when the account or the application was deleted while its draft was active.
_DELETION_ERRORS = (UnauthorizedError, NotFoundError)


def run_draft(runtime: Runtime, user_id: str, draft_id: str) -> None:
    try:
        generate_draft(runtime, user_id=user_id, draft_id=draft_id)
    except _DELETION_ERRORS:
        logger.info("draft_discarded")
    except (ModelError, TimeoutError) as error:
        logger.warning("draft_failed", cause=repr(error))
        fail_draft(runtime, user_id=user_id, draft_id=draft_id)
    except Exception:
        logger.exception("draft_failed")
        fail_draft(runtime, user_id=user_id, draft_id=draft_id)


def generate_draft(runtime: Runtime, *, user_id: str, draft_id: str) -> None:
    with runtime.sessions.begin() as session:
        draft_input = claim_draft(session, user_id=user_id, draft_id=draft_id)
    if draft_input is None:
        return
    publish_progress(runtime, draft_id=draft_id)
    written = asyncio.run(write_documents(runtime.integrations.llm, draft_input))

    with runtime.sessions.begin() as session:
        session.execute(update(Draft).filter_by(id=draft_id).values(step=DraftStep.CHECKING))
    publish_progress(runtime, draft_id=draft_id)
    asyncio.run(check_documents(runtime.integrations.llm, draft_input, written))

    with runtime.sessions.begin() as session:
        store_result(
            session, user_id=user_id, draft_id=draft_id, draft_input=draft_input, written=written
        )
    publish_progress(runtime, draft_id=draft_id)


def fail_draft(runtime: Runtime, *, user_id: str, draft_id: str) -> None:
    with suppress(*_DELETION_ERRORS), runtime.sessions.begin() as session:
        draft = lock_draft(session, user_id=user_id, draft_id=draft_id)
        end_draft(session, draft, status=DraftStatus.FAILED)
    publish_progress(runtime, draft_id=draft_id)


def fail_overdue_drafts(runtime: Runtime) -> None:
    """Fail and refund the drafts whose message or worker was lost."""
    with runtime.sessions() as session:
        overdue_drafts = session.execute(
            select(Draft.user_id, Draft.id).where(
                Draft.status.in_(ACTIVE_STATUSES), Draft.deadline_at < get_current_time()
            )
        ).all()
    for user_id, draft_id in overdue_drafts:
        fail_draft(runtime, user_id=user_id, draft_id=draft_id)


RUN_DRAFT = Task(run_draft, "drafts")
FAIL_OVERDUE_DRAFTS = Task(fail_overdue_drafts, "drafts", interval_seconds=5)


def enqueue_draft(runtime: Runtime, draft: Draft) -> bool:
    """Schedule a committed draft for the end of its cancel window, or fail it if Redis is down.

    Return True if it was scheduled. A retried request enqueues again, which is harmless: only one
    task can claim the draft.
    """
    if draft.status != DraftStatus.QUEUED:
        return False
    delay_seconds = max(0, (draft.starts_at - get_current_time()).total_seconds())
    try:
        runtime.queue.enqueue_task(RUN_DRAFT, draft.user_id, draft.id, delay_seconds=delay_seconds)
    except BrokerError:
        logger.exception("enqueue_failed")
        fail_draft(runtime, user_id=draft.user_id, draft_id=draft.id)
        return False
    return True
