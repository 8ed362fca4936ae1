"""Removes page numbers, running headers and running footers."""

import re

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
    return [
        line
        for index, line in enumerate(lines)
        if not _is_page_label(line)
        and not (_is_at_page_edge(lines, index) and _is_running_text(line, top_words))
    ]


def _is_page_label(line: Line) -> bool:
    is_short = len(line.text.split()) <= MAX_FURNITURE_WORD_COUNT
    return is_short and not line.is_bullet and PAGE_LABEL_PATTERN.search(line.text) is not None


def _is_at_page_edge(lines: list[Line], index: int) -> bool:
    box = lines[index].box
    if box is None or index < TOP_LINE_COUNT:
        return False
    neighbors = lines[index - 1 : index + 2]
    return index == len(lines) - 1 or any(
        line.box and line.box.page_index != box.page_index for line in neighbors
    )


def _is_running_text(line: Line, top_words: set[str]) -> bool:
    words = split_words(line.text)
    if line.is_bullet or len(words) > MAX_FURNITURE_WORD_COUNT:
        return False
    repeats_top = len(words) >= 2 and top_words.issuperset(words)
    return repeats_top or EDGE_PATTERN.search(line.text) is not None
