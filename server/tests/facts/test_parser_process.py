import asyncio

import psutil
import pytest
from fastapi.testclient import TestClient

from proofline.analysis.resumes import ResumeParseError
from proofline.facts.parser_process import parse_in_subprocess
from tests.support.resume_files import build_pdf, draw_job_header

TEXT = "EXPERIENCE\nAlder\nAnalyst\t2019 – 2021"


@pytest.fixture(scope="module")
def slow_pdf():
    """A small file whose ten pages hold millions of operators."""
    return build_pdf(*[["q Q " * 1_000_000]] * 10)


def list_parser_processes():
    children = [child for child in psutil.Process().children() if child.status() != "zombie"]
    return [child for child in children if "proofline.facts.parser_process" in child.cmdline()]


def kill_parser_processes():
    for process in list_parser_processes():
        process.kill()
        process.wait()


@pytest.mark.parametrize("source", [TEXT, build_pdf(draw_job_header())], ids=["text", "file"])
def test_returns_parsed_resume(source):
    assert asyncio.run(parse_in_subprocess(source)).jobs[0].employer.startswith("Alder")


def test_raises_child_error_with_its_code():
    with pytest.raises(ResumeParseError) as error:
        asyncio.run(parse_in_subprocess(b"plain bytes"))

    assert error.value.code == "unsupported_format"


def test_kills_child_at_timeout(slow_pdf):
    asyncio.run(parse_in_subprocess(TEXT))
    process_count = len(list_parser_processes())

    with pytest.raises(ResumeParseError, match="parse_timeout"):
        asyncio.run(parse_in_subprocess(slow_pdf, timeout_seconds=0.2))

    assert len(list_parser_processes()) == process_count - 1


def test_slow_file_does_not_block_another_request(slow_pdf):
    async def parse_both():
        slow_task = asyncio.create_task(parse_in_subprocess(slow_pdf, timeout_seconds=60))
        await asyncio.sleep(0)
        await parse_in_subprocess(TEXT)
        was_running = not slow_task.done()
        kill_parser_processes()
        await asyncio.gather(slow_task, return_exceptions=True)
        return was_running

    assert asyncio.run(parse_both())


def test_replaces_idle_child_that_exited():
    asyncio.run(parse_in_subprocess(TEXT))
    kill_parser_processes()

    assert len(asyncio.run(parse_in_subprocess(TEXT)).jobs) == 1


def test_first_upload_uses_child_that_api_started(app):
    kill_parser_processes()

    with TestClient(app):
        started_processes = list_parser_processes()
        asyncio.run(parse_in_subprocess(TEXT))

    assert len(started_processes) == 1
    assert list_parser_processes() == started_processes
