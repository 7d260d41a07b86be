from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.schemas import EmailAddress, RequestSchema, ResponseSchema
from featherline.modules.accounts.models import Gender


class SignInCodeRequest(RequestSchema):
    email: EmailAddress


class VerifyCodeRequest(RequestSchema):
    email: EmailAddress
    code: Annotated[str, Field(min_length=1, max_length=20)]


class RedeemHandoffRequest(RequestSchema):
    code: Annotated[str, Field(min_length=1, max_length=100)]


class SignInCodeResponse(ResponseSchema):
    expires_in_seconds: int


class HandoffResponse(ResponseSchema):
    code: str


class UserResponse(ResponseSchema):
    id: UUID
    auth_uid: str
    player_id: UUID
    email: str
    display_name: str | None
    avatar_url: str | None
    gender: Gender | None
    birth_year: int | None
    phone: str | None
    club_id: UUID | None
    club_name: str | None
    is_platform_admin: bool
    created_at: datetime
    deleted_at: datetime | None


class SignInResponse(ResponseSchema):
    token: str
    user: UserResponse
