"""Routes behind the development panel and the end-to-end tests."""

from fastapi import APIRouter

from dev.inbox import Inbox, ReceivedCode


def create_panel_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/code")
    async def get_latest_code(email: str | None = None) -> ReceivedCode | None:
        return inbox.get_latest_code(email)

    return router
