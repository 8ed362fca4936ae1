"""The one document structure that the review screen, the PDFs and the Word export render."""

import calendar
import re
from collections import defaultdict
from datetime import date
from itertools import groupby

from proofline.analysis.lexicon import find_covered_keywords
from proofline.drafts.line_state import get_final_text, is_in_layout
from proofline.drafts.schemas import (
    DocumentEntry,
    DocumentHeader,
    DocumentRole,
    DocumentSection,
    DraftDocuments,
    LetterDocument,
    ResumeDocument,
)
from proofline.drafts.snapshot import Snapshot, SnapshotEntry
from proofline.models.applications import Layout
from proofline.models.drafts import DraftLine, Section

_CLOSING_SECTIONS = (Section.LEADERSHIP, Section.ADDITIONAL)
_SECTION_ORDERS = {
    Layout.IVY_MBA: (Section.EDUCATION, Section.EXPERIENCE, *_CLOSING_SECTIONS),
    Layout.MINIMAL: (Section.EXPERIENCE, Section.EDUCATION, *_CLOSING_SECTIONS),
    Layout.PIVOT: (
        Section.SUMMARY,
        Section.SKILLS,
        Section.EDUCATION,
        Section.EXPERIENCE,
        *_CLOSING_SECTIONS,
    ),
}
_HEADINGS = {
    Section.SUMMARY: "Summary",
    Section.SKILLS: "Relevant skills",
    Section.EDUCATION: "Education",
    Section.EXPERIENCE: "Experience",
    Section.LEADERSHIP: "Leadership",
    Section.ADDITIONAL: "Additional",
}
_NAME_SUFFIX = re.compile(r",.*|\s(?:Jr|Sr|II|III|IV)\.?$")
_FILE_NAME_WORD = re.compile(r"[^\W_]+")
_MAX_FILE_NAME_PART_CHARACTERS = 24


def build_documents(
    snapshot: Snapshot, lines: list[DraftLine], letter_date: date
) -> DraftDocuments:
    resume_lines = [line for line in lines if line.section != Section.LETTER]
    keywords_by_line = {
        line.id: find_covered_keywords(get_final_text(line) or "", snapshot.keywords)
        for line in resume_lines
    }
    titles = "\n".join(entry.title for entry in snapshot.entries)
    title_keywords = find_covered_keywords(titles, snapshot.keywords)

    def build_resume(layout: Layout) -> ResumeDocument:
        layout_lines = [line for line in resume_lines if is_in_layout(line, snapshot, layout)]
        covered = set(title_keywords).union(*(keywords_by_line[line.id] for line in layout_lines))
        return ResumeDocument(
            sections=_build_sections(snapshot, layout_lines, layout, today=letter_date),
            covered_keywords=[keyword for keyword in snapshot.keywords if keyword in covered],
            missing_keywords=[keyword for keyword in snapshot.keywords if keyword not in covered],
        )

    return DraftDocuments(
        header=DocumentHeader(full_name=snapshot.full_name, contact_items=snapshot.contact_items),
        resumes={layout: build_resume(layout) for layout in Layout},
        letter=_build_letter(snapshot, lines, letter_date),
        removal_candidate_ids=_rank_removal_candidates(snapshot, resume_lines, keywords_by_line),
        file_name_stem=build_file_name_stem(snapshot.full_name, snapshot.company),
    )


def _build_sections(
    snapshot: Snapshot, lines: list[DraftLine], layout: Layout, *, today: date
) -> list[DocumentSection]:
    line_ids: defaultdict[str, list[str]] = defaultdict(list)
    for line in lines:
        line_ids[line.entry_id or line.section].append(line.id)

    def build_entry(roles: list[SnapshotEntry]) -> DocumentEntry:
        locations = dict.fromkeys(role.location for role in roles if role.location)
        return DocumentEntry(
            organization=roles[0].organization,
            location=" / ".join(locations),
            roles=[
                DocumentRole(
                    id=role.id,
                    title=role.title,
                    dates=_format_dates(role, has_months=layout == Layout.MINIMAL, today=today),
                    line_ids=line_ids[role.id],
                )
                for role in roles
            ],
        )

    sections = []
    for section in _SECTION_ORDERS[layout]:
        section_entries = [entry for entry in snapshot.entries if entry.section == section]
        groups = groupby(section_entries, key=lambda entry: entry.organization.casefold())
        entries = [build_entry(list(roles)) for _, roles in groups]
        if entries or line_ids[section]:
            sections.append(
                DocumentSection(
                    kind=section,
                    heading=_HEADINGS[section],
                    entries=entries,
                    line_ids=line_ids[section],
                )
            )
    return sections


def _format_dates(entry: SnapshotEntry, *, has_months: bool, today: date) -> str:
    def format_date(partial_date: str) -> str:
        year, _, month = partial_date.partition("-")
        return f"{calendar.month_abbr[int(month)]} {year}" if month and has_months else year

    end = format_date(entry.end_date) if entry.end_date else None
    if entry.start_date is None:
        return end or ""
    start = format_date(entry.start_date)
    is_upcoming = end is None and entry.start_date > f"{today:%Y-%m}"
    return start if is_upcoming or start == end else f"{start} – {end or 'Present'}"


def _build_letter(snapshot: Snapshot, lines: list[DraftLine], letter_date: date) -> LetterDocument:
    paragraphs: defaultdict[int, list[str]] = defaultdict(list)
    for line in lines:
        if line.section == Section.LETTER:
            paragraphs[line.paragraph_index].append(line.id)
    return LetterDocument(
        date=f"{letter_date:%B} {letter_date.day}, {letter_date.year}",
        company=snapshot.company,
        salutation=f"Dear {snapshot.company} Recruiting Team:",
        paragraphs=[paragraphs[index] for index in sorted(paragraphs)],
        closing="Sincerely,",
        signature=snapshot.full_name,
    )


def _rank_removal_candidates(
    snapshot: Snapshot, lines: list[DraftLine], keywords_by_line: dict[str, list[str]]
) -> list[str]:
    """Order bullets by fewest keywords, then no number, then the lowest on the page."""
    entry_indexes = {entry.id: index for index, entry in enumerate(snapshot.entries)}

    def get_relevance(line: DraftLine) -> tuple[int, bool, int, int]:
        has_number = any(character.isdigit() for character in get_final_text(line) or "")
        entry_index = entry_indexes.get(line.entry_id or "", -1)
        return len(keywords_by_line[line.id]), has_number, -entry_index, -line.sort_index

    bullets = [
        line
        for line in lines
        if get_final_text(line) and is_in_layout(line, snapshot, Layout.IVY_MBA)
    ]
    return [line.id for line in sorted(bullets, key=get_relevance)]


def build_file_name_stem(full_name: str, company: str) -> str:
    names = _NAME_SUFFIX.sub("", full_name).split()
    parts = [*names[1:][-1:], *names[:1], company]
    safe_parts = [
        "-".join(_FILE_NAME_WORD.findall(re.sub("['’]", "", part)))[:_MAX_FILE_NAME_PART_CHARACTERS]
        for part in parts
    ]
    return "_".join(part.strip("-") for part in safe_parts if part) or "Proofline"
