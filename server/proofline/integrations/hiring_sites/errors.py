class HiringSiteError(Exception):
    """Base class of every failure to read a posting or a board."""


class InvalidUrlError(HiringSiteError):
    """The input holds no http or https URL."""


class NonPublicAddressError(HiringSiteError):
    """The host, or a redirect target, resolves to an address outside the public internet."""


class SiteBlockedError(HiringSiteError):
    """The site refuses automated clients or requires a login."""


class PostingClosedError(HiringSiteError):
    """The posting no longer exists or no longer accepts applications."""


class EndpointNotFoundError(PostingClosedError):
    """HTTP 404. From a provider's API this is inconclusive: unlisted postings return it too."""


class PostingUnreadableError(HiringSiteError):
    """The request failed, or the response holds no posting."""


class ResponseTooLargeError(PostingUnreadableError):
    """The decoded body exceeds the size limit."""


class SiteTimeoutError(PostingUnreadableError):
    """The site did not answer within the time limit."""


class BoardUnavailableError(HiringSiteError):
    """The board's listing could not be read completely."""
