"""Known cities, states and countries, by the words of their names."""

import csv
from collections import defaultdict
from dataclasses import dataclass

from proofline.analysis.roles.words import Words, read_data_file, split_words


@dataclass(frozen=True)
class Location:
    """Empty fields are unknown or do not apply. `region` is a state or province code."""

    city: str = ""
    metro: str = ""
    region: str = ""
    country: str = ""
    is_remote: bool = False


def _load_cities() -> dict[Words, list[Location]]:
    cities = defaultdict(list)
    for row in csv.DictReader(read_data_file("cities.csv").splitlines()):
        names = row["names"].split("|")
        for name in names:
            cities[split_words(name)].append(
                Location(names[0], row["metro"], row["region"], row["country"])
            )
    return dict(cities)


def _load_areas() -> dict[Words, list[Location]]:
    areas = defaultdict(list)
    rows = csv.DictReader(read_data_file("areas.csv").splitlines())
    # States come first, so that "CA" alone is California and not Canada.
    for row in sorted(rows, key=lambda row: not row["region"]):
        for name in (row["region"] or row["country"], *row["names"].split("|")):
            areas[split_words(name)].append(Location(region=row["region"], country=row["country"]))
    return dict(areas)


# Of several locations with one name, the first is the default.
CITIES_BY_NAME = _load_cities()
AREAS_BY_NAME = _load_areas()
