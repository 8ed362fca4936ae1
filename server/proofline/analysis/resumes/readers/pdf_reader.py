"""Reads a PDF's lines in reading order: the main column of every page, then the sidebars."""

import logging
import re
from dataclasses import replace
from io import BytesIO

from pypdf import PasswordType, PdfReader

from proofline.analysis.resumes.errors import ResumeParseError
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.readers.page_furniture import remove_page_furniture
from proofline.analysis.resumes.readers.pdf_cells import build_cells
from proofline.analysis.resumes.readers.pdf_columns import Gutter, find_gutter
from proofline.analysis.resumes.readers.pdf_fonts import PdfFont
from proofline.analysis.resumes.readers.pdf_glyphs import PageInterpreter
from proofline.analysis.resumes.readers.pdf_rows import build_rows
from proofline.analysis.resumes.readers.wrapping import join_pdf_lines

MAX_PAGE_COUNT = 10
# A scan may carry a few words of real text, such as the scanner app's stamp.
MIN_LETTER_COUNT = 40
HYPHENATING_WRITER_PATTERN = re.compile(r"TeX|dvipdf|Typst")

# pypdf's warnings quote the file's content, which must not reach a log.
logging.getLogger("pypdf").setLevel(logging.CRITICAL)


def read_pdf_lines(content: bytes) -> list[Line]:
    try:
        pages, is_hyphenated = _interpret_pages(content)
    except ResumeParseError:
        raise
    except Exception as error:
        # On malformed input pypdf raises built-in exceptions as well as its own.
        raise ResumeParseError("damaged_file") from error
    if sum(glyph.text.isalpha() for page in pages for glyph in page.glyphs) < MIN_LETTER_COUNT:
        raise ResumeParseError("no_text_layer")
    main_rows: list[Line] = []
    sidebar_rows: list[Line] = []
    gutter: Gutter | None = None
    for page_index, page in enumerate(pages):
        cells = build_cells(page.glyphs)
        gutter = find_gutter(cells, gutter)
        main_cells = [cell for cell in cells if not (gutter and gutter.is_in_sidebar(cell))]
        sidebar_cells = [cell for cell in cells if gutter and gutter.is_in_sidebar(cell)]
        main_rows += build_rows(main_cells, page.dots, page_index)
        sidebar_rows += build_rows(sidebar_cells, page.dots, page_index)
    if sidebar_rows:
        sidebar_rows[0] = replace(sidebar_rows[0], starts_column=True)
    return [
        *join_pdf_lines(remove_page_furniture(main_rows), is_hyphenated=is_hyphenated),
        *join_pdf_lines(sidebar_rows, is_hyphenated=is_hyphenated),
    ]


def _interpret_pages(content: bytes) -> tuple[list[PageInterpreter], bool]:
    """Return the pages, and whether the program that wrote them hyphenates by default."""
    reader = PdfReader(BytesIO(content))
    # A file that only restricts editing opens with the empty password.
    if reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED:
        raise ResumeParseError("password_protected")
    if len(reader.pages) > MAX_PAGE_COUNT:
        raise ResumeParseError("too_many_pages")
    metadata = reader.metadata
    writer_names = f"{metadata.producer} {metadata.creator}" if metadata else ""
    fonts: dict[int, PdfFont] = {}
    pages = [PageInterpreter(page, fonts) for page in reader.pages]
    return pages, HYPHENATING_WRITER_PATTERN.search(writer_names) is not None
