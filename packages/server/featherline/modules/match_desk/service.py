"""Calls matches to court, undoes calls and starts matches."""

from sqlalchemy import delete, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ConflictError, InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.events.locking import emit_event_update
from featherline.modules.events.models import Event
from featherline.modules.match_desk.availability import list_active_matches, load_unavailable_players
from featherline.modules.match_desk.schemas import CourtAssignmentRequest, UnavailabilityReason
from featherline.modules.matches.court_calls import CourtCall
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.service import match_status_changed
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.modules.players.models import Player
from featherline.modules.results.service import lock_playable_match, require_result_allowed, save_result
from featherline.modules.scheduling.settings import ScheduleSettings, get_schedule_settings
from featherline.rules.rallies import INITIAL_SCORE
from featherline.rules.scoring import MatchStatus
from featherline.rules.team_ties import MatchResult


def call_match(match: Match, request: CourtAssignmentRequest) -> None:
    """Calling a match again moves it to another court, or repeats the notification as a second call."""
    assign_court(match, request)

    user_ids = db.session.scalars(
        select(Player.user_id).join(MatchPlayer).where(MatchPlayer.match_id == match.id, ~Player.anonymised)
    )
    notify_users(filter(None, user_ids), NotificationKind.MATCH_CALLED, by_email=True, match_id=match.id)


def undo_call(match: Match, version: int) -> None:
    lock_unstarted_match(match, version)
    if call := db.session.get(CourtCall, match.id):
        delete_call(match, call)


def start_match(match: Match, actor: User, request: CourtAssignmentRequest) -> None:
    assign_court(match, request)
    save_result(match, actor, request.version, MatchResult(MatchStatus.LIVE, (INITIAL_SCORE,)))


@match_status_changed.connect
def synchronize_call(match: Match) -> None:
    """A cleared result undoes the call. A result for a called match that was never started dates from the call."""
    call = db.session.get(CourtCall, match.id) if match.event_id and match.court else None
    if call is None:
        return
    if match.status is MatchStatus.SCHEDULED:
        delete_call(match, call)
    elif match.games and call.match_version == match.version - 1:
        match.started_at = match.started_at or call.called_at


def assign_court(match: Match, request: CourtAssignmentRequest) -> None:
    event = lock_unstarted_match(match, request.version)
    require_result_allowed(match, MatchStatus.LIVE)
    settings = get_schedule_settings(event)
    court = request.court or match.court
    if court is None or court not in settings.court_names:
        raise InvalidFieldsError({"court": "Choose one of the tournament’s courts"})
    if any(active.court == court and active.id != match.id for active in list_active_matches(event.id)):
        raise ConflictError("court_occupied", f"{court} is in use")
    require_available_players(event, match, settings, ignore_rest=request.ignore_rest)

    call = db.session.get(CourtCall, match.id) or CourtCall(match_id=match.id, scheduled_court=match.court)
    call.scheduled_court = get_scheduled_court(match, call)
    call.match_version = match.version
    call.called_at = get_current_time()
    call.court = match.court = court
    db.session.add(call)


def lock_unstarted_match(match: Match, version: int) -> Event:
    event = lock_playable_match(match, version)
    if match.status is not MatchStatus.SCHEDULED:
        raise ConflictError("already_started", "This match has already started")
    emit_event_update(event)
    return event


def require_available_players(event: Event, match: Match, settings: ScheduleSettings, *, ignore_rest: bool) -> None:
    """A call to `match` itself hides a player's rest, so rest that was ignored at the call does not block the start."""
    player_ids = {participant.player_id for participant in match.participants}
    unavailable_players = [
        player
        for player in load_unavailable_players(event.id, settings.rest_minutes).values()
        if player.player_id in player_ids and player.match_id != match.id
    ]

    for player in unavailable_players:
        if player.reason is UnavailabilityReason.ON_COURT:
            raise ConflictError("player_on_court", f"{player.name} is still on {player.court or 'court'}")
        if player.reason is UnavailabilityReason.CALLED:
            raise ConflictError("player_on_court", f"{player.name} has been called to {player.court}")
    for player in unavailable_players:
        if player.available_at and not ignore_rest:
            local_time = player.available_at.astimezone(settings.time_zone)
            raise ConflictError("player_resting", f"{player.name} is resting until {local_time:%H:%M}")


def get_scheduled_court(match: Match, call: CourtCall) -> str | None:
    """A schedule that was published after the call supersedes the court that the call recorded."""
    return call.scheduled_court if call.court == match.court else match.court


def delete_call(match: Match, call: CourtCall) -> None:
    """The call's notifications go too: they are rendered from `Match.court`, and would name the wrong court."""
    match.court = get_scheduled_court(match, call)
    db.session.delete(call)
    db.session.execute(delete(Notification).filter_by(match_id=match.id, kind=NotificationKind.MATCH_CALLED))
