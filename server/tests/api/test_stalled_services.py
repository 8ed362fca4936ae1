"""More requests wait for one outside service than the API's shared pool has threads."""

import asyncio
import dataclasses
import threading
from concurrent.futures import ThreadPoolExecutor

import anyio.to_thread
import pytest

from dev.processes import wait_until
from proofline.core.errors import ServiceUnavailableError
from tests.support.operations import OPERATIONS, create_unknown_ids, send_request

SHARED_THREAD_COUNT = 3
STALLED_REQUEST_COUNT = SHARED_THREAD_COUNT + 1
OPERATION_IDS = ("readPosting", "verifyPurchase", "verifyPlatformSignIn", "requestCode")


class StalledService:
    def __init__(self):
        self.calls = []
        self.release = threading.Event()

    def block_call(self, *arguments, **options):
        self.calls.append(arguments)
        self.release.wait()
        raise ServiceUnavailableError("stalled", "The service did not answer.")

    read_posting = verify_receipt = verify_id_token = block_call

    async def send_mail(self, **options):
        await asyncio.to_thread(self.block_call)


@pytest.fixture
def service():
    return StalledService()


@pytest.fixture
def integrations(integrations, service):
    return dataclasses.replace(
        integrations,
        hiring_sites=service,
        mailer=service,
        app_stores={"apple": service},
        identity_providers={"apple": service},
    )


def shrink_shared_pool():
    anyio.to_thread.current_default_thread_limiter().total_tokens = SHARED_THREAD_COUNT


def send_stalled_request(client, operation):
    field = {}
    if str(operation) == "verifyPlatformSignIn":
        nonce = client.post("/auth/nonce").json()["nonce"]
        field = {"field_path": ("nonce",), "field_value": nonce}
    return send_request(client, operation, create_unknown_ids(), **field)


@pytest.mark.parametrize(
    "operation", [op for op in OPERATIONS if str(op) in OPERATION_IDS], ids=str
)
def test_tracker_answers_while_a_service_stalls(client, service, operation):
    # As a context manager, the client sends every request through one event loop.
    with client, ThreadPoolExecutor(STALLED_REQUEST_COUNT) as executor:
        client.portal.call(shrink_shared_pool)
        try:
            for _ in range(STALLED_REQUEST_COUNT):
                executor.submit(send_stalled_request, client, operation)
            wait_until(lambda: len(service.calls) == STALLED_REQUEST_COUNT, timeout_seconds=30)

            assert client.get("/applications").status_code == 200
        finally:
            service.release.set()
