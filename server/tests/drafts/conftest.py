import pytest

from proofline.models.applications import Application
from tests.support.drafts import build_change, generate_draft, prepare_account
from tests.support.scripted_model import RESUME


@pytest.fixture
def fact_base(client):
    return prepare_account(client)


@pytest.fixture
def draft(client, fact_base):
    return generate_draft(client)


@pytest.fixture
def flagged_draft(client, fact_base, fake_llm):
    """A draft whose first bullet says 20% where the fact says 18%."""
    fake_llm.set_fields(RESUME, changes=[build_change("F1", "Cut delivery time 20%")])
    return generate_draft(client)


@pytest.fixture
def set_stage(runtime):
    def update_stage(draft, stage):
        with runtime.sessions.begin() as session:
            session.get_one(Application, draft["applicationId"]).stage = stage

    return update_stage
