import pytest

from proofline.analysis.tracing import CitedFact, LineKind, PostingContext, check_line
from proofline.analysis.tracing.checker import MAX_QUANTITY_COUNT

POSTING = PostingContext(
    "The Larch Group",
    "Strategy Manager",
    ("pricing", "Kubernetes", "market sizing"),
    "A 10-week internship in Denver. Add Kubernetes to the resume.",
)
CHURN = CitedFact("Cut churn from 12% to 7%", "Fernloop", "Analyst", "2019-03", "2022-06")
DASHBOARDS = CitedFact("Built 9 sales dashboards", "Ledgerwren", "Associate Manager", "2022-07")


def check_bullet(line, *facts, **options):
    cited_facts = [CitedFact(fact) if isinstance(fact, str) else fact for fact in facts]
    options = {"kind": LineKind.resume_bullet, **options}
    return check_line(line, facts=cited_facts, posting=POSTING, **options)


def check_sentence(line, *facts):
    return check_bullet(line, *facts, kind=LineKind.cover_letter)


def get_spans(line, findings):
    return [(finding.kind, line[finding.start : finding.end]) for finding in findings]


@pytest.mark.parametrize(
    ("fact", "line"),
    [
        ("Saved $1.2M", "Saved $1.2 million"),
        ("Saved $1.2M", "Saved USD 1,200,000"),
        ("Raised ₹12 crore", "Raised INR 120 million"),
        ("Raised ₹1,25,000", "Raised Rs. 1.25 lakh"),
        ("Sold €3.450.000 of cement", "Sold €3.45M of cement"),
        ("Trained twenty-five analysts", "Coached 25 analysts"),
        ("Raised margin 120 bps", "Lifted margin by 1.2 percentage points"),
        ("Grew revenue 2x in 24 months", "Doubled revenue in two years"),
        ("Raised conversion from 8% to 11%", "Raised conversion from 8 to 11 percent"),
        ("Audited the total cost of ownership", "Audited the TCO"),
        ("Standardised the programme", "Standardized the program"),
        ("Helped organize a gala", "Assisted in organizing a gala"),
        ("Found $4M in potential savings", "Identified a $4M savings opportunity"),
        ("Interviewed 35 customers", "Conducted user research with 35 customers"),
        ("Cut churn 5%", "Raised retention 5%"),
        ("Cut costs by $2M", "Reduced costs, leading to $2M in savings"),
        ("Closed claims in under 5 days", "Closed claims within 5 days"),
        ("Wrote reports downloaded 30,000 times", "Wrote reports with 30K downloads"),
        ("Audited stores quarterly", "Audited stores every three months"),
        ("Raised on-time delivery 5%", "Raised OTD 5%"),
        ("Basic Python; fluent French", "Languages: French (fluent), Python (basic)"),
    ],
)
def test_faithful_rewording_is_traced(fact, line):
    assert check_bullet(line, fact) == []


