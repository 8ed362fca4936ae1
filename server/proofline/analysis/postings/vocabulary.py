"""Load the word lists and patterns in the data directory."""

import re
import tomllib
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def load_data(name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(f"data/{name}.toml").read_text("utf-8"))


def compile_patterns(name: str, key: str) -> re.Pattern[str]:
    """Compile a list of data/<name>.toml into one case-insensitive pattern of whole words."""
    alternatives = "|".join(load_data(name)[key]).replace("'", "['’`]?")
    return re.compile(rf"(?<!\w)(?:{alternatives})(?!\w)", re.IGNORECASE)


def load_words(name: str, key: str) -> frozenset[str]:
    return frozenset(load_data(name)[key].split())
