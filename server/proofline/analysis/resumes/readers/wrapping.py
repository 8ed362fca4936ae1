"""Joins the rows of a wrapped bullet, paragraph or name into one line."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable
from dataclasses import replace
from itertools import pairwise

from proofline.analysis.resumes.dates import find_date_ranges, is_date_only
from proofline.analysis.resumes.headings import SUBHEADING_PATTERN, classify_heading
from proofline.analysis.resumes.lines import SOFT_HYPHEN, Line
from proofline.analysis.resumes.locations import (
    find_delimited_location,
    find_undelimited_location,
    is_location,
)
from proofline.analysis.resumes.vocabulary import (
    COMPOUND_PARTS,
    FUNCTION_WORDS,
    WORD_ENDINGS,
    is_sentence_case,
    split_words,
    starts_with_action_verb,
)

HYPHENS = "-‐‑"
SPLIT_NUMBER_PATTERN = re.compile(r"\d-\n\d")
LABEL_PATTERN = re.compile(r"[A-Z][\w &/'’-]{1,30}:(?:\s|$)")
CONTACT_PATTERN = re.compile(r"\S@\S|https?://|www\.|\.com/|\d{3}[ .-]\d{4}")
ABBREVIATION_END_PATTERN = re.compile(r", (?:D\.C|INC|LTD)\.$")
# In points.
ALIGNMENT_TOLERANCE = 2.5
SIZE_TOLERANCE = 0.6
# The items of a list in a sidebar are shorter, however little room they leave.
MIN_WRAPPED_NAME_LENGTH = 22
# Baselines further apart than this many font sizes belong to separate paragraphs.
MAX_LEADING_RATIO = 1.9
# No page fits more characters in a row, so longer rows prove that a text is not hard-wrapped.
MAX_ROW_LENGTH = 160
MIN_WRAPPED_ROW_LENGTH = 50
MAX_DATES_LENGTH = 24

# Receives the first and last row of a paragraph, and the row that may continue it.
ContinuationTest = Callable[[Line, Line, Line], bool]


def join_text_lines(rows: list[Line], *, may_be_wrapped: bool = True) -> list[Line]:
    """Join rows whose width is known only as a character count.

    Without `may_be_wrapped`, only a sentence that the author broke by hand is joined.
    """
    row_length = max((len(row.text) for row in rows if "\t" not in row.text), default=0)
    headings = _find_heading_rows(rows)
    has_wrapped_row = any(
        not row.is_bullet
        and row.text not in headings
        and _starts_in_lowercase(row)
        and (" " in row.text or len(last.text) > 0.85 * row_length)
        for last, row in pairwise(rows)
    )
    is_hard_wrapped = MIN_WRAPPED_ROW_LENGTH <= row_length <= MAX_ROW_LENGTH and (
        has_wrapped_row or any(map(_has_undelimited_dates, rows))
    )

    def is_continuation(first: Line, last: Line, row: Line) -> bool:
        if _completes_dates(last, row):
            return True
        if not _could_continue(first, last, row) or row.text in headings:
            return False
        needed_length = len(last.text) + len(row.text.split(" ")[0])
        is_full = needed_length > 0.85 * row_length and row_length <= MAX_ROW_LENGTH
        # A name in lower case, as in 'adidas Portland, OR', does not continue a row with room.
        is_located_name = not is_full and "," in row.text and _looks_like_entry_header(row)
        if (_starts_in_lowercase(row) and not is_located_name) or _ends_mid_sentence(last):
            return first.is_bullet or (is_sentence_case(last.text) and needed_length > 40)
        if row.follows_blank_row:
            return False
        is_likely = is_hard_wrapped or not row.text[0].isalpha() or row.text.endswith(".")
        return may_be_wrapped and is_full and is_likely and _continues_full_row(first, last, row)

    return _join_rows(rows, is_continuation, is_hyphenated=False)


def join_pdf_lines(rows: list[Line], *, is_hyphenated: bool) -> list[Line]:
    """Join the rows of one column. `is_hyphenated` says that the typesetter breaks words."""
    column_right = max((row.box.right for row in rows if row.box), default=0)
    # Bullets may be narrower than the column, for example beside a column of dates.
    right_by_indent: dict[int, float] = defaultdict(float)
    for row in rows:
        if row.box and "\t" not in row.text:
            indent = round(row.box.text_left)
            right_by_indent[indent] = max(right_by_indent[indent], row.box.right)
    header_lefts = {
        round(row.box.left)
        for row in rows
        if row.box and not row.is_bullet and _ends_with_dates_field(row)
    }

    def is_continuation(first: Line, last: Line, row: Line) -> bool:
        if _completes_dates(last, row):
            return True
        if not (first.box and last.box and row.box and _could_continue(first, last, row)):
            return False
        size = row.style.size
        leading = row.box.baseline - last.box.baseline
        if row.box.page_index == last.box.page_index and leading > MAX_LEADING_RATIO * size:
            return False
        is_same_style = row.style in last.styles[-2:]
        is_hanging = (
            first.is_bullet
            and abs(row.box.left - first.box.text_left) < ALIGNMENT_TOLERANCE
            and round(row.box.left) not in header_lefts
        )
        if classify_heading(row.text) and not (is_same_style and first.is_bullet):
            return False
        if _ends_mid_sentence(last):
            return first.is_bullet or is_same_style
        if _starts_in_lowercase(row):
            has_room = last.box.right < (first.box.left + column_right) / 2
            return first.is_bullet or (is_same_style and not has_room)
        word_share = (len(row.text.split(" ")[0]) + 2) / len(row.text)
        right = right_by_indent[round(first.box.text_left)] if first.is_bullet else column_right
        is_full = last.box.right + word_share * (row.box.right - row.box.left) > right - size
        is_outdented = row.box.left < first.box.left - ALIGNMENT_TOLERANCE
        if is_outdented or not is_full or abs(size - last.styles[-1].size) > SIZE_TOLERANCE:
            return False
        if is_hanging:
            return is_same_style or is_sentence_case(row.text) or not row.text[0].isalpha()
        has_hanging_indent = first.is_bullet and round(first.box.text_left) in hanging_indents
        is_possible = is_same_style and not has_hanging_indent and not classify_heading(row.text)
        return is_possible and _continues_full_row(first, last, row)

    hanging_indents = {
        round(row.box.left)
        for row in rows
        if row.box and not row.is_bullet and row.text[0].islower()
    } - header_lefts
    return _join_rows(rows, is_continuation, is_hyphenated=is_hyphenated)


def _join_rows(
    rows: list[Line], is_continuation: ContinuationTest, *, is_hyphenated: bool
) -> list[Line]:
    paragraphs: list[list[Line]] = []
    for row in rows:
        if paragraphs and is_continuation(paragraphs[-1][0], paragraphs[-1][-1], row):
            paragraphs[-1].append(row)
        else:
            paragraphs.append([row])
    document_words = {word for row in rows for word in split_words(row.text)}
    return [_merge_rows(paragraph, document_words, is_hyphenated) for paragraph in paragraphs]


def _completes_dates(last: Line, row: Line) -> bool:
    """Whether `row` is only the end of a date or a range that starts at the end of `last`."""
    if row.is_bullet or last.is_bullet or len(row.text) > MAX_DATES_LENGTH:
        return False
    text = f"{last.text} {row.text}"
    return any(
        dates.start_index < len(last.text) and dates.end_index >= len(text.rstrip(")"))
        for dates in find_date_ranges(text)
    )


def _could_continue(first: Line, last: Line, row: Line) -> bool:
    if row.is_bullet or row.starts_column or "\t" in row.text:
        return False
    if first.is_bullet:
        return True
    if SPLIT_NUMBER_PATTERN.search(f"{last.text[-2:]}\n{row.text[0]}"):
        return True
    has_contact = CONTACT_PATTERN.search(last.text) or CONTACT_PATTERN.search(row.text)
    return not has_contact and not classify_heading(last.text) and not _ends_with_date(last)


def _continues_full_row(first: Line, last: Line, row: Line) -> bool:
    """Decide for a capitalized `row` after a `last` row that had no room for its first word."""
    is_subheading = SUBHEADING_PATTERN.match(row.text) and not row.text.endswith(".")
    if is_subheading or _looks_like_entry_header(row) or LABEL_PATTERN.match(row.text):
        return False
    if not first.is_bullet and (
        len(last.text) < MIN_WRAPPED_NAME_LENGTH or _looks_like_entry_header(last)
    ):
        return False
    if last.text.endswith("."):
        is_sentence = is_sentence_case(row.text) or (row.text.endswith(".") and " the " in row.text)
        is_prose = is_sentence and is_sentence_case(last.text)
        return is_prose and not row.text.partition(" ")[0].isupper()
    return first.is_bullet or not (starts_with_action_verb(row.text) and is_sentence_case(row.text))


def _looks_like_entry_header(row: Line) -> bool:
    text = row.text
    if is_sentence_case(text) or (text.endswith(".") and not ABBREVIATION_END_PATTERN.search(text)):
        return False
    return (
        "\t" in text
        or " | " in text
        or (text.isupper() and len(text) > 7 and not any(char.isdigit() for char in text))
        or any(not dates.is_lone_date or dates.start_index == 0 for dates in find_date_ranges(text))
        or ("," in text and is_location(text))
        or find_delimited_location(text) is not None
        or find_undelimited_location(text) is not None
    )


def _find_heading_rows(rows: list[Line]) -> set[str]:
    """Return the headings in the usual letter case; in another, 'experience' ends a sentence."""
    texts = [row.text for row in rows if classify_heading(row.text) and not row.text.endswith(".")]
    cases = Counter((text.isupper(), text.islower()) for text in texts)
    usual_case = max(cases, key=cases.__getitem__, default=None)
    return {text for text in texts if text.isupper() or (False, text.islower()) == usual_case}


def _ends_with_date(row: Line) -> bool:
    return not is_sentence_case(row.text) and any(
        dates.end_index >= len(row.text) - 1 for dates in find_date_ranges(row.text)
    )


def _ends_with_dates_field(row: Line) -> bool:
    """Whether `row` is a dated header, unlike the end of a bullet such as 'in May 2021'."""
    has_range = any(not dates.is_lone_date for dates in find_date_ranges(row.text))
    return _ends_with_date(row) and (has_range or "\t" in row.text or row.text.endswith(")"))


def _has_undelimited_dates(row: Line) -> bool:
    """Whether only a space precedes `row`'s final dates, as in text that is copied from a PDF."""
    return _ends_with_dates_field(row) and any(
        re.search(r"\w $", row.text[: dates.start_index]) for dates in find_date_ranges(row.text)
    )


