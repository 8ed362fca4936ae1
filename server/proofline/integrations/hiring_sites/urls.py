import re
from urllib.parse import parse_qsl, urlencode

import httpx

from proofline.integrations.hiring_sites.errors import InvalidUrlError

_MAX_URL_LENGTH = 2048

_URL_CHARACTER = r"[^\s<>\"“”]"
_URL = re.compile(rf"https?://{_URL_CHARACTER}+", re.IGNORECASE)
_SCHEMELESS_URL = re.compile(rf"(?<![^\s(<\"“])(?:[\w-]+\.)+[a-zA-Z]{{2,}}/{_URL_CHARACTER}*")
_INVISIBLE_CHARACTERS = re.compile("[\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
_TRAILING_PUNCTUATION = ".,;:!?'’]}*"
_TRACKING_PARAMETER = re.compile(
    r"utm_.*|gh_src|lever-(?:source.*|origin)|oga|embed|mobile|needsredirect|ats|icims|in_iframe"
    r"|source|src|ref|refid|trk|trackingid|gclid|fbclid|mc_[ce]id",
    re.IGNORECASE,
)
_APPLY_SUFFIX = re.compile(r"(?<=.)/(?:apply(?:/[A-Za-z]+)?|application)$")
_LOCALE_PREFIX = re.compile(r"^/[a-z]{2}[-_][A-Z]{2}(?=/)")


def extract_url(text: str) -> str:
    """Return the first web URL in text. Raise InvalidUrlError if there is none."""
    text = _INVISIBLE_CHARACTERS.sub("", text)
    if match := _URL.search(text):
        url = match[0]
    elif match := _SCHEMELESS_URL.search(text):
        url = f"https://{match[0]}"
    else:
        raise InvalidUrlError("text contains no http or https URL")
    url = url.rstrip(_TRAILING_PUNCTUATION)
    if url.count(")") > url.count("("):
        url = url[: url.rindex(")")]
    return str(_parse_url(url.replace("&amp;", "&")).copy_with(userinfo=b""))


def normalize_posting_url(url: str) -> str:
    """Return a key that is equal for links to the same posting. It is not meant to be requested."""
    parsed = _parse_url(url.strip())
    host = parsed.host.removeprefix("www.")
    if host.endswith(".greenhouse.io"):
        host = "job-boards.greenhouse.io"
    path = _LOCALE_PREFIX.sub("", _APPLY_SUFFIX.sub("", parsed.path.rstrip("/")))
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parsed.query.decode())
        if not _TRACKING_PARAMETER.fullmatch(name) and not path.endswith(f"/{value}")
    )
    query = f"?{urlencode(parameters)}" if parameters else ""
    # A single-page careers site identifies the posting in a fragment such as #/jobs/12.
    route = f"#{parsed.fragment}" if parsed.fragment.startswith(("/", "!")) else ""
    return f"https://{host}{path}{query}{route}"


def _parse_url(url: str) -> httpx.URL:
    try:
        parsed = httpx.URL(url)
        has_host = bool(parsed.host)
    except (httpx.InvalidURL, UnicodeError) as error:
        raise InvalidUrlError("url is malformed") from error
    if not has_host or not 0 < (parsed.port or 1) < 2**16 or len(str(parsed)) > _MAX_URL_LENGTH:
        raise InvalidUrlError(f"url has no valid host and port, or exceeds {_MAX_URL_LENGTH} bytes")
    return parsed