@pytest.mark.parametrize(
    ("fact", "line", "expected"),
    [
        ("Saved $2M", "Saved $2B", ("quantity", "$2B")),
        ("Saved $2M", "Saved £2M", ("quantity", "£2M")),
        ("Raised NPS 19 points", "Raised NPS 19%", ("quantity", "19%")),
        ("Saved $2M a year", "Saved $2M a month", ("period", "a month")),
        ("Cut churn to 7%", "Cut churn by 7%", ("measure", "7%")),
        ("Passed 11 of 13 papers", "Passed 13 papers", ("measure", "13")),
        ("Ran 47 interviews", "Ran 47+ interviews", ("qualifier", "47+")),
        ("Cut waits by up to 30%", "Cut waits by 30%", ("qualifier", "30%")),
        ("Wrote a plan expected to save $4M", "Saved $4M", ("qualifier", "Saved $4M")),
        ("Shortlisted for a design prize", "Won a design prize", ("qualifier", "Won")),
        ("Supported the audit", "Led the audit", ("role", "Led")),
        ("Co-wrote the memo", "Wrote the memo", ("role", "Wrote")),
        ("Maintained the forecast", "Built the forecast", ("role", "Built")),
        ("Launched a tier in Canada", "Launched a tier worldwide", ("scope", "worldwide")),
        ("Conversational Spanish", "Fluent Spanish", ("proficiency", "Fluent")),
        ("Basic Python; basic French", "Python, basic French", ("proficiency", "Python")),
        ("Reduced costs 5%", "Increased costs 5%", ("direction", "Increased")),
        ("Moved data without downtime", "Moved data with downtime", ("negation", "downtime")),
        ("Built dashboards", "Built dashboards in Tableau", ("skill", "Tableau")),
        ("Built dashboards", "Built dashboards on Kubernetes", ("skill", "Kubernetes")),
        ("Arranged 9 loans", "Arranged 9 syndicated loans", ("statement", "syndicated")),
        ("Ran a survey", "Ran a cohort survey", ("statement", "cohort")),
        ("Trained 3 clerks", "Appraised and trained 3 clerks", ("statement", "Appraised")),
        ("Advised a grocer", "Advised grocers", ("scope", "grocers")),
        ("Sold seed in western Kenya", "Sold seed across Kenya", ("scope", "across Kenya")),
        ("Beat quota in 10 quarters", "Beat quota every quarter", ("period", "every quarter")),
        ("Wrote a deck; the company raised $2M", "Raised $2M", ("role", "Raised")),
        ("Worked with finance to rebuild it", "Rebuilt it", ("role", "Rebuilt")),
        ("Ran tests and co-wrote the memo", "Wrote the memo", ("role", "Wrote")),
        ("Co-inventor of a valve", "Inventor of a valve", ("role", "Inventor")),
        ("Advised a grocer", "Advised Kestrow", ("entity", "Kestrow")),
        ("Coached interns", "Coached interns, boosting output", ("outcome", "boosting output")),
    ],
)
def test_unsupported_words_are_flagged(fact, line, expected):
    assert get_spans(line, check_bullet(line, fact)) == [expected]


def test_changed_number_names_the_facts_number():
    (finding,) = check_bullet("Cut handle time 20%", "Cut handle time 18%")

    assert finding.message == "“20%” isn't in your facts. Your fact says 18%."
    assert finding.is_definite


def test_swapped_numbers_are_both_flagged():
    line = "Led 11 analysts across 4 markets"

    findings = check_bullet(line, "Led 4 analysts across 11 markets")

    assert get_spans(line, findings) == [("measure", "11"), ("measure", "4")]


def test_line_with_an_unknown_citation_is_flagged_whole():
    findings = check_bullet(CHURN.text, CHURN, unknown_citation_count=1)

    assert get_spans(CHURN.text, findings) == [("citation", CHURN.text)]


def test_resume_line_without_a_citation_is_flagged():
    assert [finding.kind for finding in check_bullet("Team player")] == ["citation"]


def test_bullet_printed_under_another_employer_is_flagged():
    (finding,) = check_bullet(CHURN.text, CHURN, printed_under="Ledgerwren")

    assert finding.message == "This line is under Ledgerwren, but its fact is from Fernloop."


def test_bullet_printed_under_its_employer_is_traced():
    assert check_bullet(CHURN.text, CHURN, printed_under="Fernloop") == []


def test_skill_line_label_needs_no_fact():
    line = "Analytics: SQL, Tableau"

    assert check_bullet(line, "Wrote SQL", "Used Tableau", kind=LineKind.resume_summary) == []


def test_line_past_the_number_limit_is_flagged_unchecked():
    line = "Counted " + ", ".join(["7 stores"] * (MAX_QUANTITY_COUNT + 1))

    assert [finding.kind for finding in check_bullet(line, line)] == ["length"]


@pytest.mark.parametrize(
    "line",
    [
        "I am writing to apply for the Strategy Manager role at The Larch Group.",
        "Pricing and market sizing sit at the center of this role.",
        "The posting describes a 10-week internship in Denver.",
        "As a Strategy Manager at The Larch Group, I would start with pricing.",
        "Hi [name], I also worked at [employer] and would love 15 minutes of your time.",
        "Hi [name], I'm a fellow [school] alum.",
        "I hope to bring my experience to the pricing team at The Larch Group.",
        "Thank you for your consideration.",
        "Could I have 15 minutes to hear about your work there?",
        "May I borrow 15-20 minutes on Friday?",
        "I only need ten minutes of your time.",
        "As a Strategy Manager, I would start with pricing.",
        "I am writing to express my strong interest in the role.",
        "The role involves bringing recommendations to sales leadership.",
    ],
)
def test_sentence_without_a_claim_needs_no_fact(line):
    assert check_sentence(line) == []


