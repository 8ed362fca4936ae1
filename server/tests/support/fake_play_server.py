import json
from urllib.parse import unquote

import httpx
from jose import jwt

from proofline.integrations.app_stores.stores import create_app_stores
from tests.support.platform_keys import RSA_KEY, get_public_jwk

TOKEN_URL = "https://oauth2.googleapis.com/token"
PRODUCTS_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    "/applications/com.proofline.app/purchases/products/"
)
CLIENT_EMAIL = "billing@proofline.example"


class FakePlayServer:
    """Google's token and product purchase endpoints, as an in-process httpx transport."""

    def __init__(self):
        self.purchases = {}
        self.failure_status_by_method = {}
        self.access_token_count = 0
        self.consume_request_count = 0

    def create_store(self, settings, key_directory):
        key_path = key_directory / "service-account.json"
        key_path.write_text(json.dumps({"client_email": CLIENT_EMAIL, "private_key": RSA_KEY}))
        settings = settings.model_copy(update={"google_service_account_path": key_path})
        http_client = httpx.Client(transport=httpx.MockTransport(self.handle_request))
        return create_app_stores(settings, http_client)["google"]

    def handle_request(self, request):
        if str(request.url) == TOKEN_URL:
            return self.issue_access_token(httpx.QueryParams(request.content.decode()))
        if request.headers["Authorization"] != "Bearer access-token":
            return httpx.Response(401)
        if request.method in self.failure_status_by_method:
            return httpx.Response(self.failure_status_by_method[request.method])
        resource, _, action = str(request.url).removeprefix(PRODUCTS_URL).partition(":")
        product_id, _, token = resource.split("/")
        purchase = self.purchases.get((product_id, unquote(token)))
        if purchase is None:
            return httpx.Response(400)
        return self.consume(purchase) if action == "consume" else httpx.Response(200, json=purchase)

    def issue_access_token(self, form):
        jwt.decode(
            form["assertion"],
            get_public_jwk(RSA_KEY, "RS256"),
            algorithms=["RS256"],
            audience=TOKEN_URL,
            issuer=CLIENT_EMAIL,
        )
        self.access_token_count += 1
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3599})

    def consume(self, purchase):
        self.consume_request_count += 1
        if purchase["consumptionState"] == 1 or purchase["purchaseState"] != 0:
            return httpx.Response(400)
        purchase["consumptionState"] = 1
        return httpx.Response(204)
