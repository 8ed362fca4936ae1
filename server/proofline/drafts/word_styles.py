"""Named Word styles that match the app's PDF layouts (src/documents/layouts.js)."""

from dataclasses import dataclass

from docx.document import Document
from docx.enum.style import WD_STYLE_TYPE
from docx.enum.text import WD_ALIGN_PARAGRAPH, WD_TAB_ALIGNMENT
from docx.oxml import OxmlElement
from docx.oxml.ns import qn
from docx.shared import Pt, RGBColor
from docx.styles.style import ParagraphStyle
from pydantic import Field

from proofline.core.schemas import ApiModel
from proofline.models.applications import Layout

_PAGE_WIDTH_POINTS = 612
_PAGE_HEIGHT_POINTS = 792
# Word breaks a few lines differently from a browser, so smaller gaps keep the page count.
_GAP_FACTOR = 0.8

NAME_STYLE = "Title"
HEADING_STYLE = "Heading 1"
BULLET_STYLE = "List Bullet"
TEXT_STYLE = "Body Text"
CONTACT_STYLE = "Contact"
ENTRY_STYLE = "Entry"
ENTRY_DETAIL_STYLE = "Entry Detail"
ORGANIZATION_STYLE = "Organization"
ROLE_STYLE = "Role"


class PageStyle(ApiModel):
    """The measures with which the app fitted the PDF. All but `spacing` are in points."""

    font_size: float = Field(10.5, ge=10, le=13)
    line_height: float = Field(12.75, ge=10, le=20)
    spacing: float = Field(1, ge=0, le=4, description="A factor on the gaps between blocks")
    margin_points: float = Field(54, ge=36, le=72)


@dataclass(frozen=True)
class WordLayout:
    # Times New Roman and Arial have the metrics of the PDF's fonts, and every reader has them.
    font_name: str = "Arial"
    name_size: float = 18
    accent_color: str = "000000"
    is_centered: bool = False
    has_capitals: bool = False
    has_ruled_headings: bool = True
    is_title_first: bool = False


WORD_LAYOUTS = {
    Layout.IVY_MBA: WordLayout(
        font_name="Times New Roman", name_size=14, is_centered=True, has_capitals=True
    ),
    Layout.MINIMAL: WordLayout(has_ruled_headings=False, is_title_first=True),
    Layout.PIVOT: WordLayout(accent_color="17365D"),
}


def apply_styles(document: Document, layout: WordLayout, page: PageStyle) -> None:
    section = document.sections[0]
    section.page_width, section.page_height = Pt(_PAGE_WIDTH_POINTS), Pt(_PAGE_HEIGHT_POINTS)
    section.left_margin = section.right_margin = Pt(page.margin_points)
    section.top_margin = section.bottom_margin = Pt(page.margin_points)

    normal = document.styles["Normal"]
    normal.font.name = layout.font_name
    normal.font.size = Pt(page.font_size)
    normal.paragraph_format.line_spacing = Pt(page.line_height)
    normal.paragraph_format.space_after = Pt(0)

    _define_header_styles(document, layout)
    _define_heading_style(document, layout, page)
    _define_entry_styles(document, layout, page)
    _define_style(document, TEXT_STYLE).paragraph_format.space_before = _scale_gap(page, 7)
    bullet_format = _define_style(document, BULLET_STYLE).paragraph_format
    bullet_format.left_indent, bullet_format.first_line_indent = Pt(13), Pt(-10)
    bullet_format.space_before = _scale_gap(page, 0.7)


def _scale_gap(page: PageStyle, points: float) -> Pt:
    return Pt(points * page.spacing * _GAP_FACTOR)


def _define_style(document: Document, name: str) -> ParagraphStyle:
    """Return the style `name` without the template's formatting, except numbering and outline."""
    styles = document.styles
    style = styles[name] if name in styles else styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH)
    assert isinstance(style, ParagraphStyle)
    style.base_style = styles["Normal"]
    for element in style.element.xpath("w:rPr | w:pPr/*[not(self::w:numPr or self::w:outlineLvl)]"):
        element.getparent().remove(element)
    return style


def _define_header_styles(document: Document, layout: WordLayout) -> None:
    name, contact = _define_style(document, NAME_STYLE), _define_style(document, CONTACT_STYLE)
    name.font.size = Pt(layout.name_size)
    name.font.bold = True
    name.font.all_caps = layout.has_capitals
    name.font.color.rgb = RGBColor.from_string(layout.accent_color)
    name.paragraph_format.line_spacing = Pt(layout.name_size * 1.2)
    contact.font.size = Pt(10)
    contact.paragraph_format.space_before = Pt(2)
    if layout.is_centered:
        name.paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER
        contact.paragraph_format.alignment = WD_ALIGN_PARAGRAPH.CENTER


def _define_heading_style(document: Document, layout: WordLayout, page: PageStyle) -> None:
    heading = _define_style(document, HEADING_STYLE)
    heading.font.bold = True
    heading.font.color.rgb = RGBColor.from_string(layout.accent_color)
    if layout.has_ruled_headings:
        heading.font.all_caps = True
        _add_bottom_border(heading, layout.accent_color)
    else:
        heading.font.size = Pt(round(page.font_size * 1.2))
        heading.paragraph_format.line_spacing = Pt(max(page.line_height, page.font_size * 1.35))
    heading.paragraph_format.keep_with_next = True
    heading.paragraph_format.space_before = _scale_gap(page, 9)


def _add_bottom_border(style: ParagraphStyle, color: str) -> None:
    """python-docx has no API for paragraph borders. `w:sz` is in eighths of a point."""
    attributes = {"w:val": "single", "w:sz": "6", "w:space": "1", "w:color": color}
    borders = OxmlElement("w:pBdr")
    borders.append(OxmlElement("w:bottom", {qn(key): value for key, value in attributes.items()}))
    style.element.get_or_add_pPr().insert(0, borders)


def _define_entry_styles(document: Document, layout: WordLayout, page: PageStyle) -> None:
    text_width = Pt(_PAGE_WIDTH_POINTS - 2 * page.margin_points)
    for name, gap_points in ((ENTRY_STYLE, 5), (ENTRY_DETAIL_STYLE, 0)):
        paragraph_format = _define_style(document, name).paragraph_format
        paragraph_format.tab_stops.add_tab_stop(text_width, WD_TAB_ALIGNMENT.RIGHT)
        paragraph_format.space_before = _scale_gap(page, gap_points)
        paragraph_format.keep_with_next = True

    organization = document.styles.add_style(ORGANIZATION_STYLE, WD_STYLE_TYPE.CHARACTER).font
    organization.bold = not layout.is_title_first
    organization.all_caps = layout.has_capitals
    role = document.styles.add_style(ROLE_STYLE, WD_STYLE_TYPE.CHARACTER).font
    role.bold = layout.is_title_first
    role.italic = not layout.is_title_first
