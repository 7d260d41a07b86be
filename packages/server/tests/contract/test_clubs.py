import pytest

from tests.contract.deployment import pick_fields


@pytest.fixture
def club(user):
    return user.call_route("POST", "/clubs", {"name": "Riverside Smash", "city": "Bristol"})


@pytest.fixture
def application(club, other_user):
    return other_user.call_route("POST", f"/clubs/{club['id']}/applications", {"message": "Hello"})


def test_club_has_the_fields_of_the_data_model(guest, user, club):
    expected_club = {"name": "Riverside Smash", "city": "Bristol", "logoUrl": None, "adminIds": [user.id]}

    assert pick_fields(club, expected_club) == expected_club
    assert club["id"] in guest.list_ids("/clubs")


def test_application_has_the_fields_of_the_data_model(club, other_user, application):
    expected_application = {"clubId": club["id"], "userId": other_user.id, "message": "Hello"}
    expected_application |= {"status": "pending", "decidedAt": None}

    assert pick_fields(application, expected_application) == expected_application


def test_second_application_returns_409(club, other_user, application):
    assert other_user.get_error("POST", f"/clubs/{club['id']}/applications") == (409, "Application pending")


def test_approval_sets_the_applicants_club(club, user, other_user, application):
    status = user.call_route("POST", f"/club-applications/{application['id']}/approve")["status"]

    assert (status, other_user.call_route("GET", "/me")["clubId"]) == ("approved", club["id"])


def test_rejection_sets_no_club(user, other_user, application):
    status = user.call_route("POST", f"/club-applications/{application['id']}/reject")["status"]

    assert (status, other_user.call_route("GET", "/me")["clubId"]) == ("rejected", None)
