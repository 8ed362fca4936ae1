"""Writes board listings to the index, and finds the candidates of a search in it."""

import hashlib
from collections.abc import Collection, Iterable, Sequence
from typing import Any

from sqlalchemy import ColumnElement, delete, func, insert, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from proofline.analysis.roles.locations import build_posting_keys, parse_locations
from proofline.analysis.roles.ranking import Candidate
from proofline.analysis.roles.skills import find_requested_skills
from proofline.analysis.roles.titles import Level, Title, parse_title, select_index_term
from proofline.core.limits import MAX_NAME_CHARACTERS
from proofline.integrations.hiring_sites import InvalidUrlError, ListedPosting, extract_url
from proofline.models.searches import IndexedBoard, IndexedPosting, IndexedTerm

# Increase it after a change to `analysis.roles` or the lexicon, to index every posting again.
INDEX_VERSION = 1
CANDIDATES_PER_LOOKUP = 100
_MAX_LOCATIONS = 100


def replace_postings(session: Session, *, board_id: int, postings: Iterable[ListedPosting]) -> None:
    """Make the board's indexed postings equal to postings, writing only the differences."""
    posting_by_hash = {
        _hash_posting(posting): posting for posting in postings if _has_web_url(posting)
    }
    stored_ids = _get_posting_ids(session, board_id)
    if closed_ids := [stored_ids[key] for key in stored_ids.keys() - posting_by_hash.keys()]:
        session.execute(delete(IndexedPosting).where(IndexedPosting.id.in_(closed_ids)))
    new_rows: list[dict[str, Any]] = [
        {
            "board_id": board_id,
            "content_hash": content_hash,
            "title": _truncate_name(posting.title),
            "url": posting.url,
            "locations": [_truncate_name(text) for text in posting.locations[:_MAX_LOCATIONS]],
            "skills": find_requested_skills(posting.description_text or ""),
        }
        for content_hash, posting in posting_by_hash.items()
        if content_hash not in stored_ids
    ]
    if not new_rows:
        return
    session.execute(insert(IndexedPosting), new_rows)
    # MySQL returns no ids from a multi-row insert.
    ids = _get_posting_ids(session, board_id)
    if term_rows := [
        term_row for row in new_rows for term_row in _build_term_rows(ids[row["content_hash"]], row)
    ]:
        session.connection().execute(insert(IndexedTerm), term_rows)


def find_candidates(
    session: Session, *, titles: Sequence[str], location_keys: Collection[str]
) -> list[Candidate]:
    """Return the best postings in the field of each title. No location_keys means anywhere."""
    posting_ids: set[int] = set()
    for title in {parse_title(text) for text in titles}:
        if not title.terms:
            continue
        field_ids = _find_posting_ids(session, title, title.field_terms, location_keys)
        posting_ids.update(field_ids)
        # In a large field, internships can fill the lookup before the title itself appears.
        if len(field_ids) == CANDIDATES_PER_LOOKUP and title.terms != title.field_terms:
            posting_ids.update(_find_posting_ids(session, title, title.terms, location_keys))
    rows = session.execute(
        select(
            IndexedPosting.title,
            IndexedBoard.company,
            IndexedPosting.url,
            IndexedPosting.locations,
            IndexedPosting.skills,
        )
        .join(IndexedBoard)
        .where(IndexedPosting.id.in_(posting_ids))
    )
    return [Candidate(*row) for row in rows]


def _find_posting_ids(
    session: Session, title: Title, terms: frozenset[str], location_keys: Collection[str]
) -> Sequence[int]:
    index_term = select_index_term(title)
    query = (
        select(IndexedTerm.posting_id)
        .where(IndexedTerm.term == index_term)
        .where(*(_contains_item(IndexedTerm.title_terms, term) for term in terms - {index_term}))
        .order_by(IndexedTerm.priority, IndexedTerm.posting_id)
        .limit(CANDIDATES_PER_LOOKUP)
    )
    if location_keys:
        conditions = [_contains_item(IndexedTerm.location_keys, key) for key in location_keys]
        query = query.where(or_(*conditions))
    return session.scalars(query).all()


def _contains_item(column: InstrumentedAttribute[str], item: str) -> ColumnElement[bool]:
    return func.instr(column, _join_items([item])) > 0


def _join_items(items: Iterable[str]) -> str:
    return f" {' '.join(sorted(items))} "


def _truncate_name(text: str) -> str:
    # Encoding drops lone surrogates, which MySQL refuses.
    return text.encode(errors="ignore").decode()[:MAX_NAME_CHARACTERS]


def _has_web_url(posting: ListedPosting) -> bool:
    """The app opens this link, and a board's response can hold anything in its place."""
    try:
        extract_url(posting.url)
    except InvalidUrlError:
        return False
    return posting.url.startswith(("https://", "http://"))


def _hash_posting(posting: ListedPosting) -> str:
    return hashlib.blake2b(ascii((INDEX_VERSION, posting)).encode(), digest_size=16).hexdigest()


def _get_posting_ids(session: Session, board_id: int) -> dict[str, int]:
    query = select(IndexedPosting.content_hash, IndexedPosting.id).filter_by(board_id=board_id)
    return {row.content_hash: row.id for row in session.execute(query)}


def _build_term_rows(posting_id: int, posting_row: dict[str, Any]) -> list[dict[str, Any]]:
    title = parse_title(posting_row["title"])
    location_keys = {
        key
        for text in posting_row["locations"]
        for location in parse_locations(text)
        for key in build_posting_keys(location)
    }
    columns = {
        "priority": _compute_priority(title),
        "posting_id": posting_id,
        "title_terms": _join_items(title.terms),
        "location_keys": _join_items(location_keys),
    }
    return [{"term": term, **columns} for term in title.terms]


def _compute_priority(title: Title) -> int:
    """Approximate the final ranking without a target: by occupation, level, then title length."""
    group = title.level + (len(Level) if title.occupations else 0)
    return group * MAX_NAME_CHARACTERS + len(title.terms)
