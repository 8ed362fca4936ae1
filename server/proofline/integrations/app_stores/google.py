"""Google Play's Android Publisher API, version 3."""

from datetime import timedelta
from enum import IntEnum
from http import HTTPStatus
from urllib.parse import quote

import httpx
from jose import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from proofline.core.clock import get_current_time
from proofline.integrations.app_stores.models import (
    AppStore,
    InvalidReceiptError,
    PendingPurchaseError,
    RevokedPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
_TOKEN_URL = "https://oauth2.googleapis.com/token"
_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_ASSERTION_LIFETIME = timedelta(hours=1)
_TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
# 404 is absent on purpose: Google can answer it for a token that is a few seconds old.
_INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.GONE)
_LICENCE_TEST_PURCHASE_TYPE = 0
_CONSUMED_STATE = 1


class PurchaseState(IntEnum):
    PURCHASED = 0
    CANCELLED = 1
    PENDING = 2


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr


class GooglePlayStore(AppStore):
    def __init__(
        self, http_client: httpx.Client, *, package_name: str, service_account: ServiceAccount
    ) -> None:
        self._http_client = http_client
        self._package_name = package_name
        self._service_account = service_account
        self._access_token = ""
        self._renews_at = get_current_time()

    def verify_receipt(self, receipt: str, *, product_id: str) -> VerifiedPurchase:
        response = self._send_request("GET", self._build_url(receipt, product_id))
        if response.status_code in _INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError("Google does not know this token for this product.")
        if not response.is_success:
            raise StoreUnavailableError(f"Google answered HTTP {response.status_code}.")
        purchase = response.json()
        state = purchase.get("purchaseState")
        if state == PurchaseState.PENDING:
            raise PendingPurchaseError
        if state == PurchaseState.CANCELLED:
            raise RevokedPurchaseError
        if state != PurchaseState.PURCHASED:
            raise InvalidReceiptError(f"purchaseState is {state}.")
        is_consumed = purchase.get("consumptionState") == _CONSUMED_STATE
        return VerifiedPurchase(
            # The token is unique, whereas some purchases have no `orderId`.
            transaction_id=receipt,
            product_id=purchase.get("productId", product_id),
            quantity=purchase.get("quantity", 1),
            account_token=purchase.get("obfuscatedExternalAccountId"),
            is_test=purchase.get("purchaseType") == _LICENCE_TEST_PURCHASE_TYPE,
            unconsumed_token=None if is_consumed else receipt,
        )

    def consume_purchase(self, purchase_token: str, *, product_id: str) -> None:
        url = self._build_url(purchase_token, product_id)
        response = self._send_request("POST", f"{url}:consume")
        # Consuming also fails after the app has consumed the purchase, or Google has refunded it.
        if not response.is_success and self._is_unconsumed(purchase_token, product_id):
            raise StoreUnavailableError(f"Google answered HTTP {response.status_code} to consume.")

    def _is_unconsumed(self, purchase_token: str, product_id: str) -> bool:
        try:
            purchase = self.verify_receipt(purchase_token, product_id=product_id)
        except (InvalidReceiptError, RevokedPurchaseError):
            return False
        return purchase.unconsumed_token is not None

    def _build_url(self, purchase_token: str, product_id: str) -> str:
        return (
            f"{API_URL}/applications/{self._package_name}/purchases/products/"
            f"{quote(product_id, safe='')}/tokens/{quote(purchase_token, safe='')}"
        )

    def _send_request(self, method: str, url: str) -> httpx.Response:
        try:
            if get_current_time() >= self._renews_at:
                self._renew_access_token()
            headers = {"Authorization": f"Bearer {self._access_token}"}
            return self._http_client.request(method, url, headers=headers)
        except httpx.HTTPError as error:
            raise StoreUnavailableError("The request to Google failed.") from error

    def _renew_access_token(self) -> None:
        issued_at = get_current_time()
        claims = {
            "iss": self._service_account.client_email,
            "scope": _SCOPE,
            "aud": _TOKEN_URL,
            "iat": issued_at,
            "exp": issued_at + _ASSERTION_LIFETIME,
        }
        private_key = self._service_account.private_key.get_secret_value()
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, private_key, algorithm="RS256"),
        }
        grant = self._http_client.post(_TOKEN_URL, data=form).raise_for_status().json()
        self._access_token = grant["access_token"]
        self._renews_at = issued_at + timedelta(seconds=grant["expires_in"]) - _TOKEN_RENEWAL_MARGIN
