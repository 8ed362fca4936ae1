"""Words that say how large the candidate's part was, for the two checks of role."""

from proofline.analysis.tracing.context import MORE_THAN_FACT, CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

PARTIAL_ROLES = ("role_support", "role_shared")
WEAK_ROLES = (*PARTIAL_ROLES, "role_collaboration")
STRONG_ROLES = ("role_lead", "role_operate")
OBJECT_LENGTH = 4


def get_roles(passage: Passage, *list_names: str) -> list[Mention]:
    return [
        mention
        for mention in passage.get_mentions(*list_names)
        if not passage.is_listed(mention.start, "not_role")
        and not (mention.source in STRONG_ROLES and is_softened(passage, mention.start))
        and not _is_company_suffix(passage, mention)
    ]


def _is_company_suffix(passage: Passage, mention: Mention) -> bool:
    """Tell "Maddox & Co." from "and co-wrote"."""
    is_prefix = mention.end < len(passage.tokens) and passage.get_gap(mention.end) == "-"
    return passage.tokens[mention.start].text == "Co" and mention.start > 0 and not is_prefix


def is_softened(passage: Passage, index: int) -> bool:
    """Match "co-led" and "helped to run"."""
    previous_index = index - 1 - (passage.get_word(index - 1) in ("to", "in", "with"))
    return passage.is_listed(previous_index, *PARTIAL_ROLES) or passage.is_listed(
        index, "role_shared"
    )


def is_quoted(context: CheckContext, verb: int) -> bool:
    """Whether a fact has the same verb and object as the candidate's own, unshared work."""
    line, evidence = context.line, context.evidence
    object_stems = line.get_stems(line.get_content_after(verb, 2))
    for index in context.find_evidence_indexes([verb]):
        clause_start = evidence.get_clause(index).start
        is_shared = any(
            evidence.is_listed(preceding_index, *WEAK_ROLES, "team_noun")
            for preceding_index in range(clause_start - 1, index)
            if evidence.get_word(preceding_index)
            and evidence.sentence_numbers[preceding_index] == evidence.sentence_numbers[index]
        )
        if not is_shared and object_stems == evidence.get_stems(
            evidence.get_content_after(index, 2)
        ):
            return True
    return False


def build_role_finding(
    context: CheckContext, verb: range, role: Mention, *, is_definite: bool
) -> Finding:
    evidence = context.evidence
    # "Co" is quoted with its verb.
    is_prefix = role.source == "role_shared" and role.end in evidence.get_clause(role.start)
    fact_text = evidence.get_text(role.start, role.end + is_prefix)
    return context.build_finding(
        "role", verb.start, verb.stop, MORE_THAN_FACT, is_definite=is_definite, fact_text=fact_text
    )
