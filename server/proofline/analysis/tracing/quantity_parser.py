"""Reads numbers, in digits or words, with their magnitude, unit and bound."""

import math
import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Any

from proofline.analysis.tracing.data_files import read_data_file, split_phrases

_DATA = read_data_file("quantities")


def _expand_keys(table_name: str) -> dict[str, Any]:
    table = _DATA[table_name]
    return {phrase: value for key, value in table.items() for phrase in split_phrases(key)}


def _invert_table(table_name: str) -> dict[str, frozenset[str]]:
    names_by_phrase: dict[str, frozenset[str]] = {}
    for name, phrases in _DATA[table_name].items():
        for phrase in split_phrases(phrases):
            names_by_phrase[phrase] = names_by_phrase.get(phrase, frozenset()) | {name}
    return names_by_phrase


def _build_alternation(phrases: Iterable[str]) -> str:
    """Match the longest phrase. Grouping by first character spares the engine most branches."""
    endings_by_initial: dict[str, list[str]] = {}
    for phrase in sorted(phrases, key=len, reverse=True):
        ending = "[ -]".join(map(re.escape, phrase[1:].split(" ")))
        endings_by_initial.setdefault(re.escape(phrase[0]), []).append(ending)
    groups = (
        f"{initial}(?:{'|'.join(endings)})" for initial, endings in endings_by_initial.items()
    )
    return f"(?:{'|'.join(groups)})"


_CARDINALS = _expand_keys("cardinals")
_MAGNITUDES = _expand_keys("magnitudes")
_IDIOMS = _expand_keys("idioms")
_VAGUE_AMOUNTS = _expand_keys("vague_amounts")
_UNITS = _expand_keys("units")
_CURRENCIES = _invert_table("currencies")
_BOUNDS = _invert_table("bounds")
_ROMAN_NUMERALS = ("i", "ii", "iii", "iv")
_MAGNITUDE_NAMES = [name for name in _MAGNITUDES if len(name) > 3 and not name.endswith("s")]

_WORD_END = r"(?![^\W_]|&)"
_CARDINAL = _build_alternation(_CARDINALS)
_TENS = _build_alternation(name for name, value in _CARDINALS.items() if value >= 20)
_BELOW_HUNDRED = rf"(?:{_TENS}[ -]{_CARDINAL}|{_CARDINAL})\b"
_SPELLED_NUMBER = (
    rf"(?:a|{_BELOW_HUNDRED}) hundred(?: and)? {_BELOW_HUNDRED}|{_BELOW_HUNDRED}(?: and a half)?"
    rf"|a(?= {_build_alternation(_MAGNITUDE_NAMES)}\b)"
)
_DIGITS = r"\d{1,3}(?: \d00| 0\d\d)(?: \d{3}){0,3}(?!\d)|\d{1,18}(?:[.,]\d{1,9}){0,5}|\.\d{1,9}"
_CURRENCY = _build_alternation(_CURRENCIES)
_CURRENCY_SUFFIX = _build_alternation(name for name in _CURRENCIES if len(name) > 1 or name == "€")
_AMOUNT = (
    rf"(?:(?P<currency>{_CURRENCY}) ?|(?P<rank>#|no\. ?|number ))?"
    rf"(?:(?P<digits>{_DIGITS})(?!\d|(?-i:-[A-Z])\b)|(?P<spelled>{_SPELLED_NUMBER}))(?P<plus>\+)?"
    rf"(?P<magnitudes>(?:[ -]?{_build_alternation(_MAGNITUDES)}{_WORD_END}){{0,2}})\+?"
    rf"(?:[ -]?(?:(?P<unit>{_build_alternation(_UNITS)})|(?P<currency_suffix>{_CURRENCY_SUFFIX}))"
    rf"(?:(?<=%)|{_WORD_END})(?! ?\d))?"
    rf"{_WORD_END}(?P<lower_suffix>\+|[ -]plus\b(?! \d)| or more\b)?"
)
_QUANTITY = re.compile(
    r"(?<![^\W_])(?<!\d[.,])(?<!(?-i:[A-Z]{2})-)(?<!\b(?-i:[A-Z])-)(?=\S)"
    rf"(?:(?P<bound>{_build_alternation(_BOUNDS)}) ?)?"
    rf"(?P<core>(?P<vague>{_build_alternation(_VAGUE_AMOUNTS)})\b"
    rf"|(?P<idiom>{_build_alternation(_IDIOMS)})\b"
    r"|(?:(?<=level )|(?<=phase ))(?P<roman>iv|i{1,3})\b"
    rf"|{_AMOUNT})",
    re.IGNORECASE,
)
_THOUSANDS = re.compile(r"\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?")
_DOTTED_THOUSANDS = re.compile(r"[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?")
_RANGE_SEPARATOR = re.compile(r" ?[-–] ?| to | and ")
# These are more often grammar than a count: "one of", "first-year", "a second site", "double".
_AMBIGUOUS_WORDS = ("one", "zero", "first", "second", "third", "double")
# "Downloaded 30,000 times" is a count.
_MAX_MULTIPLE = 100
_TIME_UNITS = frozenset({"second", "month"})


