import pytest

from proofline.models.base import generate_id
from tests.support.drafts import approve_draft, finish_draft, post_draft
from tests.support.facts import build_fact, build_job, save_facts
from tests.support.operations import (
    CONTACT,
    SIGNED_IN_OPERATIONS,
    populate_account,
    send_request,
)
from tests.support.posting_requests import put_answer, read_requirements
from tests.support.purchases import buy_credits
from tests.support.statements import intercept_statements

# Deleting the account or its session ends the comparison.
COMPARED_OPERATIONS = [
    operation
    for operation in SIGNED_IN_OPERATIONS
    if str(operation) not in ("signOut", "deleteAccount")
]


def populate_large_account(client):
    """Return the ids of `populate_account`, in an account with more rows of every kind."""
    buy_credits(client, generate_id())
    jobs = [
        build_job(startDate="2010", facts=[build_fact(f"Opened {n} stores") for n in range(2, 6)])
        for _ in range(3)
    ]
    save_facts(client, jobs=jobs)
    ids = populate_account(client)
    for subject in ("Python", "Looker", "Jira"):
        posting = read_requirements(client, f"Experience with {subject}")
        put_answer(client, posting, subject, None)
        approve_draft(client, finish_draft(client, post_draft(client, posting["id"])))
        client.put(f"/applications/{ids['application_id']}/contacts/{generate_id()}", json=CONTACT)
    return ids


def count_selects(runtime, client, operation, ids):
    """Count reads only: a write to more rows needs more statements or a longer one."""
    statements = []
    with intercept_statements(runtime, lambda _, statement: statements.append(statement)):
        response = send_request(client, operation, ids)
    assert response.status_code in (200, 204, 409), response.text
    return sum(statement.startswith("SELECT") for statement in statements)


@pytest.mark.usefixtures("search_index")
def test_query_counts_do_not_grow_with_rows(runtime, client, other_client, ids):
    large_ids = populate_large_account(other_client)
    # A revision or a later stage locks the draft, and a deletion removes rows that others need.
    operations = sorted(
        COMPARED_OPERATIONS,
        key=lambda item: (
            str(item) == "deleteApplication",
            item.method == "DELETE" or str(item) in ("requestRevision", "changeStage"),
        ),
    )

    counts, large_counts = (
        {str(item): count_selects(runtime, owner, item, owner_ids) for item in operations}
        for owner, owner_ids in ((client, ids), (other_client, large_ids))
    )

    assert large_counts == counts
