import os
from typing import Any

from dotenv import dotenv_values

from proofline.core.settings import Settings

_DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/proofline_dev"
_DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
_DEFAULT_API_PORT = 8000
FAKE_MODEL_PATH = "/dev/model"


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", _DEFAULT_API_PORT))


def get_fake_model_url() -> str:
    return f"http://127.0.0.1:{get_api_port()}{FAKE_MODEL_PATH}"


def create_dev_settings(**overrides: Any) -> Settings:  # noqa: ANN401
    """Return development defaults, below `.env`, the environment and `overrides`."""
    defaults: dict[str, Any] = {
        "database_url": _DEFAULT_DATABASE_URL,
        "redis_url": _DEFAULT_REDIS_URL,
        "redis_key_prefix": "proofline_dev:",
        "secret_key": "development-only-secret-key-0123456789",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "mail_sender": "Proofline <codes@proofline.example>",
        "llm_base_url": get_fake_model_url(),
        "llm_model": "local-rules",
        "llm_provider_name": "the development model",
    }
    environment = {**dotenv_values(".env"), **os.environ}
    unset_defaults = {
        name: value for name, value in defaults.items() if not environment.get(name.upper())
    }
    return Settings(**{**unset_defaults, **overrides})
