"""Reads a DOCX's lines, including those in headers, tables, text boxes and content controls."""

from collections.abc import Iterator
from dataclasses import replace
from io import BytesIO
from zipfile import ZipFile

from docx import Document
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml.ns import qn
from lxml.etree import _Element as Element

from proofline.analysis.resumes.errors import ResumeParseError
from proofline.analysis.resumes.lines import Line, Span, build_line
from proofline.analysis.resumes.readers.docx_styles import DocxStyles
from proofline.analysis.resumes.readers.docx_tables import merge_row_cells
from proofline.analysis.resumes.readers.page_furniture import remove_page_furniture
from proofline.analysis.resumes.readers.wrapping import join_text_lines

MAX_UNZIPPED_BYTES = 50 * 1024 * 1024
PARAGRAPH, TABLE, ROW, CELL, RUN = map(qn, ("w:p", "w:tbl", "w:tr", "w:tc", "w:r"))
TEXT, TEXT_BOX = qn("w:t"), qn("w:txbxContent")
SKIPPED_TAGS = {
    qn("w:del"),
    qn("w:moveFrom"),
    # Word stores each text box twice; this is the copy for older versions.
    "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback",
}
CHARACTERS_BY_TAG = {
    qn("w:tab"): "\t",
    qn("w:ptab"): "\t",
    qn("w:br"): "\n",
    qn("w:cr"): "\n",
    qn("w:noBreakHyphen"): "-",
    qn("w:sym"): "•",
}


def read_docx_lines(content: bytes) -> list[Line]:
    try:
        _check_archive(content)
        document = Document(BytesIO(content))
    except ResumeParseError:
        raise
    except Exception as error:
        # zipfile, zlib, lxml and python-docx each have their own exceptions for malformed input.
        raise ResumeParseError("damaged_file") from error
    styles = DocxStyles(document.styles.element)

    def read_parts(relationship_type: str) -> list[Line]:
        """Return the distinct lines of the headers or footers, which sections often repeat."""
        relationships = document.part.rels.values()
        parts = [item.target_part for item in relationships if item.reltype == relationship_type]
        lines = [line for part in parts for line in _read_blocks(part.element, styles)]
        return list({line.text: line for line in lines}.values())

    body_lines = join_text_lines(_read_blocks(document.element.body, styles), may_be_wrapped=False)
    footer_lines = [
        replace(line, starts_column=True) for line in read_parts(RELATIONSHIP_TYPE.FOOTER)
    ]
    return remove_page_furniture(
        [*read_parts(RELATIONSHIP_TYPE.HEADER), *body_lines, *footer_lines]
    )


def _check_archive(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        # zipfile returns no more than an entry's declared size, so the declared total is a bound.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
            raise ResumeParseError("unzipped_too_large")
        if not any(name.startswith("word/") for name in archive.namelist()):
            raise ResumeParseError("unsupported_format")


def _find_outermost(parent: Element, *tags: str) -> Iterator[Element]:
    """Yield the descendants with `tags`, looking through content controls, links and revisions."""
    for child in parent:
        if child.tag in tags:
            yield child
        elif child.tag not in SKIPPED_TAGS:
            yield from _find_outermost(child, *tags)


def _read_blocks(container: Element, styles: DocxStyles) -> list[Line]:
    lines: list[Line] = []
    for block in _find_outermost(container, PARAGRAPH, TABLE):
        if block.tag == PARAGRAPH:
            text_boxes = [_read_blocks(box, styles) for box in _find_outermost(block, TEXT_BOX)]
            lines += merge_row_cells(text_boxes) + _read_paragraph(block, styles)
            continue
        for row in _find_outermost(block, ROW):
            cells = [_read_blocks(cell, styles) for cell in _find_outermost(row, CELL)]
            lines += merge_row_cells(cells)
    return lines


def _read_paragraph(paragraph: Element, styles: DocxStyles) -> list[Line]:
    rows: list[list[Span]] = [[]]
    for run in _find_outermost(paragraph, RUN):
        if styles.is_hidden(run):
            continue
        style = styles.get_run_style(run, paragraph)
        first_text, *next_texts = "".join(map(_get_child_text, run)).split("\n")
        rows[-1].append(Span(first_text, style))
        rows += [[Span(text, style)] for text in next_texts]
    is_list_item = styles.is_list_item(paragraph)
    lines = (build_line(row, is_bullet=is_list_item and row is rows[0]) for row in rows)
    return [line for line in lines if line]


def _get_child_text(child: Element) -> str:
    return (child.text or "") if child.tag == TEXT else CHARACTERS_BY_TAG.get(str(child.tag), "")
