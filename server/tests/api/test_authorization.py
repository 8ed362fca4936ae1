"""The cases come from openapi.json, so a new route is covered without a new test."""

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from proofline.accounts.authentication import issue_token
from tests.support.operations import (
    OPERATIONS,
    SIGNED_IN_OPERATIONS,
    SPECIFICATION,
    create_unknown_ids,
    list_string_fields,
    populate_account,
    send_request,
)

ID_PATTERN = "^[0-9a-f-]{36}$"
PATH_ID_CASES = [(item, name) for item in OPERATIONS for name in item.id_parameters]
BODY_ID_CASES = [
    (operation, path)
    for operation in OPERATIONS
    for path, schema in list_string_fields(operation.json_schema or {})
    if schema.get("pattern") == ID_PATTERN
]
ID_NAMES_BY_FIELD_PATH = {
    ("postingId",): "posting_id",
    ("jobId",): "job_id",
    ("educationId",): "education_id",
    ("jobs", 0, "id"): "job_id",
    ("jobs", 0, "facts", 0, "id"): "fact_id",
    ("education", 0, "id"): "education_id",
    ("education", 0, "facts", 0, "id"): "fact_id",
    ("additional", 0, "id"): "fact_id",
    ("otherLines", 0, "id"): "fact_id",
    ("deletedIds", 0): "fact_id",
    ("orderedIds", 0): "job_id",
}


@pytest.fixture
def foreign_ids(other_client):
    return populate_account(other_client)


@pytest.fixture(params=["missing", "expired", "revoked"])
def invalid_token(request, client, runtime):
    if request.param == "revoked":
        client.delete("/auth/session")
        return client.token
    if request.param == "expired":
        settings = runtime.settings.model_copy(update={"session_lifetime_days": -1})
        with runtime.sessions.begin() as session:
            return issue_token(session, settings, user_id=client.user_id)
    return None


def get_close_code(client, draft_id, message):
    with client.websocket_connect(f"/drafts/{draft_id}/progress") as socket:
        socket.send_json(message)
        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()
    return disconnect.value.code


def test_openapi_file_lists_every_route(app):
    assert app.openapi()["paths"] == SPECIFICATION["paths"]


def test_only_health_and_sign_in_routes_are_public():
    assert {item.path for item in OPERATIONS if item not in SIGNED_IN_OPERATIONS} == {
        "/health/live",
        "/health/ready",
        "/auth/code",
        "/auth/verify",
        "/auth/nonce",
        "/auth/platform",
    }


def test_every_other_route_refuses_an_invalid_token(app, invalid_token):
    headers = {"Authorization": f"Bearer {invalid_token}"} if invalid_token else {}
    client = TestClient(app, headers=headers)

    status_codes = {
        str(operation): send_request(client, operation, create_unknown_ids()).status_code
        for operation in SIGNED_IN_OPERATIONS
    }

    assert status_codes == dict.fromkeys(status_codes, 401)


@pytest.mark.parametrize(("operation", "name"), PATH_ID_CASES, ids=str)
def test_foreign_id_in_the_path_is_not_found(client, ids, foreign_ids, operation, name):
    refused = send_request(client, operation, ids | {name: foreign_ids[name]})
    refused_with_all_ids = send_request(client, operation, foreign_ids)
    control = send_request(client, operation, ids)

    assert (refused.status_code, refused_with_all_ids.status_code) == (404, 404)
    assert control.status_code in (200, 204, 409)


@pytest.mark.parametrize(("operation", "field_path"), BODY_ID_CASES, ids=str)
def test_foreign_id_in_the_body_is_not_found(client, ids, foreign_ids, operation, field_path):
    foreign_id = foreign_ids[ID_NAMES_BY_FIELD_PATH[field_path]]

    refused = send_request(client, operation, ids, field_path=field_path, field_value=foreign_id)
    control = send_request(client, operation, ids)

    assert (refused.status_code, control.status_code) == (404, 200)


def test_socket_refuses_an_invalid_token(client, ids, invalid_token):
    message = {"token": invalid_token} if invalid_token else {}

    assert get_close_code(client, ids["draft_id"], message) == 4401


def test_socket_does_not_find_a_foreign_draft(client, foreign_ids):
    assert get_close_code(client, foreign_ids["draft_id"], {"token": client.token}) == 4404
