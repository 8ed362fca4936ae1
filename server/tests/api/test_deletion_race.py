import itertools

import pytest

from proofline.accounts.authentication import get_current_user_id
from proofline.accounts.deletion import delete_user_data
from tests.support.accounts import sign_in_client
from tests.support.operations import SIGNED_IN_OPERATIONS, populate_account, send_request
from tests.support.statements import inject_fault

READS = [operation for operation in SIGNED_IN_OPERATIONS if operation.method == "GET"]


def test_write_authenticated_before_the_deletion_is_unauthorized(app, client, ids, monkeypatch):
    client.delete("/account")
    monkeypatch.setitem(app.dependency_overrides, get_current_user_id, lambda: client.user_id)
    exempt_ids = ("signOut", "exportWordDocument")

    status_codes = {
        str(operation): send_request(client, operation, ids).status_code
        for operation in SIGNED_IN_OPERATIONS
        if operation not in READS and str(operation) not in exempt_ids
    }

    assert status_codes == dict.fromkeys(status_codes, 401)


@pytest.mark.parametrize("operation", READS, ids=str)
def test_deletion_between_two_queries_of_a_read_is_no_server_error(app, runtime, operation):
    for statement_index in itertools.count(1):
        client = sign_in_client(app, f"student{statement_index}@example.com")
        ids = populate_account(client)

        def delete_account(_, user_id=client.user_id):
            delete_user_data(runtime, user_id=user_id)

        with inject_fault(runtime, statement_index, delete_account) as statements:
            response = send_request(client, operation, ids)

        assert response.status_code in (200, 401)
        if len(statements) <= statement_index:
            break
