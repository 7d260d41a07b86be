"""Loads the matches that need a court, with their draft times."""

from uuid import UUID

from sqlalchemy import and_, case, func, select, tuple_
from sqlalchemy.orm import aliased

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.events.models import Category
from featherline.modules.matches.court_calls import IS_CALL_ACTIVE, CourtCall
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_COURT_MATCH, select_side_players
from featherline.modules.scheduling.models import DraftAssignment, MatchPin
from featherline.modules.scheduling.schemas import BoardMatch
from featherline.rules.scoring import MatchStatus, Side

Tie = aliased(Match)

CALLED_AT = select(CourtCall.called_at).where(IS_CALL_ACTIVE).correlate(Match).scalar_subquery()

HAS_DRAFT_CHANGE = and_(
    DraftAssignment.match_id.is_not(None),
    Match.status == MatchStatus.SCHEDULED,
    CALLED_AT.is_(None),
    tuple_(DraftAssignment.scheduled_at, DraftAssignment.court).is_distinct_from(
        tuple_(Match.scheduled_at, Match.court)
    ),
)

SELECT_BOARD_MATCHES = (
    select(
        Match.id,
        Match.category_id,
        Category.name.label("category_name"),
        Category.match_minutes.label("duration_minutes"),
        Match.tie_id,
        Match.discipline,
        Match.round,
        Match.round_number,
        Match.position,
        select_side_players(Side.A).label("side_a"),
        select_side_players(Side.B).label("side_b"),
        func.coalesce(Match.label_a, Tie.label_a).label("label_a"),
        func.coalesce(Match.label_b, Tie.label_b).label("label_b"),
        Match.status,
        CALLED_AT.label("called_at"),
        Match.started_at,
        Match.finished_at,
        case((HAS_DRAFT_CHANGE, DraftAssignment.scheduled_at), else_=Match.scheduled_at).label("scheduled_at"),
        case((HAS_DRAFT_CHANGE, DraftAssignment.court), else_=Match.court).label("court"),
        HAS_DRAFT_CHANGE.label("is_changed"),
        MatchPin.match_id.is_not(None).label("is_pinned"),
    )
    .join(Category, Category.id == Match.category_id)
    .outerjoin(Tie, Tie.id == Match.tie_id)
    .outerjoin(Draw, Draw.id == func.coalesce(Match.draw_id, Tie.draw_id))
    .outerjoin(DraftAssignment, DraftAssignment.match_id == Match.id)
    .outerjoin(MatchPin, MatchPin.match_id == Match.id)
    .where(IS_COURT_MATCH, Match.status != MatchStatus.WALKOVER)
    .order_by(
        Draw.draw_type == DrawType.KNOCKOUT,
        func.coalesce(Tie.round_number, Match.round_number),
        Category.position,
        Draw.position,
        Tie.position,
        Match.position,
        Match.id,
    )
)


def load_board_matches(event_id: UUID) -> list[BoardMatch]:
    """Return the matches in playing order, in which every match follows its feeders."""
    rows = db.session.execute(SELECT_BOARD_MATCHES.where(Match.event_id == event_id))
    return [BoardMatch.model_validate(row._asdict()) for row in rows]
