import hashlib
import time

import httpx
from jose import jwt

from proofline.integrations.identity.providers import create_identity_providers
from tests.support.platform_keys import EC_KEY, RSA_KEY, get_public_jwk

APPLE_ISSUER = "https://appleid.apple.com"
BUNDLE_ID = "com.proofline.app"
GOOGLE_CLIENT_ID = "web-client.apps.example"
REFRESH_TOKEN = "apple-refresh-token"
JWKS_URLS = (f"{APPLE_ISSUER}/auth/keys", "https://www.googleapis.com/oauth2/v3/certs")


class FakeIdentityServer:
    """Apple's and Google's sign-in endpoints, as an in-process httpx transport."""

    def __init__(self):
        self.key_id = "key-1"
        self.jwks_request_count = 0
        self.revoked_tokens = []
        self.failing_paths = set()

    def create_providers(self, settings, key_directory):
        key_path = key_directory / "apple.p8"
        key_path.write_text(EC_KEY)
        credentials = {
            "apple_team_id": "TEAM",
            "apple_key_id": "KEY",
            "apple_private_key_path": key_path,
            "google_web_client_id": GOOGLE_CLIENT_ID,
        }
        http_client = httpx.Client(transport=httpx.MockTransport(self.handle_request))
        return create_identity_providers(settings.model_copy(update=credentials), http_client)

    def handle_request(self, request):
        if request.url.path in self.failing_paths:
            return httpx.Response(500)
        if str(request.url) in JWKS_URLS:
            self.jwks_request_count += 1
            key = {**get_public_jwk(RSA_KEY, "RS256"), "kid": self.key_id}
            return httpx.Response(200, json={"keys": [key]})
        form = httpx.QueryParams(request.content.decode())
        jwt.decode(
            form["client_secret"],
            get_public_jwk(EC_KEY, "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ISSUER,
            issuer="TEAM",
            subject=form["client_id"],
        )
        if request.url.path == "/auth/revoke":
            self.revoked_tokens.append(form["token"])
            return httpx.Response(200)
        return httpx.Response(200, json={"refresh_token": REFRESH_TOKEN})


def build_sign_in(client, provider="apple", *, key=RSA_KEY, key_id="key-1", **claim_overrides):
    """Return a body for POST /auth/platform. An override of None removes the claim."""
    nonce = client.post("/auth/nonce").json()["nonce"]
    provider_claims = {
        "apple": {
            "iss": APPLE_ISSUER,
            "aud": BUNDLE_ID,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        },
        "google": {"iss": "accounts.google.com", "aud": GOOGLE_CLIENT_ID, "at_hash": "digest"},
    }
    claims = {
        "sub": "subject-1",
        "exp": int(time.time()) + 600,
        "email": "maya@example.com",
        "email_verified": True,
        **provider_claims[provider],
        **claim_overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return {
        "provider": provider,
        "idToken": jwt.encode(present_claims, key, algorithm="RS256", headers={"kid": key_id}),
        "nonce": nonce,
        "authorizationCode": "authorization-code" if provider == "apple" else None,
    }


def sign_in_with_platform(client, provider="apple", **overrides):
    return client.post("/auth/platform", json=build_sign_in(client, provider, **overrides))
