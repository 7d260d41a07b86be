from datetime import timedelta

from celery import shared_task
from sqlalchemy import and_, select

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.core.jobs import schedule_periodic_task
from featherline.modules.entries.invites import resolve_invite
from featherline.modules.entries.models import Entry, Invite, InviteStatus
from featherline.modules.entries.status import refresh_entry_status
from featherline.modules.events.locking import lock_event


@shared_task(name="registration.expire_invites")
def expire_invites() -> None:
    """Commits per event, so that it holds one event's lock at a time."""
    is_overdue = and_(Invite.status == InviteStatus.SENT, Invite.expires_at <= get_current_time())

    for event_id in db.session.scalars(select(Entry.event_id).join(Invite).where(is_overdue).distinct()).all():
        lock_event(event_id)
        for invite in db.session.scalars(select(Invite).join(Entry).where(is_overdue, Entry.event_id == event_id)):
            resolve_invite(invite, InviteStatus.EXPIRED)
            refresh_entry_status(invite.entry)
        commit_transaction()


schedule_periodic_task("registration.expire_invites", timedelta(minutes=1))
