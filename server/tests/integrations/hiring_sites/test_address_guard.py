"""The resolver and the transport are stubs: these tests open no socket."""

import httpx
import pytest

from proofline.integrations.hiring_sites import (
    HiringSites,
    NonPublicAddressError,
    PostingUnreadableError,
)
from proofline.integrations.hiring_sites.address_guard import PublicAddressTransport
from tests.support.hiring_sites import DESCRIPTION_HTML, build_redirect

PUBLIC_ADDRESS = "93.184.216.34"
LINK = "https://careers.example/job"


def serve_posting(request):
    return httpx.Response(200, html=f"<h1>Pricing Manager</h1>{DESCRIPTION_HTML}")


def create_guarded_sites(resolve_host, handle_request=serve_posting):
    requests = []

    def record_request(request):
        requests.append(request)
        return handle_request(request)

    transport = PublicAddressTransport(httpx.MockTransport(record_request), resolve_host)
    return HiringSites(transport, []), requests


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "169.254.10.10",
        "172.16.0.1",
        "192.168.1.1",
        "224.0.0.1",
        "::",
        "::1",
        "fc00::1",
        "fe80::1",
        "ff0e::1",
        "::ffff:10.1.2.3",
        "64:ff9b::a01:203",
        "2002:a01:203::1",
    ],
)
def test_refuses_host_with_any_non_public_address(address):
    sites, requests = create_guarded_sites(lambda host: [PUBLIC_ADDRESS, address])

    with pytest.raises(NonPublicAddressError):
        sites.read_posting(LINK)
    assert requests == []


def test_connects_to_checked_address_under_original_name():
    sites, requests = create_guarded_sites(lambda host: [PUBLIC_ADDRESS])

    sites.read_posting(LINK)

    [request] = requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "careers.example"


@pytest.mark.parametrize("location", ["https://intranet.example/admin", "/second-lookup"])
def test_checks_address_again_on_redirect(location):
    answers = iter([[PUBLIC_ADDRESS], ["10.1.2.3"]])
    sites, requests = create_guarded_sites(
        lambda host: next(answers), lambda request: build_redirect(location)
    )

    with pytest.raises(NonPublicAddressError):
        sites.read_posting(LINK)
    assert len(requests) == 1


def test_tries_next_address_when_connection_fails():
    def refuse_ipv6(request):
        if request.url.host != PUBLIC_ADDRESS:
            raise httpx.ConnectError("network is unreachable")
        return serve_posting(request)

    sites, _ = create_guarded_sites(
        lambda host: ["2606:2800:220:1::1", PUBLIC_ADDRESS], refuse_ipv6
    )

    assert sites.read_posting(LINK).title == "Pricing Manager"


def test_unresolvable_host_is_unreadable():
    def fail_lookup(host):
        raise OSError("unknown host")

    with pytest.raises(PostingUnreadableError):
        create_guarded_sites(fail_lookup)[0].read_posting(LINK)
