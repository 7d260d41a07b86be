from uuid import UUID

from featherline.core.realtime import SocketPayload


class EventUpdate(SocketPayload):
    event_name = "event:update"

    event_id: UUID
    revision: int
