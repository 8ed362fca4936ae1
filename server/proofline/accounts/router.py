from fastapi import APIRouter, Depends
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete

from proofline.accounts import rate_limits, service, sign_in_codes
from proofline.accounts.authentication import BearerToken, CurrentUserId, decode_session_id
from proofline.accounts.deletion import delete_user_data
from proofline.accounts.nonces import issue_nonce
from proofline.accounts.platform_sign_in import sign_in_with_id_token
from proofline.accounts.schemas import (
    AccountResponse,
    AccountUpdate,
    CodeRequest,
    CodeVerification,
    DeletionResponse,
    NonceResponse,
    PlatformSignIn,
    SessionResponse,
)
from proofline.core.errors import InvalidInputError
from proofline.core.threads import isolate_threads
from proofline.models.accounts import AuthSession, User
from proofline.models.queries import lock_user
from proofline.runtime import AppRuntime

router = APIRouter(tags=["accounts"])

_CODE_LIMIT = Depends(rate_limits.limit_client_codes)
_SIGN_IN_LIMIT = Depends(rate_limits.limit_client_sign_ins)


@router.post("/auth/code", status_code=204, dependencies=[_CODE_LIMIT])
async def request_code(runtime: AppRuntime, body: CodeRequest) -> None:
    def store_code() -> str:
        for limit in (rate_limits.CODES_PER_EMAIL, rate_limits.DAILY_CODES_PER_EMAIL):
            runtime.rate_limiter.enforce_limit(limit, subject=body.email)
        with runtime.sessions.begin() as session:
            return sign_in_codes.create_code(session, email=body.email)

    code = await run_in_threadpool(store_code)
    await runtime.integrations.mailer.send_mail(
        recipient=body.email,
        subject=f"{code} is your Proofline code",
        body=f"Your Proofline sign-in code is {code}.\n\n"
        f"It works once, for {sign_in_codes.CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n",
    )


@router.post("/auth/verify", dependencies=[_SIGN_IN_LIMIT])
def verify_code(runtime: AppRuntime, body: CodeVerification) -> SessionResponse:
    with runtime.sessions.begin() as session:
        failure = sign_in_codes.consume_code(session, email=body.email, code=body.code)
        if failure is None:
            user = service.get_or_create_user(session, email=body.email)
            return service.start_session(session, runtime.settings, user=user)
    raise InvalidInputError(failure, "The sign-in code was not accepted.")


@router.post("/auth/nonce", dependencies=[_SIGN_IN_LIMIT])
def create_nonce(runtime: AppRuntime) -> NonceResponse:
    return NonceResponse(nonce=issue_nonce(runtime))


@router.post("/auth/platform", dependencies=[_SIGN_IN_LIMIT])
@isolate_threads
def verify_platform_sign_in(runtime: AppRuntime, body: PlatformSignIn) -> SessionResponse:
    return sign_in_with_id_token(runtime, body)


@router.delete("/auth/session", status_code=204)
def sign_out(runtime: AppRuntime, user_id: CurrentUserId, token: BearerToken) -> None:
    session_id = decode_session_id(runtime.settings, token)
    with runtime.sessions.begin() as session:
        session.execute(delete(AuthSession).filter_by(id=session_id, user_id=user_id))


@router.get("/account")
def get_account(runtime: AppRuntime, user_id: CurrentUserId) -> AccountResponse:
    with runtime.sessions() as session:
        user = session.get_one(User, user_id)
        return service.build_account_response(session, runtime.settings, user=user)


@router.patch("/account")
def update_account(
    runtime: AppRuntime, user_id: CurrentUserId, body: AccountUpdate
) -> AccountResponse:
    with runtime.sessions.begin() as session:
        user = lock_user(session, user_id=user_id)
        service.apply_account_update(session, runtime.settings, user=user, update=body)
        return service.build_account_response(session, runtime.settings, user=user)


@router.delete("/account")
@isolate_threads
def delete_account(runtime: AppRuntime, user_id: CurrentUserId) -> DeletionResponse:
    return delete_user_data(runtime, user_id=user_id)
