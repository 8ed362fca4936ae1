from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from proofline.core.schemas import ApiModel, Name, OptionalName
from proofline.integrations.identity.models import ProviderName
from proofline.models.accounts import Appearance

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Credential = Annotated[str, Field(min_length=1, max_length=8192)]
Targets = Annotated[list[Name], Field(max_length=10)]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class NonceResponse(ApiModel):
    nonce: str


class PlatformSignIn(ApiModel):
    provider: ProviderName
    id_token: Credential
    nonce: Credential
    authorization_code: Credential | None = None


class AccountResponse(ApiModel):
    id: str
    email: str
    full_name: str
    school: str
    target_titles: list[str]
    target_cities: list[str]
    credits: int
    free_searches_left: int
    paid_searches_left: int
    appearance: Appearance
    is_onboarded: bool
    model_provider: str
    has_model_consent: bool
    account_token: str


class AccountUpdate(ApiModel):
    """Omitted fields keep their values."""

    school: OptionalName | None = None
    target_titles: Targets | None = None
    target_cities: Targets | None = None
    appearance: Appearance | None = None
    is_onboarded: bool | None = None
    has_model_consent: bool | None = None


class SessionResponse(ApiModel):
    token: str
    account: AccountResponse


class DeletionResponse(ApiModel):
    """`needsAppleRevocation`: the user must remove the app from their Apple Account themselves."""

    needs_apple_revocation: bool
