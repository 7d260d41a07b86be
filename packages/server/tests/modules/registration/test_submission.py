from datetime import timedelta

import pytest
from sqlalchemy import func, select

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.accounts.models import UserBlock
from featherline.modules.accounts.service import get_or_create_user
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.events.models import EventStatus
from featherline.modules.players.models import Source
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory, EntryFactory, PlayerFactory, UserFactory
from tests.support.registration import FORM_DATA, post_entry, publish_empty_draw


def count_entries():
    return db.session.scalar(select(func.count(Entry.id)))


def test_singles_entry_is_pending_review(client):
    user = UserFactory()

    response = post_entry(client, CategoryFactory(), user)

    assert (response.status_code, response.json["status"]) == (201, "pending_review")
    assert (response.json["playerIds"], response.json["formData"]) == ([str(user.player_id)], FORM_DATA)


@pytest.mark.parametrize(("discipline", "invitee_count"), [("XD", 1), ("3v3", 2), ("team", 2), ("team", 5)])
def test_entry_with_invitees_is_pending_partner(client, discipline, invitee_count):
    category = CategoryFactory(discipline=discipline)

    entry = post_entry(client, category, UserFactory(), *UserFactory.create_batch(invitee_count)).json

    assert (entry["status"], len(entry["playerIds"])) == ("pending_partner", 1)
    assert [invite["status"] for invite in entry["invites"]] == ["sent"] * invitee_count


@pytest.mark.parametrize(
    ("discipline", "invitee_count", "expected_message"),
    [
        ("MS", 1, "Singles has no partner"),
        ("MD", 0, "Pick a partner"),
        ("MD", 2, "This entry takes at most 2 players"),
        ("3v3", 1, "Pick at least 2 teammates"),
        ("3v3", 3, "This entry takes at most 3 players"),
        ("team", 1, "Pick at least 2 teammates"),
    ],
)
def test_wrong_player_count_creates_no_entry(client, discipline, invitee_count, expected_message):
    category = CategoryFactory(discipline=discipline)

    response = post_entry(client, category, UserFactory(), *UserFactory.create_batch(invitee_count))

    assert (response.status_code, response.json["fields"]) == (422, {"invitees": expected_message})
    assert count_entries() == 0


@pytest.mark.parametrize(("team_name", "expected_name"), [("Net Ninjas", "Net Ninjas"), ("", "Team 1")])
def test_team_entry_has_a_name(client, team_name, expected_name):
    category = CategoryFactory(discipline=Discipline.TEAM)

    response = post_entry(client, category, *UserFactory.create_batch(3), teamName=team_name)

    assert response.json["teamName"] == expected_name


@pytest.mark.parametrize("status", [EntryStatus.PENDING_PARTNER, EntryStatus.PENDING_REVIEW, EntryStatus.APPROVED])
def test_active_entry_counts_towards_capacity(client, status):
    category = EntryFactory(category__max_entries=1, status=status).category

    response = post_entry(client, category, UserFactory())

    assert (response.status_code, response.json["message"], count_entries()) == (409, "Category full", 1)


@pytest.mark.parametrize("status", [EntryStatus.REJECTED, EntryStatus.WITHDRAWN])
def test_inactive_entry_frees_capacity_and_its_player(client, status):
    user = UserFactory()
    category = EntryFactory(category__max_entries=1, status=status, players=[user.player]).category

    assert post_entry(client, category, user).status_code == 201


def test_second_entry_in_a_category_returns_409_naming_the_first(client):
    user, category = UserFactory(), CategoryFactory(name="MS A")
    first_entry = post_entry(client, category, user).json

    response = post_entry(client, category, user)

    assert (response.status_code, response.json["message"]) == (409, "You’re already entered in MS A")
    assert response.json["entryId"] == first_entry["id"]


def test_retry_with_idempotency_key_returns_the_same_entry(client):
    user, category = UserFactory(), CategoryFactory(max_entries=1)

    first, second = (post_entry(client, category, user, idempotencyKey="draft-1") for _ in range(2))

    assert (second.status_code, second.json["id"], count_entries()) == (201, first.json["id"], 1)


