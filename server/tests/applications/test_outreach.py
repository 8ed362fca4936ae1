import pytest

from proofline.applications import outreach
from proofline.models.base import generate_id
from tests.support.concurrency import run_concurrently
from tests.support.drafts import generate_draft, prepare_account

CONTACT = {
    "name": "José Núñez",
    "connection": "alumni",
    "contactedOn": "2027-03-02",
    "replied": False,
}


@pytest.fixture
def contact_id():
    return generate_id()


def save_contact(client, path, contact_id, **overrides):
    return client.put(f"{path}/contacts/{contact_id}", json=CONTACT | overrides)


def list_contacts(client, path):
    return client.get(path).json()["contacts"]


def edit_alumni_note(client, path, text):
    return client.put(f"{path}/outreach-notes/alumni", json={"text": text}).json()


def test_repeated_request_creates_one_contact(client, path, contact_id):
    run_concurrently(lambda _index: save_contact(client, path, contact_id), 4)

    assert list_contacts(client, path) == [{"id": contact_id, **CONTACT}]


def test_saving_again_replaces_the_fields(client, path, contact_id):
    save_contact(client, path, contact_id)

    save_contact(client, path, contact_id, replied=True)

    assert [contact["replied"] for contact in list_contacts(client, path)] == [True]


def test_repeated_deletion_succeeds(client, path, contact_id):
    save_contact(client, path, contact_id)

    responses = [client.delete(f"{path}/contacts/{contact_id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_contacts(client, path) == []


def test_blank_name_is_refused(client, path, contact_id):
    assert save_contact(client, path, contact_id, name="  ").status_code == 422


def test_contact_past_the_limit_is_refused(client, path, contact_id, monkeypatch):
    monkeypatch.setattr(outreach, "MAX_CONTACTS_PER_APPLICATION", 1)
    save_contact(client, path, contact_id)

    assert save_contact(client, path, generate_id()).json()["code"] == "too_many_contacts"


def test_another_user_cannot_overwrite_a_contact(client, other_client, path, contact_id):
    save_contact(client, path, contact_id)
    prepare_account(other_client)
    other_path = f"/applications/{generate_draft(other_client)['applicationId']}"

    response = save_contact(other_client, other_path, contact_id, name="Changed")

    assert response.status_code == 404
    assert list_contacts(client, path)[0]["name"] == CONTACT["name"]


def test_another_user_cannot_delete_a_contact(client, other_client, path, contact_id):
    save_contact(client, path, contact_id)

    other_client.delete(f"{path}/contacts/{contact_id}")

    assert len(list_contacts(client, path)) == 1


def test_edited_note_with_a_true_claim_has_no_findings(client, path):
    text = "Hi [name], we share [school]. I cut delivery time 18%."

    note = edit_alumni_note(client, path, text)["outreachNotes"][0]

    assert (note["text"], note["findings"]) == (text, [])


def test_edited_note_with_an_untraced_number_has_a_finding(client, path):
    text = "Hi [name], we share [school]. I cut delivery time 45%."

    findings = edit_alumni_note(client, path, text)["outreachNotes"][0]["findings"]

    assert "45%" in [text[finding["start"] : finding["end"]] for finding in findings]


def test_note_past_200_characters_is_refused(client, path):
    assert edit_alumni_note(client, path, "a" * 201)["code"] == "note_too_long"
