"""Turns sections into the parsed resume."""

from proofline.analysis.resumes.contact import EMAIL_PATTERN, parse_contact
from proofline.analysis.resumes.entries import build_entries
from proofline.analysis.resumes.grouping import Entry
from proofline.analysis.resumes.headings import SUBHEADING_PATTERN
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.models import JobKind, ParsedEducation, ParsedJob, ParsedResume
from proofline.analysis.resumes.roles import score_education_words, score_job_words
from proofline.analysis.resumes.sections import Section
from proofline.analysis.resumes.vocabulary import (
    DEGREE_WORDS,
    SCHOOL_WORDS,
    fold_text,
    is_sentence_case,
    split_words,
    starts_with_action_verb,
)

MAX_LIST_ITEM_WORD_COUNT = 4


def assemble_resume(sections: list[Section]) -> ParsedResume:
    resume = ParsedResume()
    contact_lines: list[Line] = []
    has_experience_heading = any(section.kind == "experience" for section in sections)
    for section in sections:
        if section.kind == "experience" or section.kind == "activity":
            _add_jobs(resume, section.lines, section.kind)
        elif section.kind == "education":
            _add_education(resume, section.lines)
        elif section.kind == "additional" and not _is_contact_section(section, resume):
            _add_additional(resume, section, contact_lines)
        elif section.kind == "summary" and not has_experience_heading and _has_jobs(section.lines):
            _add_jobs(resume, section.lines, "experience")
        elif section.kind == "summary":
            contact_lines += [line for line in section.lines if _is_contact_line(line)]
            resume.other_lines += [
                line.flat_text for line in section.lines if not _is_contact_line(line)
            ]
        elif section.kind is None and section.heading:
            resume.other_lines.append(section.heading)
            _add_unknown_section(resume, section, has_experience_heading)
        elif section.kind is None and not has_experience_heading:
            contact_lines += _add_headless_jobs(resume, section.lines)
        else:
            contact_lines += section.lines
    resume.contact, unassigned_lines = parse_contact(contact_lines)
    resume.other_lines = unassigned_lines + resume.other_lines
    return resume


def _is_contact_section(section: Section, resume: ParsedResume) -> bool:
    """Whether `section` is an opening 'Personal information', and not the closing 'Personal'."""
    is_opening = not resume.jobs and not resume.education
    return is_opening and any(map(_is_contact_line, section.lines))


def _is_contact_line(line: Line) -> bool:
    return EMAIL_PATTERN.search(line.text) is not None and not is_sentence_case(line.text)


def _get_text(line: Line | None) -> str:
    return line.flat_text if line else ""


def _add_unknown_section(resume: ParsedResume, section: Section, has_experience: bool) -> None:
    entries = build_entries(section.lines, score_job_words)
    if any(entry.role and entry.organization and entry.dates for entry in entries):
        _add_jobs(resume, section.lines, "activity" if has_experience else "experience")
    else:
        resume.other_lines += [line.flat_text for line in section.lines]


def _has_jobs(lines: list[Line]) -> bool:
    # A cover letter also has a title, a company and a date, but no date range.
    entries = build_entries(lines, score_job_words)
    return any(entry.role and entry.dates and not entry.dates.is_lone_date for entry in entries)


def _add_headless_jobs(resume: ParsedResume, lines: list[Line]) -> list[Line]:
    """Add the jobs of a resume without an Experience heading. Return the lines above them."""
    start = max(
        (index + 1 for index, line in enumerate(lines) if _is_contact_line(line)), default=0
    )
    if not _has_jobs(lines[start:]):
        return lines
    _add_jobs(resume, lines[start:], "experience")
    return lines[:start]


