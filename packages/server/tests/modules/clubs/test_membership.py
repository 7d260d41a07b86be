import pytest
from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.models import ClubApplication
from featherline.modules.clubs.service import erase_club_data
from tests.support.clubs import create_club, create_member
from tests.support.factories import EntryFactory, UserFactory
from tests.support.media import create_upload_url
from tests.support.notifications import list_notification_kinds


def test_creator_becomes_member_and_admin(client):
    user = UserFactory()

    response = client.post("/clubs", user=user, json={"name": "Eastside", "city": "Bristol"})

    assert (response.status_code, response.json["adminIds"], response.json["memberCount"]) == (201, [str(user.id)], 1)


def test_replaced_logo_is_deleted(client, club, admin):
    logo_urls = [create_upload_url(admin), create_upload_url(admin)]

    for logo_url in logo_urls:
        client.patch(f"/clubs/{club.id}", user=admin, json={"logoUrl": logo_url})

    assert (club.logo_url, client.get(logo_urls[0]).status_code) == (logo_urls[1], 404)


def test_logo_must_be_own_upload(client, admin):
    body = {"name": "Eastside", "city": "Bristol", "logoUrl": create_upload_url(UserFactory())}

    assert list(client.post("/clubs", user=admin, json=body).json["fields"]) == ["logoUrl"]


def test_rename_updates_members_club_name(client, club, admin):
    member = create_member(club)

    client.patch(f"/clubs/{club.id}", user=admin, json={"name": "Riverside Flyers"})

    assert client.get("/me", user=member).json["clubName"] == "Riverside Flyers"


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", "/membership")])
def test_club_name_change_increments_event_revision(client, club, admin, method, suffix):
    event = EntryFactory(players=[admin.player]).category.event
    revision = event.revision

    client.open(f"/clubs/{club.id}{suffix}", method=method, user=admin, json={"name": "Riverside Flyers"})

    assert event.revision == revision + 1


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("GET", "/applications"), ("PUT", "/admins/{}"), ("DELETE", "/members/{}")]
)
def test_admin_route_returns_403_for_member(client, club, method, suffix):
    member = create_member(club)

    assert client.open(f"/clubs/{club.id}{suffix.format(member.id)}", method=method, user=member).status_code == 403


def test_members_are_listed_by_name(client, club):
    create_member(club, display_name="Ada Lund")

    items = client.get(f"/clubs/{club.id}/members").json["items"]

    assert [(item["player"]["name"], item["isAdmin"]) for item in items] == [("Ada Lund", False), ("Mina Park", True)]


def test_leave_clears_membership_and_notifies_admins(client, club, admin):
    member = create_member(club)

    client.delete(f"/clubs/{club.id}/membership", user=member)

    assert (member.club_id, member.club_joined_at, member.club_name) == (None, None, None)
    assert list_notification_kinds(admin) == ["club_member_left"]


def test_leaving_another_club_keeps_membership(client, club, admin):
    client.delete(f"/clubs/{create_club().id}/membership", user=admin)

    assert admin.club_id == club.id


def test_longest_standing_member_succeeds_last_admin(client, club, admin):
    successor, _newer_member = create_member(club), create_member(club)

    response = client.delete(f"/clubs/{club.id}/membership", user=admin)

    assert response.json["adminIds"] == [str(successor.id)]
    assert "club_admin_appointed" in list_notification_kinds(successor)


def test_simultaneous_departures_leave_an_admin(client, club, admin):
    *leavers, remaining_member = [admin, *(create_member(club) for _ in range(4))]

    client.send_concurrently([("DELETE", f"/clubs/{club.id}/membership", user, None) for user in leavers])

    assert client.get(f"/clubs/{club.id}").json["adminIds"] == [str(remaining_member.id)]


def test_admin_appoints_member(client, club, admin):
    member = create_member(club)

    response = client.put(f"/clubs/{club.id}/admins/{member.id}", user=admin)

    assert set(response.json["adminIds"]) == {str(admin.id), str(member.id)}
    assert list_notification_kinds(member) == ["club_admin_appointed"]


def test_admin_removes_member(client, club, admin):
    member = create_member(club)

    client.delete(f"/clubs/{club.id}/members/{member.id}", user=admin)

    assert (member.club_id, list_notification_kinds(member)) == (None, ["club_member_removed"])


@pytest.mark.parametrize(("method", "collection"), [("PUT", "admins"), ("DELETE", "members")])
def test_admin_cannot_change_member_of_another_club(client, club, admin, method, collection):
    other_member = create_member(create_club())

    response = client.open(f"/clubs/{club.id}/{collection}/{other_member.id}", method=method, user=admin)

    assert response.json["code"] == "not_a_member"


def test_erasure_leaves_club_with_succession(client, club, admin):
    successor = create_member(club)

    erase_club_data(admin)

    assert (admin.club_id, admin.club_name) == (None, None)
    assert client.get(f"/clubs/{club.id}").json["adminIds"] == [str(successor.id)]


def test_erasure_deletes_only_own_applications(club):
    user = UserFactory()
    create_application(club.id, user, "Erased")
    create_application(club.id, UserFactory(), "Retained")

    erase_club_data(user)

    assert db.session.scalars(select(ClubApplication.message)).all() == ["Retained"]
