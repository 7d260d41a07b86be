from datetime import UTC, datetime

from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory, MatchFactory, PlayerFactory, create_staff_user


def test_match_lists_players_of_each_side_in_order(client):
    names = (["Mina", "Theo"], ["Priya", "Omar"])
    match = MatchFactory(sides=[[PlayerFactory(name=name) for name in side] for side in names])

    body = client.get(f"/matches/{match.id}").json

    assert tuple([player["name"] for player in body[side]] for side in ("sideA", "sideB")) == names


def test_unpublished_match_is_visible_to_staff_only(client):
    match = MatchFactory(is_published=False)

    responses = [client.get(f"/matches/{match.id}", user=user) for user in (None, create_staff_user(match.event))]

    assert [response.status_code for response in responses] == [404, 200]


def test_match_of_draft_event_returns_404(client):
    match = MatchFactory(category__event__status=EventStatus.DRAFT)

    assert client.get(f"/matches/{match.id}").status_code == 404


def test_event_matches_page_by_time_with_unscheduled_last(client):
    category = CategoryFactory()
    unscheduled = MatchFactory(category=category)
    scheduled = MatchFactory(category=category, scheduled_at=datetime(2030, 1, 1, 9, tzinfo=UTC))
    path = f"/events/{category.event_id}/matches?limit=1"

    first_page = client.get(path).json
    second_page = client.get(f"{path}&cursor={first_page['nextCursor']}").json

    assert [page["items"][0]["id"] for page in (first_page, second_page)] == [str(scheduled.id), str(unscheduled.id)]


def test_team_tie_has_teams_score_and_rubbers(client):
    category = CategoryFactory(discipline=Discipline.TEAM)
    tie = MatchFactory(category=category, label_a="Harbour", games=[{"a": 1, "b": 0}], sides=([], []))
    rubber = MatchFactory(category=category, discipline=Discipline.MS, tie_id=tie.id, finished=True)

    [body] = client.get(f"/events/{category.event_id}/team-ties").json["items"]

    assert (body["teamA"], body["scoreA"], body["matchIds"]) == ("Harbour", 1, [str(rubber.id)])


def test_unplayed_rubber_is_visible_with_its_tie(client):
    tie = MatchFactory(category__discipline=Discipline.TEAM, sides=([], []))
    rubber = MatchFactory(category=tie.category, discipline=Discipline.MS, tie_id=tie.id, is_published=False)

    assert client.get(f"/matches/{rubber.id}").status_code == 200
