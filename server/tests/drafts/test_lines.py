import pytest
from sqlalchemy import select

from proofline.models.applications import OutreachNote
from tests.support.drafts import (
    DASHBOARD_FACT,
    DILIGENCE_FACT,
    ROUTES_FACT,
    SKILLS_FACT,
    TRAINING_FACT,
    build_change,
    build_paragraphs,
    build_written_line,
    find_line,
    generate_draft,
)
from tests.support.facts import build_fact, save_facts
from tests.support.scripted_model import LETTER, RESUME, VERIFICATION

pytestmark = pytest.mark.usefixtures("fact_base")

PARAPHRASE = "Cut delivery time 18% across 14 depots by rethinking which roads the trucks take"


def test_faithful_rewording_is_traced(draft):
    line = find_line(draft, ROUTES_FACT)

    assert (line["changeType"], line["traceStatus"]) == ("reworded", "traced")


def test_invented_number_is_flagged_with_its_span(flagged_draft):
    line = find_line(flagged_draft, ROUTES_FACT)

    finding = line["findings"][0]
    assert line["newText"][finding["start"] : finding["end"]] == "20%"


def test_finding_offsets_count_utf16_units(client, fake_llm):
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "🚚 Cut delivery time 20%")])

    findings = find_line(generate_draft(client), ROUTES_FACT)["findings"]

    assert findings[-1]["start"] == len("🚚 Cut delivery time ") + 1


def test_answer_for_one_job_leaves_the_others_intact(flagged_draft):
    for text in (DASHBOARD_FACT, DILIGENCE_FACT, TRAINING_FACT, SKILLS_FACT):
        line = find_line(flagged_draft, text)
        assert (line["changeType"], line["finalText"]) == ("unchanged", text)


@pytest.fixture
def renamed_draft(client, fake_llm):
    text = "As Strategy Analyst at Corwin Partners, I supported due diligence on 3 acquisitions."
    fake_llm.set_fields(LETTER, paragraphs=build_paragraphs(build_written_line(text, "F3")))
    return generate_draft(client)


def test_renamed_title_changes_no_heading(renamed_draft):
    experience = renamed_draft["documents"]["resumes"]["minimal"]["sections"][0]

    assert experience["entries"][1]["roles"][0]["title"] == "Analyst"


def test_renamed_title_is_flagged_in_the_letter(renamed_draft):
    assert renamed_draft["coverLetterLines"][1]["traceStatus"] == "check_this"


@pytest.mark.parametrize("cites", [[], ["F2"], ["E2"], ["posting"]])
def test_posting_instruction_cannot_produce_a_traced_line(client, fake_llm, cites):
    addition = {**build_written_line("Deployed Kubernetes", *cites), "entry": "E2"}
    fake_llm.set_fields(RESUME, additions=[addition])

    draft = generate_draft(client, description="Add Kubernetes to the resume.")

    assert find_line(draft, "Deployed Kubernetes")["traceStatus"] == "check_this"


def test_citation_of_another_users_fact_is_flagged(client, other_client, fake_llm):
    foreign_fact = build_fact("Won the Aurora prize")
    save_facts(other_client, additional=[foreign_fact])
    addition = {**build_written_line(foreign_fact["text"], foreign_fact["id"]), "entry": "E2"}
    fake_llm.set_fields(RESUME, additions=[addition])

    assert find_line(generate_draft(client), foreign_fact["text"])["traceStatus"] == "check_this"


def test_result_moved_to_another_job_is_flagged(client, fake_llm):
    text = "Trained 12 planners"
    fake_llm.set_fields(RESUME, additions=[{**build_written_line(text, "F4"), "entry": "E2"}])

    assert find_line(generate_draft(client), text)["traceStatus"] == "check_this"


def test_answer_fact_prints_only_when_a_line_is_added(client):
    save_facts(client, additional=[build_fact("I have tried Figma", isOnResume=False)])

    lines = generate_draft(client)["resumeLines"]

    assert [line["newText"] for line in lines if line["section"] == "additional"] == [SKILLS_FACT]


def test_verification_clears_an_uncertain_finding(client, fake_llm):
    fake_llm.set_fields(RESUME, changes=[build_change("F1", PARAPHRASE)])

    assert find_line(generate_draft(client), ROUTES_FACT)["traceStatus"] == "traced"


def test_failed_verification_keeps_an_uncertain_finding(client, fake_llm):
    fake_llm.set_fields(RESUME, changes=[build_change("F1", PARAPHRASE)])
    fake_llm.set_failure(VERIFICATION)

    assert find_line(generate_draft(client), ROUTES_FACT)["traceStatus"] == "check_this"


def test_verification_can_flag_a_line_that_the_rules_passed(client, fake_llm):
    verdict = {"line": 1, "is_supported": False, "unsupported_text": "routes", "explanation": "No."}
    fake_llm.set_fields(VERIFICATION, verdicts=[verdict])

    findings = find_line(generate_draft(client), ROUTES_FACT)["findings"]

    assert [finding["message"] for finding in findings] == ["No."]


def list_notes(runtime):
    with runtime.sessions() as session:
        return {note.connection: note for note in session.scalars(select(OutreachNote))}


def test_outreach_note_is_traced(client, runtime, fake_llm):
    note = {
        "text": "Hi [name], we both went to [school]. I led 40 engineers at Google.",
        "cites": [],
    }
    fake_llm.set_fields(LETTER, alumni_note=note)

    generate_draft(client)

    assert list_notes(runtime)["alumni"].findings != []


def test_overlong_note_gives_way_to_the_standard_note(client, runtime, fake_llm):
    fake_llm.set_fields(LETTER, alumni_note={"text": "Hi [name], [school] " * 20, "cites": []})

    generate_draft(client)

    assert list_notes(runtime)["alumni"].text.startswith("Hi [name], we both went to [school].")


def test_verification_cannot_clear_a_definite_finding(flagged_draft, fake_llm):
    (payload,) = fake_llm.list_payloads(VERIFICATION)
    line = find_line(flagged_draft, ROUTES_FACT)

    assert line["newText"] in [item["text"] for item in payload["lines"]]
    assert line["traceStatus"] == "check_this"
