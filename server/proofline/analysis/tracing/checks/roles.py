"""A larger part in the work than the facts give the candidate."""

from bisect import bisect_right
from collections.abc import Iterator

from proofline.analysis.tracing.context import MORE_THAN_FACT, CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_PARTIAL_ROLES = ("role_support", "role_shared")
_WEAK_ROLES = (*_PARTIAL_ROLES, "role_collaboration")
_STRONG_ROLES = ("role_lead", "role_operate")
_OBJECT_LENGTH = 4
_ROLE_REACH = 9


def check_roles(context: CheckContext) -> Iterator[Finding]:
    for mention in context.get_claimed_mentions("role_sole"):
        if not context.evidence.get_mentions("role_sole"):
            message = "Your facts don't say you did this alone: “{text}”."
            yield context.build_finding(
                "role", mention.start, mention.end, message, is_definite=False
            )
    yield from _check_leadership(context)
    yield from _check_dropped_roles(context)


def _get_roles(passage: Passage, *list_names: str) -> list[Mention]:
    return [
        mention
        for mention in passage.get_mentions(*list_names)
        if not passage.is_listed(mention.start, "not_role")
        and not (mention.source in _STRONG_ROLES and _is_softened(passage, mention.start))
    ]


def _is_softened(passage: Passage, index: int) -> bool:
    """Match "co-led" and "helped to run"."""
    previous_index = index - 1 - (passage.get_word(index - 1) in ("to", "in", "with"))
    return passage.is_listed(previous_index, *_PARTIAL_ROLES) or passage.is_listed(
        index, "role_shared"
    )


