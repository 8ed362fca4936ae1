"""Removes page numbers, running headers and running footers."""

import re
from collections import defaultdict
from itertools import takewhile

from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.vocabulary import split_words

PAGE_LABEL = r"\bpage \d{1,2}(?: ?(?:of|/) ?\d{1,2})?\b"
BARE_PAGE_NUMBER = r"(?:^|\t|[|–-] )[1-9](?: ?(?:of|/) ?[1-9])?(?: ?[-–])?$"
PAGE_LABEL_PATTERN = re.compile(rf"{PAGE_LABEL}(?:$|\t| [|–-])|^[1-9](?: ?(?:of|/) ?\d)?$", re.I)
EDGE_PATTERN = re.compile(rf"{BARE_PAGE_NUMBER}|^last updated|r[eé]sum[eé]$|curriculum vitae", re.I)
MAX_FURNITURE_WORD_COUNT = 14
# The name and contact details, which a running header repeats, are within these first lines.
TOP_LINE_COUNT = 4


def remove_page_furniture(lines: list[Line]) -> list[Line]:
    top_words = {word for line in lines[:TOP_LINE_COUNT] for word in split_words(line.text)}
    header_texts = _find_header_texts(lines)
    edge_indexes = _find_edge_indexes(lines, top_words)
    return [
        line
        for index, line in enumerate(lines)
        if index not in edge_indexes
        and not _is_page_label(line, top_words)
        # Pasted text has no page edges, but it repeats a running header verbatim.
        and not (index >= TOP_LINE_COUNT and line.text in header_texts and line.box is None)
    ]


def _find_header_texts(lines: list[Line]) -> set[str]:
    """Return the line with the email address and the name above it."""
    for line in lines[:TOP_LINE_COUNT]:
        if "@" in line.text:
            return {lines[0].text, line.text}
    return set()


def _is_page_label(line: Line, top_words: set[str]) -> bool:
    if line.is_bullet or len(line.text.split()) > MAX_FURNITURE_WORD_COUNT:
        return False
    return PAGE_LABEL_PATTERN.search(line.text) is not None and not _has_new_email(line, top_words)


def _has_new_email(line: Line, top_words: set[str]) -> bool:
    """Whether `line` is a footer that holds the only copy of the contact details."""
    return any(
        "@" in word and not top_words >= set(split_words(word)) for word in line.text.split()
    )


def _find_edge_indexes(lines: list[Line], top_words: set[str]) -> set[int]:
    """Return the indexes of the running text that opens or closes each page of a PDF."""
    indexes_by_page: dict[int, list[int]] = defaultdict(list)
    for index, line in enumerate(lines):
        if line.box and index >= TOP_LINE_COUNT:
            indexes_by_page[line.box.page_index].append(index)
    edges = [indexes[::-1] for indexes in indexes_by_page.values()]
    edges += [indexes for page_index, indexes in indexes_by_page.items() if page_index > 0]
    return {
        index
        for edge in edges
        for index in takewhile(lambda index: _is_running_text(lines[index], top_words), edge)
    }


def _is_running_text(line: Line, top_words: set[str]) -> bool:
    words = split_words(line.text)
    if line.is_bullet or _has_new_email(line, top_words):
        return False
    repeats_top = len(words) >= 2 and top_words.issuperset(words)
    is_label = len(words) <= MAX_FURNITURE_WORD_COUNT and EDGE_PATTERN.search(line.text) is not None
    return repeats_top or is_label or _is_page_label(line, top_words)
