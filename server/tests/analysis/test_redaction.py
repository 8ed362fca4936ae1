from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.jsonl import read_jsonl
from benchmarks.scorers.score_redaction import has_leak
from proofline.analysis.redaction import Redactor, UnknownPlaceholderError

CASES = read_jsonl(Path(__file__).parents[2] / "benchmarks/data/redaction/cases.jsonl")
SENSITIVE_VALUES = sorted({value for case in CASES for value in case["sensitive"]})
PLACEHOLDER_PARTS = ["[EMAIL_1]", "[TEXT_1]", "URL_2", "[phone 1]", "[", "]", "EMAIL_", "1"]

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=300)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Write to jo.lee+mba@example.com.", "Write to [EMAIL_1]."),
        ("jo [at] example [dot] org | Chicago", "[EMAIL_1] | Chicago"),
        ("TX 78705 (512) 555-0111 x22, GMAT 740", "TX 78705 [PHONE_1], GMAT 740"),
        ("+44 20 7946 0321 2019-2021", "[PHONE_1] 2019-2021"),
        ("+1 312 555\n0187 | Evanston", "[PHONE_1] | Evanston"),
        ("3 1 2 5 5 5 0 1 8 7 | Evanston", "[PHONE_1] | Evanston"),
        ("example-jo.sh/cv, built on node.js/express", "[URL_1], built on node.js/express"),
        ("linkedin . com/in/example-jo | Austin", "[URL_1] | Austin"),
        ("Jo At Example Dot Com, Red Dot Design award", "[EMAIL_1], Red Dot Design award"),
        ("See example-jo.dev/work, or (www.example.org).", "See [URL_1], or ([URL_2])."),
    ],
)
def test_contact_details_become_placeholders(text, expected):
    assert Redactor().redact(text) == expected


def test_look_alikes_are_kept():
    lost_values = [
        value
        for case in CASES
        for value in case["preserved"]
        if value not in Redactor().redact(case["text"])
    ]

    assert lost_values == []


def test_equal_values_share_a_placeholder_across_texts():
    redactor = Redactor()
    redactor.redact("a@example.com")

    assert redactor.redact("b@example.com or a@example.com") == "[EMAIL_2] or [EMAIL_1]"


@pytest.mark.parametrize("placeholder", ["[EMAIL_1]", "[email_1]", "[EMAIL 1]", "EMAIL_1"])
def test_respelled_placeholder_is_restored(placeholder):
    redactor = Redactor()
    redactor.redact("a@example.com")

    assert redactor.restore(f"Write to {placeholder}.") == "Write to a@example.com."


def test_unknown_placeholder_is_refused():
    with pytest.raises(UnknownPlaceholderError):
        Redactor().restore("Call [PHONE_1].")


def test_outreach_slots_are_not_placeholders():
    assert Redactor().restore("Hi [name], from [school]") == "Hi [name], from [school]"


@seeded
@given(parts=st.lists(st.sampled_from(SENSITIVE_VALUES + PLACEHOLDER_PARTS * 8) | st.text()))
def test_redaction_round_trips(parts):
    text = "".join(parts)
    redactor = Redactor()

    assert redactor.restore(redactor.redact(text)) == text


@seeded
@given(
    values=st.lists(st.sampled_from(SENSITIVE_VALUES), min_size=1, max_size=4),
    separator=st.sampled_from([" | ", "\n", ", ", "\t", " • ", "; "]),
)
def test_no_fragment_of_a_contact_line_is_left(values, separator):
    redacted_text = Redactor().redact(separator.join(values))

    assert [value for value in values if has_leak(value, "", redacted_text)] == []
