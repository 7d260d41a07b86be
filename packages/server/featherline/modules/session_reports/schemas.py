from datetime import datetime
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page
from featherline.core.schemas import LongText, RequestSchema, ResponseSchema
from featherline.modules.media.schemas import MediaUrl
from featherline.modules.players.schemas import PlayerSummary


class CreateSessionReportRequest(RequestSchema):
    text: LongText = ""
    photo_urls: list[MediaUrl] = Field(default_factory=list, max_length=9)


class SessionReportResponse(ResponseSchema):
    id: UUID
    session_id: UUID
    author_id: UUID
    author: PlayerSummary
    text: str
    photo_urls: list[str]
    created_at: datetime


class SessionReportPage(Page[SessionReportResponse]):
    pass
