import json
from html import escape

import httpx
import pytest

from proofline.analysis.postings.requirements import extract_requirements
from proofline.integrations.hiring_sites import (
    PostingClosedError,
    PostingUnreadableError,
    SiteBlockedError,
)
from tests.support.hiring_sites import DESCRIPTION_HTML, REQUIREMENTS, build_redirect, create_sites

PAGE = "careers.fernhillfoods.example/jobs/12"
JOB_POSTING = {
    "@type": "JobPosting",
    "title": "Pricing Manager",
    "hiringOrganization": {"name": "Fernhill Foods"},
    "jobLocation": [
        {
            "address": {
                "addressLocality": "Denver",
                "addressRegion": "CO",
                "addressCountry": "UNAVAILABLE",
            }
        }
    ],
    "description": DESCRIPTION_HTML,
}
STATE = {
    "page": {
        "job": {
            "title": "Pricing Manager",
            "location": "Denver, CO",
            "description": DESCRIPTION_HTML,
        }
    }
}
PLAIN_PAGE = f"<h1>Pricing Manager</h1><p>Location: Denver, CO</p>{DESCRIPTION_HTML}"
FILLED_NOTICE = "<h2>Sorry, this position has been filled.</h2>"


def build_json_ld(data):
    return f'<script type="application/ld+json">{json.dumps(data)}</script>'


def read_page(page, routes=None):
    return create_sites({PAGE: page, **(routes or {})}).read_posting(f"https://{PAGE}")


POSTING_PAGES = {
    "json-ld": build_json_ld(JOB_POSTING),
    "json-ld graph": build_json_ld({"@graph": [{"@type": "WebSite"}, JOB_POSTING]}),
    "json-ld after invalid script": '<script type="application/ld+json">{</script>'
    + build_json_ld([JOB_POSTING]),
    "json-ld in cdata": '<script type="application/ld+json">//<![CDATA[\n'
    f"{json.dumps(JOB_POSTING)};\n//]]></script>",
    "json-ld escaped": build_json_ld({**JOB_POSTING, "description": escape(DESCRIPTION_HTML)}),
    "json-ld summary": build_json_ld({**JOB_POSTING, "description": "Join us."}) + PLAIN_PAGE,
    "microdata": f"""<div itemtype="http://schema.org/JobPosting">
        <meta itemprop="streetAddress" content="Denver, CO">
        <meta itemprop="hiringOrganization" content="Fernhill Foods">
        <h1 itemprop="title">Pricing Manager</h1>
        <span itemprop="description">{DESCRIPTION_HTML}</span></div>""",
    "state with notice": f"<script>app.data = {json.dumps(STATE)};</script>{FILLED_NOTICE}",
    "state in string": f"<script>data = JSON.parse({json.dumps(json.dumps(STATE))})</script>",
    "plain": PLAIN_PAGE,
    "plain with navigation": f"""<nav><ul><li>Experience Fernhill</li></ul></nav><h1>Careers</h1>
        <h2>Pricing Manager</h2><p>Denver, CO</p>{DESCRIPTION_HTML}
        <h3>Similar jobs</h3><ul><li>Experience Designer</li><li>MBA Intern</li></ul>""",
    "plain with closing condition": f"{PLAIN_PAGE}<p>Open until the position has been filled.</p>",
    "linkedin": f"""<a>Sign in to see who works here</a><input type="password">
        <h1 class="top-card-layout__title">Pricing Manager</h1>
        <a class="topcard__org-name-link">Fernhill Foods</a>
        <span class="topcard__flavor--bullet">Denver, CO</span>
        <div class="show-more-less-html__markup">{DESCRIPTION_HTML}</div>""",
}


@pytest.mark.parametrize("page", POSTING_PAGES.values(), ids=POSTING_PAGES)
def test_reads_posting_page(page):
    posting = read_page(page)

    assert (posting.title, posting.company, posting.location) == (
        "Pricing Manager",
        "Fernhill Foods",
        "Denver, CO",
    )
    assert [item.text for item in extract_requirements(posting.description_text)] == REQUIREMENTS


def test_icims_link_requests_frame_content():
    def serve_frame(request):
        return build_json_ld(JOB_POSTING) if request.url.params.get("in_iframe") else "<iframe>"

    sites = create_sites({"careers-fernhill.icims.com/jobs/12/job": serve_frame})

    assert (
        sites.read_posting("https://careers-fernhill.icims.com/jobs/12/job").location
        == "Denver, CO"
    )


@pytest.mark.parametrize(
    "page",
    [
        httpx.Response(403),
        httpx.Response(429),
        httpx.Response(999),
        httpx.Response(503, headers={"cf-mitigated": "challenge"}),
        "",
        "<title>Just a moment...</title>",
        '<form><input type="password"></form>',
        build_redirect("/authwall"),
    ],
)
def test_detects_blocked_page(page):
    with pytest.raises(SiteBlockedError):
        read_page(page, {"careers.fernhillfoods.example/authwall": "<p>Welcome</p>"})


def test_handshake_link_is_blocked_without_request():
    with pytest.raises(SiteBlockedError):
        create_sites({}).read_posting("https://lakeshore.joinhandshake.com/stu/jobs/12")


@pytest.mark.parametrize(
    "page",
    [
        httpx.Response(404),
        httpx.Response(410),
        FILLED_NOTICE,
        build_json_ld(JOB_POSTING) + FILLED_NOTICE,
        f"<p>No longer accepting applications</p>{PLAIN_PAGE}",
        build_redirect("/jobs"),
    ],
)
def test_detects_closed_page(page):
    with pytest.raises(PostingClosedError):
        read_page(page, {"careers.fernhillfoods.example/jobs": "<h1>Open roles</h1>"})


@pytest.mark.parametrize(
    "page",
    [
        httpx.Response(500),
        httpx.Response(200, content=b"%PDF-1.7\x00\xff\xfe"),
        '<div id="root"></div><script src="/app.js"></script>',
        "<h1>Our story</h1><p>We have 20 years of experience in frozen meals.</p>",
        build_json_ld({**JOB_POSTING, "description": ""}),
        pytest.param("<p>x</p>" * 40_000, id="too many tags"),
    ],
)
def test_detects_unreadable_page(page):
    with pytest.raises(PostingUnreadableError):
        read_page(page)


def test_linkedin_list_link_reads_the_selected_job():
    sites = create_sites({"www.linkedin.com/jobs/view/412": build_json_ld(JOB_POSTING)})

    posting = sites.read_posting("https://www.linkedin.com/jobs/search/?currentJobId=412")

    assert posting.title == "Pricing Manager"
