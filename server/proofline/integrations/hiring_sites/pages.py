"""Read a posting from a web page: JSON-LD, then microdata, then the visible text."""

import re
import tomllib
from importlib.resources import files

import httpx
from lxml.html import HtmlElement

from proofline.analysis.postings.company import infer_company
from proofline.analysis.postings.header import (
    find_location,
    find_subtitle,
    find_title,
    is_job_title,
)
from proofline.analysis.postings.requirements import has_qualifications
from proofline.integrations.hiring_sites.errors import (
    PostingClosedError,
    PostingUnreadableError,
    SiteBlockedError,
)
from proofline.integrations.hiring_sites.fetcher import SiteResponse
from proofline.integrations.hiring_sites.html_text import (
    collapse_whitespace,
    convert_element_to_text,
    parse_html,
)
from proofline.integrations.hiring_sites.models import FetchedPosting
from proofline.integrations.hiring_sites.structured_data import read_json_ld, read_microdata

_RULES = tomllib.loads(files(__package__).joinpath("data/pages.toml").read_text("utf-8"))
_CLOSED_NOTICE = re.compile("|".join(_RULES["closed_notices"]), re.IGNORECASE)
_BLOCKED_NOTICE = re.compile("|".join(_RULES["blocked_notices"]), re.IGNORECASE)
_LOGIN_PATH = re.compile(_RULES["login_path"], re.IGNORECASE)
_PAGE_FURNITURE = re.compile(_RULES["page_furniture"], re.IGNORECASE)
_CONDITION = re.compile(r"\b(?:until|once|if|when|unless|after)\b", re.IGNORECASE)
_FURNITURE_XPATH = (
    "//nav | //footer | //button | //select | //dialog | //*[@hidden] | //*[@role='navigation']"
    " | //*[contains(translate(@style, ' ', ''), 'display:none')]"
)
_TITLE_SEPARATOR = re.compile(r" [-–—|·:] | at | @ ")
_CAREERS_WORDS = re.compile(r"\b(?:careers?|jobs?)\b(?: at\b)?", re.IGNORECASE)
_MAX_NOTICE_LENGTH = 200


def requires_login(url: httpx.URL) -> bool:
    return any(f".{url.host}".endswith(f".{host}") for host in _RULES["login_hosts"])


def read_page(response: SiteResponse) -> FetchedPosting:
    response.raise_for_status()
    if _LOGIN_PATH.search(response.url.path):
        raise SiteBlockedError(f"host={response.url.host} redirected to a login page")
    document = parse_html(response.text)
    structured = read_json_ld(document) or read_microdata(document)
    has_password_field = document.find(".//input[@type='password']") is not None
    _remove_furniture(document)
    page_text = convert_element_to_text(document)
    if _has_closed_notice(page_text) or response.url.params.get("error") == "true":
        raise PostingClosedError(f"host={response.url.host} shows a closed notice")

    visible = _read_visible_posting(document, response.url)
    has_visible_posting = has_qualifications(visible.description_text)
    if structured and structured.description_text:
        # Some sites publish only a summary as structured data.
        is_summary = has_visible_posting and not has_qualifications(structured.description_text)
        return FetchedPosting(
            title=structured.title or visible.title,
            company=structured.company or visible.company,
            location=structured.location or visible.location,
            description_text=(visible if is_summary else structured).description_text,
        )
    if has_visible_posting and visible.title:
        return visible
    if has_password_field or _BLOCKED_NOTICE.search(f"{_get_page_title(document)}\n{page_text}"):
        raise SiteBlockedError(f"host={response.url.host} shows a login wall or a challenge")
    raise PostingUnreadableError(f"host={response.url.host} returned a page without a posting")


def _has_closed_notice(page_text: str) -> bool:
    """An open posting may say "until the position has been filled", which is not a notice."""
    return any(
        _CLOSED_NOTICE.search(line) and not _CONDITION.search(line)
        for line in page_text.splitlines()
        if len(line) <= _MAX_NOTICE_LENGTH
    )


def _remove_furniture(document: HtmlElement) -> None:
    named_elements = [
        element
        for element in document.xpath("//body//*[@class or @id]")
        if _PAGE_FURNITURE.search(f"{element.get('class', '')} {element.get('id', '')}")
        and element.find(".//h1") is None
    ]
    for element in (*document.xpath(_FURNITURE_XPATH), *named_elements):
        if element.getparent() is not None and element.tag != "body":
            element.drop_tree()


def _read_visible_posting(document: HtmlElement, url: httpx.URL) -> FetchedPosting:
    candidates = (_find_by_class(document, "description"), document.find(".//main"), document)
    text = convert_element_to_text(next(element for element in candidates if element is not None))
    page_title = _get_page_title(document)
    title = _choose_title(document, page_title, text)
    return FetchedPosting(
        title=title,
        company=_get_class_text(document, "company").removeprefix("at ")
        or _remove_careers_words(_get_meta(document, "og:site_name"))
        or infer_company(f"{_remove_careers_words(page_title)}\n{text}", identifier=url.host),
        location=_get_class_text(document, "location")
        or find_location(text, title=title)
        or find_subtitle(text, title=title),
        description_text=text,
    )


def _choose_title(document: HtmlElement, page_title: str, text: str) -> str:
    headings = [collapse_whitespace(heading.text_content()) for heading in document.iter("h1")]
    candidates = [
        *headings,
        _get_class_text(document, "title"),
        _get_meta(document, "og:title"),
        _TITLE_SEPARATOR.split(page_title)[0],
    ]
    # A site's h1 can be its logo or slogan, so a candidate that names a role goes first.
    named_roles = [candidate for candidate in candidates if is_job_title(candidate)]
    repeated_headings = [heading for heading in headings if page_title.startswith(heading)]
    return next(filter(None, (*named_roles, *repeated_headings, find_title(text), *candidates)), "")


def _find_by_class(document: HtmlElement, field: str) -> HtmlElement | None:
    class_names = _RULES["class_names"][field]
    return next((element for name in class_names for element in document.find_class(name)), None)


def _get_class_text(document: HtmlElement, field: str) -> str:
    element = _find_by_class(document, field)
    return "" if element is None else collapse_whitespace(element.text_content())


def _get_meta(document: HtmlElement, name: str) -> str:
    element = document.find(f".//meta[@property='{name}']")
    return "" if element is None else collapse_whitespace(element.get("content"))


def _get_page_title(document: HtmlElement) -> str:
    return collapse_whitespace(document.findtext(".//title"))


def _remove_careers_words(text: str) -> str:
    return collapse_whitespace(_CAREERS_WORDS.sub("", text)).strip("-–|· ")
