"""Bearer tokens: a signed JWT that names a revocable `AuthSession` row."""

from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jose import JWTError, jwt
from sqlalchemy import select
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import Session

from proofline.core.clock import get_current_time
from proofline.core.errors import NotFoundError, UnauthorizedError
from proofline.core.settings import Settings
from proofline.models.accounts import AuthSession
from proofline.runtime import AppRuntime, Runtime

_ALGORITHM = "HS256"


def issue_token(session: Session, settings: Settings, *, user_id: str) -> str:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    session.flush()
    expires_at = get_current_time() + timedelta(days=settings.session_lifetime_days)
    claims = {"sub": user_id, "jti": auth_session.id, "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), algorithm=_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> str:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[_ALGORITHM],
            options={"require_exp": True, "require_jti": True},
        )
    except JWTError as error:
        raise UnauthorizedError from error
    return str(claims["jti"])


def authenticate_token(runtime: Runtime, token: str) -> str:
    """Return the token's user id. Raise UnauthorizedError if it is invalid or revoked."""
    session_id = decode_session_id(runtime.settings, token)
    with runtime.sessions() as session:
        user_id = session.scalar(select(AuthSession.user_id).where(AuthSession.id == session_id))
    if user_id is None:
        raise UnauthorizedError
    return user_id


async def _get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(_get_bearer_token)]


async def get_current_user_id(runtime: AppRuntime, token: BearerToken) -> AsyncIterator[str]:
    try:
        yield await run_in_threadpool(authenticate_token, runtime, token)
    except (NotFoundError, NoResultFound):
        # If the row is missing because the account was deleted meanwhile, the answer is 401.
        await run_in_threadpool(authenticate_token, runtime, token)
        raise


CurrentUserId = Annotated[str, Depends(get_current_user_id)]
