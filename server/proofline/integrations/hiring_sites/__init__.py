"""Read postings and board listings from employers' hiring sites."""

from proofline.integrations.hiring_sites.address_guard import create_public_transport
from proofline.integrations.hiring_sites.boards import load_employer_boards
from proofline.integrations.hiring_sites.client import HiringSites
from proofline.integrations.hiring_sites.errors import (
    BoardUnavailableError,
    HiringSiteError,
    InvalidUrlError,
    NonPublicAddressError,
    PostingClosedError,
    PostingUnreadableError,
    ResponseTooLargeError,
    SiteBlockedError,
    SiteTimeoutError,
)
from proofline.integrations.hiring_sites.models import Board, FetchedPosting, ListedPosting
from proofline.integrations.hiring_sites.urls import extract_url, normalize_posting_url

__all__ = [
    "Board",
    "BoardUnavailableError",
    "FetchedPosting",
    "HiringSiteError",
    "HiringSites",
    "InvalidUrlError",
    "ListedPosting",
    "NonPublicAddressError",
    "PostingClosedError",
    "PostingUnreadableError",
    "ResponseTooLargeError",
    "SiteBlockedError",
    "SiteTimeoutError",
    "create_public_transport",
    "extract_url",
    "load_employer_boards",
    "normalize_posting_url",
]
