"""Job titles that the candidate did not hold."""

from collections.abc import Iterator

from proofline.analysis.tracing.context import CheckContext
from proofline.analysis.tracing.models import Finding, LineKind
from proofline.analysis.tracing.passage import Passage, parse_passage
from proofline.analysis.tracing.support import find_stated_indexes

_MAX_TITLE_LENGTH = 6
_ARTICLES = ("a", "an", "the", "its", "their")
_JOB_WORDS = ("role", "position", "job")


def check_titles(context: CheckContext) -> Iterator[Finding]:
    titles = [parse_passage(fact.title) for fact in context.facts if fact.title]
    for indexes in _find_claimed_titles(context):
        if _is_in_fact_text(context, indexes) or any(
            _is_same_title(context, indexes, title) for title in titles
        ):
            continue
        held_titles = " and ".join(dict.fromkeys(title.original_text for title in titles))
        is_name = indexes[-1] > 0 and context.line.tokens[indexes[-1]].is_capitalized
        is_fact_wording = context.line.get_stems(indexes) <= context.evidence.stems
        message = "“{text}” isn't a title in your facts."
        yield context.build_finding(
            "title",
            indexes.start,
            indexes.stop,
            message + (" Your title is {fact_text}." if titles else ""),
            is_definite=is_name and not is_fact_wording,
            fact_text=held_titles,
        )


def _find_claimed_titles(context: CheckContext) -> Iterator[range]:
    line = context.line
    for noun in context.get_claimed_mentions("title_noun"):
        clause = line.get_clause(noun.start)
        is_capitalized = line.tokens[noun.start].is_capitalized
        is_last_noun = noun.end not in clause or not (
            line.is_listed(noun.end, "title_noun") or line.get_word(noun.end) == "vice"
        )
        if not is_last_noun or line.tokens[noun.start].text == "fellow":
            continue
        start = _find_title_start(line, noun.start)
        end = _find_title_end(line, noun.end) if is_capitalized else noun.end
        is_modifier = end in clause and line.is_content(end) and not line.tokens[end].is_verb_form
        is_held = _is_title_position(context, start, end) and (is_capitalized or not is_modifier)
        if is_held or line.get_word(end) in _JOB_WORDS:
            yield range(start, end)


def _find_title_start(line: Passage, noun_index: int) -> int:
    """Extend "Manager" to "senior Product Manager"."""
    needs_capital = line.tokens[noun_index].is_capitalized
    start = noun_index
    while start > max(line.get_clause(noun_index).start, noun_index - _MAX_TITLE_LENGTH):
        index = start - 1
        token = line.tokens[index]
        is_boundary = (
            token.is_past_form
            or token.text.endswith("'s")
            or line.is_listed(index, "title_cue", "function_word")
        )
        is_other_case = needs_capital and not token.is_capitalized
        if (
            is_boundary
            or index in line.numeric_indexes
            or token.is_slot
            or (is_other_case and not line.is_listed(index, "title_rank"))
        ):
            break
        start = index
    return start


def _find_title_end(line: Passage, end: int) -> int:
    """Extend "Head" to "Head of Customer Success"."""
    if line.get_word(end) != "of":
        return end
    stop = end + 1
    while (
        stop in line.get_clause(end)
        and line.tokens[stop].is_capitalized
        and line.get_word(stop) != "i"
    ):
        stop += 1
    return stop if stop > end + 1 else end


def _is_title_position(context: CheckContext, start: int, end: int) -> bool:
    line = context.line
    if start == 0:
        # A bullet may open with a verb that is also a title: "Lead a team", "Partner with".
        return (
            context.kind is LineKind.resume_summary
            or end == line.get_clause(start).stop
            or line.get_word(end) in ("of", "at", "for")
            or (end > 1 and line.is_listed(start, "title_rank"))
        )
    cue_index = start - 1
    if line.tokens[cue_index].text.endswith("'s"):
        cue_index -= 1
        while cue_index > 0 and line.tokens[cue_index].is_capitalized:
            cue_index -= 1
    if cue_index > 0 and line.get_word(cue_index) in _ARTICLES:
        cue_index -= 1
    is_example = line.get_word(cue_index - 1) in ("such", "well")
    return line.is_listed(cue_index, "title_cue") and not is_example


def _is_in_fact_text(context: CheckContext, indexes: range) -> bool:
    """Match a title that a fact's own words give, such as a club office."""
    line, evidence = context.line, context.evidence
    content = line.get_content(indexes)
    if not context.stated_indexes.issuperset(content):
        return False
    stems = line.get_stems(content)
    for clause in evidence.clauses:
        clause_stems = evidence.get_stems(clause)
        if (
            stems <= clause_stems
            and not _drops_limiter(line, indexes, evidence, clause)
            and not _names_colleague(evidence, clause, stems)
        ):
            return True
    return False


def _names_colleague(evidence: Passage, clause: range, stems: set[str]) -> bool:
    """Tell "reported to the finance director" from "served as the finance director"."""
    starts = [
        _find_title_start(evidence, noun.start)
        for noun in evidence.get_mentions("title_noun")
        if noun.start in clause
        and evidence.tokens[noun.start].stem in stems
        and not evidence.is_listed(noun.end, "title_noun")
        and evidence.get_word(noun.end) not in _JOB_WORDS
    ]
    return bool(starts) and all(
        start > clause.start + 1
        and evidence.get_word(start - 1) in _ARTICLES
        and not evidence.is_listed(start - 2, "title_cue")
        for start in starts
    )


def _is_same_title(context: CheckContext, indexes: range, title: Passage) -> bool:
    line = context.line
    # The employer's name may describe the title: "Microfinance branch manager", "Head of Acme".
    employers = parse_passage("\n".join(fact.employer or "" for fact in context.facts))
    stated_indexes = find_stated_indexes(line, title) | {
        index
        for index in find_stated_indexes(line, employers)
        if not line.is_listed(index, "title_noun", "title_rank", "skill_label")
    }
    named_indexes = [
        index
        for index in line.get_content(indexes)
        if line.tokens[index].is_capitalized or not line.is_listed(index, "neutral")
    ]
    return stated_indexes.issuperset(named_indexes) and not _drops_limiter(
        line, indexes, title, range(len(title.tokens))
    )


def _drops_limiter(line: Passage, indexes: range, source: Passage, source_indexes: range) -> bool:
    """Match "Product Manager" for "Associate Product Manager"."""
    stems = {line.tokens[index].stem for index in range(max(indexes.start - 1, 0), indexes.stop)}
    if any(line.tokens[index].text.isupper() for index in indexes):
        acronyms = parse_passage(line.get_text(max(indexes.start - 1, 0), indexes.stop))
        stems |= source.get_stems(find_stated_indexes(source, acronyms))
    return any(
        source.is_listed(index, "title_limiter")
        and source.tokens[index].stem not in stems
        and any(
            source.tokens[near].stem in stems
            for near in (index - 1, index + 1)
            if near in source_indexes
        )
        for index in source_indexes
    )
