import pytest

from proofline.models.accounts import User
from proofline.models.credits import CreditKind, CreditTx
from tests.support.concurrency import run_concurrently
from tests.support.searches import build_listed_posting, post_search


@pytest.fixture(autouse=True)
def filled_index(index_postings):
    index_postings(build_listed_posting())


def set_allowance(client, *, free=0, paid=0, credits=2):
    with client.app.state.runtime.sessions.begin() as session:
        user = session.get_one(User, client.user_id)
        user.free_searches_left, user.paid_searches_left = free, paid
        session.add(CreditTx(user_id=user.id, delta=credits - 2, kind=CreditKind.DRAFT, ref="test"))


def get_allowance(client):
    account = client.get("/account").json()
    return account["freeSearchesLeft"], account["paidSearchesLeft"], account["credits"]


def test_free_searches_are_used_before_paid_ones(client):
    set_allowance(client, free=1, paid=3)

    post_search(client)

    assert get_allowance(client) == (0, 3, 2)


def test_consent_spends_no_credit_while_a_paid_search_is_left(client):
    set_allowance(client, paid=1)

    post_search(client, canSpendCredit=True)

    assert get_allowance(client) == (0, 0, 2)


def test_no_credit_is_spent_without_consent(client):
    set_allowance(client)

    assert post_search(client).json()["code"] == "no_searches_left"
    assert get_allowance(client) == (0, 0, 2)


def test_one_credit_buys_five_searches_and_uses_the_first(client):
    set_allowance(client, credits=1)

    assert post_search(client, canSpendCredit=True).json()["usedCredit"]
    assert get_allowance(client) == (0, 4, 0)


def test_search_without_credit_is_refused_and_not_stored(client):
    set_allowance(client, credits=0)

    assert post_search(client, canSpendCredit=True).json()["code"] == "insufficient_credits"
    assert client.get("/searches/latest").json() is None


@pytest.mark.parametrize("free", [0, 1])
def test_empty_search_consumes_nothing(client, free):
    set_allowance(client, free=free)

    assert post_search(client, titles=["Astronaut"], canSpendCredit=True).json()["results"] == []
    assert get_allowance(client) == (free, 0, 2)


def test_reopening_results_is_free(client):
    search = post_search(client).json()

    assert client.get("/searches/latest").json() == search
    assert get_allowance(client) == (4, 0, 2)


def test_concurrent_repeats_of_one_request_count_once(client):
    set_allowance(client)

    responses = run_concurrently(
        lambda _: post_search(client, idempotencyKey="same-key", canSpendCredit=True), 6
    )

    assert {response.status_code for response in responses} == {200}
    assert get_allowance(client) == (0, 4, 1)


def test_idempotency_key_cannot_be_reused_for_other_targets(client):
    post_search(client, idempotencyKey="same-key")

    response = post_search(client, idempotencyKey="same-key", cities=[])

    assert response.json()["code"] == "idempotency_conflict"


def test_concurrent_searches_cannot_overspend(client):
    set_allowance(client, free=2, credits=1)

    responses = run_concurrently(lambda _: post_search(client, canSpendCredit=True), 12)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [402] * 5
    assert get_allowance(client) == (0, 0, 0)
