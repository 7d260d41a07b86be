import pytest

from featherline.modules.clubs.applications import create_application
from featherline.modules.clubs.membership import leave_club
from tests.support.clubs import create_club, create_member
from tests.support.factories import UserFactory
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def application(club):
    return create_application(club.id, UserFactory(display_name="Ruth Okafor"), "Hello")


def test_application_without_body_is_pending(client, club):
    response = client.post(f"/clubs/{club.id}/applications", user=UserFactory())

    assert (response.status_code, response.json["status"], response.json["message"]) == (201, "pending", None)


def test_application_notifies_admins(admin, application):
    assert list_notification_kinds(admin) == ["club_application_received"]


def test_second_application_returns_409_while_pending(client, club, application):
    response = client.post(f"/clubs/{club.id}/applications", user=application.user)

    assert (response.status_code, response.json["message"]) == (409, "Application pending")


def test_simultaneous_applications_leave_one_pending(client, club, admin):
    responses = client.send_concurrently([("POST", f"/clubs/{club.id}/applications", UserFactory(), {})] * 10)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9
    assert client.get(f"/clubs/{club.id}", user=admin).json["pendingApplicationCount"] == 1


def test_member_cannot_apply(client, club, admin):
    assert client.post(f"/clubs/{club.id}/applications", user=admin).json["code"] == "already_member"


def test_applicant_sees_pending_state_without_application_count(client, club, application):
    body = client.get(f"/clubs/{club.id}", user=application.user).json

    assert (body["myMembership"], body["pendingApplicationCount"]) == ("pending", None)


def test_admin_lists_pending_applications(client, club, admin, application):
    items = client.get(f"/clubs/{club.id}/applications", user=admin).json["items"]

    assert [(item["player"]["name"], item["message"]) for item in items] == [("Ruth Okafor", "Hello")]


def test_approval_shows_club_on_profile(client, club, admin, application):
    client.post(f"/club-applications/{application.id}/approve", user=admin)

    profile = client.get("/me", user=application.user).json
    assert (profile["clubId"], profile["clubName"]) == (str(club.id), "Riverside Smash")


@pytest.mark.parametrize(("action", "expected_status"), [("approve", "approved"), ("reject", "rejected")])
def test_decision_notifies_applicant(client, admin, application, action, expected_status):
    response = client.post(f"/club-applications/{application.id}/{action}", user=admin)

    assert response.json["status"] == expected_status
    assert list_notification_kinds(application.user) == [f"club_application_{expected_status}"]


@pytest.mark.parametrize("action", ["approve", "reject"])
def test_member_cannot_decide(client, club, application, action):
    assert client.post(f"/club-applications/{application.id}/{action}", user=create_member(club)).status_code == 403


def test_simultaneous_decisions_apply_one(client, admin, application):
    requests = [
        ("POST", f"/club-applications/{application.id}/{action}", admin, {}) for action in ("approve", "reject")
    ]

    assert sorted(response.status_code for response in client.send_concurrently(requests)) == [200, 409]


def test_approval_moves_admin_of_another_club(client, admin, application):
    previous_club = create_club(application.user)
    successor = create_member(previous_club)

    client.post(f"/club-applications/{application.id}/approve", user=admin)

    assert client.get(f"/clubs/{previous_club.id}").json["adminIds"] == [str(successor.id)]


def test_rejected_applicant_can_apply_again(client, club, admin, application):
    client.post(f"/club-applications/{application.id}/reject", user=admin)

    assert client.post(f"/clubs/{club.id}/applications", user=application.user).status_code == 201


def test_withdrawal_removes_pending_application(client, club, application):
    assert client.delete(f"/clubs/{club.id}/applications/mine", user=application.user).json["myMembership"] == "none"


def test_departure_of_last_member_rejects_pending_applications(club, admin, application):
    leave_club(club.id, admin)

    assert application.status == "rejected"


def test_applicant_to_empty_club_becomes_admin(client, club, admin):
    leave_club(club.id, admin)
    applicant = UserFactory()

    client.post(f"/clubs/{club.id}/applications", user=applicant)

    assert client.get(f"/clubs/{club.id}", user=applicant).json["myMembership"] == "admin"
