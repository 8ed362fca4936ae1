"""Group a posting's lines under their headings."""

from dataclasses import dataclass, field

from proofline.analysis.postings.headings import SectionKind, classify_heading
from proofline.analysis.postings.lines import Line, split_lines


@dataclass
class Section:
    kind: SectionKind
    heading: str
    lines: list[Line] = field(default_factory=list)


def split_sections(text: str) -> list[Section]:
    sections = [Section("unknown", "")]
    for line in split_lines(text):
        if line.kind == "heading":
            sections.append(Section(classify_heading(line.text), line.text))
        else:
            sections[-1].lines.append(line)
    return sections
