"""OpenID Connect ID tokens, verified against a provider's published keys."""

import math
import time
from typing import Any

import httpx
from jose import JOSEError, jwt

from proofline.integrations.identity.models import InvalidIdTokenError, ProviderUnavailableError

_KEY_LIFETIME_SECONDS = 60 * 60
# Bounds the requests that tokens with an unknown `kid` can cause.
MIN_REFETCH_INTERVAL_SECONDS = 60

_DECODE_OPTIONS = {
    # python-jose skips the check of a claim that is absent.
    "require_aud": True,
    "require_exp": True,
    "require_iss": True,
    "require_sub": True,
    # `at_hash` describes an access token, which the app never sends.
    "verify_at_hash": False,
}


class IdTokenVerifier:
    def __init__(
        self, http_client: httpx.Client, *, jwks_url: str, issuers: list[str], audience: str
    ) -> None:
        self._http_client = http_client
        self._jwks_url = jwks_url
        self._issuers = issuers
        self._audience = audience
        self._keys_by_id: dict[str, dict[str, Any]] = {}
        self._fetch_time = -math.inf

    def decode_claims(self, id_token: str) -> dict[str, Any]:
        """Return the claims after checking the signature, issuer, audience and expiry."""
        try:
            key_id = str(jwt.get_unverified_header(id_token).get("kid"))
            return jwt.decode(
                id_token,
                self._get_key(key_id),
                algorithms=["RS256"],
                audience=self._audience,
                issuer=self._issuers,
                options=_DECODE_OPTIONS,
            )
        except JOSEError as error:
            raise InvalidIdTokenError from error

    def _get_key(self, key_id: str) -> dict[str, Any]:
        is_cached = key_id in self._keys_by_id
        max_age_seconds = _KEY_LIFETIME_SECONDS if is_cached else MIN_REFETCH_INTERVAL_SECONDS
        if time.monotonic() - self._fetch_time > max_age_seconds:
            self._fetch_keys()
        key = self._keys_by_id.get(key_id)
        if key is None:
            raise InvalidIdTokenError
        return key

    def _fetch_keys(self) -> None:
        try:
            response = self._http_client.get(self._jwks_url).raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"GET {self._jwks_url} failed.") from error
        self._keys_by_id = {key["kid"]: key for key in response.json()["keys"]}
        self._fetch_time = time.monotonic()


def get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends `email_verified` as a boolean or as the string "true" or "false".
    if claims.get("email_verified") in (True, "true") and claims.get("email"):
        return str(claims["email"]).lower()
    return None
