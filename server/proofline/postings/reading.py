"""Turn a link or pasted text into a posting that is not yet saved. No database access."""

from dataclasses import asdict
from typing import Literal

import structlog

from proofline.analysis.postings.company import infer_company
from proofline.analysis.postings.header import find_header_company, find_location, find_title
from proofline.analysis.postings.keywords import extract_keywords
from proofline.analysis.postings.requirements import extract_requirements
from proofline.core.errors import InvalidInputError
from proofline.core.limits import MAX_NAME_CHARACTERS, MAX_PASTED_CHARACTERS
from proofline.integrations.hiring_sites import (
    FetchedPosting,
    HiringSiteError,
    HiringSites,
    InvalidUrlError,
    NonPublicAddressError,
    PostingClosedError,
    ResponseTooLargeError,
    SiteBlockedError,
    extract_url,
)
from proofline.models.postings import Posting

FailureOutcome = Literal["blocked", "closed", "unreadable"]

_MIN_PASTED_WORD_COUNT = 30

logger = structlog.get_logger()


def parse_link(text: str) -> str:
    try:
        return extract_url(text)
    except InvalidUrlError as error:
        raise InvalidInputError("invalid_url", "url must be an http or https link.") from error


def fetch_posting(hiring_sites: HiringSites, *, user_id: str, url: str) -> Posting | FailureOutcome:
    try:
        fetched = hiring_sites.read_posting(url)
    except NonPublicAddressError as error:
        raise InvalidInputError(
            "non_public_address", "url is not on the public internet."
        ) from error
    except ResponseTooLargeError as error:
        raise InvalidInputError("posting_too_large", "The page is larger than 5 MB.") from error
    except HiringSiteError as error:
        logger.info("posting_not_read", error_type=type(error).__name__)
        if isinstance(error, SiteBlockedError):
            return "blocked"
        return "closed" if isinstance(error, PostingClosedError) else "unreadable"
    return _build_posting(fetched, user_id=user_id, url=url)


def parse_posting_text(text: str, *, user_id: str, url: str | None) -> Posting | FailureOutcome:
    title = find_title(text)
    company = find_header_company(text, title=title) or infer_company(text)
    fetched = FetchedPosting(title, company, find_location(text), text)
    posting = _build_posting(fetched, user_id=user_id, url=url)
    is_posting = posting.requirements or (title and len(text.split()) >= _MIN_PASTED_WORD_COUNT)
    return posting if is_posting else "unreadable"


def _build_posting(fetched: FetchedPosting, *, user_id: str, url: str | None) -> Posting:
    description = _fit_text(fetched.description_text, MAX_PASTED_CHARACTERS)
    company = _fit_text(fetched.company, MAX_NAME_CHARACTERS)
    return Posting(
        user_id=user_id,
        url=url,
        title=_fit_text(fetched.title, MAX_NAME_CHARACTERS),
        company=company,
        location=_fit_text(fetched.location, MAX_NAME_CHARACTERS),
        description=description,
        requirements=[asdict(requirement) for requirement in extract_requirements(description)],
        keywords=extract_keywords(description, company=company),
    )


def _fit_text(text: str, max_length: int) -> str:
    """A site's JSON can hold a lone surrogate, which MySQL cannot store."""
    return text[:max_length].encode(errors="ignore").decode()
