"""The line of text that every reader yields, and its construction from styled spans."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import NamedTuple, Self

LIGATURES = {
    **{chr(code): unicodedata.normalize("NFKC", chr(code)) for code in range(0xFB00, 0xFB07)},
    # Calibri's ligatures, as PDFs that are printed from Word map them.
    "Ɵ": "ti",
    "Ʃ": "tt",
    "ƫ": "tti",
    "ƞ": "tf",
}
SOFT_HYPHEN = "\u00ad"
WORD_FOR_MAC_HYPHEN_PATTERN = re.compile("-\u00ad?\u2010")
# Emoji and some scripts need these between their own characters; beside ASCII they are debris.
JOINERS = "\u200c\u200d"
STRAY_JOINER_PATTERN = re.compile(rf"(?<![^\0-\x7f])[{JOINERS}]|[{JOINERS}](?![^\0-\x7f])")
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Cs", "Cn"}
TAB_LEADER_PATTERN = re.compile(r"[._…]{5,}|…{3,}")
GLYPH_MARKERS = "•‣⁃∙◦▪▫■□●○◆◇◊❖♦►▸▹▶➢➣➤✓✔✦★⋄⚫⦁⬥⬩➜➔➝➞"
# These also occur in text, so they are markers only before whitespace.
TYPED_MARKERS = r"[-–—−‐*+>»›→·§Ø¨ü]|o(?=\s+[^a-z\s])|\(?\d{1,2}[.)](?=\s+[A-Z])"
MARKER_PATTERN = re.compile(
    rf"(?:[{GLYPH_MARKERS}]\ufe0f?\s*)+|(?:{TYPED_MARKERS})\s+|[-–*·](?=[A-Z][a-z])"
)


class Style(NamedTuple):
    is_bold: bool = False
    is_italic: bool = False
    size: float = 0


class Span(NamedTuple):
    text: str
    style: Style = Style()


@dataclass(frozen=True)
class Box:
    """A line's position on a PDF page, in points. `baseline` grows down the page."""

    page_index: int
    baseline: float
    left: float
    # Where the text after a bullet's marker starts.
    text_left: float
    right: float


@dataclass(frozen=True)
class Line:
    """A row of text. A tab in `text` separates cells; `styles` has one item per character."""

    text: str
    styles: tuple[Style, ...]
    is_bullet: bool = False
    box: Box | None = None
    # The section of the preceding line ends here, as at the top of a sidebar.
    starts_column: bool = False
    # In pasted text, where it sets the row apart from the paragraph above.
    follows_blank_row: bool = False

    @property
    def style(self) -> Style:
        return self.styles[0]

    @property
    def flat_text(self) -> str:
        return self.text.replace("\t", " ").replace(SOFT_HYPHEN, "")

    def slice_text(self, start: int, end: int | None = None) -> Self:
        """Return the line's characters from `start` to `end`, without outer whitespace."""
        text = self.text[start:end]
        start += len(text) - len(text.lstrip())
        text = text.strip()
        return replace(self, text=text, styles=self.styles[start : start + len(text)])


def clean_text(text: str) -> str:
    """Expand ligatures, compose accents, unify spaces and remove invisible characters."""
    if text.isascii() and text.isprintable():
        return text
    text = WORD_FOR_MAC_HYPHEN_PATTERN.sub("-", unicodedata.normalize("NFC", text))
    text = STRAY_JOINER_PATTERN.sub("", text)
    return "".join(map(_clean_character, text))


def _clean_character(char: str) -> str:
    if char in ("\t", SOFT_HYPHEN, *JOINERS):
        return char
    if char.isspace():
        return " "
    if char == "\ufffd" or unicodedata.category(char) in INVISIBLE_CATEGORIES:
        return ""
    # Symbol fonts put their bullets, and icon fonts their icons, in the private use area.
    return "•" if unicodedata.category(char) == "Co" else LIGATURES.get(char, char)


def build_line(spans: Iterable[Span], *, is_bullet: bool = False) -> Line | None:
    """Join `spans`, removing a leading bullet marker. Return None if they hold no word."""
    cleaned_spans = [Span(clean_text(span.text), span.style) for span in spans]
    text = "".join(span.text for span in cleaned_spans)
    text = TAB_LEADER_PATTERN.sub(lambda leader: "\t" * len(leader[0]), text)
    styles = [span.style for span in cleaned_spans for _ in span.text]
    if not any(char.isalnum() for char in text):
        return None
    start = len(text) - len(text.lstrip())
    if marker := MARKER_PATTERN.match(text, start):
        start, is_bullet = marker.end(), True
    characters: list[str] = []
    character_styles: list[Style] = []
    # A soft hyphen is visible, and tells how to join the next line, only at the end of a line.
    body = text.rstrip()
    for token in re.finditer(r"\s+|[^\s\u00ad]+|\u00ad$", body[start:]):
        token_start = start + token.start()
        token_text = token[0]
        if token_text.isspace():
            if not characters or characters[-1].isspace():
                continue
            token_text = "\t" if "\t" in token_text or len(token_text) >= 3 else " "
        characters.append(token_text)
        character_styles += styles[token_start : token_start + len(token_text)]
    line = Line("".join(characters), tuple(character_styles), is_bullet).slice_text(0)
    return line if line.text else None
