from sqlalchemy import delete, select

from proofline.accounts.refresh_tokens import decrypt_refresh_token
from proofline.accounts.schemas import DeletionResponse
from proofline.models.accounts import Identity, SignInCode, User
from proofline.models.queries import lock_user
from proofline.runtime import Runtime


def delete_user_data(runtime: Runtime, *, user_id: str) -> DeletionResponse:
    """Delete every row and Redis key of the user, then revoke their Apple tokens.

    Every writer calls `lock_user`, which fails once the row is gone, so nothing is written back.
    """
    with runtime.sessions.begin() as session:
        # Sign-in locks the code before the user; the same order here avoids a deadlock.
        email = session.scalar(select(User.email).where(User.id == user_id))
        session.execute(delete(SignInCode).where(SignInCode.email == email))
        user = lock_user(session, user_id=user_id)
        apple_ciphertexts = session.scalars(
            select(Identity.encrypted_refresh_token).filter_by(user_id=user_id, provider="apple")
        ).all()
        # Before the commit, so that a Redis outage leaves an account that can retry the deletion.
        runtime.rate_limiter.delete_counters(subject=user.id)
        runtime.rate_limiter.delete_counters(subject=user.email)
        # Foreign keys cascade to all other tables.
        session.delete(user)

    revocations = [_revoke_apple_token(runtime, ciphertext) for ciphertext in apple_ciphertexts]
    return DeletionResponse(needs_apple_revocation=not all(revocations))


def _revoke_apple_token(runtime: Runtime, ciphertext: str | None) -> bool:
    provider = runtime.integrations.identity_providers.get("apple")
    refresh_token = decrypt_refresh_token(runtime.settings, ciphertext) if ciphertext else None
    if provider is None or refresh_token is None:
        return False
    return provider.revoke_refresh_token(refresh_token)
