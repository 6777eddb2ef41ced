import unicodedata
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from ripely.accounts.passwords import normalize_password
from ripely.catalog.vocabulary import Language
from ripely.core.schemas import Name, RequestModel, ResponseModel, Timestamp
from ripely.subscriptions.models import Tier

MAX_PASSWORD_LENGTH = 256


def normalize_email(value: object) -> object:
    """Fold full-width characters and case, and drop surrounding whitespace."""
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


def check_normalized_length(password: str) -> str:
    if len(normalize_password(password)) > MAX_PASSWORD_LENGTH:
        raise ValueError(f"password exceeds {MAX_PASSWORD_LENGTH} characters once normalized")
    return password


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Password = Annotated[
    str,
    Field(min_length=1, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(check_normalized_length),
]
NewPassword = Annotated[
    str,
    Field(min_length=8, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(check_normalized_length),
]
TypedCode = Annotated[str, StringConstraints(min_length=1, max_length=40)]
DeviceToken = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
ReminderDays = Literal[1, 3, 7]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language


class LogInRequest(RequestModel):
    email: Email
    password: Password


class SocialSignInRequest(RequestModel):
    """`displayName` and `language` apply only when the sign-in creates the account."""

    identity_token: str = Field(min_length=1, max_length=8192)
    display_name: Name | None = None
    language: Language


class AppleSignInRequest(SocialSignInRequest):
    nonce: str = Field(min_length=1, max_length=256, description="The nonce before hashing.")


class GoogleSignInRequest(SocialSignInRequest):
    nonce: str | None = Field(default=None, max_length=256)


class EmailVerification(RequestModel):
    code: TypedCode


class PasswordResetRequest(RequestModel):
    email: Email


class PasswordResetConfirmation(RequestModel):
    email: Email
    code: TypedCode
    password: NewPassword
    device_tokens: list[DeviceToken] = Field(
        default=[], max_length=10, description="Those that this phone received, for any account."
    )
    accept_data_loss: bool = Field(
        default=False,
        description="Lets the reset end an unverified account's sharing and delete its checkups.",
    )


class ProfileUpdate(RequestModel):
    """An absent or null field keeps its value."""

    display_name: Name | None = None
    language: Language | None = None
    reminder_days: ReminderDays | None = None
    notifications_on: bool | None = None


class AccountDeletion(RequestModel):
    apple_authorization_code: str | None = Field(
        default=None,
        min_length=1,
        max_length=1024,
        description="A fresh code, with which the server revokes the authorization at Apple.",
    )


class Profile(ResponseModel):
    uid: UUID
    email: str
    email_verified: bool
    display_name: str
    language: Language
    reminder_days: ReminderDays
    notifications_on: bool
    tier: Tier
    family_id: UUID | None
    created_at: Timestamp


class AuthResponse(ResponseModel):
    token: str
    device_token: str | None = Field(
        description="Set while the email is unverified. Keep it after sign-out, for a reset."
    )
    profile: Profile


class AccountExport(ResponseModel):
    """`records` holds the rows of each table under the table's name."""

    exported_at: Timestamp
    profile: Profile
    records: dict[str, list[dict[str, Any]]]
