from datetime import timedelta

import pytest
from sqlalchemy import select, update

from proofline.accounts.tasks import delete_expired_credentials
from proofline.core.clock import get_current_time
from proofline.models.accounts import SignInCode
from tests.support.accounts import get_balance, sign_in_client
from tests.support.concurrency import run_concurrently

EMAIL = "priya@example.com"


@pytest.fixture
def request_code(anonymous_client, inbox):
    def request(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email}).raise_for_status()
        return inbox.get_latest_code().code

    return request


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def expire_codes(runtime):
    with runtime.sessions.begin() as session:
        session.execute(update(SignInCode).values(expires_at=get_current_time()))


def get_stored_codes(runtime):
    with runtime.sessions() as session:
        return session.scalars(select(SignInCode)).all()


def test_first_sign_in_creates_account_with_free_allowances(request_code, verify_code):
    account = verify_code(request_code()).json()["account"]

    assert account["credits"] == 2
    assert account["freeSearchesLeft"] == 5
    assert account["isOnboarded"] is False


def test_issued_token_authorizes_requests(anonymous_client, request_code, verify_code):
    token = verify_code(request_code()).json()["token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_case_and_spaces_reach_the_same_account(client, request_code, verify_code):
    code = request_code("  Maya@Example.COM ")

    account = verify_code(code, "MAYA@example.com\u00a0").json()["account"]

    assert (account["id"], account["credits"]) == (client.user_id, 2)


def test_responses_do_not_reveal_whether_an_account_exists(client, anonymous_client, verify_code):
    def collect_responses(email):
        responses = [
            verify_code("000000", email),
            anonymous_client.post("/auth/code", json={"email": email}),
        ]
        return [(response.status_code, response.content) for response in responses]

    assert collect_responses("maya@example.com") == collect_responses("unknown@example.com")


@pytest.mark.parametrize("email", ["", "priya", "priya@", "a@example.com\r\nBcc: b@example.com"])
def test_invalid_address_is_refused(anonymous_client, email):
    assert anonymous_client.post("/auth/code", json={"email": email}).status_code == 422


def test_wrong_code_leaves_the_right_code_usable(request_code, verify_code):
    code = request_code()

    assert verify_code(build_wrong_code(code)).json()["code"] == "wrong_code"
    assert verify_code(code).status_code == 200


def test_fifth_wrong_attempt_locks_the_code(request_code, verify_code):
    code = request_code()

    failures = [verify_code(build_wrong_code(code)).json()["code"] for _ in range(5)]

    assert failures == ["wrong_code"] * 4 + ["too_many_attempts"]
    assert verify_code(code).json()["code"] == "too_many_attempts"


def test_concurrent_guesses_share_the_attempt_limit(runtime, request_code, verify_code):
    wrong_code = build_wrong_code(request_code())

    run_concurrently(lambda _: verify_code(wrong_code), 12)

    assert get_stored_codes(runtime)[0].attempt_count == 5


def test_code_works_once_under_concurrency(request_code, verify_code):
    code = request_code()

    statuses = run_concurrently(lambda _: verify_code(code).status_code, 8)

    assert sorted(statuses) == [200] + [422] * 7


def test_code_lasts_ten_minutes(runtime, request_code):
    start_time = get_current_time()
    request_code()

    issued_at = get_stored_codes(runtime)[0].expires_at - timedelta(minutes=10)

    assert start_time <= issued_at <= get_current_time()


def test_expired_code_is_refused(runtime, request_code, verify_code):
    code = request_code()
    expire_codes(runtime)

    assert verify_code(code).json()["code"] == "code_expired"


def test_new_code_resets_the_attempt_count(request_code, verify_code):
    wrong_code = build_wrong_code(request_code())
    for _ in range(5):
        verify_code(wrong_code)

    assert verify_code(request_code()).status_code == 200


def test_code_is_stored_as_a_hash(runtime, request_code):
    code = request_code()

    assert code not in get_stored_codes(runtime)[0].code_hash


def test_cleanup_deletes_only_expired_codes(runtime, request_code):
    request_code("expired@example.com")
    expire_codes(runtime)
    request_code()

    delete_expired_credentials(runtime)

    assert [row.email for row in get_stored_codes(runtime)] == [EMAIL]


def test_concurrent_first_sign_ins_create_one_account(app):
    clients = run_concurrently(lambda _: sign_in_client(app, EMAIL), 12)

    assert len({client.user_id for client in clients}) == 1
    assert get_balance(clients[0]) == 2
