from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import NoResultFound, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from proofline.core.errors import ApiError, FileTooLargeError, NotFoundError

logger = structlog.get_logger()


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = error.errors()[0]
        field_path = ".".join(str(part) for part in detail["loc"])
        code = "text_too_long" if detail["type"] == "string_too_long" else "invalid_request"
        return build_error_response(422, code, f"{field_path}: {detail['msg']}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == FileTooLargeError.status_code:
            return await handle_api_error(request, FileTooLargeError())
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(NoResultFound)
    async def handle_deleted_row(request: Request, error: NoResultFound) -> JSONResponse:
        """A read takes no lock, so a row can be deleted between two of its queries."""
        return await handle_api_error(request, NotFoundError("row"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_backend_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("backend_unavailable", exc_info=error)
        return build_error_response(503, "service_unavailable", "MySQL or Redis is unavailable.")
