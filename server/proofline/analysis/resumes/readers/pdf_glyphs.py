"""Positions each glyph of a PDF page by following the page's text operators."""

import contextlib
import math
from collections import defaultdict
from dataclasses import dataclass, replace
from typing import Any

from pypdf import PageObject, mult
from pypdf.generic import ContentStream, TextStringObject

from proofline.analysis.resumes.lines import Style
from proofline.analysis.resumes.readers.pdf_fonts import PdfFont

IDENTITY_MATRIX = [1.0, 0.0, 0.0, 1.0, 0.0, 0.0]
MAX_FORM_DEPTH = 8
PATH_OPERATORS = {b"m", b"l", b"c", b"v", b"y"}
PAINT_OPERATORS = {b"f", b"f*", b"F", b"B", b"B*", b"b", b"b*", b"S", b"s"}
FILL_AND_STROKE_MODE = 2
MIN_DOT_SIZE, MAX_DOT_SIZE = 1.5, 6.0
TEXT_STATE_FIELDS = {
    b"Tc": "character_spacing",
    b"Tw": "word_spacing",
    b"Tz": "scaling_percent",
    b"TL": "leading",
    b"Tr": "render_mode",
}


@dataclass(slots=True)
class Glyph:
    """Coordinates are in points, and `baseline` grows down the page."""

    text: str
    left: float
    right: float
    baseline: float
    style: Style


@dataclass(frozen=True)
class Dot:
    """The center of a small drawn shape. Browsers draw list markers this way."""

    x: float
    y: float


@dataclass
class GraphicsState:
    matrix: list[float]
    font: PdfFont | None = None
    font_size: float = 0
    character_spacing: float = 0
    word_spacing: float = 0
    scaling_percent: float = 100
    leading: float = 0
    render_mode: float = 0


