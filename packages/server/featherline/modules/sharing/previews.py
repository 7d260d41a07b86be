"""What a share page says of its subject. A browser sends no token, so visibility is always that of a guest."""

from dataclasses import dataclass
from uuid import UUID

from featherline.core.database import get_or_404
from featherline.core.date_formats import format_date_range, format_local_time
from featherline.core.errors import NotFoundError
from featherline.modules.clubs.models import Club
from featherline.modules.events.models import Event
from featherline.modules.events.permissions import can_view_event
from featherline.modules.matches.permissions import can_view_match
from featherline.modules.matches.queries import load_match
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.players.models import Player
from featherline.modules.players.schemas import PlayerSummary
from featherline.rules.scoring import MatchStatus, Side

MATCH_TAGS = {
    MatchStatus.SCHEDULED: "Match",
    MatchStatus.LIVE: "Latest score",
    MatchStatus.FINISHED: "Result",
    MatchStatus.WALKOVER: "Walkover",
    MatchStatus.RETIRED: "Retired",
}


@dataclass(frozen=True)
class SharePreview:
    tag: str
    title: str
    details: dict[str, str | None]

    @property
    def known_details(self) -> dict[str, str]:
        return {label: value for label, value in self.details.items() if value}

    @property
    def description(self) -> str:
        return " · ".join(f"{label}: {value}" for label, value in self.known_details.items()) or self.tag


def load_event_preview(event_id: UUID) -> SharePreview:
    if not can_view_event(event_id, None):
        raise NotFoundError
    event = get_or_404(Event, event_id)
    dates = format_date_range(event.start_date, event.end_date)
    tag = "Open for entries" if event.is_registration_open else "Tournament"
    return SharePreview(tag, event.name, {"When": dates, "Where": event.venue or event.city, "Level": event.level})


def load_match_preview(match_id: UUID) -> SharePreview:
    if not can_view_match(match_id, None):
        raise NotFoundError
    match = load_match(match_id)
    names = {Side.A: format_side(match.side_a, match.label_a), Side.B: format_side(match.side_b, match.label_b)}
    details = {
        "Score": ", ".join(f"{game.a}–{game.b}" for game in match.games),
        "Winner": names[match.winner] if match.winner else None,
        "Tournament": match.event_name,
        "Session": match.session_title,
        "Category": match.category_name,
        "Round": match.round,
    }
    if match.status is MatchStatus.SCHEDULED and match.scheduled_at:
        details |= {"When": format_local_time(match.scheduled_at, match.time_zone), "Where": match.court}
    return SharePreview(MATCH_TAGS[match.status], " v ".join(names.values()), details)


def load_player_preview(player_id: UUID) -> SharePreview:
    player = get_or_404(Player, player_id)
    return SharePreview("Player", player.name, {"Club": player.club_name, "Country": player.nationality})


def load_session_preview(session_id: UUID) -> SharePreview:
    play_session = get_or_404(PlaySession, session_id)
    start_time = format_local_time(play_session.start_at, play_session.time_zone)
    tag = "Cancelled session" if play_session.cancelled_at else "Session"
    return SharePreview(
        tag, play_session.title, {"When": start_time, "Where": play_session.venue, "Level": play_session.level_note}
    )


def load_club_preview(club_id: UUID) -> SharePreview:
    club = get_or_404(Club, club_id)
    return SharePreview("Club", club.name, {"City": club.city})


def format_side(players: list[PlayerSummary], label: str | None) -> str:
    return " / ".join(player.name for player in players) or label or "To be decided"
