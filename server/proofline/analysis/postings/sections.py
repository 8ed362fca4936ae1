"""Group a posting's lines under their headings."""

import re
from dataclasses import dataclass, field
from typing import Literal

from proofline.analysis.postings.lines import Line, split_lines, split_sentences
from proofline.analysis.postings.vocabulary import compile_patterns

SectionKind = Literal["required", "preferred", "duties", "boilerplate", "unknown"]

_KIND_BY_LIST: dict[str, SectionKind] = {
    "boilerplate": "boilerplate",
    "mixed": "unknown",
    "explicit_duties": "duties",
    "explicitly_required": "required",
    "preferred": "preferred",
    "required": "required",
    "duties": "duties",
}
_PATTERNS = [(compile_patterns("headings", key), kind) for key, kind in _KIND_BY_LIST.items()]
_ABOUT = re.compile(r"about\b", re.IGNORECASE)


@dataclass
class Section:
    kind: SectionKind
    heading: str
    lines: list[Line] = field(default_factory=list)


def split_sections(text: str) -> list[Section]:
    sections = [Section("unknown", "")]
    for line in split_lines(text):
        if line.kind == "heading":
            sections.append(Section(_classify_heading(line.text), line.text))
        else:
            sections[-1].lines.append(line)
    return sections


def _classify_heading(heading: str) -> SectionKind:
    # In a paragraph that ends with a colon, only the last sentence introduces the list.
    text = split_sentences(heading)[-1].strip(" :.?!-–")
    default_kind: SectionKind = "boilerplate" if _ABOUT.match(text) else "unknown"
    return next((kind for pattern, kind in _PATTERNS if pattern.search(text)), default_kind)
