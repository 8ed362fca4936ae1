"""One sentence on why a result is listed. Each clause restates a field of the match."""

from collections.abc import Mapping

from proofline.analysis.roles.ranking import LocationMatch, RoleMatch
from proofline.analysis.roles.titles import Closeness, Level, parse_title

_NOUN_BY_LEVEL = {
    Level.MBA_INTERNSHIP: "MBA internship",
    Level.MBA_ROLE: "MBA role",
    Level.PROGRAM: "Development program",
    Level.INTERNSHIP: "Internship",
    Level.STANDARD: "Role",
    Level.SENIOR: "Senior role",
    Level.OTHER_STUDENT: "Role aimed at non-MBA students",
    Level.EXECUTIVE: "Much more senior role",
}


def build_reason(match: RoleMatch, employer_by_skill: Mapping[str, str | None]) -> str:
    """employer_by_skill holds the user's skills, each with the employer of a fact that shows it."""
    target = f"“{match.target_title}”"
    if match.closeness is Closeness.OTHER_OCCUPATION:
        return f"Shares wording with {target}, but looks like a different kind of job."
    is_same = match.closeness is Closeness.SAME
    relation = f"matches {target}" if is_same else f"is related to {target}"
    is_requested_level = match.level == parse_title(match.target_title).level
    level = Level.SENIOR if is_requested_level and match.level is Level.EXECUTIVE else match.level
    subject = f"{_NOUN_BY_LEVEL[level]}{_describe_location(match.location)}"
    if not match.shared_skills:
        return f"{subject} that {relation}."
    skill = match.shared_skills[0]
    employer = employer_by_skill[skill]
    evidence = f"as in your work at {employer.rstrip('.')}" if employer else "which your facts show"
    return f"{subject} that asks for {skill}, {evidence}."


def _describe_location(match: LocationMatch) -> str:
    if match.target.is_remote and match.location.is_remote:
        return " open to remote work"
    if match.is_nearby:
        is_area_name = match.target.metro.endswith(" Area")
        return f" in the {match.target.metro}{'' if is_area_name else ' area'}"
    return f" in {match.location.city}" if match.target.city else ""
