from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page
from featherline.core.schemas import EmailAddress, RequestSchema, ResponseSchema
from featherline.modules.moderation.models import FlagReason, FlagSubjectType
from featherline.modules.players.schemas import PlayerSummary


class CreateFlagRequest(RequestSchema):
    subject_type: FlagSubjectType
    subject_id: UUID
    reason: FlagReason
    note: Annotated[str, Field(max_length=1000)] = ""


class AssignOwnerRequest(RequestSchema):
    email: EmailAddress


class FlagResponse(ResponseSchema):
    id: UUID
    reporter_name: str
    reason: FlagReason
    note: str
    created_at: datetime


class FlagSubjectContent(ResponseSchema):
    subject_type: FlagSubjectType
    title: str
    paragraphs: list[str]
    image_urls: list[str]


class FlaggedSubjectResponse(FlagSubjectContent):
    subject_id: UUID
    flag_count: int
    latest_flags: list[FlagResponse]


class FlaggedSubjectPage(Page[FlaggedSubjectResponse]):
    pass


class BlockedPlayerPage(Page[PlayerSummary]):
    pass