def _add_jobs(resume: ParsedResume, lines: list[Line], kind: JobKind) -> None:
    entries = build_entries(lines, score_job_words)
    has_markers = any(line.is_bullet for entry in entries for line in entry.body)
    # Under 'Leadership', text that belongs to no entry is still a fact about the person.
    unassigned_lines = resume.additional if kind == "activity" else resume.other_lines
    for entry in entries:
        resume.other_lines += _list_unused_dates(entry) + entry.notes
        if not (entry.role or entry.organization):
            unassigned_lines += _get_header_texts(entry) + [line.flat_text for line in entry.body]
            continue
        job = ParsedJob(kind, _get_text(entry.organization), _get_text(entry.role), entry.location)
        if entry.dates:
            job.start_date, job.end_date = entry.dates.start, entry.dates.end
        entry_has_markers = any(line.is_bullet for line in entry.body)
        for line in entry.body:
            is_bullet = line.is_bullet or (
                not entry_has_markers and _is_unmarked_bullet(line, has_markers)
            )
            (job.bullets if is_bullet else resume.other_lines).append(line.flat_text)
        resume.jobs.append(job)


def _get_header_texts(entry: Entry) -> list[str]:
    """Return the dates and location of an entry that has no name."""
    return [text for text in (entry.location, entry.dates and entry.dates.text) if text]


def _list_unused_dates(entry: Entry) -> list[str]:
    """Return the ranges that are not the role's, such as the overall dates at its organization."""
    used_range = (entry.dates.start, entry.dates.end) if entry.dates else None
    return [
        ", ".join(filter(None, [_get_text(entry.organization), dates.text]))
        for dates in entry.stated_dates
        if (dates.start, dates.end) != used_range
    ]


def _is_unmarked_bullet(line: Line, section_has_markers: bool) -> bool:
    if line.text.endswith(":"):
        return False
    if starts_with_action_verb(line.text):
        return len(line.text.split()) > 2 or not SUBHEADING_PATTERN.match(line.text)
    is_label = ":" in line.text[:25]
    is_description = line.style.is_italic or section_has_markers
    return not is_label and not is_description and len(line.text.split()) > MAX_LIST_ITEM_WORD_COUNT


def _add_education(resume: ParsedResume, lines: list[Line]) -> None:
    for entry in build_entries(list(map(_remove_degree_label, lines)), score_education_words):
        resume.other_lines += _list_unused_dates(entry)
        details = entry.notes + [line.flat_text for line in entry.body]
        if not (entry.role or entry.organization):
            resume.other_lines += _get_header_texts(entry) + details
            continue
        school = _get_text(entry.organization)
        # 'The Wharton School' above 'University of Pennsylvania' is one school.
        if entry.notes and _is_school_name(details[0]):
            separator = ", " if " " in details[0] else " "
            school = separator.join(filter(None, [school, details.pop(0)]))
        education = ParsedEducation(school, _get_text(entry.role), entry.location, bullets=details)
        if entry.dates:
            education.start_date = None if entry.dates.is_lone_date else entry.dates.start
            education.end_date = entry.dates.end
        resume.education.append(education)


def _remove_degree_label(line: Line) -> Line:
    """Remove a margin label that its row repeats, as in 'BS  Rice University, BS in Physics'."""
    label, *words = line.text.split()
    is_label = fold_text(label) in DEGREE_WORDS and label in words and not line.is_bullet
    remainder = line.slice_text(len(label))
    is_school_next = score_education_words(remainder.text.partition(",")[0]) < 0
    return remainder if is_label and is_school_next else line


def _is_school_name(text: str) -> bool:
    is_name = not is_sentence_case(text) and not any(char in ":;" for char in text)
    return is_name and not SCHOOL_WORDS.isdisjoint(split_words(text))


def _add_additional(resume: ParsedResume, section: Section, contact_lines: list[Line]) -> None:
    contact_lines += [line for line in section.lines if _is_contact_line(line)]
    lines = [line for line in section.lines if not _is_contact_line(line)]
    texts = [line.flat_text for line in lines]
    is_item_list = all(
        len(text.split()) <= MAX_LIST_ITEM_WORD_COUNT and ":" not in text for text in texts
    )
    if is_item_list and len(texts) > 1:
        # One skill per row, as in a sidebar, reads as one fact under its heading.
        items = ", ".join(line.text.replace("\t", ", ") for line in lines)
        heading = section.heading.capitalize() if section.heading.isupper() else section.heading
        resume.additional.append(f"{heading}: {items}")
    else:
        resume.additional += texts
