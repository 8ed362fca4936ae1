"""Reads the name and contact details from the lines outside the resume's main sections."""

import re

from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.locations import is_location, is_region
from proofline.analysis.resumes.models import ParsedContact
from proofline.analysis.resumes.vocabulary import (
    CREDENTIALS,
    DEGREE_WORDS,
    SCHOOL_WORDS,
    TITLE_WORDS,
    fold_text,
    is_sentence_case,
    split_words,
)

EMAIL_PATTERN = re.compile(r"(?<![\w.+'-])\w[\w.+'-]{0,63}@[\w-]+(?:\.[\w-]+)+")
PHONE_PATTERN = re.compile(
    r"(?<![\w/.])(?:\(\+\d{1,3}\) ?|\+ ?)?"
    r"(?:\d{3}/(?=\d{3}\D))?\(?\d(?:[ ().–‑‐-]{0,3}\d){6,14}(?![\d/@])"
)
POSTAL_CODE_END_PATTERN = re.compile(r"(?<=[A-Z]{2} \d{5}) (?=[\d(+-])")
YEARS_PATTERN = re.compile(r"(?:\D*(?:\d\d\D)?(?:19|20)\d\d(?:\D\d\d)?){2}")
MIN_LOCAL_PHONE_DIGIT_COUNT = 9
LINK_PATTERN = re.compile(
    r"(?<![\w@.-])(?:https?://|www\.|(?:[a-z\d-]+\.)+(?:com|org|net|io|me|dev|ai|co|edu)\b)[^\s|,;]*"
)
CELL_SEPARATOR_PATTERN = re.compile(r"\t| ?[|•·●▪■◆♦∙⋄◇❖] ?| [-–—/~] ")
LABEL = r"e-?mail|phone|mobile|cell|tel(?:ephone)?|mob|linkedin|github|website|homepage|address"
LABEL_PATTERN = re.compile(
    rf"\(?\b(?:{LABEL})\b(?: ?(?:id|no|number))?(?:\.?:|\)|\.?\s*(?=\t|$))"
    r"|\b(?:[EMPTC]|mailto|name|location|web):|\((?:home|work)\)",
    re.IGNORECASE,
)
DOCUMENT_TITLE_PATTERN = re.compile(
    r"\b(?:r[eé]sum[eé]|curriculum vitae|cv)(?: of\b|:|(?=\t|$))", re.I
)
PRONOUNS_PATTERN = re.compile(r" ?\((?:she|he|they)/[a-z/]+\)", re.IGNORECASE)
NON_NAME_WORDS = (TITLE_WORDS | SCHOOL_WORDS | DEGREE_WORDS) - {"ma", "ba", "be", "md", "ab", "ms"}
MAX_NAME_WORD_COUNT = 6
MAX_CONTACT_LINE_LENGTH = 400


def parse_contact(lines: list[Line]) -> tuple[ParsedContact, list[str]]:
    """Return the contact details in `lines`, and the text that is not part of them."""
    contact = ParsedContact()
    cells = [cell for line in lines for cell in _extract_details(line, contact)]
    name_cells = [cell for cell in cells if _could_be_name(_strip_credentials(cell.text))]
    # max() returns the first of equals, so without font sizes the first candidate is the name.
    name_cell = max(name_cells, key=_rank_name, default=None)
    other_lines = []
    for index, cell in enumerate(cells):
        if cell is name_cell:
            contact.full_name = _strip_credentials(cell.text)
            credentials = cell.text.removeprefix(contact.full_name).strip(", ")
            other_lines += [credentials] if credentials else []
        elif index and cells[index - 1] is name_cell and _is_surname_row(name_cell, cell):
            contact.full_name = f"{contact.full_name} {cell.text}"
        elif not contact.city and (city := _find_city(cell.text)):
            contact.city = city
            other_lines += [cell.flat_text] if cell.text != city else []
        elif fold_text(cell.text) != fold_text(name_cell.text if name_cell else ""):
            other_lines.append(cell.flat_text)
    return contact, other_lines


