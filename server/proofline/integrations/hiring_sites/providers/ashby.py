"""Ashby. board_id is the job board's name."""

import json
import re
from http import HTTPStatus
from urllib.parse import quote, unquote

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    EndpointNotFoundError,
    PostingClosedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher, SiteResponse
from proofline.integrations.hiring_sites.html_text import convert_html_to_text
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    UUID,
    JsonObject,
    find_job,
    join_locations,
    list_locations,
    match_link,
)

_HOST = "jobs.ashbyhq.com"
_BOARD = rf"{re.escape(_HOST)}/(?P<name>[\w.%-]+)"
_LINK = re.compile(rf"{_BOARD}/(?P<job_id>{UUID})")
_APP_DATA = re.compile(r"window\.__appData\s*=\s*")


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    name, job_id = match["name"], match["job_id"]
    # The page is far smaller than the listing and names the employer.
    page = fetcher.fetch(f"https://{_HOST}/{name}/{job_id}", accept="text/html")
    if app_data := _parse_app_data(page):
        job = app_data["posting"]
        if not job:
            raise PostingClosedError(f"job_id={job_id} has no posting data")
        return FetchedPosting(
            title=job["title"],
            company=app_data["organization"]["name"],
            location=join_locations(
                [job.get("locationName"), *(job.get("secondaryLocationNames") or [])]
            ),
            description_text=convert_html_to_text(job["descriptionHtml"]),
        )
    if page.status_code != HTTPStatus.NOT_FOUND:
        page.raise_for_status()
    job = find_job(_fetch_jobs(fetcher, name), "id", job_id)
    text = convert_html_to_text(job["descriptionHtml"])
    company = directory.get_company("ashby", unquote(name), text)
    return FetchedPosting(job["title"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    try:
        jobs = _fetch_jobs(fetcher, quote(board_id))
    except EndpointNotFoundError:
        return _list_embedded_postings(fetcher, quote(board_id))
    return [
        ListedPosting(
            external_id=job["id"],
            title=job["title"],
            locations=_get_locations(job),
            url=job["jobUrl"],
            description_text=convert_html_to_text(job.get("descriptionHtml")) or None,
        )
        for job in jobs
        if job.get("isListed", True)
    ]


def find_embedded_link(page: SiteResponse) -> httpx.URL | None:
    """An employer's page has the job id in its URL and the board's name in its markup."""
    job_id = page.url.params.get("ashby_jid", "")
    match = re.search(_BOARD, page.text) if re.fullmatch(UUID, job_id) else None
    return httpx.URL(f"https://{match[0]}/{job_id}") if match else None


def _fetch_jobs(fetcher: Fetcher, name: str) -> list[JsonObject]:
    url = f"https://api.ashbyhq.com/posting-api/job-board/{name}"
    return list(fetcher.fetch_json(url, is_listing=True)["jobs"])


def _list_embedded_postings(fetcher: Fetcher, name: str) -> list[ListedPosting]:
    """Read the public board page of an employer that has not enabled the posting API."""
    page = fetcher.fetch(f"https://{_HOST}/{name}?embed=js", accept="text/html", is_listing=True)
    page.raise_for_status()
    return [
        ListedPosting(
            external_id=job["id"],
            title=job["title"],
            locations=list_locations([job.get("locationName")]),
            url=f"https://{_HOST}/{name}/{job['id']}",
        )
        for job in _parse_app_data(page)["jobBoard"]["jobPostings"]
    ]


def _parse_app_data(page: SiteResponse) -> JsonObject:
    match = _APP_DATA.search(page.text)
    return json.JSONDecoder().raw_decode(page.text, match.end())[0] if match else {}


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    secondary = [location.get("location") for location in job.get("secondaryLocations") or []]
    # isRemote is also true for hybrid roles.
    remote = "Remote" if job.get("workplaceType") == "Remote" else None
    return list_locations([job.get("location"), *secondary, remote])
