"""amazon.jobs. board_id is a three-letter country code."""

import json
import re
from urllib.parse import urlencode

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    collect_pages,
    find_job,
    join_locations,
    list_locations,
    match_link,
)

_HOST = "https://www.amazon.jobs"
_LINK = re.compile(r"(?:www\.|account\.)?amazon\.jobs(?:/[\w-]+)?/jobs/(?P<job_id>\d+)")
_PAGE_SIZE = 100


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    results = fetcher.fetch_json(f"{_HOST}/en/search.json?base_query={match['job_id']}")
    job = find_job(results["jobs"], "id_icims", match["job_id"])
    return FetchedPosting(
        job["title"], "Amazon", join_locations(_get_locations(job)), _get_description(job)
    )


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    def fetch_page(query: str, offset: int) -> list[ListedPosting]:
        parameters = urlencode(
            {
                "base_query": query,
                "normalized_country_code[]": board_id,
                "result_limit": _PAGE_SIZE,
                "offset": offset,
            }
        )
        page = fetcher.fetch_json(f"{_HOST}/en/search.json?{parameters}", is_listing=True)
        return [
            ListedPosting(
                external_id=job["id_icims"],
                title=job["title"],
                locations=_get_locations(job),
                url=f"{_HOST}{job['job_path']}",
                description_text=_get_description(job) or None,
            )
            for job in page["jobs"]
        ]

    return collect_pages(fetch_page)


def _get_description(job: JsonObject) -> str:
    return join_sections(
        ("", job.get("description")),
        ("Basic qualifications", job.get("basic_qualifications")),
        ("Preferred qualifications", job.get("preferred_qualifications")),
    )


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    locations = [json.loads(location) for location in job.get("locations") or []]
    primary = job.get("normalized_location") or job.get("location")
    return list_locations(
        [primary, *(location.get("normalizedLocation") for location in locations)]
    )
