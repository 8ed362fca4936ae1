"""One user's profile, jobs, education and facts, loaded with four queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from proofline.core.errors import InvalidInputError
from proofline.core.limits import MAX_FACTS, MAX_JOBS
from proofline.facts.schemas import EducationCard, FactBaseResponse, FactItem, JobCard, ProfileCard
from proofline.models.facts import Education, Fact, Job, Profile

Entry = TypeVar("Entry", Job, Education)
SortedRow = TypeVar("SortedRow", Job, Education, Fact)


@dataclass
class FactBase:
    profile: Profile | None
    jobs: list[Job]
    education: list[Education]
    facts: list[Fact]

    def get_next_fact_index(self) -> int:
        return max((fact.sort_index for fact in self.facts), default=-1) + 1


def load_fact_base(session: Session, *, user_id: str) -> FactBase:
    def load_rows(model: type[SortedRow]) -> list[SortedRow]:
        query = select(model).filter_by(user_id=user_id).order_by(model.sort_index, model.id)
        return list(session.scalars(query))

    return FactBase(
        profile=session.scalar(select(Profile).filter_by(user_id=user_id)),
        jobs=load_rows(Job),
        education=load_rows(Education),
        facts=load_rows(Fact),
    )


def enforce_row_limits(*, job_count: int, education_count: int, fact_count: int) -> None:
    if max(job_count, education_count) > MAX_JOBS:
        message = f"An account holds at most {MAX_JOBS} jobs and {MAX_JOBS} education entries."
        raise InvalidInputError("too_many_jobs", message)
    if fact_count > MAX_FACTS:
        raise InvalidInputError("too_many_facts", f"An account holds at most {MAX_FACTS} facts.")


def insert_entries_by_date(saved_entries: Sequence[Entry], new_entries: Sequence[Entry]) -> None:
    """Set `sort_index` so that each new entry precedes the first saved entry that is older."""
    if not new_entries:
        return
    entries = list(saved_entries)
    for entry in new_entries:
        successor = next((saved for saved in saved_entries if _is_newer(entry, saved)), None)
        entries.insert(entries.index(successor) if successor else len(entries), entry)
    for index, entry in enumerate(entries):
        entry.sort_index = index


def _is_newer(entry: Entry, other: Entry) -> bool:
    if isinstance(entry, Job) and isinstance(other, Job) and entry.kind != other.kind:
        return False
    date = entry.start_date or entry.end_date
    other_date = other.start_date or other.end_date
    return bool(date and other_date and date > other_date)


def build_fact_base_response(fact_base: FactBase) -> FactBaseResponse:
    items_by_entry_id: dict[str | None, list[FactItem]] = defaultdict(list)
    other_lines: list[FactItem] = []
    for fact in fact_base.facts:
        entry_id = fact.job_id or fact.education_id
        items = other_lines if fact.is_unassigned else items_by_entry_id[entry_id]
        items.append(FactItem.model_validate(fact))

    jobs = [JobCard.model_validate(job) for job in fact_base.jobs]
    education = [EducationCard.model_validate(entry) for entry in fact_base.education]
    for card in [*jobs, *education]:
        card.facts = items_by_entry_id[card.id]
    return FactBaseResponse(
        profile=ProfileCard.model_validate(fact_base.profile or {"confirmed": False}),
        jobs=jobs,
        education=education,
        additional=items_by_entry_id[None],
        other_lines=other_lines,
    )
