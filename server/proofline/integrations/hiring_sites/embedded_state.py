"""Read a posting from the JSON state that a client-rendered page embeds in its scripts."""

import json
import re
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice

from lxml.html import HtmlElement

from proofline.integrations.hiring_sites.html_text import join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    join_address,
    join_locations,
)

# A whole script of JSON, an assigned object literal, or the string argument of JSON.parse.
_JSON_START = re.compile(r'(?:\A|=)\s*(?=\{\s*")|JSON\.parse\((?=")')
_JOB_CONTAINER_KEY = re.compile(r"job|posting|position|vacancy|requisition", re.IGNORECASE)
_TITLE_KEYS = ("postingTitle", "jobTitle", "title")
_COMPANY_KEYS = ("companyName", "hiring_organization")
_LOCATION_KEYS = ("full_location", "cityStateCountry", "locationName", "location")
_HEADING_BY_KEY = {
    "jobSummary": "",
    "description": "",
    "jobDescription": "",
    "responsibilities": "Responsibilities",
    "qualifications": "Qualifications",
    "requirements": "Qualifications",
    "minimumQualifications": "Minimum qualifications",
    "preferredQualifications": "Preferred qualifications",
}
# Each failed decode scans up to the error, so the number of attempts bounds the work.
_MAX_DECODE_ATTEMPTS = 50


def read_embedded_state(document: HtmlElement) -> FetchedPosting | None:
    jobs = (job for state in _decode_states(document) for job in _find_jobs(state, key=""))
    job = next(jobs, None)
    if job is None:
        return None
    locations = [location for location in job.get("locations") or [] if isinstance(location, dict)]
    addresses = (
        join_address(
            _get_text(location, "city", "name"), _get_text(location, "stateProvince", "state")
        )
        for location in locations
    )
    return FetchedPosting(
        title=_get_text(job, *_TITLE_KEYS),
        company=_get_text(job, *_COMPANY_KEYS),
        location=_get_text(job, *_LOCATION_KEYS) or join_locations(addresses),
        description_text=join_sections(
            *((heading, _get_text(job, key)) for key, heading in _HEADING_BY_KEY.items())
        ),
    )


def _decode_states(document: HtmlElement) -> Iterator[object]:
    scripts = (script.text or "" for script in document.iter("script"))
    starts = (match for script in scripts for match in _JSON_START.finditer(script))
    for match in islice(starts, _MAX_DECODE_ATTEMPTS):
        with suppress(json.JSONDecodeError):
            state = json.JSONDecoder(strict=False).raw_decode(match.string, match.end())[0]
            yield json.loads(state) if isinstance(state, str) else state


def _find_jobs(node: object, *, key: str) -> Iterator[JsonObject]:
    """Lists are not searched: they hold search results and similar jobs."""
    if not isinstance(node, dict):
        return
    has_description = _get_text(node, "description", "jobDescription")
    if _JOB_CONTAINER_KEY.search(key) and _get_text(node, *_TITLE_KEYS) and has_description:
        yield node
    for child_key, child in node.items():
        yield from _find_jobs(child, key=child_key)


def _get_text(node: JsonObject, *keys: str) -> str:
    return next((node[key] for key in keys if isinstance(node.get(key), str) and node[key]), "")
