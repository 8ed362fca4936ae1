"""Joins the rows of a wrapped bullet, paragraph or name into one line."""

import re
from collections import defaultdict
from collections.abc import Callable
from dataclasses import replace

from proofline.analysis.resumes.dates import find_date_ranges
from proofline.analysis.resumes.headings import classify_heading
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
LABEL_PATTERN = re.compile(r"[A-Z][\w &/'’-]{1,30}:(?:\s|$)")
CONTACT_PATTERN = re.compile(r"\S@\S|https?://|www\.|\.com/|\d{3}[ .-]\d{4}")
ALIGNMENT_TOLERANCE = 2.5
# Baselines further apart than this many font sizes belong to separate paragraphs.
MAX_LEADING_RATIO = 1.9
# No page fits more characters in a row, so longer rows prove that a text is not hard-wrapped.
MAX_ROW_LENGTH = 160
MIN_WRAPPED_ROW_LENGTH = 50

# Receives the first and last row of a paragraph, and the row that may continue it.
ContinuationTest = Callable[[Line, Line, Line], bool]


def join_text_lines(rows: list[Line], *, may_be_wrapped: bool = True) -> list[Line]:
    """Join rows whose width is known only as a character count.

    Without `may_be_wrapped`, only a sentence that the author broke by hand is joined.
    """
    row_length = max((len(row.text) for row in rows if "\t" not in row.text), default=0)
    is_hard_wrapped = MIN_WRAPPED_ROW_LENGTH <= row_length <= MAX_ROW_LENGTH and any(
        _starts_in_lowercase(row) and not row.is_bullet and not _is_heading(row) and " " in row.text
        for row in rows
    )

    def is_continuation(first: Line, last: Line, row: Line) -> bool:
        if not _could_continue(first, last, row):
            return False
        needed_length = len(last.text) + len(row.text.split(" ")[0])
        if _starts_in_lowercase(row) or _ends_mid_sentence(last):
            return first.is_bullet or (is_sentence_case(last.text) and needed_length > 40)
        is_full = needed_length > 0.85 * row_length and row_length <= MAX_ROW_LENGTH
        is_likely = is_hard_wrapped or not row.text[0].isalpha() or row.text.endswith(".")
        return may_be_wrapped and is_full and is_likely and _continues_full_row(first, last, row)

    return _join_rows(rows, is_continuation, is_hyphenated=False)


def join_pdf_lines(rows: list[Line], *, is_hyphenated: bool) -> list[Line]:
    """Join the rows of one column. `is_hyphenated` says that the typesetter breaks words."""
    boxes = [row.box for row in rows if row.box]
    column_right = max((box.right for box in boxes), default=0)
    # Bullets may be narrower than the column, for example beside a column of dates.
    right_by_indent: dict[int, float] = defaultdict(float)
    for row in rows:
        if row.box and "\t" not in row.text:
            indent = round(row.box.text_left)
            right_by_indent[indent] = max(right_by_indent[indent], row.box.right)

    def is_continuation(first: Line, last: Line, row: Line) -> bool:
        if not (first.box and last.box and row.box and _could_continue(first, last, row)):
            return False
        size = max(row.styles).size
        leading = row.box.baseline - last.box.baseline
        is_same_page = row.box.page_index == last.box.page_index
        if is_same_page and not 0 < leading < MAX_LEADING_RATIO * size:
            return False
        is_aligned = abs(row.box.left - first.box.text_left) < ALIGNMENT_TOLERANCE
        is_outdented = row.box.left < first.box.left - ALIGNMENT_TOLERANCE
        text_width = row.box.right - row.box.left
        word_width = text_width * (len(row.text.split(" ")[0]) + 2) / len(row.text)
        right = right_by_indent[round(first.box.text_left)] if first.is_bullet else column_right
        is_full = last.box.right + word_width > right - size
        is_same_style = row.style in (last.styles[-1], last.styles[-2:][0])
        if _starts_in_lowercase(row) or _ends_mid_sentence(last):
            has_room = last.box.right < (first.box.left + column_right) / 2
            return first.is_bullet or (is_same_style and not has_room)
        if is_outdented or not is_full or abs(row.style.size - last.styles[-1].size) > 0.6:
            return False
        is_hanging = is_aligned and first.is_bullet and not _is_header_indent(row, header_lefts)
        return is_hanging or (is_same_style and _continues_full_row(first, last, row))

    header_lefts = {
        round(row.box.left)
        for row in rows
        if row.box and not row.is_bullet and (_is_heading(row) or _looks_like_entry_header(row))
    }
    return _join_rows(rows, is_continuation, is_hyphenated=is_hyphenated)


def _is_header_indent(row: Line, header_lefts: set[int]) -> bool:
    """Whether `row` starts where headers do, or may be one, so that its indent proves nothing."""
    is_shared_indent = row.box is not None and round(row.box.left) in header_lefts
    return is_shared_indent or row.style.is_bold or LABEL_PATTERN.match(row.text) is not None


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


def _could_continue(first: Line, last: Line, row: Line) -> bool:
    if row.is_bullet or row.starts_column or "\t" in row.text:
        return False
    if _is_heading(row):
        return row.text.islower() and _ends_mid_sentence(last)
    if first.is_bullet:
        return True
    has_contact = CONTACT_PATTERN.search(last.text) or CONTACT_PATTERN.search(row.text)
    return not has_contact and not _is_heading(last) and not _ends_with_date(last)


def _continues_full_row(first: Line, last: Line, row: Line) -> bool:
    """Decide for a capitalized `row` after a `last` row that had no room for its first word."""
    if _looks_like_entry_header(row) or LABEL_PATTERN.match(row.text):
        return False
    if not first.is_bullet and _looks_like_entry_header(last):
        return False
    if last.text.endswith("."):
        return is_sentence_case(row.text) and is_sentence_case(last.text)
    return first.is_bullet or not (starts_with_action_verb(row.text) and is_sentence_case(row.text))


def _looks_like_entry_header(row: Line) -> bool:
    text = row.text
    if is_sentence_case(text) or text.endswith("."):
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


def _is_heading(row: Line) -> bool:
    return classify_heading(row.text) is not None and not row.text.endswith(".")


def _ends_with_date(row: Line) -> bool:
    return not is_sentence_case(row.text) and any(
        dates.end_index >= len(row.text) - 1 for dates in find_date_ranges(row.text)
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
