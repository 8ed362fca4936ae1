import hashlib
from pathlib import Path

import httpx

from proofline.core.settings import Settings
from proofline.integrations.app_stores.apple import AppleAppStore
from proofline.integrations.app_stores.google import GooglePlayStore, ServiceAccount
from proofline.integrations.app_stores.models import AppStore, StoreName

_APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"


def _read_apple_root_certificate(path: Path) -> bytes:
    """Accept Apple's root only: whoever holds the key of another root could sign receipts."""
    certificate = path.read_bytes()
    if hashlib.sha256(certificate).hexdigest() != _APPLE_ROOT_CA_G3_SHA256:
        raise ValueError(f"APPLE_ROOT_CERTIFICATE_PATH={path} is not AppleRootCA-G3.cer.")
    return certificate


def create_app_stores(settings: Settings, http_client: httpx.Client) -> dict[StoreName, AppStore]:
    """Return the stores whose settings are complete."""
    stores: dict[StoreName, AppStore] = {}
    if settings.apple_app_id and settings.apple_root_certificate_path:
        stores["apple"] = AppleAppStore(
            root_certificate=_read_apple_root_certificate(settings.apple_root_certificate_path),
            bundle_id=settings.app_identifier,
            app_id=settings.apple_app_id,
            checks_revocation=True,
        )
    if settings.google_service_account_path:
        key_json = settings.google_service_account_path.read_text()
        stores["google"] = GooglePlayStore(
            http_client,
            package_name=settings.app_identifier,
            service_account=ServiceAccount.model_validate_json(key_json),
        )
    return stores
