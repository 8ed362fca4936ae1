"""Carries the user's decisions from version 1 into its revision."""

from difflib import SequenceMatcher

from proofline.models.drafts import Decision, DraftLine, Section

# Share of matching words from which two added lines count as versions of one line.
_MIN_SIMILARITY = 0.5
_PROTECTED_DECISIONS = (Decision.EDITED, Decision.REJECTED)


def merge_revision(
    previous_lines: list[DraftLine], new_lines: list[DraftLine], mentioned_fact_ids: set[str]
) -> list[DraftLine]:
    """Keep edits, rejections, approvals of unchanged text, and bullets the answer omits."""
    previous_bullets = {
        line.original_fact_id: line for line in previous_lines if line.original_fact_id
    }
    previous_by_text = {
        (line.section, line.entry_id, line.new_text): line
        for line in previous_lines
        if not line.original_fact_id and line.decision not in _PROTECTED_DECISIONS
    }
    merged = []
    for line in new_lines:
        if line.original_fact_id:
            previous = previous_bullets.get(line.original_fact_id)
        else:
            previous = previous_by_text.get((line.section, line.entry_id, line.new_text))
        is_omitted = line.original_fact_id not in mentioned_fact_ids
        if previous and (
            is_omitted
            or previous.decision in _PROTECTED_DECISIONS
            or previous.new_text == line.new_text
        ):
            merged.append(_copy_line(previous, paragraph_index=line.paragraph_index))
        else:
            merged.append(line)

    bullet_fact_ids = {line.original_fact_id for line in new_lines if line.original_fact_id}
    for index, previous in enumerate(previous_lines):
        # An edit outlives the fact that it reworded; a rejection of that rewording does not.
        kept_decisions = (Decision.EDITED,) if previous.original_fact_id else _PROTECTED_DECISIONS
        if previous.original_fact_id not in bullet_fact_ids and previous.decision in kept_decisions:
            position = sum(line.section == previous.section for line in previous_lines[:index])
            _restore_added_line(merged, previous, position_in_section=position)
    return merged


def _restore_added_line(
    lines: list[DraftLine], previous: DraftLine, *, position_in_section: int
) -> None:
    """Put `previous` in place of its new version, or else at its former position."""
    section_indexes = [i for i, line in enumerate(lines) if line.section == previous.section]
    similarities = {
        index: _measure_similarity(previous, lines[index])
        for index in section_indexes
        if not lines[index].original_fact_id
        and lines[index].entry_id == previous.entry_id
        and lines[index].decision == Decision.PENDING
    }
    best_index = max(similarities, key=similarities.__getitem__, default=None)
    if best_index is not None and (
        similarities[best_index] >= _MIN_SIMILARITY or previous.section == Section.SUMMARY
    ):
        lines[best_index] = _copy_line(previous, paragraph_index=lines[best_index].paragraph_index)
    elif position_in_section < len(section_indexes):
        index = section_indexes[position_in_section]
        lines.insert(index, _copy_line(previous, paragraph_index=previous.paragraph_index))
    else:
        lines.append(_copy_line(previous, paragraph_index=previous.paragraph_index))


def _measure_similarity(previous: DraftLine, line: DraftLine) -> float:
    return max(
        SequenceMatcher(None, text.split(), line.new_text.split()).ratio()
        for text in (previous.new_text, previous.edited_text or "")
    )


def _copy_line(line: DraftLine, *, paragraph_index: int) -> DraftLine:
    values = {name: getattr(line, name) for name in DraftLine.__table__.columns.keys()}  # noqa: SIM118
    del values["id"]
    return DraftLine(**values | {"paragraph_index": paragraph_index})
