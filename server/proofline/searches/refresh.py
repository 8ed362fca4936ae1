"""Reads employer boards into the index."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from proofline.core.clock import get_current_time
from proofline.integrations.hiring_sites import Board, BoardUnavailableError, ListedPosting
from proofline.models.searches import IndexedBoard, IndexedPosting
from proofline.runtime import Runtime
from proofline.searches.index import replace_postings

logger = structlog.get_logger()

REFRESH_INTERVAL = timedelta(hours=6)
MAX_LISTING_AGE = timedelta(days=3)
_CONCURRENT_BOARD_COUNT = 8


@dataclass(frozen=True)
class BoardOutcome:
    board: Board
    posting_count: int = 0
    error: str | None = None


def refresh_boards(runtime: Runtime, *, min_age: timedelta = timedelta(0)) -> list[BoardOutcome]:
    """Read each configured board that was last attempted at least min_age ago."""
    with runtime.sessions.begin() as session:
        board_by_id = register_boards(session, runtime.integrations.employer_boards)
    with ThreadPoolExecutor(_CONCURRENT_BOARD_COUNT) as executor:
        futures = [
            executor.submit(_refresh_board, runtime, board_id, board, min_age)
            for board_id, board in board_by_id.items()
        ]
    with runtime.sessions.begin() as session:
        _delete_expired_listings(session)
    return [outcome for future in futures if (outcome := future.result())]


def register_boards(session: Session, boards: Sequence[Board]) -> dict[int, Board]:
    """Make the index's boards equal to boards, and return them by row id."""
    board_by_key = {(board.provider, board.board_id): board for board in boards}
    if boards:
        statement = insert(IndexedBoard).values(
            [
                {"provider": provider, "external_id": external_id, "company": board.company}
                for (provider, external_id), board in board_by_key.items()
            ]
        )
        session.execute(statement.on_duplicate_key_update(company=statement.inserted.company))
    board_by_id = {
        row.id: board_by_key[key]
        for row in session.scalars(select(IndexedBoard))
        if (key := (row.provider, row.external_id)) in board_by_key
    }
    session.execute(delete(IndexedBoard).where(IndexedBoard.id.not_in(board_by_id)))
    return board_by_id


def store_listing(session: Session, *, board_id: int, postings: Sequence[ListedPosting]) -> None:
    # The row lock serializes two refreshes of one board.
    board = session.get_one(IndexedBoard, board_id, with_for_update=True)
    replace_postings(session, board_id=board_id, postings=postings)
    board.read_at = get_current_time()


def _refresh_board(
    runtime: Runtime, board_id: int, board: Board, min_age: timedelta
) -> BoardOutcome | None:
    try:
        with runtime.sessions.begin() as session:
            if not _claim_board(session, board_id, min_age):
                return None
        postings = runtime.integrations.hiring_sites.list_postings(board)
        with runtime.sessions.begin() as session:
            store_listing(session, board_id=board_id, postings=postings)
    except BoardUnavailableError as error:
        logger.warning("board_unavailable", board_id=board.board_id, cause=str(error))
        return BoardOutcome(board, error=str(error))
    except Exception as error:
        # One board's malformed data must not stop the others.
        logger.exception("board_refresh_failed", board_id=board.board_id)
        return BoardOutcome(board, error=type(error).__name__)
    return BoardOutcome(board, posting_count=len(postings))


def _claim_board(session: Session, board_id: int, min_age: timedelta) -> bool:
    """Record an attempt if one is due, so that overlapping refreshes share the boards."""
    board = session.get_one(IndexedBoard, board_id, with_for_update=True)
    now = get_current_time()
    if board.attempted_at and now - board.attempted_at < min_age:
        return False
    board.attempted_at = now
    return True


def _delete_expired_listings(session: Session) -> None:
    is_expired = IndexedBoard.read_at < get_current_time() - MAX_LISTING_AGE
    board_ids = session.scalars(select(IndexedBoard.id).where(is_expired).with_for_update()).all()
    session.execute(delete(IndexedPosting).where(IndexedPosting.board_id.in_(board_ids)))
    session.execute(update(IndexedBoard).where(IndexedBoard.id.in_(board_ids)).values(read_at=None))
