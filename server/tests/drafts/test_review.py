from proofline.models.applications import Application, Stage
from tests.support.drafts import (
    DASHBOARD_FACT,
    ROUTES_FACT,
    approve_draft,
    build_change,
    build_written_line,
    decide_line,
    find_line,
    generate_draft,
)
from tests.support.scripted_model import RESUME


def decide_first_bullet(client, draft, decision, **fields):
    response = decide_line(client, draft, find_line(draft, ROUTES_FACT), decision, **fields)
    return find_line(response.json(), ROUTES_FACT)


def test_rejecting_restores_the_original(client, draft):
    assert decide_first_bullet(client, draft, "rejected")["finalText"] == ROUTES_FACT


def test_rejecting_an_added_line_removes_it(client, draft):
    updated = decide_line(client, draft, draft["coverLetterLines"][0], "rejected").json()

    assert updated["coverLetterLines"][0]["finalText"] is None


def test_rejecting_a_removal_keeps_the_bullet(client, fact_base, fake_llm):
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "", action="remove")])

    line = decide_first_bullet(client, generate_draft(client), "rejected")

    assert (line["changeType"], line["finalText"]) == ("removed", ROUTES_FACT)


def test_empty_edit_removes_the_line(client, draft):
    assert decide_first_bullet(client, draft, "edited", editedText="")["finalText"] is None


def test_approving_a_flagged_line_needs_confirmation(client, flagged_draft):
    line = find_line(flagged_draft, ROUTES_FACT)

    response = decide_line(client, flagged_draft, line, "approved")

    assert response.json()["code"] == "confirmation_required"


def test_confirmed_approval_resolves_a_flagged_line(client, flagged_draft):
    assert not decide_first_bullet(client, flagged_draft, "approved", isConfirmed=True)[
        "needsCheck"
    ]


def test_undo_reopens_a_flagged_line(client, flagged_draft):
    decide_first_bullet(client, flagged_draft, "approved", isConfirmed=True)

    assert decide_first_bullet(client, flagged_draft, "pending")["needsCheck"]


def test_supported_edit_resolves_a_flagged_line(client, flagged_draft):
    line = decide_first_bullet(client, flagged_draft, "edited", editedText="Cut delivery time 18%")

    assert not line["needsCheck"]


def test_edit_may_use_another_fact_of_the_same_job(client, draft):
    text = "Cut delivery time 18% and built a weekly SQL dashboard"

    assert decide_first_bullet(client, draft, "edited", editedText=text)["findings"] == []


def test_unsupported_edit_is_saved_and_needs_a_check(client, draft):
    line = decide_first_bullet(client, draft, "edited", editedText="Cut delivery time 35%")

    assert (line["finalText"], line["needsCheck"]) == ("Cut delivery time 35%", True)


def test_confirmed_edit_can_be_saved_as_a_fact_of_its_job(client, draft):
    text = "Cut delivery time 35%"

    decide_first_bullet(client, draft, "edited", editedText=text, isConfirmed=True, saveAsFact=True)

    fact = client.get("/facts").json()["jobs"][0]["facts"][-1]
    assert (fact["text"], fact["confirmed"], fact["isOnResume"]) == (text, True, False)


def test_approve_all_is_refused_while_a_line_is_unresolved(client, flagged_draft):
    assert approve_draft(client, flagged_draft).json()["code"] == "unresolved_lines"


def test_approve_all_covers_the_letter(client, draft):
    approved = approve_draft(client, draft).json()

    assert {line["decision"] for line in approved["coverLetterLines"]} == {"approved"}


def test_approve_all_keeps_a_rejection(client, draft):
    decide_first_bullet(client, draft, "rejected")

    assert find_line(approve_draft(client, draft).json(), ROUTES_FACT)["decision"] == "rejected"


def test_approve_all_moves_the_application_to_approved(client, runtime, draft):
    approve_draft(client, draft)

    with runtime.sessions() as session:
        assert session.get_one(Application, draft["applicationId"]).stage == Stage.APPROVED


def test_switching_to_pivot_reopens_the_review(client, draft):
    approve_draft(client, draft)

    response = client.put(f"/drafts/{draft['id']}/layout", json={"layout": "pivot"})

    assert not response.json()["isApproved"]


def test_switching_to_minimal_keeps_the_approval(client, draft):
    approve_draft(client, draft)

    response = client.put(f"/drafts/{draft['id']}/layout", json={"layout": "minimal"})

    assert response.json()["isApproved"]


def test_flagged_summary_does_not_block_another_layout(client, fact_base, fake_llm):
    fake_llm.set_fields(RESUME, summary=build_written_line("15 years in logistics", "F1"))

    assert approve_draft(client, generate_draft(client)).status_code == 200


def test_decisions_are_refused_once_applied(client, draft, set_stage):
    set_stage(draft, Stage.APPLIED)

    response = decide_line(client, draft, find_line(draft, ROUTES_FACT), "rejected")

    assert response.json()["code"] == "draft_locked"


def test_keyword_coverage_follows_the_decisions(client, draft):
    line = find_line(draft, DASHBOARD_FACT)

    updated = decide_line(client, draft, line, "edited", editedText="Built a dashboard").json()

    assert updated["documents"]["resumes"]["ivy_mba"]["missingKeywords"] == ["SQL", "Kubernetes"]
