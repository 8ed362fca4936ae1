import dataclasses
import json

import pytest
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from jose import jwt

from proofline.credits.purchases import MAX_TEST_PURCHASE_COUNT
from proofline.integrations.app_stores.apple import AppleAppStore
from proofline.integrations.app_stores.stores import create_app_stores
from tests.support.accounts import get_balance, sign_in_client
from tests.support.apple_receipts import BUNDLE_ID, ReceiptSigner
from tests.support.concurrency import run_concurrently
from tests.support.purchases import get_account_token, submit_receipt

SIGNER = ReceiptSigner()


@pytest.fixture
def integrations(integrations):
    store = AppleAppStore(
        root_certificate=SIGNER.root_certificate,
        bundle_id=BUNDLE_ID,
        app_id=1234,
        checks_revocation=False,
    )
    return dataclasses.replace(integrations, app_stores={"apple": store})


def sign_receipt(client, **overrides):
    return SIGNER.sign_transaction(get_account_token(client), **overrides)


def assert_refused(client, receipt, expected_code):
    assert submit_receipt(client, "apple", receipt).json()["code"] == expected_code
    assert get_balance(client) == 2


@pytest.mark.parametrize(
    ("pack_id", "quantity", "credit_count"),
    [("credits_10", 1, 10), ("credits_25", 1, 25), ("credits_10", 3, 30)],
)
def test_signed_transaction_grants_its_credits(client, pack_id, quantity, credit_count):
    receipt = sign_receipt(client, productId=pack_id, quantity=quantity)

    result = submit_receipt(client, "apple", receipt, pack_id).json()

    assert result == {"status": "granted", "creditCount": credit_count, "balance": credit_count + 2}


def test_account_token_is_compared_without_case(client):
    receipt = SIGNER.sign_transaction(get_account_token(client).upper())

    assert submit_receipt(client, "apple", receipt).json()["status"] == "granted"


def test_twenty_concurrent_submissions_grant_once(client):
    receipt = sign_receipt(client)

    results = run_concurrently(lambda _: submit_receipt(client, "apple", receipt).json(), 20)

    assert sorted(result["status"] for result in results) == ["already_granted"] * 19 + ["granted"]
    assert get_balance(client) == 12


def test_second_signature_of_a_transaction_grants_nothing(client):
    submit_receipt(client, "apple", sign_receipt(client))

    result = submit_receipt(client, "apple", sign_receipt(client, storefront="USA")).json()

    assert (result["status"], result["balance"]) == ("already_granted", 12)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"revocationDate": 1_800_000_000_000}, "purchase_revoked"),
        ({"productId": "credits_25"}, "invalid_receipt"),
        ({"bundleId": "com.example.other"}, "invalid_receipt"),
        ({"type": "Non-Consumable"}, "invalid_receipt"),
        ({"transactionId": None}, "invalid_receipt"),
        ({"quantity": 0}, "invalid_receipt"),
        ({"environment": "Xcode"}, "invalid_receipt"),
        ({"environment": "LocalTesting"}, "invalid_receipt"),
        ({"appAccountToken": None}, "purchase_other_account"),
    ],
)
def test_unacceptable_transaction_grants_nothing(client, overrides, expected_code):
    assert_refused(client, sign_receipt(client, **overrides), expected_code)


def test_other_certificate_chain_grants_nothing(client):
    receipt = ReceiptSigner().sign_transaction(get_account_token(client))

    assert_refused(client, receipt, "invalid_receipt")


def test_trusted_chain_with_another_key_grants_nothing(client):
    signer = ReceiptSigner()
    signer.chain = SIGNER.chain

    assert_refused(client, signer.sign_transaction(get_account_token(client)), "invalid_receipt")


@pytest.mark.parametrize("environment", ["Production", "Xcode", "LocalTesting"])
def test_transaction_without_certificates_grants_nothing(client, environment):
    payload = jwt.get_unverified_claims(sign_receipt(client, environment=environment))

    assert_refused(client, jwt.encode(payload, "any-key"), "invalid_receipt")


def test_development_receipt_grants_nothing(client):
    token = get_account_token(client)
    receipt = json.dumps({"transactionId": "1", "packId": "credits_10", "accountToken": token})

    assert_refused(client, receipt, "invalid_receipt")


def test_receipt_of_another_account_grants_nothing(client, other_client):
    assert_refused(client, sign_receipt(other_client), "purchase_other_account")


def test_receipt_is_refused_after_the_account_is_recreated(app, client):
    receipt = sign_receipt(client)
    submit_receipt(client, "apple", receipt)
    client.delete("/account")

    assert_refused(sign_in_client(app, "maya@example.com"), receipt, "purchase_other_account")


def test_sandbox_purchases_are_capped(client):
    receipts = [
        sign_receipt(client, environment="Sandbox", transactionId=str(index))
        for index in range(MAX_TEST_PURCHASE_COUNT + 1)
    ]

    responses = [submit_receipt(client, "apple", receipt) for receipt in receipts]

    assert responses[-1].json()["code"] == "test_purchase_limit"
    assert get_balance(client) == 2 + 10 * MAX_TEST_PURCHASE_COUNT


def test_ocsp_outage_answers_store_unavailable(client, monkeypatch):
    def fail_verification(*_):
        raise VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)

    monkeypatch.setattr(
        SignedDataVerifier, "verify_and_decode_signed_transaction", fail_verification
    )

    assert_refused(client, sign_receipt(client), "store_unavailable")


def test_production_refuses_a_root_other_than_apples(runtime, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(SIGNER.root_certificate)
    update = {"apple_app_id": 1234, "apple_root_certificate_path": certificate_path}

    with pytest.raises(ValueError, match="APPLE_ROOT_CERTIFICATE_PATH"):
        create_app_stores(runtime.settings.model_copy(update=update), http_client=None)


def test_unconfigured_store_answers_503(client):
    response = submit_receipt(client, "google", "purchase-token")

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")
