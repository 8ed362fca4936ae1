import re
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.jsonl import read_jsonl
from benchmarks.predictors.trace import predict_case
from proofline.analysis.tracing import CitedFact, LineKind, PostingContext, check_line

CASES_DIRECTORY = Path(__file__).parents[3] / "benchmarks/data/trace"
CASES = read_jsonl(CASES_DIRECTORY / "cases.jsonl")
FACT_TEXTS = sorted({fact["text"] for case in CASES for fact in case["facts"]})
FACT_WORDS = sorted({word for text in FACT_TEXTS for word in text.split()})
POSTING = PostingContext("Larch", "Associate", ("pricing", "SQL"))

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)
arbitrary_texts = st.lists(st.sampled_from(FACT_WORDS) | st.text(max_size=4), max_size=20).map(
    " ".join
)


def check_text(line, fact_texts, kind=LineKind.resume_bullet):
    facts = [CitedFact(text) for text in fact_texts]
    return check_line(line, kind=kind, facts=facts, posting=POSTING)


@seeded
@given(
    text=st.sampled_from(FACT_TEXTS), other_texts=st.lists(st.sampled_from(FACT_TEXTS), max_size=2)
)
def test_fact_traces_to_itself(text, other_texts):
    assert check_text(text, [*other_texts, text]) == []


@seeded
@given(
    data=st.data(), text=st.sampled_from([text for text in FACT_TEXTS if re.search(r"\d", text)])
)
def test_changing_any_number_flags_the_line(data, text):
    number = data.draw(st.sampled_from(list(re.finditer(r"\d+", text))))
    new_number = data.draw(st.integers(1, 999).map(str).filter(lambda new: new not in text))

    line = text[: number.start()] + new_number + text[number.end() :]

    assert check_text(line, [text]) != []


@seeded
@given(line=arbitrary_texts, fact_text=arbitrary_texts, kind=st.sampled_from(LineKind))
def test_findings_are_ordered_disjoint_spans_of_the_line(line, fact_text, kind):
    findings = check_text(line, [fact_text], kind)

    offsets = [offset for finding in findings for offset in (finding.start, finding.end)]
    assert [0, *offsets, len(line)] == sorted([0, *offsets, len(line)])


@pytest.mark.parametrize(("label", "max_error_rate"), [("check_this", 0.05), ("traced", 0.10)])
def test_error_rate_on_the_development_cases_is_within_target(label, max_error_rate):
    cases = [case for case in CASES if case["expected"] == label]

    statuses = [predict_case(case, CASES_DIRECTORY)["trace_status"] for case in cases]

    assert 1 - statuses.count(label) / len(cases) <= max_error_rate
