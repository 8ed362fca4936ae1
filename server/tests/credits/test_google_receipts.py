import dataclasses

import pytest
from sqlalchemy import select

from proofline.credits.tasks import consume_granted_purchases
from proofline.models.credits import Purchase
from tests.support.accounts import get_balance
from tests.support.concurrency import run_concurrently
from tests.support.fake_play_server import FakePlayServer
from tests.support.purchases import get_account_token, submit_receipt

# Longer than an index key, and with characters that are significant in a URL.
TOKEN = "a/b?c#d:" + "x" * 1000


@pytest.fixture
def play_server():
    return FakePlayServer()


@pytest.fixture
def integrations(integrations, base_runtime, play_server, tmp_path):
    store = play_server.create_store(base_runtime.settings, tmp_path)
    return dataclasses.replace(integrations, app_stores={"google": store})


@pytest.fixture
def play_purchase(client, play_server):
    purchase = {
        "purchaseState": 0,
        "consumptionState": 0,
        "obfuscatedExternalAccountId": get_account_token(client),
    }
    play_server.purchases["credits_10", TOKEN] = purchase
    return purchase


@pytest.fixture
def granted_purchase(client, play_purchase):
    submit_receipt(client, "google", TOKEN).raise_for_status()
    return play_purchase


def get_stored_purchase(runtime):
    with runtime.sessions() as session:
        return session.scalars(select(Purchase)).one()


@pytest.mark.parametrize(("fields", "expected_balance"), [({}, 12), ({"quantity": 2}, 22)])
def test_paid_purchase_grants_its_credits(client, play_purchase, fields, expected_balance):
    play_purchase.update(fields)

    assert submit_receipt(client, "google", TOKEN).json()["balance"] == expected_balance


@pytest.mark.usefixtures("play_purchase")
def test_twenty_concurrent_submissions_grant_once(client):
    statuses = run_concurrently(lambda _: submit_receipt(client, "google", TOKEN).status_code, 20)

    assert set(statuses) == {200}
    assert get_balance(client) == 12


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_revoked"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"purchaseState": None}, "invalid_receipt"),
        ({"productId": "credits_25"}, "invalid_receipt"),
        ({"obfuscatedExternalAccountId": "another-token"}, "purchase_other_account"),
        ({"obfuscatedExternalAccountId": None}, "purchase_other_account"),
    ],
)
def test_unacceptable_purchase_grants_nothing(client, play_purchase, fields, expected_code):
    play_purchase.update(fields)

    assert submit_receipt(client, "google", TOKEN).json()["code"] == expected_code
    assert get_balance(client) == 2


@pytest.mark.usefixtures("play_purchase")
@pytest.mark.parametrize(
    ("token", "pack_id"), [("unknown", "credits_10"), (TOKEN, "credits_25")], ids=["token", "pack"]
)
def test_unknown_token_or_wrong_pack_is_invalid(client, token, pack_id):
    assert submit_receipt(client, "google", token, pack_id).json()["code"] == "invalid_receipt"


@pytest.mark.parametrize("status_code", [401, 403, 404, 429, 500])
def test_google_fault_answers_503(client, play_server, status_code):
    play_server.failure_status_by_method["GET"] = status_code

    assert submit_receipt(client, "google", TOKEN).status_code == 503


def test_licence_test_purchase_is_recorded_as_a_test(runtime, client, play_purchase):
    play_purchase["purchaseType"] = 0

    submit_receipt(client, "google", TOKEN)

    assert get_stored_purchase(runtime).is_test


@pytest.mark.usefixtures("granted_purchase")
def test_access_token_is_reused(client, play_server):
    submit_receipt(client, "google", TOKEN)

    assert play_server.access_token_count == 1


def test_task_consumes_a_granted_purchase_once(runtime, play_server, granted_purchase):
    consume_granted_purchases(runtime)
    consume_granted_purchases(runtime)

    assert granted_purchase["consumptionState"] == 1
    assert play_server.consume_request_count == 1


def test_failed_consumption_is_retried(runtime, play_server, granted_purchase):
    play_server.failure_status_by_method["POST"] = 503
    consume_granted_purchases(runtime)
    play_server.failure_status_by_method.clear()

    consume_granted_purchases(runtime)

    assert granted_purchase["consumptionState"] == 1


@pytest.mark.parametrize("fields", [{"consumptionState": 1}, {"purchaseState": 1}])
def test_consumed_or_refunded_purchase_is_not_retried(runtime, granted_purchase, fields):
    granted_purchase.update(fields)

    consume_granted_purchases(runtime)

    assert get_stored_purchase(runtime).unconsumed_token is None
