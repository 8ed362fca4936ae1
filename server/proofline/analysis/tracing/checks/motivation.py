"""Feelings and reasons for applying that the candidate did not give."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding

_MIN_INVENTED_WORD_COUNT = 3
_INVENTED_MOTIVATION = "You haven't told us this: “{text}”."


def check_motivation(context: CheckContext) -> Iterator[Finding]:
    line = context.line
    has_stated_feeling = bool(context.evidence.get_mentions("motivation"))
    for mention in line.get_mentions("motivation"):
        is_frequency = context.kind.is_resume and line.get_word(mention.start) == "always"
        if is_frequency or (context.is_stated(mention) and context.facts):
            continue
        clause = line.get_clause(mention.start)
        subject = line.get_content(range(mention.end, clause.stop))
        supported_count = len(context.supported_indexes.intersection(subject))
        if has_stated_feeling and supported_count * 2 >= len(subject) > 0:
            continue
        yield context.build_finding(
            "motivation", mention.start, clause.stop, _INVENTED_MOTIVATION, is_definite=False
        )

    for cue in line.get_mentions("reason_cue")[:1]:
        invented_indexes = [
            index
            for index in range(cue.end, len(line.tokens))
            if index not in context.claim_indexes
            and context.is_novel(index)
            and not line.is_listed(index, "courtesy", "prospect_cue")
            and not context.is_from_posting(index)
        ]
        if len(invented_indexes) >= _MIN_INVENTED_WORD_COUNT:
            yield context.build_finding(
                "motivation",
                invented_indexes[0],
                invented_indexes[-1] + 1,
                _INVENTED_MOTIVATION,
                is_definite=False,
            )
