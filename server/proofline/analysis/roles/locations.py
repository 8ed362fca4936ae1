"""Parse free-text locations, and give them keys that are equal when they match.

A posting has the keys of its city and of everything around it. A target has only the key of
what it names, so "Texas" finds Austin and "Austin" does not find the rest of Texas.
"""

import re
import tomllib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from functools import lru_cache
from itertools import groupby

from proofline.analysis.roles.gazetteer import AREAS_BY_NAME, CITIES_BY_NAME, Location
from proofline.analysis.roles.words import Words, group_phrases, read_data_file, split_words

_DATA = tomllib.loads(read_data_file("locations.toml"))
_REMOTE_PHRASES = frozenset(map(split_words, _DATA["remote_phrases"]))
_FILLER_WORDS = frozenset(map(split_words, _DATA["filler_words"]))
_CITY_STATES = frozenset(_DATA["city_states"])
_UNRESTRICTED_TARGETS = frozenset(map(split_words, _DATA["unrestricted_targets"]))
_TARGET_GROUPS = {split_words(name): text for name, text in _DATA["target_groups"].items()}
_KNOWN_PHRASES = CITIES_BY_NAME.keys() | AREAS_BY_NAME.keys() | _REMOTE_PHRASES

_LOCATION_SEPARATOR = re.compile(r"[;|•·/\n]| or | and | & ")
_PART_SEPARATOR = re.compile(r"[,()\[\]:>–—-]")
_ON_SITE = re.compile(r"\bon[- ]site\b", re.IGNORECASE)


@lru_cache(maxsize=20_000)
def parse_locations(text: str) -> tuple[Location, ...]:
    segments = _LOCATION_SEPARATOR.split(_ON_SITE.sub("", text))
    return tuple(location for segment in segments for location in _parse_segment(segment))


@lru_cache(maxsize=20_000)
def build_posting_keys(location: Location) -> frozenset[str]:
    keys = {_build_key("metro", location.metro)} if location.metro else set()
    for scope in (location.region and f"{location.country} {location.region}", location.country):
        if scope:
            keys.add(_build_key("area", scope))
    if location.city and not location.metro:
        scopes = ("", location.country or "unstated", f"{location.country} {location.region}")
        keys.update(_build_key("city", location.city, scope) for scope in scopes)
    if location.is_remote:
        keys.update(("remote", _build_key("remote", location.country or "unstated")))
    return frozenset(keys)


def is_unrestricted(targets: Sequence[str]) -> bool:
    return not targets or not _UNRESTRICTED_TARGETS.isdisjoint(map(split_words, targets))


def build_target_keys(targets: Iterable[str]) -> dict[str, Location]:
    """Map each key that satisfies one of targets to that target's location."""
    texts = (_TARGET_GROUPS.get(split_words(target), target) for target in targets)
    locations = [location for text in texts for location in parse_locations(text)]
    countries = {location.country for location in locations if location.country}
    return {
        key: location
        for location in locations
        for key in _build_keys_of_target(location, countries)
    }


def _build_keys_of_target(target: Location, all_countries: set[str]) -> Iterator[str]:
    scope = f"{target.country} {target.region}"
    if target.is_remote:
        # "Remote" beside "Seattle" does not mean remote in another country.
        countries = {target.country} if target.country else all_countries
        if countries:
            yield from (_build_key("remote", country) for country in (*countries, "unstated"))
        else:
            yield "remote"
    if target.metro:
        yield _build_key("metro", target.metro)
    elif target.city:
        yield _build_key("city", target.city, scope)
        yield _build_key("city", target.city, "unstated")
        if target.city.casefold() in _CITY_STATES:
            yield _build_key("area", scope)
    elif not target.is_remote:
        yield _build_key("area", scope)


def _build_key(*parts: str) -> str:
    return ".".join(split_words(" ".join(parts)))


