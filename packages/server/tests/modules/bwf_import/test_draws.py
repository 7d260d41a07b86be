import pytest

from dev.bwf_samples.draws import list_seeded_slots, play_group_category, play_open_category
from dev.bwf_samples.players import build_side
from featherline.modules.events.models import Category, CategoryFormat
from featherline.modules.matches.models import Match
from tests.support.bwf import build_knockout, build_match, build_tournament, get_only_row, import_documents, list_rows


def get_draws(client):
    return client.get(f"/categories/{get_only_row(Category).id}/draws").json["items"]


def list_positions(draw):
    return [(match["round"], match["roundNumber"], match["position"]) for match in draw["matches"]]


def test_bye_is_empty_slot_without_match(client):
    import_documents(build_knockout([0, None, 2, 1]))

    (draw,) = get_draws(client)

    assert [slot["entryId"] is None for slot in draw["slots"]] == [False, True, False, False]
    assert list_positions(draw) == [("Semi-final", 1, 2), ("Final", 2, 1)]


def test_slots_carry_seeds(client):
    import_documents(build_knockout([0, 3, 2, 1]))

    assert [slot["seed"] for slot in get_draws(client)[0]["slots"]] == [1, None, None, 2]


@pytest.mark.parametrize("grid", [None, "Error: no draw"])
def test_draw_without_grid_gets_same_bracket(app, grid):
    draw = build_knockout(list_seeded_slots([*range(15), None]))
    import_documents(draw)
    matches = [match | {"code": str(index)} for index, match in enumerate(reversed(draw["matches"]))]

    report = import_documents({"results": grid, "matches": matches})

    assert (report.skipped_files, report.changed_event_ids) == ([], set())


def test_third_place_match_is_second_in_final_round(client):
    document = build_knockout()
    document["matches"].append(document["matches"][0] | {"id": 9, "code": "9", "roundName": "3/4"})
    import_documents(document)

    assert list_positions(get_draws(client)[0])[-2:] == [("Final", 2, 1), ("Third place", 2, 2)]


def test_qualifying_draw_precedes_main_draw(client):
    import_documents(*(draw.build_document() for draw in play_open_category(build_tournament(), "MS")))

    draws = [(draw["name"], draw["drawType"], len(draw["slots"])) for draw in get_draws(client)]

    assert draws == [("Qualifying", "qualifying", 8), ("Main draw", "knockout", 32)]


def test_group_standings_lead_to_knockout(client):
    import_documents(*(draw.build_document() for draw in play_group_category(build_tournament(), "XD")))

    *groups, knockout = get_draws(client)

    qualifier_ids = {standing["entryId"] for group in groups for standing in group["standings"][:2]}
    assert qualifier_ids == {slot["entryId"] for slot in knockout["slots"]}
    assert get_only_row(Category).format is CategoryFormat.GROUPS_KNOCKOUT


def test_categories_follow_discipline_order(app):
    tournament = build_tournament()
    import_documents(*(build_knockout([0, 1], tournament, name) for name in ["team", "XD", "MD", "WS", "WD", "MS"]))

    assert list_rows(Category.name, Category.position) == ["MS", "WS", "MD", "WD", "XD", "Team"]


def test_day_match_belongs_to_no_draw(app):
    import_documents([build_match(roundName="R16")])

    match = get_only_row(Match)
    assert (match.round, match.draw_id) == ("Last 16", None)


def test_player_can_have_two_partners_in_one_category(app):
    import_documents([build_match("MD")])
    match = build_match("MD", id=2)
    match["team1"]["players"][1] = build_side("MD", 5)["players"][0]

    import_documents([match])

    assert len(set(list_rows(Match.entry_a_id))) == 2


def test_draw_above_size_limit_is_skipped(app):
    draw = build_knockout()
    draw["results"]["9-999"] = draw["results"].pop("1-0")

    report = import_documents(draw)

    assert [file.message for file in report.skipped_files] == ["This draw has more than 512 positions"]
