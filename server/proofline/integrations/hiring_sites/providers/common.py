"""Link matching, locations and paging shared by the adapters."""

import re
from collections.abc import Callable, Iterable
from typing import Any

import httpx

from proofline.integrations.hiring_sites.errors import PostingClosedError
from proofline.integrations.hiring_sites.html_text import collapse_whitespace
from proofline.integrations.hiring_sites.models import ListedPosting

JsonObject = dict[str, Any]

UUID = r"[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"
# Workday repeats its first page past this offset; the other paged providers get the same bound.
MAX_POSTINGS_PER_QUERY = 2000
# A board that exceeds the bound is also searched for the roles that users need most.
_PRIORITY_QUERIES = ("MBA", "intern")


def match_link(pattern: re.Pattern[str], link: httpx.URL) -> re.Match[str] | None:
    """Match pattern against the host and the percent-encoded path."""
    return pattern.match(link.host + link.raw_path.decode("ascii").partition("?")[0])


def find_job(jobs: Iterable[JsonObject], key: str, job_id: str) -> JsonObject:
    for job in jobs:
        if str(job[key]).casefold() == job_id.casefold():
            return job
    raise PostingClosedError(f"job_id={job_id} is not listed")


def list_locations(locations: Iterable[str | None]) -> tuple[str, ...]:
    """Drop empty and repeated values."""
    return tuple(dict.fromkeys(filter(None, map(collapse_whitespace, locations))))


def join_locations(locations: Iterable[str | None]) -> str:
    return "; ".join(list_locations(locations))


def join_address(*parts: str | None) -> str:
    return ", ".join(list_locations(parts))


def collect_pages(fetch_page: Callable[[str, int], list[ListedPosting]]) -> list[ListedPosting]:
    """Call fetch_page(query, offset) until a page has no new posting."""
    postings = _collect_query(fetch_page, "")
    if len(postings) >= MAX_POSTINGS_PER_QUERY:
        for query in _PRIORITY_QUERIES:
            postings |= _collect_query(fetch_page, query)
    return list(postings.values())


def _collect_query(
    fetch_page: Callable[[str, int], list[ListedPosting]], query: str
) -> dict[str, ListedPosting]:
    postings: dict[str, ListedPosting] = {}
    offset = 0
    while len(postings) < MAX_POSTINGS_PER_QUERY:
        page = fetch_page(query, offset)
        if all(posting.external_id in postings for posting in page):
            break
        postings.update((posting.external_id, posting) for posting in page)
        offset += len(page)
    return postings
