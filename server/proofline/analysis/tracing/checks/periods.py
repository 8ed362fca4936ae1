"""Rates whose period no fact states: "a month" for "a year"."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.quantity_parser import parse_quantities
from proofline.analysis.tracing.vocabulary import Mention


def check_periods(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    fact_periods = context.evidence.get_table_mentions("periods")
    for mention in context.get_claimed_table_mentions("periods"):
        if has_stated_period(context, mention.start) or mention.start in line.numeric_indexes:
            continue
        # "13 quarters" has the word of "every quarter", but states no rate.
        is_rate = line.get_word(mention.start) in ("every", "each", "per")
        is_stated = mention.end - 1 in context.stated_indexes and not is_rate
        if fact_periods and not _is_duration(context, mention):
            fact_text = context.evidence.get_text(fact_periods[0].start, fact_periods[0].end)
            message = "“{text}” changes the period. Your fact says “{fact_text}”."
            is_replaced = any(period.source not in context.line.groups for period in fact_periods)
            yield context.build_finding(
                "period",
                mention.start,
                mention.end,
                message,
                is_definite=is_replaced,
                fact_text=fact_text,
            )
        elif not is_stated and not _is_stated_duration(context, mention):
            yield context.build_finding("period", mention.start, mention.end, is_definite=False)

    if len({period.source for period in fact_periods}) < 2:
        return
    for measurement, source in context.get_traced_measurements():
        is_other_period = measurement.period != source.period and source.period is not None
        if is_other_period and measurement.period in context.evidence.groups:
            message = f"Your fact gives “{measurement.text}” for a different period."
            quantity = measurement.quantity
            yield Finding("period", quantity.start, quantity.end, message, is_definite=False)


def has_stated_period(context: CheckContext, index: int) -> bool:
    return not context.evidence.groups.isdisjoint(context.line.get_groups(index, "periods"))


def _is_duration(context: CheckContext, mention: Mention) -> bool:
    """Match "within a year" and "a month early", which are not rates."""
    line = context.line
    return line.get_word(mention.start) in ("a", "an") and (
        line.is_listed(mention.start - 1, "duration_cue")
        or line.is_listed(mention.end, "duration_suffix")
    )


def _is_stated_duration(context: CheckContext, mention: Mention) -> bool:
    """Match "a year" for a fact that says "12 months"."""
    durations = parse_quantities(f"1 {context.line.get_word(mention.end - 1)}")
    return _is_duration(context, mention) and any(
        duration.is_stated_by(quantity)
        for duration in durations
        for quantity in context.evidence.quantities
    )
