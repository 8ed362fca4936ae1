import re
import unicodedata
from bisect import bisect_left
from collections.abc import Iterable, Iterator
from functools import lru_cache
from itertools import islice
from operator import attrgetter

from proofline.analysis.tracing.date_parser import parse_dates
from proofline.analysis.tracing.quantity_parser import parse_quantities
from proofline.analysis.tracing.tokens import (
    find_token_spans,
    fold_characters,
    parse_token,
    tokenize_text,
)
from proofline.analysis.tracing.vocabulary import (
    Group,
    Mention,
    find_phrase_mentions,
    get_word_sources,
)

_SENTENCE_BREAK = re.compile(r"[;\n!?|•]|\.\s")
_BREAK = re.compile(rf"{_SENTENCE_BREAK.pattern}|[,:()—]| [-–] ")
_POSITION = attrgetter("start", "end")


class Passage:
    """Text with its tokens, listed phrases, dates, quantities and clauses.

    An index is a position in tokens; an offset is a position in text.
    """

    def __init__(self, text: str) -> None:
        self.original_text = text
        self.text = fold_characters(text)
        spans = find_token_spans(self.text)
        self._token_starts = [start for start, _ in spans]
        self._token_ends = [end for _, end in spans]
        self.tokens = [parse_token(self.text[start:end]) for start, end in spans]
        self._words = {index: token.word for index, token in enumerate(self.tokens)}
        self._gaps = [
            self.text[previous_end:start]
            for previous_end, start in zip([0, *self._token_ends], self._token_starts, strict=False)
        ]
        self._break_indexes = {
            index for index, gap in enumerate(self._gaps) if gap != " " and _BREAK.search(gap)
        }

        self.indexes_by_stem: dict[str, list[int]] = {}
        for index, token in enumerate(self.tokens):
            self.indexes_by_stem.setdefault(token.stem, []).append(index)
        self.stems = frozenset(self.indexes_by_stem)

        self.sources = [get_word_sources(token.word, token.stem) for token in self.tokens]
        self._word_sources = self.sources.copy()
        self._phrase_mentions = self._find_phrase_mentions()
        for source, start, end in self._phrase_mentions:
            for index in range(start, end):
                self.sources[index] = self.sources[index] | {source}
        self._all_sources = frozenset[str | Group]().union(*self.sources)
        self.groups = {source for source in self._all_sources if isinstance(source, Group)}

        self.dates = parse_dates(self.text)
        date_indexes = {i for date in self.dates for i in self.get_indexes(date.start, date.end)}
        self.quantities = []
        self.numeric_indexes = set(date_indexes)
        for quantity in parse_quantities(self.text):
            indexes = self.get_indexes(quantity.start, quantity.end)
            if date_indexes.isdisjoint(indexes):
                self.quantities.append(quantity)
                self.numeric_indexes.update(indexes)

        self._content_indexes = {
            index
            for index, token in enumerate(self.tokens)
            if not (token.is_slot or "function_word" in self.sources[index])
        } - self.numeric_indexes

        self.clauses: list[range] = []
        self.sentence_numbers: list[int] = []
        self._clause_numbers: list[int] = []
        self._split_clauses()

    def get_indexes(self, start_offset: int, end_offset: int) -> range:
        start = bisect_left(self._token_ends, start_offset + 1)
        return range(start, bisect_left(self._token_starts, end_offset, lo=start))

    def get_offsets(self, start: int, end: int) -> tuple[int, int]:
        """Return the offsets of tokens[start:end], with any currency or percent sign."""
        start_offset, end_offset = self._token_starts[start], self._token_ends[end - 1]
        start_offset -= (
            start_offset > 0 and unicodedata.category(self.text[start_offset - 1]) == "Sc"
        )
        return start_offset, end_offset + self.text.startswith("%", end_offset)

    def get_text(self, start: int, end: int) -> str:
        return self.original_text[slice(*self.get_offsets(start, end))]

    def get_word(self, index: int) -> str:
        return self._words.get(index, "")

    def get_gap(self, index: int) -> str:
        """Return the text between the token at index and the one before it."""
        return self._gaps[index]

    def get_clause(self, index: int) -> range:
        return self.clauses[self._clause_numbers[index]]

    def get_sentence(self, index: int) -> range:
        number = self.sentence_numbers[index]
        return range(
            bisect_left(self.sentence_numbers, number),
            bisect_left(self.sentence_numbers, number + 1),
        )

    def get_mentions(self, *names: str) -> list[Mention]:
        """Return the mentions of the named word lists, in order of position."""
        if self._all_sources.isdisjoint(names):
            return []
        mentions = [
            Mention(name, index, index + 1)
            for name in names
            for index, sources in enumerate(self._word_sources)
            if name in sources
        ]
        mentions += [mention for mention in self._phrase_mentions if mention.source in names]
        return sorted(mentions, key=_POSITION)

    def get_table_mentions(self, table: str) -> list[Mention]:
        """Return the mentions of the groups of a table, in order of position."""
        groups = {group for group in self.groups if group.table == table}
        if not groups:
            return []
        mentions = [
            Mention(group, index, index + 1)
            for index, sources in enumerate(self._word_sources)
            for group in sorted(groups & sources)
        ]
        mentions += [mention for mention in self._phrase_mentions if mention.source in groups]
        return sorted(mentions, key=_POSITION)

    def is_listed(self, index: int, *list_names: str) -> bool:
        return index in self._words and not self.sources[index].isdisjoint(list_names)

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
        return list(islice(filter(self._content_indexes.__contains__, indexes), limit))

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
        stems = _get_phrase_stems(phrase)
        if not stems or not self.stems.issuperset(stems):
            return
        for start in self.indexes_by_stem[stems[0]]:
            if stems == tuple(token.stem for token in self.tokens[start : start + len(stems)]):
                yield range(start, start + len(stems))

    def _find_phrase_mentions(self) -> list[Mention]:
        stems = tuple(token.stem for token in self.tokens)
        return [
            mention
            for mention in find_phrase_mentions(tuple(self._words.values()), stems)
            if self._break_indexes.isdisjoint(range(mention.start + 1, mention.end))
        ]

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
        sources = self.sources[index]
        if "clause_opener" in sources:
            return True
        if "verb_connector" not in sources or index + 1 == len(self.tokens):
            return False
        return self.tokens[index + 1].is_verb_form or self.is_listed(index + 1, "predicate_opener")


@lru_cache(maxsize=4096)
def _get_phrase_stems(phrase: str) -> tuple[str, ...]:
    return tuple(token.stem for token in tokenize_text(fold_characters(phrase)))


@lru_cache(maxsize=256)
def parse_passage(text: str) -> Passage:
    """Return a shared Passage: the lines of a draft repeat the same facts, headings and posting."""
    return Passage(text)
