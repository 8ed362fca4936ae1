"""One adapter module per applicant-tracking provider."""

from typing import Protocol

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory
from proofline.integrations.hiring_sites.fetcher import Fetcher
from proofline.integrations.hiring_sites.models import FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.providers import (
    amazon,
    ashby,
    eightfold,
    greenhouse,
    lever,
    oracle,
    smartrecruiters,
    workable,
    workday,
)


class Provider(Protocol):
    def read_posting(
        self, fetcher: Fetcher, link: httpx.URL, directory: CompanyDirectory
    ) -> FetchedPosting | None:
        """Return None, without a request, if link does not belong to this provider."""

    def list_postings(self, fetcher: Fetcher, board_id: str) -> list[ListedPosting]: ...


PROVIDERS: dict[str, Provider] = {
    "amazon": amazon,
    "ashby": ashby,
    "eightfold": eightfold,
    "greenhouse": greenhouse,
    "lever": lever,
    "oracle": oracle,
    "smartrecruiters": smartrecruiters,
    "workable": workable,
    "workday": workday,
}
