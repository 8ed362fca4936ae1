"""Numbers whose value, unit, currency or period no fact states."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.quantity_parser import parse_quantities
from proofline.analysis.tracing.vocabulary import Mention

_MEETING_DISTANCE = 8


def check_quantities(context: CheckContext) -> Iterator[Finding]:
    for measurement, source in context.measurement_pairs:
        if source is None and not _is_exempt(context, measurement):
            yield _build_unstated_finding(context, measurement)
    yield from _check_periods(context)


def _is_exempt(context: CheckContext, measurement: Measurement) -> bool:
    quantity, start = measurement.quantity, measurement.indexes.start
    is_grammar = quantity.is_ambiguous and not (measurement.is_sequence_number and quantity.units)
    if is_grammar or any(map(quantity.is_stated_by, context.headings.quantities)):
        return True
    if context.line.is_listed(measurement.indexes.stop, "rhetorical_noun"):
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


def _build_unstated_finding(context: CheckContext, measurement: Measurement) -> Finding:
    quantity = measurement.quantity
    message = f"“{measurement.text}” isn't in your facts."
    if counterparts := _find_counterparts(context, measurement):
        message += f" Your fact says {' and '.join(other.text for other in counterparts)}."
    is_in_digits = any(map(str.isdigit, measurement.text))
    is_definite = measurement.indexes.start in context.claim_indexes and (
        is_in_digits or (quantity.maximum is None and bool(counterparts))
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


def _check_periods(context: CheckContext) -> Iterator[Finding]:
    fact_periods = context.evidence.get_mentions("periods")
    for mention in context.get_claimed_mentions("periods"):
        if (
            mention.source in context.evidence.groups
            or mention.start in context.line.numeric_indexes
        ):
            continue
        if fact_periods and not _is_duration(context, mention):
            fact_text = context.evidence.get_text(fact_periods[0].start, fact_periods[0].end)
            message = "“{text}” changes the period. Your fact says “{fact_text}”."
            yield context.build_finding(
                "period", mention.start, mention.end, message, is_definite=True, fact_text=fact_text
            )
        elif mention.end - 1 not in context.stated_indexes and not _is_stated_duration(
            context, mention
        ):
            yield context.build_finding("period", mention.start, mention.end, is_definite=False)

    for measurement, source in context.get_traced_measurements():
        is_other_period = measurement.period != source.period and source.period is not None
        if is_other_period and measurement.period in context.evidence.groups:
            message = f"Your fact gives “{measurement.text}” for a different period."
            quantity = measurement.quantity
            yield Finding("period", quantity.start, quantity.end, message, is_definite=False)


def _is_duration(context: CheckContext, mention: Mention) -> bool:
    """Match "within a year", which is not a rate."""
    line = context.line
    return line.get_word(mention.start) in ("a", "an") and line.is_listed(
        mention.start - 1, "duration_cue"
    )


def _is_stated_duration(context: CheckContext, mention: Mention) -> bool:
    """Match "a year" for a fact that says "12 months"."""
    durations = parse_quantities(f"1 {context.line.get_word(mention.end - 1)}")
    return _is_duration(context, mention) and any(
        duration.is_stated_by(quantity)
        for duration in durations
        for quantity in context.evidence.quantities
    )
