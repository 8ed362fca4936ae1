"""Resolves the formatting that a DOCX paragraph or run inherits from its styles."""

from collections.abc import Iterator

from docx.oxml.ns import qn
from lxml.etree import _Element as Element

from proofline.analysis.resumes.lines import Style

DEFAULT_HALF_POINTS = "22"
MAX_INHERITANCE_DEPTH = 10
FALSE_VALUES = ("0", "false", "off")


class DocxStyles:
    def __init__(self, styles_root: Element) -> None:
        self._styles = {
            style.get(qn("w:styleId")): style for style in styles_root.iter(qn("w:style"))
        }
        default_paragraph_styles = [
            style
            for style in self._styles.values()
            if style.get(qn("w:default")) == "1" and style.get(qn("w:type")) == "paragraph"
        ]
        self._defaults = [*default_paragraph_styles, *styles_root.iter(qn("w:rPrDefault"))]

    def is_list_item(self, paragraph: Element) -> bool:
        sources = [paragraph, *self._iterate_styles(paragraph, "w:pPr", "w:pStyle")]
        return _find_value(sources, "w:pPr", "w:numPr", "w:numId") not in (None, "0")

    def is_hidden(self, run: Element) -> bool:
        return _is_enabled([run], "w:vanish")

    def get_run_style(self, run: Element, paragraph: Element) -> Style:
        sources = [
            run,
            *self._iterate_styles(run, "w:rPr", "w:rStyle"),
            *self._iterate_styles(paragraph, "w:pPr", "w:pStyle"),
            *self._defaults,
        ]
        half_points = _find_value(sources, "w:rPr", "w:sz") or ""
        size = int(half_points if half_points.isdecimal() else DEFAULT_HALF_POINTS) / 2
        return Style(_is_enabled(sources, "w:b"), _is_enabled(sources, "w:i"), size)

    def _iterate_styles(self, element: Element, *reference_path: str) -> Iterator[Element]:
        """Yield the style that `element` names at `reference_path`, then that style's ancestors."""
        style_id = _find_value([element], *reference_path)
        for _ in range(MAX_INHERITANCE_DEPTH):
            if style_id is None or (style := self._styles.get(style_id)) is None:
                return
            yield style
            style_id = _find_value([style], "w:basedOn")


def _is_enabled(sources: list[Element], tag: str) -> bool:
    return _find_value(sources, "w:rPr", tag) not in (None, *FALSE_VALUES)


def _find_value(sources: list[Element], *tags: str) -> str | None:
    """Return w:val at the path `tags` of the first source that has it, or '' if it has no value."""
    path = "/".join(map(qn, tags))
    for source in sources:
        if (element := source.find(path)) is not None:
            return element.get(qn("w:val"), "")
    return None
