"""Reads pasted text, which may be hard-wrapped if it was copied from a PDF."""

import re
from dataclasses import replace
from itertools import pairwise

from proofline.analysis.resumes.lines import Line, Span, Style, build_line
from proofline.analysis.resumes.readers.page_furniture import remove_page_furniture
from proofline.analysis.resumes.readers.wrapping import join_text_lines

MARKDOWN_HEADING_PATTERN = re.compile(r"^#{1,6} ")
MARKDOWN_EMPHASIS_PATTERN = re.compile(r"(?<![\w*])(\*{1,2})([^\s*][^*]*)(?<=\S)\1(?![\w*])")
LONE_MARKER_PATTERN = re.compile(r"\s*[•●▪■◦\uf0a7\uf0b7]\s*")
MAX_BLANK_ROW_SHARE = 0.45


def read_text_lines(text: str) -> list[Line]:
    lines: list[Line] = []
    follows_marker = False
    rows = text.splitlines()
    # Some viewers put a blank row after every row, and then it separates nothing.
    is_double_spaced = sum(not row.strip() for row in rows) > MAX_BLANK_ROW_SHARE * len(rows)
    for previous_row, row in pairwise(["", *rows]):
        if line := build_line(_split_markdown_spans(row), is_bullet=follows_marker):
            follows_blank_row = not previous_row.strip() and not is_double_spaced
            lines.append(replace(line, follows_blank_row=follows_blank_row))
        if row.strip():
            # Some PDF viewers copy a marker and its text as separate lines.
            follows_marker = LONE_MARKER_PATTERN.fullmatch(row) is not None
    return join_text_lines(remove_page_furniture(lines))


def _split_markdown_spans(row: str) -> list[Span]:
    row = MARKDOWN_HEADING_PATTERN.sub("", row)
    spans: list[Span] = []
    index = 0
    for match in MARKDOWN_EMPHASIS_PATTERN.finditer(row):
        is_bold = match[1] == "**"
        spans += [Span(row[index : match.start()]), Span(match[2], Style(is_bold, not is_bold))]
        index = match.end()
    return [*spans, Span(row[index:])]
