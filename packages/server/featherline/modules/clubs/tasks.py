from datetime import timedelta

from celery import shared_task
from sqlalchemy import select

from featherline.core.database import commit_transaction, db
from featherline.core.jobs import schedule_periodic_task
from featherline.modules.clubs import win_counts
from featherline.modules.clubs.models import Club


@shared_task(name="clubs.refresh_stale_win_counts")
def refresh_stale_win_counts() -> None:
    """Bound the number of clubs that one read has to recount."""
    win_counts.refresh_stale_win_counts()


@shared_task(name="clubs.recount_all_wins")
def recount_all_wins() -> None:
    """Cover the changes that invalidate nothing, such as a cascading delete of matches."""
    for club_id in db.session.scalars(select(Club.id)).all():
        win_counts.recount_wins([club_id])
        commit_transaction()


schedule_periodic_task("clubs.refresh_stale_win_counts", timedelta(minutes=1))
schedule_periodic_task("clubs.recount_all_wins", timedelta(hours=1))
