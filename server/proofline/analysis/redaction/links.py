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

_PATH_CHARACTER = r"[^\s<>\"|()\[\]{}•·“”—、。,;]"
_PATH_PARENTHESES = rf"\({_PATH_CHARACTER}{{0,100}}\)"
_PATH_PUNCTUATION = rf"[,;](?![{UNSPACED_SCRIPTS}])(?={_PATH_CHARACTER})"
# PDF text wraps a long link after a hyphen or a slash.
_LINE_WRAP = r"(?<=[-/])\n(?=(?-i:[a-z0-9]))"
_PATH = rf"(?:{_PATH_CHARACTER}|{_PATH_PARENTHESES}|{_PATH_PUNCTUATION}|{_LINE_WRAP})"
_HOST_START = rf"(?<!{WORD_CHARACTER})(?<!{WORD_CHARACTER}-)(?<!--)"

_EXPLICIT_LINK = re.compile(
    rf"(?:(?:https?|hxxps?|s?ftp) ?:/{{1,2}} ?|{_HOST_START}www\d?\. ?){_PATH}+", re.IGNORECASE
)
_BARE_LINK = re.compile(
    rf"{_HOST_START}(?P<host>(?:{DOMAIN_LABEL}(?:\.|{BRACKETED_DOT})){{1,6}}{TOP_LEVEL_DOMAIN})"
    rf"(?P<path>(?::\d{{2,5}})?(?:/| / ?(?=in ?/ ?)in ?/ ?|[?#](?=\w)){_PATH}*|:\d{{2,5}})?",
    re.IGNORECASE,
)
_SPELLED_LINK = re.compile(
    rf"{_HOST_START}(?P<name>{DOMAIN_LABEL})(?: dot {DOMAIN_LABEL}){{0,3}} dot {TOP_LEVEL_DOMAIN}"
    rf"(?:(?:/| slash ){_PATH}+)*",
    re.IGNORECASE,
)
# A port or a lower-case path makes a link of any host, unless it is a file or a library.
_UNLISTED_HOST_LINK = re.compile(
    rf"{_HOST_START}(?:(?:{DOMAIN_LABEL}\.){{1,6}}(?!{build_alternation('file_extensions')}/)"
    rf"(?<=[\w-]{{3}}\.)[a-z]{{2,20}}/[a-z~@]|{IP_ADDRESS}(?::\d|/[a-z])){_PATH}*"
)
_SPACED_PROFILE_LINK = re.compile(rf"\b(?:linkedin|github) ?\. ?com ?/ ?{_PATH}+", re.IGNORECASE)
_PROFILE_PATH = re.compile(r"(?:\blinkedin(?:/in)?|\bgithub|(?<![\w/])/?in)/\w+-[\w-]+", re.I)
_LINK_CUE = re.compile(rf"\b{build_alternation('link_cues')}\b", re.IGNORECASE)
_COMPANY_CUE = re.compile(rf"(?:\b{build_alternation('company_cues')},?|@) $", re.IGNORECASE)
_COMPANY_NAME = re.compile(r"[A-Z][A-Za-z0-9]*\.(?:com|io|ai|AI|org|net|co)")
_RUN_ON_SENTENCE = re.compile(r"[^.]+\.(?!Com|Org|Net|Edu|Dev|Io)[A-Z][a-z]+|[A-Za-z]\.[A-Za-z]+")
_CUE_DISTANCE = 40
_TRAILING_PUNCTUATION = ".,:;!?'*…"
_NAMES_LIKE_DOMAINS = get_words("names_like_domains")
_PROFILE_HOSTS = get_words("profile_hosts")
_PROSE_WORDS = get_words("prose_words")


def find_link_spans(text: str) -> Iterator[tuple[int, int]]:
    matches = [
        *_EXPLICIT_LINK.finditer(text),
        *_UNLISTED_HOST_LINK.finditer(text),
        *_SPACED_PROFILE_LINK.finditer(text),
        *_PROFILE_PATH.finditer(text),
        *(match for match in _BARE_LINK.finditer(text) if _is_bare_link(match)),
        *(
            match
            for match in _SPELLED_LINK.finditer(text)
            if match["name"].lower() not in _PROSE_WORDS and not is_title_case_name(match[0])
        ),
    ]
    for match in matches:
        yield match.start(), match.start() + len(match[0].rstrip(_TRAILING_PUNCTUATION))


def _is_bare_link(match: re.Match[str]) -> bool:
    """Tell a personal domain from a company, a technology or a degree that is spelled like one."""
    host, path = match["host"], match["path"]
    if host.lower() in _NAMES_LIKE_DOMAINS:
        # "ASP.NET/Azure" is a list of names; "amazon.com/author/jo" is a link.
        return bool(path) and host[-1].islower() and path[1:2].islower()
    if path or host.lower() in _PROFILE_HOSTS:
        return True
    if _RUN_ON_SENTENCE.fullmatch(host) and "-" not in host:
        return False
    preceding_text = match.string[max(match.start() - _CUE_DISTANCE, 0) : match.start()]
    is_company = _COMPANY_NAME.fullmatch(host) and _COMPANY_CUE.search(preceding_text)
    return not is_company or bool(_LINK_CUE.search(preceding_text))
