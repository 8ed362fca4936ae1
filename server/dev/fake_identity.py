from pydantic import BaseModel, ValidationError

from proofline.integrations.identity.models import (
    IdentityProvider,
    InvalidIdTokenError,
    VerifiedIdentity,
)


class FakeIdToken(BaseModel):
    subject: str
    email: str
    nonce: str


class FakeIdentityProvider(IdentityProvider):
    """Accepts the unsigned JSON tokens of the app's fake platform sign-in."""

    def verify_id_token(self, id_token: str, *, nonce: str) -> VerifiedIdentity:
        try:
            token = FakeIdToken.model_validate_json(id_token)
        except ValidationError as error:
            raise InvalidIdTokenError from error
        if token.nonce != nonce:
            raise InvalidIdTokenError
        return VerifiedIdentity(subject=token.subject, verified_email=token.email.lower())
