import re
from collections.abc import Iterable, Sequence
from functools import cached_property, lru_cache

from proofline.analysis.lexicon import find_skills
from proofline.analysis.tracing.claims import find_claim_indexes, find_company_references
from proofline.analysis.tracing.measurement import Measurement, list_measurements
from proofline.analysis.tracing.models import CitedFact, Finding, LineKind, PostingContext
from proofline.analysis.tracing.passage import Passage, parse_passage
from proofline.analysis.tracing.support import (
    find_label_indexes,
    find_paraphrased_indexes,
    find_stated_indexes,
)
from proofline.analysis.tracing.tokens import fold_characters
from proofline.analysis.tracing.vocabulary import Mention

NOT_IN_FACTS = "“{text}” isn't in your facts."
OPPOSITE_OF_FACT = "“{text}” says the opposite of your fact, which says “{fact_text}”."
MORE_THAN_FACT = "“{text}” claims more than your fact, which says “{fact_text}”."
_MAX_LABEL_LENGTH = 4
# Bounds the time that a much-repeated word takes.
_MAX_OCCURRENCE_COUNT = 12


class CheckContext:
    """A line and its evidence, analyzed once for all checks."""

    def __init__(
        self,
        line: Passage,
        *,
        kind: LineKind,
        facts: Sequence[CitedFact],
        posting: PostingContext,
        printed_under: str | None,
    ) -> None:
        self.kind = kind
        self.facts = facts
        self.posting = posting
        self.printed_under = printed_under
        self.line = line
        self.evidence = parse_passage("\n".join(fact.text for fact in facts))
        self.headings = parse_passage(
            "\n".join(name for fact in facts for name in (fact.employer, fact.title) if name)
        )

        all_indexes = set(range(len(self.line.tokens)))
        self.claim_indexes = (
            all_indexes - self._find_label_indexes()
            if kind.is_resume
            else find_claim_indexes(self.line, self.evidence, posting, has_facts=bool(facts))
        )
        self.line_skills = find_skills(line.text)
        self.stated_indexes = self._find_slot_indexes()
        sources = (self.evidence, self.headings) if facts else ()
        for source in sources:
            self.stated_indexes |= find_stated_indexes(line, source)
        if facts and not kind.is_resume and not any(fact.employer for fact in facts):
            # The answer to "Why this company?" has no employer and need not name its subject.
            self.stated_indexes |= find_company_references(line, posting)
        self.stated_indexes |= self._find_skill_alias_indexes()
        unstated_indexes = all_indexes - self.stated_indexes
        paraphrased_indexes: set[int] = set()
        for source in sources:
            paraphrased_indexes |= find_paraphrased_indexes(line, source, unstated_indexes)
        label_indexes = find_label_indexes(
            line, posting.keywords, stated=self.stated_indexes, paraphrased=paraphrased_indexes
        )
        self.supported_indexes = self.stated_indexes | paraphrased_indexes | label_indexes
        self._novel_indexes = {
            index
            for index in line.get_content(all_indexes - self.supported_indexes)
            if not line.is_listed(index, "neutral")
        }

        self.fact_measurements = list_measurements(self.evidence)
        self.measurement_pairs = [
            (measurement, self._find_source(measurement)) for measurement in list_measurements(line)
        ]

    def get_traced_measurements(self) -> list[tuple[Measurement, Measurement]]:
        """Return each claimed quantity that a fact states, with that fact's quantity."""
        return [
            (measurement, source)
            for measurement, source in self.measurement_pairs
            if source
            and measurement.indexes.start in self.claim_indexes
            and not (measurement.quantity.is_ambiguous or source.quantity.is_ambiguous)
        ]

    def get_claimed_mentions(self, *names: str) -> list[Mention]:
        mentions = self.line.get_mentions(*names)
        return [mention for mention in mentions if mention.start in self.claim_indexes]

    def get_claimed_table_mentions(self, table: str) -> list[Mention]:
        mentions = self.line.get_table_mentions(table)
        return [mention for mention in mentions if mention.start in self.claim_indexes]

    def is_stated(self, mention: Mention) -> bool:
        """Whether the evidence has the words of a mention in the line."""
        indexes = range(mention.start, mention.end)
        return self.stated_indexes.issuperset(self.line.get_content(indexes) or indexes)

    def is_novel(self, index: int) -> bool:
        """Whether a token of the line says something that the evidence does not."""
        return index in self._novel_indexes

    def is_from_posting(self, index: int) -> bool:
        """Whether a token describes the role with a word of the posting."""
        word = self.line.tokens[index].text.removesuffix("'s").casefold()
        return index not in self.claim_indexes and (
            word in _find_words(self.posting.text) or index in self._posting_indexes
        )

    def may_quote_posting(self, indexes: range) -> bool:
        """Whether a letter's tokens are a phrase of the posting, and so may describe the role.

        Cue words can mistake such a phrase for a claim, so a finding on it is not definite.
        """
        if self.kind.is_resume:
            return False
        posting = self.posting
        phrase = self.line.get_text(indexes.start, min(indexes.stop, len(self.line.tokens)))
        phrase = fold_characters(phrase).removesuffix("'s")
        posting_text = fold_characters(f"{posting.company}\n{posting.title}\n{posting.text}")
        return bool(re.search(rf"(?<!\w){re.escape(phrase)}(?!\w)", posting_text, re.IGNORECASE))

    @cached_property
    def _posting_indexes(self) -> set[int]:
        posting = self.posting
        summary = parse_passage("\n".join((posting.company, posting.title, *posting.keywords)))
        return find_stated_indexes(self.line, summary)

    def find_evidence_indexes(self, line_indexes: Iterable[int]) -> list[int]:
        """Return the evidence tokens that have the stem of one of the line's tokens."""
        stems = sorted(self.line.get_stems(line_indexes))
        return [
            index
            for stem in stems
            for index in self.evidence.indexes_by_stem.get(stem, [])[:_MAX_OCCURRENCE_COUNT]
        ]

    def build_finding(
        self,
        kind: str,
        start: int,
        end: int,
        message: str = NOT_IN_FACTS,
        *,
        is_definite: bool,
        fact_text: str = "",
    ) -> Finding:
        """Build a finding for tokens[start:end]. message may hold {text} and {fact_text}."""
        text = self.line.get_text(start, end)
        message = message.format(text=text, fact_text=fact_text)
        return Finding(kind, *self.line.get_offsets(start, end), message, is_definite)

    def _find_source(self, measurement: Measurement) -> Measurement | None:
        sources = [source for source in self.fact_measurements if measurement.is_stated_by(source)]
        if len(sources) == 1:
            return sources[0]
        return max(
            sources,
            key=lambda source: (
                source.position == measurement.position is not None,
                measurement.get_affinity(source),
            ),
            default=None,
        )

    def _find_label_indexes(self) -> set[int]:
        """Return the heading of a skill line, such as "Analytics" in "Analytics: SQL"."""
        label = self.line.get_indexes(0, max(self.line.text.find(":"), 0))
        if len(label) > _MAX_LABEL_LENGTH:
            return set()
        return {index for index in label if self.line.is_listed(index, "skill_label")}

    def _find_skill_alias_indexes(self) -> set[int]:
        if all(
            self.stated_indexes.issuperset(self.line.get_indexes(match.start, match.end))
            for match in self.line_skills
        ):
            return set()
        source_text = f"{self.evidence.text}\n{self.headings.text}"
        fact_terms = {match.term for match in find_skills(source_text)}
        return {
            index
            for match in self.line_skills
            if match.term in fact_terms
            for index in self.line.get_indexes(match.start, match.end)
        }

    def _find_slot_indexes(self) -> set[int]:
        slots = {index for index, token in enumerate(self.line.tokens) if token.is_slot}
        if any(self.line.tokens[index].text != "[name]" for index in slots):
            for mention in self.line.get_mentions("slot_word"):
                slots.update(range(mention.start, mention.end))
        return slots


@lru_cache(maxsize=128)
def _find_words(posting_text: str) -> frozenset[str]:
    return frozenset(re.findall(r"\w+", posting_text.casefold()))
