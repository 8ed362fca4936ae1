"""Joins a cell that wraps within its own column of a row, such as a date range in the margin."""

from itertools import pairwise

from proofline.analysis.resumes.dates import find_date_ranges, is_date_only
from proofline.analysis.resumes.headings import classify_heading
from proofline.analysis.resumes.lines import MARKER_PATTERN, Span
from proofline.analysis.resumes.locations import find_delimited_location, is_known_city, is_location
from proofline.analysis.resumes.readers.pdf_cells import TAB_GAP, Cell
from proofline.analysis.resumes.vocabulary import DEGREE_WORDS, FUNCTION_WORDS, split_words

# In points.
ALIGNMENT_TOLERANCE = 2.5
MAX_SIZE_DIFFERENCE = 2.5
# In font sizes.
MAX_LEADING = 1.7
MAX_COLUMN_GAP = 2.2
MAX_WRAPPED_ROW_COUNT = 3


def join_wrapped_cells(rows: list[list[Cell]]) -> list[list[Cell]]:
    """Move each continuation into the cell above it, and return the rows that keep a cell."""
    for index, row in enumerate(rows):
        if len(row) == 1 and not find_date_ranges(row[0].text):
            continue
        rows_below = rows[index + 1 : index + 1 + MAX_WRAPPED_ROW_COUNT]
        # Margin cells go first: a row that they leave empty has no fields of its own.
        for cell in row:
            _join_margin_cell(cell, rows_below)
        for cell, neighbor in pairwise(row):
            if cell.right - cell.left > neighbor.right - neighbor.left:
                _join_text_cell(cell, neighbor, rows_below)
    return [row for row in rows if row]


def _join_margin_cell(cell: Cell, rows_below: list[list[Cell]]) -> None:
    for row in rows_below[:2]:
        for lower in row:
            if _is_below(cell, lower, cell.baseline) and _completes_value(cell.text, lower.text):
                _append_cell(cell, lower)
                row.remove(lower)
                return


def _completes_value(text: str, next_text: str) -> bool:
    joined_text = f"{text} {next_text}"
    return (
        is_date_only(joined_text)
        or classify_heading(joined_text) is not None
        or (is_location(joined_text) and not is_location(text) and not _is_full_location(next_text))
    )


def _is_full_location(text: str) -> bool:
    return is_location(text) and "," in text and is_known_city(text.partition(",")[0])


def _join_text_cell(cell: Cell, neighbor: Cell, rows_below: list[list[Cell]]) -> None:
    if MARKER_PATTERN.match(cell.text) or classify_heading(cell.text) or is_date_only(cell.text):
        return
    last = cell
    for row in filter(None, rows_below):
        lower = row[0]
        if len(row) > 1 or not _is_below(cell, lower, last.baseline):
            return
        if MARKER_PATTERN.match(lower.text) or not _is_cut_off(last, lower, neighbor):
            return
        _append_cell(cell, lower)
        row.clear()
        last = lower


def _is_cut_off(cell: Cell, lower: Cell, neighbor: Cell) -> bool:
    """Whether `cell` ends where it does because `lower`'s first word would touch `neighbor`."""
    if cell.text.rpartition(" ")[2] in FUNCTION_WORDS or cell.text[-1] in ",|–—-":
        return True
    if find_delimited_location(cell.text) is not None or _starts_field(lower, cell):
        return False
    word_share = (len(lower.text.split(" ")[0]) + 1) / len(lower.text)
    word_right = cell.right + word_share * (lower.right - lower.left)
    is_full = word_right > neighbor.left - MAX_COLUMN_GAP * cell.size
    # A tab stop leaves less room than a column does, and nothing wraps before one.
    has_column_gap = neighbor.left - cell.right >= TAB_GAP * cell.size
    return is_full and has_column_gap and cell.spans[-1].style == lower.spans[0].style


def _starts_field(lower: Cell, cell: Cell) -> bool:
    """Whether `lower` is a degree, a dated role or other text that does not continue `cell`."""
    return (
        (cell.text.isupper() and not lower.text.isupper())
        or not DEGREE_WORDS.isdisjoint(split_words(lower.text)[:1])
        or any(not dates.is_lone_date for dates in find_date_ranges(lower.text))
    )


def _is_below(cell: Cell, lower: Cell, baseline: float) -> bool:
    offsets = (lower.left - cell.left, lower.right - cell.right)
    is_aligned = any(abs(offset) < ALIGNMENT_TOLERANCE for offset in (*offsets, sum(offsets)))
    is_same_size = abs(lower.size - cell.size) < MAX_SIZE_DIFFERENCE
    return is_aligned and is_same_size and lower.baseline - baseline < MAX_LEADING * cell.size


def _append_cell(cell: Cell, lower: Cell) -> None:
    is_compound = cell.text[-1] == "-" and cell.text[-2:-1].isalpha()
    separator = Span("" if is_compound else " ", cell.spans[-1].style)
    cell.spans += [separator, *lower.spans]
