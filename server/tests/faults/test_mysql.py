import itertools
from contextlib import ExitStack

import pytest
from sqlalchemy import NullPool, create_engine

from proofline.worker import bind_task
from tests.support.drafts import add_posting, generate_draft, post_draft, post_revision
from tests.support.ledger import (
    CHARGED,
    FAILED_REVISION,
    REFUNDED,
    expire_drafts,
    list_draft_outcomes,
)
from tests.support.purchases import buy_credits
from tests.support.scripted_model import RESUME
from tests.support.statements import get_engine, inject_fault, intercept_statements


def get_thread_id(connection):
    return connection.connection.dbapi_connection.thread_id()


@pytest.fixture
def kill_thread(runtime):
    with create_engine(runtime.settings.database_url, poolclass=NullPool).connect() as connection:
        yield lambda thread_id: connection.exec_driver_sql(f"KILL CONNECTION {thread_id}")


@pytest.fixture
def kill_connection(kill_thread):
    """Return a function that makes MySQL drop one connection of this test's own pool."""
    return lambda connection: kill_thread(get_thread_id(connection))


def run_worker_task(runtime):
    task, arguments = runtime.queue.pending_tasks.pop()
    bind_task(task, runtime)(*arguments)


def test_connection_dropped_at_any_statement_of_the_worker_refunds_once(
    client, runtime, kill_connection, monkeypatch
):
    monkeypatch.setattr(runtime.settings, "rate_limit_multiplier", 100)

    for statement_index in itertools.count():
        post_draft(client)
        with inject_fault(runtime, statement_index, kill_connection) as statements:
            run_worker_task(runtime)
        if len(statements) <= statement_index:
            break

    assert list_draft_outcomes(runtime) == [REFUNDED] * statement_index + [CHARGED]


def test_connection_dropped_at_any_statement_of_a_request_charges_its_retry_once(
    client, runtime, kill_connection
):
    for index in range(3):
        buy_credits(client, f"transaction-{index}")

    for statement_index in itertools.count():
        posting_id = add_posting(client)
        with inject_fault(runtime, statement_index, kill_connection) as statements:
            response = post_draft(client, posting_id, idempotencyKey=posting_id)
        if len(statements) <= statement_index:
            break
        assert response.status_code == 503
        assert post_draft(client, posting_id, idempotencyKey=posting_id).status_code == 200

    assert list_draft_outcomes(runtime) == [("queued", [-1])] * (statement_index + 1)


def test_connection_dropped_during_a_revision_writes_no_ledger_row(
    client, runtime, kill_connection
):
    post_revision(client, generate_draft(client))

    with inject_fault(runtime, 3, kill_connection):
        run_worker_task(runtime)

    assert list_draft_outcomes(runtime) == [CHARGED, FAILED_REVISION]


def test_draft_is_refunded_at_its_deadline_if_the_refund_fails_too(
    client, runtime, kill_connection
):
    post_draft(client)
    with intercept_statements(runtime, lambda connection, _: kill_connection(connection)):
        run_worker_task(runtime)

    expire_drafts(runtime)

    assert list_draft_outcomes(runtime) == [REFUNDED]


def test_idle_connections_dropped_during_the_model_call_are_replaced(
    client, runtime, fake_llm, kill_thread
):
    def kill_idle_connections():
        engine = get_engine(runtime)
        with ExitStack() as cleanup:
            idle_count = engine.pool.checkedin()
            connections = [cleanup.enter_context(engine.connect()) for _ in range(idle_count)]
            thread_ids = [get_thread_id(connection) for connection in connections]
        for thread_id in thread_ids:
            kill_thread(thread_id)

    fake_llm.set_side_effect(RESUME, kill_idle_connections)

    assert generate_draft(client)["status"] == "ready"
