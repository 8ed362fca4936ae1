import re
import unicodedata
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache
from itertools import islice

from proofline.analysis.tracing.date_parser import parse_dates
from proofline.analysis.tracing.quantity_parser import parse_quantities
from proofline.analysis.tracing.tokens import fold_characters, tokenize
from proofline.analysis.tracing.vocabulary import Group, Mention, find_mentions

_SENTENCE_BREAK = re.compile(r"[;\n!?|•]|\.\s")
_BREAK = re.compile(rf"{_SENTENCE_BREAK.pattern}|[,:()—]| [-–] ")


class Passage:
    """Text with its tokens, listed phrases, dates, quantities and clauses.

    An index is a position in tokens; an offset is a position in text.
    """

    def __init__(self, text: str) -> None:
        self.original_text = text
        self.text = fold_characters(text)
        self.tokens = tokenize(self.text)
        self.stems = frozenset(token.stem for token in self.tokens)
        self._token_ends = [token.end for token in self.tokens]

        self.indexes_by_stem: dict[str, list[int]] = {}
        for index, token in enumerate(self.tokens):
            self.indexes_by_stem.setdefault(token.stem, []).append(index)

        gaps = map(self.get_gap, range(len(self.tokens)))
        self._break_indexes = {
            index for index, gap in enumerate(gaps) if gap != " " and _BREAK.search(gap)
        }

        self.sources: list[set[str | Group]] = [set() for _ in self.tokens]
        self._mentions: dict[str, list[Mention]] = defaultdict(list)
        self.groups: set[Group] = set()
        for mention in sorted(find_mentions(self.tokens), key=lambda mention: mention[1:]):
            self._add_mention(mention)

        self.dates = parse_dates(self.text)
        date_indexes = {i for date in self.dates for i in self.get_indexes(date.start, date.end)}
        self.quantities = [
            quantity
            for quantity in parse_quantities(self.text)
            if date_indexes.isdisjoint(self.get_indexes(quantity.start, quantity.end))
        ]
        self.numeric_indexes = date_indexes | {
            index
            for quantity in self.quantities
            for index in self.get_indexes(quantity.start, quantity.end)
        }

        self._content_indexes = {
            index
            for index, token in enumerate(self.tokens)
            if not (
                index in self.numeric_indexes
                or token.is_slot
                or "function_word" in self.sources[index]
            )
        }

        self.clauses: list[range] = []
        self.sentence_numbers: list[int] = []
        self._clause_numbers: list[int] = []
        self._split_clauses()

    def get_indexes(self, start_offset: int, end_offset: int) -> range:
        start = end = bisect_left(self._token_ends, start_offset + 1)
        while end < len(self.tokens) and self.tokens[end].start < end_offset:
            end += 1
        return range(start, end)

    def get_offsets(self, start: int, end: int) -> tuple[int, int]:
        """Return the offsets of tokens[start:end], with any currency or percent sign."""
        start_offset, end_offset = self.tokens[start].start, self.tokens[end - 1].end
        start_offset -= (
            start_offset > 0 and unicodedata.category(self.text[start_offset - 1]) == "Sc"
        )
        return start_offset, end_offset + self.text.startswith("%", end_offset)

    def get_text(self, start: int, end: int) -> str:
        return self.original_text[slice(*self.get_offsets(start, end))]

    def get_word(self, index: int) -> str:
        return self.tokens[index].word if 0 <= index < len(self.tokens) else ""

    def get_gap(self, index: int) -> str:
        """Return the text between the token at index and the one before it."""
        return self.text[self.tokens[index - 1].end if index else 0 : self.tokens[index].start]

    def get_clause(self, index: int) -> range:
        return self.clauses[self._clause_numbers[index]]

    def get_sentence(self, index: int) -> range:
        number = self.sentence_numbers[index]
        return range(
            bisect_left(self.sentence_numbers, number),
            bisect_left(self.sentence_numbers, number + 1),
        )

    def get_mentions(self, *names: str) -> list[Mention]:
        """Return the mentions of the named word lists or tables, in order of position."""
        mentions = [mention for name in names for mention in self._mentions.get(name, ())]
        return sorted(mentions, key=lambda mention: mention[1:]) if len(names) > 1 else mentions

    def is_listed(self, index: int, *list_names: str) -> bool:
        return 0 <= index < len(self.tokens) and not self.sources[index].isdisjoint(list_names)

    def get_groups(self, index: int, *tables: str) -> set[Group]:
        return {
            source
            for source in self.sources[index]
            if isinstance(source, Group) and source.table in tables
        }

    def is_content(self, index: int) -> bool:
        return index in self._content_indexes

    def is_unique(self, index: int) -> bool:
        return len(self.indexes_by_stem[self.tokens[index].stem]) == 1

    def get_content(self, indexes: Iterable[int], limit: int | None = None) -> list[int]:
        return list(islice(filter(self.is_content, indexes), limit))

    def get_content_after(self, index: int, limit: int) -> list[int]:
        return self.get_content(range(index + 1, self.get_clause(index).stop), limit)

    def get_content_before(self, index: int, limit: int) -> list[int]:
        return self.get_content(range(index - 1, self.get_clause(index).start - 1, -1), limit)

    def get_stems(self, indexes: Iterable[int]) -> set[str]:
        return {self.tokens[index].stem for index in indexes}

    def opens_sentence(self, index: int) -> bool:
        return index == 0 or self.sentence_numbers[index] != self.sentence_numbers[index - 1]

    def get_meanings(self, indexes: Iterable[int]) -> set[str | Group]:
        """Return keys that are shared with the same words, their synonyms and abbreviations."""
        meanings: set[str | Group] = set()
        for index in indexes:
            meanings.add(self.tokens[index].stem)
            meanings.update(self.get_groups(index, "synonyms", "abbreviations"))
        return meanings

    def find_phrase(self, phrase: str) -> Iterator[range]:
        stems = [token.stem for token in tokenize(fold_characters(phrase))]
        if not stems or not self.stems.issuperset(stems):
            return
        for start in range(len(self.tokens)):
            if stems == [token.stem for token in self.tokens[start : start + len(stems)]]:
                yield range(start, start + len(stems))

    def _add_mention(self, mention: Mention) -> None:
        source = mention.source
        indexes = range(mention.start, mention.end)
        if len(indexes) > 1 and not self._break_indexes.isdisjoint(indexes[1:]):
            return
        for index in indexes:
            self.sources[index].add(source)
        if isinstance(source, Group):
            self.groups.add(source)
        self._mentions[source.table if isinstance(source, Group) else source].append(mention)

    def _split_clauses(self) -> None:
        starts: list[int] = []
        sentence_number = 0
        for index in range(len(self.tokens)):
            if index == 0 or index in self._break_indexes or self._opens_clause(index):
                starts.append(index)
                sentence_number += bool(_SENTENCE_BREAK.search(self.get_gap(index)))
            self.sentence_numbers.append(sentence_number)
            self._clause_numbers.append(len(starts) - 1)
        self.clauses = list(map(range, starts, [*starts[1:], len(self.tokens)]))

    def _opens_clause(self, index: int) -> bool:
        if self.is_listed(index, "clause_opener"):
            return True
        if not self.is_listed(index, "verb_connector") or index + 1 == len(self.tokens):
            return False
        return self.tokens[index + 1].is_verb_form or self.is_listed(index + 1, "predicate_opener")


@lru_cache(maxsize=256)
def parse_passage(text: str) -> Passage:
    """Return a shared Passage: the lines of a draft repeat the same facts, headings and posting."""
    return Passage(text)
