"""Single-use values that bind a platform's ID token to one sign-in attempt."""

import secrets

from proofline.runtime import Runtime

_NONCE_LIFETIME_SECONDS = 10 * 60


def _build_nonce_key(runtime: Runtime, nonce: str) -> str:
    return f"{runtime.settings.redis_key_prefix}nonce:{nonce}"


def issue_nonce(runtime: Runtime) -> str:
    nonce = secrets.token_urlsafe(32)
    runtime.redis.set(_build_nonce_key(runtime, nonce), 1, ex=_NONCE_LIFETIME_SECONDS)
    return nonce


def consume_nonce(runtime: Runtime, nonce: str) -> bool:
    """Return whether `nonce` was issued, unused and unexpired."""
    return bool(runtime.redis.delete(_build_nonce_key(runtime, nonce)))
