import pytest

from featherline.core.database import db
from featherline.modules.accounts.models import UserBlock
from featherline.modules.clubs.models import Club
from featherline.modules.entries.models import EntryStatus
from featherline.modules.players.models import Source
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory, EntryFactory, MatchFactory, PlayerFactory, UserFactory


@pytest.fixture
def category(app):
    return CategoryFactory(discipline=Discipline.XD)


def create_doubles_results(user, partner, match_count):
    opponents = [opponent.player for opponent in UserFactory.create_batch(2)]
    sides = ([user.player, partner.player], opponents)
    MatchFactory.create_batch(match_count, category__discipline=Discipline.XD, finished=True, sides=sides)


def fetch_page(client, category, user, **query):
    return client.get(f"/categories/{category.id}/partner-candidates", user=user, query_string=query).json


def list_names(page):
    return [item["player"]["name"] for item in page["items"]]


def test_recent_partners_come_before_clubmates_across_pages(client, category):
    club = Club(name="Riverside Smash", city="Leeds")
    db.session.add(club)
    db.session.flush()
    mina, theo, _ = (UserFactory(display_name=name, club_id=club.id) for name in ("Mina", "Theo", "Dan"))
    create_doubles_results(mina, UserFactory(display_name="Jon"), 3)
    create_doubles_results(mina, theo, 2)

    first_page = fetch_page(client, category, mina, limit=1)
    items = first_page["items"] + fetch_page(client, category, mina, cursor=first_page["nextCursor"])["items"]

    assert [(item["player"]["name"], item["matchCount"]) for item in items] == [("Theo", 2), ("Jon", 3), ("Dan", 0)]


def test_users_without_a_club_are_not_clubmates(client, category):
    user, _ = UserFactory.create_batch(2)

    assert list_names(fetch_page(client, category, user)) == []


def test_search_finds_only_other_account_holders(client, category):
    user = UserFactory(display_name="Ana Díaz")
    UserFactory(display_name="Carla Díaz")
    PlayerFactory(name="Imported Diaz", source=Source.BWF)

    assert list_names(fetch_page(client, category, user, query="DIAZ")) == ["Carla Díaz"]


@pytest.mark.parametrize(("status", "is_entered"), [(EntryStatus.APPROVED, True), (EntryStatus.WITHDRAWN, False)])
def test_candidate_with_an_active_entry_is_marked(client, category, status, is_entered):
    EntryFactory(category=category, status=status, players=[UserFactory(display_name="Omar Aziz").player])

    [candidate] = fetch_page(client, category, UserFactory(), query="omar")["items"]

    assert candidate["isEntered"] is is_entered


def test_block_hides_both_users_from_each_other(client, category):
    users = UserFactory.create_batch(2, display_name="Sam")
    db.session.add(UserBlock(blocker_id=users[0].id, blocked_id=users[1].id))

    assert [list_names(fetch_page(client, category, user, query="sam")) for user in users] == [[], []]
