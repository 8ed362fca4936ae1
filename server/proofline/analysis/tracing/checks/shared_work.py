"""Shared work told as the candidate's own: "organized" for "helped organize"."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import MORE_THAN_FACT, CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.role_words import (
    OBJECT_LENGTH,
    PARTIAL_ROLES,
    WEAK_ROLES,
    build_role_finding,
    get_roles,
    is_quoted,
    is_softened,
)
from proofline.analysis.tracing.vocabulary import Mention


def check_shared_work(context: CheckContext) -> Iterator[Finding]:
    yield from _check_partial_roles(context)
    yield from _check_collaboration(context)
    yield from _check_other_agents(context)
    yield from _check_shared_nouns(context)


def _check_shared_nouns(context: CheckContext) -> Iterator[Finding]:
    """Flag "inventor" for "co-inventor"."""
    line, evidence = context.line, context.evidence
    for role in evidence.get_mentions("role_shared"):
        is_prefix = evidence.get_word(role.start) == "co" and evidence.is_content(role.end)
        if not is_prefix or evidence.get_gap(role.end) != "-" or not evidence.is_unique(role.end):
            continue
        for index in line.indexes_by_stem.get(evidence.tokens[role.end].stem, ()):
            if line.get_word(index) == evidence.get_word(role.end) and not get_roles(
                line, *WEAK_ROLES
            ):
                yield build_role_finding(context, range(index, index + 1), role, is_definite=False)


def _check_other_agents(context: CheckContext) -> Iterator[Finding]:
    """Flag "raised $24M" for "the company raised $24M"."""
    line, evidence = context.line, context.evidence
    for agent in evidence.get_mentions("other_agent"):
        is_subject = evidence.get_word(agent.end) and evidence.tokens[agent.end].is_past_form
        if (
            not is_subject
            or evidence.get_gap(agent.end) != " "
            or not evidence.is_unique(agent.end)
        ):
            continue
        if evidence.tokens[agent.end - 1].stem in line.stems:
            continue
        for verb in line.indexes_by_stem.get(evidence.tokens[agent.end].stem, ()):
            if line.get_word(verb - 1) == "i" or (verb == 0 and context.kind.is_resume):
                fact_text = evidence.get_text(agent.start, agent.end + 1)
                yield context.build_finding(
                    "role", verb, verb + 1, MORE_THAN_FACT, is_definite=False, fact_text=fact_text
                )


def _check_collaboration(context: CheckContext) -> Iterator[Finding]:
    """Flag "rebuilt the budget" for "worked with the director to rebuild the budget"."""
    line, evidence = context.line, context.evidence
    for role in evidence.get_mentions("role_collaboration"):
        if not evidence.opens_sentence(role.start) or get_roles(line, *WEAK_ROLES):
            continue
        clause = evidence.get_clause(role.start)
        infinitives = [index for index in clause if evidence.get_word(index - 1) == "to"][:1]
        for verb in _find_main_verbs(line):
            is_shared_verb = line.tokens[verb].stem in evidence.get_stems(infinitives)
            if is_shared_verb and verb in context.claim_indexes and "with" not in line.stems:
                yield build_role_finding(context, range(verb, verb + 1), role, is_definite=False)


def _check_partial_roles(context: CheckContext) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    fact_roles = get_roles(evidence, *PARTIAL_ROLES)
    line_roles = get_roles(line, *WEAK_ROLES)
    # With one shared role in the facts, any weak wording in the line keeps it.
    if not fact_roles or (line_roles and len(fact_roles) == 1):
        return
    verbs = [
        verb
        for verb in _find_main_verbs(line)
        if verb in context.claim_indexes
        and not any(_is_in_reach(line, role, verb) for role in line_roles)
        and not is_quoted(context, verb)
    ]
    fact_verbs = _find_main_verbs(evidence)
    for role in fact_roles:
        if _is_own_role(evidence, role):
            yield from _check_role(context, role, verbs, fact_verbs)


def _check_role(
    context: CheckContext, role: Mention, verbs: list[int], fact_verbs: list[int]
) -> Iterator[Finding]:
    line, evidence = context.line, context.evidence
    shared_work = _find_shared_work(evidence, role)
    shared_stems = evidence.get_stems(shared_work)
    shared_indexes = {*range(role.start, evidence.get_clause(role.start).stop), *shared_work}
    own_meanings = evidence.get_meanings(verb for verb in fact_verbs if verb not in shared_indexes)
    for verb in verbs:
        object_stems = line.get_stems(line.get_content_after(verb, OBJECT_LENGTH))
        has_shared_object = not shared_stems.isdisjoint(object_stems)
        is_own_verb = not own_meanings.isdisjoint(line.get_meanings([verb]))
        is_shared_verb = line.tokens[verb].stem in shared_stems
        if is_shared_verb or (has_shared_object and not is_own_verb):
            yield build_role_finding(
                context,
                range(verb, verb + 1),
                role,
                is_definite=is_shared_verb and has_shared_object,
            )


def _find_main_verbs(passage: Passage) -> list[int]:
    """Return the verb that opens each clause, or that follows its "I"."""
    verbs = []
    for clause in passage.clauses:
        candidates = passage.get_content(clause, 1)
        candidates += [index for index in clause[1:] if passage.get_word(index - 1) == "i"]
        verbs += [
            index
            for index in candidates
            if passage.tokens[index].is_verb_form
            and not is_softened(passage, index)
            and passage.get_word(index - 1) != "were"
        ][:1]
    return verbs


def _is_own_role(evidence: Passage, role: Mention) -> bool:
    """Tell "helped organize" from "a tool that helped nurses" and "part of the budget"."""
    clause_start = evidence.get_clause(role.start).start
    word = evidence.get_word(role.start)
    if evidence.get_word(clause_start) in ("that", "which", "who"):
        return False
    if word.endswith("ing") and not evidence.opens_sentence(role.start):
        return word == "helping"
    if role.source == "role_shared" and word != "joint":
        return True
    return not evidence.get_content(range(clause_start, role.start), 1)


def _is_in_reach(line: Passage, role: Mention, verb: int) -> bool:
    clause = line.get_clause(verb)
    is_relative_clause = line.get_word(clause.start) in ("that", "which")
    return role.start in clause or (
        is_relative_clause and line.get_clause(role.start).stop == clause.start
    )


def _find_shared_work(evidence: Passage, role: Mention) -> list[int]:
    """Return the words after the role, or after "that" in "part of a team that moved"."""
    clause_end = evidence.get_clause(role.start).stop
    is_team_work = evidence.get_word(clause_end) in ("that", "which", "whose") and (
        evidence.is_listed(clause_end - 1, "team_noun")
    )
    return evidence.get_content_after(clause_end if is_team_work else role.end - 1, OBJECT_LENGTH)
