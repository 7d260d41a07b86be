"""Loads a session into the inputs of `rules.rotation`, and builds the response from its suggestion."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.accounts.models import Gender, User
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.records import select_player_record
from featherline.modules.play_sessions.models import Attendance, PlaySession
from featherline.modules.play_sessions.schemas import MAX_COURT_COUNT
from featherline.modules.players.models import Player
from featherline.modules.session_matches.queries import list_occupied_courts
from featherline.modules.session_matches.schemas import NextMatchQuery, NextMatchResponse, SuggestedMatch
from featherline.rules.disciplines import Discipline
from featherline.rules.rotation.queue import DEFAULT_WIN_RATE, LineUp, RotationMatch, RotationPlayer, compute_priorities
from featherline.rules.rotation.suggestion import Suggestion, suggest_line_up
from featherline.rules.scoring import Side


def suggest_next_match(play_session: PlaySession, query: NextMatchQuery) -> NextMatchResponse:
    attendees = [attendance for attendance in play_session.attendees if not attendance.is_sitting_out]
    players_by_id = {attendance.player_id: attendance.player for attendance in attendees}
    players, matches = load_rotation_players(attendees), load_rotation_matches(play_session.id)

    priorities = compute_priorities(players, matches)
    suggestion = suggest_line_up(players, matches, query.side_size, query.shuffle_seed)
    return NextMatchResponse(
        court=find_free_court(play_session),
        suggestion=build_suggested_match(suggestion, players_by_id) if suggestion else None,
        queue=[players_by_id[player_id] for player_id in sorted(priorities, key=priorities.__getitem__)],
    )


def load_rotation_players(attendees: list[Attendance]) -> list[RotationPlayer]:
    record = select_player_record()
    statement = select(Player.id, record).join_from(Player, record, record.c.played > 0)
    rows = db.session.execute(statement.where(Player.id.in_([attendee.player_id for attendee in attendees])))
    win_rates = {row.id: row.won / row.played for row in rows}
    return [
        RotationPlayer(
            attendee.player_id, attendee.available_since, win_rates.get(attendee.player_id, DEFAULT_WIN_RATE)
        )
        for attendee in attendees
    ]


def load_rotation_matches(session_id: UUID) -> list[RotationMatch]:
    side_a_ids, side_b_ids = (func.array_agg(MatchPlayer.player_id).filter(MatchPlayer.side == side) for side in Side)
    statement = (
        select(side_a_ids, side_b_ids, Match.created_at, Match.finished_at)
        .join_from(Match, MatchPlayer)
        .where(Match.session_id == session_id)
        .group_by(Match.id)
        .order_by(Match.created_at)
    )
    return [
        RotationMatch(LineUp(tuple(side_a), tuple(side_b)), created_at, finished_at)
        for side_a, side_b, created_at, finished_at in db.session.execute(statement)
    ]


def find_free_court(play_session: PlaySession) -> str | None:
    occupied_courts = list_occupied_courts(play_session.id)
    courts = (f"Court {court_index + 1}" for court_index in range(play_session.court_count or MAX_COURT_COUNT))
    return next((court for court in courts if court not in occupied_courts), None)


def build_suggested_match(suggestion: Suggestion, players_by_id: Mapping[UUID, Player]) -> SuggestedMatch:
    return SuggestedMatch(
        discipline=suggest_discipline(suggestion.line_up),
        side_a=[players_by_id[player_id] for player_id in suggestion.line_up.side_a],
        side_b=[players_by_id[player_id] for player_id in suggestion.line_up.side_b],
        reasons=suggestion.reasons,
        line_up_count=suggestion.line_up_count,
    )


def suggest_discipline(line_up: LineUp) -> Discipline:
    """Return a default from the known genders of the players. The host can choose another."""
    side_size = len(line_up.side_a)
    if side_size == Discipline.TRIPLES.min_player_count:
        return Discipline.TRIPLES

    statement = select(User.gender).join(User.player).where(Player.id.in_(line_up.player_ids))
    genders = [gender for gender in db.session.scalars(statement) if gender]
    if side_size == 1:
        return Discipline.WS if set(genders) == {Gender.FEMALE} else Discipline.MS

    # A guest's gender is unknown, so doubles is mixed unless all four are known to be the same.
    if genders.count(Gender.FEMALE) == len(line_up.player_ids):
        return Discipline.WD
    return Discipline.MD if genders.count(Gender.MALE) == len(line_up.player_ids) else Discipline.XD