@pytest.mark.parametrize(
    ("event_fields", "expected_status_code"),
    [
        ({"event__status": EventStatus.DRAFT}, 404),
        ({"event__status": EventStatus.REGISTRATION_CLOSED}, 409),
        ({"event__status": EventStatus.IN_PROGRESS}, 409),
        ({"event__registration_closes_at": get_current_time() - timedelta(minutes=1)}, 409),
        ({"event__source": Source.BWF}, 403),
    ],
)
def test_registration_requires_an_open_platform_event(client, event_fields, expected_status_code):
    assert post_entry(client, CategoryFactory(**event_fields), UserFactory()).status_code == expected_status_code


def test_reopened_registration_excludes_categories_with_a_published_draw(client):
    category = CategoryFactory()
    publish_empty_draw(category)

    assert post_entry(client, category, UserFactory()).json["code"] == "draw_published"


def test_registration_requires_sign_in(client):
    assert post_entry(client, CategoryFactory(), None).status_code == 401


def test_each_invalid_field_has_a_message(client):
    form_data = {"name": " ", "gender": "x", "birthYear": 1800, "phone": "call me", "club": "c" * 101}

    response = post_entry(client, CategoryFactory(), UserFactory(), formData=form_data)

    assert (response.status_code, set(response.json["fields"])) == (422, {f"formData.{key}" for key in form_data})


def test_only_the_name_is_required_at_submission(client):
    form_data = {"name": "Mina Park", "birthYear": None, "phone": "", "club": ""}

    response = post_entry(client, CategoryFactory(), UserFactory(), formData=form_data)

    assert (response.status_code, response.json["missingFields"]) == (201, ["gender", "birthYear", "phone"])


def test_form_fills_only_empty_profile_fields(client):
    user = get_or_create_user("new@example.com")
    user.birth_year = 1980

    post_entry(client, CategoryFactory(), user)

    assert (user.player.name, user.phone, user.birth_year) == ("Mina Park", FORM_DATA["phone"], 1980)


@pytest.mark.parametrize(
    "create_player",
    [
        lambda: PlayerFactory(source=Source.BWF),
        lambda: PlayerFactory(owner_user_id=UserFactory().id),
        lambda: UserFactory(player=PlayerFactory(anonymised=True)).player,
    ],
    ids=["bwf", "name_only", "anonymised"],
)
def test_player_without_an_account_cannot_be_invited(client, create_player):
    invitees = [{"playerId": str(create_player().id)}]

    response = post_entry(client, CategoryFactory(discipline=Discipline.MD), UserFactory(), invitees=invitees)

    assert (response.status_code, list(response.json["fields"])) == (422, ["invitees.0.playerId"])


def test_submitter_cannot_invite_their_own_address(client):
    user = UserFactory()

    response = post_entry(client, CategoryFactory(discipline="MD"), user, invitees=[{"email": user.email.upper()}])

    assert response.json["fields"] == {"invitees.0.email": "You can’t invite yourself"}


def test_player_cannot_be_invited_twice(client):
    invitee = UserFactory()

    response = post_entry(client, CategoryFactory(discipline="3v3"), UserFactory(), invitee, invitee)

    assert response.json["fields"] == {"invitees.1.playerId": "You’ve already picked this player"}


def test_invitee_requires_a_player_or_an_address(client):
    response = post_entry(client, CategoryFactory(discipline="MD"), UserFactory(), invitees=[{}])

    assert response.json["fields"] == {"invitees.0": "Choose a player or enter an email address"}


def test_blocked_user_cannot_invite_the_blocker(client):
    user, blocker = UserFactory.create_batch(2)
    db.session.add(UserBlock(blocker_id=blocker.id, blocked_id=user.id))

    response = post_entry(client, CategoryFactory(discipline="MD"), user, blocker)

    assert (response.status_code, count_entries()) == (403, 0)


def test_invites_are_rate_limited_per_user(client):
    user = UserFactory()
    invitees = [{"email": f"teammate{index}@example.com"} for index in range(14)]

    responses = [post_entry(client, CategoryFactory(discipline="team"), user, invitees=invitees) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]
