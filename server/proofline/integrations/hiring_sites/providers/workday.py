"""Workday. board_id is tenant.wdN/site."""

import re
from dataclasses import replace
from http import HTTPStatus

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    HiringSiteError,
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

_LOCALE = r"(?:/[a-z]{2}(?:-[A-Za-z]{2})?)?"
_JOB = r"/(?P<site>[\w-]+)/(?:job|details)/(?P<job_path>.+?)(?:/apply(?:/.*)?)?/?$"
_TENANT = r"(?P<tenant>[\w-]+)"
_POD = r"(?P<pod>wd\d{1,3})"
_JOBS_LINK = re.compile(rf"{_TENANT}\.{_POD}\.myworkdayjobs\.com{_LOCALE}{_JOB}")
_SITE_LINK = re.compile(rf"{_POD}\.myworkdaysite\.com{_LOCALE}/recruiting/{_TENANT}{_JOB}")
_LOCATION_COUNT = re.compile(r"\d+ Locations", re.IGNORECASE)
_CLOSED_ERROR_CODE = re.compile(r'"errorCode"\s*:\s*"S22"')
_PAGE_SIZE = 20


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_JOBS_LINK, link) or match_link(_SITE_LINK, link)
    if not match:
        return None
    api_url = _build_api_url(link.host, match["tenant"], match["site"])
    job = _fetch_job(fetcher, f"{api_url}/job/{match['job_path']}")
    text = convert_html_to_text(job["jobDescription"])
    company = directory.get_company("workday", f"{match['tenant']}.{match['pod']}", text)
    return FetchedPosting(job["title"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    account, site = board_id.split("/")
    host = f"{account}.myworkdayjobs.com"
    api_url = _build_api_url(host, account.partition(".")[0], site)

    def fetch_page(query: str, offset: int) -> list[ListedPosting]:
        body = {"appliedFacets": {}, "limit": _PAGE_SIZE, "offset": offset, "searchText": query}
        page = fetcher.fetch(f"{api_url}/jobs", json_body=body, is_listing=True).parse_json()
        return [
            ListedPosting(
                external_id=job["externalPath"].rpartition("/")[2],
                title=job.get("title", ""),
                locations=list_locations([job.get("locationsText")]),
                url=f"https://{host}/{site}{job['externalPath']}",
            )
            for job in page["jobPostings"]
            if "externalPath" in job
        ]

    return _resolve_locations(fetcher, api_url, collect_pages(fetch_page))


def _resolve_locations(
    fetcher: Fetcher, api_url: str, postings: list[ListedPosting]
) -> list[ListedPosting]:
    """Replace "2 Locations" with the cities of the detail, or else with the one in the path."""
    resolved = []
    is_detail_available = True
    for posting in postings:
        if posting.locations and not _LOCATION_COUNT.fullmatch(posting.locations[0]):
            resolved.append(posting)
            continue
        job_path = posting.url.partition("/job/")[2]
        job: JsonObject = {"location": job_path.rpartition("/")[0].replace("-", " ")}
        if is_detail_available:
            try:
                job = _fetch_job(fetcher, f"{api_url}/job/{job_path}")
            except PostingClosedError:
                continue
            except HiringSiteError:
                is_detail_available = False
        text = convert_html_to_text(job.get("jobDescription")) or None
        resolved.append(replace(posting, locations=_get_locations(job), description_text=text))
    return resolved


def _build_api_url(host: str, tenant: str, site: str) -> str:
    return f"https://{host}/wday/cxs/{tenant.replace('-', '_')}/{site}"


def _fetch_job(fetcher: Fetcher, url: str) -> JsonObject:
    response = fetcher.fetch(url)
    if response.status_code == HTTPStatus.FORBIDDEN and _CLOSED_ERROR_CODE.search(response.text):
        raise PostingClosedError(f"host={response.url.host} returned errorCode S22")
    return dict(response.parse_json()["jobPostingInfo"])


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    return list_locations([job.get("location"), *(job.get("additionalLocations") or [])])
