import pytest

from featherline.modules.events.models import EventStatus
from tests.support.organiser import OrganiserClient


@pytest.fixture
def organiser(client):
    organiser = OrganiserClient(client, status=EventStatus.REGISTRATION_CLOSED)
    category = organiser.create_category()
    for name in ("Tomas Berg", "Ivo Lang", "Omar Reid"):
        organiser.add_entry(category, name)
    organiser.send_request("POST", f"/categories/{category.id}/draws")
    return organiser


def publish_draw(organiser):
    return organiser.send_request("POST", f"/categories/{organiser.event.categories[0].id}/draws/publish")


def get_first_entry_path(organiser):
    return f"/entries/{organiser.list_entries()['items'][0]['id']}"


def test_draft_that_holds_a_moved_entry_cannot_be_published(organiser):
    target = organiser.create_category("MS B")

    organiser.send_request("POST", f"{get_first_entry_path(organiser)}/move", {"categoryId": target.id})

    assert publish_draw(organiser).json["code"] == "draw_outdated"


def test_published_matches_have_the_player_who_was_edited_into_a_draft(organiser, client):
    organiser.send_request("PATCH", get_first_entry_path(organiser), {"players": [{"name": "Kofi Mensah"}]})
    publish_draw(organiser)

    matches = client.get(f"{organiser.event_path}/matches").json["items"]

    names = {player["name"] for match in matches for player in match["sideA"] + match["sideB"]}
    assert names == {"Kofi Mensah", "Ivo Lang", "Omar Reid"}


def test_draft_event_is_deleted_with_its_draft_draw(organiser):
    organiser.send_request("PATCH", organiser.event_path, {"status": "draft"})

    assert organiser.send_request("DELETE", organiser.event_path).status_code == 204
