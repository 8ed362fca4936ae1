"""HTTP requests within the size, redirect and time limits."""

import json
import socket
import threading
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import httpx

from proofline.integrations.hiring_sites.errors import (
    EndpointNotFoundError,
    PostingClosedError,
    PostingUnreadableError,
    ResponseTooLargeError,
    SiteBlockedError,
    SiteTimeoutError,
)
from proofline.integrations.hiring_sites.throttle import HostThrottle

MAX_POSTING_BYTES = 5 * 1024 * 1024
_MAX_LISTING_BYTES = 30 * 1024 * 1024
_MAX_REDIRECT_COUNT = 5
TIMEOUT_SECONDS = 20.0
_USER_AGENT = "Proofline/1.0 (job posting reader)"

_MAX_RETRY_WAIT_SECONDS = 60.0
_MAX_RETRY_COUNT = 2
# LinkedIn refuses with the non-standard status 999, and Avature with 406.
_BLOCKED_STATUSES = frozenset({401, 403, 406, 429, 451, 999})
_RETRY_STATUSES = frozenset({HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE})
# Stacked encodings would expand a single chunk far past the size limit before it is counted.
_ACCEPTED_ENCODINGS = frozenset({"identity", "gzip", "deflate"})


@dataclass(frozen=True)
class SiteResponse:
    url: httpx.URL
    status_code: int
    headers: httpx.Headers
    text: str

    def raise_for_status(self) -> None:
        message = f"host={self.url.host} returned status {self.status_code}"
        if self.status_code in _BLOCKED_STATUSES or self.headers.get("cf-mitigated"):
            raise SiteBlockedError(message)
        if self.status_code == HTTPStatus.NOT_FOUND:
            raise EndpointNotFoundError(message)
        if self.status_code == HTTPStatus.GONE:
            raise PostingClosedError(message)
        if not httpx.codes.is_success(self.status_code):
            raise PostingUnreadableError(message)
        if not self.text.strip():
            raise SiteBlockedError(f"{message} with an empty body")

    def parse_json(self) -> Any:  # noqa: ANN401
        self.raise_for_status()
        return json.loads(self.text, strict=False)


class Fetcher:
    """The requests of one operation, with their own cookie jar.

    When is_interactive, a user is waiting: all requests share one deadline and none waits for a
    Retry-After. Otherwise each request has its own deadline and short Retry-After delays are kept.
    """

    def __init__(
        self, transport: httpx.BaseTransport, throttle: HostThrottle, *, is_interactive: bool
    ) -> None:
        headers = {"User-Agent": _USER_AGENT, "Accept-Encoding": "gzip", "Accept-Language": "en"}
        # The client is never closed, because that would close the shared transport.
        self._client = httpx.Client(transport=transport, headers=headers, trust_env=False)
        self._throttle = throttle
        self._shared_deadline = time.monotonic() + TIMEOUT_SECONDS if is_interactive else None

    def fetch_json(self, url: str, *, is_listing: bool = False) -> Any:  # noqa: ANN401
        return self.fetch(url, is_listing=is_listing).parse_json()

    def fetch(
        self,
        url: str,
        *,
        accept: str = "application/json",
        json_body: Mapping[str, object] | None = None,
        is_listing: bool = False,
        follow_redirects: bool = True,
    ) -> SiteResponse:
        method = "GET" if json_body is None else "POST"
        request = self._client.build_request(
            method, url, json=json_body, headers={"Accept": accept}
        )
        max_bytes = _MAX_LISTING_BYTES if is_listing else MAX_POSTING_BYTES
        for _ in range(_MAX_REDIRECT_COUNT + 1):
            response, next_request = self._send_with_retries(request, max_bytes)
            if next_request is None or not follow_redirects:
                return response
            if next_request.url.scheme not in ("http", "https"):
                raise PostingUnreadableError(f"redirect to scheme={next_request.url.scheme}")
            request = next_request
        raise PostingUnreadableError(f"more than {_MAX_REDIRECT_COUNT} redirects")

    def _send_with_retries(
        self, request: httpx.Request, max_bytes: int
    ) -> tuple[SiteResponse, httpx.Request | None]:
        host = request.url.host
        max_wait = 0.0 if self._shared_deadline else _MAX_RETRY_WAIT_SECONDS
        for _ in range(_MAX_RETRY_COUNT + 1):
            delay = self._throttle.get_retry_delay(host)
            if delay > max_wait:
                break
            time.sleep(delay)
            response, next_request = self._send(request, max_bytes)
            if response.status_code not in _RETRY_STATUSES or "Retry-After" not in response.headers:
                return response, next_request
            self._throttle.record_retry_after(host, response.headers["Retry-After"])
        raise SiteBlockedError(f"host={host} asked to retry later")

    def _send(
        self, request: httpx.Request, max_bytes: int
    ) -> tuple[SiteResponse, httpx.Request | None]:
        host = request.url.host
        deadline = self._shared_deadline or time.monotonic() + TIMEOUT_SECONDS
        try:
            with (
                self._throttle.acquire_slot(host, timeout=_get_remaining_seconds(deadline)),
                _enforce_deadline(request, deadline),
            ):
                response = self._client.send(request, stream=True)
                try:
                    text = _read_text(response, max_bytes, deadline)
                finally:
                    response.close()
        except httpx.TimeoutException as error:
            raise SiteTimeoutError(f"host={host} timed out") from error
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            _get_remaining_seconds(deadline)
            raise PostingUnreadableError(f"host={host} failed: {type(error).__name__}") from error
        site_response = SiteResponse(request.url, response.status_code, response.headers, text)
        return site_response, response.next_request


def _get_remaining_seconds(deadline: float) -> float:
    """Raise SiteTimeoutError if the deadline has passed."""
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise SiteTimeoutError(f"no complete response within {TIMEOUT_SECONDS} s")
    return remaining_seconds


@contextmanager
def _enforce_deadline(request: httpx.Request, deadline: float) -> Iterator[None]:
    """Shut the socket down at the deadline; httpx timeouts restart with every received byte."""
    sockets: list[socket.socket] = []

    def record_socket(event_name: str, details: dict[str, Any]) -> None:
        if event_name in ("connection.connect_tcp.complete", "connection.start_tls.complete"):
            sockets.append(details["return_value"].get_extra_info("socket"))

    def shut_down_sockets() -> None:
        for connection in sockets:
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    remaining_seconds = _get_remaining_seconds(deadline)
    timeout = httpx.Timeout(remaining_seconds).as_dict()
    request.extensions = {"timeout": timeout, "trace": record_socket}
    timer = threading.Timer(remaining_seconds, shut_down_sockets)
    timer.start()
    try:
        yield
    finally:
        timer.cancel()


def _read_text(response: httpx.Response, max_bytes: int, deadline: float) -> str:
    encoding = response.headers.get("Content-Encoding", "identity").lower()
    if encoding not in _ACCEPTED_ENCODINGS:
        raise PostingUnreadableError(f"Content-Encoding={encoding} was not requested")
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > max_bytes:
            raise ResponseTooLargeError(f"body exceeds max_bytes={max_bytes}")
    _get_remaining_seconds(deadline)
    return body.decode(response.encoding or "utf-8", errors="replace")
