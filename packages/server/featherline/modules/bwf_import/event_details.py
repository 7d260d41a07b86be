"""Derives the columns of an event from its snapshot."""

import re
from datetime import date
from statistics import mode

from featherline.core.clock import get_current_time
from featherline.core.search import normalize_search_text
from featherline.modules.bwf_import.bulk_writes import Row
from featherline.modules.bwf_import.records import MatchRecord, TournamentRecord
from featherline.modules.bwf_import.snapshots import TournamentSnapshot
from featherline.modules.events.models import EventStatus
from featherline.modules.players.models import Source

LEVEL_PATTERN = re.compile(r"Super \d+|World Tour Finals|Grade \d")
PLACEHOLDER_NAMES = {"Main Location", "TBC"}
UNKNOWN_DATE = date(2000, 1, 1)


def build_event_columns(snapshot: TournamentSnapshot) -> Row:
    """Each value comes from the calendar, else from the tournament detail, else from the matches."""
    records = [record for record in (snapshot.calendar_entry, snapshot.detail) if record]
    matches = snapshot.list_matches()

    match_name = find_most_common([match.tournament_name for match in matches if match.tournament_code])
    name = records[0].name if records else match_name or snapshot.operator_name or "BWF tournament"
    is_cancelled = any(record.status_code == "cancelled" for record in records)
    if is_cancelled and "cancelled" not in name.lower():
        name = f"{name} (Cancelled)"

    location = find_most_common([record.location for record in records]) or ""
    location_parts = [part for part in map(str.strip, location.split(",")) if part and part not in PLACEHOLDER_NAMES]
    venue = find_venue(records, matches) or ", ".join(location_parts)
    dates = list_known_dates(records, matches)

    return {
        "source": Source.BWF,
        "external_id": records[0].id if records else snapshot.external_id,
        "external_code": snapshot.code,
        "name": name,
        "venue": venue,
        "city": location_parts[0] if location_parts else None,
        "level": find_level(records),
        "start_date": min(dates, default=UNKNOWN_DATE),
        "end_date": max(dates, default=UNKNOWN_DATE),
        "status": EventStatus.FINISHED if is_cancelled else compute_status(dates),
        # A cancelled event leaves the lists, and stays readable for people who follow it or have its link.
        "is_public": bool(matches) or not is_cancelled,
        "search_text": normalize_search_text(name, venue, *location_parts[:1]),
    }


def find_most_common(names: list[str | None]) -> str | None:
    """Of equally common names, the first is returned."""
    known_names = [name for name in names if name and name not in PLACEHOLDER_NAMES]
    return mode(known_names) if known_names else None


def find_venue(records: list[TournamentRecord], matches: list[MatchRecord]) -> str | None:
    venue = find_most_common([record.venue_name for record in records])
    return venue or find_most_common([match.location_name for match in matches])


def find_level(records: list[TournamentRecord]) -> str | None:
    """Drop the sponsor and the tour's name from a grade such as "Sponsor BWF World Tour Super 500"."""
    category = find_most_common([record.category for record in records])
    level_match = LEVEL_PATTERN.search(category or "")
    return level_match[0] if level_match else category


def list_known_dates(records: list[TournamentRecord], matches: list[MatchRecord]) -> list[date]:
    if records:
        return [records[0].start_date.date(), records[0].end_date.date()]
    return [match.approximate_time.date() for match in matches if match.approximate_time]


def compute_status(dates: list[date]) -> EventStatus:
    """An event without any date is a draft, which nobody sees, until another file dates it."""
    if not dates:
        return EventStatus.DRAFT
    today = get_current_time().date()
    if today < min(dates):
        return EventStatus.REGISTRATION_CLOSED
    return EventStatus.IN_PROGRESS if today <= max(dates) else EventStatus.FINISHED
