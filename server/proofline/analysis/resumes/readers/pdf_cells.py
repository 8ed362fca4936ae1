"""Groups glyphs into words and cells."""

import re
import unicodedata
from dataclasses import dataclass
from itertools import groupby, pairwise
from statistics import median_low

from proofline.analysis.resumes.lines import (
    MARKER_PATTERN,
    SOFT_HYPHEN,
    Span,
    clean_text,
)
from proofline.analysis.resumes.readers.pdf_glyphs import Glyph

# Distances, in font sizes.
WORD_GAP = 0.13
CELL_GAP = 0.95
TAB_GAP = 1.25
BASELINE_TOLERANCE = 0.45
MAX_LETTER_SPACING = 0.5
MAX_ROW_GLYPH_COUNT = 200
# TeX's older font encoding draws an accent as a separate glyph over the next letter.
COMBINING_ACCENTS = dict(
    zip("´`¨˜ˆ¸ˇ˚˘", "\u0301\u0300\u0308\u0303\u0302\u0327\u030c\u030a\u0306", strict=True)
)
ACCENT_PATTERN = re.compile(r"([´¨˜ˆ¸ˇ˚˘]|(?<=[a-z])`) ?([^\W\d])")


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
    glyphs = _reorder_fallback_glyphs(glyphs)
    _restore_hyphens(glyphs)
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


def _reorder_fallback_glyphs(glyphs: list[Glyph]) -> list[Glyph]:
    """LibreOffice draws a glyph that the font lacks, such as '₹', after the rest of its row."""
    ordered: list[Glyph] = []
    for glyph in glyphs:
        is_behind = bool(ordered) and glyph.right <= ordered[-1].left + WORD_GAP * glyph.style.size
        ordered.insert(_find_gap_index(ordered, glyph) if is_behind else len(ordered), glyph)
    return ordered


def _find_gap_index(glyphs: list[Glyph], glyph: Glyph) -> int:
    """Return the index of the gap in the last row that `glyph` fills, or the end of `glyphs`."""
    tolerance = WORD_GAP * glyph.style.size
    for index in range(len(glyphs) - 1, max(0, len(glyphs) - MAX_ROW_GLYPH_COUNT), -1):
        before, after = glyphs[index - 1], glyphs[index]
        if abs(after.baseline - glyph.baseline) > tolerance:
            break
        starts_gap = abs(glyph.left - before.right) < tolerance and _is_adjacent(before, glyph)
        if starts_gap and glyph.left < glyph.right < after.left + tolerance:
            return index
    return len(glyphs)


def _restore_hyphens(glyphs: list[Glyph]) -> None:
    """Some fonts map their hyphen to U+00AD, which shows in that it is drawn within a row."""
    if any(
        glyph.text == SOFT_HYPHEN and glyph.left < glyph.right and _is_adjacent(glyph, next_glyph)
        for glyph, next_glyph in pairwise(glyphs)
    ):
        for glyph in glyphs:
            glyph.text = glyph.text.replace(SOFT_HYPHEN, "-")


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
    has_marker = len(glyphs) > 1 and MARKER_PATTERN.match(
        clean_text("".join(span.text for span in spans))
    )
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
