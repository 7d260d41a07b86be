from datetime import timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction
from featherline.modules.events.models import EventStatus
from featherline.modules.feed import statement
from featherline.modules.matches.service import apply_score
from featherline.rules.scoring import GameScore, MatchStatus, Side
from tests.support.factories import CategoryFactory, MatchFactory, PlayerFactory
from tests.support.follows import create_follower

MAX_PAGE_COUNT = 10

with_each_unlisted_match = pytest.mark.parametrize(
    "attributes",
    [{"is_published": False}, {"category__event__is_public": False}, {"category__event__status": EventStatus.DRAFT}],
)


@pytest.fixture
def player(app):
    return PlayerFactory()


def create_match(player, **attributes):
    return MatchFactory(sides=([player], [PlayerFactory()]), **attributes)


def offset_current_time(**offset):
    return get_current_time() + timedelta(**offset)


def list_all_items(client, user):
    """Read the feed two items at a time, so that every test also exercises the cursor."""
    items, cursor = [], None
    for _ in range(MAX_PAGE_COUNT):
        page = client.get("/feed", user=user, query_string={"limit": 2, "cursor": cursor}).json
        items += page["items"]
        if not (cursor := page["nextCursor"]):
            return items
    raise AssertionError(f"feed has more than {MAX_PAGE_COUNT} pages")


def list_feed_events(socket_events):
    commit_transaction()
    return [event for event in socket_events if event.name == "feed:item"]


def test_newly_drawn_match_of_followed_player_appears(client, player):
    user = create_follower(player)
    match = create_match(player)
    MatchFactory()

    [item] = list_all_items(client, user)

    assert (item["matchId"], item["match"]["id"], item["reason"]) == (str(match.id), str(match.id), "followed_player")


def test_match_of_followed_event_appears(client):
    user = create_follower(MatchFactory(finished=True).event)

    assert [item["reason"] for item in list_all_items(client, user)] == ["followed_event"]


def test_match_followed_several_times_appears_once(client):
    players = PlayerFactory.create_batch(2)
    user = create_follower(*players, MatchFactory(sides=(players[:1], players[1:])).event)

    assert [item["reason"] for item in list_all_items(client, user)] == ["followed_player"]


def test_order_is_live_recent_upcoming_earlier(client, player):
    expected = [
        ("live", create_match(player, status=MatchStatus.LIVE, started_at=offset_current_time(hours=-1))),
        ("recent", create_match(player, finished=True)),
        ("recent", create_match(player, finished=True, finished_at=offset_current_time(days=-1))),
        ("upcoming", create_match(player, scheduled_at=offset_current_time(hours=2))),
        ("upcoming", create_match(player, scheduled_at=offset_current_time(days=90))),
        ("earlier", create_match(player, finished=True, finished_at=offset_current_time(days=-5))),
        ("earlier", create_match(player, finished=True, finished_at=offset_current_time(days=-6))),
        ("earlier", create_match(player, finished=True, finished_at=offset_current_time(days=-4000))),
    ]

    items = list_all_items(client, create_follower(player))

    assert [(item["section"], item["id"]) for item in items] == [(name, str(match.id)) for name, match in expected]


def test_followed_event_shows_only_imminent_scheduled_matches(client):
    category = CategoryFactory()
    imminent = MatchFactory(category=category, scheduled_at=offset_current_time(minutes=20))
    MatchFactory(category=category, scheduled_at=offset_current_time(days=1))

    assert [item["id"] for item in list_all_items(client, create_follower(category.event))] == [str(imminent.id)]


def test_follows_share_limit_of_earlier_matches_equally(client, monkeypatch):
    monkeypatch.setattr(statement, "MAX_EARLIER_MATCH_COUNT", 2)
    monkeypatch.setattr(statement, "SELECT_FEED_ROWS", statement.build_feed_statement())
    players = PlayerFactory.create_batch(2)
    latest_matches = [
        create_match(player, finished=True, finished_at=offset_current_time(days=-5)) for player in players
    ]
    create_match(players[0], finished=True, finished_at=offset_current_time(days=-6))

    items = list_all_items(client, create_follower(*players))

    assert {item["id"] for item in items} == {str(match.id) for match in latest_matches}


def test_feed_is_empty_without_follows(client):
    MatchFactory(finished=True)

    assert list_all_items(client, create_follower()) == []


def test_match_with_unknown_opponent_is_excluded(client, player):
    MatchFactory(sides=([player, PlayerFactory()], []))

    assert list_all_items(client, create_follower(player)) == []


@with_each_unlisted_match
def test_unlisted_match_is_excluded(client, player, attributes):
    create_match(player, finished=True, **attributes)

    assert list_all_items(client, create_follower(player)) == []


def test_feed_item_is_emitted_at_start_and_end_only(player, socket_events):
    match = create_match(player)
    create_follower(player)

    apply_score(match, MatchStatus.LIVE, [GameScore(1, 0)], None)
    apply_score(match, MatchStatus.LIVE, [GameScore(2, 0)], None)
    apply_score(match, MatchStatus.RETIRED, [GameScore(2, 0)], Side.A)

    assert [event.payload for event in list_feed_events(socket_events)] == [
        {"matchId": str(match.id), "status": "live"},
        {"matchId": str(match.id), "status": "retired"},
    ]


def test_feed_item_reaches_each_follower_once(player, socket_events):
    match = create_match(player)
    followers = [create_follower(player), create_follower(match.event), create_follower(player, match.event)]
    create_follower(PlayerFactory())

    apply_score(match, MatchStatus.LIVE, [], None)

    [event] = list_feed_events(socket_events)
    assert sorted(event.rooms) == sorted(f"user:{user.id}" for user in followers)


@with_each_unlisted_match
def test_unlisted_match_emits_no_feed_item(player, socket_events, attributes):
    create_follower(player)

    apply_score(create_match(player, **attributes), MatchStatus.LIVE, [], None)

    assert list_feed_events(socket_events) == []
