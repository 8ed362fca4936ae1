"""Splits lines into sections at their headings."""

import re
from dataclasses import dataclass, field, replace
from statistics import median
from typing import NamedTuple

from proofline.analysis.resumes.dates import find_date_ranges, is_date_only
from proofline.analysis.resumes.headings import SUBHEADING_PATTERN, SectionKind, classify_heading
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.locations import is_location
from proofline.analysis.resumes.roles import CERTAIN_SCORE, score_job_words
from proofline.analysis.resumes.vocabulary import is_sentence_case

ENTRY_KINDS = ("experience", "education", "activity")
MAX_UNKNOWN_HEADING_WORD_COUNT = 5
LOOKAHEAD_LINE_COUNT = 8
MAX_HEADER_LINE_COUNT = 3
# Text that is copied from a PDF loses the gap between a margin label and its first row.
RUN_IN_LABEL_PATTERN = re.compile(
    r"(?:education|experience|community|personal|additional)(?= [A-Z\d])"
    r"|(?:EDUCATION|EXPERIENCE)(?= \d| [A-Z][a-z]| [A-Z]{2,} [A-Z]{2})"
)


class HeadingFormat(NamedTuple):
    size: int
    is_bold: bool
    is_uppercase: bool
    ends_with_colon: bool


@dataclass
class Section:
    """`kind` is None above the first heading, and under a heading with unknown words."""

    kind: SectionKind | None
    heading: str = ""
    heading_format: HeadingFormat | None = None
    lines: list[Line] = field(default_factory=list)


def split_sections(lines: list[Line]) -> list[Section]:
    lines = _join_wrapped_labels(lines)
    labels = [_get_label(line) for line in lines]
    formats = _find_heading_formats(labels)
    exclusive_formats = _find_exclusive_formats(lines, formats)
    sections = [Section(None)]
    for index, (line, label) in enumerate(zip(lines, labels, strict=True)):
        next_lines = lines[index + 1 : index + 1 + LOOKAHEAD_LINE_COUNT]
        if line.starts_column:
            sections.append(Section(None))
        section = sections[-1]
        kind = classify_heading(label.text)
        if kind is not None:
            is_heading = _judge_by_context(line, label, next_lines, section)
            if is_heading is None:
                is_heading = _has_heading_format(line, label, section, formats)
        else:
            is_between_entries = _is_between_entries(line, section, next_lines)
            allowed_formats = formats if is_between_entries else exclusive_formats
            is_heading = bool(section.heading) and _is_unknown_heading(line, allowed_formats)
        if not is_heading:
            section.lines.append(line)
            continue
        remainder = line.slice_text(len(label.text))
        sections.append(
            Section(
                kind,
                label.text.rstrip(":"),
                _get_format(label),
                [remainder] if remainder.text else [],
            )
        )
    return [section for section in sections if section.lines or section.kind is None]


def _get_label(line: Line) -> Line:
    """Return the part of `line` that may be a heading: its first cell."""
    run_in_label = RUN_IN_LABEL_PATTERN.match(line.text)
    if run_in_label and not classify_heading(line.text.partition("\t")[0]):
        return line.slice_text(0, run_in_label.end())
    return line.slice_text(0, len(line.text.partition("\t")[0]))


def _join_wrapped_labels(lines: list[Line]) -> list[Line]:
    """Move the second row of a margin label, such as 'Professional / Experience', to the first."""
    lines = list(lines)
    for index in range(len(lines) - 1):
        first, second = lines[index : index + 2]
        if first.text and _is_wrapped_label(first, second):
            first_label, tab, remainder = first.text.partition("\t")
            second_label = second.text.partition("\t")[0]
            styles = (first.style,) * (len(second_label) + 1) + first.styles
            text = f"{first_label} {second_label}{tab}{remainder}"
            lines[index] = replace(first, text=text, styles=styles)
            lines[index + 1] = second.slice_text(len(second_label))
    return [line for line in lines if line.text]


def _is_wrapped_label(first: Line, second: Line) -> bool:
    first_label, tab, remainder = first.text.partition("\t")
    second_label = second.text.partition("\t")[0]
    if (
        first.is_bullet
        or second.is_bullet
        or first.style != second.style
        or is_date_only(remainder)
    ):
        return False
    if not classify_heading(f"{first_label} {second_label}"):
        return False
    if first_label.isupper() != second_label.isupper() or len(first_label) <= len("MBA"):
        return False
    is_prominent = first.style.is_bold or first_label.isupper()
    return bool(tab) or (is_prominent and not classify_heading(first_label))


def _get_format(label: Line) -> HeadingFormat:
    size = round(max(style.size for style in label.styles))
    return HeadingFormat(
        size, label.style.is_bold, label.text.partition("(")[0].isupper(), label.text.endswith(":")
    )


def _find_heading_formats(labels: list[Line]) -> set[HeadingFormat]:
    """Return the formats of the first Experience heading and the first Education heading."""
    formats: dict[SectionKind | None, HeadingFormat] = {}
    for label in labels:
        if not label.is_bullet and not SUBHEADING_PATTERN.match(label.text):
            formats.setdefault(classify_heading(label.text), _get_format(label))
    return {formats[kind] for kind in ("experience", "education") if kind in formats}


