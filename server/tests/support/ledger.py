from datetime import timedelta

from sqlalchemy import select, update

from proofline.core.clock import get_current_time
from proofline.drafts.tasks import fail_overdue_drafts
from proofline.models.credits import CreditTx
from proofline.models.drafts import Draft


def pass_deadlines(runtime):
    with runtime.sessions.begin() as session:
        session.execute(update(Draft).values(deadline_at=get_current_time() - timedelta(seconds=1)))


def expire_drafts(runtime):
    pass_deadlines(runtime)
    fail_overdue_drafts(runtime)


def list_draft_outcomes(runtime):
    """Return each draft's status and the amounts of its ledger rows, oldest draft first."""
    with runtime.sessions() as session:
        drafts = session.scalars(select(Draft).order_by(Draft.created_at)).all()
        rows = session.scalars(select(CreditTx).order_by(CreditTx.delta)).all()
    return [(draft.status, [row.delta for row in rows if row.ref == draft.id]) for draft in drafts]


CHARGED = ("ready", [-1])
REFUNDED = ("failed", [-1, 1])
CANCELLED = ("cancelled", [-1, 1])
FAILED_REVISION = ("failed", [])
