"""Real Celery workers and a private Redis server, on loopback."""

import os
import signal

import pytest

from dev.processes import wait_until
from proofline.models.drafts import ACTIVE_STATUSES
from tests.support.drafts import generate_draft, post_draft, post_revision, reload_draft
from tests.support.ledger import (
    CHARGED,
    FAILED_REVISION,
    REFUNDED,
    list_draft_outcomes,
    pass_deadlines,
)


@pytest.fixture
def ready_draft(client, fact_base):
    """Request it before `redis_server`, which replaces the in-process queue."""
    return generate_draft(client)


def wait_for_outcomes(runtime):
    wait_until(lambda: all(row[0] not in ACTIVE_STATUSES for row in list_draft_outcomes(runtime)))
    return list_draft_outcomes(runtime)


def test_drafts_of_a_killed_worker_fail_at_their_deadline(
    client, runtime, ready_draft, start_worker, blocked_model_call
):
    worker = start_worker()
    drafts = [post_draft(client).json(), post_revision(client, ready_draft).json()]
    wait_until(lambda: all(reload_draft(client, item)["status"] == "running" for item in drafts))

    os.killpg(worker.pid, signal.SIGKILL)
    pass_deadlines(runtime)
    start_worker()

    assert wait_for_outcomes(runtime) == [CHARGED, REFUNDED, FAILED_REVISION]


def test_terminated_worker_finishes_its_running_draft(
    client, runtime, start_worker, blocked_model_call, capfd
):
    worker = start_worker()
    post_draft(client)
    wait_until(blocked_model_call.started.is_set)

    worker.terminate()
    wait_until(lambda: "Warm shutdown" in "".join(capfd.readouterr()))
    blocked_model_call.release.set()

    assert worker.wait(timeout=120) == 0
    assert list_draft_outcomes(runtime) == [CHARGED]


def test_draft_is_refunded_at_once_while_redis_is_down(client, runtime, ready_draft, redis_server):
    redis_server.stop_process()

    responses = [post_draft(client), post_revision(client, ready_draft)]

    assert [response.json()["status"] for response in responses] == ["failed", "failed"]
    assert list_draft_outcomes(runtime) == [CHARGED, REFUNDED, FAILED_REVISION]


def test_draft_is_refunded_if_redis_stops_answering(client, runtime, redis_server):
    post_draft(client)
    redis_server.process.send_signal(signal.SIGSTOP)

    post_draft(client)

    assert list_draft_outcomes(runtime)[-1] == REFUNDED


def test_draft_lost_in_a_redis_restart_fails_at_its_deadline(
    client, runtime, redis_server, start_worker
):
    post_draft(client)
    redis_server.stop_process()
    redis_server.start_process()

    pass_deadlines(runtime)
    start_worker()

    assert wait_for_outcomes(runtime) == [REFUNDED]


def test_worker_continues_through_a_redis_restart(
    client, runtime, redis_server, start_worker, blocked_model_call
):
    start_worker()
    post_draft(client)
    wait_until(blocked_model_call.started.is_set)

    redis_server.stop_process()
    blocked_model_call.release.set()
    wait_for_outcomes(runtime)
    redis_server.start_process()
    post_draft(client)

    assert wait_for_outcomes(runtime) == [CHARGED, CHARGED]


def test_redis_outage_fails_readiness_but_not_liveness(client, redis_server):
    assert client.get("/health/ready").status_code == 200

    redis_server.stop_process()

    assert client.get("/health/ready").status_code == 503
    assert client.get("/health/live").status_code == 200
