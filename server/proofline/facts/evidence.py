"""Stores text that the user confirmed outside the fact base: an answer, or an edited line."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from proofline.core.errors import InvalidInputError
from proofline.core.limits import MAX_FACTS
from proofline.models.facts import Fact, FactSource


def add_evidence_fact(
    session: Session, *, user_id: str, text: str, job_id: str | None, education_id: str | None
) -> Fact:
    """Add a confirmed fact that is not a resume bullet. The caller holds the user lock."""
    fact_count, last_index = session.execute(
        select(func.count(), func.coalesce(func.max(Fact.sort_index), 0)).where(
            Fact.user_id == user_id
        )
    ).one()
    if fact_count >= MAX_FACTS:
        raise InvalidInputError("too_many_facts", f"An account holds at most {MAX_FACTS} facts.")
    fact = Fact(
        user_id=user_id,
        job_id=job_id,
        education_id=education_id,
        text=text,
        source=FactSource.ANSWER,
        confirmed=True,
        is_on_resume=False,
        sort_index=last_index + 1,
    )
    session.add(fact)
    session.flush()
    return fact
