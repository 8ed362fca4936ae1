import gzip
import socket
import threading
from contextlib import suppress

import httpx
import pytest

from proofline.integrations.hiring_sites import (
    HiringSites,
    PostingUnreadableError,
    ResponseTooLargeError,
    SiteBlockedError,
    SiteTimeoutError,
    fetcher,
)
from proofline.integrations.hiring_sites.throttle import HostThrottle
from tests.support.hiring_sites import DESCRIPTION_HTML, build_redirect, create_sites

PAGE = f"<h1>Pricing Manager</h1>{DESCRIPTION_HTML}"
LINK = "https://f.example/0"


def create_redirect_chain(redirect_count):
    routes = {
        f"f.example/{index}": build_redirect(f"/{index + 1}") for index in range(redirect_count)
    }
    return create_sites({**routes, f"f.example/{redirect_count}": PAGE})


@pytest.fixture
def endless_header_url():
    """A loopback server that sends one header byte at a time until the client disconnects."""
    stopped = threading.Event()

    def send_header(server):
        connection, _ = server.accept()
        with connection, suppress(OSError):
            connection.sendall(b"HTTP/1.1 200 OK\r\nX-Padding: ")
            while not stopped.wait(0.02):
                connection.sendall(b"x")

    with socket.create_server(("127.0.0.1", 0)) as server:
        threading.Thread(target=send_header, args=(server,), daemon=True).start()
        yield f"http://127.0.0.1:{server.getsockname()[1]}/job"
        stopped.set()


def test_follows_five_redirects():
    assert create_redirect_chain(5).read_posting(LINK).title == "Pricing Manager"


def test_refuses_sixth_redirect():
    with pytest.raises(PostingUnreadableError, match="redirects"):
        create_redirect_chain(6).read_posting(LINK)


def test_refuses_redirect_to_other_scheme():
    with pytest.raises(PostingUnreadableError, match="scheme"):
        create_sites({"f.example/0": build_redirect("ftp://f.example/1")}).read_posting(LINK)


def test_size_limit_applies_to_decoded_body():
    body = gzip.compress(b"x" * (fetcher.MAX_POSTING_BYTES + 1))
    response = httpx.Response(200, content=iter([body]), headers={"Content-Encoding": "gzip"})

    with pytest.raises(ResponseTooLargeError):
        create_sites({"f.example/0": response}).read_posting(LINK)


def test_deadline_ends_response_that_keeps_sending(monkeypatch, endless_header_url):
    monkeypatch.setattr(fetcher, "TIMEOUT_SECONDS", 0.3)

    with pytest.raises(SiteTimeoutError):
        HiringSites(httpx.HTTPTransport(), []).read_posting(endless_header_url)


def test_identifies_itself():
    user_agents = []

    def record_request(request):
        user_agents.append(request.headers["User-Agent"])
        return PAGE

    create_sites({"f.example/0": record_request}).read_posting(LINK)

    assert user_agents == ["Proofline/1.0 (job posting reader)"]


def test_sends_no_cookie_from_earlier_read():
    cookies = []

    def set_cookie(request):
        cookies.append(request.headers.get("Cookie"))
        return httpx.Response(200, html=PAGE, headers={"Set-Cookie": "visitor=1"})

    sites = create_sites({"f.example/0": set_cookie})
    sites.read_posting(LINK)
    sites.read_posting(LINK)

    assert cookies == [None, None]


@pytest.mark.parametrize("retry_after", ["3600", "Fri, 01 Jan 2100 00:00:00 GMT"])
def test_does_not_contact_host_before_retry_after(retry_after):
    requests = []

    def refuse_request(request):
        requests.append(request)
        return httpx.Response(429, headers={"Retry-After": retry_after})

    sites = create_sites({"f.example/0": refuse_request})
    for _ in range(2):
        with pytest.raises(SiteBlockedError):
            sites.read_posting(LINK)

    assert len(requests) == 1


def test_workable_host_has_one_slot():
    throttle = HostThrottle()

    with (
        throttle.acquire_slot("apply.workable.com", timeout=0),
        pytest.raises(SiteTimeoutError),
        throttle.acquire_slot("apply.workable.com", timeout=0),
    ):
        pass
