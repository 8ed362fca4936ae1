import asyncio
import json
from dataclasses import dataclass, field

from dev.fake_model.endpoint import (
    FakeModel,
    build_completion,
    get_answer_name,
    get_payload,
    write_answer,
)

RESUME, LETTER, VERIFICATION = "ResumeAnswer", "LetterAnswer", "VerificationAnswer"


@dataclass
class ScriptedModel(FakeModel):
    """The development model, with the answers that a test sets."""

    handlers: dict = field(default_factory=dict)

    def set_responses(self, answer_name, *responses):
        """Answer with each (status code, body) in turn, and repeat the last."""
        remaining = list(responses)

        async def get_response(body):
            return remaining.pop(0) if len(remaining) > 1 else remaining[0]

        self.handlers[answer_name] = get_response

    def set_failure(self, answer_name=RESUME):
        self.set_responses(answer_name, (500, {}))

    def set_fields(self, answer_name, **fields):
        """Replace top-level fields of the usual answer."""

        async def get_response(body):
            return 200, build_completion(json.dumps(write_answer(body) | fields))

        self.handlers[answer_name] = get_response

    def set_side_effect(self, answer_name, side_effect):
        """Call `side_effect` while the model call is in flight."""

        async def get_response(body):
            await asyncio.to_thread(side_effect)
            return 200, build_completion(json.dumps(write_answer(body)))

        self.handlers[answer_name] = get_response

    def list_payloads(self, answer_name):
        return [get_payload(body) for body in self.requests if get_answer_name(body) == answer_name]

    async def complete_chat(self, body):
        handler = self.handlers.get(get_answer_name(body))
        if handler is None:
            return await super().complete_chat(body)
        self.requests.append(body)
        return await handler(body)
