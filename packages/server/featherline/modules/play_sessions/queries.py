import math
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Integer, Select, case, cast, extract, func, null, select
from sqlalchemy.orm import aliased

from featherline.core.clock import get_current_time
from featherline.core.pagination import paginate_rows
from featherline.modules.accounts.models import User
from featherline.modules.play_sessions.models import MAX_DURATION, Attendance, PlaySession
from featherline.modules.play_sessions.permissions import build_blocked_filter
from featherline.modules.play_sessions.schemas import (
    SessionAttendanceState,
    SessionListItem,
    SessionListQuery,
    SessionPage,
    SessionResponse,
    StoredSessionFields,
)

EARTH_RADIUS_METRES = 6_371_000
# Exceeds every real distance, so that sessions without a map pin sort last.
UNKNOWN_DISTANCE_METRES = 4 * EARTH_RADIUS_METRES

NEARBY_METRES = 50_000
NEARBY_DEGREES = math.degrees(NEARBY_METRES / EARTH_RADIUS_METRES)


def list_upcoming_sessions(user: User | None, query: SessionListQuery) -> SessionPage:
    """Includes sessions that are under way. The cursor holds a distance, never the coordinates."""
    statement = select(PlaySession).where(build_upcoming_filter(), ~build_blocked_filter(PlaySession.host_id, user))
    if query.lat is not None:
        distance = func.coalesce(select_distance_metres(query), UNKNOWN_DISTANCE_METRES)
        if query.cursor is None:
            statement = exclude_distant_sessions(statement, distance, query.lat, query.limit)
        statement = statement.order_by(distance)
    return paginate_sessions(statement.order_by(PlaySession.start_at, PlaySession.id), user, query)


def exclude_distant_sessions(
    statement: Select[PlaySession], distance: ColumnElement[int], lat: float, limit: int
) -> Select[PlaySession]:
    """If more than `limit` sessions are within `NEARBY_METRES`, compute distances only in that band of latitude."""
    is_in_band = PlaySession.lat.between(lat - NEARBY_DEGREES, lat + NEARBY_DEGREES)
    nearby_ids = statement.with_only_columns(PlaySession.id).where(is_in_band, distance < NEARBY_METRES)
    return statement.where(is_in_band | ~nearby_ids.offset(limit).correlate(None).exists())


def list_user_sessions(user: User, query: SessionListQuery) -> SessionPage:
    """Upcoming sessions, earliest first; then past and cancelled ones, latest first."""
    is_upcoming = build_upcoming_filter()
    start_seconds = cast(extract("epoch", PlaySession.start_at), BigInteger)
    own_attendance = aliased(Attendance)
    statement = (
        select(PlaySession)
        .join(own_attendance)
        .where(own_attendance.player_id == user.player_id, is_upcoming | ~own_attendance.is_waitlisted)
        .order_by(case((is_upcoming, 0), else_=1), case((is_upcoming, 1), else_=-1) * start_seconds, PlaySession.id)
    )
    return paginate_sessions(statement, user, query)


def build_upcoming_filter() -> ColumnElement[bool]:
    """The bound on `start_at` is implied by the one on `end_at`, and lets one index both filter and sort."""
    current_time = get_current_time()
    is_recent = PlaySession.start_at > current_time - MAX_DURATION
    return is_recent & (PlaySession.end_at > current_time) & PlaySession.cancelled_at.is_(None)


def select_distance_metres(query: SessionListQuery) -> ColumnElement[int]:
    """The great-circle distance by the spherical law of cosines; null without a location or a map pin."""
    if query.lat is None or query.lng is None:
        return cast(null(), Integer)

    sine_term = math.sin(math.radians(query.lat)) * func.sind(PlaySession.lat)
    cosine_term = (
        math.cos(math.radians(query.lat)) * func.cosd(PlaySession.lat) * func.cosd(PlaySession.lng - query.lng)
    )
    # Rounding can push the sum outside the domain of `acos`.
    central_angle = func.acos(func.greatest(-1, func.least(1, sine_term + cosine_term)))
    return case((PlaySession.lat.is_not(None), cast(central_angle * EARTH_RADIUS_METRES, Integer)))


def paginate_sessions(statement: Select[Any], user: User | None, query: SessionListQuery) -> SessionPage:
    attendance_count = select(func.count()).where(Attendance.session_id == PlaySession.id)
    is_waitlisted = select(Attendance.is_waitlisted).where(Attendance.session_id == PlaySession.id)
    rows, next_cursor = paginate_rows(
        statement.add_columns(
            attendance_count.where(~Attendance.is_waitlisted).label("attendee_count"),
            attendance_count.where(Attendance.is_waitlisted).label("waitlist_count"),
            (is_waitlisted.where(Attendance.player_id == user.player_id) if user else null()).label("is_waitlisted"),
            select_distance_metres(query).label("distance_metres"),
        ),
        query,
    )
    items = [
        SessionListItem(
            **dict(StoredSessionFields.model_validate(row.PlaySession)),
            status=row.PlaySession.get_status(row.attendee_count),
            attendee_count=row.attendee_count,
            waitlist_count=row.waitlist_count,
            my_attendance=get_attendance_state(row.PlaySession, user, row.is_waitlisted),
            distance_metres=row.distance_metres,
        )
        for row in rows
    ]
    return SessionPage(items=items, next_cursor=next_cursor)


def build_session_response(play_session: PlaySession, user: User | None) -> SessionResponse:
    attendees, waitlist = play_session.attendees, play_session.waitlist
    attendance = play_session.find_attendance(user.player_id) if user else None
    return SessionResponse(
        **dict(StoredSessionFields.model_validate(play_session)),
        status=play_session.get_status(len(attendees)),
        attendee_count=len(attendees),
        waitlist_count=len(waitlist),
        my_attendance=get_attendance_state(play_session, user, attendance.is_waitlisted if attendance else None),
        attendees=attendees,
        waitlist=waitlist,
    )


def get_attendance_state(
    play_session: PlaySession, user: User | None, is_waitlisted: bool | None
) -> SessionAttendanceState:
    """`is_waitlisted` is `None` when `user` has no attendance row."""
    if user is None or is_waitlisted is None:
        return SessionAttendanceState.NONE
    if user.id == play_session.host_id:
        return SessionAttendanceState.HOSTING
    return SessionAttendanceState.WAITLISTED if is_waitlisted else SessionAttendanceState.ATTENDING
