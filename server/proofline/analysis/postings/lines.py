"""Split posting text, pasted or converted from HTML, into headings, list items and paragraphs."""

import re
import unicodedata
from dataclasses import dataclass
from typing import Literal

from proofline.analysis.postings.headings import (
    has_heading_length,
    is_inline_heading,
    is_label,
    is_unmarked_heading,
)

LineKind = Literal["heading", "item", "paragraph"]

_BULLET_SYMBOL = r"[•·●○◦▪▫■□◆◇❖➢➤►▶‣⁃∙✓✔✅☑→\uf000-\uf8ff]"
_BULLET = re.compile(rf"(?:(?:{_BULLET_SYMBOL}|[-–—](?!\d)|[-–—*+o>] |\(?\d{{1,2}}[.)] ) ?)+")
_HEADING_MARKER = re.compile(r"#{1,6} |(?=\*\*[^*]+\*\*:?$)")
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\xad\u200b-\u200f\u2060\ufe0f\ufeff]")
_INLINE_BULLET = re.compile(r"\s(?=[•●▪] )")
_INLINE_LIST_START = re.compile(r"(?:^|[:.] )[•●▪] ")
_INLINE_LABEL = re.compile(r"(?P<label>[^:]{3,50}):\s+(?P<rest>\S.*)")
_CONTINUATION_END = re.compile(r"(?:,|\b(?:and|or|of|in|with|to|the|an?|for|as|including))$")
_WORD = re.compile(r"[^\W\d_]+")
_MIN_WRAPPED_LINE_LENGTH = 40
# Several times the longest real posting. It bounds the work for a page that is not one.
_MAX_LINE_COUNT = 1000


@dataclass(frozen=True)
class Line:
    kind: LineKind
    text: str


def split_lines(text: str) -> list[Line]:
    lines: list[Line] = []
    for row in _join_wrapped_rows(_split_rows(text))[:_MAX_LINE_COUNT]:
        lines.extend(line for line in _classify_row(row) if _WORD.search(line.text))
    return [
        Line("heading", line.text) if _introduces_list(line, following) else line
        for line, following in zip(lines, [*lines[1:], None], strict=False)
    ]


def _split_rows(text: str) -> list[str]:
    text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text))
    return [
        " ".join(part.split())
        for row in text.splitlines()
        for part in (_INLINE_BULLET.split(row) if _INLINE_LIST_START.search(row) else [row])
    ]


def _join_wrapped_rows(rows: list[str]) -> list[str]:
    """Text copied from a PDF or an email breaks inside sentences and after bullet symbols."""
    groups: list[list[str]] = []
    previous = ""
    for row in rows:
        if _continues_row(previous, row):
            groups[-1].append(row)
        elif row:
            groups.append([row])
        previous = row
    return [" ".join(group) for group in groups]


def _continues_row(previous: str, row: str) -> bool:
    if not previous or not row or _BULLET.match(row) or _HEADING_MARKER.match(row):
        return False
    if _BULLET.fullmatch(f"{previous} "):
        return True
    if len(previous) < _MIN_WRAPPED_LINE_LENGTH or _HEADING_MARKER.match(previous):
        return False
    return bool(_CONTINUATION_END.search(previous[-12:])) or (
        row[0].islower() and previous[-1] not in ".:;"
    )


def _classify_row(row: str) -> list[Line]:
    heading_marker = _HEADING_MARKER.match(row)
    text = row[heading_marker.end() if heading_marker else 0 :].replace("**", "")
    if bullet := _BULLET.match(text):
        text = text[bullet.end() :]
        is_heading = is_label(text) and (heading_marker or text.endswith(":"))
        return [Line("heading" if is_heading else "item", text)]
    if (inline := _INLINE_LABEL.match(text)) and is_inline_heading(inline["label"]):
        return [Line("heading", inline["label"]), Line("paragraph", inline["rest"].lstrip("•-* "))]
    return [Line("heading" if heading_marker or is_unmarked_heading(text) else "paragraph", text)]


def _introduces_list(line: Line, following: Line | None) -> bool:
    is_before_list = line.kind == "paragraph" and following is not None and following.kind == "item"
    return is_before_list and (has_heading_length(line.text) or line.text.endswith(":"))
