import dataclasses
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from proofline.core.clock import get_current_time
from proofline.integrations.hiring_sites import BoardUnavailableError
from proofline.models.searches import IndexedBoard, IndexedPosting
from proofline.searches.command import run_refresh_command
from proofline.searches.refresh import MAX_LISTING_AGE, REFRESH_INTERVAL, refresh_boards
from proofline.searches.tasks import refresh_search_index
from tests.support.searches import (
    NORTHWIND,
    TIDEWATER,
    build_listed_posting,
    post_search,
    search_titles,
)

BLOCKED = BoardUnavailableError("HTTP 429")


def age_board(runtime, board, age):
    time = get_current_time() - age - timedelta(minutes=1)
    with runtime.sessions.begin() as session:
        statement = update(IndexedBoard).filter_by(company=board.company)
        session.execute(statement.values(read_at=time, attempted_at=time))


def list_posting_ids(runtime):
    with runtime.sessions() as session:
        return session.scalars(select(IndexedPosting.id)).all()


def test_closed_posting_leaves_the_index(client, index_postings):
    open_posting = build_listed_posting()
    index_postings(open_posting, build_listed_posting("Senior Product Manager"))

    index_postings(open_posting)

    assert search_titles(client) == ["Product Manager"]


def test_renamed_posting_is_indexed_again(client, index_postings):
    posting = build_listed_posting("Buyer")
    index_postings(posting)

    index_postings(dataclasses.replace(posting, title="Product Lead"))

    assert search_titles(client) == ["Product Lead"]


def test_unchanged_posting_is_not_rewritten(runtime, index_postings):
    posting = build_listed_posting()
    index_postings(posting)
    expected = list_posting_ids(runtime)

    index_postings(posting)

    assert list_posting_ids(runtime) == expected


def test_overlong_title_is_truncated(client, index_postings):
    index_postings(build_listed_posting(f"Product Manager {'x' * 500}"))

    assert len(search_titles(client)[0]) == 200


@pytest.mark.parametrize(
    "listing",
    [[dataclasses.replace(build_listed_posting(), url="link")], [build_listed_posting("\ud83d")]],
)
def test_malformed_posting_does_not_hide_the_rest_of_its_board(client, index_postings, listing):
    index_postings(*listing, build_listed_posting("Product Lead"))

    assert search_titles(client) == ["Product Lead"]


@pytest.mark.parametrize("error", [BLOCKED, RuntimeError()])
def test_failing_board_does_not_stop_the_others(client, runtime, sites, error):
    sites.listings = {NORTHWIND: error, TIDEWATER: [build_listed_posting()]}

    refresh_boards(runtime)

    search = post_search(client).json()
    assert (search["employerCount"], len(search["results"])) == (1, 1)


@pytest.mark.parametrize(
    ("age", "expected"), [(REFRESH_INTERVAL, ["Product Manager"]), (MAX_LISTING_AGE, [])]
)
def test_failing_board_keeps_its_postings_for_a_limited_time(
    client, runtime, sites, index_postings, age, expected
):
    index_postings(build_listed_posting())
    age_board(runtime, NORTHWIND, age)
    sites.listings[NORTHWIND] = BLOCKED

    refresh_boards(runtime)

    assert search_titles(client) == expected


def test_removed_board_leaves_the_index(client, runtime, index_postings):
    index_postings(build_listed_posting())
    runtime.integrations.employer_boards.remove(NORTHWIND)

    refresh_boards(runtime)

    assert search_titles(client) == []


def test_periodic_task_reads_only_the_boards_that_are_due(runtime, sites):
    refresh_boards(runtime)
    age_board(runtime, TIDEWATER, REFRESH_INTERVAL)
    sites.read_boards.clear()

    refresh_search_index(runtime)

    assert sites.read_boards == [TIDEWATER]


def test_command_reports_each_failed_board(runtime, sites, capsys):
    sites.listings = {NORTHWIND: BLOCKED, TIDEWATER: [build_listed_posting()]}

    run_refresh_command(runtime)

    assert "Failed: Northwind: HTTP 429\nRead 1 of 2 boards: 1 postings." in capsys.readouterr().out


def test_command_fails_when_no_board_can_be_read(runtime, sites):
    sites.listings = {NORTHWIND: BLOCKED, TIDEWATER: BLOCKED}

    assert run_refresh_command(runtime) == 1


def test_every_fictional_board_can_be_indexed(runtime, base_runtime):
    outcomes = refresh_boards(dataclasses.replace(runtime, integrations=base_runtime.integrations))

    assert len(outcomes) == len(base_runtime.integrations.employer_boards)
    assert all(outcome.posting_count for outcome in outcomes)
