"""Live progress. Redis only signals a change; the socket reads each state from MySQL."""

import asyncio
from contextlib import suppress

import redis.asyncio
import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy import select

from proofline.accounts.authentication import authenticate_token
from proofline.core.errors import ApiError, NotFoundError, UnauthorizedError
from proofline.core.schemas import ApiModel
from proofline.drafts.schemas import DraftProgress
from proofline.models.drafts import ACTIVE_STATUSES, Draft
from proofline.runtime import AppRuntime, Runtime

logger = structlog.get_logger()
router = APIRouter()

_TOKEN_TIMEOUT_SECONDS = 10
_POLL_INTERVAL_SECONDS = 5
# A refusal closes the socket with this number plus the HTTP status.
_CLOSE_CODE_BASE = 4000


class TokenMessage(ApiModel):
    token: str


def _get_channel_name(runtime: Runtime, draft_id: str) -> str:
    return f"{runtime.settings.redis_key_prefix}draft:{draft_id}"


def publish_progress(runtime: Runtime, *, draft_id: str) -> None:
    try:
        runtime.redis.publish(_get_channel_name(runtime, draft_id), "")
    except RedisError:
        logger.warning("progress_not_published")


def _load_progress(runtime: Runtime, user_id: str, draft_id: str) -> DraftProgress:
    with runtime.sessions() as session:
        row = session.execute(
            select(Draft.status, Draft.step).filter_by(id=draft_id, user_id=user_id)
        ).first()
    if row is None:
        raise NotFoundError("Draft")
    return DraftProgress.model_validate(row)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(_TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError from error


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_progress_until_disconnect(
    websocket: WebSocket, runtime: Runtime, draft_id: str
) -> None:
    """A closed socket must end its handler, which the server's shutdown waits for."""
    token = await _receive_token(websocket)
    sender = asyncio.create_task(_send_progress(websocket, runtime, token, draft_id))
    watcher = asyncio.create_task(_wait_for_disconnect(websocket))
    try:
        finished, _ = await asyncio.wait([sender, watcher], return_when=asyncio.FIRST_COMPLETED)
        finished.pop().result()
    finally:
        sender.cancel()
        watcher.cancel()


async def _send_progress(websocket: WebSocket, runtime: Runtime, token: str, draft_id: str) -> None:
    user_id = await run_in_threadpool(authenticate_token, runtime, token)
    async with (
        redis.asyncio.Redis.from_url(runtime.settings.redis_url) as client,
        client.pubsub() as subscription,
    ):
        await subscription.subscribe(_get_channel_name(runtime, draft_id))
        sent_progress = None
        while sent_progress is None or sent_progress.status in ACTIVE_STATUSES:
            # The first message confirms the subscription, so no later change is missed.
            await subscription.get_message(timeout=_POLL_INTERVAL_SECONDS)
            progress = await run_in_threadpool(_load_progress, runtime, user_id, draft_id)
            if progress != sent_progress:
                await websocket.send_text(progress.model_dump_json())
                sent_progress = progress


@router.websocket("/drafts/{draft_id}/progress")
async def stream_progress(websocket: WebSocket, runtime: AppRuntime, draft_id: str) -> None:
    await websocket.accept()
    close_code = 1000
    try:
        await _send_progress_until_disconnect(websocket, runtime, draft_id)
    except ApiError as error:
        close_code = _CLOSE_CODE_BASE + error.status_code
    except RedisError:
        close_code = _CLOSE_CODE_BASE + 503
    except WebSocketDisconnect:
        return
    # Closing raises if the client has already gone.
    with suppress(RuntimeError, WebSocketDisconnect):
        await websocket.close(close_code)
