from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.jobs import schedule_periodic_task
from featherline.modules.events.locking import lock_event
from featherline.modules.events.models import Event, EventStatus


@shared_task(name="event_management.close_due_registrations")
def close_due_registrations() -> None:
    statement = select(Event.id).where(
        Event.status == EventStatus.REGISTRATION_OPEN, Event.registration_closes_at <= get_current_time()
    )
    # The row lock makes PostgreSQL recheck the conditions, so an event that was just reopened is left out.
    for event_id in db.session.scalars(statement.order_by(Event.id).with_for_update(key_share=True)).all():
        lock_event(event_id).status = EventStatus.REGISTRATION_CLOSED


schedule_periodic_task("event_management.close_due_registrations", timedelta(minutes=1))