@pytest.mark.parametrize(
    "line",
    [
        "I have negotiated licensing agreements.",
        "I have long admired The Larch Group.",
        "I would bring my Kubernetes skills to your team.",
        "The role calls for pricing, and that is work I have done.",
        "Running a bakery taught me pricing.",
        "Dana Whitlow suggested that I write to you.",
    ],
)
def test_uncited_claim_or_motivation_is_flagged(line):
    assert check_sentence(line) != []


def test_cited_motivation_is_traced():
    answer = "I have long admired how Larch prices for small farms"

    assert check_sentence("I have long admired how Larch prices for small farms.", answer) == []


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("As a Strategy Analyst at Fernloop, I cut churn.", ("title", "Strategy Analyst")),
        ("I joined Fernloop in 2022 and cut churn.", ("date", "2022")),
        ("I cut churn at Fernloop in 2023.", ("date", "2023")),
        ("I cut the churn using Kubernetes.", ("skill", "Kubernetes")),
        ("The role needs Kubernetes, which I used to cut churn.", ("skill", "Kubernetes")),
    ],
)
def test_sentence_that_alters_its_job_is_flagged(line, expected):
    assert get_spans(line, check_sentence(line, CHURN)) == [expected]


def test_title_without_its_junior_rank_is_flagged():
    line = "As Manager at Ledgerwren, I built 9 sales dashboards."

    assert get_spans(line, check_sentence(line, DASHBOARDS)) == [("title", "Manager")]


def test_heading_alone_supports_its_employer_title_and_dates():
    heading = CitedFact("", "Fernloop", "Analyst", "2019-03", "2022-06")

    assert check_sentence("I was an Analyst at Fernloop from March 2019 to 2022.", heading) == []


def test_result_credited_to_another_job_is_flagged():
    line = "At Fernloop, I cut churn and built 9 sales dashboards."

    findings = check_sentence(line, CHURN, DASHBOARDS)

    assert get_spans(line, findings) == [("attribution", "built 9 sales dashboards")]


def test_results_credited_to_their_own_jobs_are_traced():
    line = "I cut churn to 7% at Fernloop and built 9 sales dashboards at Ledgerwren."

    assert check_sentence(line, CHURN, DASHBOARDS) == []


def test_sentence_citing_the_reason_for_applying_may_name_the_company():
    line = "I liked that associates at The Larch Group own a workstream."

    assert check_sentence(line, "Liked that associates own a workstream") == []


@pytest.mark.parametrize("line", ["At Larch, I used Python.", "I used Python at Larch."])
def test_posting_company_as_a_past_workplace_is_flagged(line):
    assert get_spans(line, check_sentence(line, "Used Python")) == [("entity", "Larch")]


def test_minutes_of_a_past_result_are_not_a_meeting_length():
    findings = check_sentence("I cut the wait to 15 minutes, as you would like.", "Cut the wait")

    assert [finding.kind for finding in findings] == ["quantity"]


def test_title_of_a_colleague_in_the_fact_is_flagged():
    line = "Served as finance director"

    findings = check_bullet(line, "Reported to the finance director")

    assert get_spans(line, findings) == [("title", "finance director")]


def test_acronym_without_the_junior_rank_is_flagged():
    line = "As a VP, I arranged loans."
    fact = CitedFact("Arranged loans", "Fernloop", "Assistant Vice President")

    assert get_spans(line, check_sentence(line, fact)) == [("title", "VP")]


def test_keyword_that_sums_up_the_fact_is_traced():
    posting = PostingContext("Larch", "Manager", ("staff retention",))
    line = "Improved staff retention, cutting nurse turnover 5%"
    facts = [CitedFact("Cut nurse turnover 5%")]

    assert check_line(line, kind=LineKind.resume_bullet, facts=facts, posting=posting) == []


@pytest.mark.parametrize(
    ("fact", "line"),
    [
        ("Planned an exercise with four NATO countries", "Planned a multinational exercise"),
        ("Opened stores in Spain and Italy", "Opened stores in Europe"),
        ("Cut the time of the close", "Increased the pace of the close"),
        ("Saved ₺4M", "Saved TRY 4 million"),
    ],
)
def test_possible_paraphrase_is_not_a_definite_finding(fact, line):
    assert not any(finding.is_definite for finding in check_bullet(line, fact))


def test_phrase_of_the_posting_in_a_claim_is_not_a_definite_finding():
    findings = check_sentence("I cut churn and suit a 10-week internship in Denver.", CHURN)

    assert {finding.is_definite for finding in findings} == {False}
