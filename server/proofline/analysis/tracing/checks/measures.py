"""Numbers that a fact states, attached to something that the fact does not attach them to."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding

# Affinity by which the wrong pairing has to beat the right one.
_SWAP_MARGIN = 0.5
_DEFINITE_SWAP_MARGIN = 2.0
_MISPLACEMENT_MARGIN = 1.2
_MAX_SWAP_DISTANCE = 5
_MAX_PART_DISTANCE = 3


def check_measures(context: CheckContext) -> Iterator[Finding]:
    pairs = context.get_traced_measurements()
    for index, (measurement, source) in enumerate(pairs):
        for other, other_source in pairs[index + 1 : index + 1 + _MAX_SWAP_DISTANCE]:
            swap_gain = _get_swap_gain(measurement, source, other, other_source)
            if swap_gain > _SWAP_MARGIN:
                is_definite = swap_gain > _DEFINITE_SWAP_MARGIN
                yield _build_finding(context, measurement, source, is_definite=is_definite)
                yield _build_finding(context, other, other_source, is_definite=is_definite)
        if _has_other_position(measurement, source):
            yield _build_finding(context, measurement, source, is_definite=True)
        elif any(
            matches(context, measurement, source)
            for matches in (_is_misplaced, _is_reused, _is_whole_for_part)
        ):
            yield _build_finding(context, measurement, source, is_definite=False)


def _are_comparable(first: Measurement, second: Measurement) -> bool:
    first_quantity, second_quantity = first.quantity, second.quantity
    return not first_quantity.is_stated_by(second_quantity) and (
        first_quantity.units == second_quantity.units
        or not (first_quantity.needs_unit or second_quantity.needs_unit)
    )


def _get_swap_gain(
    first: Measurement, first_source: Measurement, second: Measurement, second_source: Measurement
) -> float:
    """Return how much better the two numbers fit each other's source than their own."""
    is_same_change = {first.position, second.position} == {"from", "to"} and (
        (first.position, second.position) == (first_source.position, second_source.position)
    )
    if is_same_change or not _are_comparable(first, second):
        return 0
    first_gain = first.get_affinity(second_source) - first.get_affinity(first_source)
    second_gain = second.get_affinity(first_source) - second.get_affinity(second_source)
    return first_gain + second_gain if min(first_gain, second_gain) > -_SWAP_MARGIN / 2 else 0


def _has_other_position(measurement: Measurement, source: Measurement) -> bool:
    """Match "from 7% to 12%" or "by 7%" for a fact that says "from 12% to 7%"."""
    positions = {measurement.position, source.position}
    if None in positions or len(positions) == 1:
        return False
    # "From 400 guests" and "to 400 guests" are ordinary prepositions.
    return bool(measurement.quantity.units) or not (measurement.nouns and source.nouns)


def _is_misplaced(context: CheckContext, measurement: Measurement, source: Measurement) -> bool:
    line, end = context.line, measurement.indexes.stop
    # The words after "10 of 14" describe the whole.
    if line.get_word(end) in ("of", "out") and line.numeric_indexes & {end + 1, end + 2}:
        return False
    if any(
        _are_comparable(measurement, other)
        and measurement.get_affinity(other)
        > measurement.get_affinity(source) * 2 + _MISPLACEMENT_MARGIN
        for other in context.fact_measurements
    ):
        return True
    has_fact_noun = not context.line.stems.isdisjoint(context.evidence.get_stems(source.nouns[-1:]))
    counts_something_new = (
        bool(measurement.nouns and source.nouns)
        and not has_fact_noun
        and all(map(context.is_novel, measurement.nouns))
    )
    return counts_something_new and not measurement.quantity.units


def _is_reused(context: CheckContext, measurement: Measurement, source: Measurement) -> bool:
    """Match a number that the fact states once and the line repeats in place of another."""
    used_sources = [other for _, other in context.measurement_pairs if other]
    line_count = sum(source.quantity.is_stated_by(other.quantity) for other in used_sources)
    fact_count = sum(
        source.quantity.is_stated_by(other.quantity) for other in context.fact_measurements
    )
    return line_count > fact_count and any(
        other not in used_sources
        and _are_comparable(measurement, other)
        and measurement.get_affinity(other) > 0
        for other in context.fact_measurements
    )


def _is_whole_for_part(
    context: CheckContext, measurement: Measurement, source: Measurement
) -> bool:
    """Match "passed 13 papers" for "passed 11 of 13 papers"."""
    line, evidence = context.line, context.evidence
    used_starts = {other.indexes.start for _, other in context.measurement_pairs if other}
    for part in context.fact_measurements:
        between = range(part.indexes.stop, source.indexes.start)
        is_part = 0 < len(between) <= _MAX_PART_DISTANCE and evidence.get_word(between.start) in (
            "of",
            "out",
        )
        if is_part and part.indexes.start not in used_starts:
            preceding_words = evidence.get_meanings(
                evidence.get_content_before(part.indexes.start, 2)
            )
            line_words = line.get_meanings(line.get_content_before(measurement.indexes.start, 3))
            return not preceding_words.isdisjoint(line_words)
    return False


def _build_finding(
    context: CheckContext, measurement: Measurement, source: Measurement, *, is_definite: bool
) -> Finding:
    evidence = context.evidence
    clause = evidence.get_clause(source.indexes.start)
    # "2 of" needs the clause after it: "2 of which closed".
    if not evidence.get_content(clause) and clause.stop < len(evidence.tokens):
        clause = range(clause.start, evidence.get_clause(clause.stop).stop)
    message = (
        f"“{measurement.text}” measures something else in your fact: "
        f"“{evidence.get_text(clause.start, clause.stop)}”."
    )
    quantity = measurement.quantity
    return Finding("measure", quantity.start, quantity.end, message, is_definite)
