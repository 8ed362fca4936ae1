import httpx

from proofline.core.settings import Settings
from proofline.integrations.identity.apple import AppleCredentials, AppleIdentityProvider
from proofline.integrations.identity.google import GoogleIdentityProvider
from proofline.integrations.identity.models import IdentityProvider, ProviderName


def create_identity_providers(
    settings: Settings, http_client: httpx.Client
) -> dict[ProviderName, IdentityProvider]:
    """Return the providers whose settings are complete."""
    providers: dict[ProviderName, IdentityProvider] = {}
    if settings.apple_team_id and settings.apple_key_id and settings.apple_private_key_path:
        credentials = AppleCredentials(
            bundle_id=settings.app_identifier,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=settings.apple_private_key_path.read_text(),
        )
        providers["apple"] = AppleIdentityProvider(http_client, credentials)
    if settings.google_web_client_id:
        providers["google"] = GoogleIdentityProvider(
            http_client, web_client_id=settings.google_web_client_id
        )
    return providers
