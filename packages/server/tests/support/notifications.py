import factory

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
