from fastapi.testclient import TestClient

from proofline.accounts.authentication import issue_token
from proofline.accounts.service import get_or_create_user


def sign_in_client(app, email):
    runtime = app.state.runtime
    with runtime.sessions.begin() as session:
        user = get_or_create_user(session, email=email)
        token = issue_token(session, runtime.settings, user_id=user.id)
    client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
    client.user_id = user.id
    client.token = token
    return client


def get_balance(client):
    return client.get("/credits").json()["balance"]
