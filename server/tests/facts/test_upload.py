from pathlib import Path

import pytest

from proofline.core.limits import MAX_PASTED_CHARACTERS, MAX_RESUME_BYTES
from proofline.facts.router import PARSES_PER_USER

RESUME_DIRECTORY = Path(__file__).parents[2] / "benchmarks" / "data" / "resumes"
DOCX_NAME = "okonkwo-capitals-tab-stops.docx"
PDF_NAME = "okonkwo-small-caps-ligatures.pdf"


def upload_bytes(client, content):
    return client.post("/resume/parse", files={"file": ("resume", content)})


def upload_file(client, file_name):
    return upload_bytes(client, (RESUME_DIRECTORY / file_name).read_bytes())


def list_titles(fact_base):
    return [job["title"] for job in fact_base["jobs"] if job["kind"] == "experience"]


@pytest.mark.parametrize("file_name", [DOCX_NAME, PDF_NAME])
def test_uploaded_jobs_are_saved_in_resume_order(client, file_name):
    upload_file(client, file_name)

    assert list_titles(client.get("/facts").json()) == [
        "MBA Intern, Commercial Strategy",
        "Engagement Manager",
        "Business Analyst",
    ]


def test_upload_confirms_nothing(client):
    fact_base = upload_file(client, DOCX_NAME).json()["factBase"]

    entries = [*fact_base["jobs"], *fact_base["education"]]
    facts = [*fact_base["additional"], *(fact for entry in entries for fact in entry["facts"])]
    assert {item["confirmed"] for item in [fact_base["profile"], *entries, *facts]} == {False}


def test_same_resume_in_another_format_adds_no_job(client):
    first = upload_file(client, DOCX_NAME).json()["factBase"]

    second = upload_file(client, PDF_NAME).json()["factBase"]

    assert second["jobs"] == first["jobs"]


def test_pasted_text_is_imported(client):
    text = (RESUME_DIRECTORY / "kowalczyk-pasted-plain.txt").read_text()

    fact_base = client.post("/resume/text", json={"text": text}).json()["factBase"]

    assert "kowalczyk" in fact_base["profile"]["fullName"].lower()
    assert list_titles(fact_base)


@pytest.mark.parametrize(
    ("file_name", "expected_code"),
    [
        ("scanned.pdf", "no_text_layer"),
        ("password-protected.pdf", "password_protected"),
        ("legacy.doc", "legacy_word_format"),
        ("empty.pdf", "empty_file"),
        ("cover-letter.docx", "no_jobs_found"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(client, file_name, expected_code):
    response = upload_file(client, f"invalid/{file_name}")

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_file_past_size_limit_is_refused(client):
    response = upload_bytes(client, b"0" * (MAX_RESUME_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_text_past_length_limit_is_refused(client):
    response = client.post("/resume/text", json={"text": "x" * (MAX_PASTED_CHARACTERS + 1)})

    assert response.json()["code"] == "text_too_long"


def test_uploads_are_rate_limited(client):
    for _ in range(PARSES_PER_USER.max_count):
        upload_bytes(client, b"")

    assert upload_bytes(client, b"").status_code == 429


def test_upload_requires_sign_in(anonymous_client):
    assert upload_file(anonymous_client, DOCX_NAME).status_code == 401
