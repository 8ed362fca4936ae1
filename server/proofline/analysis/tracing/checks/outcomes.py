"""Results and distinctions that no fact states."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding
from proofline.analysis.tracing.passage import Passage
from proofline.analysis.tracing.vocabulary import Mention

_CHANGE_VERBS = ("improvement", "direction_up", "direction_down")
_RESULT_VERBS = ("outcome_verb", *_CHANGE_VERBS)
_OBJECT_LENGTH = 5
_UNSTATED_RESULT = "Your facts don't state this result: “{text}”."


def check_outcomes(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    for verb in context.get_claimed_mentions(*_RESULT_VERBS):
        objects = _find_objects(context, verb)
        novel_count = sum(map(context.is_novel, objects))
        supported_count = len(context.supported_indexes.intersection(objects))
        is_verb_supported = verb.start in context.supported_indexes
        is_new_result = (
            novel_count > supported_count
            if is_verb_supported
            else novel_count >= max(supported_count, 1)
            or _is_unrelated_result(context, verb, objects)
        )
        if is_new_result and _is_used_as_verb(line, verb):
            yield context.build_finding(
                "outcome", verb.start, objects[-1] + 1, _UNSTATED_RESULT, is_definite=False
            )

    for mention in context.get_claimed_mentions("distinction"):
        indexes = range(mention.start, mention.end)
        if not context.supported_indexes.issuperset(line.get_content(indexes)):
            yield context.build_finding("outcome", mention.start, mention.end, is_definite=False)


def _find_objects(context: CheckContext, verb: Mention) -> list[int]:
    line = context.line
    objects: list[int] = []
    for index in range(verb.end, line.get_clause(verb.start).stop):
        if len(objects) == _OBJECT_LENGTH or index not in context.claim_indexes:
            break
        if (
            not objects
            and line.is_listed(index, "outcome_verb")
            and line.get_word(index - 1) == "to"
        ):
            continue
        if line.is_content(index):
            objects.append(index)
        elif objects and line.get_word(index) not in ("of", "the", "and"):
            break
    return objects


def _is_used_as_verb(line: Passage, verb: Mention) -> bool:
    return (
        line.tokens[verb.start].is_verb_form
        or line.get_word(verb.start - 1) in ("to", "and", "helped", "helping")
        or verb.end - verb.start > 1
    )


def _is_unrelated_result(context: CheckContext, verb: Mention, objects: list[int]) -> bool:
    """Match a trailing result whose words are only general, or when the facts report no change."""
    line = context.line
    clause = line.get_clause(verb.start)
    if not objects or clause.start == 0 or not line.numeric_indexes.isdisjoint(clause):
        return False
    is_first_change = line.is_listed(
        verb.start, *_CHANGE_VERBS
    ) and not context.evidence.get_mentions(*_CHANGE_VERBS)
    is_general = context.kind.is_resume and context.supported_indexes.isdisjoint(
        line.get_content(clause)
    )
    return is_first_change or is_general
