import csv
from collections.abc import Iterable
from importlib.resources import files
from pathlib import Path

from proofline.analysis.postings.company import infer_company
from proofline.integrations.hiring_sites.models import Board


def load_employer_boards(extra_path: Path | None = None) -> list[Board]:
    """Return the shipped boards, then those of the CSV at extra_path, without duplicates."""
    shipped_path = files(__package__).joinpath("data/employer_boards.csv")
    boards: dict[tuple[str, str], Board] = {}
    for path in (shipped_path, extra_path) if extra_path else (shipped_path,):
        for row in csv.DictReader(path.read_text("utf-8-sig").splitlines()):
            board = Board(row["company"].strip(), row["provider"].strip(), row["board_id"].strip())
            boards[board.provider, board.board_id] = board
    return list(boards.values())


class CompanyDirectory:
    """Names the employer for providers whose responses do not."""

    def __init__(self, boards: Iterable[Board]) -> None:
        self._board_by_account = {
            (board.provider, board.board_id.partition("/")[0].casefold()): board for board in boards
        }

    def get_board(self, provider: str, account: str) -> Board | None:
        """account is a board_id up to its first slash, so one employer's sites share it."""
        return self._board_by_account.get((provider, account.casefold()))

    def get_company(self, provider: str, account: str, description_text: str) -> str:
        board = self.get_board(provider, account)
        return board.company if board else infer_company(description_text, identifier=account)
