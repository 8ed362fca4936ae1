"""Recognizes a location, alone or at the end of an organization's name."""

import re

from proofline.analysis.resumes.vocabulary import (
    CITIES,
    CITY_PREFIXES,
    CITY_STATES,
    CITY_SUFFIXES,
    FUNCTION_WORDS,
    LEGAL_SUFFIXES,
    ORGANIZATION_WORDS,
    REGION_CODES,
    REGIONS,
    SCHOOL_WORDS,
    TITLE_MODIFIERS,
    TITLE_WORDS,
    fold_text,
    split_words,
)

MAX_CITY_WORD_COUNT = 4
MAX_LOCATION_LENGTH = 80
NON_CITY_WORDS = ORGANIZATION_WORDS | LEGAL_SUFFIXES | SCHOOL_WORDS | TITLE_WORDS | TITLE_MODIFIERS
POSTAL_CODE_PATTERN = re.compile(r",? (?:\d{5,6}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]?(?: \d\w\w)?)$")
WORK_MODE_PATTERN = re.compile(r" ?\((?:remote|hybrid|on-?site)\)$", re.IGNORECASE)
ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r" ?[/;&] ?| and | [-–] ")
NAME_SEPARATOR_PATTERN = re.compile(r", | [-–—] |[–—]| \(")


def is_region(text: str) -> bool:
    text = POSTAL_CODE_PATTERN.sub("", text.strip())
    return text.replace(".", "") in REGION_CODES or fold_text(text) in REGIONS


def is_known_city(text: str) -> bool:
    text = fold_text(POSTAL_CODE_PATTERN.sub("", text.strip()))
    return text.removeprefix("greater ").removesuffix(" area") in CITIES


def is_city_with_state_code(text: str) -> bool:
    """Whether `text` is like 'College Place, WA', whose first word also occurs in names."""
    city, _, code = text.partition(", ")
    is_short_name = city.istitle() and len(city.split()) == 2 and "&" not in city
    is_organization = fold_text(city.rpartition(" ")[2]) in NON_CITY_WORDS
    return code in REGION_CODES and is_short_name and not is_organization


def is_location(text: str, *, allow_unknown_city: bool = True) -> bool:
    """Whether all of `text` is one or more locations, such as 'Austin, TX / London'.

    Without `allow_unknown_city`, 'Nestlé, Switzerland' is not one, but 'Provo, UT' still is.
    """
    if len(text) > MAX_LOCATION_LENGTH:
        return False
    alternatives = ALTERNATIVE_SEPARATOR_PATTERN.split(WORK_MODE_PATTERN.sub("", text))
    return all(_is_single_location(item, allow_unknown_city) for item in alternatives)


def _is_single_location(text: str, allow_unknown_city: bool) -> bool:
    city, *regions = [part.strip() for part in text.strip("() ").split(",")]
    if not all(is_region(region) or is_known_city(region) for region in regions):
        return False
    if is_known_city(city) or is_region(city):
        return True
    if not regions or not is_region(regions[0]) or not _could_be_city(city):
        return False
    is_state_code = fold_text(regions[0])[:3].strip().upper() in REGION_CODES
    has_known_city = is_known_city(regions[0]) and (
        len(regions) > 1 or fold_text(regions[0]) in CITY_STATES
    )
    return not has_known_city and (allow_unknown_city or is_state_code)


def _could_be_city(text: str) -> bool:
    words = text.split()
    return (
        0 < len(words) <= MAX_CITY_WORD_COUNT
        and text[0].isupper()
        and "in" not in words
        and (text.isupper() or len(words[0]) < 3 or not words[0].isupper())
        and not any(char.isdigit() or char in "()–—" for char in text)
        and NON_CITY_WORDS.isdisjoint(split_words(text))
    )


def find_delimited_location(text: str) -> int | None:
    """Return the index of the separator before a final location: 'Acme, Austin, TX' gives 4."""
    for separator in NAME_SEPARATOR_PATTERN.finditer(text):
        name, tail = text[: separator.start()], text[separator.end() :]
        is_region_of_city = separator[0] == ", " and _ends_with_undelimited_city(name, tail)
        if name and is_location(tail) and not is_region_of_city:
            return separator.start()
    return None


def _ends_with_undelimited_city(name: str, tail: str) -> bool:
    if not is_region(tail) or fold_text(tail) in CITY_STATES:
        return False
    is_state_code = len(tail) == 2 and " " in name
    return (
        is_state_code
        or _find_known_city_start(name) is not None
        or _find_name_end(name.split(" ")) is not None
    )


def find_undelimited_location(text: str) -> int | None:
    """Return the index of a final location that only a space precedes: 'Acme Austin, TX'.

    Text that is copied from a PDF loses the gap before its right-aligned cells.
    """
    name, comma, region = text.rpartition(", ")
    if not comma or not is_region(region):
        return _find_city_without_region(text)
    if (city_start := _find_known_city_start(name)) is not None:
        return city_start
    words = name.split(" ")
    count = _count_city_words(words)
    if count >= len(words) or words[-count - 1] in FUNCTION_WORDS:
        return None
    return len(" ".join(words[:-count])) if _could_be_city(" ".join(words[-count:])) else None


def _find_city_without_region(text: str) -> int | None:
    """Only a change of case sets it apart: 'ACME London' has one, and 'Acme London' may not."""
    start = _find_known_city_start(text)
    if start is None or fold_text(text[:start]) in SCHOOL_WORDS:
        return None
    name, city = text[:start], text[start + 1 :]
    is_set_apart = (name.isupper() and not city.isupper()) or name.endswith((")", "."))
    return start if is_set_apart or city == "Remote" else None


def _find_known_city_start(text: str) -> int | None:
    words = text.split(" ")
    for index in range(max(1, len(words) - MAX_CITY_WORD_COUNT), len(words)):
        if is_known_city(" ".join(words[index:])):
            previous_word = fold_text(words[index - 1])
            if previous_word in FUNCTION_WORDS or previous_word in CITY_PREFIXES:
                return None
            return len(" ".join(words[:index]))
    return None


def _find_name_end(words: list[str]) -> int | None:
    """Return the index of the word after a name in capitals, or after a word such as 'Inc.'."""
    for index in range(len(words) - 1, max(0, len(words) - MAX_CITY_WORD_COUNT), -1):
        if not _could_be_city(" ".join(words[index:])) or words[index].isupper():
            return None
        previous_word = words[index - 1]
        is_name_word = fold_text(previous_word) in ORGANIZATION_WORDS | LEGAL_SUFFIXES | TITLE_WORDS
        if " ".join(words[:index]).isupper() or (is_name_word and words[index].istitle()):
            return index
    return None


def _count_city_words(words: list[str]) -> int:
    """Estimate how many of the final `words` name a city that is not in the word list."""
    if (name_end := _find_name_end(words)) is not None:
        return len(words) - name_end
    count = 2 if fold_text(words[-1]) in CITY_SUFFIXES else 1
    has_prefix = len(words) > count and fold_text(words[-count - 1]) in CITY_PREFIXES
    return count + has_prefix
