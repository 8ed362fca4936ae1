"""Serve the fictional employers' pages and board listings without a network."""

import json
from html import escape

import httpx

from dev.hiring_sites.catalog import FICTIONAL_BOARDS, FICTIONAL_POSTINGS, FictionalPosting

_POSTING_BY_URL = {posting.url: posting for posting in FICTIONAL_POSTINGS}
_FAILURE_BY_HOST = {
    "jobs.blocked.example": (403, "<title>Just a moment...</title>"),
    "jobs.closed.example": (200, "<h1>Sorry, this position has been filled.</h1>"),
    "jobs.unreadable.example": (200, '<div id="root"></div><script src="/app.js"></script>'),
}
_LISTING_URL_BY_PROVIDER = {
    "ashby": "https://api.ashbyhq.com/posting-api/job-board/{}",
    "greenhouse": "https://boards-api.greenhouse.io/v1/boards/{}/jobs",
    "lever": "https://api.lever.co/v0/postings/{}",
}
_BOARD_BY_URL = {
    _LISTING_URL_BY_PROVIDER[board.provider].format(board.board_id): board
    for board in FICTIONAL_BOARDS
}


def create_fake_transport() -> httpx.BaseTransport:
    return httpx.MockTransport(_handle_request)


def _handle_request(request: httpx.Request) -> httpx.Response:
    url = f"https://{request.url.host}{request.url.path.rstrip('/')}"
    if posting := _POSTING_BY_URL.get(url):
        return httpx.Response(200, html=_render_page(posting))
    if board := _BOARD_BY_URL.get(url):
        postings = [item for item in FICTIONAL_POSTINGS if item.board_id == board.board_id]
        return httpx.Response(200, json=_build_listing(board.provider, postings))
    if request.url.host in _FAILURE_BY_HOST:
        status_code, page = _FAILURE_BY_HOST[request.url.host]
        return httpx.Response(status_code, html=page)
    if request.url.host.endswith(".example"):
        return httpx.Response(404, html="<h1>Not found</h1>")
    raise httpx.ConnectError(f"host={request.url.host} is not a fictional site")


def _render_page(posting: FictionalPosting) -> str:
    data = {
        "@context": "https://schema.org",
        "@type": "JobPosting",
        "title": posting.title,
        "hiringOrganization": {"@type": "Organization", "name": posting.company},
        "jobLocation": [{"address": location} for location in posting.location.split("; ")],
        "description": posting.description_html,
    }
    return (
        f'<script type="application/ld+json">{json.dumps(data)}</script>'
        f"<h1>{escape(posting.title)}</h1>{posting.description_html}"
    )


def _build_listing(provider: str, postings: list[FictionalPosting]) -> object:
    jobs = [_build_job(provider, posting) for posting in postings]
    return jobs if provider == "lever" else {"jobs": jobs}


def _build_job(provider: str, posting: FictionalPosting) -> dict[str, object]:
    locations = posting.location.split("; ")
    if provider == "greenhouse":
        return {
            "id": posting.posting_id,
            "title": posting.title,
            "location": {"name": posting.location},
            "absolute_url": posting.url,
            "content": escape(posting.description_html),
        }
    if provider == "lever":
        return {
            "id": posting.posting_id,
            "text": posting.title,
            "categories": {"allLocations": locations},
            "hostedUrl": posting.url,
            "description": posting.description_html,
        }
    return {
        "id": posting.posting_id,
        "title": posting.title,
        "location": locations[0],
        "secondaryLocations": [{"location": location} for location in locations[1:]],
        "jobUrl": posting.url,
        "descriptionHtml": posting.description_html,
    }