class PageInterpreter:
    """Collects the `glyphs` and `dots` of `page`. Pages of one file share `fonts`."""

    def __init__(self, page: PageObject, fonts: dict[int, PdfFont]) -> None:
        self.glyphs: list[Glyph] = []
        self.dots: list[Dot] = []
        self._fonts = fonts
        self._pdf = page.pdf
        self._state = GraphicsState(_get_rotation_matrix(page.rotation))
        self._saved_states: list[GraphicsState] = []
        self._line_matrix = IDENTITY_MATRIX
        self._line_offset = 0.0
        self._path_points: list[tuple[float, float]] = []
        self._undecoded_glyphs: dict[PdfFont, list[tuple[Glyph, int]]] = defaultdict(list)
        self._marked_contents: list[tuple[int, object]] = []
        self._replacements: list[tuple[list[Glyph], str]] = []
        if (content := page.get_contents()) is not None:
            self._run_content(content, page.get_inherited("/Resources", {}), depth=0)
        self._decode_glyphs()

    def _run_content(self, content: ContentStream, resources: Any, depth: int) -> None:  # noqa: ANN401
        for operands, operator in content.operations:
            # PDF viewers skip an operator with a missing resource or bad operands, too.
            with contextlib.suppress(LookupError, TypeError, ValueError):
                if operator == b"Tf":
                    self._set_font(resources["/Font"][operands[0]], float(operands[1]))
                elif operator == b"Do":
                    self._run_form(resources["/XObject"][operands[0]], resources, depth)
                elif operator in (b"BDC", b"BMC", b"EMC"):
                    self._run_marked_content_operator(operator, operands)
                elif operator[:1] in b"T'\"" or operator == b"BT":
                    self._run_text_operator(operator, operands)
                else:
                    self._run_graphics_operator(operator, operands)

    def _run_form(self, form: Any, resources: Any, depth: int) -> None:  # noqa: ANN401
        if form["/Subtype"] != "/Form" or depth >= MAX_FORM_DEPTH:
            return
        self._run_graphics_operator(b"q", [])
        self._run_graphics_operator(b"cm", form.get_inherited("/Matrix", IDENTITY_MATRIX))
        form_resources = form.get_inherited("/Resources", resources)
        self._run_content(ContentStream(form, self._pdf, "bytes"), form_resources, depth + 1)
        self._run_graphics_operator(b"Q", [])

    def _set_font(self, resource: Any, size: float) -> None:  # noqa: ANN401
        if id(resource) not in self._fonts:
            self._fonts[id(resource)] = PdfFont(resource)
        self._state.font, self._state.font_size = self._fonts[id(resource)], size

    def _run_marked_content_operator(self, operator: bytes, operands: list[Any]) -> None:
        """Track /ActualText, which holds the letters of a ligature or of small capitals."""
        if operator != b"EMC":
            properties = operands[-1] if isinstance(operands[-1], dict) else {}
            self._marked_contents.append((len(self.glyphs), properties.get("/ActualText")))
        elif self._marked_contents:
            start_index, actual_text = self._marked_contents.pop()
            if isinstance(actual_text, bytes):
                encoding = "utf-16" if actual_text.startswith(b"\xfe\xff") else "latin-1"
                actual_text = actual_text.decode(encoding, "ignore")
            if isinstance(actual_text, str):
                self._replacements.append((self.glyphs[start_index:], actual_text))

    def _run_graphics_operator(self, operator: bytes, operands: list[Any]) -> None:
        if operator == b"q":
            self._saved_states.append(replace(self._state))
        elif operator == b"Q" and self._saved_states:
            self._state = self._saved_states.pop()
        elif operator == b"cm":
            self._state.matrix = mult([float(value) for value in operands], self._state.matrix)
        elif operator in PATH_OPERATORS:
            self._add_path_point(operands[-2], operands[-1])
        elif operator == b"re":
            self._add_path_point(operands[0], operands[1])
            self._add_path_point(operands[0] + operands[2], operands[1] + operands[3])
        elif operator in PAINT_OPERATORS and self._path_points:
            self._paint_path()
        elif operator == b"n":
            self._path_points = []

    def _add_path_point(self, x: float, y: float) -> None:
        a, b, c, d, e, f = self._state.matrix
        self._path_points.append((a * x + c * y + e, -(b * x + d * y + f)))

    def _paint_path(self) -> None:
        xs, ys = zip(*self._path_points, strict=True)
        self._path_points = []
        if all(MIN_DOT_SIZE < max(values) - min(values) < MAX_DOT_SIZE for values in (xs, ys)):
            self.dots.append(Dot((min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2))

    def _run_text_operator(self, operator: bytes, operands: list[Any]) -> None:
        state = self._state
        if operator in TEXT_STATE_FIELDS:
            setattr(state, TEXT_STATE_FIELDS[operator], float(operands[0]))
        elif operator in (b"BT", b"Tm"):
            self._line_matrix = [float(value) for value in operands or IDENTITY_MATRIX]
            self._line_offset = 0
        elif operator in (b"Td", b"TD"):
            if operator == b"TD":
                state.leading = -float(operands[1])
            self._move_line(float(operands[0]), float(operands[1]))
        elif operator in (b"T*", b"'", b'"'):
            self._move_line(0, -state.leading)
            self._show_text(operands[-1:])
        elif operator in (b"Tj", b"TJ"):
            self._show_text(operands[0] if operator == b"TJ" else operands)

    def _move_line(self, x: float, y: float) -> None:
        self._line_matrix = mult([1, 0, 0, 1, x, y], self._line_matrix)
        self._line_offset = 0

    def _show_text(self, items: list[Any]) -> None:
        state, font = self._state, self._state.font
        if font is None:
            return
        a, b, c, d, e, f = mult(self._line_matrix, state.matrix)
        scaling = state.scaling_percent / 100
        # Writers fake a missing bold face with an outline, and a missing italic with a skew.
        is_bold = font.is_bold or state.render_mode == FILL_AND_STROKE_MODE
        is_italic = font.is_italic or abs(c) > 0.1 * abs(d)
        style = Style(is_bold, is_italic, round(abs(state.font_size) * math.hypot(a, b), 1))
        for item in items:
            if isinstance(item, int | float):
                self._line_offset -= item / 1000 * state.font_size * scaling
                continue
            data = item.original_bytes if isinstance(item, TextStringObject) else item
            for code in font.split_codes(data):
                left = e + a * self._line_offset
                advance = font.get_width(code) * state.font_size
                right = left + a * advance * scaling
                advance += state.character_spacing
                if code == ord(" ") and font.code_length == 1:
                    advance += state.word_spacing
                self._line_offset += advance * scaling
                glyph = Glyph("", left, right, -f, style)
                # Rotated text is a watermark or a margin stamp.
                if abs(b) < abs(a) / 10:
                    self.glyphs.append(glyph)
                    self._undecoded_glyphs[font].append((glyph, code))

    def _decode_glyphs(self) -> None:
        for font, glyphs in self._undecoded_glyphs.items():
            font.decode_codes(code for _, code in glyphs)
            for glyph, code in glyphs:
                glyph.text = font.get_text(code)
        for replaced_glyphs, actual_text in self._replacements:
            # Text that spans rows is left as drawn, since one glyph cannot stand for it.
            if len({glyph.baseline for glyph in replaced_glyphs}) == 1:
                first, *others = replaced_glyphs
                first.text, first.right = actual_text, replaced_glyphs[-1].right
                for glyph in others:
                    glyph.text = ""
        self.glyphs = [glyph for glyph in self.glyphs if glyph.text]


def _get_rotation_matrix(degrees: int) -> list[float]:
    cosine, sine = round(math.cos(math.radians(degrees))), round(math.sin(math.radians(degrees)))
    return [cosine, -sine, sine, cosine, 0, 0]
