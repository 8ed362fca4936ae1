import pytest

from tests.support.drafts import generate_draft, prepare_account


@pytest.fixture
def fact_base(client):
    return prepare_account(client)


@pytest.fixture
def draft(client, fact_base):
    return generate_draft(client, url="https://careers.northwind.example/4821")


@pytest.fixture
def path(draft):
    return f"/applications/{draft['applicationId']}"
