from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.accounts.nonces import consume_nonce
from proofline.accounts.refresh_tokens import encrypt_refresh_token
from proofline.accounts.schemas import PlatformSignIn, SessionResponse
from proofline.accounts.service import get_or_create_user, start_session
from proofline.core.errors import InvalidInputError
from proofline.integrations.identity.models import (
    InvalidIdTokenError,
    ProviderName,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from proofline.models.accounts import Identity
from proofline.models.queries import lock_user
from proofline.runtime import Runtime


def sign_in_with_id_token(runtime: Runtime, request: PlatformSignIn) -> SessionResponse:
    provider = runtime.integrations.identity_providers.get(request.provider)
    if provider is None:
        raise ProviderUnavailableError(f"Sign-in with {request.provider} is not configured.")
    if not consume_nonce(runtime, request.nonce):
        raise InvalidIdTokenError
    verified_identity = provider.verify_id_token(request.id_token, nonce=request.nonce)
    authorization_code = request.authorization_code
    refresh_token = provider.fetch_refresh_token(authorization_code) if authorization_code else None

    with runtime.sessions.begin() as session:
        identity = _get_or_link_identity(
            session, provider_name=request.provider, verified_identity=verified_identity
        )
        user = lock_user(session, user_id=identity.user_id)
        if refresh_token:
            ciphertext = encrypt_refresh_token(runtime.settings, refresh_token)
            identity.encrypted_refresh_token = ciphertext
        return start_session(session, runtime.settings, user=user)


def _get_or_link_identity(
    session: Session, *, provider_name: ProviderName, verified_identity: VerifiedIdentity
) -> Identity:
    """Return the known identity, or link a new one to the account of its verified address."""
    subject = verified_identity.subject
    identity_query = select(Identity).filter_by(provider=provider_name, subject=subject)
    if identity := session.scalar(identity_query):
        return identity
    if verified_identity.verified_email is None:
        raise InvalidInputError(
            "email_unverified", f"{provider_name} is not authoritative for the email address."
        )
    user = get_or_create_user(session, email=verified_identity.verified_email)
    # A concurrent sign-in may have linked the identity while this one waited for the user lock.
    identity = session.scalar(identity_query) or Identity(
        user_id=user.id, provider=provider_name, subject=subject
    )
    session.add(identity)
    return identity
