import re
import unicodedata
from collections.abc import Container, Iterator, Sequence
from importlib.resources import files

Words = tuple[str, ...]

_WORD = re.compile(r"[^\W_]+(?:\+\+|#)?")
_MAX_PHRASE_LENGTH = 4


def read_data_file(name: str) -> str:
    return files(__package__).joinpath(f"data/{name}").read_text("utf-8")


def split_words(text: str) -> Words:
    """Return the words of text in lower case, without accents, and with "&" as "and"."""
    letters = unicodedata.normalize("NFKD", text.replace("&", " and ").casefold())
    return tuple(_WORD.findall("".join(c for c in letters if not unicodedata.combining(c))))


def group_phrases(words: Sequence[str], phrases: Container[Words]) -> Iterator[Words]:
    """Split words into the longest entries of phrases, and single words between them."""
    start = 0
    while start < len(words):
        slices = (tuple(words[start : start + size]) for size in range(_MAX_PHRASE_LENGTH, 1, -1))
        phrase = next((item for item in slices if item in phrases), (words[start],))
        yield phrase
        start += len(phrase)
