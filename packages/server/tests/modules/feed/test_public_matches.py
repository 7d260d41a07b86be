import pytest

from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus
from tests.support.factories import MatchFactory
from tests.support.follows import create_follower
from tests.support.play_sessions import create_session


def test_live_matches_report_total_beyond_page(client):
    MatchFactory.create_batch(3, status=MatchStatus.LIVE)

    body = client.get("/matches/live?limit=2").json

    assert (len(body["items"]), body["totalCount"]) == (2, 3)


@pytest.mark.parametrize(
    "attributes",
    [
        {"status": MatchStatus.SCHEDULED},
        {"is_published": False},
        {"category__event__is_public": False},
        {"category__event__status": EventStatus.DRAFT},
        {"category__event__status": EventStatus.FINISHED},
    ],
)
def test_live_matches_are_listed_and_in_play(client, attributes):
    MatchFactory(**{"status": MatchStatus.LIVE} | attributes)

    assert client.get("/matches/live").json["items"] == []


def test_recent_results_are_listed_results_newest_first(client):
    older, newer = MatchFactory.create_batch(2, finished=True)
    MatchFactory(status=MatchStatus.LIVE)
    MatchFactory(finished=True, category__event__is_public=False)

    items = client.get("/matches/recent").json["items"]

    assert [item["id"] for item in items] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize(("path", "expected_count"), [("/matches/live", 0), ("/matches/recent", 0), ("/feed", 2)])
def test_session_matches_appear_in_feed_only(client, path, expected_count):
    attributes = {"category": None, "event": None, "session_id": create_session().id, "discipline": Discipline.MS}
    matches = [MatchFactory(status=MatchStatus.LIVE, **attributes), MatchFactory(finished=True, **attributes)]
    user = create_follower(*(match.participants[0].player for match in matches))

    assert len(client.get(path, user=user).json["items"]) == expected_count
