import pytest

from featherline.modules.player_directory import search
from featherline.modules.player_directory.popularity import refresh_popularity
from tests.support.factories import MatchFactory, PlayerFactory
from tests.support.follows import create_follower


def list_names(client, path="/players", user=None, **parameters):
    return [player["name"] for player in client.get(path, user=user, query_string=parameters).json["items"]]


@pytest.mark.parametrize("text", ["young an se", "an se young", "AN SE-YOUNG"])
def test_whole_words_in_any_order_outrank_popular_substring_match(client, text):
    PlayerFactory(name="AN Se Young")
    PlayerFactory(name="Sean Young", popularity=500)

    assert list_names(client, query=text) == ["AN Se Young", "Sean Young"]


def test_short_text_matches_word_prefixes_only(client):
    PlayerFactory(name="Dan Osei")
    PlayerFactory(name="Ruth Anand")

    assert list_names(client, query="an") == ["Ruth Anand"]


def test_word_prefix_outranks_other_substring(client):
    PlayerFactory(name="Carmina Ortiz", popularity=500)
    PlayerFactory(name="Mina Park")

    assert list_names(client, query="min") == ["Mina Park", "Carmina Ortiz"]


@pytest.mark.parametrize("text", ["jozef krol", "KRÓL", "harbour"])
def test_search_covers_name_and_club_without_case_or_accents(client, text):
    PlayerFactory(name="Józef Król", club_name="Harbour Shuttlers")
    PlayerFactory()

    assert list_names(client, query=text) == ["Józef Król"]


@pytest.mark.parametrize("text", ["%", "_", ".*", "("])
def test_pattern_characters_match_nothing(client, text):
    PlayerFactory()

    assert list_names(client, query=text) == []


def test_player_with_more_matches_ranks_first(client):
    for name, match_count in [("Ada Lee", 1), ("Ben Lee", 2), ("Kim Lee", 0)]:
        MatchFactory.create_batch(match_count, sides=([PlayerFactory(name=name)], [PlayerFactory()]))

    refresh_popularity()

    assert list_names(client, query="lee") == ["Ben Lee", "Ada Lee", "Kim Lee"]


def test_whole_word_match_is_found_beyond_candidate_limit(client, monkeypatch):
    monkeypatch.setattr(search, "MAX_CANDIDATE_COUNT", 2)
    PlayerFactory.create_batch(3, name="Julian Frank", popularity=500)
    PlayerFactory(name="Li An")

    assert list_names(client, query="li an")[0] == "Li An"


def test_search_pages_return_each_namesake_once(client):
    players = PlayerFactory.create_batch(3, name="Kim Tran")

    first_page = client.get("/players?query=kim&limit=2").json
    second_page = client.get(f"/players?query=kim&limit=2&cursor={first_page['nextCursor']}").json

    player_ids = [player["id"] for player in first_page["items"] + second_page["items"]]
    assert sorted(player_ids) == sorted(str(player.id) for player in players)


def test_external_id_filter_is_exact(client):
    PlayerFactory(name="Hana Cho", external_id="123")
    PlayerFactory(external_id="1234")

    assert list_names(client, externalId="123") == ["Hana Cho"]


@pytest.mark.parametrize("path", ["/players", "/players?query=guest", "/players/suggestions"])
def test_unsearchable_player_is_not_listed(client, path):
    PlayerFactory(name="Guest", is_searchable=False)

    assert client.get(path).json["items"] == []


def test_followers_raise_player_in_suggestions(client):
    MatchFactory()
    create_follower(PlayerFactory(name="Lena Vogt"))

    refresh_popularity()

    assert list_names(client, "/players/suggestions")[0] == "Lena Vogt"


def test_suggestions_exclude_current_user_and_followed_players(client):
    PlayerFactory(name="Lena Vogt")
    user = create_follower(PlayerFactory())

    assert list_names(client, "/players/suggestions", user) == ["Lena Vogt"]
