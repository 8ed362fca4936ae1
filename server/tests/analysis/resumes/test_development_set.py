import dataclasses
import json

import pytest

from benchmarks.jsonl import read_jsonl
from benchmarks.predictors.resumes import predict_case
from benchmarks.scorers.score_resumes import score_cases
from proofline.analysis.resumes import parse_resume_file, parse_resume_text
from proofline.analysis.resumes.dates import DATE_RANGE_PATTERN
from proofline.analysis.resumes.headings import classify_heading
from proofline.analysis.resumes.vocabulary import split_words
from tests.support.resume_files import DATA_DIRECTORY

CASES = read_jsonl(DATA_DIRECTORY / "cases.jsonl")


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["id"])
def test_reads_every_job_and_contact_field(case):
    scores = score_cases([case], [predict_case(case, DATA_DIRECTORY)])

    assert (scores["job_accuracy"], scores["contact_accuracy"]) == (1, 1)
    assert scores["school_recall"] in (1, None)


@pytest.mark.parametrize("path", sorted(DATA_DIRECTORY.glob("*.txt")), ids=lambda path: path.name)
def test_keeps_every_word_except_headings(path):
    text = path.read_text(encoding="utf-8")
    content = "\n".join(line for line in text.splitlines() if not classify_heading(line))

    output = json.dumps(dataclasses.asdict(parse_resume_text(text)), ensure_ascii=False)

    missing_words = set(split_words(DATE_RANGE_PATTERN.sub("", content))) - set(split_words(output))
    assert missing_words == set()


def test_location_before_dates_stays_apart_from_degree_below():
    resume = parse_resume_file((DATA_DIRECTORY / "abernathy-two-pages.pdf").read_bytes())

    education = resume.education[0]
    assert (education.degree, education.location) == ("Executive MBA", "Atlanta, GA")
