"""Leading, creating or working alone, where the facts give the candidate a smaller part."""

from bisect import bisect_right
from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.role_words import (
    OBJECT_LENGTH,
    PARTIAL_ROLES,
    STRONG_ROLES,
    WEAK_ROLES,
    build_role_finding,
    get_roles,
    is_quoted,
)
from proofline.analysis.tracing.vocabulary import Mention

_ROLE_REACH = 9
_NOT_ALONE = "Your facts don't say you did this alone: “{text}”."
_NOT_IN_CHARGE = "Your facts don't say you were in charge: “{text}”."


def check_leadership(context: CheckContext) -> Iterator[Finding]:
    if not context.evidence.get_mentions("role_sole"):
        for mention in context.get_claimed_mentions("role_sole"):
            yield context.build_finding(
                "role", mention.start, mention.end, _NOT_ALONE, is_definite=False
            )

    yield from _check_creation(context)

    fact_roles = get_roles(context.evidence, *WEAK_ROLES, *STRONG_ROLES)
    for mention in get_roles(context.line, *STRONG_ROLES):
        if mention.start not in context.claim_indexes or is_quoted(context, mention.start):
            continue
        if weak_role := _find_weaker_role(context, mention, fact_roles):
            yield build_role_finding(
                context, range(mention.start, mention.end), weak_role, is_definite=True
            )
        elif _takes_over_audience(context, mention) or _lacks_leadership(
            context, mention, fact_roles
        ):
            yield context.build_finding(
                "role", mention.start, mention.end, _NOT_IN_CHARGE, is_definite=False
            )


def _check_creation(context: CheckContext) -> Iterator[Finding]:
    """Flag "created the forecast" for "maintained the forecast"."""
    upkeep_roles = context.evidence.get_mentions("role_upkeep")
    if context.evidence.get_mentions("role_create"):
        return
    for mention in context.get_claimed_mentions("role_create"):
        objects = context.line.get_content_after(mention.end - 1, 2)
        for index in context.find_evidence_indexes(objects):
            if role := _find_governing_role(context.evidence, upkeep_roles, index):
                yield build_role_finding(
                    context, range(mention.start, mention.end), role, is_definite=False
                )


def _find_weaker_role(
    context: CheckContext, mention: Mention, fact_roles: list[Mention]
) -> Mention | None:
    """Return the weak role under which the facts put most of the verb's object."""
    line = context.line
    preceding_indexes = range(line.get_clause(mention.start).start, mention.start)
    if any(line.is_listed(index, *PARTIAL_ROLES) for index in preceding_indexes):
        return None
    objects = line.get_content_after(mention.end - 1, OBJECT_LENGTH)
    roles = [
        role
        for index in context.find_evidence_indexes(objects)
        if (role := _find_governing_role(context.evidence, fact_roles, index))
    ]
    # "Ran" may restate "worked with", but "led" may not.
    weaker_lists = WEAK_ROLES if mention.source == "role_lead" else PARTIAL_ROLES
    weak_roles = [role for role in roles if role.source in weaker_lists]
    strong_count = sum(role.source in STRONG_ROLES for role in roles)
    return weak_roles[0] if len(weak_roles) > strong_count else None


def _lacks_leadership(context: CheckContext, mention: Mention, fact_roles: list[Mention]) -> bool:
    if mention.source != "role_lead" or context.is_stated(mention):
        return False
    return not any(
        role.source in STRONG_ROLES and not context.evidence.is_listed(role.start, "role_arrange")
        for role in fact_roles
    )


def _takes_over_audience(context: CheckContext, mention: Mention) -> bool:
    """Match "managed 75 contractors" for "ran talks for 75 contractors"."""
    return any(
        measurement.indexes.start == mention.end
        and not measurement.quantity.units
        and context.evidence.get_word(source.indexes.start - 1) in ("for", "to", "by", "among")
        and not context.is_stated(mention)
        for measurement, source in context.get_traced_measurements()
    )


def _find_governing_role(passage: Passage, roles: list[Mention], index: int) -> Mention | None:
    clause_start = passage.get_clause(index).start
    position = bisect_right(roles, index, key=lambda role: role.start)
    if position == 0:
        return None
    role = roles[position - 1]
    return role if role.end > clause_start and index - role.end <= _ROLE_REACH else None
