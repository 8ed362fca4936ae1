import dataclasses

import pytest

from proofline.searches.refresh import refresh_boards
from tests.support.searches import NORTHWIND, TIDEWATER, ScriptedHiringSites


@pytest.fixture
def sites():
    return ScriptedHiringSites()


@pytest.fixture
def integrations(base_runtime, sites):
    return dataclasses.replace(
        base_runtime.integrations, hiring_sites=sites, employer_boards=[NORTHWIND, TIDEWATER]
    )


@pytest.fixture
def index_postings(runtime, sites):
    def index(*postings):
        sites.listings[NORTHWIND] = postings
        refresh_boards(runtime)

    return index
