"""The fictional employers and their postings."""

import tomllib
from dataclasses import dataclass
from html import escape
from pathlib import Path
from typing import Any

from proofline.integrations.hiring_sites import Board


@dataclass(frozen=True)
class FictionalPosting:
    board_id: str
    company: str
    posting_id: str
    title: str
    location: str
    description_html: str

    @property
    def url(self) -> str:
        return f"https://careers.{self.board_id}.example/jobs/{self.posting_id}"


def _load_table(name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(name).read_text("utf-8"))


def _render_list(heading: str, items: list[str]) -> str:
    return f"<h3>{heading}</h3><ul>{''.join(f'<li>{escape(item)}</li>' for item in items)}</ul>"


def _render_description(employer: dict[str, Any], role: dict[str, list[str]]) -> str:
    return (
        f"<p>{escape(employer['about'])}</p>"
        + _render_list("What you will do", role["duties"])
        + _render_list("What you bring", role["required"])
        + _render_list("Nice to have", role["preferred"])
        + _render_list("Benefits", ["Medical, dental and vision cover", "Relocation support"])
        + f"<p>{escape(employer['name'])} is an equal opportunity employer.</p>"
    )


_EMPLOYERS = _load_table("employers.toml")["employers"]
_ROLES = _load_table("roles.toml")

FICTIONAL_BOARDS = [
    Board(employer["name"], employer["provider"], employer["slug"])
    for employer in _EMPLOYERS
    if "provider" in employer
]

FICTIONAL_POSTINGS = [
    FictionalPosting(
        board_id=employer["slug"],
        company=employer["name"],
        posting_id=posting_id,
        title=title,
        location=location,
        description_html=_render_description(employer, _ROLES[role]),
    )
    for employer in _EMPLOYERS
    for posting_id, role, title, location in employer["postings"]
]

SAMPLE_LINKS = [
    {"label": label, "url": url}
    for label, url in (
        ("Product Manager Intern", "https://careers.northwind.example/jobs/4821"),
        ("Summer Associate", "https://careers.harborvale.example/jobs/summer-associate"),
        ("Blocked site", "https://jobs.blocked.example/1"),
        ("Closed posting", "https://jobs.closed.example/1"),
        ("Unreadable page", "https://jobs.unreadable.example/1"),
        ("Draft fails", "https://careers.faultline.example/jobs/1"),
        ("Draft is slow", "https://careers.slowwater.example/jobs/1"),
        ("Draft invents a number", "https://careers.roundup.example/jobs/1"),
    )
]
