from datetime import UTC, datetime, timedelta

import pytest

from featherline.core.clock import get_current_time
from featherline.core.database import commit_transaction, db
from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.membership import leave_club
from featherline.modules.clubs.tasks import recount_all_wins
from featherline.modules.matches.service import apply_score
from featherline.rules.scoring import GameScore, MatchStatus, Side
from tests.support.client import build_auth_headers
from tests.support.clubs import create_club, create_member
from tests.support.factories import MatchFactory, PlayerFactory, UserFactory


def record_win(user, opponent=None, status=MatchStatus.FINISHED):
    match = MatchFactory(sides=([user.player], [opponent.player if opponent else PlayerFactory()]))
    apply_score(match, status, [GameScore(21, 10)] * 2, Side.A)
    return match


def get_win_count(client, club):
    return client.get(f"/clubs/{club.id}").json["winCount"]


def test_list_orders_by_wins_across_pages(client, club):
    create_club(name="Abbey")
    record_win(create_member(create_club(name="Severn")))

    first_page = client.get("/clubs?limit=2").json
    items = first_page["items"] + client.get("/clubs", query_string={"cursor": first_page["nextCursor"]}).json["items"]

    assert [(item["name"], item["rank"]) for item in items] == [("Severn", 1), ("Abbey", 2), ("Riverside Smash", 2)]


def test_search_matches_city_and_keeps_overall_rank(client, club, admin):
    record_win(admin)
    create_club(name="Volant", city="Orléans")

    items = client.get("/clubs?query=orleans").json["items"]

    assert [(item["name"], item["rank"]) for item in items] == [("Volant", 2)]


def test_detail_shows_rank_among_clubs(client, club):
    record_win(create_member(create_club()))

    body = client.get(f"/clubs/{club.id}").json

    assert (body["rank"], body["clubCount"]) == (2, 2)


def test_win_count_sums_members_wins(client, club, admin):
    member = create_member(club)
    record_win(admin, member)
    record_win(member)

    assert get_win_count(client, club) == 2


def test_walkover_is_not_counted(client, club, admin):
    record_win(admin, status=MatchStatus.WALKOVER)

    assert get_win_count(client, club) == 0


def test_win_of_previous_year_is_not_counted(client, club, admin):
    record_win(admin).finished_at = datetime(get_current_time().year, 1, 1, tzinfo=UTC) - timedelta(seconds=1)

    assert get_win_count(client, club) == 0


def test_win_count_resets_in_new_year(client, club, admin, time_machine):
    record_win(admin)
    assert get_win_count(client, club) == 1

    time_machine.move_to(datetime(get_current_time().year + 1, 1, 1, tzinfo=UTC))

    assert get_win_count(client, club) == 0


def test_win_count_follows_cleared_result(client, club, admin):
    match = record_win(admin)
    assert get_win_count(client, club) == 1

    apply_score(match, MatchStatus.SCHEDULED, [], None)

    assert get_win_count(client, club) == 0


def test_win_count_follows_event_visibility(client, club, admin):
    match = record_win(admin)
    assert get_win_count(client, club) == 1

    match.event.is_public = False

    assert get_win_count(client, club) == 0


def test_win_count_excludes_former_member(client, club, admin):
    record_win(admin)
    assert get_win_count(client, club) == 1

    leave_club(club.id, admin)

    assert get_win_count(client, club) == 0


def test_periodic_recount_covers_deleted_match(client, club, admin):
    match = record_win(admin)
    assert get_win_count(client, club) == 1
    db.session.delete(match)
    commit_transaction()

    recount_all_wins()

    assert get_win_count(client, club) == 0


def test_ranking_orders_members_by_wins_across_pages(client, club, admin):
    member = create_member(club, display_name="Theo Marsh")
    record_win(member, admin)
    record_win(member)
    path = f"/clubs/{club.id}/ranking"

    first_page = client.get(path, query_string={"limit": 1}).json
    items = first_page["items"] + client.get(path, query_string={"cursor": first_page["nextCursor"]}).json["items"]

    assert [(item["rank"], item["player"]["name"], item["played"], item["won"]) for item in items] == [
        (1, "Theo Marsh", 2, 2),
        (2, "Mina Park", 1, 0),
    ]


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [("/clubs", 3), ("/clubs/{}/members", 2), ("/clubs/{}/ranking", 2), ("/clubs/{}/applications", 4)],
)
def test_list_uses_fixed_query_count(client, club, admin, record_queries, path, expected_query_count):
    for _ in range(3):
        create_club()
        create_member(club)
        create_application(club.id, UserFactory(), None)
    path, headers = path.format(club.id), build_auth_headers(admin)

    with record_queries() as statements:
        client.get(path, headers=headers)

    assert len(statements) == expected_query_count
