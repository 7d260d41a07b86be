"""The results export: one row for each completed match, tie and rubber."""

from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from featherline.core.database import db
from featherline.modules.draws.models import Draw
from featherline.modules.event_exports.writers import Table
from featherline.modules.events.models import Category, Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_matches
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.players.schemas import PlayerSummary
from featherline.rules.scoring import Side

HEADINGS = ("Category", "Round", "Discipline", "Side A", "Side B", "Winner", "Score", "Status", "Court", "Time")


def build_results_table(event: Event) -> Table:
    # A rubber sorts directly after its tie; any other match is its own `draw_match`.
    draw_match = aliased(Match)
    statement = (
        select(Match.id)
        .join(draw_match, draw_match.id == func.coalesce(Match.tie_id, Match.id))
        .join(Category, Category.id == Match.category_id)
        .outerjoin(Draw, Draw.id == draw_match.draw_id)
        .where(Match.event_id == event.id, Match.is_published)
        .order_by(Category.position, Draw.position, draw_match.round_number, draw_match.position)
        .order_by(Match.tie_id.is_not(None), Match.position)
    )
    matches = load_matches(db.session.scalars(statement).all())
    time_zone = ZoneInfo(event.time_zone or "UTC")
    return [list(HEADINGS), *(format_match_cells(match, time_zone) for match in matches if match.status.is_complete)]


def format_match_cells(match: MatchResponse, time_zone: ZoneInfo) -> list[str]:
    names = {Side.A: format_side(match.side_a, match.label_a), Side.B: format_side(match.side_b, match.label_b)}
    start_at = match.started_at or match.scheduled_at
    return [
        match.category_name or "",
        match.round,
        match.discipline.value,
        *names.values(),
        names[match.winner] if match.winner else "",
        # With a hyphen, Excel would read 21-9 as a date.
        ", ".join(f"{game.a}–{game.b}" for game in match.games),
        match.status.capitalize(),
        match.court or "",
        f"{start_at.astimezone(time_zone):%Y-%m-%d %H:%M}" if start_at else "",
    ]


def format_side(players: list[PlayerSummary], label: str | None) -> str:
    return " / ".join(player.name for player in players) or label or ""
