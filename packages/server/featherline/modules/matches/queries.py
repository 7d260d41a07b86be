"""Builds `MatchResponse` lists. Callers select match ids; one further query loads everything that a row shows."""

from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    column,
    exists,
    func,
    literal_column,
    select,
    table,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by

from featherline.core.database import db
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.events.models import IS_EVENT_LISTED, Category, Event
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.schemas import MatchPage, MatchResponse
from featherline.modules.players.models import Player
from featherline.modules.players.schemas import PlayerSummary
from featherline.modules.scoring.schemas import ScoringResponse
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side

# A match that is played on a court, as opposed to a team tie, which only groups its rubbers.
IS_COURT_MATCH = Match.discipline != Discipline.TEAM

# May appear in lists, statistics and feeds outside its own event.
IS_MATCH_LISTED = and_(
    Match.is_published,
    IS_COURT_MATCH,
    ~exists().where(Event.id == Match.event_id, ~IS_EVENT_LISTED).correlate(Match),
)

IS_MATCH_COUNTED = and_(
    IS_MATCH_LISTED, Match.status.in_([MatchStatus.FINISHED, MatchStatus.RETIRED]), Match.winner.is_not(None)
)

# The sessions module depends on this one, so its table is named here without its model.
play_sessions = table("play_sessions", *map(column, ["id", "title", "time_zone", "end_at", "cancelled_at"]))


def build_json_object(model: type, schema: type[BaseModel]) -> ColumnElement[Any]:
    """Return a JSON object with the column of `model` for each field of `schema`."""
    pairs = ((literal_column(f"'{name}'", Text), getattr(model, name)) for name in schema.model_fields)
    return func.json_build_object(*chain.from_iterable(pairs))


def select_side_players(side: Side) -> ColumnElement[Any]:
    players = func.json_agg(aggregate_order_by(build_json_object(Player, PlayerSummary), MatchPlayer.position))
    return (
        select(func.coalesce(players, func.json_build_array()))
        .join_from(MatchPlayer, Player)
        .where(MatchPlayer.match_id == Match.id, MatchPlayer.side == side)
        .scalar_subquery()
    )


# Subqueries, because for a join the planner reads every event into a hash table.
EVENT_NAME = select(Event.name).where(Event.id == Match.event_id).scalar_subquery()
EVENT_TIME_ZONE = select(Event.time_zone).where(Event.id == Match.event_id).scalar_subquery()

MATCH_RESPONSES = (
    select(
        *(match_column for match_column in Match.__table__.columns if match_column.name in MatchResponse.model_fields),
        EVENT_NAME.label("event_name"),
        func.coalesce(EVENT_TIME_ZONE, play_sessions.c.time_zone).label("time_zone"),
        Category.name.label("category_name"),
        play_sessions.c.title.label("session_title"),
        func.least(play_sessions.c.end_at, play_sessions.c.cancelled_at).label("session_end_at"),
        build_json_object(Match, ScoringResponse).label("scoring"),
        select_side_players(Side.A).label("side_a"),
        select_side_players(Side.B).label("side_b"),
    )
    .select_from(Match)
    .outerjoin(Category, Category.id == Match.category_id)
    .outerjoin(play_sessions, play_sessions.c.id == Match.session_id)
    .where(Match.id == any_(bindparam("match_ids", type_=ARRAY(Uuid))))
    .subquery("responses")
)

# Pydantic parses one JSON document in about a third of the time that the driver takes to convert the rows.
SELECT_MATCHES_JSON = select(cast(func.json_agg(MATCH_RESPONSES.table_valued()), Text))
MATCH_LIST_ADAPTER = TypeAdapter(list[MatchResponse])


def load_matches(match_ids: Sequence[UUID]) -> list[MatchResponse]:
    """Return the matches in the order of `match_ids`. The caller has checked that they are visible."""
    if not match_ids:
        return []
    matches_json = db.session.scalar(SELECT_MATCHES_JSON, {"match_ids": list(match_ids)})
    matches_by_id = {match.id: match for match in MATCH_LIST_ADAPTER.validate_json(matches_json or "[]")}
    return [matches_by_id[match_id] for match_id in match_ids if match_id in matches_by_id]


def load_match(match_id: UUID) -> MatchResponse:
    return load_matches([match_id])[0]


def paginate_matches(id_statement: Select[UUID], query: PageQuery) -> MatchPage:
    rows, next_cursor = paginate_rows(id_statement, query)
    return MatchPage(items=load_matches([row[0] for row in rows]), next_cursor=next_cursor)
