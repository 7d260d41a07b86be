import pytest

from featherline.modules.entries.invites import create_invite
from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from tests.support.draws import create_published_draw
from tests.support.factories import UserFactory
from tests.support.registration import post_answer


@pytest.fixture
def invite(app):
    drawn = create_published_draw(2, discipline=Discipline.XD)
    entry = drawn.entries[0]
    invite = create_invite(entry, drawn.organiser, UserFactory(), is_from_organiser=True)
    invite.replaced_player_id = entry.player_ids[0]
    return invite


def test_accepting_replaces_the_member_of_a_drawn_entry(client, invite):
    expected_player_ids = [str(invite.invitee.player_id), str(invite.entry.player_ids[1])]

    entry = post_answer(client, invite, "accept").json

    assert (entry["status"], entry["playerIds"]) == ("approved", expected_player_ids)


def test_declining_leaves_the_drawn_entry_unchanged(client, invite):
    expected_player_ids = [str(player_id) for player_id in invite.entry.player_ids]

    entry = post_answer(client, invite, "decline").json

    assert (entry["status"], entry["playerIds"]) == ("approved", expected_player_ids)


@pytest.mark.parametrize(("event_status", "expected_count"), [(EventStatus.IN_PROGRESS, 1), (EventStatus.FINISHED, 0)])
def test_invite_is_a_todo_until_the_event_finishes(client, invite, event_status, expected_count):
    invite.entry.category.event.status = event_status

    assert client.get("/me/todos", user=invite.invitee).json["actionCount"] == expected_count
