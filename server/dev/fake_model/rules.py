"""Rewrites whatever facts it is sent by simple rules, in the shapes that the prompts request."""

import re
import tomllib
from pathlib import Path
from typing import Any

from proofline.analysis.lexicon import find_covered_keywords, find_skills

Json = dict[str, Any]

_VERBS = tomllib.loads(Path(__file__).with_name("verbs.toml").read_text(encoding="utf-8"))
_PAST_TENSES = {gerund: past for past, gerund in _VERBS["gerunds"].items()}
_RESULT_BY_METHOD = re.compile(r"(?P<verb>\w+) (?P<result>.+) by (?P<gerund>\w+ing) (?P<method>.+)")
_MAX_CHANGE_COUNT = 5


def _reword_bullet(text: str) -> str:
    """Move a trailing "by doing" clause to the front, or else swap the verb for a synonym."""
    if match := _RESULT_BY_METHOD.fullmatch(text.rstrip(".")):
        verb, gerund = match["verb"].lower(), match["gerund"]
        past_tense = _PAST_TENSES.get(gerund, gerund.removesuffix("ing") + "ed")
        result_verb = _VERBS["gerunds"].get(verb, verb.removesuffix("ed") + "ing")
        return f"{past_tense.capitalize()} {match['method']}, {result_verb} {match['result']}"
    verb, _, rest = text.partition(" ")
    return f"{_VERBS['synonyms'].get(verb, verb)} {rest}".strip()


def _invent_number(text: str) -> str:
    if match := re.search(r"\d+", text):
        return f"{text[: match.start()]}{int(match[0]) + 2}{text[match.end() :]}"
    return f"{text.rstrip('.')}, saving 37%"


def _list_job_facts(payload: Json) -> list[tuple[Json, Json]]:
    return [
        (entry, fact)
        for entry in payload["entries"]
        if entry["section"] != "education"
        for fact in entry["facts"]
    ]


def _explain_change(payload: Json, text: str) -> str:
    keywords = find_covered_keywords(text, payload["posting"]["keywords"])
    if keywords:
        return f"The posting asks for {keywords[0]}, and this line shows it."
    return "The posting values results, so the line states the work more directly."


def write_resume(payload: Json, *, should_invent_number: bool) -> Json:
    changes: list[Json] = []
    additions: list[Json] = []
    for entry, fact in _list_job_facts(payload):
        line = {"cites": [fact["id"]], "reason": _explain_change(payload, fact["text"])}
        if fact["on_resume"]:
            text = _reword_bullet(fact["text"])
            if should_invent_number and not changes:
                text = _invent_number(text)
            if text != fact["text"]:
                changes.append({**line, "fact": fact["id"], "action": "reword", "text": text})
        elif find_covered_keywords(fact["text"], payload["posting"]["keywords"]):
            additions.append({**line, "entry": entry["id"], "text": fact["text"].rstrip(".")})
    jobs = [entry for entry in payload["entries"] if entry["section"] != "education"][:2]
    return {
        "changes": changes[:_MAX_CHANGE_COUNT],
        "additions": additions,
        "summary": {
            "text": "; ".join(f"{job['title']} at {job['organization']}" for job in jobs),
            "cites": [job["id"] for job in jobs],
            "reason": "A summary puts your most recent roles first for a reader in a new field.",
        },
        "skill_lines": _write_skill_lines(payload),
    }


def _write_skill_lines(payload: Json) -> list[Json]:
    facts = [fact for _, fact in _list_job_facts(payload)] + payload["additional_facts"]
    lines = []
    for label, kind in (("Tools", "tool"), ("Methods", "method"), ("Skills", "skill")):
        fact_ids = {
            fact["text"][match.start : match.end]: fact["id"]
            for fact in facts
            for match in find_skills(fact["text"])
            if match.kind == kind
        }
        names = list(fact_ids)[:5]
        if names:
            lines.append(
                {
                    "text": f"{label}: {', '.join(names)}",
                    "cites": [fact_ids[name] for name in names],
                    "reason": "It gathers what your facts show in one place.",
                }
            )
    return lines


def write_letter(payload: Json) -> Json:
    company, title = payload["posting"]["company"], payload["posting"]["title"]

    def write_sentence(text: str, reason: str, cited: Json | None = None) -> Json:
        return {"text": text, "cites": [cited["id"]] if cited else [], "reason": reason}

    examples = []
    for entry in [entry for entry in payload["entries"] if entry["section"] != "education"][:2]:
        facts = [fact for fact in entry["facts"] if fact["on_resume"]][:3]
        openings = (f"At {entry['organization']}, I", "I also", "In the same role, I")
        examples.append(
            [
                write_sentence(
                    f"{opening} {fact['text'][0].lower()}{fact['text'][1:].rstrip('.')}.",
                    _explain_change(payload, fact["text"]),
                    fact,
                )
                for opening, fact in zip(openings, facts, strict=False)
            ]
        )
    motivation = payload["why_this_company"]
    closing = (
        [write_sentence(motivation["text"], "Your own reason.", motivation)] if motivation else []
    )
    closing.append(
        write_sentence("I would welcome the chance to discuss the role.", "It asks to talk.")
    )
    opening = f"I am writing to apply for the {title} role at {company}."
    paragraphs = [
        [write_sentence(opening, "It names the role.")],
        *examples,
        closing,
        [write_sentence("Thank you for your time and consideration.", "It closes the letter.")],
    ]
    if "revision" in payload:
        paragraphs[-1] = [write_sentence("Thank you for your time.", "You asked for a change.")]
    request = f"Could I ask for 15 minutes to hear about your work at {company}?"
    return {
        "paragraphs": [{"sentences": sentences} for sentences in paragraphs if sentences],
        "alumni_note": {"text": f"Hi [name], we both went to [school]. {request}", "cites": []},
        "former_colleague_note": {
            "text": f"Hi [name], we both worked at [employer]. {request}",
            "cites": [],
        },
    }


def write_verdicts(payload: Json) -> Json:
    """Support every line that the rule checker could not refute."""
    verdict = {"is_supported": True, "unsupported_text": "", "explanation": ""}
    return {"verdicts": [{"line": line["line"], **verdict} for line in payload["lines"]]}
