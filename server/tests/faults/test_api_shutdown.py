import json
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from dev.inbox import find_free_port
from dev.processes import is_listening, wait_until
from proofline.models.queries import lock_user
from tests.support.drafts import post_draft

EXIT_TIMEOUT_SECONDS = 120
COUNT_LOCK_WAITS = text(
    "SELECT COUNT(*) FROM information_schema.processlist"
    " WHERE db = DATABASE() AND info LIKE '%FOR UPDATE' AND id != CONNECTION_ID()"
)


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def api_process(start_module, port):
    process = start_module("uvicorn", "proofline.main:app", f"--port={port}")
    wait_until(lambda: is_listening(port))
    return process


def test_terminated_api_finishes_its_running_request(client, runtime, api_process, port):
    url, headers = f"http://127.0.0.1:{port}/account", dict(client.headers)
    with ThreadPoolExecutor() as executor, runtime.sessions.begin() as session:
        lock_user(session, user_id=client.user_id)
        request = executor.submit(httpx.patch, url, json={}, headers=headers, timeout=None)
        wait_until(lambda: session.scalar(COUNT_LOCK_WAITS))

        api_process.terminate()
        wait_until(lambda: not is_listening(port))

    assert request.result().status_code == 200


def test_progress_socket_does_not_delay_the_shutdown(client, api_process, port):
    draft_id = post_draft(client).json()["id"]
    with connect(f"ws://127.0.0.1:{port}/drafts/{draft_id}/progress") as socket:
        socket.send(json.dumps({"token": client.token}))
        socket.recv()

        api_process.terminate()
        api_process.wait(timeout=EXIT_TIMEOUT_SECONDS)

    assert socket.close_code == 1012
