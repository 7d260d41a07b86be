import factory
from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.notifications.models import Notification, NotificationKind
from tests.support.factories import EventFactory, ModelFactory, UserFactory


class NotificationFactory(ModelFactory):
    class Meta:
        model = Notification

    class Params:
        user = factory.SubFactory(UserFactory)

    user_id = factory.SelfAttribute("user.id")
    kind = NotificationKind.SCHEDULE_PUBLISHED
    event_id = factory.LazyFunction(lambda: EventFactory().id)
    is_email_pending = False


def list_notification_kinds(user):
    statement = select(Notification.kind).where(Notification.user_id == user.id).order_by(Notification.created_at)
    return db.session.scalars(statement).all()
