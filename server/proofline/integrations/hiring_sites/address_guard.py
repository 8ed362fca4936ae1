"""A transport that connects only to public addresses."""

import socket
from collections.abc import Callable
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx

from proofline.integrations.hiring_sites.errors import NonPublicAddressError

Resolver = Callable[[str], list[str]]

_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")


class PublicAddressTransport(httpx.BaseTransport):
    """Resolve the host once, check every address, and connect to a checked address.

    The inner transport receives the address instead of the name, so a second DNS answer cannot
    redirect the connection. Each redirect is a new request and is checked again.
    """

    def __init__(self, transport: httpx.BaseTransport, resolve_host: Resolver) -> None:
        self._transport = transport
        self._resolve_host = resolve_host

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        host = request.url.raw_host.decode("ascii")
        try:
            addresses = [ip_address(address) for address in self._resolve_host(host)]
        except (OSError, UnicodeError) as error:
            raise httpx.ConnectError(f"host={host} does not resolve") from error
        if not all(_is_public(address) for address in addresses):
            raise NonPublicAddressError(f"host={host} resolves to a non-public address")
        for address in addresses:
            pinned_request = httpx.Request(
                request.method,
                request.url.copy_with(host=str(address)),
                headers=request.headers,
                stream=request.stream,
                extensions={**request.extensions, "sni_hostname": host},
            )
            try:
                return self._transport.handle_request(pinned_request)
            except httpx.ConnectError:
                continue
        raise httpx.ConnectError(f"no address of host={host} accepts a connection")

    def close(self) -> None:
        self._transport.close()


def create_public_transport() -> httpx.BaseTransport:
    # The pool is keyed by address. A kept-alive connection would be reused for another host on
    # the same address without verifying that host's certificate.
    limits = httpx.Limits(max_connections=200, max_keepalive_connections=0)
    return PublicAddressTransport(httpx.HTTPTransport(limits=limits), _resolve_host)


def _resolve_host(host: str) -> list[str]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    # IPv4-mapped, NAT64 and 6to4 addresses embed an IPv4 address that is_global does not examine.
    if isinstance(address, IPv6Address) and (
        address not in _GLOBAL_UNICAST_NETWORK or address.sixtofour
    ):
        return False
    return address.is_global and not address.is_multicast
