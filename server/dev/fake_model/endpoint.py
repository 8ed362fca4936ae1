"""A local chat-completions endpoint, so that development exercises the production client."""

import asyncio
import json
from collections import deque
from dataclasses import dataclass, field

import httpx
from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.fake_model import rules
from dev.fake_model.rules import Json
from dev.settings import FAKE_MODEL_PATH

# The fictional employers whose postings make the model misbehave.
_FAILING_COMPANY = "Faultline Systems"
_SLOW_COMPANY = "Slowwater Capital"
_INVENTING_COMPANY = "Roundup Labs"
_SLOW_DELAY_SECONDS = 45


def get_answer_name(body: Json) -> str:
    return str(body["response_format"]["json_schema"]["name"])


def get_payload(body: Json) -> Json:
    payload: Json = json.loads(body["messages"][-1]["content"])
    return payload


def get_company(body: Json) -> str:
    return str(get_payload(body).get("posting", {}).get("company"))


def write_answer(body: Json) -> Json:
    payload = get_payload(body)
    match get_answer_name(body):
        case "ResumeAnswer":
            should_invent_number = get_company(body) == _INVENTING_COMPANY
            return rules.write_resume(payload, should_invent_number=should_invent_number)
        case "LetterAnswer":
            return rules.write_letter(payload)
        case _:
            return rules.write_verdicts(payload)


def build_completion(content: str | None, *, finish_reason: str = "stop") -> Json:
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "finish_reason": finish_reason, "message": message}]}


@dataclass
class FakeModel:
    delay_seconds: float = 0.6
    requests: deque[Json] = field(default_factory=lambda: deque(maxlen=200))

    async def complete_chat(self, body: Json) -> tuple[int, Json]:
        """Record the request and return the HTTP status and body of its answer."""
        self.requests.append(body)
        company = get_company(body)
        await asyncio.sleep(_SLOW_DELAY_SECONDS if company == _SLOW_COMPANY else self.delay_seconds)
        if company == _FAILING_COMPANY:
            return 500, {"error": {"message": "Simulated model failure"}}
        return 200, build_completion(json.dumps(write_answer(body)))

    def create_transport(self) -> httpx.MockTransport:
        """Return a transport that reaches this model in process."""

        async def handle_request(request: httpx.Request) -> httpx.Response:
            status_code, content = await self.complete_chat(json.loads(request.content))
            return httpx.Response(status_code, json=content)

        return httpx.MockTransport(handle_request)


def create_model_router(model: FakeModel) -> APIRouter:
    router = APIRouter(prefix=FAKE_MODEL_PATH)

    @router.post("/chat/completions")
    async def complete_chat(body: Json) -> JSONResponse:
        status_code, content = await model.complete_chat(body)
        return JSONResponse(content, status_code)

    @router.get("/requests")
    async def list_requests() -> list[Json]:
        return list(model.requests)

    return router
