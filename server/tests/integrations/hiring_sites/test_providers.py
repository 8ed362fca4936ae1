import json
from html import escape

import httpx
import pytest

from proofline.analysis.postings.requirements import extract_requirements
from proofline.integrations.hiring_sites import (
    Board,
    PostingClosedError,
    PostingUnreadableError,
    SiteBlockedError,
)
from tests.support.hiring_sites import (
    DESCRIPTION_HTML,
    INTRODUCTION_HTML,
    ITEMS_HTML,
    JOB_UUID,
    LIST_HTML,
    REQUIREMENTS,
    build_redirect,
    create_sites,
)

TITLE = "Pricing Manager"
GREENHOUSE_LINK = "https://job-boards.greenhouse.io/fernhillfoods/jobs/12"
GREENHOUSE_API = "boards-api.greenhouse.io/v1/boards/fernhillfoods/jobs/12"
GREENHOUSE_JOB = {
    "title": f" {TITLE}",
    "company_name": "Fernhill Foods",
    "location": {"name": "Denver, CO"},
    "content": escape(DESCRIPTION_HTML),
}
LEVER_PAGE = f"jobs.lever.co/fernhillfoods/{JOB_UUID}"
LEVER_JOB = {
    "text": TITLE,
    "categories": {"location": "Denver, CO"},
    "description": INTRODUCTION_HTML,
    "lists": [{"text": "Who you are", "content": ITEMS_HTML}],
    "additional": "<p>Lunch is on us.</p>",
}
ASHBY_PAGE = f"jobs.ashbyhq.com/fernhillfoods/{JOB_UUID}"
ASHBY_API = "api.ashbyhq.com/posting-api/job-board/fernhillfoods"
ASHBY_JOB = {
    "id": JOB_UUID,
    "title": TITLE,
    "location": "Denver, CO",
    "locationName": "Denver, CO",
    "descriptionHtml": DESCRIPTION_HTML,
}
WORKDAY_LINK = "https://fernhillfoods.wd5.myworkdayjobs.com/en-US/Jobs/job/Denver/Pricing_R1/apply"
WORKDAY_PATH = "wday/cxs/fernhillfoods/Jobs/job/Denver/Pricing_R1"
WORKDAY_API = f"fernhillfoods.wd5.myworkdayjobs.com/{WORKDAY_PATH}"
WORKDAY_JOB = {
    "jobPostingInfo": {
        "title": TITLE,
        "location": "Denver, CO",
        "jobDescription": DESCRIPTION_HTML,
    },
    "hiringOrganization": {"name": "US01 FF Holdings LLC"},
}
SMARTRECRUITERS_LINK = "https://jobs.smartrecruiters.com/Fernhill/744-pricing-manager?oga=true"
SMARTRECRUITERS_API = "api.smartrecruiters.com/v1/companies/Fernhill/postings/744"
SMARTRECRUITERS_JOB = {
    "name": TITLE,
    "company": {"name": "Fernhill Foods"},
    "location": {"fullLocation": "Denver, , CO"},
    "jobAd": {
        "sections": {
            "companyDescription": {"text": INTRODUCTION_HTML},
            "qualifications": {"text": LIST_HTML},
        }
    },
}
WORKABLE_LINK = "https://apply.workable.com/fernhill-foods-1/j/AB12/apply/"
WORKABLE_JOB = {
    "title": TITLE,
    "location": {"city": "Denver", "region": "CO"},
    "description": INTRODUCTION_HTML,
    "requirements": LIST_HTML,
    "benefits": "<ul><li>Strong coffee</li></ul>",
}
ORACLE_LINK = "https://abcd.fa.us2.oraclecloud.com/hcmUI/CandidateExperience/en/sites/CX_1/job/77"
ORACLE_API = (
    "abcd.fa.us2.oraclecloud.com/hcmRestApi/resources/latest/recruitingCEJobRequisitionDetails"
)
ORACLE_JOB = {
    "Title": TITLE,
    "PrimaryLocation": "Denver, CO",
    "ExternalDescriptionStr": INTRODUCTION_HTML,
    "ExternalQualificationsStr": LIST_HTML,
}
EIGHTFOLD_LINK = "https://fernhillfoods.eightfold.ai/careers?pid=5630000001"
EIGHTFOLD_API = "fernhillfoods.eightfold.ai/api/pcsx/position_details"
AMAZON_LINK = "https://www.amazon.jobs/en/jobs/301/pricing-manager"
AMAZON_API = "www.amazon.jobs/en/search.json"


