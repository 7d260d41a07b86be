import pytest
from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.events.models import CategoryFormat, EventStatus
from featherline.modules.notifications.models import Notification, NotificationKind
from featherline.rules.scoring import MatchStatus, Side
from tests.support.draws import create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, UserFactory, create_staff_user
from tests.support.results import delete_result


def post_withdrawal(client, organiser, entry_id, suffix=""):
    return client.post(f"/organiser/entries/{entry_id}/withdraw{suffix}", user=organiser, json={"reason": "Injured"})


@pytest.fixture
def drawn(app):
    category = CategoryFactory(event__status=EventStatus.IN_PROGRESS)
    entries = [EntryFactory(category=category, players=[user.player]) for user in UserFactory.create_batch(4)]
    return create_published_draw(entries=entries)


def test_entry_can_be_withdrawn_before_any_draw(client):
    entry = EntryFactory()

    response = post_withdrawal(client, create_staff_user(entry.category.event), entry.id)

    assert (response.json["status"], response.json["statusReason"]) == ("withdrawn", "Injured")


def test_earlier_result_stays_and_a_later_opponent_gets_a_walkover(client, drawn):
    upper, lower, final = drawn.list_matches()
    drawn.finish_match(upper)

    post_withdrawal(client, drawn.organiser, upper.entry_a_id)
    drawn.finish_match(lower)

    assert (upper.status, final.status, final.winner) == (MatchStatus.FINISHED, MatchStatus.WALKOVER, Side.B)


def test_walkover_stays_when_its_winner_withdraws_later(client, drawn):
    match = drawn.get_match(1, 1)

    post_withdrawal(client, drawn.organiser, match.entry_b_id)
    post_withdrawal(client, drawn.organiser, match.entry_a_id)

    assert match.winner is Side.A


def test_withdrawal_during_a_match_is_a_retirement(client, drawn):
    match = drawn.start_match(drawn.get_match(1, 1))

    post_withdrawal(client, drawn.organiser, match.entry_a_id)

    assert (match.status, match.winner, match.games) == (MatchStatus.RETIRED, Side.B, [{"a": 1, "b": 0}])


def test_automatic_walkover_cannot_be_cleared(client, drawn):
    match = drawn.get_match(1, 1)
    post_withdrawal(client, drawn.organiser, match.entry_a_id)

    assert delete_result(client, drawn.organiser, match).json["code"] == "automatic_walkover"


def test_withdrawal_that_ends_a_group_moves_its_qualifiers_into_the_knockout(client):
    drawn = create_published_draw(3, format=CategoryFormat.GROUPS_KNOCKOUT)
    group_match = drawn.finish_match(drawn.get_match(1, 1, draw_index=0))

    post_withdrawal(client, drawn.organiser, drawn.draws[0].slots[0].entry_id)

    final = drawn.get_match(1, 1)
    assert (final.entry_a_id, final.entry_b_id) == (group_match.entry_a_id, group_match.entry_b_id)


def test_only_the_entry_and_its_opponent_are_notified(client, drawn):
    entry, opponent, *_ = (slot.entry for slot in drawn.draws[0].slots)

    post_withdrawal(client, drawn.organiser, entry.id)

    notifications = db.session.scalars(select(Notification).where(Notification.kind != NotificationKind.DRAW_PUBLISHED))
    expected_kinds = {entry.user_ids[0]: "entry_withdrawn", opponent.user_ids[0]: "draw_changed"}
    assert {notification.user_id: notification.kind for notification in notifications} == expected_kinds


def test_preview_lists_the_changed_matches_and_the_notified_players(client, drawn):
    preview = post_withdrawal(client, drawn.organiser, drawn.get_match(1, 1).entry_a_id, "/preview").json

    semi_final, final = preview["matchChanges"]
    players = semi_final["before"]["sideA"] + semi_final["before"]["sideB"]
    assert (semi_final["before"]["status"], semi_final["after"]["status"]) == ("scheduled", "walkover")
    assert (final["before"]["sideA"], final["after"]["sideA"]) == ([], players[1:])
    assert {player["id"] for player in preview["notifiedPlayers"]} == {player["id"] for player in players}


def test_preview_writes_and_sends_nothing(client, drawn, socket_events, sent_emails):
    db.session.commit()

    post_withdrawal(client, drawn.organiser, drawn.entries[0].id, "/preview")

    assert (drawn.entries[0].status, socket_events, sent_emails) == ("approved", [], [])
