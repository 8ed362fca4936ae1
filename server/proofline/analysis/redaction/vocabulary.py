"""The word lists of data/vocabulary.toml, and the pattern parts that the finders share."""

import re
import tomllib
from importlib.resources import files

_LISTS = tomllib.loads(files(__package__).joinpath("data/vocabulary.toml").read_text("utf-8"))


def get_words(list_name: str) -> frozenset[str]:
    return frozenset(_LISTS[list_name].split())


def build_alternation(list_name: str) -> str:
    words = sorted(get_words(list_name), key=lambda word: (-len(word), word))
    return f"(?:{'|'.join(map(re.escape, words))})"


def is_title_case_name(spelled_domain: str) -> bool:
    """Tell the company "Red Dot Design" from "example dot media" and "Example Dot Com"."""
    words = spelled_domain.split()
    is_title_case = "Dot" in words and spelled_domain.istitle()
    ending = words[-1].lower()
    # Two letters are a country code.
    return is_title_case and len(ending) > 2 and ending not in get_words("common_domain_endings")


# These scripts put no space between a sentence and an address.
UNSPACED_SCRIPTS = r"\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af"
WORD_CHARACTER = rf"(?:[^\W{UNSPACED_SCRIPTS}]|[\u0300-\u036f])"
DOMAIN_LABEL = rf"{WORD_CHARACTER}++(?:-++{WORD_CHARACTER}++)*+"
TOP_LEVEL_DOMAIN = rf"(?=[a-z]{{2}}){build_alternation('top_level_domains')}(?!{WORD_CHARACTER})"
IP_ADDRESS = r"\d{1,3}(?:\.\d{1,3}){3}"
BRACKETED_DOT = r"(?: ?[\[({<] ?(?:dot|punkt|ponto|punto|point|\.) ?[\])}>] ?| [-_*]dot[-_*] )"
