"""Groups the cells of one column into rows of text."""

from dataclasses import replace
from itertools import pairwise

from proofline.analysis.resumes.dates import is_date_only
from proofline.analysis.resumes.headings import classify_heading
from proofline.analysis.resumes.lines import MARKER_PATTERN, Box, Line, Span, build_line
from proofline.analysis.resumes.readers.pdf_cells import (
    BASELINE_TOLERANCE,
    CELL_GAP,
    TAB_GAP,
    WORD_GAP,
    Cell,
)
from proofline.analysis.resumes.readers.pdf_glyphs import Dot
from proofline.analysis.resumes.readers.pdf_wrapped_cells import join_wrapped_cells

# In font sizes.
MAX_MARKER_DISTANCE = 2.2
# In points. A large name would otherwise absorb the contact rows beside it.
MAX_ROW_FONT_SIZE = 14


def build_rows(cells: list[Cell], dots: list[Dot], page_index: int) -> list[Line]:
    """Return the rows of one column's `cells`, from the top down."""
    rows: list[list[Cell]] = []
    for cell in sorted(cells, key=lambda cell: cell.baseline):
        if rows and _shares_row(rows[-1][0], cell):
            rows[-1].append(cell)
        else:
            rows.append([cell])
    rows = join_wrapped_cells([sorted(row, key=lambda cell: cell.left) for row in rows])
    parts = [part for row in rows for part in _split_margin_cells(row, dots)]
    return [line for part in parts if (line := _build_row(part, dots, page_index))]


def _shares_row(first: Cell, cell: Cell) -> bool:
    size = min(max(first.size, cell.size), MAX_ROW_FONT_SIZE)
    return cell.baseline - first.baseline < BASELINE_TOLERANCE * size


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
        is_label = previous is first and classify_heading(first.text) and first.right < cell.left
        separator = "\t" if gap > TAB_GAP or is_label else " " if abs(gap) > WORD_GAP else ""
        spans += [Span(separator, spans[-1].style), *cell.spans]
    dot = _find_dot(first, dots)
    line = build_line(spans, is_bullet=has_marker_cell or dot is not None)
    box = Box(page_index, first.baseline, dot.x if dot else left, first.text_left, cells[-1].right)
    return replace(line, box=box) if line else None
