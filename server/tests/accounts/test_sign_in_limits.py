import dataclasses

import pytest
from fastapi.testclient import TestClient

from proofline.accounts import rate_limits


def request_code(app, *, email, host="192.0.2.1"):
    return TestClient(app, client=(host, 50000)).post("/auth/code", json={"email": email})


def set_max_count(monkeypatch, limit_name, max_count):
    limit = dataclasses.replace(getattr(rate_limits, limit_name), max_count=max_count)
    monkeypatch.setattr(rate_limits, limit_name, limit)


def test_sixth_code_for_one_address_is_refused_from_any_client(app):
    for index in range(5):
        request_code(app, email="priya@example.com", host=f"192.0.2.{index}")

    response = request_code(app, email="PRIYA@example.com", host="198.51.100.1")

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_daily_limit_applies_to_an_address(app, monkeypatch):
    set_max_count(monkeypatch, "DAILY_CODES_PER_EMAIL", 1)
    request_code(app, email="priya@example.com")

    response = request_code(app, email="priya@example.com")

    assert int(response.headers["Retry-After"]) > 15 * 60


def test_seventy_students_share_one_client_address(app):
    responses = [request_code(app, email=f"student{index}@example.com") for index in range(70)]

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_code_limit_counts_per_network(app, monkeypatch, first_host, second_host, expected_status):
    set_max_count(monkeypatch, "CODES_PER_CLIENT", 1)
    request_code(app, email="first@example.com", host=first_host)

    response = request_code(app, email="second@example.com", host=second_host)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/auth/verify", "/auth/nonce", "/auth/platform"])
def test_sign_in_routes_are_limited_per_client(anonymous_client, monkeypatch, path):
    set_max_count(monkeypatch, "SIGN_INS_PER_CLIENT", 1)
    anonymous_client.post(path, json={})

    assert anonymous_client.post(path, json={}).status_code == 429
