"""Limits and estimates given as exact figures, and exact figures given as a minimum."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding


def check_bounds(context: CheckContext) -> Iterator[Finding]:
    for measurement, source in context.get_traced_measurements():
        quantity, fact_bound = measurement.quantity, source.quantity.bound
        # "Over" is also a preposition: "over six months", "oversight over 12 stores".
        previous_word = context.line.get_word(measurement.indexes.start - 1)
        follows_over = previous_word == "over"
        bound = None if follows_over and quantity.is_duration else quantity.bound
        if bound == "lower" and fact_bound != "lower":
            message = f"Your fact doesn't say more than {source.text}."
            yield Finding("qualifier", quantity.start, quantity.end, message, not follows_over)
        elif bound is None and fact_bound == "upper" and previous_word != "within":
            message = f"Your fact gives {source.text} as a limit, not as an exact figure."
            # "From 60% up to 80%" is a change, and "under 3 managers" is no limit.
            fact_word = context.evidence.get_word(source.indexes.start - 1)
            is_definite = fact_word != "under" and not (
                measurement.position == "to" and "from" in context.evidence.stems
            )
            yield Finding("qualifier", quantity.start, quantity.end, message, is_definite)
        elif (
            bound is None and fact_bound == "approximate" and not context.line.get_mentions("hedge")
        ):
            message = f"Your fact gives {source.text} as an estimate, not as an exact figure."
            yield Finding("qualifier", quantity.start, quantity.end, message, is_definite=False)
