"""Fictional employers behind an HTTP transport."""

from dev.hiring_sites.catalog import FICTIONAL_BOARDS, SAMPLE_LINKS
from dev.hiring_sites.transport import create_fake_transport

__all__ = ["FICTIONAL_BOARDS", "SAMPLE_LINKS", "create_fake_transport"]
