import dataclasses

import pytest

from tests.support.fake_identity_server import FakeIdentityServer


@pytest.fixture
def identity_server():
    return FakeIdentityServer()


@pytest.fixture
def integrations(integrations, base_runtime, identity_server, tmp_path):
    providers = identity_server.create_providers(base_runtime.settings, tmp_path)
    return dataclasses.replace(integrations, identity_providers=providers)