def _starts_in_lowercase(row: Line) -> bool:
    """Whether `row` starts with a lowercase word. A name such as 'eBay' is not one."""
    first_word = row.text.split(" ")[0]
    is_brand = first_word[1:2].isupper() and not is_sentence_case(row.text)
    is_header = row.style.is_bold and not is_sentence_case(row.text) and " " in row.text
    return first_word[0].islower() and not is_brand and not is_header


def _ends_mid_sentence(row: Line) -> bool:
    last_word = row.text.rpartition(" ")[2]
    return last_word in FUNCTION_WORDS or row.text[-1] in f",/({HYPHENS}{SOFT_HYPHEN}"


def _merge_rows(rows: list[Line], document_words: set[str], is_hyphenated: bool) -> Line:
    rows = _move_aligned_cell_to_end(rows)
    texts: list[str] = []
    styles = []
    for row, next_row in zip(rows, [*rows[1:], None], strict=True):
        text = row.text
        if next_row is None:
            text = text.removesuffix(SOFT_HYPHEN)
        elif _is_word_break(text, next_row.text, document_words, is_hyphenated):
            text = text[:-1]
        elif text[-1] not in f"{HYPHENS}/–—" or text[-2:-1] == " ":
            text += " "
        texts.append(text)
        styles += [*row.styles, row.styles[-1]][: len(text)]
    return replace(rows[0], text="".join(texts), styles=tuple(styles))


