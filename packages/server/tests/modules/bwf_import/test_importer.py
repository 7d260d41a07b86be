from itertools import permutations

import pytest

from dev.bwf_samples.players import build_side
from dev.bwf_samples.tournaments import UNPLAYED_FIELDS, build_calendar
from featherline.core.database import db
from featherline.modules.bwf_import.event_storage import delete_events
from featherline.modules.bwf_import.importer import MAX_FILE_BYTES, FileMessage, SourceFile, import_files
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.modules.players.models import Player
from tests.support.bwf import (
    build_knockout,
    build_match,
    build_score,
    build_tournament,
    get_only_row,
    import_documents,
    list_rows,
)

TABLE_NAMES = ["events", "categories", "entries", "entry_players", "draws", "draw_slots", "matches", "match_players"]


def dump_tables(include_column=lambda _name: True):
    dump = {}
    for table_name in TABLE_NAMES:
        rows = db.session.execute(db.metadata.tables[table_name].select()).mappings()
        dump[table_name] = sorted(str([row[name] for name in row if include_column(name)]) for row in rows)
    return dump


def is_content_column(name):
    is_generated_id = name.endswith("id") and name != "external_id"
    return not is_generated_id and name not in ("created_at", "published_at", "revision", "version")


def test_repeated_import_changes_nothing(app, socket_events):
    tournament = build_tournament()
    draws = [build_knockout([0, None, 2, 1], tournament, discipline) for discipline in ("WD", "MS")]
    documents = [build_calendar([tournament]), *draws, build_knockout([0, 1], tournament, "team")]
    import_documents(*documents)
    expected_state = (dump_tables(), list(socket_events))

    import_documents(*documents)

    assert (dump_tables(), socket_events) == expected_state


def test_order_of_separate_runs_does_not_matter(app):
    tournament = build_tournament()
    draw = build_knockout(tournament=tournament)
    day_matches = [draw["matches"][0] | {"courtName": "Court 9"}, draw["matches"][2] | UNPLAYED_FIELDS]
    tie = build_knockout([0, 1], tournament, "team")["matches"][0] | {"tournamentCode": None}

    states = []
    for documents in permutations([build_calendar([tournament]), draw, [*day_matches, tie]]):
        for document in documents:
            import_documents(document, event_name="open 1")
        states.append(dump_tables(is_content_column))
        assert delete_events("Open 1") == 1

    assert states == [states[0]] * 6


def test_calendar_adopts_event_that_operator_named(app):
    import_documents([build_match("team", tournamentCode=None)], event_name="open 1")
    event_id = get_only_row(Event.id)

    import_documents(build_calendar([build_tournament()]))

    assert (get_only_row(Event.id), get_only_row(Event.name)) == (event_id, "Open 1")


def test_changed_score_updates_match_in_place(app, socket_events):
    import_documents([build_match(winner=1, score=build_score((21, 1), (21, 2)))])
    match, revision = get_only_row(Match), get_only_row(Event.revision)
    socket_events.clear()

    import_documents([build_match(winner=1, score=build_score((21, 1), (21, 12)))])

    assert (match.games[1], match.version, match.event.revision) == ({"a": 21, "b": 12}, 2, revision + 1)
    assert [event.name for event in socket_events] == ["event:update", "match:update"]


def test_changed_draw_drops_replaced_rows(app):
    import_documents(build_knockout([0, 3, 2, 1]))

    import_documents(build_knockout([0, 5]))

    players = {participant.player.nationality for participant in get_only_row(Match).participants}
    assert (players, len(list_rows(Entry))) == ({"KOR", "IND"}, 2)


def test_earlier_copy_of_draw_keeps_later_result(app):
    draw = build_knockout([0, 1])
    import_documents(draw)

    import_documents(draw | {"matches": [draw["matches"][0] | UNPLAYED_FIELDS]})

    assert get_only_row(Match.status) == "finished"


def test_invalid_file_is_skipped_whole_and_others_are_imported(app):
    invalid_draw = build_knockout(tournament=build_tournament(2))
    invalid_draw["matches"][-1]["winner"] = "first"

    report = import_documents(invalid_draw, [build_match()])

    assert report.skipped_files == [FileMessage("0.json", "Enter a whole number (at matches.2.winner)")]
    assert list_rows(Event.name) == ["Open 1"]


def test_file_that_violates_constraint_leaves_no_rows(app):
    conflicting_match = build_match(tournamentCode="OTHER", team1=build_side("MS", 7))

    report = import_documents([build_match()], [conflicting_match])

    assert [file.file_name for file in report.skipped_files] == ["1.json"]
    assert (len(list_rows(Event)), len(list_rows(Player))) == (1, 2)


def test_file_above_size_limit_is_not_read(app):
    report = import_files([SourceFile("large.json", MAX_FILE_BYTES + 1, read_bytes=pytest.fail)])

    assert report.skipped_files == [FileMessage("large.json", "A BWF file can be at most 20 MB")]
