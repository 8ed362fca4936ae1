"""Lever. board_id is the site name."""

import re

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    UUID,
    JsonObject,
    join_locations,
    list_locations,
    match_link,
)

_LINK = re.compile(rf"jobs(?P<region>\.eu|)\.lever\.co/(?P<site>[\w.-]+)/(?P<job_id>{UUID})")


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    job = fetcher.fetch_json(
        f"https://api{match['region']}.lever.co/v0/postings/{match['site']}/{match['job_id']}"
    )
    text = _get_description(job)
    company = directory.get_company("lever", match["site"], text)
    return FetchedPosting(job["text"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    url = f"https://api.lever.co/v0/postings/{board_id}?mode=json"
    return [
        ListedPosting(
            external_id=job["id"],
            title=job["text"],
            locations=_get_locations(job),
            url=job["hostedUrl"],
            description_text=_get_description(job) or None,
        )
        for job in fetcher.fetch_json(url, is_listing=True)
    ]


def _get_description(job: JsonObject) -> str:
    return join_sections(
        ("", job.get("description") or job.get("descriptionPlain")),
        *((section["text"], section["content"]) for section in job.get("lists") or []),
        ("Additional information", job.get("additional")),
    )


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    categories = job.get("categories") or {}
    remote = "Remote" if job.get("workplaceType") == "remote" else None
    return list_locations(
        [categories.get("location"), *(categories.get("allLocations") or []), remote]
    )
