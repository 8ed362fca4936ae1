import tomllib
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(f"data/{name}.toml").read_text("utf-8"))


def split_phrases(text: str) -> list[str]:
    return [" ".join(phrase.split()) for phrase in text.split(",") if phrase.strip()]


def read_table(name: str) -> list[list[list[str]]]:
    """Return the rows of a table in groups.toml, each as its colon-separated phrase lists."""
    rows = read_data_file("groups")[name].strip().splitlines()
    return [[split_phrases(side) for side in row.split(":")] for row in rows]
