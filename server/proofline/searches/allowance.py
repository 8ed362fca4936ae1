"""Free searches are used first, then paid ones; 1 credit buys more."""

from sqlalchemy.orm import Session

from proofline.core.errors import ConflictError
from proofline.credits.ledger import charge_credit
from proofline.models.accounts import User
from proofline.models.credits import CreditKind

_SEARCHES_PER_CREDIT = 5


def require_allowance(user: User, *, can_spend_credit: bool) -> None:
    if not (user.free_searches_left or user.paid_searches_left or can_spend_credit):
        raise ConflictError("no_searches_left", "No search is left and canSpendCredit is false.")


def consume_search(session: Session, *, user: User, run_id: str) -> bool:
    """Count one search, and return whether it cost a credit.

    The caller holds the user lock, and has called `require_allowance` under it.
    """
    if user.free_searches_left:
        user.free_searches_left -= 1
        return False
    if user.paid_searches_left:
        user.paid_searches_left -= 1
        return False
    charge_credit(session, user_id=user.id, kind=CreditKind.SEARCH, ref=run_id)
    user.paid_searches_left = _SEARCHES_PER_CREDIT - 1
    return True
