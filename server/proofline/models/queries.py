"""Owner-scoped lookups and the per-user write lock."""

from typing import TypeVar

from sqlalchemy.orm import Session

from proofline.core.errors import NotFoundError, UnauthorizedError
from proofline.models.accounts import User
from proofline.models.base import OwnedModel

Row = TypeVar("Row", bound=OwnedModel)


def get_owned_row(session: Session, model: type[Row], *, user_id: str, row_id: str) -> Row:
    """Return the row. Raise NotFoundError if it is absent or belongs to another user."""
    row = session.get(model, row_id)
    if row is None or row.user_id != user_id:
        raise NotFoundError(model.__name__)
    return row


def lock_user(session: Session, *, user_id: str) -> User:
    """Serialize this user's writes until commit. Raise UnauthorizedError if the user is deleted.

    Call it first in a transaction: locking after a child row's insert deadlocks.
    """
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise UnauthorizedError
    return user
