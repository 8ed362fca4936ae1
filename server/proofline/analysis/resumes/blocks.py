"""Splits a section into blocks: a run of header lines and the body that follows it."""

import re
from dataclasses import dataclass, field, replace
from statistics import median_high

from proofline.analysis.resumes.dates import find_date_ranges, is_date_only
from proofline.analysis.resumes.fields import (
    Header,
    extract_unlisted_cities,
    split_description,
    split_headers,
)
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.locations import is_known_city, is_location
from proofline.analysis.resumes.roles import CERTAIN_SCORE, WordScorer
from proofline.analysis.resumes.vocabulary import is_sentence_case, starts_with_action_verb

MAX_HEADER_LENGTH = 220
# In points.
MIN_OUTDENT = 3
MAX_SENTENCE_CASE_ROLE_WORD_COUNT = 5
MAX_TITLE_WORD_COUNT = 8
LABEL_PATTERN = re.compile(r"(?P<label>[A-Za-z][\w &/'’.-]{1,40}):(?:\s|$)")
FIELD_LABEL_PATTERN = re.compile(
    r"(?:company|employer|organi[sz]ation|(?:job )?title|role|position|designation|duration|dates?"
    r"|location): ",
    re.IGNORECASE,
)
# A period after an abbreviation such as 'B.S.', 'Sr.' or 'Inc.' does not end a sentence.
SENTENCE_END_PATTERN = re.compile(r"(?<=[a-z]{4}|\d{4}|[\w.]{3}\))[.:] (?=[A-Z])")
SENTENCE_TAIL_PATTERN = re.compile(r"(?:^| )[a-z]{4,}\)?\.$")
LINK_PATTERN = re.compile(r"(?:https?://|www\.)\S+")


@dataclass
class Block:
    headers: list[Header] = field(default_factory=list)
    # Bullets, and lines of prose, in their source order.
    body: list[Line] = field(default_factory=list)


def split_blocks(lines: list[Line], score_words: WordScorer) -> list[Block]:
    blocks = [Block()]
    has_markers = any(line.is_bullet for line in lines)
    location_styles = {
        line.style
        for line in lines
        if is_location(line.text, allow_unknown_city=False)
        and (line.style.size or is_known_city(line.text.partition(",")[0]))
    }
    for source_line in _unmark_headers(lines, score_words):
        for line in _split_mixed_line(source_line, score_words):
            block = blocks[-1]
            expects_location = _expects_location(block, line.style in location_styles)
            headers = _read_headers(line, score_words, expects_location=expects_location)
            if not headers:
                block.body.append(line)
            elif (
                block.body
                and _has_only_details(headers)
                and _can_complete_header(block, headers[0])
            ):
                block.headers += headers
            elif not block.headers or _has_statement(block, has_markers):
                blocks.append(Block(headers))
            else:
                block.headers[-1].prose += block.body
                block.body = []
                block.headers += headers
    extract_unlisted_cities([header for block in blocks for header in block.headers])
    return [block for block in blocks if block.headers or block.body]


def _expects_location(block: Block, has_location_lines: bool) -> bool:
    """Whether the next line is where `block`'s location is expected: below dates or names."""
    if block.body or not block.headers:
        return False
    last = block.headers[-1]
    has_two_bare_names = len(block.headers) > 1 and not any(
        header.dates or header.location for header in block.headers[-2:]
    )
    if last.texts and not has_two_bare_names:
        return has_location_lines and last.dates is not None and last.location is None
    return len(block.headers) > 1


def _has_statement(block: Block, section_has_markers: bool) -> bool:
    """Whether `block`'s body is its work, unlike 'Listed retailer' below an employer's name."""
    may_be_description = section_has_markers and len(block.headers) == len(block.body) == 1
    return any(
        line.is_bullet or (starts_with_action_verb(line.text) and not may_be_description)
        for line in block.body
    )


def _has_only_details(headers: list[Header]) -> bool:
    return not any(header.texts for header in headers)


def _can_complete_header(block: Block, details: Header) -> bool:
    """Whether a margin cell beside the first bullets completes `block`'s header."""
    if details.dates:
        return bool(block.headers) and not any(header.dates for header in block.headers)
    return bool(block.headers)


def _split_mixed_line(line: Line, score_words: WordScorer) -> list[Line]:
    """Separate header text from body text that shares its line."""
    if label := FIELD_LABEL_PATTERN.match(line.text):
        return [line.slice_text(label.end()) if not line.is_bullet else line]
    head, tab, cell = line.text.rpartition("\t")
    if line.is_bullet:
        is_range = any(not dates.is_lone_date for dates in find_date_ranges(cell))
        if tab and ((is_date_only(cell) and is_range) or is_location(cell)):
            details = replace(line.slice_text(len(head)), is_bullet=False)
            return [line.slice_text(0, len(head)), details]
        return [line]
    if sentence_end := SENTENCE_END_PATTERN.search(line.text):
        role, prose = line.slice_text(0, sentence_end.start()), line.slice_text(sentence_end.end())
        is_role = score_words(role.text) >= CERTAIN_SCORE and not _is_prose(role, score_words)
        if is_role and (is_sentence_case(prose.text) or len(prose.text.split()) > 5):
            return [role, prose]
    return [line]


