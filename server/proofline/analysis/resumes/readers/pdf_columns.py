"""Separates a sidebar from the main column of a PDF page."""

from collections import Counter
from dataclasses import dataclass

from proofline.analysis.resumes.dates import is_date_only
from proofline.analysis.resumes.headings import classify_heading
from proofline.analysis.resumes.readers.pdf_cells import Cell

MIN_COLUMN_CELL_COUNT = 2
MIN_PAGE_SHARE = 0.4
# In points. It absorbs rounding, and markers that hang into the gutter.
GUTTER_MARGIN = 2


@dataclass(frozen=True)
class Gutter:
    x: float
    top: float
    bottom: float
    is_sidebar_left: bool

    def is_in_sidebar(self, cell: Cell) -> bool:
        is_left = cell.left < self.x
        return self.top < cell.baseline < self.bottom and is_left == self.is_sidebar_left


def find_gutter(cells: list[Cell], previous_gutter: Gutter | None) -> Gutter | None:
    """Return the empty vertical strip between two columns that each have their own sections.

    A margin of dates or of section labels is not a column: it is read row by row with its text.
    """
    if previous_gutter and not any(
        _spans_position(cell, previous_gutter.x) for cell in cells[1:-1]
    ):
        return Gutter(previous_gutter.x, -1e9, 1e9, previous_gutter.is_sidebar_left)

    left_counts = Counter(int(cell.left) for cell in cells)
    best_gutter, best_count = None, 0
    for x in sorted(left - GUTTER_MARGIN for left, count in left_counts.items() if count > 1):
        top, bottom = _find_uncrossed_range(cells, x)
        inner_cells = [cell for cell in cells if top < cell.baseline < bottom]
        left = [cell for cell in inner_cells if cell.left < x]
        right = [cell for cell in inner_cells if cell.left >= x]
        is_split = (
            len(inner_cells) > MIN_PAGE_SHARE * len(cells)
            and _is_column(left)
            and _is_column(right)
        )
        if is_split and len(inner_cells) > best_count and not _is_label_margin(left, right):
            is_sidebar_left = _count_characters(left) < _count_characters(right)
            best_gutter, best_count = Gutter(x, top, bottom, is_sidebar_left), len(inner_cells)
    return best_gutter


def _spans_position(cell: Cell, x: float) -> bool:
    return cell.left < x < cell.right


def _find_uncrossed_range(cells: list[Cell], x: float) -> tuple[float, float]:
    """Return the baselines that enclose the longest run of cells of which none crosses `x`."""
    best_range, best_count = (0.0, 0.0), 0
    top, count = -1e9, 0
    for cell in sorted(cells, key=lambda cell: cell.baseline):
        if not _spans_position(cell, x):
            count += 1
            continue
        if count > best_count:
            best_range, best_count = (top, cell.baseline - 1), count
        top, count = cell.baseline + 1, 0
    return (top, 1e9) if count > best_count else best_range


def _is_column(cells: list[Cell]) -> bool:
    cells = sorted(cells, key=lambda cell: cell.baseline)
    kinds = [classify_heading(cell.text) for cell in cells]
    heading_count = len(cells) - kinds.count(None)
    date_count = sum(is_date_only(cell.text) for cell in cells)
    if len(cells) - heading_count - date_count < MIN_COLUMN_CELL_COUNT:
        return False
    # One heading word halfway down, such as 'Tools', may be just an item in a grid of skills.
    has_sections = (
        heading_count > 1 or any(kinds[:3]) or "experience" in kinds or "education" in kinds
    )
    return has_sections or (date_count == 0 and any("@" in cell.text for cell in cells))


def _is_label_margin(left: list[Cell], right: list[Cell]) -> bool:
    """Whether `left` only labels the rows of `right`, which has no main section of its own."""
    if any(classify_heading(cell.text) in ("experience", "education") for cell in right):
        return False
    has_experience = any(classify_heading(cell.text) == "experience" for cell in left)
    return has_experience and _count_characters(left) < _count_characters(right) / 2


def _count_characters(cells: list[Cell]) -> int:
    return sum(len(cell.text) for cell in cells)