def _find_exclusive_formats(lines: list[Line], formats: set[HeadingFormat]) -> set[HeadingFormat]:
    """Return the `formats` that headings do not share with employers, titles or body text."""
    body_size = median(line.style.size for line in lines)
    shared_formats: set[HeadingFormat] = set()
    opens_entries = False
    for line in lines:
        label = _get_label(line)
        kind = classify_heading(label.text)
        content = line.slice_text(len(label.text)) if kind else line
        if content.text and (opens_entries or _is_entry_header(content)):
            cells = re.finditer(r"[^\t]+", content.text)
            shared_formats.update(_get_format(content.slice_text(*cell.span())) for cell in cells)
        # An entry's header starts after its heading, and goes on after a title alone in its line.
        is_title = not line.is_bullet and "\t" not in content.text and _is_entry_header(content)
        opens_entries = (kind in ENTRY_KINDS and not content.text) or (opens_entries and is_title)
    # Without font sizes, a name in capitals looks like a heading.
    return {
        item
        for item in formats - shared_formats
        if item.size > body_size + 0.5 or (item.is_uppercase and item.size > 0)
    }


def _is_entry_header(line: Line) -> bool:
    has_dates = "\t" in line.text and bool(find_date_ranges(line.text))
    return has_dates or (len(line.text) < 60 and score_job_words(line.text) >= CERTAIN_SCORE)


def _judge_by_context(
    line: Line, label: Line, next_lines: list[Line], section: Section
) -> bool | None:
    """Whether `label` is a heading, if its neighbors in an Experience section settle that."""
    if section.kind != "experience" or not next_lines or line.is_bullet:
        return None
    next_line = next_lines[0]
    kind = classify_heading(label.text)
    remainder = line.text[len(label.text) :].strip()
    if kind not in ("education", "activity"):
        # 'Summer Internship' has dates beside it, and 'Deal Experience' has bullets below it.
        is_title = is_date_only(remainder) or is_location(remainder)
        is_in_job = kind == "experience" or _continues_with_job(next_lines)
        is_subheading = is_in_job and not remainder and next_line.is_bullet
        return False if is_title or is_subheading else None
    is_bare = not remainder and label.text[0].isupper() and label.text[-1].isalpha()
    opens_entry = not next_line.is_bullet and not is_sentence_case(next_line.text)
    is_heading = is_bare and opens_entry and section.lines and section.lines[-1].is_bullet
    return True if is_heading and not SUBHEADING_PATTERN.match(label.text) else None


def _continues_with_job(lines: list[Line]) -> bool:
    """Whether a job's header follows the bullets that open `lines`, before any other heading."""
    header_lines = [line for line in lines if not line.is_bullet][:MAX_HEADER_LINE_COUNT]
    if any(classify_heading(_get_label(line).text) or ": " in line.text for line in header_lines):
        return False
    ranges = [dates for line in header_lines for dates in find_date_ranges(line.text)]
    has_title = any(score_job_words(line.text) > 0 for line in header_lines)
    return has_title and any(not dates.is_lone_date for dates in ranges)


def _has_heading_format(
    line: Line, label: Line, section: Section, formats: set[HeadingFormat]
) -> bool:
    """Tell a heading from a job's sub-heading or a list item that uses the same words."""
    label_format = _get_format(label)
    kind = classify_heading(label.text)
    if line.is_bullet:
        return label_format in formats and label_format.is_bold and label.text.isupper()
    if label.text.endswith(".") or (section.heading and not section.lines and kind != "experience"):
        return label_format in formats and section.kind != "experience"
    if label_format in formats:
        is_prominent = label_format.is_uppercase or label_format.is_bold or label_format.size > 0
        is_in_job = section.kind == "experience"
        return is_prominent or not (is_in_job and SUBHEADING_PATTERN.match(label.text))
    if not formats or not section.heading or label_format == section.heading_format:
        return True
    is_alone = label.text == line.text and not label_format.ends_with_colon
    is_as_prominent = any(
        label_format.size >= item.size and label_format.is_bold >= item.is_bold for item in formats
    )
    if section.kind in ENTRY_KINDS:
        is_major = label_format.is_uppercase or (
            kind not in (section.kind, "activity")
            and not all(item.is_uppercase for item in formats)
        )
        return is_alone and is_as_prominent and is_major and not SUBHEADING_PATTERN.match(line.text)
    return is_alone and (is_as_prominent or label_format.is_uppercase or label_format.is_bold)


def _is_between_entries(line: Line, section: Section, next_lines: list[Line]) -> bool:
    """Whether `line`, in capitals, follows a bullet and precedes an organization in its format."""
    follows_bullet = bool(section.lines) and section.lines[-1].is_bullet
    if not (follows_bullet and next_lines and line.text.isupper()):
        return False
    if SUBHEADING_PATTERN.match(line.text):
        return False
    name, tab, details = next_lines[0].text.partition("\t")
    is_complete_name = score_job_words(name) <= 0 and score_job_words(line.text) == 0
    has_details = bool(tab) and (is_location(details) or is_date_only(details))
    is_same_format = _get_format(_get_label(next_lines[0])) == _get_format(line)
    return is_complete_name and has_details and is_same_format


def _is_unknown_heading(line: Line, formats: set[HeadingFormat]) -> bool:
    return (
        _get_format(line) in formats
        and not line.is_bullet
        and len(line.text) > 4
        and len(line.text.split()) <= MAX_UNKNOWN_HEADING_WORD_COUNT
        and not re.search(r"[\t|@\d(]|: ", line.text)
    )