def _unmark_headers(lines: list[Line], score_words: WordScorer) -> list[Line]:
    """Clear `is_bullet` where the marker is an icon or a timeline's dot before header text."""
    lefts = [line.box.left for line in lines if line.is_bullet and line.box]
    usual_left = median_high(lefts) if lefts else 0
    unmarked_lines = []
    for index, line in enumerate(lines):
        is_outdented = line.box is not None and line.box.left < usual_left - MIN_OUTDENT
        is_near_dates = any(
            find_date_ranges(item.text) and not is_sentence_case(item.text)
            for item in lines[index : index + 4]
            if is_outdented and (item is line or not item.is_bullet)
        )
        is_header = line.is_bullet and (
            _is_bulleted_header(line, score_words)
            or (
                is_near_dates
                and not is_sentence_case(line.text)
                and not starts_with_action_verb(line.text)
            )
        )
        unmarked_lines.append(replace(line, is_bullet=False) if is_header else line)
    return unmarked_lines


def _is_bulleted_header(line: Line, score_words: WordScorer) -> bool:
    """Whether `line` is a header that the template marks like a bullet."""
    if len(line.text) > MAX_HEADER_LENGTH or is_sentence_case(line.text):
        return False
    header = split_headers(line)[0]
    if not header.texts or LINK_PATTERN.fullmatch(line.text):
        return True
    if starts_with_action_verb(line.text) and not line.style.is_bold:
        return False
    is_aligned = "\t" in line.text and bool(header.dates or header.location)
    is_role = score_words(header.texts[0].text) >= CERTAIN_SCORE
    is_range = header.dates is not None and not header.dates.is_lone_date
    return is_aligned and (line.style.is_bold or (is_role and is_range))


def _read_headers(line: Line, score_words: WordScorer, *, expects_location: bool) -> list[Header]:
    """Return the headers in `line`, or none if it is body text."""
    if line.is_bullet or len(line.text) > MAX_HEADER_LENGTH or LINK_PATTERN.fullmatch(line.text):
        return []
    headers = split_headers(line, expects_location=expects_location)
    for header in headers:
        _extract_restyled_descriptions(header)
    first_text = next((text for header in headers for text in header.texts), None)
    if first_text is None:
        return headers
    is_aligned = "\t" in line.text and any(header.dates or header.location for header in headers)
    has_range = any(header.dates and not header.dates.is_lone_date for header in headers)
    is_labelled = LABEL_PATTERN.match(line.text) and not (has_range and is_aligned)
    if is_labelled and not _is_labelled_header(line, score_words):
        return []
    is_dated = is_aligned or (has_range and len(first_text.text.split()) < 10)
    if _is_prose(first_text, score_words) and not is_dated:
        return []
    for header in headers:
        is_dated_role = header.dates and len(header.texts) == 1
        prose = [
            text
            for text in header.texts
            if _is_prose(text, score_words) and not (is_dated_role and score_words(text.text) > 0)
        ]
        header.descriptions += [text.flat_text for text in prose]
        header.texts = [text for text in header.texts if text not in prose]
    return headers


def _extract_restyled_descriptions(header: Header) -> None:
    """Keep the words of the description in 'ACME, maker of anvils' from deciding what ACME is."""
    for index, text in enumerate(header.texts):
        name, description = split_description(text)
        is_set_apart = name.text.isupper() or (
            name.style.is_bold and name.style != text.styles[-2:][0]
        )
        if description and is_set_apart and is_sentence_case(description.strip("()")):
            header.texts[index] = name
            header.descriptions.append(description)


def _is_labelled_header(line: Line, score_words: WordScorer) -> bool:
    """Whether a line such as 'Acme: Analyst, 2019 – 2020' is a header, unlike 'Tools: SQL'."""
    label, _, value = line.text.partition(":")
    has_role = max(score_words(label), score_words(value)) >= CERTAIN_SCORE
    has_range = any(not dates.is_lone_date for dates in find_date_ranges(value))
    return has_role and has_range and value.count(",") < 4 and ";" not in value


def _is_prose(text: Line, score_words: WordScorer) -> bool:
    lead = re.split(r"[,;(:]| [-–—] |[–—]", text.text, maxsplit=1)[0]
    if SENTENCE_TAIL_PATTERN.search(text.text):
        return True
    word_count = len(text.text.split())
    is_role = score_words(lead) >= CERTAIN_SCORE
    is_title = is_role and (text.style.is_bold or len(lead.split()) <= MAX_TITLE_WORD_COUNT)
    if starts_with_action_verb(lead) and word_count > 2 and not is_title:
        ends_in_lowercase = text.text.rpartition(" ")[2].islower()
        return is_sentence_case(text.text.partition(" (")[0]) or ends_in_lowercase or word_count > 8
    if is_role and score_words(lead.partition(" ")[0]) >= CERTAIN_SCORE and len(lead) < 70:
        return is_sentence_case(lead) and text.text.endswith(".") and word_count > 9
    if not is_sentence_case(lead):
        # 'Acme (a maker of anvils)' starts with a name; 'Global, fast-growing retailer' does not.
        is_name = lead.isupper() or text.style.is_bold or text.text[len(lead) :][:1] != ","
        return is_sentence_case(text.text.partition(" (")[0]) and not is_role and not is_name
    is_short = len(lead.split()) <= MAX_SENTENCE_CASE_ROLE_WORD_COUNT
    return not (is_role and is_short and " and " not in lead)
