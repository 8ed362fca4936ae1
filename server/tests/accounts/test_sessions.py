from datetime import timedelta

import pytest
from jose import jwt
from sqlalchemy import select, update

from proofline.accounts.tasks import delete_expired_credentials
from proofline.core.clock import get_current_time
from proofline.models.accounts import AuthSession
from tests.support.accounts import sign_in_client


def get_account_status(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_missing_or_malformed_token_is_refused(anonymous_client, headers):
    assert anonymous_client.get("/account", headers=headers).json()["code"] == "unauthorized"


def test_token_signed_with_another_key_is_refused(client):
    token = jwt.encode(jwt.get_unverified_claims(client.token), "another-key" * 4)

    assert get_account_status(client, token) == 401


def test_expired_token_is_refused(runtime, client):
    claims = {**jwt.get_unverified_claims(client.token), "exp": 1}
    token = jwt.encode(claims, runtime.settings.secret_key.get_secret_value())

    assert get_account_status(client, token) == 401


def test_sign_out_revokes_only_this_device(app, client):
    second_device = sign_in_client(app, "maya@example.com")

    client.delete("/auth/session")

    assert client.get("/account").status_code == 401
    assert second_device.get("/account").status_code == 200


def test_cleanup_deletes_only_expired_sessions(runtime, client, other_client):
    created_at = get_current_time() - timedelta(days=runtime.settings.session_lifetime_days)
    with runtime.sessions.begin() as session:
        session.execute(
            update(AuthSession).filter_by(user_id=client.user_id).values(created_at=created_at)
        )

    delete_expired_credentials(runtime)

    with runtime.sessions() as session:
        assert session.scalars(select(AuthSession.user_id)).all() == [other_client.user_id]
