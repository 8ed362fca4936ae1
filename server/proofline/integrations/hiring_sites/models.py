from dataclasses import dataclass


@dataclass(frozen=True)
class Board:
    company: str
    provider: str
    board_id: str


@dataclass(frozen=True)
class ListedPosting:
    external_id: str
    title: str
    locations: tuple[str, ...]
    url: str
    description_text: str | None = None


@dataclass(frozen=True)
class FetchedPosting:
    """description_text has one block per line; headings start with "# ", list items with "- "."""

    title: str
    company: str
    location: str
    description_text: str
