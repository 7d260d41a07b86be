from uuid import UUID

from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.core.pagination import PageQuery
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.inbox import queries, service
from featherline.modules.inbox.schemas import NotificationPage, NotificationResponse, UnreadCountResponse

blueprint = Blueprint("inbox", __name__)


@blueprint.get("/me/notifications")
@require_sign_in
@api_endpoint()
def list_notifications(query: PageQuery) -> NotificationPage:
    return queries.list_notifications(get_current_user().id, query)


@blueprint.get("/me/notifications/unread-count")
@require_sign_in
@api_endpoint()
def get_unread_notification_count() -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=queries.count_unread_notifications(get_current_user().id))


@blueprint.get("/me/notifications/<uuid:notification_id>")
@require_sign_in
@api_endpoint()
def get_notification(notification_id: UUID) -> NotificationResponse:
    return queries.load_notification(get_current_user().id, notification_id)


@blueprint.post("/me/notifications/<uuid:notification_id>/read")
@require_sign_in
@api_endpoint()
def mark_notification_read(notification_id: UUID) -> NotificationResponse:
    user_id = get_current_user().id
    service.mark_notifications_read(user_id, notification_id)
    return queries.load_notification(user_id, notification_id)


@blueprint.post("/me/notifications/read")
@require_sign_in
@api_endpoint()
def mark_all_notifications_read() -> None:
    service.mark_notifications_read(get_current_user().id)
