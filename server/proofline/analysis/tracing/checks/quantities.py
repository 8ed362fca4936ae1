"""Numbers whose value, unit or currency no fact states."""

from collections.abc import Iterator

from proofline.analysis.tracing.checks.periods import has_stated_period
from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding

_MEETING_DISTANCE = 8
_MAX_MEETING_SECONDS = 3600


def check_quantities(context: CheckContext) -> Iterator[Finding]:
    for measurement, source in context.measurement_pairs:
        if source is None and not _is_exempt(context, measurement):
            yield _build_unstated_finding(context, measurement)


def _is_exempt(context: CheckContext, measurement: Measurement) -> bool:
    quantity, start = measurement.quantity, measurement.indexes.start
    is_grammar = quantity.is_ambiguous and not (measurement.is_sequence_number and quantity.units)
    if is_grammar or any(map(quantity.is_stated_by, context.headings.quantities)):
        return True
    if context.line.is_listed(measurement.indexes.stop, "rhetorical_noun"):
        return True
    if _is_meeting_length(context, measurement):
        return True
    # "Every three months" restates "quarterly".
    if context.line.is_listed(start, "counted_period") and has_stated_period(context, start):
        return True
    if start in context.claim_indexes:
        # "One year" restates "a year", and "two" restates "both".
        unit_indexes = context.find_evidence_indexes([measurement.indexes[-1]])
        has_uncounted_unit = not context.evidence.numeric_indexes.issuperset(unit_indexes)
        is_one_period = quantity.is_duration and quantity.value == 1 and has_uncounted_unit
        return is_one_period or (measurement.text == "two" and "both" in context.evidence.stems)

    nearby_indexes = range(start - _MEETING_DISTANCE, start + _MEETING_DISTANCE)
    is_request = any(context.line.is_listed(index, "meeting") for index in nearby_indexes)
    if is_request and not quantity.needs_unit and "month" not in quantity.units:
        return True
    posting = context.posting
    return any(
        measurement.text.casefold() in text.casefold()
        for text in (posting.company, posting.title, posting.text, *posting.keywords)
    )


def _is_meeting_length(context: CheckContext, measurement: Measurement) -> bool:
    """Match the length of a requested call, even after "I": "I ask only 15 minutes of you"."""
    line, quantity = context.line, measurement.quantity
    clause = line.get_clause(measurement.indexes.start)
    return (
        not context.kind.is_resume
        and "second" in quantity.units
        and quantity.value * quantity.unit_factor <= _MAX_MEETING_SECONDS
        and not any(other.units == quantity.units for other in context.evidence.quantities)
        and not any(line.tokens[index].is_past_form for index in clause)
        and any(line.is_listed(index, "meeting") for index in line.get_sentence(clause.start))
    )


def _build_unstated_finding(context: CheckContext, measurement: Measurement) -> Finding:
    quantity = measurement.quantity
    message = f"“{measurement.text}” isn't in your facts."
    if counterparts := _find_counterparts(context, measurement):
        message += f" Your fact says {' and '.join(other.text for other in counterparts)}."
    is_in_digits = any(map(str.isdigit, measurement.text))
    with_next_word = range(measurement.indexes.start, measurement.indexes.stop + 1)
    is_definite = (
        measurement.indexes.start in context.claim_indexes
        and (is_in_digits or (quantity.maximum is None and bool(counterparts)))
        and not context.may_quote_posting(with_next_word)
        # The same value with a unit on one side only: the parser may have missed the other unit.
        and not any(
            other.value == quantity.value and bool(other.units) != bool(quantity.units)
            for other in context.evidence.quantities
        )
    )
    return Finding("quantity", quantity.start, quantity.end, message, is_definite)


def _find_counterparts(context: CheckContext, measurement: Measurement) -> list[Measurement]:
    """Return the fact's quantity that the line most likely altered, or both ends of a change."""
    quantity = measurement.quantity
    used_starts = {source.quantity.start for _, source in context.measurement_pairs if source}
    candidates = [
        candidate
        for candidate in context.fact_measurements
        if candidate.quantity.start not in used_starts
        and not candidate.quantity.is_ambiguous
        and (
            quantity.has_same_number(candidate.quantity)
            or (quantity.units == candidate.quantity.units and measurement.get_affinity(candidate))
        )
    ]
    if [candidate.position for candidate in candidates] == [
        "from",
        "to",
    ] and measurement.position not in ("from", "to"):
        return candidates
    return sorted(candidates, key=measurement.get_affinity)[-1:]
