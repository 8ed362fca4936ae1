"""Keeps routes that wait for an outside service off the API's shared thread pool."""

import asyncio
import contextvars
import functools
from collections.abc import Callable, Coroutine
from concurrent.futures import ThreadPoolExecutor
from typing import Any, ParamSpec, TypeVar

MAX_THREAD_COUNT = 64

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def isolate_threads(
    route: Callable[Parameters, Result],
) -> Callable[Parameters, Coroutine[Any, Any, Result]]:
    """Run a blocking `route` in its own thread pool, so that a stall delays no other route."""
    executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix=route.__name__)

    @functools.wraps(route)
    async def run_route(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        # The context carries the request id of the log.
        future = executor.submit(contextvars.copy_context().run, lambda: route(*args, **kwargs))
        return await asyncio.wrap_future(future)

    return run_route
