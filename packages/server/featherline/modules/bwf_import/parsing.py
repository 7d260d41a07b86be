"""Recognises a BWF file by its content and reads it into snapshots. Touches no database."""

import json
import re
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AliasPath, BeforeValidator, Field, TypeAdapter, ValidationError

from featherline.core.validation_messages import build_field_messages
from featherline.modules.bwf_import.biographies import PlayerSummaryRecord
from featherline.modules.bwf_import.records import (
    BwfList,
    ExternalId,
    MatchRecord,
    Record,
    Text,
    TournamentRecord,
    convert_to_list,
)
from featherline.modules.bwf_import.results import read_result
from featherline.modules.bwf_import.snapshots import DrawSnapshot, GridCell, PlayerSnapshot, TournamentSnapshot

MAX_DRAW_SIZE = 512
GRID_KEY_PATTERN = re.compile(r"(\d)-(\d{1,3})")
UNKNOWN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
UNKNOWN_FORMAT_MESSAGE = "This is not a BWF calendar, tournament, draw list, draw, match list or player summary"
NO_CODE_MESSAGE = "Its matches have no tournamentCode. Name their event (--event on the command line) and try again"


class InvalidFileError(ValueError):
    """The message is shown to the operator after the file's name."""


@dataclass
class FileContent:
    # Keyed by the tournament's code, or by `None` for the event that the operator named.
    tournaments: dict[str | None, TournamentSnapshot] = field(default_factory=lambda: defaultdict(TournamentSnapshot))
    players: dict[str, PlayerSnapshot] = field(default_factory=lambda: defaultdict(PlayerSnapshot))
    match_count: int = 0
    warnings: list[str] = field(default_factory=list)


def parse_grid_keys(results: object) -> dict[GridCell, object]:
    """Drop what is not a cell: a group's junk key, or an error string in place of the grid."""
    if not isinstance(results, dict):
        return {}
    key_matches = filter(None, map(GRID_KEY_PATTERN.fullmatch, results))
    return {(int(key_match[1]), int(key_match[2])): results[key_match[0]] or {} for key_match in key_matches}


class GridCellRecord(Record):
    code: Annotated[Text | None, Field(validation_alias=AliasPath("match", "code"))] = None
    # In the grid, `tournamentCode` holds the numeric id instead of the GUID.
    tournament_id: Annotated[ExternalId | None, Field(validation_alias=AliasPath("match", "tournamentCode"))] = None


class DrawFile(Record):
    results: Annotated[dict[GridCell, GridCellRecord], BeforeValidator(parse_grid_keys), Field(default_factory=dict)]
    matches: Annotated[BwfList[MatchRecord], Field(max_length=MAX_DRAW_SIZE)]


class CalendarMonth(Record):
    tournaments: BwfList[TournamentRecord]


MATCH_LIST_ADAPTER = TypeAdapter(list[MatchRecord])
CALENDAR_ADAPTER = TypeAdapter(list[CalendarMonth])


def parse_file(data: bytes, event_name: str | None) -> FileContent:
    """`event_name` is the event of matches that have no `tournamentCode`. Raises `InvalidFileError`."""
    try:
        document = json.loads(data)
    except (ValueError, RecursionError) as error:
        raise InvalidFileError(f"This is not valid JSON: {error}") from error

    try:
        return parse_document(document, event_name)
    except ValidationError as error:
        field_path, message = next(iter(build_field_messages(error).items()))
        raise InvalidFileError(f"{message} (at {field_path})") from error


def parse_document(document: object, event_name: str | None) -> FileContent:
    match document:
        case {"team1": _}:
            return parse_day_matches([document], event_name)
        case [] | [{"team1": _}, *_] | {"0": _}:
            return parse_day_matches(convert_to_list(document), event_name)
        case {"matches": _}:
            return parse_draw(DrawFile.model_validate(document), event_name)
        case {"results": results} if not results or isinstance(results, str):
            return FileContent(warnings=["BWF’s reply holds no data"])
        case {"results": {"name_display": _} as results}:
            summary = PlayerSummaryRecord.model_validate(results)
            return FileContent(players={summary.id: PlayerSnapshot(summary=summary)})
        case {"results": {"code": _} as results}:
            detail = TournamentRecord.model_validate(results)
            return FileContent({detail.code: TournamentSnapshot(code=detail.code, detail=detail)})
        case {"results": results}:
            return parse_result_list(convert_to_list(results))
    raise InvalidFileError(UNKNOWN_FORMAT_MESSAGE)


def parse_result_list(results: object) -> FileContent:
    match results:
        case [{"tournaments": _}, *_]:
            entries = [entry for month in CALENDAR_ADAPTER.validate_python(results) for entry in month.tournaments]
            return FileContent(
                {entry.code: TournamentSnapshot(code=entry.code, calendar_entry=entry) for entry in entries}
            )
        case [{"value": _, "text": _}, *_]:
            # A draw list names no tournament, and each draw file gives its own name, type and size.
            return FileContent()
    raise InvalidFileError(UNKNOWN_FORMAT_MESSAGE)


def parse_day_matches(items: object, event_name: str | None) -> FileContent:
    records = MATCH_LIST_ADAPTER.validate_python(items)
    content = summarize_matches(records, event_name, is_draw_file=False)
    for record in records:
        content.tournaments[record.tournament_code or None].day_matches_by_id[record.id] = record
    return content


def parse_draw(draw_file: DrawFile, event_name: str | None) -> FileContent:
    content = summarize_matches(draw_file.matches, event_name, is_draw_file=True)
    cells_by_match_code = {record.code: cell for cell, record in draw_file.results.items() if record.code}
    tournament_ids = (record.tournament_id or "" for record in draw_file.results.values())
    external_id = next(filter(str.isdecimal, tournament_ids), None)

    for record in draw_file.matches:
        tournament = content.tournaments[record.tournament_code or None]
        draw_code = record.draw_code or record.draw_name or record.discipline
        if draw_code not in tournament.draws_by_code:
            tournament.external_id = external_id
            tournament.draws_by_code[draw_code] = DrawSnapshot(
                matches_by_id={}, cells_by_match_code=cells_by_match_code
            )
        tournament.draws_by_code[draw_code].matches_by_id[record.id] = record
    return content


def summarize_matches(records: list[MatchRecord], event_name: str | None, *, is_draw_file: bool) -> FileContent:
    """Collect the players, the warnings and an empty snapshot for each tournament of `records`."""
    content = FileContent(warnings=[] if records else ["This file holds no matches"])
    for code in {record.tournament_code or None for record in records}:
        if not (code or event_name):
            raise InvalidFileError(NO_CODE_MESSAGE)
        content.tournaments[code] = TournamentSnapshot(code=code, operator_name=None if code else event_name)

    for record in (*records, *(rubber for tie in records for rubber in tie.rubbers)):
        content.match_count += 1
        add_appearances(content, record, is_draw_file)
        if warning := read_result(record).warning:
            stage_name = " ".join(filter(None, [record.draw_name or record.discipline, record.round_name]))
            content.warnings.append(f"Match {record.id} ({stage_name}) {warning}")
    return content


def add_appearances(content: FileContent, record: MatchRecord, is_draw_file: bool) -> None:
    played_at = record.approximate_time or UNKNOWN_TIME
    for side in record.sides:
        for player in side.players:
            # In a tie, only the team has a country.
            if not player.country_code:
                player.country_code = side.country_code
            rank = (bool(player.country_code), played_at, record.id, is_draw_file)
            content.players[player.id].add_appearance(rank, player)