def _move_aligned_cell_to_end(rows: list[Line]) -> list[Line]:
    """Keep a right-aligned date or location on the first row from interrupting the sentence."""
    head, tab, cell = rows[0].text.rpartition("\t")
    if len(rows) == 1 or not tab or not (is_date_only(cell) or is_location(cell)):
        return rows
    cell_styles = rows[0].styles[len(head) :]
    last = replace(rows[-1], text=rows[-1].text + tab + cell, styles=rows[-1].styles + cell_styles)
    return [rows[0].slice_text(0, len(head)), *rows[1:-1], last]


def _is_word_break(text: str, next_text: str, words: set[str], is_hyphenated: bool) -> bool:
    """Whether `text` ends in automatic hyphenation, and not in the hyphen of a compound."""
    if text[-1] not in HYPHENS or not next_text[0].islower():
        return text.endswith(SOFT_HYPHEN)
    head = text[:-1].rpartition(" ")[2].lstrip("(")
    tail = re.split(r"[^\w-]", next_text, maxsplit=1)[0]
    if not head.isalpha() or head.isupper() or "-" in tail:
        return False
    head = head.lower()
    if head + tail in words or tail in WORD_ENDINGS:
        return True
    is_automatic = is_hyphenated or text[-1] == "‐"
    return is_automatic and head not in COMPOUND_PARTS and tail not in COMPOUND_PARTS
