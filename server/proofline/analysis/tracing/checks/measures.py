"""Numbers that a fact states, attached to something that the fact does not attach them to."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding

# Affinity by which the wrong pairing has to beat the right one.
_SWAP_MARGIN = 0.5
_MISPLACEMENT_MARGIN = 1.2
_MAX_SWAP_DISTANCE = 5


def check_measures(context: CheckContext) -> Iterator[Finding]:
    pairs = context.get_traced_measurements()
    for index, (measurement, source) in enumerate(pairs):
        for other, other_source in pairs[index + 1 : index + 1 + _MAX_SWAP_DISTANCE]:
            if _are_swapped(measurement, source, other, other_source):
                yield _build_finding(context, measurement, source, is_definite=True)
                yield _build_finding(context, other, other_source, is_definite=True)
        if _has_other_position(measurement, source):
            yield _build_finding(context, measurement, source, is_definite=True)
        elif _is_misplaced(context, measurement, source):
            yield _build_finding(context, measurement, source, is_definite=False)


def _are_comparable(first: Measurement, second: Measurement) -> bool:
    first_quantity, second_quantity = first.quantity, second.quantity
    return not first_quantity.is_stated_by(second_quantity) and (
        first_quantity.units == second_quantity.units
        or not (first_quantity.needs_unit or second_quantity.needs_unit)
    )


def _are_swapped(
    first: Measurement, first_source: Measurement, second: Measurement, second_source: Measurement
) -> bool:
    first_gain = first.get_affinity(second_source) - first.get_affinity(first_source)
    second_gain = second.get_affinity(first_source) - second.get_affinity(second_source)
    is_same_change = {first.position, second.position} == {"from", "to"} and (
        (first.position, second.position) == (first_source.position, second_source.position)
    )
    return (
        _are_comparable(first, second)
        and not is_same_change
        and min(first_gain, second_gain) > -_SWAP_MARGIN / 2
        and first_gain + second_gain > _SWAP_MARGIN
    )


def _has_other_position(measurement: Measurement, source: Measurement) -> bool:
    """Match "from 7% to 12%" or "by 7%" for a fact that says "from 12% to 7%"."""
    positions = {measurement.position, source.position}
    if None in positions or len(positions) == 1:
        return False
    # "From 400 guests" and "to 400 guests" are ordinary prepositions.
    return bool(measurement.quantity.units) or not (measurement.nouns and source.nouns)


def _is_misplaced(context: CheckContext, measurement: Measurement, source: Measurement) -> bool:
    affinity = measurement.get_affinity(source)
    if any(
        _are_comparable(measurement, other)
        and measurement.get_affinity(other) > affinity * 2 + _MISPLACEMENT_MARGIN
        for other in context.fact_measurements
    ):
        return True
    counts_something_new = bool(measurement.nouns and source.nouns) and all(
        map(context.is_novel, measurement.nouns)
    )
    return counts_something_new and not measurement.quantity.units


def _build_finding(
    context: CheckContext, measurement: Measurement, source: Measurement, *, is_definite: bool
) -> Finding:
    clause = context.evidence.get_clause(source.indexes.start)
    message = (
        f"“{measurement.text}” measures something else in your fact: "
        f"“{context.evidence.get_text(clause.start, clause.stop)}”."
    )
    quantity = measurement.quantity
    return Finding("measure", quantity.start, quantity.end, message, is_definite)
