from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from bluebell.auth.models import Provider, Role
from bluebell.schemas import Instant, RequestSchema, Schema, Text

MAX_DISPLAY_NAME_LENGTH = 50


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]


class CodeRequest(RequestSchema):
    email: EmailAddress


class CodeVerification(RequestSchema):
    email: EmailAddress
    code: Code


class SocialSignIn(RequestSchema):
    provider: Provider
    identity_token: Annotated[Text, Field(max_length=8192)]
    nonce: Annotated[Text, Field(max_length=256)] | None = Field(
        default=None, description="Required for Apple: the value whose SHA-256, in hex, was sent to Apple."
    )
    authorization_code: Annotated[Text, Field(max_length=1024)] | None = Field(
        default=None, description="Apple's code, exchanged for the token that account deletion revokes."
    )
    display_name: Annotated[Text, Field(max_length=200)] | None = None


class Account(Schema):
    id: UUID
    email: str
    role: Role
    display_name: str
    avatar_url: str | None
    created_at: Instant


class AuthSession(Schema):
    token: str
    user: Account
    has_profile: bool
