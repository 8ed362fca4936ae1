"""Order the postings that match a search."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from proofline.analysis.roles.gazetteer import Location
from proofline.analysis.roles.locations import build_posting_keys, parse_locations
from proofline.analysis.roles.skills import MBA_TERM
from proofline.analysis.roles.titles import Closeness, Level, Title, compare_titles, parse_title


@dataclass(frozen=True)
class Candidate:
    title: str
    company: str
    url: str
    locations: Sequence[str]
    # Lexicon terms in the requirements. Empty if the board supplied no description.
    skills: Sequence[str]


@dataclass(frozen=True)
class LocationMatch:
    text: str
    location: Location
    target: Location

    @property
    def is_nearby(self) -> bool:
        """True for another city of the target's metropolitan area."""
        is_same_metro = bool(self.target.metro) and self.target.metro == self.location.metro
        return is_same_metro and self.target.city != self.location.city


@dataclass(frozen=True)
class RoleMatch:
    candidate: Candidate
    target_title: str
    closeness: Closeness
    level: Level
    location: LocationMatch
    shared_skills: list[str]
    sort_key: tuple[int, ...]


def rank_candidates(
    candidates: Iterable[Candidate],
    *,
    titles: Sequence[str],
    location_targets: Mapping[str, Location],
    user_skills: Iterable[str],
) -> list[RoleMatch]:
    """Return the matches, best first, with one of each repeated posting.

    Return none if all are other occupations, so that such a search counts as empty.
    """
    skills = frozenset(user_skills)
    matches = sorted(
        filter(None, (_match_role(item, titles, location_targets, skills) for item in candidates)),
        key=lambda match: (match.sort_key, match.candidate.company, match.candidate.url),
    )
    if all(match.closeness is Closeness.OTHER_OCCUPATION for match in matches):
        return []
    distinct: dict[tuple[str, str, str], RoleMatch] = {}
    for match in matches:
        key = (match.candidate.company, match.candidate.title, match.location.text)
        distinct.setdefault(key, match)
    return list(distinct.values())


def _match_role(
    candidate: Candidate,
    titles: Sequence[str],
    location_targets: Mapping[str, Location],
    user_skills: frozenset[str],
) -> RoleMatch | None:
    title = parse_title(candidate.title)
    comparisons = [
        (_rank_title(target, title, closeness), closeness, len(title.terms - target.terms), text)
        for text in titles
        if (closeness := compare_titles(target := parse_title(text), title)) is not None
    ]
    location = _match_location(candidate.locations, location_targets)
    if not comparisons or location is None:
        return None
    title_rank, closeness, extra_term_count, target_title = min(comparisons)
    skills = [skill for skill in candidate.skills if skill in user_skills]
    return RoleMatch(
        candidate=candidate,
        target_title=target_title,
        closeness=closeness,
        level=title.level,
        location=location,
        shared_skills=skills,
        sort_key=(
            *title_rank,
            MBA_TERM not in candidate.skills,
            closeness,
            -len(skills),
            location.is_nearby,
            extra_term_count,
        ),
    )


def _rank_title(target: Title, title: Title, closeness: Closeness) -> tuple[int, int]:
    """Return a tier, and a rank within it."""
    is_requested_level = target.level > Level.STANDARD and title.level == target.level
    level = Level.MBA_INTERNSHIP if is_requested_level else title.level
    if closeness is Closeness.OTHER_OCCUPATION:
        return 4, level
    if level > Level.SENIOR:
        return 3, level
    if closeness is Closeness.ADJACENT_FIELD:
        return 2, level
    # Internship titles rarely name the rank: "MBA Intern, Product" is the product manager role.
    return (0 if closeness is Closeness.SAME or level < Level.STANDARD else 1), level


def _match_location(
    texts: Sequence[str], location_targets: Mapping[str, Location]
) -> LocationMatch | None:
    if not location_targets:
        return LocationMatch(texts[0] if texts else "", Location(), Location())
    matches = [
        LocationMatch(text, location, location_targets[key])
        for text in texts
        for location in parse_locations(text)
        for key in sorted(location_targets.keys() & build_posting_keys(location))
    ]
    return min(matches, key=lambda match: match.is_nearby, default=None)
