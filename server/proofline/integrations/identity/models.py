from dataclasses import dataclass
from typing import Literal, Protocol

from proofline.core.errors import InvalidInputError, ServiceUnavailableError

ProviderName = Literal["apple", "google"]


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider is authoritative for the address.
    verified_email: str | None


class InvalidIdTokenError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_id_token", "idToken or nonce failed verification.")


class ProviderUnavailableError(ServiceUnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("sign_in_unavailable", message)


class IdentityProvider(Protocol):
    def verify_id_token(self, id_token: str, *, nonce: str) -> VerifiedIdentity:
        """Raise InvalidIdTokenError or ProviderUnavailableError unless `id_token` is valid."""

    def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Return the token to revoke when the account is deleted, if the provider issues one."""
        return None

    def revoke_refresh_token(self, refresh_token: str) -> bool:
        """Return whether the provider confirmed the revocation."""
        return False
