import secrets
from datetime import timedelta
from typing import Literal

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from proofline.core.clock import get_current_time
from proofline.models.accounts import SignInCode

CODE_LIFETIME_MINUTES = 10
_MAX_ATTEMPT_COUNT = 5

CodeFailure = Literal["wrong_code", "code_expired", "too_many_attempts"]


def create_code(session: Session, *, email: str) -> str:
    """Return a new six-digit code, which replaces any earlier code for `email`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": pbkdf2_sha256.hash(code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
    )
    return code


def consume_code(session: Session, *, email: str, code: str) -> CodeFailure | None:
    """Delete a matching code, or return the failure.

    A failure is returned, not raised, so that the caller commits the attempt count.
    """
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return "code_expired"
    if stored_code.attempt_count >= _MAX_ATTEMPT_COUNT:
        return "too_many_attempts"
    if not pbkdf2_sha256.verify(code, stored_code.code_hash):
        stored_code.attempt_count += 1
        has_attempts_left = stored_code.attempt_count < _MAX_ATTEMPT_COUNT
        return "wrong_code" if has_attempts_left else "too_many_attempts"
    session.delete(stored_code)
    return None