def _check_leadership(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    fact_roles = _get_roles(evidence, *_WEAK_ROLES, *_STRONG_ROLES)
    for mention in _get_roles(line, *_STRONG_ROLES):
        if mention.start not in context.claim_indexes or _is_quoted(context, mention.start):
            continue
        objects = line.get_content_after(mention.end - 1, _OBJECT_LENGTH)
        fact_indexes = context.find_evidence_indexes(objects)
        roles = [_find_governing_role(evidence, fact_roles, index) for index in fact_indexes]
        strong_roles = [role for role in roles if role and role.source in _STRONG_ROLES]
        weak_roles = [role for role in roles if role and role.source in _WEAK_ROLES]
        is_lead = mention.source == "role_lead"
        if not is_lead:
            weak_roles = [role for role in weak_roles if role.source in _PARTIAL_ROLES]
        if len(weak_roles) > len(strong_roles) and not _has_weak_role(line, mention.start):
            yield _build_finding(
                context, mention.start, mention.end, weak_roles[0], is_definite=True
            )
        elif _takes_over_audience(context, mention) or (
            is_lead and not _has_leadership(context, mention, fact_roles)
        ):
            message = "Your facts don't say you were in charge: “{text}”."
            yield context.build_finding(
                "role", mention.start, mention.end, message, is_definite=False
            )


def _is_quoted(context: CheckContext, verb: int) -> bool:
    """Whether a fact has the same verb and object as the candidate's own, unshared work."""
    line, evidence = context.line, context.evidence
    object_stems = line.get_stems(line.get_content_after(verb, 2))
    for index in context.find_evidence_indexes([verb]):
        clause_start = evidence.get_clause(index).start
        is_shared = any(
            evidence.is_listed(preceding_index, *_WEAK_ROLES, "team_noun")
            for preceding_index in range(clause_start - 1, index)
            if evidence.get_word(preceding_index)
            and evidence.sentence_numbers[preceding_index] == evidence.sentence_numbers[index]
        )
        if not is_shared and object_stems == evidence.get_stems(
            evidence.get_content_after(index, 2)
        ):
            return True
    return False


def _is_in_reach(line: Passage, role: Mention, verb: int) -> bool:
    clause = line.get_clause(verb)
    is_relative_clause = line.get_word(clause.start) in ("that", "which")
    return role.start in clause or (
        is_relative_clause and line.get_clause(role.start).stop == clause.start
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


def _has_leadership(context: CheckContext, mention: Mention, fact_roles: list[Mention]) -> bool:
    evidence = context.evidence
    return context.is_stated(mention) or any(
        role.source in _STRONG_ROLES
        and not evidence.get_word(role.start).startswith(("organiz", "coordinat", "handl"))
        for role in fact_roles
    )


def _has_weak_role(line: Passage, index: int) -> bool:
    clause = line.get_clause(index)
    return any(line.is_listed(i, *_PARTIAL_ROLES) for i in range(clause.start, index))


def _find_governing_role(passage: Passage, roles: list[Mention], index: int) -> Mention | None:
    clause_start = passage.get_clause(index).start
    position = bisect_right(roles, index, key=lambda role: role.start)
    if position == 0:
        return None
    role = roles[position - 1]
    return role if role.end > clause_start and index - role.end <= _ROLE_REACH else None


def _check_dropped_roles(context: CheckContext) -> Iterator[Finding]:
    """Flag "Organized a gala" for "Helped organize a gala", and "Wrote" for "Co-wrote"."""
    line, evidence = context.line, context.evidence
    verbs = [
        index
        for index in map(lambda clause: _find_main_verb(line, clause), line.clauses)
        if index is not None and index in context.claim_indexes and not _is_quoted(context, index)
    ]
    weak_line_roles = _get_roles(line, *_WEAK_ROLES)
    fact_roles = _get_roles(evidence, *_PARTIAL_ROLES)
    for role in fact_roles:
        governed = _find_shared_work(evidence, role)
        if not governed or not _is_own_role(evidence, role):
            continue
        governed_stems = evidence.get_stems(governed)
        for verb in verbs:
            # With one shared role in the facts, any weak wording in the line keeps it.
            if any(
                len(fact_roles) == 1 or _is_in_reach(line, weak, verb) for weak in weak_line_roles
            ):
                continue
            objects = line.get_content_after(verb, _OBJECT_LENGTH)
            has_object = any(line.tokens[index].stem in governed_stems for index in objects)
            is_governed_verb = line.tokens[verb].stem in governed_stems
            is_other_fact_verb = not is_governed_verb and _is_unshared_verb(context, verb, role)
            if (
                (is_governed_verb or has_object)
                and not is_other_fact_verb
                and not line.is_listed(verb, *_WEAK_ROLES)
            ):
                yield _build_finding(
                    context, verb, verb + 1, role, is_definite=is_governed_verb and has_object
                )


def _find_shared_work(evidence: Passage, role: Mention) -> list[int]:
    """Return the words after the role, or after "that" in "part of a team that moved"."""
    clause_end = evidence.get_clause(role.start).stop
    is_team_work = evidence.get_word(clause_end) in ("that", "which") and evidence.is_listed(
        clause_end - 1, "team_noun"
    )
    return evidence.get_content_after(clause_end if is_team_work else role.end - 1, _OBJECT_LENGTH)


def _is_own_role(evidence: Passage, role: Mention) -> bool:
    """Tell "helped organize" from "a tool that helped nurses" and "part of the budget"."""
    clause = evidence.get_clause(role.start)
    if evidence.get_word(clause.start) in ("that", "which", "who"):
        return False
    if evidence.get_word(role.start).endswith("ing") and not evidence.opens_sentence(role.start):
        return evidence.get_word(role.start) == "helping"
    return (
        len(evidence.get_content(range(clause.start, role.start))) == 0
        or role.source == "role_shared"
        and evidence.get_word(role.start) != "joint"
    )


def _is_unshared_verb(context: CheckContext, verb: int, role: Mention) -> bool:
    """Whether the facts use the verb, or a synonym, for work outside the shared role."""
    evidence = context.evidence
    role_clause = evidence.get_clause(role.start)
    shared_work = _find_shared_work(evidence, role)
    own_verbs = [
        index
        for clause in evidence.clauses
        if (index := _find_main_verb(evidence, clause)) is not None
        and (clause != role_clause or index < role.start)
        and index not in shared_work
    ]
    return not evidence.get_meanings(own_verbs).isdisjoint(context.line.get_meanings([verb]))


def _find_main_verb(passage: Passage, clause: range) -> int | None:
    for index in passage.get_content(clause, 1):
        if passage.tokens[index].is_verb_form and not _is_softened(passage, index):
            return index
    return next(
        (
            index + 1
            for index in clause[:-1]
            if passage.get_word(index) == "i" and passage.tokens[index + 1].is_past_form
        ),
        None,
    )


def _build_finding(
    context: CheckContext, start: int, end: int, role: Mention, *, is_definite: bool
) -> Finding:
    evidence = context.evidence
    fact_end = min(
        role.end + (evidence.get_word(role.start) in ("co", "jointly")), len(evidence.tokens)
    )
    fact_text = evidence.get_text(role.start, fact_end)
    return context.build_finding(
        "role", start, end, MORE_THAN_FACT, is_definite=is_definite, fact_text=fact_text
    )
