import dataclasses


def test_update_keeps_omitted_fields(client):
    client.patch("/account", json={"school": "Lakeshore", "targetCities": ["Chicago"]})
    client.patch("/account", json={"appearance": "dark"})

    account = client.get("/account").json()

    assert account["school"] == "Lakeshore"
    assert account["targetCities"] == ["Chicago"]
    assert account["appearance"] == "dark"


def test_update_ignores_server_owned_fields(client):
    account = client.patch("/account", json={"credits": 99, "freeSearchesLeft": 99}).json()

    assert (account["credits"], account["freeSearchesLeft"]) == (2, 5)


def test_onboarding_needs_a_confirmed_job(client):
    assert client.patch("/account", json={"isOnboarded": True}).json()["code"] == "no_confirmed_job"


def test_consent_can_be_withdrawn(client):
    assert client.patch("/account", json={"hasModelConsent": True}).json()["hasModelConsent"]
    assert not client.patch("/account", json={"hasModelConsent": False}).json()["hasModelConsent"]


def test_consent_does_not_cover_another_provider(app, runtime, client):
    client.patch("/account", json={"hasModelConsent": True})
    settings = runtime.settings.model_copy(update={"llm_provider_name": "Another provider"})
    app.state.runtime = dataclasses.replace(runtime, settings=settings)

    assert client.get("/account").json()["hasModelConsent"] is False