def build_ashby_page(posting):
    data = {"organization": {"name": "Fernhill Foods"}, "posting": posting}
    return f"<script>window.__appData = {json.dumps(data)};</script>"


OPEN_CASES = {
    "greenhouse": (GREENHOUSE_LINK, {GREENHOUSE_API: GREENHOUSE_JOB}),
    "greenhouse embed": (
        "https://boards.greenhouse.io/embed/job_app?for=fernhillfoods&token=12",
        {GREENHOUSE_API: GREENHOUSE_JOB},
    ),
    "greenhouse on employer host": (
        "https://careers.meals.example/open?gh_jid=12",
        {
            "boards.greenhouse.io/embed/job_app": build_redirect(
                "/embed/job_app?for=fernhillfoods"
            ),
            GREENHOUSE_API: GREENHOUSE_JOB,
        },
    ),
    "greenhouse short link": (
        "https://grnh.se/abc",
        {"grnh.se/abc": build_redirect(GREENHOUSE_LINK), GREENHOUSE_API: GREENHOUSE_JOB},
    ),
    "lever": (
        f"https://{LEVER_PAGE}/apply",
        {f"api.lever.co/v0/postings/fernhillfoods/{JOB_UUID}": LEVER_JOB},
    ),
    "lever in the EU": (
        f"https://jobs.eu.lever.co/fernhillfoods/{JOB_UUID}",
        {f"api.eu.lever.co/v0/postings/fernhillfoods/{JOB_UUID}": LEVER_JOB},
    ),
    "lever unlisted": (
        f"https://{LEVER_PAGE}",
        {LEVER_PAGE: f"<h1>{TITLE}</h1><p>Denver, CO</p>{DESCRIPTION_HTML}"},
    ),
    "ashby page": (f"https://{ASHBY_PAGE}/application", {ASHBY_PAGE: build_ashby_page(ASHBY_JOB)}),
    "ashby listing": (f"https://{ASHBY_PAGE}", {ASHBY_API: {"jobs": [ASHBY_JOB]}}),
    "ashby on employer host": (
        f"https://meals.example/careers?ashby_jid={JOB_UUID}",
        {
            "meals.example/careers": '<script src="https://jobs.ashbyhq.com/fernhillfoods/embed">',
            ASHBY_PAGE: build_ashby_page(ASHBY_JOB),
        },
    ),
    "workday": (WORKDAY_LINK, {WORKDAY_API: WORKDAY_JOB}),
    "workday site": (
        "https://wd5.myworkdaysite.com/recruiting/fernhillfoods/Jobs/job/Denver/Pricing_R1",
        {f"wd5.myworkdaysite.com/{WORKDAY_PATH}": WORKDAY_JOB},
    ),
    "smartrecruiters": (SMARTRECRUITERS_LINK, {SMARTRECRUITERS_API: SMARTRECRUITERS_JOB}),
    "workable": (
        WORKABLE_LINK,
        {"apply.workable.com/api/v2/accounts/fernhill-foods-1/jobs/AB12": WORKABLE_JOB},
    ),
    "oracle": (ORACLE_LINK, {ORACLE_API: {"items": [ORACLE_JOB]}}),
    "eightfold": (
        EIGHTFOLD_LINK,
        {
            EIGHTFOLD_API: {
                "data": {
                    "name": TITLE,
                    "locations": ["Denver, CO"],
                    "jobDescription": DESCRIPTION_HTML,
                }
            }
        },
    ),
    "eightfold v2": (
        EIGHTFOLD_LINK,
        {
            EIGHTFOLD_API: httpx.Response(403, json={"message": "PCSX is not enabled"}),
            "fernhillfoods.eightfold.ai/api/apply/v2/jobs/5630000001": {
                "name": TITLE,
                "location": "Denver, CO",
                "job_description": DESCRIPTION_HTML,
            },
        },
    ),
}

