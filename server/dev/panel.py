"""Routes behind the development panel and the end-to-end tests."""

from fastapi import APIRouter

from dev.demo.account import SAMPLE_RESUME, STAGE_CYCLE, sign_in_demo_account
from dev.hiring_sites import SAMPLE_LINKS
from dev.inbox import Inbox, ReceivedCode
from proofline.core.schemas import ApiModel
from proofline.runtime import AppRuntime


class DemoAccountRequest(ApiModel):
    email: str = "maya@example.com"
    application_count: int = len(STAGE_CYCLE)


def create_panel_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/code")
    async def get_latest_code(email: str | None = None) -> ReceivedCode | None:
        return inbox.get_latest_code(email)

    @router.get("/sample-links")
    async def list_sample_links() -> list[dict[str, str]]:
        return SAMPLE_LINKS

    @router.get("/sample-resume")
    async def get_sample_resume() -> dict[str, str]:
        return {"text": SAMPLE_RESUME}

    @router.post("/demo-account")
    def create_demo_account(runtime: AppRuntime, body: DemoAccountRequest) -> dict[str, str]:
        token = sign_in_demo_account(
            runtime, email=body.email, application_count=body.application_count
        )
        return {"email": body.email, "token": token}

    return router
