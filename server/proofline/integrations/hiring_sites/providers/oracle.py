"""Oracle Recruiting Cloud. board_id is host/siteNumber."""

import re
from urllib.parse import quote

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.errors import (
    PostingClosedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.html_text import join_sections
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers.common import (
    JsonObject,
    collect_pages,
    join_locations,
    list_locations,
    match_link,
)

_SITE = r"(?:/hcmUI/CandidateExperience)?/[\w-]+/sites/(?P<site>[\w-]+)"
_LINK = re.compile(rf"[^/]+{_SITE}/(?:job|(?:requisitions|jobs)/preview)/(?P<job_id>[\w-]+)")
_API_PATH = "hcmRestApi/resources/latest"
_PAGE_SIZE = 200


def read_posting(
    fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
) -> FetchedPosting | None:
    match = match_link(_LINK, link)
    if not match:
        return None
    finder = f"ById;Id=%22{match['job_id']}%22,siteNumber={match['site']}"
    items = fetcher.fetch_json(
        f"https://{link.host}/{_API_PATH}/recruitingCEJobRequisitionDetails"
        f"?expand=all&onlyData=true&finder={finder}"
    )["items"]
    if not items:
        raise PostingClosedError(f"job_id={match['job_id']} has no requisition")
    job = items[0]
    text = join_sections(
        ("", job.get("ExternalDescriptionStr")),
        ("Responsibilities", job.get("ExternalResponsibilitiesStr")),
        ("Qualifications", job.get("ExternalQualificationsStr")),
        ("About us", job.get("CorporateDescriptionStr")),
    )
    company = directory.get_company("oracle", link.host, text)
    return FetchedPosting(job["Title"], company, join_locations(_get_locations(job)), text)


def list_postings(fetcher: Fetcher, board_id: str) -> list[ListedPosting]:
    host, site = board_id.split("/")

    def fetch_page(query: str, offset: int) -> list[ListedPosting]:
        keyword = f",keyword=%22{quote(query)}%22" if query else ""
        finder = f"findReqs;siteNumber={site},limit={_PAGE_SIZE},offset={offset}{keyword}"
        page = fetcher.fetch_json(
            f"https://{host}/{_API_PATH}/recruitingCEJobRequisitions"
            f"?onlyData=true&expand=requisitionList&finder={finder}",
            is_listing=True,
        )
        return [
            ListedPosting(
                external_id=str(job["Id"]),
                title=job["Title"],
                locations=_get_locations(job),
                url=f"https://{host}/hcmUI/CandidateExperience/en/sites/{site}/job/{job['Id']}",
            )
            for job in page["items"][0]["requisitionList"]
        ]

    return collect_pages(fetch_page)


def _get_locations(job: JsonObject) -> tuple[str, ...]:
    secondary = [location.get("Name") for location in job.get("secondaryLocations") or []]
    return list_locations([job.get("PrimaryLocation"), *secondary])
