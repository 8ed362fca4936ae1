import hashlib
from dataclasses import dataclass, field
from datetime import timedelta

import httpx
import structlog
from jose import jwt

from proofline.core.clock import get_current_time
from proofline.integrations.identity.id_tokens import IdTokenVerifier, get_verified_email
from proofline.integrations.identity.models import (
    IdentityProvider,
    InvalidIdTokenError,
    VerifiedIdentity,
)

logger = structlog.get_logger()

_ISSUER = "https://appleid.apple.com"
_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleCredentials:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)


class AppleIdentityProvider(IdentityProvider):
    def __init__(self, http_client: httpx.Client, credentials: AppleCredentials) -> None:
        self._http_client = http_client
        self._credentials = credentials
        self._verifier = IdTokenVerifier(
            http_client,
            jwks_url=f"{_ISSUER}/auth/keys",
            issuers=[_ISSUER],
            audience=credentials.bundle_id,
        )

    def verify_id_token(self, id_token: str, *, nonce: str) -> VerifiedIdentity:
        claims = self._verifier.decode_claims(id_token)
        # The app's sign-in library hands Apple the digest of the nonce.
        if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdTokenError
        return VerifiedIdentity(subject=claims["sub"], verified_email=get_verified_email(claims))

    def fetch_refresh_token(self, authorization_code: str) -> str | None:
        fields = {"code": authorization_code, "grant_type": "authorization_code"}
        response = self._post_form("/auth/token", fields)
        return None if response is None else str(response.json()["refresh_token"])

    def revoke_refresh_token(self, refresh_token: str) -> bool:
        fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
        return self._post_form("/auth/revoke", fields) is not None

    def _post_form(self, path: str, fields: dict[str, str]) -> httpx.Response | None:
        """Return None on failure, because neither sign-in nor deletion may depend on it."""
        form = {
            "client_id": self._credentials.bundle_id,
            "client_secret": self._sign_client_secret(),
            **fields,
        }
        try:
            return self._http_client.post(f"{_ISSUER}{path}", data=form).raise_for_status()
        except httpx.HTTPError:
            logger.exception("apple_request_failed", path=path)
            return None

    def _sign_client_secret(self) -> str:
        credentials = self._credentials
        issued_at = get_current_time()
        claims = {
            "iss": credentials.team_id,
            "sub": credentials.bundle_id,
            "aud": _ISSUER,
            "iat": issued_at,
            "exp": issued_at + _CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims, credentials.private_key, algorithm="ES256", headers={"kid": credentials.key_id}
        )
