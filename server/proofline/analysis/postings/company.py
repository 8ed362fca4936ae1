"""Infer an employer's name from its posting and from its identifier in a link."""

import re
from collections import Counter

from proofline.analysis.postings.vocabulary import compile_patterns, load_words

_NAME_WORD = r"(?:(?:[A-Z]\.){2,3} ?)?[A-Z0-9][\w&'’-]{0,30}(?:\.\w{1,4}){0,3}"
_NAME = rf"(?P<name>{_NAME_WORD}(?: (?:& |of )?{_NAME_WORD}){{0,3}})"
_LINE_START = r"^(?:# )?"
_SENTENCE_START = rf"(?:{_LINE_START}|(?<=[.!?] ))"
_WEIGHTED_STATEMENTS = [
    (re.compile(pattern, re.MULTILINE), weight)
    for pattern, weight in (
        (rf"{_LINE_START}(?:Company|Employer|Organization)(?: [Nn]ame)?: ?{_NAME}", 10),
        (rf"{_LINE_START}(?:About|ABOUT|Why|Life at|Working at) {_NAME}[:?]?$", 3),
        (rf"{_SENTENCE_START}{_NAME}(?:,? Inc\.?)? is (?:proud to be )?an [Ee]qual", 3),
        (rf"{_SENTENCE_START}(?:Here at|At) {_NAME},", 2),
        (rf"{_LINE_START}{_NAME} [·|] ", 2),
        (rf"{_SENTENCE_START}{_NAME} is (?:hiring|looking|seeking|on a mission) ", 2),
        (rf"{_SENTENCE_START}{_NAME} is (?:an?|the|one of|building) ", 1),
        (rf"{_LINE_START}{_NAME} is (?:an?|the|one of) ", 1),
        (rf"\b(?:[Jj]oin|at) {_NAME}", 1),
    )
]
_GENERIC_HOST_LABEL = compile_patterns("header", "generic_host_labels")
_NON_COMPANY_WORDS = load_words("header", "non_company_words")
_IDENTIFIER_AFFIX = re.compile(r"^(?:careers?|jobs)-|(?:-?(?:careers?|jobs|inc|llc|hq)|-\d+)$")
_POSSESSIVE = re.compile(r"['’]s\b.*")
_NON_ALPHANUMERIC = re.compile(r"[\W_]+")
_MAX_IDENTIFIER_LENGTH = 63
_MAX_CANDIDATE_COUNT = 10


def infer_company(text: str, *, identifier: str = "") -> str:
    """identifier is a board name or a host. Return "" if neither it nor text names the employer."""
    label = get_domain_label(identifier) if "." in identifier else identifier
    label = _IDENTIFIER_AFFIX.sub("", label.casefold()[:_MAX_IDENTIFIER_LENGTH])
    # Pasted text can have CRLF line ends and no-break spaces, which the statements do not match.
    text = "\n".join(" ".join(line.split()) for line in text.splitlines())
    names = _rank_stated_names(text)
    related_names = (name for name in names if _matches_label(name, label))
    return (
        _find_spelling(label, text, min_length=4)
        or next(related_names, "")
        or _find_spelling(label, text, min_length=2)
        or next(iter(names), "")
        or _NON_ALPHANUMERIC.sub(" ", label).title()
    )


def get_domain_label(host: str) -> str:
    """Return "acme" for careers.acme.co.uk, acme.wd5 or acme.eightfold.ai."""
    labels = [label for label in host.split(".")[:-1] if not _GENERIC_HOST_LABEL.fullmatch(label)]
    return labels[-1] if labels else host.partition(".")[0]


def _compact_name(text: str) -> str:
    return _NON_ALPHANUMERIC.sub("", text.casefold())


def _rank_stated_names(text: str) -> list[str]:
    scores: Counter[str] = Counter()
    for pattern, weight in _WEIGHTED_STATEMENTS:
        for match in pattern.finditer(text):
            name = _POSSESSIVE.sub("", match["name"])
            if name.split()[0].casefold() not in _NON_COMPANY_WORDS and not name[:2].isdigit():
                scores[name] += weight
    # One weak statement can also name a customer or a street.
    ranked_scores = scores.most_common(_MAX_CANDIDATE_COUNT)
    return [name for name, score in ranked_scores if score > 1 or text.count(name) > 1]


def _matches_label(name: str, label: str) -> bool:
    compact_name, compact_label = _compact_name(name), _compact_name(label)
    initials = "".join(word[0] for word in name.split() if word[0].isupper()).casefold()
    shorter, longer = sorted((compact_name, compact_label), key=len)
    return initials == compact_label or (len(shorter) > 3 and shorter in longer)


def _find_spelling(label: str, text: str, *, min_length: int) -> str:
    """Find the label as text writes it: "Harbor & Vale" for harborvale."""
    characters = _compact_name(label)
    if len(characters) < min_length:
        return ""
    pattern = re.compile(rf"(?<![\w/.@#]){'(?: & |[ .&’-])?'.join(characters)}\b", re.IGNORECASE)
    spellings = Counter(match[0] for match in pattern.finditer(text) if not match[0].islower())
    return spellings.most_common(1)[0][0] if spellings else ""
