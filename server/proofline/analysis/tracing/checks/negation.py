"""A negation that the line adds to a fact, or removes from it."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import OPPOSITE_OF_FACT, CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_NEGATED_LENGTH = 2
_ADDED_NEGATION = "“{text}” denies something that your facts don't."


def check_negation(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    if not evidence.get_mentions("negation"):
        for negation in _get_negations(line):
            if negation.start in context.claim_indexes and context.facts:
                end = (
                    max(
                        line.get_content_after(negation.end - 1, _NEGATED_LENGTH),
                        default=negation.end - 1,
                    )
                    + 1
                )
                yield context.build_finding(
                    "negation", negation.start, end, _ADDED_NEGATION, is_definite=False
                )

    for negation in _get_negations(evidence):
        negated = evidence.get_content_after(negation.end - 1, _NEGATED_LENGTH)
        # A word that the facts also use elsewhere may come from there.
        stems = evidence.get_stems(filter(evidence.is_unique, negated))
        is_verb_phrase = bool(negated) and evidence.tokens[negated[0]].is_verb_form
        if is_verb_phrase and not line.stems.issuperset(evidence.get_stems(negated)):
            continue
        indexes = [
            index
            for stem in sorted(stems)
            for index in line.indexes_by_stem.get(stem, ())
            if index in context.claim_indexes
        ]
        if indexes and not line.get_mentions("negation"):
            yield context.build_finding(
                "negation",
                indexes[0],
                indexes[0] + 1,
                OPPOSITE_OF_FACT,
                is_definite=False,
                fact_text=evidence.get_text(negation.start, negated[-1] + 1),
            )


def _get_negations(passage: Passage) -> list[Mention]:
    return [
        mention
        for mention in passage.get_mentions("strict_negation")
        if not passage.is_listed(mention.start, "not_negation")
        and passage.tokens[mention.start].text != "No"
    ]
