import sys
from typing import Annotated, Literal

from pydantic import Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

RequiredText = Annotated[str, Field(min_length=1)]


class Settings(BaseSettings):
    """Configuration, read from environment variables of the same names in upper case."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: RequiredText
    database_pool_size: int = 20
    redis_url: RequiredText
    redis_key_prefix: str = "proofline:"

    secret_key: Annotated[SecretStr, Field(min_length=32)]
    session_lifetime_days: int = 90
    rate_limit_multiplier: Annotated[int, Field(ge=1)] = 1

    smtp_host: RequiredText
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: RequiredText

    # The iOS bundle id and the Android package name.
    app_identifier: str = "com.proofline.app"
    # A platform sign-in or store whose settings are incomplete answers HTTP 503.
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key_path: FilePath | None = None
    apple_app_id: int | None = None
    apple_root_certificate_path: FilePath | None = None
    google_web_client_id: str | None = None
    google_service_account_path: FilePath | None = None

    llm_base_url: Annotated[str, Field(pattern=r"^https?://")]
    llm_model: RequiredText
    llm_api_key: SecretStr | None = None
    llm_provider_name: RequiredText
    llm_response_format: Literal["json_schema", "json_object"] = "json_schema"
    llm_token_limit_parameter: Literal["max_completion_tokens", "max_tokens"] = (
        "max_completion_tokens"
    )
    llm_token_limit: int = 16_000
    llm_retry_delay_seconds: float = 1

    extra_boards_path: FilePath | None = None

    draft_cancel_window_seconds: float = 3
    draft_deadline_seconds: float = 180


def load_settings() -> Settings:
    """Exit with one line for each variable that is missing or invalid."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings in the environment or .env:", *lines]))
