"""Limits, estimates and forecasts that a line presents as exact or achieved."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import MORE_THAN_FACT, CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_HEDGE_REACH = 9
_DROPPED_HEDGE = "Your fact says “{fact_text}”. Without it, “{text}” reads as already achieved."
_BOUND_MESSAGES = {
    "lower": "Your fact doesn't say more than {fact_text}.",
    "dropped": "Your fact gives {fact_text} as a limit or an estimate, not as an exact figure.",
}


def check_qualifiers(context: CheckContext) -> Iterator[Finding]:
    for measurement, source in context.get_traced_measurements():
        yield from _check_bound(context, measurement, source)
        yield from _check_hedged_quantity(context, measurement, source)
    yield from _check_hedged_words(context)
    yield from _check_victories(context)


def _check_bound(
    context: CheckContext, measurement: Measurement, source: Measurement
) -> Iterator[Finding]:
    bound, fact_bound = measurement.quantity.bound, source.quantity.bound
    # "Over" is also a preposition: "over six months", "oversight over 12 stores".
    follows_over = context.line.get_word(measurement.indexes.start - 1) == "over"
    if follows_over and measurement.quantity.is_duration:
        bound = None
    if bound == "lower" and fact_bound != "lower":
        message, is_definite = _BOUND_MESSAGES["lower"], not follows_over
    elif bound is None and fact_bound in ("upper", "approximate"):
        if context.line.get_mentions("hedge") and fact_bound == "approximate":
            return
        message, is_definite = _BOUND_MESSAGES["dropped"], fact_bound == "upper"
    else:
        return
    quantity = measurement.quantity
    message = message.format(fact_text=source.text)
    yield Finding("qualifier", quantity.start, quantity.end, message, is_definite)


def _check_hedged_quantity(
    context: CheckContext, measurement: Measurement, source: Measurement
) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    hedge = _find_hedge(evidence, source.indexes, "hedge")
    fact_hedge = hedge or _find_hedge(evidence, source.indexes, "soft_hedge")
    if fact_hedge is None:
        return
    delivery = _find_new_delivery(context, measurement.indexes.start)
    is_line_hedged = bool(line.get_mentions("hedge"))
    if delivery:
        reach = range(delivery.start - 3, measurement.indexes.stop + 4)
        is_kept = any(line.is_listed(index, "hedge") for index in reach) or any(
            line.is_listed(index, "soft_hedge") and index in context.stated_indexes
            for index in (reach[3:] if hedge is None else ())
        )
    else:
        is_kept = hedge is None or is_line_hedged or _keeps_soft_hedge(context, measurement)
    if not is_kept:
        yield context.build_finding(
            "qualifier",
            delivery.start if delivery else measurement.indexes.start,
            measurement.indexes.stop,
            _DROPPED_HEDGE,
            is_definite=bool(hedge and delivery),
            fact_text=evidence.get_text(fact_hedge.start, fact_hedge.end),
        )


def _keeps_soft_hedge(context: CheckContext, measurement: Measurement) -> bool:
    """Match "a $4M savings opportunity" for "$4M in potential savings"."""
    indexes = range(measurement.indexes.start - 2, measurement.indexes.stop + 3)
    return any(
        context.line.is_listed(index, "soft_hedge") and index not in context.stated_indexes
        for index in indexes
    )


def _find_hedge(passage: Passage, indexes: range, list_name: str) -> Mention | None:
    """Return a hedge that precedes the quantity with no other number between, or closely follows."""
    sentence_number = passage.sentence_numbers[indexes.start]
    for hedge in passage.get_mentions(list_name):
        if passage.sentence_numbers[hedge.start] != sentence_number or _is_action(passage, hedge):
            continue
        if hedge.start < indexes.start:
            between = range(hedge.end, indexes.start)
            is_attached = len(between) <= _HEDGE_REACH and (
                list_name == "soft_hedge" or hedge.start in passage.get_clause(indexes.start)
            )
        else:
            between = range(indexes.stop, hedge.start)
            is_attached = (
                len(between) <= 3
                and not any(
                    passage.get_word(index) in ("and", "with", "that", "to") for index in between
                )
                and hedge.start in passage.get_clause(indexes.start)
            )
            is_attached = is_attached and passage.get_word(hedge.end - 1) != "to"
        if is_attached:
            return hedge
    return None


def _is_action(passage: Passage, hedge: Mention) -> bool:
    """Tell the verb in "Planned five campaigns" from the hedge in "a planned merger"."""
    is_first_word = not passage.get_content_before(hedge.start, 1)
    return (
        hedge.source == "hedge"
        and passage.tokens[hedge.start].is_verb_form
        and hedge.end - hedge.start == 1
        and passage.get_word(hedge.end) != "to"
        and is_first_word
        and (hedge.start == 0 or passage.get_word(hedge.start - 1) not in ("a", "an", "the"))
    )


def _find_new_delivery(context: CheckContext, index: int) -> Mention | None:
    """Return the nearest verb of delivery before index that the facts do not use as one."""
    line, evidence = context.line, context.evidence
    fact_verbs = [
        mention.start
        for mention in evidence.get_mentions("delivery")
        if evidence.tokens[mention.start].is_verb_form
        and evidence.get_word(mention.start) != "savings"
    ]
    fact_meanings = evidence.get_meanings(fact_verbs)
    clause = line.get_clause(index)
    for mention in reversed(line.get_mentions("delivery")):
        if clause.start <= mention.start < index and line.tokens[mention.start].is_verb_form:
            is_new = fact_meanings.isdisjoint(line.get_meanings([mention.start]))
            return mention if is_new else None
    return None


def _check_hedged_words(context: CheckContext) -> Iterator[Finding]:
    """Flag "a merger" for "a proposed merger", and "implemented" for "recommended"."""
    line, evidence = context.line, context.evidence
    is_line_hedged = bool(line.get_mentions("hedge"))
    line_stems = {line.tokens[index].stem: index for index in context.claim_indexes}
    line_meanings = line.get_meanings(context.claim_indexes)
    for hedge in evidence.get_mentions("hedge", "soft_hedge"):
        hedge_meanings = evidence.get_meanings([hedge.start])
        is_adjective = hedge.source == "hedge" and not _is_action(evidence, hedge)
        if (is_adjective and is_line_hedged) or not hedge_meanings.isdisjoint(line_meanings):
            continue
        for fact_index in evidence.get_content_after(hedge.end - 1, 2):
            index = line_stems.get(evidence.tokens[fact_index].stem)
            if index is None:
                continue
            delivery = _find_new_delivery(
                context, index + 1 if index + 1 in line.get_clause(index) else index
            )
            if delivery or (is_adjective and fact_index == hedge.end):
                yield context.build_finding(
                    "qualifier",
                    min(delivery.start, index) if delivery else index,
                    index + 1,
                    _DROPPED_HEDGE,
                    is_definite=False,
                    fact_text=evidence.get_text(hedge.start, hedge.end),
                )


def _check_victories(context: CheckContext) -> Iterator[Finding]:
    """Flag "won" for "shortlisted"."""
    evidence = context.evidence
    near_misses = evidence.get_mentions("near_miss")
    if not near_misses or evidence.get_mentions("victory"):
        return
    fact_text = evidence.get_text(near_misses[0].start, near_misses[0].end)
    for victory in context.get_claimed_mentions("victory"):
        yield context.build_finding(
            "qualifier",
            victory.start,
            victory.end,
            MORE_THAN_FACT,
            is_definite=True,
            fact_text=fact_text,
        )
