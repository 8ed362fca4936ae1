"""Write a draft's document structure as a Word file."""

import re
from datetime import UTC, datetime
from io import BytesIO
from typing import Literal, NamedTuple

import docx

from proofline.drafts import word_styles as styles
from proofline.drafts.schemas import (
    DocumentEntry,
    DocumentHeader,
    DocumentSection,
    DraftDocuments,
    LetterDocument,
)
from proofline.models.applications import Layout
from proofline.models.drafts import Section

DocumentKind = Literal["resume", "letter"]

_FILE_NAME_SUFFIXES = {"resume": "Resume", "letter": "Cover_Letter"}
# A short lead-in such as "Languages:".
_LABEL = re.compile(r"[^:]{2,32}:(?= )")
# XML cannot hold most of these, and Word would print the others as tabs and line breaks.
_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\ufffe\uffff]+")


class WordFile(NamedTuple):
    name: str
    content: bytes


class Row(NamedTuple):
    """`text` in `character_style` on the left, and a location or dates on the right."""

    text: str
    character_style: str
    detail: str


def build_word_file(
    documents: DraftDocuments,
    final_texts: dict[str, str | None],
    *,
    kind: DocumentKind,
    layout: Layout,
    page_style: styles.PageStyle,
) -> WordFile:
    """`final_texts` maps each line id to the text that prints, or to None."""
    writer = WordWriter(final_texts, styles.WORD_LAYOUTS[layout], page_style)
    writer.write_header(documents.header)
    if kind == "letter":
        writer.write_letter(documents.letter)
    else:
        for section in documents.resumes[layout].sections:
            writer.write_section(section)

    base_name = f"{documents.file_name_stem}_{_FILE_NAME_SUFFIXES[kind]}"
    properties = writer.document.core_properties
    properties.title = base_name.replace("_", " ")
    properties.author = _clean_text(documents.header.full_name)
    properties.comments = ""
    properties.created = properties.modified = datetime.now(UTC)
    output = BytesIO()
    writer.document.save(output)
    return WordFile(f"{base_name}.docx", output.getvalue())


def _clean_text(text: str) -> str:
    return _CONTROL_CHARACTERS.sub(" ", text)


class WordWriter:
    def __init__(
        self,
        final_texts: dict[str, str | None],
        layout: styles.WordLayout,
        page_style: styles.PageStyle,
    ) -> None:
        self.final_texts = final_texts
        self.layout = layout
        self.document = docx.Document()
        styles.apply_styles(self.document, layout, page_style)

    def get_texts(self, line_ids: list[str]) -> list[str]:
        return [_clean_text(text) for line_id in line_ids if (text := self.final_texts[line_id])]

    def write_paragraph(self, text: str, style: str) -> None:
        if text:
            self.document.add_paragraph(_clean_text(text), style)

    def write_header(self, header: DocumentHeader) -> None:
        self.write_paragraph(header.full_name, styles.NAME_STYLE)
        self.write_paragraph(" | ".join(header.contact_items), styles.CONTACT_STYLE)

    def write_letter(self, letter: LetterDocument) -> None:
        paragraphs = [" ".join(self.get_texts(line_ids)) for line_ids in letter.paragraphs]
        opening = [letter.date, letter.company, letter.salutation]
        for text in [*opening, *paragraphs, letter.closing, letter.signature]:
            self.write_paragraph(text, styles.TEXT_STYLE)

    def write_section(self, section: DocumentSection) -> None:
        texts = self.get_texts(section.line_ids)
        if not texts and not section.entries:
            return
        self.write_paragraph(section.heading, styles.HEADING_STYLE)
        for entry in section.entries:
            self.write_entry(entry)
        if section.kind == Section.SUMMARY:
            self.write_paragraph(" ".join(texts), "Normal")
        else:
            for text in texts:
                self.write_labelled_bullet(text)

    def write_labelled_bullet(self, text: str) -> None:
        paragraph = self.document.add_paragraph(style=styles.BULLET_STYLE)
        label = _LABEL.match(text)
        if label:
            paragraph.add_run(label.group(), "Strong")
        paragraph.add_run(text[label.end() :] if label else text)

    def write_entry(self, entry: DocumentEntry) -> None:
        organization_row = Row(entry.organization, styles.ORGANIZATION_STYLE, entry.location)
        for index, role in enumerate(entry.roles):
            rows = [Row(role.title, styles.ROLE_STYLE, role.dates)]
            if len(entry.roles) == 1:
                rows = self.arrange_rows(organization_row, rows[0])
            elif index == 0:
                rows.insert(0, organization_row)
            self.write_rows(rows)
            for text in self.get_texts(role.line_ids):
                self.write_paragraph(text, styles.BULLET_STYLE)

    def arrange_rows(self, organization_row: Row, title_row: Row) -> list[Row]:
        """Return the heading of an entry with one role. It is one row if a name is missing."""
        rows = [organization_row, title_row]
        detail = " | ".join(row.detail for row in rows if row.detail)
        if self.layout.is_title_first:
            rows.reverse()
        if organization_row.text and title_row.text:
            return rows
        return [Row(organization_row.text or title_row.text, rows[0].character_style, detail)]

    def write_rows(self, rows: list[Row]) -> None:
        for index, row in enumerate(row for row in rows if row.text or row.detail):
            style = styles.ENTRY_DETAIL_STYLE if index else styles.ENTRY_STYLE
            paragraph = self.document.add_paragraph(style=style)
            paragraph.add_run(_clean_text(row.text), row.character_style)
            if row.detail:
                paragraph.add_run(f"\t{_clean_text(row.detail)}")
