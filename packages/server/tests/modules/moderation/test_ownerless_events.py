from featherline.modules.events.models import StaffRole
from featherline.modules.players.models import Source
from tests.support.factories import EventFactory, create_staff_user


def put_owner(client, admin, event, email):
    return client.put(f"/admin/events/{event.id}/owner", user=admin, json={"email": email})


def test_list_leaves_out_owned_and_bwf_events(client, admin):
    create_staff_user(EventFactory(name="Ownerless"), StaffRole.SCORER)
    create_staff_user(EventFactory(), StaffRole.OWNER)
    EventFactory(source=Source.BWF)

    items = client.get("/admin/ownerless-events", user=admin).json["items"]

    assert [event["name"] for event in items] == ["Ownerless"]


def test_new_owner_is_emailed(client, admin, sent_emails):
    event = EventFactory()

    put_owner(client, admin, event, "New@Example.com")

    assert [(staff.user.email, staff.role) for staff in event.staff] == [("new@example.com", StaffRole.OWNER)]
    assert [email.recipients for email in sent_emails] == [["new@example.com"]]


def test_scorer_can_become_the_owner(client, admin):
    event = EventFactory()

    put_owner(client, admin, event, create_staff_user(event, StaffRole.SCORER).email)

    assert [staff.role for staff in event.staff] == [StaffRole.OWNER]


def test_event_with_an_owner_returns_409(client, admin):
    event = EventFactory()
    create_staff_user(event, StaffRole.OWNER)

    assert put_owner(client, admin, event, admin.email).json["code"] == "event_has_owner"


def test_bwf_event_returns_403(client, admin):
    assert put_owner(client, admin, EventFactory(source=Source.BWF), admin.email).status_code == 403
