"""Runs the resume parser in child processes, which can be killed when a file never finishes.

A child serves one request at a time and is reused, so an upload does not pay for importing pypdf.
`multiprocessing.Process` is not used: its fork server imports the main module again in each child.
"""

import asyncio
import contextlib
import multiprocessing
import resource
import signal
import subprocess
import sys
import traceback
from concurrent.futures import ThreadPoolExecutor
from multiprocessing.connection import Connection
from pathlib import Path
from queue import Empty, LifoQueue

from proofline.analysis.resumes import (
    ParsedResume,
    ResumeParseError,
    parse_resume_file,
    parse_resume_text,
)

TIMEOUT_SECONDS = 10
MAX_PROCESS_COUNT = 4
MAX_MEMORY_BYTES = 1024**3
SERVER_DIRECTORY = Path(__file__).parents[2]


class ParserProcess:
    def __init__(self) -> None:
        self.connection, child_connection = multiprocessing.Pipe()
        with child_connection:
            descriptor = child_connection.fileno()
            # pypdf's warnings quote the file's content, so the child's output is discarded.
            self.process = subprocess.Popen(
                [sys.executable, "-m", __name__, str(descriptor)],
                cwd=SERVER_DIRECTORY,
                pass_fds=[descriptor],
                stdin=subprocess.DEVNULL,
                stdout=subprocess.DEVNULL,
                stderr=subprocess.DEVNULL,
            )

    def send_request(self, source: bytes | str, timeout_seconds: float) -> ParsedResume | Exception:
        """Return the child's response. Kill the child and raise if it times out or crashes."""
        try:
            self.connection.send(source)
            if self.connection.poll(timeout_seconds):
                response: ParsedResume | Exception = self.connection.recv()
                return response
        except (EOFError, OSError) as error:
            self.kill()
            raise ResumeParseError("damaged_file") from error
        self.kill()
        raise ResumeParseError("parse_timeout")

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()
        self.connection.close()


# A dedicated executor bounds the number of children and leaves the API's thread pool free.
_executor = ThreadPoolExecutor(MAX_PROCESS_COUNT, thread_name_prefix="resume-parser")
_idle_processes: LifoQueue[ParserProcess] = LifoQueue()


def start_idle_process() -> None:
    """Start a child without waiting for it, so that the first upload finds its imports done."""
    _idle_processes.put(_acquire_process())


async def parse_in_subprocess(
    source: bytes | str, *, timeout_seconds: float = TIMEOUT_SECONDS
) -> ParsedResume:
    """Parse a file's bytes or pasted text. Raise ResumeParseError if `source` cannot be read."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _parse_blocking, source, timeout_seconds)


def _parse_blocking(source: bytes | str, timeout_seconds: float) -> ParsedResume:
    parser_process = _acquire_process()
    response = parser_process.send_request(source, timeout_seconds)
    _idle_processes.put(parser_process)
    if isinstance(response, Exception):
        raise response
    return response


def _acquire_process() -> ParserProcess:
    while True:
        try:
            parser_process = _idle_processes.get_nowait()
        except Empty:
            return ParserProcess()
        if parser_process.process.poll() is None:
            return parser_process
        parser_process.kill()


def _build_response(source: bytes | str) -> ParsedResume | Exception:
    try:
        return parse_resume_text(source) if isinstance(source, str) else parse_resume_file(source)
    except ResumeParseError as error:
        return error
    except MemoryError:
        return ResumeParseError("damaged_file")
    except Exception as error:
        # The exception's message may quote the resume; its type and stack do not.
        stack = "".join(traceback.format_tb(error.__traceback__))
        return RuntimeError(f"resume parser raised {type(error).__name__}\n{stack}")


def _serve_requests(connection: Connection) -> None:
    """Answer requests until the parent closes `connection`."""
    # macOS rejects this limit; there the readers' size limits and the timeout bound memory.
    with contextlib.suppress(ValueError, OSError):
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    with contextlib.suppress(EOFError):
        while True:
            source = connection.recv()
            # SIGALRM ends a child whose parent exited before it could enforce the timeout.
            signal.alarm(2 * TIMEOUT_SECONDS)
            connection.send(_build_response(source))
            signal.alarm(0)
            del source


if __name__ == "__main__":
    _serve_requests(Connection(int(sys.argv[1])))
