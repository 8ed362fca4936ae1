import json

import httpx
import pytest

from proofline.integrations.hiring_sites import Board, BoardUnavailableError, load_employer_boards
from proofline.integrations.hiring_sites.providers import PROVIDERS, common
from tests.support.hiring_sites import DESCRIPTION_HTML, create_sites

WORKDAY_BOARD = Board("Fernhill", "workday", "fernhill.wd5/Jobs")
WORKDAY_API = "fernhill.wd5.myworkdayjobs.com/wday/cxs/fernhill/Jobs"
GREENHOUSE_BOARD = Board("Fernhill", "greenhouse", "fernhill")
GREENHOUSE_API = "boards-api.greenhouse.io/v1/boards/fernhill/jobs"
ASHBY_STATE = {
    "jobBoard": {"jobPostings": [{"id": "7", "title": "Buyer", "locationName": "Denver"}]}
}

LISTINGS = {
    "greenhouse": (
        "fernhill",
        GREENHOUSE_API,
        {
            "jobs": [
                {
                    "id": 7,
                    "title": "Buyer",
                    "location": {"name": "Denver"},
                    "absolute_url": "https://f.example/7",
                }
            ]
        },
    ),
    "lever": (
        "fernhill",
        "api.lever.co/v0/postings/fernhill",
        [
            {
                "id": "7",
                "text": "Buyer",
                "categories": {"location": "Denver"},
                "hostedUrl": "https://f.example/7",
            }
        ],
    ),
    "ashby": (
        "fernhill",
        "jobs.ashbyhq.com/fernhill",
        f"<script>window.__appData = {json.dumps(ASHBY_STATE)}</script>",
    ),
    "smartrecruiters": (
        "Fernhill",
        "api.smartrecruiters.com/v1/companies/Fernhill/postings",
        {"content": [{"id": "7", "name": "Buyer", "location": {"city": "Denver"}}]},
    ),
    "workable": (
        "fernhill",
        "apply.workable.com/api/v1/widget/accounts/fernhill",
        {"jobs": [{"shortcode": "7", "title": "Buyer", "city": "Denver"}]},
    ),
    "oracle": (
        "f.example/CX_1",
        "f.example/hcmRestApi/resources/latest/recruitingCEJobRequisitions",
        {
            "items": [
                {"requisitionList": [{"Id": "7", "Title": "Buyer", "PrimaryLocation": "Denver"}]}
            ]
        },
    ),
    "eightfold": (
        "f.example/f.example",
        "f.example/api/pcsx/search",
        {"data": {"positions": [{"id": 7, "name": "Buyer", "locations": ["Denver"]}]}},
    ),
    "amazon": (
        "USA",
        "www.amazon.jobs/en/search.json",
        {
            "jobs": [
                {
                    "id_icims": "7",
                    "title": "Buyer",
                    "normalized_location": "Denver",
                    "job_path": "/en/jobs/7",
                }
            ]
        },
    ),
}


def build_workday_job(number, locations_text="Denver, CO"):
    return {
        "title": "Buyer",
        "externalPath": f"/job/New-York/Buyer_R{number}",
        "locationsText": locations_text,
    }


def serve_workday_pages(jobs_by_query):
    def handle_request(request):
        body = json.loads(request.content)
        jobs = jobs_by_query.get(body["searchText"], [])
        return {"jobPostings": jobs[body["offset"] : body["offset"] + body["limit"]]}

    return handle_request


def list_multi_location_job(detail):
    routes = {
        f"{WORKDAY_API}/jobs": serve_workday_pages({"": [build_workday_job(1, "2 Locations")]}),
        f"{WORKDAY_API}/job/New-York/Buyer_R1": detail,
    }
    return [posting.locations for posting in create_sites(routes).list_postings(WORKDAY_BOARD)]


@pytest.mark.parametrize("provider", LISTINGS)
def test_lists_board(provider):
    board_id, endpoint, body = LISTINGS[provider]

    [posting] = create_sites({endpoint: body}).list_postings(Board("Fernhill", provider, board_id))

    assert (posting.external_id, posting.title, posting.locations) == ("7", "Buyer", ("Denver",))


def test_reads_every_page():
    pages = serve_workday_pages({"": [build_workday_job(number) for number in range(45)]})

    assert len(create_sites({f"{WORKDAY_API}/jobs": pages}).list_postings(WORKDAY_BOARD)) == 45


def test_searches_for_mba_roles_when_board_exceeds_bound(monkeypatch):
    monkeypatch.setattr(common, "MAX_POSTINGS_PER_QUERY", 20)
    jobs = [build_workday_job(number) for number in range(50)]
    pages = serve_workday_pages({"": jobs, "MBA": jobs[-1:]})

    postings = create_sites({f"{WORKDAY_API}/jobs": pages}).list_postings(WORKDAY_BOARD)

    assert (len(postings), postings[-1].external_id) == (21, "Buyer_R49")


def test_location_count_is_resolved_from_detail():
    job = {
        "location": "New York, NY",
        "additionalLocations": ["Boston, MA"],
        "jobDescription": DESCRIPTION_HTML,
    }

    assert list_multi_location_job({"jobPostingInfo": job}) == [("New York, NY", "Boston, MA")]


def test_location_count_falls_back_to_path_when_detail_is_blocked():
    assert list_multi_location_job(httpx.Response(429)) == [("New York",)]


def test_posting_whose_detail_is_closed_is_not_listed():
    assert list_multi_location_job(httpx.Response(403, json={"errorCode": "S22"})) == []


@pytest.mark.parametrize("body", [httpx.Response(404), httpx.Response(429), "<p>Down</p>", {}])
def test_failed_listing_raises_board_unavailable(body):
    with pytest.raises(BoardUnavailableError):
        create_sites({GREENHOUSE_API: body}).list_postings(GREENHOUSE_BOARD)


def test_listing_may_exceed_posting_size_limit():
    body = {"jobs": [], "padding": "x" * 6_000_000}

    assert create_sites({GREENHOUSE_API: body}).list_postings(GREENHOUSE_BOARD) == []


def test_listing_waits_for_retry_after(monkeypatch):
    delays = []
    monkeypatch.setattr("time.sleep", delays.append)
    responses = iter([httpx.Response(429, headers={"Retry-After": "30"}), {"jobs": []}])

    create_sites({GREENHOUSE_API: lambda request: next(responses)}).list_postings(GREENHOUSE_BOARD)

    assert 0 < delays[-1] <= 30


def test_every_shipped_board_has_an_adapter():
    assert {board.provider for board in load_employer_boards()} <= set(PROVIDERS)


def test_operator_file_extends_shipped_boards(tmp_path):
    path = tmp_path / "boards.csv"
    path.write_text("company,provider,board_id\r\nFernhill, greenhouse ,fernhill\r\n", "utf-8-sig")

    assert load_employer_boards(path) == [*load_employer_boards(), GREENHOUSE_BOARD]
