"""Applies the user's edits to the fact base."""

import itertools
from collections.abc import Collection, Iterator, Sequence

from sqlalchemy import delete, select, union_all
from sqlalchemy.orm import Session

from proofline.core.errors import InvalidInputError, NotFoundError
from proofline.facts.fact_base import (
    Entry,
    FactBase,
    enforce_row_limits,
    insert_entries_by_date,
    load_fact_base,
)
from proofline.facts.schemas import EntryCard, FactBaseUpdate, FactItem, ProfileCard
from proofline.models.facts import Education, Fact, Job, Profile

_ROW_MODELS = (Job, Education, Fact)


def apply_fact_base_update(session: Session, *, user_id: str, update: FactBaseUpdate) -> FactBase:
    """Apply `update` and return the result. The caller holds the user lock."""
    _validate_update(update)
    saved_ids = _list_saved_ids(update)
    _reject_foreign_ids(
        session, user_id=user_id, row_ids=[*saved_ids, *update.deleted_ids, *update.ordered_ids]
    )
    fact_base = load_fact_base(session, user_id=user_id)

    if update.profile:
        _save_profile(session, user_id=user_id, profile=fact_base.profile, card=update.profile)
    _save_entries(session, Job, user_id=user_id, entries=fact_base.jobs, cards=update.jobs)
    _save_entries(
        session, Education, user_id=user_id, entries=fact_base.education, cards=update.education
    )
    # The models declare no relationships, so entries must be inserted before their facts.
    session.flush()
    _save_facts(session, user_id=user_id, fact_base=fact_base, update=update)
    _reorder_rows(fact_base, ordered_ids=update.ordered_ids)
    session.flush()
    if update.deleted_ids:
        for model in _ROW_MODELS:
            session.execute(
                delete(model).where(model.user_id == user_id, model.id.in_(update.deleted_ids))
            )

    result = load_fact_base(session, user_id=user_id)
    enforce_row_limits(
        job_count=len(result.jobs),
        education_count=len(result.education),
        fact_count=len(result.facts),
    )
    return result


def _validate_update(update: FactBaseUpdate) -> None:
    enforce_row_limits(
        job_count=len(update.jobs),
        education_count=len(update.education),
        fact_count=sum(1 for _ in _iterate_facts(update)),
    )
    saved_ids = _list_saved_ids(update)
    if len(set(saved_ids)) < len(saved_ids):
        raise InvalidInputError("invalid_request", "An id is listed more than once.")
    if update.profile and update.profile.confirmed and not update.profile.full_name:
        raise InvalidInputError("name_required", "A confirmed profile requires fullName.")
    for job in update.jobs:
        _validate_entry(job, heading=job.employer or job.title)
    for education in update.education:
        _validate_entry(education, heading=education.school or education.degree)


def _validate_entry(card: EntryCard, *, heading: str) -> None:
    if not card.confirmed:
        return
    if not heading:
        raise InvalidInputError("heading_required", f"Confirmed entry {card.id} has no heading.")
    # A year without a month is not before a month of that year.
    if card.start_date and card.end_date and card.end_date < card.start_date[: len(card.end_date)]:
        raise InvalidInputError("invalid_date_range", f"Entry {card.id} ends before it starts.")


def _iterate_facts(
    update: FactBaseUpdate,
) -> Iterator[tuple[FactItem, str | None, str | None, bool]]:
    """Yield each item with its `job_id`, `education_id` and `is_unassigned`."""
    for job in update.jobs:
        yield from ((item, job.id, None, False) for item in job.facts)
    for education in update.education:
        yield from ((item, None, education.id, False) for item in education.facts)
    yield from ((item, None, None, False) for item in update.additional)
    yield from ((item, None, None, True) for item in update.other_lines)


def _list_saved_ids(update: FactBaseUpdate) -> list[str]:
    cards: list[EntryCard] = [*update.jobs, *update.education]
    return [card.id for card in cards] + [item.id for item, *_ in _iterate_facts(update)]


def _reject_foreign_ids(session: Session, *, user_id: str, row_ids: Collection[str]) -> None:
    queries = [
        select(model.id).where(model.id.in_(row_ids), model.user_id != user_id)
        for model in _ROW_MODELS
    ]
    if session.scalar(union_all(*queries)):
        raise NotFoundError("job, education entry or fact")


def _save_profile(
    session: Session, *, user_id: str, profile: Profile | None, card: ProfileCard
) -> None:
    profile = profile or Profile(user_id=user_id)
    for name, value in card:
        setattr(profile, name, value)
    session.add(profile)


def _save_entries(
    session: Session,
    model: type[Entry],
    *,
    user_id: str,
    entries: Sequence[Entry],
    cards: Sequence[EntryCard],
) -> None:
    entries_by_id = {entry.id: entry for entry in entries}
    unpositioned_entries: list[Entry] = []
    for card in cards:
        entry = entries_by_id.get(card.id)
        if entry is None:
            entry = model(user_id=user_id, sort_index=card.sort_index)
            session.add(entry)
            if card.sort_index is None:
                unpositioned_entries.append(entry)
        for name, value in card.model_dump(exclude={"facts", "sort_index"}).items():
            setattr(entry, name, value)
    insert_entries_by_date(entries, unpositioned_entries)


def _save_facts(
    session: Session, *, user_id: str, fact_base: FactBase, update: FactBaseUpdate
) -> None:
    facts_by_id = {fact.id: fact for fact in fact_base.facts}
    next_indexes = itertools.count(fact_base.get_next_fact_index())
    for item, job_id, education_id, is_unassigned in _iterate_facts(update):
        fact = facts_by_id.get(item.id)
        if fact is None:
            sort_index = next(next_indexes) if item.sort_index is None else item.sort_index
            fact = Fact(id=item.id, user_id=user_id, source=item.source, sort_index=sort_index)
            session.add(fact)
        elif (fact.job_id, fact.education_id) != (job_id, education_id):
            fact.sort_index = next(next_indexes)
        fact.job_id = job_id
        fact.education_id = education_id
        fact.is_unassigned = is_unassigned
        fact.text = item.text
        fact.confirmed = item.confirmed and not is_unassigned
        fact.is_on_resume = item.is_on_resume


def _reorder_rows(fact_base: FactBase, *, ordered_ids: Sequence[str]) -> None:
    index_by_id = {row_id: index for index, row_id in enumerate(ordered_ids)}
    rows: list[Job | Education | Fact] = [*fact_base.jobs, *fact_base.education, *fact_base.facts]
    for row in rows:
        row.sort_index = index_by_id.get(row.id, row.sort_index)