def _extract_details(line: Line, contact: ParsedContact) -> list[Line]:
    """Move the email, phone and links of `line` to `contact`, and return its remaining cells."""
    text = line.text

    def blank_out(match: re.Match[str]) -> str:
        return "\t" * len(match[0])

    def take_email(match: re.Match[str]) -> str:
        contact.email = contact.email or match[0]
        return blank_out(match) if contact.email == match[0] else match[0]

    def take_link(match: re.Match[str]) -> str:
        if (link := match[0].rstrip(".)")) not in contact.links:
            contact.links.append(link)
        return blank_out(match)

    def take_phone(match: re.Match[str]) -> str:
        if contact.phone is None and _is_phone(match[0]):
            contact.phone = match[0]
        return blank_out(match) if contact.phone == match[0] else match[0]

    text = EMAIL_PATTERN.sub(take_email, text)
    text = LINK_PATTERN.sub(take_link, text)
    # A postal code directly before a phone number is not part of the number.
    text = POSTAL_CODE_END_PATTERN.sub("\t", text)
    text = PHONE_PATTERN.sub(take_phone, text)
    if len(text) > MAX_CONTACT_LINE_LENGTH or (
        text == line.text and is_sentence_case(text) and len(text) > 60
    ):
        return [line]
    text = CELL_SEPARATOR_PATTERN.sub(blank_out, LABEL_PATTERN.sub(blank_out, text))
    # A headline in smaller type may follow the name without a separator.
    for space in re.finditer(r" (?=\w)", text):
        if max(style.size for style in line.styles[space.end() :]) < 0.7 * line.style.size:
            text = f"{text[: space.start()]}\t{text[space.end() :]}"
            break
    text = DOCUMENT_TITLE_PATTERN.sub(blank_out, text)
    cells = re.finditer(r"[^\t ,;:](?:[^\t]*[^\t ,;(])?", text)
    return [line.slice_text(*cell.span()) for cell in cells if any(map(str.isalnum, cell[0]))]


def _is_phone(text: str) -> bool:
    digit_count = sum(char.isdigit() for char in text)
    is_long_enough = digit_count >= MIN_LOCAL_PHONE_DIGIT_COUNT or ("+" in text and digit_count > 7)
    return is_long_enough and not YEARS_PATTERN.fullmatch(text)


def _strip_credentials(text: str) -> str:
    name, *suffixes = PRONOUNS_PATTERN.sub("", text).split(",")
    kept_suffixes = [suffix for suffix in suffixes if not _is_credential(suffix)]
    return ",".join([name, *kept_suffixes]).strip()


def _is_credential(text: str) -> bool:
    words = split_words(text)
    return bool(words) and words[0] in CREDENTIALS


def _could_be_name(text: str) -> bool:
    return (
        1 < len(text) < 60
        and len(text.split()) <= MAX_NAME_WORD_COUNT
        and not re.search(r"[\d@:/&]", text)
        and text.count(",") < 2
        and not is_location(text)
        and not (is_sentence_case(text) and text.endswith("."))
    )


def _rank_name(cell: Line) -> tuple[float, bool]:
    is_plain_name = NON_NAME_WORDS.isdisjoint(split_words(_strip_credentials(cell.text)))
    return max(style.size for style in cell.styles), is_plain_name


def _is_surname_row(name_cell: Line | None, cell: Line) -> bool:
    """Whether a large name that is set on two rows continues in `cell`."""
    return (
        name_cell is not None
        and cell.box != name_cell.box
        and cell.style.size == name_cell.style.size >= 16
        and _could_be_name(cell.text)
        and _rank_name(cell)[1]
    )


def _find_city(text: str) -> str | None:
    """Return the location at the end of an address, without its postal code."""
    parts = text.split(", ")
    for index in range(max(0, len(parts) - 3), len(parts)):
        location = ", ".join(parts[index:])
        if is_location(location) and (index == 0 or not is_region(location)):
            return re.sub(r",? \d{5,6}(?:-\d{4})?$", "", location)
    return None
