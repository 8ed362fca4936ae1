import pytest
from sqlalchemy.exc import IntegrityError

from proofline.core.errors import InsufficientCreditsError
from proofline.credits.ledger import charge_credit, grant_credits
from proofline.models.credits import CreditKind
from tests.support.accounts import get_balance
from tests.support.concurrency import run_concurrently


def try_charge(runtime, client, ref):
    try:
        with runtime.sessions.begin() as session:
            charge_credit(
                session, user_id=client.user_id, kind=CreditKind.DRAFT, ref=ref, detail="Northwind"
            )
    except InsufficientCreditsError:
        return False
    return True


def refund_charge(runtime, client, ref):
    with runtime.sessions.begin() as session:
        grant_credits(
            session,
            user_id=client.user_id,
            amount=1,
            kind=CreditKind.REFUND,
            ref=ref,
            detail="failed",
        )


def test_concurrent_charges_never_overspend(runtime, client):
    outcomes = run_concurrently(lambda index: try_charge(runtime, client, str(index)), 50)

    assert outcomes.count(True) == 2
    assert get_balance(client) == 0


def test_second_refund_of_a_reference_is_refused(runtime, client):
    refund_charge(runtime, client, "draft-1")

    with pytest.raises(IntegrityError):
        refund_charge(runtime, client, "draft-1")


def test_history_lists_the_newest_row_first(runtime, client):
    try_charge(runtime, client, "draft-1")
    refund_charge(runtime, client, "draft-1")

    history = client.get("/credits").json()["history"]

    assert [(row["kind"], row["delta"], row["detail"]) for row in history] == [
        ("refund", 1, "failed"),
        ("draft", -1, "Northwind"),
        ("signup", 2, ""),
    ]


def test_history_holds_only_the_rows_of_the_user(runtime, client, other_client):
    try_charge(runtime, other_client, "draft-1")

    assert [row["kind"] for row in client.get("/credits").json()["history"]] == ["signup"]