def _parse_segment(segment: str) -> list[Location]:
    names = [name for part in _PART_SEPARATOR.split(segment) for name in _split_names(part)]
    is_remote = not _REMOTE_PHRASES.isdisjoint(names)
    names = [name for name in dict.fromkeys(names) if name not in _REMOTE_PHRASES]
    area_names = [name for name in names if _is_area_name(name, names)]
    city_names = [name for name in names if name not in area_names]
    # Unknown words beside a known city are a street, a building or a district.
    city_names = [name for name in city_names if name in CITIES_BY_NAME] or city_names
    areas = [AREAS_BY_NAME[name] for name in area_names]

    if len(city_names) == 1:
        locations = [_resolve_only_city(city_names[0], areas)]
    elif city_names:
        locations = [_resolve_listed_city(name, areas) for name in city_names]
    else:
        locations = _resolve_areas(areas) or ([Location()] if is_remote else [])
    return [replace(location, is_remote=is_remote) for location in locations]


def _split_names(part: str) -> Iterator[Words]:
    """Yield the known names in part, and each run of other words as one name."""
    words = split_words(part)
    phrases = [
        phrase
        for phrase in group_phrases(words, _KNOWN_PHRASES)
        if phrase not in _FILLER_WORDS or (phrase == words and phrase in _KNOWN_PHRASES)
    ]

    def is_known(phrase: Words) -> bool:
        # A code that opens a longer name is a word: "La Jolla", "De Pere".
        is_leading_code = phrase == phrases[0] and len(phrase[0]) == 2 and len(phrase) == 1
        is_word = is_leading_code and any(other not in _KNOWN_PHRASES for other in phrases)
        return phrase in _KNOWN_PHRASES and not is_word

    for are_known, run in groupby(phrases, is_known):
        if are_known:
            yield from run
        else:
            yield tuple(word for phrase in run for word in phrase)


def _is_area_name(name: Words, names: list[Words]) -> bool:
    """A name such as "Washington" is the state when the segment names another city in it."""
    if name not in AREAS_BY_NAME or name not in CITIES_BY_NAME:
        return name in AREAS_BY_NAME
    other_names = [other for other in names if other not in AREAS_BY_NAME]
    known_cities = [city for other in other_names for city in CITIES_BY_NAME.get(other, ())]
    if known_cities:
        return any(_is_within(city, AREAS_BY_NAME[name]) for city in known_cities)
    # An unknown name is a town, unless it is a street address or the state is given separately.
    has_town = any(all(word.isalpha() for word in other) for other in other_names)
    has_state = any(
        area.region for other in names if other != name for area in AREAS_BY_NAME.get(other, ())
    )
    return has_town and not has_state


def _is_within(city: Location, readings: list[Location]) -> bool:
    """readings are the areas that one name can mean: "DE" is Delaware or Germany."""
    return any(
        area.country == city.country and area.region in ("", city.region) for area in readings
    )


def _resolve_only_city(name: Words, areas: list[list[Location]]) -> Location:
    for city in CITIES_BY_NAME.get(name, ()):
        if all(_is_within(city, readings) for readings in areas):
            return city
    return _build_unknown_city(name, areas)


def _resolve_listed_city(name: Words, areas: list[list[Location]]) -> Location:
    """In a list of cities, an area may belong to any of them."""
    if name not in CITIES_BY_NAME:
        return _build_unknown_city(name, areas)
    return max(CITIES_BY_NAME[name], key=lambda city: sum(_is_within(city, area) for area in areas))


def _build_unknown_city(name: Words, areas: list[list[Location]]) -> Location:
    area = next(iter(_resolve_areas(areas)), Location())
    return replace(area, city=" ".join(name).title())


def _resolve_areas(areas: list[list[Location]]) -> list[Location]:
    """Return the states, then the countries that none of them is in."""
    stated_countries = {readings[0].country for readings in areas if len(readings) == 1}
    resolved = [
        max(readings, key=lambda area: area.country in stated_countries) for readings in areas
    ]
    regions = [area for area in resolved if area.region]
    region_countries = {area.country for area in regions}
    return regions + [area for area in resolved if area.country not in region_countries]
