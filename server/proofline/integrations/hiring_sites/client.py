from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import replace

import httpx

from proofline.integrations.hiring_sites.boards import CompanyDirectory, load_employer_boards
from proofline.integrations.hiring_sites.errors import (
    BoardUnavailableError,
    EndpointNotFoundError,
    HiringSiteError,
    PostingClosedError,
    PostingUnreadableError,
    SiteBlockedError,
)
from proofline.integrations.hiring_sites.fetcher import Fetcher, SiteResponse
from proofline.integrations.hiring_sites.html_text import collapse_whitespace
from proofline.integrations.hiring_sites.models import Board, FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.pages import read_page, requires_login
from proofline.integrations.hiring_sites.providers import PROVIDERS, ashby
from proofline.integrations.hiring_sites.throttle import HostThrottle
from proofline.integrations.hiring_sites.urls import extract_url

_MIN_DESCRIPTION_LENGTH = 80


class HiringSites:
    """Reads postings and boards through one transport. Threads can share an instance."""

    def __init__(
        self, transport: httpx.BaseTransport, boards: Iterable[Board] | None = None
    ) -> None:
        """boards supplies employer names; it defaults to the shipped list."""
        self._transport = transport
        self._throttle = HostThrottle()
        self._directory = CompanyDirectory(load_employer_boards() if boards is None else boards)

    def read_posting(self, url: str) -> FetchedPosting:
        """Raise a HiringSiteError whose class says why the posting could not be read."""
        link = _resolve_selected_job(httpx.URL(extract_url(url)))
        if requires_login(link):
            raise SiteBlockedError(f"host={link.host} requires a login")
        fetcher = Fetcher(self._transport, self._throttle, is_interactive=True)
        with _convert_format_errors():
            posting = self._read_link(fetcher, link)
        title = collapse_whitespace(posting.title)
        if not title or len(posting.description_text) < _MIN_DESCRIPTION_LENGTH:
            raise PostingUnreadableError(f"host={link.host} returned no title or no description")
        return replace(posting, title=title, company=collapse_whitespace(posting.company))

    def list_postings(self, board: Board) -> list[ListedPosting]:
        """Return the open postings of board. Raise BoardUnavailableError on any failure."""
        provider = PROVIDERS.get(board.provider)
        if provider is None:
            raise BoardUnavailableError(f"provider={board.provider} is not supported")
        fetcher = Fetcher(self._transport, self._throttle, is_interactive=False)
        try:
            with _convert_format_errors():
                postings = provider.list_postings(fetcher, board.board_id)
        except HiringSiteError as error:
            raise BoardUnavailableError(f"board_id={board.board_id}: {error}") from error
        posting_by_id = {
            posting.external_id: replace(posting, title=title)
            for posting in postings
            if (title := collapse_whitespace(posting.title))
        }
        return list(posting_by_id.values())

    def _read_link(self, fetcher: Fetcher, link: httpx.URL) -> FetchedPosting:
        try:
            if posting := self._read_from_provider(fetcher, link):
                return posting
        except (EndpointNotFoundError, PostingUnreadableError) as provider_error:
            # Unlisted postings, and sites that only resemble a provider's, still have a page.
            try:
                response = _fetch_page(fetcher, link)
                _require_same_posting(link, response.url)
                return read_page(response)
            except (EndpointNotFoundError, PostingUnreadableError, SiteBlockedError):
                raise provider_error from None
        response = _fetch_page(fetcher, link)
        # A short link, or an employer page that embeds a board, reveals the provider only now.
        target = ashby.find_embedded_link(response) or response.url
        if target != link and (posting := self._read_from_provider(fetcher, target)):
            return posting
        _require_same_posting(link, response.url)
        return read_page(response)

    def _read_from_provider(self, fetcher: Fetcher, link: httpx.URL) -> FetchedPosting | None:
        with _convert_format_errors():
            postings = (
                provider.read_posting(fetcher, link, self._directory)
                for provider in PROVIDERS.values()
            )
            return next(filter(None, postings), None)


def _resolve_selected_job(link: httpx.URL) -> httpx.URL:
    """A LinkedIn list page shows a visitor other jobs than the one that the user had selected."""
    job_id = link.params.get("currentJobId", "")
    if f".{link.host}".endswith(".linkedin.com") and job_id.isdecimal():
        return httpx.URL(f"https://www.linkedin.com/jobs/view/{job_id}")
    return link


def _fetch_page(fetcher: Fetcher, link: httpx.URL) -> SiteResponse:
    if link.host.endswith(".icims.com"):
        # Without this parameter the page is only a frame around the posting.
        link = link.copy_set_param("in_iframe", "1")
    return fetcher.fetch(str(link), accept="text/html")


def _require_same_posting(link: httpx.URL, final_url: httpx.URL) -> None:
    """Sites redirect a removed posting to a parent page, such as the list of open roles."""
    parent_path = f"{final_url.path.rstrip('/')}/"
    removed_path = link.path.removeprefix(parent_path)
    is_parent = link.host == final_url.host and removed_path not in (link.path, "")
    if is_parent and not any(map(str.isdigit, parent_path)) and "apply" not in removed_path:
        raise PostingClosedError(f"host={link.host} redirected to a parent page")


@contextmanager
def _convert_format_errors() -> Iterator[None]:
    """Most provider endpoints are undocumented, so a response can have any shape."""
    try:
        yield
    except (
        AttributeError,
        LookupError,
        RecursionError,
        TypeError,
        ValueError,
        httpx.InvalidURL,
    ) as error:
        raise PostingUnreadableError(f"unexpected response: {type(error).__name__}") from error
