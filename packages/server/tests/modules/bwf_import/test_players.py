import pytest

from dev.bwf_samples.players import build_player_summary, build_side
from featherline.modules.bwf_import.biographies import PlayerSummaryRecord, format_biography
from featherline.modules.events.models import Event
from featherline.modules.players.models import Player
from tests.support.bwf import build_match, get_only_row, import_documents, list_rows

PLAYER = build_side("MS", 0)["players"][0]


def build_later_match(**player_fields):
    side = {"players": [PLAYER | player_fields]}
    return build_match(id=2, tournamentCode="LATER", matchTimeUtc="2026-09-01 10:00:00", team1=side)


def format_fields(**biography):
    return format_biography(PlayerSummaryRecord.model_validate(build_player_summary(PLAYER, **biography)["results"]))


@pytest.mark.parametrize("step", [1, -1])
def test_latest_match_gives_name_and_country_in_any_order(app, step):
    later_match = build_later_match(nameDisplay="Do-hún PYO", countryCode="CAN")

    for document in [[build_match()], [later_match], build_player_summary(PLAYER)][::step]:
        import_documents(document)

    player = list_rows(Player, Player.external_id)[0]
    assert (player.name, player.nationality, player.search_text) == ("Do-hún PYO", "CAN", "do hun pyo")


def test_renamed_player_changes_revision_of_earlier_event(app):
    import_documents([build_match()])
    event = get_only_row(Event)
    revision = event.revision

    import_documents([build_later_match(nameDisplay="New NAME")])

    assert event.revision == revision + 1


def test_namesakes_stay_distinct(app):
    import_documents([build_match(team2={"players": [PLAYER | {"id": "2"}]})])

    assert list_rows(Player.name) == [PLAYER["nameDisplay"]] * 2


def test_summary_creates_searchable_player(app):
    import_documents(build_player_summary(PLAYER, coach="Ada Lund"))

    player = get_only_row(Player)
    assert (player.external_id, player.is_searchable, player.bio_text) == (PLAYER["id"], True, "Coach: Ada Lund")


def test_biography_lists_facts_then_paragraphs():
    text = format_fields(begin_sport="At school.", height="179.00", plays="2", twitter="https://example.com")

    assert text == "Height: 179 cm\nPlays: Left-handed\n\nHow it began: At school."


def test_biography_has_no_html():
    text = format_fields(bwf_bio="<p>Fast &amp; <b>fit</b></p><script>alert(1)</script><![x]><p>Since 2013</p>")

    assert text == "Fast & fit\n\nSince 2013"


def test_biography_without_details_is_null():
    assert format_fields(club=None, coach="", height="0.00") is None
