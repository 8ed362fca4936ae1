"""Puts the cells of a table row in reading order."""

from dataclasses import replace

from proofline.analysis.resumes.dates import is_date_only
from proofline.analysis.resumes.headings import classify_heading
from proofline.analysis.resumes.lines import Line

# A cell with more lines holds content of its own, and not just dates, a location or a label.
MAX_MARGIN_LINE_COUNT = 3


def merge_row_cells(cells: list[list[Line]]) -> list[Line]:
    """Read columns with their own sections one by one; read any other row across its cells."""
    cells = [cell for cell in cells if cell]
    if len(cells) == 1:
        return cells[0]
    if sum(len(cell) > MAX_MARGIN_LINE_COUNT or _has_section(cell) for cell in cells) > 1:
        return [
            replace(line, starts_column=True) if index == 0 and _has_section(cell) else line
            for cell in cells
            for index, line in enumerate(cell)
        ]
    cells = [_join_wrapped_label(cell) for cell in cells]
    lines: list[Line] = []
    for index in range(max(map(len, cells), default=0)):
        row = [cell[index] for cell in cells if index < len(cell)]
        if plain_lines := [line for line in row if not line.is_bullet]:
            lines.append(_join_lines(plain_lines, "\t"))
        lines += [line for line in row if line.is_bullet]
    return lines


def _has_section(cell: list[Line]) -> bool:
    is_label = classify_heading(" ".join(line.text for line in cell)) is not None
    return not is_label and any(classify_heading(line.text) for line in cell[:-1])


def _join_wrapped_label(cell: list[Line]) -> list[Line]:
    """Join a cell that breaks one date range or one heading over two lines."""
    if len(cell) != 2:
        return cell
    line = _join_lines(cell, " ")
    return [line] if is_date_only(line.text) or classify_heading(line.text) else cell


def _join_lines(lines: list[Line], separator: str) -> Line:
    styles = [style for line in lines for style in (*line.styles, line.styles[-1])]
    text = separator.join(line.text for line in lines)
    return replace(lines[0], text=text, styles=tuple(styles[:-1]))
