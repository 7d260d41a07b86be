from collections import Counter

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.entries.checks import count_active_entries
from featherline.modules.entries.models import EntryMember
from tests.support.factories import CategoryFactory, EntryFactory, UserFactory
from tests.support.registration import build_entry_body, create_submitted_entry


def build_submit_request(category, user, *invitees, **fields):
    return "POST", f"/categories/{category.id}/entries", user, build_entry_body(*invitees, **fields)


def build_accept_request(invite_id, user):
    return "POST", f"/invites/{invite_id}/accept", user, {}


def count_active_memberships(user):
    return db.session.scalar(select(func.count()).where(EntryMember.player_id == user.player_id, EntryMember.is_active))


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_twenty_registrations_at_remaining_capacity_one_admit_one(client):
    category = EntryFactory(category__max_entries=2).category

    responses = client.send_concurrently([build_submit_request(category, UserFactory()) for _ in range(20)])

    assert count_status_codes(responses) == {201: 1, 409: 19}
    assert count_active_entries(category.id) == 2


def test_double_tap_creates_one_entry(client):
    request = build_submit_request(CategoryFactory(), UserFactory(), idempotencyKey="draft-1")

    responses = client.send_concurrently([request] * 4)

    assert count_status_codes(responses) == {201: 4}
    assert len({response.json["id"] for response in responses}) == 1


def test_players_inviting_each_other_keep_one_active_entry_each(client):
    category, (mina, theo) = CategoryFactory(discipline="XD"), UserFactory.create_batch(2)
    submissions = client.send_concurrently(
        [build_submit_request(category, mina, theo), build_submit_request(category, theo, mina)]
    )
    theo_invite_id, mina_invite_id = (response.json["invites"][0]["id"] for response in submissions)

    responses = client.send_concurrently(
        [build_accept_request(theo_invite_id, theo), build_accept_request(mina_invite_id, mina)]
    )

    assert count_status_codes(responses) == {409: 2}
    assert (count_active_memberships(mina), count_active_memberships(theo)) == (1, 1)


def test_accepting_two_invites_at_once_joins_one_entry(client):
    category, invitee = CategoryFactory(discipline="XD"), UserFactory()
    entries = [create_submitted_entry(UserFactory(), invitee, category=category) for _ in range(2)]

    responses = client.send_concurrently([build_accept_request(entry.invites[0].id, invitee) for entry in entries])

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert count_active_memberships(invitee) == 1


def test_accepting_while_the_invite_is_cancelled_has_one_winner(client):
    captain, invitee = UserFactory.create_batch(2)
    entry = create_submitted_entry(captain, invitee)
    invite_id = entry.invites[0].id

    acceptance, cancellation = client.send_concurrently(
        [
            build_accept_request(invite_id, invitee),
            ("DELETE", f"/entries/{entry.id}/invites/{invite_id}", captain, None),
        ]
    )

    assert (acceptance.status_code, cancellation.status_code, len(entry.members)) in {(200, 409, 2), (404, 200, 1)}
