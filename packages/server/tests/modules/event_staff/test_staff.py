import pytest

from featherline.core.database import db
from featherline.modules.accounts.models import UserBlock
from featherline.modules.events.models import StaffRole
from tests.support.factories import EntryFactory, UserFactory, create_staff_user
from tests.support.organiser import OrganiserClient


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def add_staff_member(organiser, email, role="scorer"):
    return organiser.send_request("POST", f"{organiser.event_path}/staff", {"email": email, "role": role})


def list_staff(organiser):
    return organiser.send_request("GET", f"{organiser.event_path}/staff").json["items"]


def test_unknown_address_is_added_and_emailed(organiser, sent_emails):
    response = add_staff_member(organiser, "Umpire@Example.com")

    assert (response.json["email"], response.json["role"]) == ("umpire@example.com", "scorer")
    assert [email.recipients for email in sent_emails] == [["umpire@example.com"]]


def test_adding_an_address_again_changes_its_role(organiser):
    for role in ("scorer", "organiser"):
        add_staff_member(organiser, "umpire@example.com", role)

    assert [staff["role"] for staff in list_staff(organiser)] == ["owner", "organiser"]


def test_name_is_hidden_until_the_person_has_changed_something(organiser, client):
    user = UserFactory(display_name="Noor Aziz")
    entry = EntryFactory(category=organiser.create_category())

    added_staff = add_staff_member(organiser, user.email, "organiser").json
    client.post(f"/organiser/entries/{entry.id}/reject", user=user)

    assert (added_staff["name"], list_staff(organiser)[1]["name"]) == (None, "Noor Aziz")


def test_user_who_blocked_the_owner_is_not_added(organiser):
    user = UserFactory()
    db.session.add(UserBlock(blocker_id=user.id, blocked_id=organiser.user.id))

    assert add_staff_member(organiser, user.email).status_code == 403


def test_owner_keeps_their_role(organiser):
    removal = organiser.send_request("DELETE", f"{organiser.event_path}/staff/{organiser.user.id}")

    assert (removal.status_code, add_staff_member(organiser, organiser.user.email).status_code) == (409, 409)


def test_co_organiser_cannot_change_the_staff(organiser):
    scorer = create_staff_user(organiser.event, StaffRole.SCORER)
    organiser.user = create_staff_user(organiser.event)

    removal = organiser.send_request("DELETE", f"{organiser.event_path}/staff/{scorer.id}")

    assert (removal.status_code, add_staff_member(organiser, "umpire@example.com").status_code) == (403, 403)


@pytest.mark.parametrize("is_removed_by_owner", [True, False])
def test_scorer_who_is_removed_or_leaves_loses_access(organiser, client, is_removed_by_owner):
    scorer = create_staff_user(organiser.event, StaffRole.SCORER)
    path = f"/organiser{organiser.event_path}"
    status_before = client.get(path, user=scorer).status_code

    client.delete(f"{path}/staff/{scorer.id}", user=organiser.user if is_removed_by_owner else scorer)

    assert (status_before, client.get(path, user=scorer).status_code) == (200, 403)


def test_scorer_reads_no_personal_details(organiser):
    entry = EntryFactory(category=organiser.create_category())
    resources = ("entries", "entries/export", "entrants", "staff", "audit-log")
    paths = [f"/entries/{entry.id}", *(f"{organiser.event_path}/{resource}" for resource in resources)]
    organiser.user = create_staff_user(organiser.event, StaffRole.SCORER)

    assert {organiser.send_request("GET", path).status_code for path in paths} == {403}
