import pytest

from tests.support.drafts import approve_draft, post_revision, reload_draft
from tests.support.facts import save_facts


def change_stage(client, path, stage, **fields):
    return client.put(f"{path}/stage", json={"stage": stage, **fields}).json()


def mark_applied(client, path, applied_at="2027-03-01"):
    return change_stage(client, path, "applied", appliedAt=applied_at)


@pytest.mark.parametrize(
    ("applied_at", "expected_date"),
    [("2027-03-01", "2027-03-15"), ("2028-02-20", "2028-03-05"), ("2026-12-25", "2027-01-08")],
)
def test_follow_up_is_14_days_after_applying(client, path, applied_at, expected_date):
    detail = mark_applied(client, path, applied_at)

    assert (detail["stage"], detail["followUpDate"]) == ("applied", expected_date)


def test_backdating_moves_the_follow_up(client, path):
    mark_applied(client, path)

    assert mark_applied(client, path, "2027-02-01")["followUpDate"] == "2027-02-15"


def test_applied_needs_a_date(client, path):
    assert change_stage(client, path, "applied")["code"] == "applied_date_required"
    assert client.get(path).json()["stage"] == "drafted"


@pytest.mark.parametrize("applied_at", ["9999-12-31", "0001-01-01", "2027-02-30"])
def test_impossible_date_is_refused(client, path, applied_at):
    assert mark_applied(client, path, applied_at)["code"] == "invalid_request"


@pytest.mark.parametrize("stage", ["interviewing", "offer", "rejected", "withdrawn"])
def test_later_stage_keeps_the_applied_date_and_ends_the_follow_up(client, path, stage):
    mark_applied(client, path)

    detail = change_stage(client, path, stage)

    assert (detail["appliedAt"], detail["followUpDate"]) == ("2027-03-01", None)


def test_returning_to_applied_restores_the_follow_up(client, path):
    mark_applied(client, path)
    change_stage(client, path, "rejected")

    assert change_stage(client, path, "applied")["followUpDate"] == "2027-03-15"


def test_stages_can_be_skipped(client, path):
    detail = change_stage(client, path, "offer")

    assert (detail["stage"], detail["appliedAt"]) == ("offer", None)


def test_completed_follow_up_survives_a_date_correction(client, path):
    mark_applied(client, path)
    change_stage(client, path, "applied", hasFollowedUp=True)

    assert mark_applied(client, path, "2027-02-27")["hasFollowedUp"] is True


def test_approved_needs_the_drafts_approval(client, path):
    assert change_stage(client, path, "approved")["code"] == "approval_required"


def test_moving_back_without_approval_ends_at_drafted(client, path):
    mark_applied(client, path)

    detail = change_stage(client, path, "approved")

    assert (detail["stage"], detail["appliedAt"], detail["followUpDate"]) == ("drafted", None, None)


def test_moving_back_with_approval_ends_at_approved(client, path, draft):
    approve_draft(client, draft)
    mark_applied(client, path)

    assert change_stage(client, path, "drafted")["stage"] == "approved"


def test_moving_back_applies_fact_edits_made_since_applying(client, path, draft, fact_base):
    mark_applied(client, path)
    job = fact_base["jobs"][0]
    job["facts"][0]["text"] = "Cut delivery time 12%"
    save_facts(client, jobs=[job])

    change_stage(client, path, "drafted")

    lines = reload_draft(client, draft)["resumeLines"]
    assert "Cut delivery time 12%" in [line["originalText"] for line in lines]


def test_stage_cannot_advance_during_a_revision(client, path, draft):
    post_revision(client, draft)

    assert mark_applied(client, path)["code"] == "draft_running"
