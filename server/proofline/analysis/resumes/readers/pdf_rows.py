"""Groups glyphs into cells, and cells into rows of text."""

import re
import unicodedata
from dataclasses import dataclass, replace
from itertools import groupby, pairwise
from statistics import median_low

from proofline.analysis.resumes.dates import is_date_only
from proofline.analysis.resumes.lines import MARKER_PATTERN, Box, Line, Span, build_line, clean_text
from proofline.analysis.resumes.readers.pdf_glyphs import Dot, Glyph

# Distances, in font sizes.
WORD_GAP = 0.13
CELL_GAP = 0.95
TAB_GAP = 1.25
BASELINE_TOLERANCE = 0.45
MAX_MARKER_DISTANCE = 2.2
MAX_LETTER_SPACING = 0.5
# TeX's older font encoding draws an accent as a separate glyph over the next letter.
COMBINING_ACCENTS = dict(
    zip("´`¨˜ˆ¸ˇ˚", "\u0301\u0300\u0308\u0303\u0302\u0327\u030c\u030a", strict=True)
)
ACCENT_PATTERN = re.compile(r"([´¨˜ˆ¸ˇ˚]|(?<=[a-z])`) ?([^\W\d])")


@dataclass
class Cell:
    """Text on one baseline without a wide gap."""

    spans: list[Span]
    left: float
    text_left: float
    right: float
    baseline: float
    size: float

    @property
    def text(self) -> str:
        return "".join(span.text for span in self.spans)


def build_cells(glyphs: list[Glyph]) -> list[Cell]:
    runs: list[list[Glyph]] = []
    space_indexes: list[set[int]] = []
    follows_space = False
    for glyph in glyphs:
        if not clean_text(glyph.text).strip():
            follows_space = follows_space or glyph.text.isspace()
            continue
        if not runs or not _is_adjacent(runs[-1][-1], glyph):
            runs.append([])
            space_indexes.append(set())
        elif follows_space:
            space_indexes[-1].add(len(runs[-1]))
        runs[-1].append(glyph)
        follows_space = False
    cells = [_build_cell(run, indexes) for run, indexes in zip(runs, space_indexes, strict=True)]
    # Shadows and faked bold draw the same text twice.
    return list(
        {(cell.text, round(cell.left), round(cell.baseline)): cell for cell in cells}.values()
    )


def _is_adjacent(previous: Glyph, glyph: Glyph) -> bool:
    size = min(previous.style.size, glyph.style.size)
    return (
        abs(glyph.baseline - previous.baseline) < BASELINE_TOLERANCE * max(size, glyph.style.size)
        and previous.left - size / 2 < glyph.left < previous.right + CELL_GAP * size
    )


def _build_cell(glyphs: list[Glyph], space_indexes: set[int]) -> Cell:
    gaps = [0.0, *(second.left - first.right for first, second in pairwise(glyphs))]
    spans: list[Span] = []
    for style, group in groupby(range(len(glyphs)), key=lambda index: glyphs[index].style):
        indexes = list(group)
        letter_gaps = [gaps[index] for index in indexes[1:] if index not in space_indexes]
        letter_spacing = median_low(letter_gaps if len(letter_gaps) > 1 else gaps)
        letter_spacing = min(max(letter_spacing, 0), MAX_LETTER_SPACING * style.size)
        word_gap = letter_spacing + WORD_GAP * style.size
        text = "".join(
            " " * (index in space_indexes or gaps[index] > word_gap) + glyphs[index].text
            for index in indexes
        )
        spans.append(Span(ACCENT_PATTERN.sub(_compose_accent, text), style))
    has_marker = len(glyphs) > 1 and MARKER_PATTERN.match("".join(span.text for span in spans))
    return Cell(
        spans,
        left=glyphs[0].left,
        text_left=glyphs[1 if has_marker else 0].left,
        right=glyphs[-1].right,
        baseline=median_low(glyph.baseline for glyph in glyphs),
        size=max(glyph.style.size for glyph in glyphs),
    )


def _compose_accent(match: re.Match[str]) -> str:
    return unicodedata.normalize("NFC", match[2].replace("ı", "i") + COMBINING_ACCENTS[match[1]])


def build_rows(cells: list[Cell], dots: list[Dot], page_index: int) -> list[Line]:
    """Return the rows of one column's `cells`, from the top down."""
    rows: list[list[Cell]] = []
    for cell in sorted(cells, key=lambda cell: cell.baseline):
        first = rows[-1][0] if rows else None
        if first and cell.baseline - first.baseline < BASELINE_TOLERANCE * max(
            min(cell.size, 14), min(first.size, 14)
        ):
            rows[-1].append(cell)
        else:
            rows.append([cell])
    lines = (
        _build_row(part, dots, page_index)
        for row in rows
        for part in _split_margin_cells(sorted(row, key=lambda cell: cell.left), dots)
    )
    return [line for line in lines if line]


def _split_margin_cells(row: list[Cell], dots: list[Dot]) -> list[list[Cell]]:
    """Separate a bullet from a date or label that shares its baseline in the left margin."""
    if len(row) > 1 and not _is_marker(row[0]) and not is_date_only(row[1].text):
        starts_bullet = MARKER_PATTERN.match(row[1].text + " ") or _find_dot(row[1], dots)
        if starts_bullet and row[1].left - row[0].right > CELL_GAP * row[0].size and len(row) <= 3:
            return [row[:1], row[1:]]
    return [row]


def _is_marker(cell: Cell) -> bool:
    return len(cell.text) == 1 and not cell.text.isdigit() and not cell.text.isupper()


def _find_dot(cell: Cell, dots: list[Dot]) -> Dot | None:
    for dot in dots:
        is_before = 0 < cell.left - dot.x < MAX_MARKER_DISTANCE * cell.size
        if is_before and 0 < cell.baseline - dot.y < 0.8 * cell.size:
            return dot
    return None


def _build_row(cells: list[Cell], dots: list[Dot], page_index: int) -> Line | None:
    left = cells[0].left
    has_marker_cell = len(cells) > 1 and _is_marker(cells[0])
    if has_marker_cell:
        cells = cells[1:]
    first = cells[0]
    spans = list(first.spans)
    for previous, cell in pairwise(cells):
        gap = (cell.left - previous.right) / max(min(cell.size, previous.size), 1)
        separator = "\t" if gap > TAB_GAP else " " if gap > WORD_GAP else ""
        spans += [Span(separator, spans[-1].style), *cell.spans]
    dot = _find_dot(first, dots)
    line = build_line(spans, is_bullet=has_marker_cell or dot is not None)
    box = Box(page_index, first.baseline, dot.x if dot else left, first.text_left, cells[-1].right)
    return replace(line, box=box) if line else None
