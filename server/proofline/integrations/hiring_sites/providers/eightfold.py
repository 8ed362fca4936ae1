"""Eightfold. board_id is host/domain. A tenant serves either the PCSX API or the older v2 API."""

import re
from http import HTTPStatus
from urllib.parse import quote, urlencode

import httpx

from proofline.analysis.postings.company import get_domain_label
from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    PostingClosedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import convert_html_to_text
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    collect_pages,
    join_locations,
    list_locations,
    match_link,
)

# The id's length keeps other sites' /careers/job/123 pages from being taken for Eightfold's.
_JOB_ID = r"\d{8,}"
_LINK = re.compile(rf"[^/]+/careers(?:/job/(?P<job_id>{_JOB_ID})|/?$)")


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    job_id = (match["job_id"] or link.params.get("pid", "")) if match else ""
    if not re.fullmatch(_JOB_ID, job_id):
        return None
    board = directory.get_board("eightfold", link.host)
    default_domain = board.board_id.split("/")[1] if board else f"{get_domain_label(link.host)}.com"
    domain = quote(link.params.get("domain", default_domain))
    job = _fetch_data(
        fetcher,
        f"https://{link.host}/api/pcsx/position_details?position_id={job_id}&domain={domain}&hl=en",
        f"https://{link.host}/api/apply/v2/jobs/{job_id}?domain={domain}",
    )
    text = convert_html_to_text(job.get("jobDescription") or job["job_description"])
    company = directory.get_company("eightfold", link.host, text)
    return FetchedPosting(job["name"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    host, domain = board_id.split("/")

    def fetch_page(query: str, offset: int) -> list[ListedPosting]:
        parameters = urlencode({"domain": domain, "query": query, "start": offset})
        page = _fetch_data(
            fetcher,
            f"https://{host}/api/pcsx/search?{parameters}",
            f"https://{host}/api/apply/v2/jobs?{parameters}",
        )
        return [
            ListedPosting(
                external_id=str(job["id"]),
                title=job["name"],
                locations=_get_locations(job),
                url=f"https://{host}/careers/job/{job['id']}?domain={domain}",
            )
            for job in page["positions"]
        ]

    return collect_pages(fetch_page)


def _fetch_data(fetcher: Fetcher, pcsx_url: str, v2_url: str) -> JsonObject:
    response = fetcher.fetch(pcsx_url)
    is_not_found = response.status_code == HTTPStatus.NOT_FOUND
    if is_not_found and "Position not found" in response.text:
        raise PostingClosedError(f"host={response.url.host} has no such position")
    if is_not_found or (response.status_code == HTTPStatus.FORBIDDEN and "PCSX" in response.text):
        return dict(fetcher.fetch_json(v2_url))
    return dict(response.parse_json()["data"])


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    return list_locations(job.get("locations") or [job.get("location")])
