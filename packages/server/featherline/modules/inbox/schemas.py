from datetime import datetime
from uuid import UUID

from featherline.core.pagination import Page
from featherline.core.schemas import ResponseSchema
from featherline.modules.notifications.models import NotificationKind


class NotificationResponse(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None

    actor_player_id: UUID | None
    event_id: UUID | None
    category_id: UUID | None
    entry_id: UUID | None
    match_id: UUID | None
    session_id: UUID | None
    club_id: UUID | None


class NotificationPage(Page[NotificationResponse]):
    pass


class UnreadCountResponse(ResponseSchema):
    unread_count: int
