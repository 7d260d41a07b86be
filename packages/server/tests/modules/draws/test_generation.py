import pytest

from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.entries.models import EntryStatus
from featherline.modules.events.models import CategoryFormat, EventStatus, StaffRole
from featherline.rules.disciplines import Discipline
from tests.support.draws import create_draft_draw, create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, PlayerFactory, create_staff_user


def post_draws(client, drawn, action="", **body):
    return client.post(f"/organiser/categories/{drawn.category.id}/draws{action}", user=drawn.organiser, json=body)


def test_stored_random_seed_reproduces_the_draw(client):
    drawn = create_draft_draw(11)
    first_page = post_draws(client, drawn).json

    [draw] = post_draws(client, drawn, randomSeed=first_page["randomSeed"]).json["items"]

    assert draw["slots"] == first_page["items"][0]["slots"]


def test_fewer_than_two_approved_entries_are_refused(client):
    drawn = create_draft_draw(2)
    drawn.entries[0].set_status(EntryStatus.PENDING_REVIEW)

    assert post_draws(client, drawn).json["code"] == "too_few_entries"


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("random_seed", range(4))
def test_club_separation_ignores_letter_case(random_seed):
    category = CategoryFactory()
    club_names = ["Eastside", "EASTSIDE", "Abbey", "abbey"]
    entries = [EntryFactory(category=category, players=[PlayerFactory(club_name=name)]) for name in club_names]

    match = create_draft_draw(entries=entries, options={"random_seed": random_seed}).get_match(1, 1)

    assert {participant.player.club_name.lower() for participant in match.participants} == {"eastside", "abbey"}


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [({"groupCount": 3}, "groupCount"), ({"groupCount": 1, "qualifiersPerGroup": 1}, "qualifiersPerGroup")],
)
def test_impossible_options_are_refused_and_keep_the_draft(client, body, expected_field):
    drawn = create_draft_draw(5, format=CategoryFormat.GROUPS_KNOCKOUT)

    response = post_draws(client, drawn, **body)

    assert (list(response.json["fields"]), len(drawn.list_matches(draw_index=0))) == ([expected_field], 10)


def test_scorer_cannot_generate_a_draw(client):
    drawn = create_draft_draw()
    drawn.organiser = create_staff_user(drawn.category.event, StaffRole.SCORER)

    assert post_draws(client, drawn).status_code == 403


def test_published_draw_cannot_be_generated_again(client):
    assert post_draws(client, create_published_draw()).json["code"] == "draw_published"


def test_draft_can_be_deleted(client):
    drawn = create_draft_draw(6, format=CategoryFormat.GROUPS_KNOCKOUT)
    path = f"/organiser/categories/{drawn.category.id}/draws"

    client.delete(path, user=drawn.organiser)

    assert client.get(path, user=drawn.organiser).json["items"] == []


@pytest.mark.parametrize(
    ("event_status", "expected_status_code"),
    [(EventStatus.DRAFT, 409), (EventStatus.REGISTRATION_OPEN, 409), (EventStatus.REGISTRATION_CLOSED, 200)],
)
def test_publishing_needs_closed_registration(client, event_status, expected_status_code):
    drawn = create_draft_draw(event__status=event_status)

    assert post_draws(client, drawn, "/publish").status_code == expected_status_code


@pytest.mark.parametrize(
    "change_entries",
    [
        lambda drawn: EntryFactory(category=drawn.category),
        lambda drawn: withdraw_entry(drawn.entries[0].id, drawn.organiser),
        lambda drawn: setattr(drawn.entries[0], "seed", 1),
    ],
    ids=["added", "withdrawn", "seeded"],
)
def test_outdated_draft_cannot_be_published(client, change_entries):
    drawn = create_draft_draw()
    change_entries(drawn)

    assert post_draws(client, drawn, "/publish").json["code"] == "draw_outdated"


def test_publishing_uses_the_current_members_of_each_entry(client):
    drawn = create_draft_draw(2)
    drawn.entries[0].members.clear()
    drawn.entries[0].add_member(PlayerFactory(name="Late Substitute"))

    [match] = post_draws(client, drawn, "/publish").json["items"][0]["matches"]

    assert "Late Substitute" in [player["name"] for player in match["sideA"] + match["sideB"]]


def test_unpublishing_hides_the_matches_and_clears_automatic_walkovers(client):
    drawn = create_published_draw()
    withdraw_entry(drawn.entries[0].id, drawn.organiser)

    page = post_draws(client, drawn, "/unpublish").json

    assert ({match["status"] for match in page["items"][0]["matches"]}, page["isOutdated"]) == ({"scheduled"}, True)
    assert client.get(f"/events/{drawn.category.event_id}/matches").json["items"] == []


def test_draw_with_a_result_cannot_be_unpublished(client):
    drawn = create_published_draw()
    drawn.finish_match(drawn.get_match(1, 1))

    assert post_draws(client, drawn, "/unpublish").json["code"] == "match_started"


def test_publishing_uses_the_current_team_names(client):
    drawn = create_draft_draw(2, discipline=Discipline.TEAM, rubbers=["MS"])
    drawn.entries[0].team_name = "Kingswood"

    [tie] = post_draws(client, drawn, "/publish").json["items"][0]["matches"]

    assert {tie["labelA"], tie["labelB"]} == {"Kingswood", "Team 2"}
