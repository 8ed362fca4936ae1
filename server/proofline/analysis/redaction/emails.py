import re
from collections.abc import Iterator

from proofline.analysis.redaction.vocabulary import (
    BRACKETED_DOT,
    DOMAIN_LABEL,
    IP_ADDRESS,
    TOP_LEVEL_DOMAIN,
    UNSPACED_SCRIPTS,
    WORD_CHARACTER,
    build_alternation,
    get_words,
    is_title_case_name,
)

_SPELLED_DOT = rf"(?:{BRACKETED_DOT}| dot | \. )"
_DOT = rf"(?:{_SPELLED_DOT}|\.)"
_LOCAL_CHARACTER = rf"(?:{WORD_CHARACTER}|[.+%'-])"
# The lookbehinds and possessive quantifiers keep the scan linear on long unbroken text.
_LOCAL_PART = (
    rf"(?<!{_LOCAL_CHARACTER})[.'-]*+"
    rf"(?P<local>{_LOCAL_CHARACTER}++(?:(?:{_SPELLED_DOT}| underscore ){_LOCAL_CHARACTER}++){{0,4}}"
    rf"|(?<![{UNSPACED_SCRIPTS}])[{UNSPACED_SCRIPTS}]++"
    r'|"[^"\n]{1,64}")'
)
_BRACKETED_AT = r" ?[\[({<] ?(?:at|a|@|arroba) ?[\])}>] ?| [-_*]at[-_*] "
_KNOWN_DOMAIN = rf"(?P<domain>(?:{DOMAIN_LABEL}{_DOT}){{1,6}}{TOP_LEVEL_DOMAIN})"
_ANY_DOMAIN = rf"(?:{DOMAIN_LABEL}{_DOT}){{1,6}}[^\W\d_{UNSPACED_SCRIPTS}]{{2,}}"
_WRAPPED_DOMAIN = rf"(?:{DOMAIN_LABEL}\s?[.,]\s?){{1,4}}(?:com|org|net|edu)\b"
_UNSPACED_DOMAIN = rf"[{UNSPACED_SCRIPTS}]{{1,63}}\.\w+"
_MAIL_PROVIDER = rf"{build_alternation('mail_providers')}\b"

_EXPLICIT_EMAIL = re.compile(
    rf"{_LOCAL_PART}(?:\n?@\n?|%40|&#64;|{_BRACKETED_AT})"
    rf"(?:{_ANY_DOMAIN}|{_WRAPPED_DOMAIN}|{_UNSPACED_DOMAIN}|{_MAIL_PROVIDER}|\[?{IP_ADDRESS}\]?)",
    re.IGNORECASE,
)
# The lookahead lets matches overlap: in "me at jo at example.com" the second "at" is the sign.
_SPACED_EMAIL = re.compile(
    rf"(?={_LOCAL_PART}(?P<at> ?@ ?| at ){_KNOWN_DOMAIN})",
    re.IGNORECASE,
)
_JOINED_EMAIL = re.compile(
    rf"(?<![\w.-])[\w.-]{{1,64}}[_-]at[_-][\w.-]{{1,64}}[_-]dot[_-]{TOP_LEVEL_DOMAIN}",
    re.IGNORECASE,
)
_EMAIL_CUE = re.compile(
    rf"\b{build_alternation('email_cues')}(?: me| us| address)?(?: at| to| on| is| via)?[: -]+$",
    re.IGNORECASE,
)
_FIELD_START = re.compile(r"(?:\A|[|•·\n\t]) ?$")
_ADDRESS_SYNTAX = re.compile(r"\w[._+]\w{2}|[a-z]\d")
_CUE_DISTANCE = 30
_PROSE_WORDS = get_words("prose_words")
_NAMES_LIKE_DOMAINS = get_words("names_like_domains")


def find_email_spans(text: str) -> Iterator[tuple[int, int]]:
    for match in _EXPLICIT_EMAIL.finditer(text):
        yield match.start("local"), match.end()
    for match in _JOINED_EMAIL.finditer(text):
        yield match.span()
    for match in _SPACED_EMAIL.finditer(text):
        if _is_spaced_email(match):
            yield match.start("local"), match.end("domain")


def _is_spaced_email(match: re.Match[str]) -> bool:
    """Tell "jo at example dot com" from "Analyst at Booking.com" and "hosted at example.com"."""
    local_part, domain = match["local"].lower(), match["domain"].lower()
    if local_part in _PROSE_WORDS or domain.split()[0] in _PROSE_WORDS:
        return False
    if is_title_case_name(match["domain"]):
        return False
    if re.search(_SPELLED_DOT, domain) or re.match(_MAIL_PROVIDER, domain):
        return True
    if domain in _NAMES_LIKE_DOMAINS:
        return False
    preceding_text = match.string[max(match.start() - _CUE_DISTANCE, 0) : match.start()]
    is_lower_case_field = match["local"].islower() and _FIELD_START.search(preceding_text)
    return bool(
        ("@" in match["at"] and not match["domain"].istitle())
        or _ADDRESS_SYNTAX.search(local_part)
        or _EMAIL_CUE.search(preceding_text)
        or is_lower_case_field
    )
