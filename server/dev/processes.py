"""Starts the child processes of the fault tests and the benchmark."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

SERVER_DIRECTORY = Path(__file__).parent.parent
# Celery refuses or warns when it runs as root, as it does in containers.
CELERY_ENVIRONMENT = {"C_FORCE_ROOT": "1", "PYTHONWARNINGS": "ignore:You're running"}


@contextmanager
def run_process(
    arguments: Sequence[str],
    environment: Mapping[str, str] | None = None,
    *,
    output: IO[bytes] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `arguments` in a new process group, and kill that group on exit."""
    with subprocess.Popen(
        arguments,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **CELERY_ENVIRONMENT, **(environment or {})},
        stdout=output,
        stderr=output,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError, PermissionError):
                os.killpg(process.pid, signal.SIGKILL)


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], *, timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was false for timeout_seconds={timeout_seconds}")
        time.sleep(0.05)
