from proofline.models.applications import Stage
from tests.support.accounts import get_balance
from tests.support.drafts import (
    ROUTES_FACT,
    approve_draft,
    build_change,
    build_paragraphs,
    build_written_line,
    decide_line,
    find_line,
    post_revision,
    reload_draft,
    revise_draft,
)
from tests.support.facts import save_facts
from tests.support.scripted_model import LETTER, RESUME, VERIFICATION

USER_SENTENCE = "I hope to talk with you about this role."


def test_revision_is_free(client, draft):
    revision = revise_draft(client, draft)

    assert (revision["status"], get_balance(client)) == ("ready", 1)


def test_second_revision_is_refused(client, draft):
    revision = revise_draft(client, draft)

    assert post_revision(client, revision).json()["code"] == "revision_used"


def test_retried_request_returns_the_same_revision(client, draft):
    ids = {post_revision(client, draft, idempotencyKey="same-key").json()["id"] for _ in range(2)}

    assert len(ids) == 1


def test_version_one_is_read_only_while_its_revision_runs(client, draft):
    post_revision(client, draft)

    assert not reload_draft(client, draft)["isEditable"]


def test_edited_bullet_survives(client, draft, fake_llm):
    decide_line(client, draft, find_line(draft, ROUTES_FACT), "edited", editedText="Cut time 18%")
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "Redesigned routes")])

    assert find_line(revise_draft(client, draft), ROUTES_FACT)["finalText"] == "Cut time 18%"


def test_edited_bullet_survives_the_deletion_of_its_fact(client, draft, fact_base):
    decide_line(client, draft, find_line(draft, ROUTES_FACT), "edited", editedText="Cut time 18%")
    save_facts(client, deletedIds=[fact_base["jobs"][0]["facts"][0]["id"]])

    revision = revise_draft(client, draft)

    assert "Cut time 18%" in [line["finalText"] for line in revision["resumeLines"]]


def test_revision_needs_its_own_approval(client, draft):
    approve_draft(client, draft)

    assert not revise_draft(client, draft)["isApproved"]


def test_rejected_bullet_survives(client, draft, fake_llm):
    decide_line(client, draft, find_line(draft, ROUTES_FACT), "rejected")
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "Redesigned routes")])

    assert find_line(revise_draft(client, draft), ROUTES_FACT)["finalText"] == ROUTES_FACT


def test_approval_of_unchanged_text_survives(client, draft):
    approve_draft(client, draft)

    assert find_line(revise_draft(client, draft), ROUTES_FACT)["decision"] == "approved"


def test_rewritten_line_loses_its_approval(client, draft, fake_llm):
    approve_draft(client, draft)
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "Redesigned routes")])

    assert find_line(revise_draft(client, draft), ROUTES_FACT)["decision"] == "pending"


def test_bullet_that_the_revision_omits_keeps_its_rewording(client, draft, fake_llm):
    fake_llm.set_fields(RESUME, changes=[])

    revised_line = find_line(revise_draft(client, draft), ROUTES_FACT)

    assert revised_line["newText"] == find_line(draft, ROUTES_FACT)["newText"]


def list_letter_texts(draft):
    return [line["finalText"] for line in draft["coverLetterLines"] if line["finalText"]]


def test_edited_sentence_replaces_its_new_version(client, draft):
    first_text, *_ = list_letter_texts(draft)
    decide_line(client, draft, draft["coverLetterLines"][0], "edited", editedText=USER_SENTENCE)

    texts = list_letter_texts(revise_draft(client, draft))

    assert texts[0] == USER_SENTENCE
    assert first_text not in texts


def test_edited_sentence_survives_a_letter_without_it(client, draft, fake_llm):
    decide_line(client, draft, draft["coverLetterLines"][1], "edited", editedText=USER_SENTENCE)
    sentence = build_written_line("I trained 12 planners.", "F4")
    fake_llm.set_fields(LETTER, paragraphs=build_paragraphs(sentence))

    assert list_letter_texts(revise_draft(client, draft))[1] == USER_SENTENCE


def test_rejected_sentence_does_not_return(client, draft):
    rejected_line = draft["coverLetterLines"][1]
    decide_line(client, draft, rejected_line, "rejected")

    assert rejected_line["newText"] not in list_letter_texts(revise_draft(client, draft))


def test_instruction_is_not_a_source_of_facts(client, draft, fake_llm):
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "Cut delivery time 45%")])

    revision = revise_draft(client, draft, "Say that I cut delivery time 45%")

    assert find_line(revision, ROUTES_FACT)["needsCheck"]


def test_failed_revision_writes_no_ledger_row(client, draft, fake_llm):
    fake_llm.set_failure()

    revise_draft(client, draft)

    assert len(client.get("/credits").json()["history"]) == 2


def test_failed_revision_is_not_used_up(client, draft, fake_llm):
    fake_llm.set_failure()

    revision = revise_draft(client, draft)

    assert (revision["status"], reload_draft(client, draft)["canRevise"]) == ("failed", True)


def test_revision_that_ends_after_applying_changes_nothing(client, draft, fake_llm, set_stage):
    fake_llm.set_side_effect(VERIFICATION, lambda: set_stage(draft, Stage.APPLIED))

    assert revise_draft(client, draft)["readyDraftId"] == draft["id"]
