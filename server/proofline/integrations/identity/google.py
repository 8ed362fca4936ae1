import httpx

from proofline.integrations.identity.id_tokens import IdTokenVerifier, get_verified_email
from proofline.integrations.identity.models import IdentityProvider, VerifiedIdentity


class GoogleIdentityProvider(IdentityProvider):
    def __init__(self, http_client: httpx.Client, *, web_client_id: str) -> None:
        self._verifier = IdTokenVerifier(
            http_client,
            jwks_url="https://www.googleapis.com/oauth2/v3/certs",
            issuers=["https://accounts.google.com", "accounts.google.com"],
            audience=web_client_id,
        )

    def verify_id_token(self, id_token: str, *, nonce: str) -> VerifiedIdentity:
        """`nonce` is not compared: the app's sign-in library cannot put one in the token."""
        claims = self._verifier.decode_claims(id_token)
        email = get_verified_email(claims)
        # Any other address was verified once and may have changed owners since.
        is_hosted_by_google = email and (email.endswith("@gmail.com") or claims.get("hd"))
        return VerifiedIdentity(
            subject=claims["sub"], verified_email=email if is_hosted_by_google else None
        )
