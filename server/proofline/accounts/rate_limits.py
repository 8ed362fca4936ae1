"""Limits on the routes that need no token."""

import ipaddress
from contextlib import suppress

from fastapi import Request

from proofline.core.rate_limits import RateLimit
from proofline.runtime import AppRuntime

CODES_PER_EMAIL = RateLimit("codes", max_count=5, window_seconds=15 * 60)
# With 5 attempts a code, this bounds the guesses against one account at 150 a day.
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes", max_count=30, window_seconds=24 * 60 * 60)
# Sized for a class of 500 that signs in at once from one campus address.
CODES_PER_CLIENT = RateLimit("client_codes", max_count=1000, window_seconds=15 * 60)
SIGN_INS_PER_CLIENT = RateLimit("client_sign_ins", max_count=2000, window_seconds=15 * 60)

_IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _get_client_network(request: Request) -> str:
    """Return the client's address, or its /64 for IPv6, where one subscriber holds them all."""
    host = request.client.host if request.client else ""
    with suppress(ValueError):
        address = ipaddress.IPv6Address(host)
        network = ipaddress.IPv6Network((address, _IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


def limit_client_codes(runtime: AppRuntime, request: Request) -> None:
    runtime.rate_limiter.enforce_limit(CODES_PER_CLIENT, subject=_get_client_network(request))


def limit_client_sign_ins(runtime: AppRuntime, request: Request) -> None:
    runtime.rate_limiter.enforce_limit(SIGN_INS_PER_CLIENT, subject=_get_client_network(request))
