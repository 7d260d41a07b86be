"""Builds the rows of an event's categories, draws, entries and matches from its snapshot.

Ids are derived from the event's id and BWF's own keys, so that a rebuilt row keeps its id.
"""

from collections import defaultdict
from dataclasses import asdict
from operator import itemgetter
from statistics import mode
from uuid import UUID, uuid5

from featherline.core.clock import get_current_time
from featherline.modules.bwf_import.bulk_writes import Row
from featherline.modules.bwf_import.layout import build_layout
from featherline.modules.bwf_import.match_rows import CategoryRowBuilder, RowsByModel
from featherline.modules.bwf_import.parsing import MAX_DRAW_SIZE, InvalidFileError
from featherline.modules.bwf_import.records import DISCIPLINES_BY_TYPE_NAME, MatchRecord
from featherline.modules.bwf_import.results import list_scoring_formats
from featherline.modules.bwf_import.rounds import get_draw_name, get_draw_type, is_third_place_match
from featherline.modules.bwf_import.snapshots import TournamentSnapshot
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.events.models import Category, CategoryFormat
from featherline.modules.matches.models import Match
from featherline.rules.disciplines import Discipline


def build_event_rows(event_id: UUID, snapshot: TournamentSnapshot) -> RowsByModel:
    rows: RowsByModel = defaultdict(list)
    for position, ((discipline, name), records) in enumerate(group_by_category(snapshot), start=1):
        builder = CategoryRowBuilder(rows, event_id, uuid5(event_id, f"category:{discipline}:{name}"))
        add_matches(builder, records, snapshot)
        add_category(builder, records, position)

    fill_missing_dates(rows[Match])
    return rows


def group_by_category(snapshot: TournamentSnapshot) -> list[tuple[tuple[Discipline, str], list[MatchRecord]]]:
    """Return each category's discipline and name with its matches, in display order."""
    records = snapshot.list_matches()
    # A day's list may repeat a tie's rubbers as matches of their own.
    rubber_ids = list_rubber_ids(records)
    records_by_category = defaultdict(list)
    for record in records:
        if record.id not in rubber_ids:
            records_by_category[record.discipline, get_category_name(record)].append(record)
    return sorted(records_by_category.items(), key=lambda item: (list(Discipline).index(item[0][0]), item[0]))


def fill_missing_dates(match_rows: list[Row]) -> None:
    """A result without a time, usually a walkover, takes its round's first day, or it would sort as the newest."""
    timed_rows = sorted(filter(itemgetter("scheduled_at"), match_rows), key=itemgetter("scheduled_at"), reverse=True)
    first_dates = {row["round"]: row["scheduled_at"].date() for row in timed_rows}
    for row in match_rows:
        if row["status"].is_complete and not (row["scheduled_at"] or row["scheduled_date"]):
            row["scheduled_date"] = first_dates.get(row["round"], min(first_dates.values(), default=None))


def list_rubber_ids(records: list[MatchRecord]) -> set[str]:
    rubber_ids = [rubber.id for record in records for rubber in record.rubbers]
    if len(set(rubber_ids)) < len(rubber_ids):
        raise InvalidFileError("Two rubbers have the same id")
    return set(rubber_ids)


def get_category_name(record: MatchRecord) -> str:
    """BWF's own name is kept where it says more than the discipline, as in "MS U19" or a team cup."""
    name = record.event_name
    if not name or name == record.discipline or name in DISCIPLINES_BY_TYPE_NAME:
        return "Team" if record.is_team_match else record.discipline
    return name


def add_category(builder: CategoryRowBuilder, records: list[MatchRecord], position: int) -> None:
    builder.rows[Category].append(
        {
            "id": builder.category_id,
            "event_id": builder.event_id,
            "position": position,
            "name": get_category_name(records[0]),
            "discipline": records[0].discipline,
            "max_entries": min(len(builder.entries_by_key), MAX_DRAW_SIZE) or 1,
            "format": get_category_format({get_draw_type(record) for record in records}),
            "rubbers": [rubber.discipline for rubber in max((record.rubbers for record in records), key=len)],
            **asdict(mode(builder.scorings or list_scoring_formats(records[0]))),
        }
    )


def get_category_format(draw_types: set[DrawType]) -> CategoryFormat:
    if DrawType.GROUP not in draw_types:
        return CategoryFormat.KNOCKOUT
    return CategoryFormat.GROUPS_KNOCKOUT if DrawType.KNOCKOUT in draw_types else CategoryFormat.GROUPS


def add_matches(builder: CategoryRowBuilder, records: list[MatchRecord], snapshot: TournamentSnapshot) -> None:
    """A match that is known only from a day's list belongs to no draw: one day does not show a whole bracket."""
    draws_by_code = snapshot.draws_by_code
    draw_codes = {match_id: code for code in sorted(draws_by_code) for match_id in draws_by_code[code].matches_by_id}
    records_by_draw_code = defaultdict(list)
    for record in records:
        if record.id in draw_codes:
            records_by_draw_code[draw_codes[record.id]].append(record)
        else:
            builder.add_match(record)

    knockout_records = (record for record in records if get_draw_type(record) is DrawType.KNOCKOUT)
    knockout_entry_keys = {side.entry_key for record in knockout_records for side in record.sides} - {""}
    ordered_draws = sorted(records_by_draw_code.items(), key=lambda item: get_draw_sort_key(item[1][0]))
    for position, (draw_code, draw_records) in enumerate(ordered_draws, start=1):
        layout = build_layout(draw_records, draws_by_code[draw_code].cells_by_match_code)
        draw_id = uuid5(builder.category_id, f"draw:{draw_code}")
        draw_type = get_draw_type(draw_records[0])
        qualifier_keys = knockout_entry_keys.intersection(layout.slot_entry_keys)
        builder.rows[Draw].append(
            {
                "id": draw_id,
                "event_id": builder.event_id,
                "category_id": builder.category_id,
                "external_id": draw_code,
                "name": get_draw_name(draw_records[0]),
                "draw_type": draw_type,
                "position": position,
                "has_third_place_match": any(map(is_third_place_match, draw_records)),
                "qualifier_count": len(qualifier_keys) if draw_type is DrawType.GROUP else 0,
                "published_at": get_current_time(),
            }
        )
        for record in draw_records:
            builder.add_match(record, draw_id, layout.cells_by_match_id[record.id])
        add_slots(builder, draw_id, layout.slot_entry_keys)


def get_draw_sort_key(record: MatchRecord) -> tuple[int, str]:
    return list(DrawType).index(get_draw_type(record)), get_draw_name(record)


def add_slots(builder: CategoryRowBuilder, draw_id: UUID, entry_keys: list[str]) -> None:
    for position, entry_key in enumerate(entry_keys, start=1):
        entry = builder.entries_by_key.get(entry_key, {})
        builder.rows[DrawSlot].append(
            {"draw_id": draw_id, "position": position, "entry_id": entry.get("id"), "seed": entry.get("seed")}
        )
