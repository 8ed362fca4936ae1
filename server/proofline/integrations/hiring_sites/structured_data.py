"""Read a schema.org JobPosting from JSON-LD or microdata."""

import html
import json
import re
from collections.abc import Iterator
from typing import Any

import lxml.html
from lxml.html import HtmlElement

from proofline.integrations.hiring_sites.html_text import collapse_whitespace, join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting
from proofline.integrations.hiring_sites.providers.common import join_address, join_locations

_HEADING_BY_PROPERTY = {
    "description": "",
    "responsibilities": "Responsibilities",
    "qualifications": "Qualifications",
    "experienceRequirements": "Qualifications",
    "educationRequirements": "Qualifications",
    "skills": "Qualifications",
}
_ADDRESS_PROPERTIES = ("addressLocality", "addressRegion", "addressCountry")
# iCIMS writes this in every property that the employer left empty.
_EMPTY_VALUE = "UNAVAILABLE"
# Some templates wrap the JSON in a comment or a CDATA section, or end it with a semicolon.
_JSON_PREFIX = re.compile(r"\A(?:[\s/*]|<!--|<!\[CDATA\[)*")
_MAX_VALUE_COUNT = 10


def read_json_ld(document: HtmlElement) -> FetchedPosting | None:
    for script in document.iterfind(".//script[@type='application/ld+json']"):
        try:
            source = _JSON_PREFIX.sub("", script.text or "")
            data, _ = json.JSONDecoder(strict=False).raw_decode(source)
        except json.JSONDecodeError:
            continue
        if posting := next(_find_job_postings(data), None):
            return FetchedPosting(
                title=_get_name(posting.get("title") or posting.get("name")),
                company=_get_name(posting.get("hiringOrganization")),
                location=_get_json_ld_location(posting),
                description_text=join_sections(
                    *(
                        (heading, _get_markup(posting.get(name)))
                        for name, heading in _HEADING_BY_PROPERTY.items()
                    )
                ),
            )
    return None


def read_microdata(document: HtmlElement) -> FetchedPosting | None:
    scopes = document.xpath("//*[contains(@itemtype, 'JobPosting')]")
    if not scopes:
        return None
    scope = scopes[0]
    address = join_address(*(_get_property_text(scope, name) for name in _ADDRESS_PROPERTIES))
    organization = next(iter(_find_properties(scope, "hiringOrganization")), None)
    return FetchedPosting(
        title=_get_property_text(scope, "title"),
        company=(_get_property_text(organization, "name") if organization is not None else "")
        or _get_property_text(scope, "hiringOrganization"),
        location=address
        or _get_property_text(scope, "streetAddress")
        or _get_property_text(scope, "jobLocation"),
        description_text=join_sections(
            *(
                (heading, element.get("content") or lxml.html.tostring(element, encoding="unicode"))
                for name, heading in _HEADING_BY_PROPERTY.items()
                for element in _find_properties(scope, name)
            )
        ),
    )


def _list_values(value: object) -> list[Any]:
    values = value if isinstance(value, list) else [value]
    return [item for item in values if item and item != _EMPTY_VALUE]


def _find_job_postings(data: object) -> Iterator[dict[str, Any]]:
    for node in _list_values(data):
        if isinstance(node, dict):
            if "JobPosting" in str(node.get("@type")):
                yield node
            yield from _find_job_postings(node.get("@graph") or node.get("mainEntity"))


def _get_name(value: object) -> str:
    item = next(iter(_list_values(value)), "")
    if isinstance(item, dict):
        return _get_name(item.get("name"))
    return collapse_whitespace(html.unescape(str(item)))


def _get_markup(value: object) -> str:
    items = _list_values(value)
    texts = (item.get("description") if isinstance(item, dict) else item for item in items)
    return "\n".join(text for text in texts if isinstance(text, str))


def _get_json_ld_location(posting: dict[str, Any]) -> str:
    locations = []
    for job_location in _list_values(posting.get("jobLocation")):
        address = (
            job_location.get("address", job_location)
            if isinstance(job_location, dict)
            else job_location
        )
        for item in _list_values(address):
            parts = (
                [item.get(name) for name in _ADDRESS_PROPERTIES] if isinstance(item, dict) else []
            )
            locations.append(join_address(*map(_get_name, parts)) or _get_name(item))
    if "TELECOMMUTE" in _list_values(posting.get("jobLocationType")):
        locations.append("Remote")
    return join_locations(locations)


def _find_properties(scope: HtmlElement, name: str) -> list[HtmlElement]:
    return scope.findall(f".//*[@itemprop='{name}']")[:_MAX_VALUE_COUNT]


def _get_property_text(scope: HtmlElement, name: str) -> str:
    elements = _find_properties(scope, name)
    if not elements:
        return ""
    return collapse_whitespace(elements[0].get("content") or elements[0].text_content())
