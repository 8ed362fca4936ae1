"""Per-host concurrency and Retry-After state, shared by all threads of a process."""

import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from email.utils import mktime_tz, parsedate_tz
from weakref import WeakValueDictionary

from proofline.integrations.hiring_sites.errors import SiteTimeoutError

_DEFAULT_HOST_CONCURRENCY = 4
# All Workable tenants share one host, which answers concurrent requests with 429.
_CONCURRENCY_BY_HOST = {"apply.workable.com": 1}
_MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60


class HostThrottle:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._semaphore_by_host: WeakValueDictionary[str, threading.Semaphore] = (
            WeakValueDictionary()
        )
        self._retry_time_by_host: dict[str, float] = {}

    @contextmanager
    def acquire_slot(self, host: str, *, timeout: float) -> Iterator[None]:
        concurrency = _CONCURRENCY_BY_HOST.get(host, _DEFAULT_HOST_CONCURRENCY)
        with self._lock:
            semaphore = self._semaphore_by_host.setdefault(host, threading.Semaphore(concurrency))
        if not semaphore.acquire(timeout=timeout):
            raise SiteTimeoutError(f"host={host} had no free connection slot")
        try:
            yield
        finally:
            semaphore.release()

    def get_retry_delay(self, host: str) -> float:
        return max(0.0, self._retry_time_by_host.get(host, 0.0) - time.monotonic())

    def record_retry_after(self, host: str, header: str) -> None:
        now = time.monotonic()
        delay = min(_parse_retry_after(header), _MAX_RETRY_AFTER_SECONDS)
        with self._lock:
            pending = {name: at for name, at in self._retry_time_by_host.items() if at > now}
            self._retry_time_by_host = {**pending, host: now + delay}


def _parse_retry_after(header: str) -> float:
    if header.isdecimal():
        return float(header)
    date = parsedate_tz(header)
    return mktime_tz(date) - time.time() if date else 0.0
