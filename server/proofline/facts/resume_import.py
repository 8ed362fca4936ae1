"""Adds a parsed resume to the fact base as unconfirmed rows, without changing saved values."""

import itertools
import textwrap
from collections.abc import Iterable, Sequence

from sqlalchemy.orm import Session

from proofline.analysis.resumes.models import (
    ParsedContact,
    ParsedEducation,
    ParsedJob,
    ParsedResume,
)
from proofline.core.limits import MAX_LINE_CHARACTERS, MAX_NAME_CHARACTERS
from proofline.facts.fact_base import (
    Entry,
    build_fact_base_response,
    enforce_row_limits,
    insert_entries_by_date,
    load_fact_base,
)
from proofline.facts.letter_case import restore_resume_case
from proofline.facts.matching import build_comparison_key, find_difference, find_matching_entry
from proofline.facts.schemas import MAX_LINKS, ResumeDifference, ResumeImportResponse
from proofline.models.base import generate_id
from proofline.models.facts import Education, Fact, FactSource, Job, JobKind, Profile

_CONTACT_FIELDS = ("full_name", "email", "phone", "city")


def import_resume(session: Session, *, user_id: str, resume: ParsedResume) -> ResumeImportResponse:
    """Store what `resume` adds. The caller holds the user lock."""
    return _ResumeImporter(session, user_id).import_resume(restore_resume_case(resume))


class _ResumeImporter:
    def __init__(self, session: Session, user_id: str) -> None:
        self.session = session
        self.user_id = user_id
        self.saved = load_fact_base(session, user_id=user_id)
        self.saved_keys = {
            build_comparison_key(text)
            for fact in self.saved.facts
            for text in (fact.text, fact.parsed_text)
            if text
        }
        self.next_fact_indexes = itertools.count(self.saved.get_next_fact_index())
        self.new_facts: list[Fact] = []
        self.overflow_lines: list[str] = []
        self.differences: list[ResumeDifference] = []

    def import_resume(self, resume: ParsedResume) -> ResumeImportResponse:
        enforce_row_limits(
            job_count=len(resume.jobs), education_count=len(resume.education), fact_count=0
        )
        self.import_contact(resume.contact)
        new_jobs = self.import_entries(
            self.saved.jobs, [(self.build_job(job), job.bullets) for job in resume.jobs]
        )
        new_education = self.import_entries(
            self.saved.education,
            [(self.build_education(entry), entry.bullets) for entry in resume.education],
        )
        self.add_facts(self.exclude_saved_lines(resume.additional))
        other_lines = self.exclude_saved_lines([*self.overflow_lines, *resume.other_lines])
        self.add_facts(other_lines, is_unassigned=True)
        enforce_row_limits(
            job_count=len(self.saved.jobs) + len(new_jobs),
            education_count=len(self.saved.education) + len(new_education),
            fact_count=len(self.saved.facts) + len(self.new_facts),
        )

        # The models declare no relationships, so entries must be inserted before their facts.
        self.session.add_all([*new_jobs, *new_education])
        self.session.flush()
        self.session.add_all(self.new_facts)
        self.session.flush()
        return ResumeImportResponse(
            fact_base=build_fact_base_response(load_fact_base(self.session, user_id=self.user_id)),
            added_count=len(new_jobs) + len(new_education) + len(self.new_facts),
            differences=self.differences,
        )

    def import_contact(self, contact: ParsedContact) -> None:
        """Fill the empty fields of an unconfirmed profile. Any other new value is a difference."""
        profile = self.saved.profile or Profile(user_id=self.user_id, links=[])
        self.session.add(profile)
        for name in _CONTACT_FIELDS:
            value = self.limit_field(getattr(contact, name))
            saved_value = getattr(profile, name) or ""
            if not saved_value and not profile.confirmed:
                setattr(profile, name, value)
            elif value and build_comparison_key(value) != build_comparison_key(saved_value):
                self.differences.append(ResumeDifference(text=value))

        links = [link for link in contact.links if self.limit_field(link)]
        if profile.links or profile.confirmed:
            self.differences.extend(
                ResumeDifference(text=link) for link in links if link not in profile.links
            )
        else:
            profile.links = links[:MAX_LINKS]
            self.overflow_lines.extend(links[MAX_LINKS:])

    def build_job(self, job: ParsedJob) -> Job:
        return Job(
            kind=JobKind(job.kind),
            employer=self.limit_field(job.employer),
            title=self.limit_field(job.title),
            **self.build_entry_values(job),
        )

    def build_education(self, education: ParsedEducation) -> Education:
        return Education(
            school=self.limit_field(education.school),
            degree=self.limit_field(education.degree),
            **self.build_entry_values(education),
        )

    def build_entry_values(self, entry: ParsedJob | ParsedEducation) -> dict[str, str | None]:
        return {
            "id": generate_id(),
            "user_id": self.user_id,
            "location": self.limit_field(entry.location),
            "start_date": entry.start_date,
            "end_date": entry.end_date,
        }

    def limit_field(self, value: str | None) -> str:
        """Return `value` if it fits a name column. Otherwise move it to "Other lines"."""
        if value and len(value) > MAX_NAME_CHARACTERS:
            self.overflow_lines.append(value)
            return ""
        return value or ""

    def import_entries(
        self, saved_entries: Sequence[Entry], parsed_entries: Sequence[tuple[Entry, list[str]]]
    ) -> list[Entry]:
        """Add each entry's new bullets, and return the entries that match no saved entry."""
        new_entries: list[Entry] = []
        for entry, bullets in parsed_entries:
            has_saved_bullet = any(
                build_comparison_key(line) in self.saved_keys for line in bullets
            )
            match = find_matching_entry(entry, saved_entries, has_saved_bullet=has_saved_bullet)
            if match is None:
                new_entries.append(entry)
                self.add_facts(_split_long_lines(bullets), entry=entry)
                continue
            self.add_facts(self.exclude_saved_lines(bullets), entry=match)
            if difference := find_difference(entry, match):
                self.differences.append(difference)
        insert_entries_by_date(saved_entries, new_entries)
        return new_entries

    def exclude_saved_lines(self, lines: Iterable[str]) -> list[str]:
        return [
            line
            for line in _split_long_lines(lines)
            if build_comparison_key(line) not in self.saved_keys
        ]

    def add_facts(
        self,
        lines: Iterable[str],
        *,
        entry: Job | Education | None = None,
        is_unassigned: bool = False,
    ) -> None:
        self.new_facts.extend(
            Fact(
                id=generate_id(),
                user_id=self.user_id,
                job_id=entry.id if isinstance(entry, Job) else None,
                education_id=entry.id if isinstance(entry, Education) else None,
                text=line,
                parsed_text=line,
                source=FactSource.RESUME,
                is_unassigned=is_unassigned,
                sort_index=next(self.next_fact_indexes),
            )
            for line in lines
        )


def _split_long_lines(lines: Iterable[str]) -> list[str]:
    return [
        part
        for line in lines
        for part in textwrap.wrap(line, MAX_LINE_CHARACTERS, break_on_hyphens=False)
    ]
