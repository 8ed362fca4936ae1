"""Split and classify the sentences of a posting."""

import re

from proofline.analysis.postings.vocabulary import compile_patterns

_SENTENCE_BREAK = re.compile(r"(?<=[a-z)]{2}[.!?])\s+(?=[A-Z])")
_QUALIFICATION_START = compile_patterns("qualifications", "qualification_starts")
_QUALIFICATION_SIGN = compile_patterns("qualifications", "qualification_signs")
_BOILERPLATE = compile_patterns("qualifications", "boilerplate")
_EMPLOYER_START = compile_patterns("qualifications", "employer_starts")
_SECOND_PERSON_START = compile_patterns("qualifications", "second_person_starts")


def split_sentences(text: str) -> list[str]:
    return _SENTENCE_BREAK.split(text)


def is_qualification(text: str) -> bool:
    matches = _QUALIFICATION_START.match(text) or _QUALIFICATION_SIGN.search(text)
    return bool(matches) and not is_boilerplate(text)


def is_boilerplate(text: str) -> bool:
    return bool(_BOILERPLATE.search(text))


def is_about_employer(text: str) -> bool:
    return bool(_EMPLOYER_START.match(text))


def is_about_candidate(text: str) -> bool:
    """Accept more than `is_qualification`, for text that a heading already marks as such."""
    return is_qualification(text) or bool(_SECOND_PERSON_START.match(text))
