"""The confirmed facts and headings that a draft uses, copied out of the fact base."""

from functools import cached_property
from typing import Self

from pydantic import BaseModel

from proofline.facts.fact_base import FactBase
from proofline.models.drafts import Section
from proofline.models.facts import Education, Job, JobKind
from proofline.models.postings import Posting

_MAX_POSTING_TEXT_CHARACTERS = 8_000


class SnapshotEntry(BaseModel):
    """A job or an education entry."""

    id: str
    section: Section
    organization: str
    title: str
    location: str
    start_date: str | None
    end_date: str | None


class SnapshotFact(BaseModel):
    id: str
    entry_id: str | None
    text: str
    is_on_resume: bool
    is_motivation: bool = False


class Snapshot(BaseModel):
    full_name: str
    contact_items: list[str]
    company: str
    role_title: str
    keywords: list[str]
    posting_text: str
    entries: list[SnapshotEntry]
    facts: list[SnapshotFact]
    # Outlives a deletion, so that undoing the deletion brings the fact back to the draft.
    used_ids: list[str]

    @cached_property
    def entries_by_id(self) -> dict[str, SnapshotEntry]:
        return {entry.id: entry for entry in self.entries}

    @cached_property
    def facts_by_id(self) -> dict[str, SnapshotFact]:
        return {fact.id: fact for fact in self.facts}

    @cached_property
    def additional_ids(self) -> frozenset[str]:
        return frozenset(fact.id for fact in self.facts if fact.entry_id is None)

    @cached_property
    def motivation_ids(self) -> frozenset[str]:
        return frozenset(fact.id for fact in self.facts if fact.is_motivation)

    def get_section(self, entry_id: str | None) -> Section:
        return self.entries_by_id[entry_id].section if entry_id else Section.ADDITIONAL

    def restrict_to_ids(self, used_ids: list[str]) -> Self:
        """Keep the items in `used_ids`, and any entry that one of those facts has moved to."""
        id_set = set(used_ids)
        facts = [fact for fact in self.facts if fact.id in id_set]
        entry_ids = id_set | {fact.entry_id for fact in facts}
        changes = {
            "entries": [entry for entry in self.entries if entry.id in entry_ids],
            "facts": facts,
            "used_ids": used_ids,
        }
        return type(self)(**{name: getattr(self, name) for name in Snapshot.model_fields} | changes)


def build_entry(row: Job | Education) -> SnapshotEntry:
    if isinstance(row, Education):
        section, organization, title = Section.EDUCATION, row.school, row.degree
    else:
        section = Section.EXPERIENCE if row.kind == JobKind.EXPERIENCE else Section.LEADERSHIP
        organization, title = row.employer, row.title
    return SnapshotEntry(
        id=row.id,
        section=section,
        organization=organization,
        title=title,
        location=row.location,
        start_date=row.start_date,
        end_date=row.end_date,
    )


def create_snapshot(fact_base: FactBase, posting: Posting) -> Snapshot:
    """Copy the confirmed items. A fact under an unconfirmed heading is left out."""
    rows: list[Job | Education] = [*fact_base.education, *fact_base.jobs]
    entries = [build_entry(row) for row in rows if row.confirmed]
    entry_ids = {None, *(entry.id for entry in entries)}
    facts = [
        SnapshotFact(
            id=fact.id,
            entry_id=fact.job_id or fact.education_id,
            text=fact.text,
            is_on_resume=fact.is_on_resume,
        )
        for fact in fact_base.facts
        if fact.confirmed and (fact.job_id or fact.education_id) in entry_ids
    ]
    if posting.motivation:
        facts.append(
            SnapshotFact(
                id=posting.id,
                entry_id=None,
                text=posting.motivation,
                is_on_resume=False,
                is_motivation=True,
            )
        )
    profile = fact_base.profile if fact_base.profile and fact_base.profile.confirmed else None
    contact_items = [profile.city, profile.phone, profile.email, *profile.links] if profile else []
    return Snapshot(
        full_name=profile.full_name if profile else "",
        contact_items=[item for item in contact_items if item],
        company=posting.company,
        role_title=posting.title,
        keywords=posting.keywords,
        posting_text=posting.description[:_MAX_POSTING_TEXT_CHARACTERS],
        entries=entries,
        facts=facts,
        used_ids=[entry.id for entry in entries] + [fact.id for fact in facts],
    )
