from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

import structlog
from celery import shared_task
from sqlalchemy import select

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.core.jobs import schedule_periodic_task
from featherline.modules.inbox.emails import send_notification_email
from featherline.modules.notifications.models import Notification

# RFC 5321, section 4.2.1: a 4xx reply is transient and a 5xx reply is permanent.
MIN_PERMANENT_REPLY_CODE = 500
MAX_RETRY_AGE = timedelta(days=3)
# Flask-Mail opens its connection without a timeout.
TASK_TIMEOUT_SECONDS = 120

logger = structlog.get_logger()


@shared_task(name="inbox.send_pending_emails", soft_time_limit=TASK_TIMEOUT_SECONDS)
def send_pending_emails() -> None:
    """Send each pending email in its own transaction, so that a crash repeats at most one."""
    statement = select(Notification.id).where(Notification.is_email_pending).order_by(Notification.created_at)
    try:
        for notification_id in db.session.scalars(statement).all():
            send_email_if_pending(notification_id)
            commit_transaction()
    except OSError as error:
        # The remaining rows stay pending for the next periodic run.
        logger.warning("mail_server_unavailable", error_type=type(error).__name__)


def send_email_if_pending(notification_id: UUID) -> None:
    """Skip a row that another worker has locked or already sent."""
    statement = select(Notification).where(Notification.id == notification_id, Notification.is_email_pending)
    notification = db.session.scalar(statement.with_for_update(skip_locked=True))
    if notification is None:
        return

    try:
        send_notification_email(notification)
    except (SMTPRecipientsRefused, SMTPDataError) as error:
        reply_code = get_reply_code(error)
        logger.warning("notification_email_refused", notification_id=str(notification_id), reply_code=reply_code)
        if reply_code < MIN_PERMANENT_REPLY_CODE and get_current_time() - notification.created_at < MAX_RETRY_AGE:
            return
    except UnicodeError:
        # Flask-Mail cannot encode an address whose local part is not ASCII.
        logger.warning("notification_email_not_encodable", notification_id=str(notification_id))
    notification.is_email_pending = False


def get_reply_code(error: SMTPRecipientsRefused | SMTPDataError) -> int:
    if isinstance(error, SMTPDataError):
        return error.smtp_code
    return max(reply_code for reply_code, _ in error.recipients.values())


schedule_periodic_task("inbox.send_pending_emails", timedelta(minutes=1))
