"""Changes that go the other way in the facts."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import OPPOSITE_OF_FACT, CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Group, Mention

_DIRECTIONS = ("direction_up", "direction_down")
_METRIC_LENGTH = 5


def check_direction(context: CheckContext) -> Iterator[Finding]:
    yield from _check_changes(context)
    yield from _check_opposites(context)
    yield from _check_moves(context)


def _find_metric(passage: Passage, change: Mention) -> list[int]:
    """Return what changes in "cut annual churn by 5%" or "annual churn fell 5%"."""
    metric: list[int] = []
    for index in range(change.end, passage.get_clause(change.start).stop):
        if len(metric) == _METRIC_LENGTH or passage.is_listed(index, *_DIRECTIONS):
            break
        if passage.is_content(index):
            metric.append(index)
        elif metric or passage.get_word(index) in ("by", "from", "to"):
            break
    return metric or passage.get_content_before(change.start, 3)


def _check_changes(context: CheckContext) -> Iterator[Finding]:
    evidence = context.evidence
    metric_by_change = {
        change: _find_metric(evidence, change) for change in evidence.get_mentions(*_DIRECTIONS)
    }
    if not metric_by_change:
        return
    for change in context.get_claimed_mentions(*_DIRECTIONS):
        metric = _find_metric(context.line, change)
        if fact_change := _find_inverse_change(context, metric, metric_by_change):
            # "Raised retention" restates "cut churn"; "cut retention" reverses it.
            is_reversed, is_definite = fact_change.source == change.source, False
        else:
            stems = context.line.get_stems(metric)
            overlap, is_same_direction, fact_change = max(
                (
                    len(stems & evidence.get_stems(other_metric)),
                    other.source == change.source,
                    other,
                )
                for other, other_metric in metric_by_change.items()
            )
            is_same_subject = overlap > 0 or _shares_quantity(context, change, fact_change)
            is_reversed = is_same_subject and not is_same_direction
            # "Raised the speed of the close" restates "cut the time of the close".
            is_definite = overlap == len(stems) > 0 and not context.is_stated(change)
        if is_reversed:
            fact_end = evidence.get_clause(fact_change.start).stop
            yield context.build_finding(
                "direction",
                change.start,
                change.end,
                OPPOSITE_OF_FACT,
                is_definite=is_definite,
                fact_text=evidence.get_text(fact_change.start, fact_end),
            )


def _find_inverse_change(
    context: CheckContext, metric: list[int], metric_by_change: dict[Mention, list[int]]
) -> Mention | None:
    """Return the fact's change of a metric that falls when the line's metric rises."""
    inverse_groups = {
        group.get_other_side()
        for index in metric
        if index not in context.stated_indexes
        for group in context.line.get_groups(index, "inverse_metrics")
    }
    for change, fact_metric in metric_by_change.items():
        if any(inverse_groups & context.evidence.sources[index] for index in fact_metric):
            return change
    return None


def _shares_quantity(context: CheckContext, change: Mention, fact_change: Mention) -> bool:
    return not context.is_stated(change) and any(
        measurement.indexes.start in context.line.get_clause(change.start)
        and source.indexes.start in context.evidence.get_clause(fact_change.start)
        and not measurement.quantity.is_money
        for measurement, source in context.get_traced_measurements()
    )


def _check_opposites(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    fact_mentions = {
        mention.source: mention for mention in evidence.get_table_mentions("opposites")
    }
    for mention in context.get_claimed_table_mentions("opposites"):
        group = mention.source
        if not isinstance(group, Group) or group in evidence.groups:
            continue
        opposite = fact_mentions.get(group.get_other_side())
        if (
            opposite
            and opposite.source not in line.groups
            and _get_neighbor_stems(line, mention) & _get_neighbor_stems(evidence, opposite)
        ):
            fact_text = evidence.get_text(opposite.start, opposite.end)
            yield context.build_finding(
                "direction",
                mention.start,
                mention.end,
                OPPOSITE_OF_FACT,
                is_definite=False,
                fact_text=fact_text,
            )


def _get_neighbor_stems(passage: Passage, mention: Mention) -> set[str]:
    clause = passage.get_clause(mention.start)
    indexes = range(max(mention.start - 4, clause.start), min(mention.end + 4, clause.stop))
    return passage.get_stems(
        index for index in indexes if not passage.is_listed(index, "function_word")
    )


def _list_moves(passage: Passage) -> Iterator[tuple[list[int], list[int]]]:
    """Yield the origin and the destination of each "from X to Y"."""
    if "from" not in passage.stems:
        return
    for clause in passage.clauses:
        origin_start = None
        for index in clause:
            if passage.get_word(index) == "from":
                origin_start = index
            elif passage.get_word(index) == "to" and origin_start is not None:
                origin = passage.get_content(range(origin_start, index), _METRIC_LENGTH)
                yield origin, passage.get_content_after(index, max(len(origin), 2))
                origin_start = None


def _check_moves(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    fact_moves = [
        (origin, destination, evidence.get_stems(origin), evidence.get_stems(destination))
        for origin, destination in _list_moves(evidence)
    ]
    for origin, destination in _list_moves(line):
        origin_stems, destination_stems = line.get_stems(origin), line.get_stems(destination)
        for fact_origin, fact_destination, from_stems, to_stems in fact_moves:
            if origin_stems & (to_stems - from_stems) and destination_stems & (
                from_stems - to_stems
            ):
                yield context.build_finding(
                    "direction",
                    origin[0],
                    destination[-1] + 1,
                    OPPOSITE_OF_FACT,
                    is_definite=True,
                    fact_text=evidence.get_text(fact_origin[0], fact_destination[-1] + 1),
                )
