"""Convert employer-written HTML to text that keeps headings and list items."""

import html
import re

import lxml.html
from lxml import etree
from lxml.html import HtmlElement

from proofline.core.limits import MAX_PASTED_CHARACTERS
from proofline.integrations.hiring_sites.errors import PostingUnreadableError

_HEADING_TAGS = frozenset({"h1", "h2", "h3", "h4", "h5", "h6", "dt", "summary"})
_EMPHASIS_TAGS = _HEADING_TAGS | {"b", "strong", "u"}
_BLOCK_TAGS = _HEADING_TAGS | {
    *("article", "blockquote", "br", "dd", "div", "header", "hr", "li", "main", "ol", "p"),
    *("pre", "section", "td", "th", "tr", "ul"),
}
_INVISIBLE_TAGS = frozenset({"head", "noscript", "script", "style", "svg", "template", "title"})
_BOLD_STYLE = re.compile(r"font-weight:\s*(?:bold|[6-9]00)")
_BLOCK_MARKUP = re.compile(r"<(?:br|p|li|div|h\d)\b", re.IGNORECASE)
_ESCAPED_MARKUP = re.compile(r"&(?:amp;)?lt;/?(?:br|p|li|div|h\d|span|strong)\b", re.IGNORECASE)
_MAX_HEADING_LENGTH = 120
# 5 MB of tags would hold a thread for many seconds.
_MAX_TAG_COUNT = 60_000


def parse_html(markup: str) -> HtmlElement:
    if markup.count("<") > _MAX_TAG_COUNT:
        raise PostingUnreadableError(f"markup has more than {_MAX_TAG_COUNT} tags")
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    # The prefix gives an empty or comment-only input a root element.
    return lxml.html.document_fromstring(b"<html>" + markup.encode(errors="replace"), parser=parser)


def convert_html_to_text(markup: str | None) -> str:
    markup = markup or ""
    # Greenhouse and many JSON-LD publishers entity-escape the markup, some of them twice.
    for _ in range(2):
        if _ESCAPED_MARKUP.search(markup) and not _BLOCK_MARKUP.search(markup):
            markup = html.unescape(markup)
    if not _BLOCK_MARKUP.search(markup):
        markup = markup.replace("\n", "<br>")
    return convert_element_to_text(parse_html(markup))


def convert_element_to_text(root: HtmlElement) -> str:
    """The result has the length limit of pasted text, since the same analysis reads both."""
    writer = _LineWriter()
    walker = etree.iterwalk(root, events=("start", "end"))
    for event, element in walker:
        if event == "end":
            writer.close_element(element)
            if element is not root:
                writer.write_text(element.tail)
            continue
        writer.open_element(element)
        if element.tag in _INVISIBLE_TAGS:
            walker.skip_subtree()
        else:
            writer.write_text(element.text)
    writer.end_line()
    return "\n".join(writer.lines)[:MAX_PASTED_CHARACTERS]


def join_sections(*sections: tuple[str, str | None]) -> str:
    """Join (heading, markup) pairs into one text, leaving out empty sections."""
    texts = [(heading, convert_html_to_text(markup)) for heading, markup in sections]
    blocks = (f"# {heading}\n{text}" if heading else text for heading, text in texts if text)
    return "\n".join(blocks)[:MAX_PASTED_CHARACTERS]


def collapse_whitespace(text: str | None) -> str:
    return " ".join((text or "").replace("\u200b", "").replace("\ufeff", "").split())


class _LineWriter:
    def __init__(self) -> None:
        self.lines: list[str] = []
        self._fragments: list[str] = []
        self._has_plain_text = False
        self._emphasis_depth = 0
        self._list_item_depth = 0
        self._is_item_start = False

    def open_element(self, element: HtmlElement) -> None:
        if element.tag in _BLOCK_TAGS:
            self.end_line()
        self._emphasis_depth += _is_emphasized(element)
        if element.tag == "li":
            self._list_item_depth += 1
            self._is_item_start = True

    def close_element(self, element: HtmlElement) -> None:
        if element.tag in _BLOCK_TAGS:
            self.end_line()
        self._emphasis_depth -= _is_emphasized(element)
        if element.tag == "li":
            self._list_item_depth -= 1
            self._is_item_start = False

    def write_text(self, text: str | None) -> None:
        if text:
            self._fragments.append(text)
            if not self._emphasis_depth and any(character.isalnum() for character in text):
                self._has_plain_text = True

    def end_line(self) -> None:
        text = collapse_whitespace("".join(self._fragments))
        if text:
            is_heading = not self._has_plain_text and len(text) <= _MAX_HEADING_LENGTH
            if is_heading and not self._is_item_start:
                text = f"# {text}"
            elif self._list_item_depth:
                text = f"- {text}"
            self.lines.append(text)
            self._is_item_start = False
        self._fragments = []
        self._has_plain_text = False


def _is_emphasized(element: HtmlElement) -> bool:
    return element.tag in _EMPHASIS_TAGS or bool(_BOLD_STYLE.search(element.get("style", "")))
