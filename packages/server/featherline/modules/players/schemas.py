from uuid import UUID

from featherline.core.schemas import ResponseSchema


class PlayerSummary(ResponseSchema):
    id: UUID
    name: str
    short_name: str | None
    external_id: str | None
    nationality: str | None
    club_name: str | None
    avatar_url: str | None
