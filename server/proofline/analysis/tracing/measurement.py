"""What a quantity measures, judged by the words around it."""

from functools import cached_property

from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.quantity_parser import Quantity
from proofline.analysis.tracing.vocabulary import Group

_WINDOW_LENGTH = 8
_MAX_NOUN_PHRASE_LENGTH = 4
_NOUN_WEIGHT = 1.5
_DISTANCE_DECAY = 0.8
_BARRIER_DECAY = 0.35
_PERIOD_DISTANCE = 4
_POSITION_WORDS = ("from", "to", "by")


class Measurement:
    """A quantity in its passage. nouns are the tokens that it counts, as in "12 new analysts"."""

    def __init__(self, passage: Passage, quantity: Quantity) -> None:
        self._passage = passage
        self.quantity = quantity
        self.indexes = passage.get_indexes(quantity.start, quantity.end)
        self.text = passage.original_text[quantity.start : quantity.end]
        self.position = _get_position(passage, self.indexes.start)
        self.is_sequence_number = passage.is_listed(self.indexes.start - 1, "sequence_cue")

    @cached_property
    def nouns(self) -> list[int]:
        return _find_nouns(self._passage, self.indexes)

    @cached_property
    def period(self) -> Group | None:
        return _find_period(self._passage, self.indexes)

    @cached_property
    def weight_by_stem(self) -> dict[str, float]:
        noun_weights = dict.fromkeys(self._passage.get_stems(self.nouns), _NOUN_WEIGHT)
        return _weigh_neighbors(self._passage, self.indexes) | noun_weights

    def is_stated_by(self, other: "Measurement") -> bool:
        # "First-year" states "year 1", but not "1 student".
        is_count = not (self.quantity.units or self.is_sequence_number)
        is_ordinal = "rank" in other.quantity.units
        return self.quantity.is_stated_by(other.quantity) and not (is_count and is_ordinal)

    def get_affinity(self, other: "Measurement") -> float:
        """Return how much the words around the two quantities agree."""
        return sum(
            weight * other.weight_by_stem.get(stem, 0)
            for stem, weight in self.weight_by_stem.items()
        )


def list_measurements(passage: Passage) -> list[Measurement]:
    return [Measurement(passage, quantity) for quantity in passage.quantities]


def _find_nouns(passage: Passage, indexes: range) -> list[int]:
    start = indexes.stop + (passage.get_word(indexes.stop) in ("of", "in"))
    clause_end = passage.get_clause(indexes[-1]).stop
    is_compound = start < clause_end and passage.get_gap(start) == "-"
    length = 1 if is_compound else _MAX_NOUN_PHRASE_LENGTH
    nouns: list[int] = []
    for index in range(start, min(start + length, clause_end)):
        is_participle = passage.tokens[index].is_past_form and passage.get_gap(index) != "-"
        if not passage.is_content(index) or (nouns and is_participle):
            break
        nouns.append(index)
    return nouns


def _weigh_neighbors(passage: Passage, indexes: range) -> dict[str, float]:
    weight_by_stem: dict[str, float] = {}
    sentence_number = passage.sentence_numbers[indexes.start]
    for origin, step in ((indexes.start, -1), (indexes[-1], 1)):
        weight = 1.0
        for index in range(origin + step, origin + step * (_WINDOW_LENGTH + 1), step):
            if not passage.get_word(index) or passage.sentence_numbers[index] != sentence_number:
                break
            is_new_clause = passage.get_clause(index) != passage.get_clause(index - step)
            if is_new_clause or passage.get_word(index) == "and":
                weight *= _BARRIER_DECAY
            elif index in passage.numeric_indexes:
                weight *= _DISTANCE_DECAY
            if passage.is_content(index):
                stem = passage.tokens[index].stem
                weight_by_stem[stem] = max(weight, weight_by_stem.get(stem, 0))
                weight *= _DISTANCE_DECAY
    return weight_by_stem


def _get_position(passage: Passage, start: int) -> str | None:
    """Return whether the quantity is where a change began, where it ended, or its size."""
    word = passage.get_word(start - 1)
    is_other_sense = passage.is_listed(start - 1, "not_position")
    return word if word in _POSITION_WORDS and not is_other_sense else None


def _find_period(passage: Passage, indexes: range) -> Group | None:
    clause = passage.get_clause(indexes.start)
    for distance in range(1, _PERIOD_DISTANCE + 1):
        for index in (indexes[-1] + distance, indexes.start - distance):
            between = range(min(index, indexes[-1]) + 1, max(index, indexes.start))
            is_attached = index in clause and passage.numeric_indexes.isdisjoint(between)
            if is_attached and (periods := passage.get_groups(index, "periods")):
                return min(periods)
    return None
