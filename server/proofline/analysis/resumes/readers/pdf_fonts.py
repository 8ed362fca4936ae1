"""The text, width and style of a PDF font's character codes."""

import contextlib
import re
import unicodedata
from collections.abc import Iterable
from typing import Any

from pypdf import PageObject
from pypdf.generic import (
    ArrayObject,
    ByteStringObject,
    ContentStream,
    DictionaryObject,
    NameObject,
    NumberObject,
)

BOLD_NAME_PATTERN = re.compile(r"bold|black|heavy|demi|medi(?!um)|cmbx|sfbx|cmb\d|-bd|TB$", re.I)
ITALIC_NAME_PATTERN = re.compile(r"ital|obli|cmti|cmsl|sfti|(?-i:It\b)", re.I)
ICON_NAME_PATTERN = re.compile(r"awesome|icon|marvosym|materialsymbols", re.I)
DINGBAT_NAME_PATTERN = re.compile(r"wingding|webding|dingbat", re.I)
MIN_BOLD_WEIGHT = 600
MAX_CODE = 0xFFFF
# The 14 standard fonts may omit their widths. These approximate Helvetica's, in font sizes.
NARROW_CHARACTERS = " !'(),-./:;I[]fijlrt|"
NARROW_WIDTH, LOWERCASE_WIDTH, WIDE_WIDTH = 0.27, 0.55, 0.74
TIMES_WIDTH_RATIO = 0.9


class PdfFont:
    def __init__(self, resource: DictionaryObject) -> None:
        self._resource = resource
        self.code_length = 2 if resource.get("/Subtype") == "/Type0" else 1
        font: Any = resource
        if self.code_length == 2:
            font = font["/DescendantFonts"][0].get_object()
        descriptor = _get_value(font, "/FontDescriptor", {})
        self._name = str(_get_value(font, "/BaseFont", _get_value(descriptor, "/FontName", "")))
        self.is_bold = (
            BOLD_NAME_PATTERN.search(self._name) is not None
            or _get_value(descriptor, "/FontWeight", 0) >= MIN_BOLD_WEIGHT
        )
        self.is_italic = ITALIC_NAME_PATTERN.search(self._name) is not None
        self._unit = float(_get_value(font, "/FontMatrix", [0.001])[0])
        self._widths = _read_composite_widths(font) if self.code_length == 2 else _read_widths(font)
        self._default_width = _get_value(font, "/DW", 1000) if self.code_length == 2 else None
        self._texts: dict[int, str] = {}

    def split_codes(self, data: bytes) -> list[int]:
        step = self.code_length
        return [int.from_bytes(data[index : index + step]) for index in range(0, len(data), step)]

    def get_width(self, code: int) -> float:
        """Return the advance of `code`, in font sizes."""
        width = self._widths.get(code, self._default_width)
        if width is not None:
            return float(width) * self._unit
        if "Courier" in self._name:
            return 0.6
        character = chr(code)
        if character in NARROW_CHARACTERS:
            return NARROW_WIDTH
        estimate = WIDE_WIDTH if character.isupper() or character in "mw" else LOWERCASE_WIDTH
        return estimate * (TIMES_WIDTH_RATIO if "Times" in self._name else 1)

    def get_text(self, code: int) -> str:
        """Return the text of a `code` that was passed to `decode_codes`."""
        return self._texts[code]

    def decode_codes(self, codes: Iterable[int]) -> None:
        """Look up the text of `codes`.

        pypdf decodes only whole pages and merges neighboring strings, which loses the gaps
        between cells. So each code is extracted from a probe page, as a text object of its own.
        """
        new_codes = sorted(set(codes) - self._texts.keys())
        font_name = NameObject("/Probe")
        content = ContentStream(None, None)
        content.operations = [([font_name, NumberObject(1)], b"Tf")]
        for code in new_codes:
            string = ByteStringObject(code.to_bytes(self.code_length))
            content.operations += [([], b"BT"), ([string], b"Tj"), ([], b"ET")]
        page = PageObject()
        page[NameObject("/Contents")] = content
        page[NameObject("/Resources")] = DictionaryObject(
            {NameObject("/Font"): DictionaryObject({font_name: self._resource})}
        )
        texts = [""]

        def start_text(operator: bytes, *_: object) -> None:
            if operator == b"Tj":
                texts.append("")

        def add_text(text: str, *_: object) -> None:
            texts[-1] += text

        page.extract_text(visitor_operand_before=start_text, visitor_text=add_text)
        for code, text in zip(new_codes, texts[1:], strict=True):
            self._texts[code] = self._replace_symbol(text.strip() or text)

    def _replace_symbol(self, text: str) -> str:
        if ICON_NAME_PATTERN.search(self._name):
            return " "
        is_dingbat = DINGBAT_NAME_PATTERN.search(self._name) and not text.isspace()
        if is_dingbat:
            return "•"
        return _resolve_glyph_name(text[1:]) if len(text) > 1 and text[0] == "/" else text


def _resolve_glyph_name(name: str) -> str:
    """Return the text of a variant that pypdf leaves as its name, such as 'f_i' or 'two.lnum'."""
    characters = []
    for part in name.partition(".")[0].split("_"):
        if len(part) == 1:
            characters.append(part)
        for unicode_name in (f"DIGIT {part}", part):
            with contextlib.suppress(KeyError):
                characters.append(unicodedata.lookup(unicode_name))
    return "".join(characters)


def _get_value(dictionary: Any, key: str, default: Any) -> Any:  # noqa: ANN401
    # Unlike indexing, DictionaryObject.get does not resolve an indirect reference.
    return dictionary[key] if key in dictionary else default


def _read_widths(font: DictionaryObject) -> dict[int, float]:
    widths = _get_value(font, "/Widths", [])
    first_code = int(_get_value(font, "/FirstChar", 0))
    return {code: width.get_object() for code, width in enumerate(widths, first_code)}


def _read_composite_widths(font: DictionaryObject) -> dict[int, float]:
    """Read /W, whose items are `first [width ...]` or `first last width`."""
    widths: dict[int, float] = {}
    items = (item.get_object() for item in _get_value(font, "/W", []))
    for first_code, second_item in zip(items, items, strict=False):
        if isinstance(second_item, ArrayObject):
            widths.update(enumerate((width.get_object() for width in second_item), int(first_code)))
        else:
            codes = range(max(0, int(first_code)), min(int(second_item), MAX_CODE) + 1)
            widths.update(dict.fromkeys(codes, next(items, 0)))
    return widths
