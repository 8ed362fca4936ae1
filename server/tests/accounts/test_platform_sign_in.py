import pytest
from jose import jwt
from sqlalchemy import select

from proofline.integrations.identity import id_tokens
from proofline.integrations.identity.providers import create_identity_providers
from proofline.models.accounts import Identity
from tests.support.concurrency import run_concurrently
from tests.support.fake_identity_server import REFRESH_TOKEN, build_sign_in, sign_in_with_platform
from tests.support.platform_keys import generate_rsa_key

INVALID_TOKEN_OVERRIDES = {
    "other signing key": {"key": generate_rsa_key()},
    "unknown key id": {"key_id": "key-9"},
    "other issuer": {"iss": "https://issuer.example"},
    "other audience": {"aud": "com.example.other"},
    "expired": {"exp": 1},
    "no issuer": {"iss": None},
    "no audience": {"aud": None},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
}


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_first_sign_in_creates_an_account(anonymous_client, provider):
    response = sign_in_with_platform(anonymous_client, provider, email="Priya@gmail.com")

    account = response.json()["account"]
    assert (account["email"], account["credits"]) == ("priya@gmail.com", 2)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [("apple", {}), ("apple", {"email_verified": "true"}), ("google", {"hd": "example.com"})],
)
def test_authoritative_address_links_the_existing_account(client, provider, claims):
    response = sign_in_with_platform(client, provider, **claims)

    assert response.json()["account"]["id"] == client.user_id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
        ("google", {}),
        ("google", {"hd": "example.com", "email_verified": False}),
    ],
)
def test_other_address_needs_the_email_code(client, provider, claims):
    assert sign_in_with_platform(client, provider, **claims).json()["code"] == "email_unverified"


@pytest.mark.parametrize("later_email", [None, "changed@example.com"])
def test_subject_identifies_a_returning_user(anonymous_client, later_email):
    first_account = sign_in_with_platform(anonymous_client).json()["account"]

    response = sign_in_with_platform(anonymous_client, email=later_email)

    assert response.json()["account"] == first_account


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize("case_name", INVALID_TOKEN_OVERRIDES)
def test_invalid_token_is_refused(anonymous_client, provider, case_name):
    overrides = INVALID_TOKEN_OVERRIDES[case_name]

    response = sign_in_with_platform(anonymous_client, provider, **overrides)

    assert response.json()["code"] == "invalid_id_token"


def test_token_with_symmetric_signature_is_refused(anonymous_client):
    body = build_sign_in(anonymous_client)
    claims = jwt.get_unverified_claims(body["idToken"])
    body["idToken"] = jwt.encode(claims, "secret", algorithm="HS256", headers={"kid": "key-1"})

    assert anonymous_client.post("/auth/platform", json=body).json()["code"] == "invalid_id_token"


def test_malformed_token_is_refused(anonymous_client):
    body = {**build_sign_in(anonymous_client), "idToken": '{"subject": "é"}'}

    assert anonymous_client.post("/auth/platform", json=body).json()["code"] == "invalid_id_token"


@pytest.mark.parametrize("nonce_claim", [None, "another-digest"])
def test_apple_token_must_carry_the_nonce(anonymous_client, nonce_claim):
    response = sign_in_with_platform(anonymous_client, nonce=nonce_claim)

    assert response.json()["code"] == "invalid_id_token"


def test_nonce_works_once(anonymous_client):
    body = build_sign_in(anonymous_client)
    anonymous_client.post("/auth/platform", json=body).raise_for_status()

    assert anonymous_client.post("/auth/platform", json=body).json()["code"] == "invalid_id_token"


def test_concurrent_first_sign_ins_share_one_account(anonymous_client):
    bodies = [build_sign_in(anonymous_client) for _ in range(8)]

    sessions = run_concurrently(
        lambda index: anonymous_client.post("/auth/platform", json=bodies[index]).json(), 8
    )

    assert len({session["account"]["id"] for session in sessions}) == 1
    assert {session["account"]["credits"] for session in sessions} == {2}


def test_keys_are_not_refetched_for_every_token(anonymous_client, identity_server):
    sign_in_with_platform(anonymous_client)
    sign_in_with_platform(anonymous_client)
    sign_in_with_platform(anonymous_client, key_id="key-9")

    assert identity_server.jwks_request_count == 1


def test_rotated_key_is_fetched(anonymous_client, identity_server, monkeypatch):
    monkeypatch.setattr(id_tokens, "MIN_REFETCH_INTERVAL_SECONDS", 0)
    sign_in_with_platform(anonymous_client)
    identity_server.key_id = "key-2"

    assert sign_in_with_platform(anonymous_client, key_id="key-2").status_code == 200


def test_key_outage_answers_503(anonymous_client, identity_server):
    identity_server.failing_paths.add("/auth/keys")

    assert sign_in_with_platform(anonymous_client).status_code == 503


def test_failed_code_exchange_does_not_block_sign_in(anonymous_client, identity_server):
    identity_server.failing_paths.add("/auth/token")

    assert sign_in_with_platform(anonymous_client).status_code == 200


def test_refresh_token_is_stored_encrypted(runtime, anonymous_client):
    sign_in_with_platform(anonymous_client)

    with runtime.sessions() as session:
        assert REFRESH_TOKEN not in session.scalar(select(Identity.encrypted_refresh_token))


def test_default_settings_enable_no_provider(runtime):
    assert create_identity_providers(runtime.settings, http_client=None) == {}


def test_unconfigured_provider_answers_503(anonymous_client, integrations):
    del integrations.identity_providers["apple"]

    response = sign_in_with_platform(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "sign_in_unavailable")
