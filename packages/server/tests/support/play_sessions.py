from datetime import timedelta

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import User, UserBlock
from featherline.modules.play_sessions import service
from featherline.modules.play_sessions.attendance import add_attendance
from featherline.modules.play_sessions.schemas import CreateSessionRequest
from tests.support.factories import UserFactory


def build_session_body(start_at=None, **fields):
    """Return the fields that `POST /sessions` requires, for a two-hour session that starts tomorrow by default."""
    start_at = start_at or get_current_time() + timedelta(days=1)
    times = {"startAt": start_at.isoformat(), "endAt": (start_at + timedelta(hours=2)).isoformat()}
    return {"title": "After-work doubles", "venue": "North Hall", "capacity": 16} | times | fields


def create_session(host=None, **fields):
    return service.create_session(host or UserFactory(), CreateSessionRequest(**build_session_body(**fields)))


def create_attendee(play_session, **attributes):
    """Return a new user who attends `play_session`, or is on its waitlist if it is full."""
    user = UserFactory(**attributes)
    add_attendance(play_session, user.player, allow_waitlist=True)
    return user


def get_host(play_session):
    return db.session.get(User, play_session.host_id)


def block_user(blocker, blocked):
    db.session.add(UserBlock(blocker_id=blocker.id, blocked_id=blocked.id))