@dataclass(frozen=True)
class Quantity:
    """value is number times its magnitude. units holds each unit that the text may mean."""

    start: int
    end: int
    value: float
    magnitude: float = 1
    units: frozenset[str] = frozenset()
    unit_factor: float = 1
    bound: str | None = None
    maximum: float | None = None
    is_ambiguous: bool = False

    @property
    def is_duration(self) -> bool:
        return bool(self.units & _TIME_UNITS)

    @property
    def is_money(self) -> bool:
        return bool(self.units) and self.units <= _DATA["currencies"].keys()

    @property
    def needs_unit(self) -> bool:
        """Whether the number means something else without its unit, unlike "5 days to 2"."""
        return self.is_money or bool(self.units & {"percent", "multiple"})

    def has_same_number(self, other: "Quantity") -> bool:
        return math.isclose(self.value / self.magnitude, other.value / other.magnitude)

    def is_stated_by(self, other: "Quantity") -> bool:
        if self.maximum is not None:
            return self.value <= other.value <= self.maximum
        if other.maximum is not None:
            return False
        if self.units & other.units:
            return math.isclose(self.value * self.unit_factor, other.value * other.unit_factor)
        if (self.units and other.units) or self.needs_unit or other.needs_unit:
            return False
        return math.isclose(self.value, other.value)


def parse_quantities(text: str) -> list[Quantity]:
    quantities = [_build_quantity(match) for match in _QUANTITY.finditer(text)]
    for index in range(len(quantities) - 1):
        left, right = quantities[index : index + 2]
        if separator := _RANGE_SEPARATOR.fullmatch(text, left.end, right.start):
            preceding_word = text[max(left.start - 8, 0) : left.start].lower()
            if separator[0] != " and " or preceding_word == "between ":
                quantities[index : index + 2] = _share_range_unit(left, right)
    return quantities


def _share_range_unit(left: Quantity, right: Quantity) -> tuple[Quantity, Quantity]:
    """Complete both ends of "8 to 11 percent" and "$40-60M"."""
    if left.magnitude == 1 and left.value <= right.value / right.magnitude * 10 < 10_000:
        is_same_scale = left.value < 100 or left.value <= right.value / right.magnitude
        if is_same_scale and (not left.units or left.is_money):
            left = replace(left, value=left.value * right.magnitude, magnitude=right.magnitude)
    if not left.units:
        left = replace(left, units=right.units, unit_factor=right.unit_factor)
    elif not right.units and (left.is_duration or right.start - left.end == 1):
        right = replace(right, units=left.units, unit_factor=left.unit_factor)
    return replace(left, is_ambiguous=False), replace(right, is_ambiguous=False)


def _build_quantity(match: re.Match[str]) -> Quantity:
    start, end = match.span("core")
    phrase = _normalize_phrase(match["core"])
    is_ambiguous = phrase in _AMBIGUOUS_WORDS
    if match["vague"]:
        minimum, maximum = _VAGUE_AMOUNTS[phrase]
        return Quantity(start, end, minimum, maximum=maximum)
    if match["roman"]:
        return Quantity(start, end, _ROMAN_NUMERALS.index(phrase) + 1)
    if match["idiom"]:
        value, unit = _IDIOMS[phrase]
        units = frozenset({unit} if unit else ())
        return Quantity(start, end, value, 1, units, 1, _get_bound(match), None, is_ambiguous)

    magnitude = math.prod(
        _MAGNITUDES[name] for name in _normalize_phrase(match["magnitudes"]).split()
    )
    number = _parse_digits(match["digits"]) if match["digits"] else _parse_words(match["spelled"])
    units, factor = _get_units(match)
    if match["unit"] == "times" and number * magnitude > _MAX_MULTIPLE:
        units = frozenset()
    bound = _get_bound(match)
    return Quantity(
        start, end, number * magnitude, magnitude, units, factor, bound, None, is_ambiguous
    )


def _normalize_phrase(text: str) -> str:
    return text.casefold().replace("-", " ")


def _get_bound(match: re.Match[str]) -> str | None:
    if match["plus"] or match["lower_suffix"] or match["core"].endswith("+"):
        return "lower"
    return min(_BOUNDS[_normalize_phrase(match["bound"])]) if match["bound"] else None


def _get_units(match: re.Match[str]) -> tuple[frozenset[str], float]:
    if currency := match["currency"] or match["currency_suffix"]:
        is_bare_dollar = currency == "$" and match["currency_suffix"]
        name = match["currency_suffix"] if is_bare_dollar else currency
        return _CURRENCIES[_normalize_phrase(name)], 1
    if match["unit"]:
        unit, factor = _UNITS[_normalize_phrase(match["unit"])]
        return frozenset({unit}), factor
    return frozenset({"rank"} if match["rank"] else ()), 1


def _parse_digits(digits: str) -> float:
    """Read 1,200.5, 1,25,000, 1.200,5, 1 200 and 1,5. A version such as 3.11.4 keeps its digits."""
    digits = digits.replace(" ", "")
    if _THOUSANDS.fullmatch(digits):
        return float(digits.replace(",", ""))
    if _DOTTED_THOUSANDS.fullmatch(digits) and (digits.count(".") > 1 or digits.endswith("0")):
        digits = digits.replace(".", "")
    whole, _, fraction = digits.replace(",", ".").partition(".")
    return float(f"{whole}.{fraction.replace('.', '')}")


def _parse_words(text: str) -> float:
    phrase = _normalize_phrase(text)
    number = 0.5 if phrase.endswith(" and a half") else 0.0
    for word in phrase.removesuffix(" and a half").split():
        if word == "hundred":
            number *= 100
        elif word != "and":
            number += 1 if word == "a" else _CARDINALS[word]
    return number
