"""Labels the text fields of a block's headers as the role, the organization or notes."""

from dataclasses import dataclass
from itertools import pairwise

from proofline.analysis.resumes.blocks import Block
from proofline.analysis.resumes.fields import Header
from proofline.analysis.resumes.lines import Line
from proofline.analysis.resumes.roles import (
    CERTAIN_SCORE,
    FieldScorer,
    WordScorer,
    split_role_and_organization,
)
from proofline.analysis.resumes.vocabulary import (
    EMPLOYMENT_TYPES,
    FUNCTION_WORDS,
    fold_text,
    is_sentence_case,
)

MAX_HEADER_LINE_COUNT = 3


@dataclass
class LabelledHeader:
    header: Header
    role: Line | None
    organization: Line | None
    notes: list[str]


def label_blocks(blocks: list[Block], score_words: WordScorer) -> list[list[LabelledHeader]]:
    for block in blocks:
        _demote_descriptions(block, score_words)
    scorer = FieldScorer([block.headers for block in blocks], score_words)
    return [_label_block(block, scorer) for block in blocks]


def _demote_descriptions(block: Block, score_words: WordScorer) -> None:
    """Beside a capitalized title, an undated 'Wind farm developer' describes the employer."""
    for index, header in enumerate(block.headers):
        if header.dates or len(header.texts) != 1:
            continue
        text = header.texts[0].text.partition(" (")[0]
        if not (is_sentence_case(text) or _has_lowercase_word(text)):
            continue
        start, end = max(0, index - MAX_HEADER_LINE_COUNT), index + MAX_HEADER_LINE_COUNT + 1
        neighbors = [item for item in block.headers[start:end] if item is not header]
        others = [other for item in neighbors for other in item.texts]
        has_title = any(_is_title(other.text, score_words) for other in others)
        is_surplus = (
            not header.location
            and (not _is_title(text, score_words) or (has_title and text[1:].islower()))
            and _names_role_and_organization(others, score_words)
        )
        if is_surplus or (has_title and is_sentence_case(text)):
            header.descriptions.append(header.texts.pop().flat_text)


def _is_title(text: str, score_words: WordScorer) -> bool:
    return score_words(text) >= CERTAIN_SCORE and not is_sentence_case(text)


def _has_lowercase_word(text: str) -> bool:
    """Whether a word after the first is in lower case, where a name would capitalize it."""
    return any(
        word.islower() and len(word) > 3 and word not in FUNCTION_WORDS for word in text.split()[1:]
    )


def _names_role_and_organization(texts: list[Line], score_words: WordScorer) -> bool:
    return len(texts) > 1 or any(split_role_and_organization(text, score_words) for text in texts)


def _label_block(block: Block, scorer: FieldScorer) -> list[LabelledHeader]:
    scores = {
        id(text): scorer.score_field(text, header)
        for header in block.headers
        for text in header.texts
        if fold_text(text.text) not in EMPLOYMENT_TYPES or len(header.texts) == 1
    }
    has_dates = any(header.dates for header in block.headers)
    threshold = 0.0
    if len(scores) == 2 and has_dates:
        # Two fields and one date range are a role and an organization, whatever their words.
        low_score, high_score = sorted(scores.values())
        is_one_entry = sum(header.dates is not None for header in block.headers) == 1
        if is_one_entry and low_score < high_score:
            threshold = (low_score + high_score) / 2 if high_score > -CERTAIN_SCORE else 0
    headers = [_label_header(header, scores, threshold) for header in block.headers]
    _relabel_enclosed_name(headers, scorer.score_words)
    for entry_headers in _split_at_organizations(headers):
        _demote_undated_roles(entry_headers, scores)
    return headers


def _relabel_enclosed_name(headers: list[LabelledHeader], score_words: WordScorer) -> None:
    """A name whose dates lie within those of the organization above it is a role there."""
    named_headers = [item for item in headers if item.role or item.organization]
    for above, item in pairwise(named_headers):
        overall_dates, dates = above.header.dates, item.header.dates
        if above.role or item.role or not (item.organization and overall_dates and dates):
            continue
        is_organization = score_words(item.organization.text) <= -CERTAIN_SCORE
        is_sibling = above.organization is not None and (
            above.organization.style == item.organization.style
            and bool(above.header.location) == bool(item.header.location)
        )
        if overall_dates.encloses(dates) and not is_organization and not is_sibling:
            item.role, item.organization = item.organization, None


def _split_at_organizations(headers: list[LabelledHeader]) -> list[list[LabelledHeader]]:
    """Split a block that opens with an organization wherever another one follows a role."""
    if not headers or headers[0].role:
        return [headers]
    parts: list[list[LabelledHeader]] = [[]]
    for item in headers:
        if item.organization and any(above.role for above in parts[-1][-MAX_HEADER_LINE_COUNT:]):
            parts.append([])
        parts[-1].append(item)
    return parts


def _demote_undated_roles(headers: list[LabelledHeader], scores: dict[int, float]) -> None:
    """Beside an entry's main role, a lone undated one is a unit, a description or a sub-heading."""
    roles = {index: item.role for index, item in enumerate(headers) if item.role}
    if len(roles) < 2 or not any(item.organization for item in headers):
        return
    main_index = max(
        roles,
        key=lambda index: (
            headers[index].header.dates is not None,
            scores[id(roles[index])] >= CERTAIN_SCORE,
        ),
    )
    main_has_dates = headers[main_index].header.dates is not None
    for index, role in roles.items():
        item = headers[index]
        if index == main_index or item.organization or item.header.dates or item.header.location:
            continue
        # In 'Analyst / Acme / 2019' and 'Acme / Analyst / 2019' the entry goes on below the role.
        opens_entry = any(
            not later.role and (later.header.dates or later.organization)
            for later in headers[index + 1 : index + 1 + MAX_HEADER_LINE_COUNT]
        )
        is_stacked = index - 1 in roles and role.style == roles[main_index].style
        if not opens_entry and (main_has_dates or not is_stacked):
            item.notes.append(role.flat_text)
            item.role = None


def _label_header(header: Header, scores: dict[int, float], threshold: float) -> LabelledHeader:
    texts = [text for text in header.texts if id(text) in scores]
    role = next((text for text in texts if scores[id(text)] > threshold), None)
    organization = next((text for text in texts if scores[id(text)] <= threshold), None)
    notes = [text.flat_text for text in header.texts if text not in (role, organization)]
    return LabelledHeader(header, role, organization, notes + header.descriptions)
