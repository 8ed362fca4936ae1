"""Read a posting from a web page: JSON-LD, microdata, embedded state, then the visible text."""

import re
import tomllib
from importlib.resources import files
from itertools import islice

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
from proofline.integrations.hiring_sites.embedded_state import read_embedded_state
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
_NON_CONTENT_NAME = re.compile(_RULES["non_content_names"], re.IGNORECASE)
_CONDITION = re.compile(r"\b(?:until|once|if|when|unless|after)\b", re.IGNORECASE)
_NON_CONTENT_XPATH = (
    "//*[self::nav or self::footer or self::button or self::select or self::dialog or @hidden"
    " or @role='navigation' or contains(translate(@style, ' ', ''), 'display:none')]"
)
_LOCATION_ICON_LABEL_XPATH = "//i[.='place' or .='location_on']/following-sibling::*[1]"
_TITLE_PREFIX = re.compile(r"^(?:Career Opportunities:|Job Application for|Job(?: Title)?:) ")
_TITLE_SEPARATOR = re.compile(r" [-–—|·:] | at | @ ")
_CAREERS_WORDS = re.compile(r"\b(?:careers?|jobs?)\b(?: at\b)?", re.IGNORECASE)
_MAX_NOTICE_LENGTH = 200
_MAX_HEADING_COUNT = 10


def requires_login(url: httpx.URL) -> bool:
    return any(f".{url.host}".endswith(f".{host}") for host in _RULES["login_hosts"])


def read_page(response: SiteResponse) -> FetchedPosting:
    response.raise_for_status()
    if _LOGIN_PATH.search(response.url.path):
        raise SiteBlockedError(f"host={response.url.host} redirected to a login page")
    document = parse_html(response.text)
    state = read_embedded_state(document)
    structured = read_json_ld(document) or read_microdata(document) or state
    has_password_field = document.find(".//input[@type='password']") is not None
    _remove_non_content(document)
    page_text = convert_element_to_text(document)
    # A client-rendered page carries the closed notice in its template even while the job is open.
    is_closed = state is None and _has_closed_notice(page_text)
    if is_closed or response.url.params.get("error") == "true":
        raise PostingClosedError(f"host={response.url.host} shows a closed notice")

    visible = _read_visible_posting(document, response.url)
    has_visible_posting = has_qualifications(visible.description_text)
    if structured and structured.description_text:
        text = structured.description_text
        return FetchedPosting(
            title=structured.title or visible.title or find_title(text),
            company=structured.company or _find_company(document, text, response.url),
            location=structured.location or visible.location,
            # Some sites publish only a summary as structured data.
            description_text=visible.description_text
            if has_visible_posting and not has_qualifications(text)
            else text,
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


def _remove_non_content(document: HtmlElement) -> None:
    named_elements = [
        element
        for element in document.xpath("//*[@class or @id]")
        if _NON_CONTENT_NAME.search(f"{element.get('class', '')} {element.get('id', '')}")
        and element.find(".//h1") is None
    ]
    for element in (*document.xpath(_NON_CONTENT_XPATH), *named_elements):
        if element.tag not in ("html", "body"):
            element.clear(keep_tail=True)


def _read_visible_posting(document: HtmlElement, url: httpx.URL) -> FetchedPosting:
    main = document.find(".//main")
    page_text = convert_element_to_text(document if main is None else main)
    description = _find_by_class(document, "description")
    text = page_text if description is None else convert_element_to_text(description)
    title = _choose_title(document, _get_page_title(document), page_text)
    return FetchedPosting(
        title=_TITLE_PREFIX.sub("", title),
        company=_find_company(document, text, url),
        location=_get_class_text(document, "location")
        or _get_icon_label(document)
        or find_location(page_text)
        or find_subtitle(page_text, title=title),
        description_text=text,
    )


def _find_company(document: HtmlElement, text: str, url: httpx.URL) -> str:
    page_title = _remove_careers_words(_get_page_title(document))
    return (
        _get_class_text(document, "company").removeprefix("at ")
        or _remove_careers_words(_get_meta(document, "og:site_name"))
        or infer_company(f"{page_title}\n{text}", identifier=url.params.get("company", url.host))
    )


def _get_icon_label(document: HtmlElement) -> str:
    labels = document.xpath(_LOCATION_ICON_LABEL_XPATH)
    return collapse_whitespace(labels[0].text_content()) if labels else ""


def _choose_title(document: HtmlElement, page_title: str, text: str) -> str:
    elements = islice(document.iter("h1"), _MAX_HEADING_COUNT)
    headings = [collapse_whitespace(element.text_content()) for element in elements]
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