CLOSED_CASES = {
    "greenhouse": (GREENHOUSE_LINK, {}),
    "greenhouse redirect to board": (
        GREENHOUSE_LINK,
        {
            "job-boards.greenhouse.io/fernhillfoods/jobs/12": build_redirect(
                "/fernhillfoods?error=true"
            ),
            "job-boards.greenhouse.io/fernhillfoods": f"<h1>{TITLE}</h1>{DESCRIPTION_HTML}",
        },
    ),
    "lever": (f"https://{LEVER_PAGE}", {}),
    "ashby": (f"https://{ASHBY_PAGE}", {ASHBY_PAGE: build_ashby_page(None)}),
    "workday": (WORKDAY_LINK, {WORKDAY_API: httpx.Response(403, json={"errorCode": "S22"})}),
    "smartrecruiters": (
        SMARTRECRUITERS_LINK,
        {SMARTRECRUITERS_API: {**SMARTRECRUITERS_JOB, "active": False}},
    ),
    "workable": (
        WORKABLE_LINK,
        {"apply.workable.com/api/v1/widget/accounts/fernhill-foods-1": {"jobs": []}},
    ),
    "oracle": (ORACLE_LINK, {ORACLE_API: {"items": []}}),
    "eightfold": (
        EIGHTFOLD_LINK,
        {EIGHTFOLD_API: httpx.Response(404, json={"error": {"message": "Position not found"}})},
    ),
    "amazon": (AMAZON_LINK, {AMAZON_API: {"jobs": [{"id_icims": "999"}]}}),
}


def list_requirement_texts(posting):
    return [requirement.text for requirement in extract_requirements(posting.description_text)]


@pytest.mark.parametrize(("link", "routes"), OPEN_CASES.values(), ids=OPEN_CASES)
def test_reads_open_posting(link, routes):
    posting = create_sites(routes).read_posting(link)

    assert (posting.title, posting.company, posting.location) == (
        TITLE,
        "Fernhill Foods",
        "Denver, CO",
    )
    assert list_requirement_texts(posting) == REQUIREMENTS


def test_reads_amazon_qualifications_without_legal_notice():
    job = {
        "id_icims": "301",
        "title": TITLE,
        "description": "Set prices for frozen meals.",
        "basic_qualifications": f"- {REQUIREMENTS[0]}",
        "preferred_qualifications": f"- {REQUIREMENTS[1]}<br/>An equal opportunity employer.",
    }

    posting = create_sites({AMAZON_API: {"jobs": [job]}}).read_posting(AMAZON_LINK)

    assert list_requirement_texts(posting) == REQUIREMENTS


@pytest.mark.parametrize(("link", "routes"), CLOSED_CASES.values(), ids=CLOSED_CASES)
def test_detects_closed_posting(link, routes):
    with pytest.raises(PostingClosedError):
        create_sites(routes).read_posting(link)


@pytest.mark.parametrize("status_code", [403, 429])
def test_workday_refusal_without_closed_code_is_blocked(status_code):
    response = httpx.Response(status_code, html="<title>Security Check</title>")

    with pytest.raises(SiteBlockedError):
        create_sites({WORKDAY_API: response}).read_posting(WORKDAY_LINK)


@pytest.mark.parametrize("body", [[], {"jobPostingInfo": {"title": 5}}, "<p>Maintenance</p>"])
def test_unexpected_response_is_unreadable(body):
    with pytest.raises(PostingUnreadableError):
        create_sites({WORKDAY_API: body}).read_posting(WORKDAY_LINK)


def test_board_list_names_employer_before_description():
    board = Board("Fernhill Group", "workday", "fernhillfoods.wd5/Campus")

    posting = create_sites({WORKDAY_API: WORKDAY_JOB}, [board]).read_posting(WORKDAY_LINK)

    assert posting.company == "Fernhill Group"
