from uuid import UUID

from featherline.core.realtime import SocketPayload
from featherline.modules.notifications.models import NotificationKind


class NotificationCreated(SocketPayload):
    event_name = "notification:new"

    notification_id: UUID
    kind: NotificationKind
