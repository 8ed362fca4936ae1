"""Workable. board_id is the account name."""

import re

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    EndpointNotFoundError,
    PostingClosedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import convert_html_to_text, join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    find_job,
    join_address,
    join_locations,
    list_locations,
    match_link,
)

_HOST = "https://apply.workable.com"
_LINK = re.compile(r"apply\.workable\.com/(?P<account>[\w.-]+)/j/(?P<shortcode>\w+)")


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    account, shortcode = match["account"], match["shortcode"]
    try:
        job = fetcher.fetch_json(f"{_HOST}/api/v2/accounts/{account}/jobs/{shortcode}")
    except EndpointNotFoundError:
        # The posting endpoint is undocumented, so the listing decides whether the job is closed.
        listing = _fetch_listing(fetcher, account)
        job = find_job(listing["jobs"], "shortcode", shortcode)
        text = convert_html_to_text(job["description"])
        return FetchedPosting(
            job["title"], listing["name"], join_locations(_get_locations(job)), text
        )
    if job.get("state", "published") != "published":
        raise PostingClosedError(f"shortcode={shortcode} has state={job['state']}")
    text = join_sections(
        ("", job.get("description")),
        ("Requirements", job.get("requirements")),
        ("Benefits", job.get("benefits")),
    )
    company = directory.get_company("workable", account, text)
    return FetchedPosting(job["title"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    return [
        ListedPosting(
            external_id=job["shortcode"],
            title=job["title"],
            locations=_get_locations(job),
            url=f"{_HOST}/{board_id}/j/{job['shortcode']}",
            description_text=convert_html_to_text(job.get("description")) or None,
        )
        for job in _fetch_listing(fetcher, board_id)["jobs"]
    ]


def _fetch_listing(fetcher: Fetcher, account: str) -> JsonObject:
    url = f"{_HOST}/api/v1/widget/accounts/{account}?details=true"
    return dict(fetcher.fetch_json(url, is_listing=True))


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    locations = job.get("locations") or [job.get("location") or {**job, "region": job.get("state")}]
    addresses = [
        join_address(location.get("city"), location.get("region"), location.get("country"))
        for location in locations
    ]
    is_remote = job.get("remote") or job.get("telecommuting")
    return list_locations([*addresses, "Remote" if is_remote else None])
