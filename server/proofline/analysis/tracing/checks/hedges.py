"""Forecasts, proposals and near misses that a line presents as achieved."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import MORE_THAN_FACT, CheckContext
from proofline.analysis.tracing.measurement import Measurement
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_PRECEDING_REACH = 9
_FOLLOWING_REACH = 3
_DROPPED_HEDGE = "Your fact says “{fact_text}”. Without it, “{text}” reads as already achieved."


def check_hedges(context: CheckContext) -> Iterator[Finding]:
    for measurement, source in context.get_traced_measurements():
        yield from _check_quantity(context, measurement, source.indexes)
    yield from _check_words(context)
    yield from _check_victories(context)


def _find_new_delivery(context: CheckContext, index: int, fact_indexes: range) -> int | None:
    """Return the clause's last verb of delivery up to index, unless fact_indexes has its like."""
    line, evidence = context.line, context.evidence
    verbs = _list_deliveries(line, range(line.get_clause(index).start, index + 1))[-1:]
    if not verbs:
        return None
    fact_meanings = evidence.get_meanings(_list_deliveries(evidence, fact_indexes))
    return verbs[0] if fact_meanings.isdisjoint(line.get_meanings(verbs)) else None


def _list_deliveries(passage: Passage, indexes: range) -> list[int]:
    return [
        index
        for index in indexes
        if passage.is_listed(index, "delivery") and passage.tokens[index].is_verb_form
    ]


def _check_quantity(
    context: CheckContext, measurement: Measurement, fact_indexes: range
) -> Iterator[Finding]:
    line, evidence, indexes = context.line, context.evidence, measurement.indexes
    firm_hedge = _find_hedge(evidence, fact_indexes, "hedge")
    hedge = firm_hedge or _find_hedge(evidence, fact_indexes, "soft_hedge")
    if hedge is None:
        return
    delivery = _find_new_delivery(context, indexes.start, evidence.get_clause(fact_indexes.start))
    start = indexes.start if delivery is None else delivery
    nearby_indexes = range(start - _FOLLOWING_REACH, indexes.stop + _FOLLOWING_REACH + 1)
    soft_hedges = {index for index in nearby_indexes if line.is_listed(index, "soft_hedge")}
    if delivery is None:
        # "A $4M savings opportunity" restates "$4M in potential savings".
        has_other_hedge = line.get_mentions("hedge") or soft_hedges - context.stated_indexes
        is_kept = firm_hedge is None or bool(has_other_hedge)
    else:
        has_soft_hedge = any(index >= start for index in soft_hedges & context.stated_indexes)
        has_firm_hedge = any(line.is_listed(index, "hedge") for index in nearby_indexes)
        is_kept = has_firm_hedge or (firm_hedge is None and has_soft_hedge)
    if not is_kept:
        # In "a campaign targeting 5,000 users", the count is no forecast.
        is_amount = bool(measurement.quantity.units)
        yield context.build_finding(
            "qualifier",
            start,
            indexes.stop,
            _DROPPED_HEDGE,
            is_definite=is_amount and firm_hedge is not None and delivery is not None,
            fact_text=evidence.get_text(hedge.start, hedge.end),
        )


def _find_hedge(passage: Passage, indexes: range, list_name: str) -> Mention | None:
    for hedge in passage.get_mentions(list_name):
        if _is_attached(passage, hedge, indexes) and not _is_action(passage, hedge):
            return hedge
    return None


def _is_attached(passage: Passage, hedge: Mention, indexes: range) -> bool:
    if passage.sentence_numbers[hedge.start] != passage.sentence_numbers[indexes.start]:
        return False
    is_in_clause = hedge.start in passage.get_clause(indexes.start)
    if hedge.start < indexes.start:
        is_near = indexes.start - hedge.end <= _PRECEDING_REACH
        return is_near and (is_in_clause or hedge.source == "soft_hedge")
    # "$4M in projected savings" is hedged; "$4M with a projected return" is not.
    between = range(indexes.stop, hedge.start)
    return (
        is_in_clause
        and len(between) <= _FOLLOWING_REACH
        and not any(passage.get_word(index) in ("and", "with", "that") for index in between)
        and passage.get_word(hedge.end) != "to"
        and passage.get_word(hedge.end - 1) != "to"
    )


def _check_words(context: CheckContext) -> Iterator[Finding]:
    """Flag "a merger" for "a proposed merger", and "implemented" for "recommended"."""
    line, evidence = context.line, context.evidence
    hedges = evidence.get_mentions("hedge", "soft_hedge")
    if not hedges:
        return
    is_line_hedged = bool(line.get_mentions("hedge")) or any(
        not context.is_stated(mention) for mention in line.get_mentions("soft_hedge")
    )
    index_by_stem = {line.tokens[index].stem: index for index in context.claim_indexes}
    line_meanings = line.get_meanings(context.claim_indexes)
    for hedge in hedges:
        is_adjective = hedge.source == "hedge" and not _is_action(evidence, hedge)
        is_restated = not line_meanings.isdisjoint(evidence.get_meanings([hedge.start]))
        if is_restated or (is_adjective and is_line_hedged):
            continue
        for fact_index in evidence.get_content_after(hedge.end - 1, 2):
            index = index_by_stem.get(evidence.tokens[fact_index].stem)
            # A word that the facts also use elsewhere may come from there.
            if index is None or not evidence.is_unique(fact_index):
                continue
            delivery = _find_new_delivery(context, index, evidence.get_sentence(fact_index))
            if delivery is not None or (is_adjective and fact_index == hedge.end):
                yield context.build_finding(
                    "qualifier",
                    index if delivery is None else delivery,
                    index + 1,
                    _DROPPED_HEDGE,
                    is_definite=False,
                    fact_text=evidence.get_text(hedge.start, hedge.end),
                )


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
