from datetime import timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus
from tests.support.factories import EntryFactory, MatchFactory, PlayerFactory, UserFactory
from tests.support.play_sessions import create_session


@pytest.fixture
def user(app):
    return UserFactory()


def create_own_match(user, **fields):
    return MatchFactory(sides=([PlayerFactory()], [user.player]), **fields)


def list_match_ids(client, user, **query):
    return [match["id"] for match in client.get("/me/matches", user=user, query_string=query).json["items"]]


def test_matches_are_listed_live_first_then_by_time(client, user):
    unscheduled = create_own_match(user)
    later = create_own_match(user, scheduled_at=get_current_time() + timedelta(hours=2))
    sooner = create_own_match(user, scheduled_at=get_current_time() + timedelta(hours=1))
    live = create_own_match(user, status=MatchStatus.LIVE)
    MatchFactory()

    cursor = client.get("/me/matches?limit=2", user=user).json["nextCursor"]

    match_ids = list_match_ids(client, user, limit=2) + list_match_ids(client, user, cursor=cursor)
    assert match_ids == [str(match.id) for match in (live, sooner, later, unscheduled)]


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"category__event__is_public": False}, 1),
        ({"finished": True}, 0),
        ({"is_published": False}, 0),
        ({"category__event__status": EventStatus.DRAFT}, 0),
        ({"category__event__status": EventStatus.FINISHED}, 0),
    ],
)
def test_only_visible_matches_still_to_be_played_are_upcoming(client, user, fields, expected_count):
    create_own_match(user, **fields)

    assert len(list_match_ids(client, user)) == expected_count


@pytest.mark.parametrize(("minutes_after_end", "expected_count"), [(-1, 1), (1, 0)])
def test_session_match_is_upcoming_until_the_session_ends(
    client, user, time_machine, minutes_after_end, expected_count
):
    play_session = create_session(user)
    create_own_match(user, session_id=play_session.id, event=None, category=None, discipline=Discipline.MS)
    time_machine.move_to(play_session.end_at + timedelta(minutes=minutes_after_end))

    assert len(list_match_ids(client, user)) == expected_count


def test_team_tie_is_listed_for_every_team_member(client, user):
    entry = EntryFactory(category__discipline=Discipline.TEAM, players=[user.player])
    tie = MatchFactory(category=entry.category, entry_b_id=entry.id, sides=([], []))

    assert list_match_ids(client, user) == [str(tie.id)]


def test_past_period_lists_results_newest_first(client, user):
    older, newer = (create_own_match(user, finished=True) for _ in range(2))
    create_own_match(user)

    assert list_match_ids(client, user, period="past") == [str(newer.id), str(older.id)]


def test_matches_can_be_filtered_by_event(client, user):
    match, _ = (create_own_match(user) for _ in range(2))

    assert list_match_ids(client, user, eventId=match.event_id) == [str(match.id)]
