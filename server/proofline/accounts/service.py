from sqlalchemy import exists, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from proofline.accounts.authentication import issue_token
from proofline.accounts.schemas import AccountResponse, AccountUpdate, SessionResponse
from proofline.core.errors import ConflictError
from proofline.core.settings import Settings
from proofline.credits.ledger import get_balance, grant_credits
from proofline.models.accounts import User
from proofline.models.base import generate_id
from proofline.models.credits import CreditKind
from proofline.models.facts import Job, Profile

_SIGNUP_CREDIT_COUNT = 2


def get_or_create_user(session: Session, *, email: str) -> User:
    """Return the locked user. Concurrent first sign-ins create one user and one signup grant."""
    new_user_id = generate_id()
    # On a duplicate, the no-op update waits for the other transaction instead of failing.
    session.execute(
        insert(User).values(id=new_user_id, email=email).on_duplicate_key_update(email=email)
    )
    user = session.scalars(select(User).where(User.email == email).with_for_update()).one()
    if user.id == new_user_id:
        grant_credits(
            session,
            user_id=user.id,
            amount=_SIGNUP_CREDIT_COUNT,
            kind=CreditKind.SIGNUP,
            ref=user.id,
        )
    return user


def start_session(session: Session, settings: Settings, *, user: User) -> SessionResponse:
    return SessionResponse(
        token=issue_token(session, settings, user_id=user.id),
        account=build_account_response(session, settings, user=user),
    )


def apply_account_update(
    session: Session, settings: Settings, *, user: User, update: AccountUpdate
) -> None:
    has_confirmed_job = exists().where(Job.user_id == user.id, Job.confirmed)
    if update.is_onboarded and not session.scalar(select(has_confirmed_job)):
        raise ConflictError("no_confirmed_job", "isOnboarded requires one confirmed job.")
    if update.has_model_consent is not None:
        user.consented_provider = settings.llm_provider_name if update.has_model_consent else None
    for name, value in update.model_dump(exclude_none=True, exclude={"has_model_consent"}).items():
        setattr(user, name, value)


def build_account_response(session: Session, settings: Settings, *, user: User) -> AccountResponse:
    full_name = session.scalar(select(Profile.full_name).where(Profile.user_id == user.id))
    return AccountResponse(
        id=user.id,
        email=user.email,
        full_name=full_name or "",
        school=user.school,
        target_titles=user.target_titles,
        target_cities=user.target_cities,
        credits=get_balance(session, user_id=user.id),
        free_searches_left=user.free_searches_left,
        paid_searches_left=user.paid_searches_left,
        appearance=user.appearance,
        is_onboarded=user.is_onboarded,
        model_provider=settings.llm_provider_name,
        has_model_consent=user.consented_provider == settings.llm_provider_name,
        account_token=user.account_token,
    )
