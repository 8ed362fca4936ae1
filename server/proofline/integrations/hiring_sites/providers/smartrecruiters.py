"""SmartRecruiters. board_id is the company identifier."""

import re
from urllib.parse import urlencode

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    PostingClosedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    UUID,
    JsonObject,
    collect_pages,
    join_address,
    join_locations,
    list_locations,
    match_link,
)

_API = "https://api.smartrecruiters.com/v1/companies"
_LINK = re.compile(
    rf"(?:jobs|careers|www)\.smartrecruiters\.com/(?P<company>[\w.-]+)/(?P<job_id>{UUID}|\d+)"
)
_PAGE_SIZE = 100
_HEADING_BY_SECTION = {
    "companyDescription": "Company description",
    "jobDescription": "Job description",
    "qualifications": "Qualifications",
    "additionalInformation": "Additional information",
}


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    job = fetcher.fetch_json(f"{_API}/{match['company']}/postings/{match['job_id']}")
    if job.get("active") is False:
        raise PostingClosedError(f"job_id={match['job_id']} is inactive")
    sections = job["jobAd"]["sections"]
    text = join_sections(
        *(
            (heading, sections.get(name, {}).get("text"))
            for name, heading in _HEADING_BY_SECTION.items()
        )
    )
    return FetchedPosting(
        job["name"], job["company"]["name"], join_locations(_get_locations(job)), text
    )


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    def fetch_page(query: str, offset: int) -> list[ListedPosting]:
        parameters = urlencode({"q": query, "limit": _PAGE_SIZE, "offset": offset})
        page = fetcher.fetch_json(f"{_API}/{board_id}/postings?{parameters}", is_listing=True)
        return [
            ListedPosting(
                external_id=job["id"],
                title=job["name"],
                locations=_get_locations(job),
                url=f"https://jobs.smartrecruiters.com/{board_id}/{job['id']}",
            )
            for job in page["content"]
        ]

    return collect_pages(fetch_page)


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    location = job.get("location") or {}
    full_location = join_address(*(location.get("fullLocation") or "").split(","))
    address = full_location or join_address(
        location.get("city"), location.get("region"), (location.get("country") or "").upper()
    )
    return list_locations(
        [address, "Remote" if location.get("remote") and "Remote" not in address else None]
    )
