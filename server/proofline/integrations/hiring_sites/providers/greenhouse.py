"""Greenhouse. board_id is the board token."""

import re
from urllib.parse import quote

import httpx

from proofline.analysis.postings.company import get_domain_label
from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import collapse_whitespace, convert_html_to_text
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    list_locations,
    match_link,
)

_API = "https://boards-api.greenhouse.io/v1/boards"
_HOST = r"(?:job-)?boards(?:\.eu)?\.greenhouse\.io"
_LINK = re.compile(rf"{_HOST}/(?P<token>[\w-]+)/jobs/(?P<job_id>\d+)")
_EMBED_LINK = re.compile(rf"{_HOST}/embed/job_app")


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    if match := match_link(_LINK, link):
        token, job_id = match["token"], match["job_id"]
    else:
        job_id = link.params.get("token" if match_link(_EMBED_LINK, link) else "gh_jid", "")
        if not job_id.isdecimal():
            return None
        token = link.params.get("for") or _find_token(fetcher, link, job_id)
    job = fetcher.fetch_json(f"{_API}/{quote(token, safe='')}/jobs/{job_id}")
    text = convert_html_to_text(job["content"])
    company = job.get("company_name") or directory.get_company("greenhouse", token, text)
    return FetchedPosting(job["title"], company, _get_location_text(job), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    listing = fetcher.fetch_json(f"{_API}/{board_id}/jobs?content=true", is_listing=True)
    return [
        ListedPosting(
            external_id=str(job["id"]),
            title=job["title"],
            locations=_get_locations(job),
            url=job["absolute_url"],
            description_text=convert_html_to_text(job.get("content")) or None,
        )
        for job in listing["jobs"]
    ]


def _find_token(fetcher: Fetcher, link: httpx.URL, job_id: str) -> str:
    """The embed page redirects to a URL with the token; most tokens are also the domain's name."""
    response = fetcher.fetch(
        f"https://boards.greenhouse.io/embed/job_app?token={job_id}", follow_redirects=False
    )
    target = httpx.URL(response.headers.get("Location", ""))
    return str(target.params.get("for") or get_domain_label(link.host))


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    return list_locations(re.split(r"[;|•]", _get_location_text(job)))


def _get_location_text(job: JsonObject) -> str:
    return collapse_whitespace((job.get("location") or {}).get("name"))
