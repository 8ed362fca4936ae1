"""A client for OpenAI-compatible chat completions. Every request passes through redaction."""

import asyncio
import json
import ssl
from collections.abc import Callable
from functools import cache
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, JsonValue

from proofline.analysis.redaction import Redactor, UnknownPlaceholderError
from proofline.core.settings import Settings

_MAX_ATTEMPT_COUNT = 3
_RETRYABLE_STATUS_CODES = {408, 429}
# The subset of JSON Schema that strict mode and the common self-hosted servers all accept.
_PORTABLE_SCHEMA_KEYWORDS = ("type", "enum", "description")

Answer = TypeVar("Answer", bound=BaseModel)


class ModelError(Exception):
    """The model gave no usable answer. The message never contains request or answer text."""


class RetryableModelError(ModelError):
    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class LlmClient:
    def __init__(
        self, settings: Settings, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._transport = transport

    async def request_answer(
        self, *, instructions: str, payload: JsonValue, answer_type: type[Answer]
    ) -> Answer:
        """Return the validated answer, or raise ModelError. The caller sets the deadline."""
        redactor = Redactor()
        body = self._build_body(instructions, _map_strings(payload, redactor.redact), answer_type)
        for attempt_number in range(1, _MAX_ATTEMPT_COUNT):
            try:
                return _parse_answer(await self._post_completion(body), redactor, answer_type)
            except RetryableModelError as error:
                backoff_seconds = self._settings.llm_retry_delay_seconds * attempt_number
                await asyncio.sleep(max(error.retry_after_seconds, backoff_seconds))
        return _parse_answer(await self._post_completion(body), redactor, answer_type)

    def _build_body(
        self, instructions: str, payload: JsonValue, answer_type: type[BaseModel]
    ) -> dict[str, Any]:
        settings = self._settings
        schema = _build_strict_schema(answer_type)
        response_format: dict[str, Any] = {"type": settings.llm_response_format}
        if settings.llm_response_format == "json_schema":
            response_format["json_schema"] = {
                "name": answer_type.__name__,
                "strict": True,
                "schema": schema,
            }
        # Some servers never show `response_format` to the model, so the prompt repeats it.
        schema_text = f"Answer with one JSON object of this schema:\n{json.dumps(schema)}"
        return {
            "model": settings.llm_model,
            "messages": [
                {"role": "system", "content": f"{instructions}\n{schema_text}"},
                {"role": "user", "content": json.dumps(payload, ensure_ascii=False)},
            ],
            "response_format": response_format,
            settings.llm_token_limit_parameter: settings.llm_token_limit,
        }

    async def _post_completion(self, body: dict[str, Any]) -> httpx.Response:
        api_key = self._settings.llm_api_key
        try:
            async with httpx.AsyncClient(
                base_url=self._settings.llm_base_url,
                headers={"Authorization": f"Bearer {api_key.get_secret_value()}"}
                if api_key
                else {},
                transport=self._transport,
                verify=_get_ssl_context(),
                timeout=httpx.Timeout(None, connect=10),
            ) as client:
                response = await client.post("chat/completions", json=body)
        except httpx.RequestError as error:
            raise RetryableModelError(type(error).__name__) from error
        if response.status_code in _RETRYABLE_STATUS_CODES or response.is_server_error:
            retry_after = response.headers.get("Retry-After", "")
            raise RetryableModelError(
                f"HTTP {response.status_code}", int(retry_after) if retry_after.isdecimal() else 0
            )
        if not response.is_success:
            raise ModelError(f"HTTP {response.status_code}")
        return response


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """Share one context, because loading the CA bundle takes tens of milliseconds."""
    return httpx.create_ssl_context()


def _parse_answer(
    response: httpx.Response, redactor: Redactor, answer_type: type[Answer]
) -> Answer:
    try:
        choice = response.json()["choices"][0]
        if choice["finish_reason"] != "stop":
            raise ModelError(f"finish_reason={choice['finish_reason']}")
        if choice["message"].get("refusal"):
            raise ModelError("The model refused the request")
        content = json.loads(choice["message"]["content"])
        return answer_type.model_validate(_map_strings(content, redactor.restore))
    except (LookupError, TypeError, ValueError, UnknownPlaceholderError) as error:
        raise RetryableModelError(f"Invalid answer: {type(error).__name__}") from error


def _map_strings(value: JsonValue, transform: Callable[[str], str]) -> JsonValue:
    """Apply `transform` to each string value, so that JSON escaping cannot hide a match."""
    if isinstance(value, str):
        return transform(value)
    if isinstance(value, list):
        return [_map_strings(item, transform) for item in value]
    if isinstance(value, dict):
        return {key: _map_strings(item, transform) for key, item in value.items()}
    return value


@cache
def _build_strict_schema(answer_type: type[BaseModel]) -> dict[str, Any]:
    """Return the JSON Schema with references inlined and every property required."""
    root = answer_type.model_json_schema()

    def convert_node(node: dict[str, Any]) -> dict[str, Any]:
        if "$ref" in node:
            node = {**root["$defs"][node["$ref"].rpartition("/")[2]], **node}
        result = {key: node[key] for key in _PORTABLE_SCHEMA_KEYWORDS if key in node}
        if "items" in node:
            result["items"] = convert_node(node["items"])
        if "properties" in node:
            properties = {name: convert_node(item) for name, item in node["properties"].items()}
            result.update(
                properties=properties, required=list(properties), additionalProperties=False
            )
        return result

    return convert_node(root)
