"""Schemathesis calls the app in process, with the fake hiring sites, stores and model."""

import hypothesis
import pytest
import schemathesis

from tests.support.operations import OPERATIONS, SPECIFICATION

SCHEMA = schemathesis.openapi.from_dict(SPECIFICATION)
EXAMPLE_COUNT = 12
OPERATIONS_WITH_INPUT = [item for item in OPERATIONS if item.json_schema or item.id_parameters]


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
@pytest.mark.usefixtures("search_index")
def test_generated_requests_cause_no_server_error(app, client, ids, operation):
    create_strategy = SCHEMA[operation.path][operation.method].as_strategy
    modes = schemathesis.GenerationMode

    @hypothesis.seed(0)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=hypothesis.strategies.one_of(create_strategy(generation_mode=mode) for mode in modes)
    )
    def check_request(case):
        # A generated id ends at a 404, so each case is sent with existing ids as well.
        for path_parameters in (case.path_parameters, ids)[: 2 if operation.id_parameters else 1]:
            case.path_parameters = path_parameters
            response = case.call(app=app, headers={"Authorization": f"Bearer {client.token}"})
            assert response.status_code < 500, response.text

    check_request()
