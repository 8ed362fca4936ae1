import pytest

from proofline.searches.refresh import refresh_boards
from tests.support.operations import populate_account


@pytest.fixture
def ids(client):
    return populate_account(client)


@pytest.fixture
def search_index(runtime):
    refresh_boards(runtime)
