from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from proofline import health
from proofline.accounts import router as accounts
from proofline.applications import router as applications
from proofline.core.body_limit import BodyLimitMiddleware
from proofline.core.cache_control import NoStoreMiddleware
from proofline.core.error_handlers import register_error_handlers
from proofline.core.logging import RequestLogMiddleware
from proofline.core.schemas import ErrorResponse
from proofline.credits import router as credits
from proofline.drafts import router as drafts
from proofline.drafts import word_router as word_export
from proofline.facts import router as facts
from proofline.facts.parser_process import start_idle_process
from proofline.postings import router as postings
from proofline.runtime import Runtime
from proofline.searches import router as searches

ROUTERS = [
    health.router,
    accounts.router,
    facts.router,
    postings.router,
    drafts.router,
    word_export.router,
    applications.router,
    credits.router,
    searches.router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
    start_idle_process()
    yield


def create_app(runtime: Runtime) -> FastAPI:
    app = FastAPI(
        title="Proofline API",
        version="0.1.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refused request"},
            "5XX": {"model": ErrorResponse, "description": "Server fault"},
        },
    )
    app.state.runtime = runtime
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
