from featherline.core.database import get_or_404
from featherline.core.mail import send_email
from featherline.core.resources import get_settings
from featherline.modules.accounts.models import User
from featherline.modules.inbox.queries import load_notification
from featherline.modules.inbox.schemas import NotificationResponse
from featherline.modules.notifications.models import Notification, NotificationKind

EMAIL_FOOTER = "Sign in to Featherline with this email address to see more."


def send_notification_email(notification: Notification) -> None:
    """Send nothing to a deleted account, which has no address."""
    recipient = get_or_404(User, notification.user_id).email
    if recipient:
        message = load_notification(notification.user_id, notification.id)
        link = get_settings().public_origin + build_subject_path(message)
        send_email(recipient, message.title, "\n\n".join([message.title, message.body, link, EMAIL_FOOTER]))


def build_subject_path(message: NotificationResponse) -> str:
    """Return the path of the most specific subject's page."""
    if message.kind is NotificationKind.STAFF_ADDED:
        return "/workspace/"
    if message.match_id:
        return f"/share/matches/{message.match_id}"
    if message.session_id:
        return f"/share/sessions/{message.session_id}"
    if message.club_id:
        return f"/share/clubs/{message.club_id}"
    return f"/share/events/{message.event_id}"
