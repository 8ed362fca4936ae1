from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from proofline.core.error_handlers import build_error_response
from proofline.core.errors import FileTooLargeError
from proofline.core.limits import MAX_REQUEST_BYTES


class BodyLimitMiddleware:
    """Refuses a declared oversized body in the API's error shape, before reading any of it.

    Starlette's middleware enforces the same limit on a body without `Content-Length`.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size=MAX_REQUEST_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_oversized = (
            scope["type"] == "http"
            and int(Headers(scope=scope).get("content-length", 0)) > MAX_REQUEST_BYTES
        )
        if is_oversized:
            error = FileTooLargeError()
            response = build_error_response(error.status_code, error.code, error.message)
            await response(scope, receive, send)
        else:
            await self.app(scope, receive, send)
