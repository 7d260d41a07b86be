import json

import pytest

from dev.bwf_samples.tournaments import build_calendar
from featherline.modules.bwf_import.parsing import InvalidFileError, parse_file
from tests.support.bwf import build_knockout, build_match, build_score, build_tournament


def parse_json(document, event_name=None):
    return parse_file(json.dumps(document).encode(), event_name)


def convert_lists_to_objects(value):
    if isinstance(value, list):
        value = dict(enumerate(value))
    return {key: convert_lists_to_objects(item) for key, item in value.items()} if isinstance(value, dict) else value


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be"])
def test_encoding_does_not_change_content(encoding):
    document = build_knockout()

    assert parse_file(json.dumps(document, ensure_ascii=False).encode(encoding), None) == parse_json(document)


@pytest.mark.parametrize("document", [build_knockout(), [build_match("team")], build_calendar([build_tournament()])])
def test_object_with_numeric_keys_is_read_as_list(document):
    assert parse_json(convert_lists_to_objects(document)) == parse_json(document)


@pytest.mark.parametrize("match_id", ["12", 12.0])
def test_id_type_does_not_change_content(match_id):
    assert parse_json([build_match(id=match_id)]) == parse_json([build_match(id=12)])


def test_null_side_is_read_as_empty_side():
    assert parse_json([build_match(team2=None)]) == parse_json([build_match(team2={"players": []})])


def test_draw_list_is_accepted_without_warning():
    assert parse_json({"results": [{"value": "1", "text": "MS", "type": 0, "size": 32}]}).warnings == []


@pytest.mark.parametrize("results", [None, {}, "Error"])
def test_empty_reply_gives_warning(results):
    assert parse_json({"results": results}).warnings == ["BWF’s reply holds no data"]


@pytest.mark.parametrize("data", [b"", b'{"results": [', b"<html>", b"\xff\xff\xff", b"[" * 100_000], ids=len)
def test_invalid_json_is_refused(data):
    with pytest.raises(InvalidFileError, match="not valid JSON"):
        parse_file(data, None)


@pytest.mark.parametrize("document", [{"name": "package"}, [1, 2], None, {"results": [{"rank": 1}]}])
def test_unknown_format_is_refused(document):
    with pytest.raises(InvalidFileError, match="not a BWF calendar"):
        parse_json(document)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"tournamentCode": None}, "--event"),
        ({"winner": 3}, "0.winner"),
        ({"courtName": "Court\0"}, "0.courtName"),
        ({"courtName": "\ud800"}, "0.courtName"),
        ({"courtName": "x" * 301}, "at most 300"),
        ({"matchTimeUtc": "9999-12-31 23:59:00"}, "0.matchTimeUtc"),
        ({"score": build_score((2**40, 0))}, "0.score.0.home"),
        ({"matchTypeId": 9, "matchTypeValue": None}, "no known matchTypeId"),
        ({"team2": build_match()["team1"]}, "one player twice"),
    ],
)
def test_invalid_match_is_refused_with_its_cause(fields, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_json([build_match(**fields)])
