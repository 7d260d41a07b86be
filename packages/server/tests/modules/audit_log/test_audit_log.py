import pytest

from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from tests.support.factories import EntryFactory, MatchFactory
from tests.support.organiser import OrganiserClient


@pytest.fixture
def organiser(client):
    return OrganiserClient(client)


def list_records(organiser, **query):
    return organiser.send_request("GET", f"{organiser.event_path}/audit-log", query_string=query).json["items"]


def test_log_shows_who_changed_which_entry_newest_first(organiser):
    organiser.user.player.name = "Ruth Amadi"
    entry = organiser.add_entry(organiser.create_category("XD A", "XD"), "Tomas Berg", "Noor Aziz").json
    organiser.send_request("POST", f"/entries/{entry['id']}/reject")

    records = list_records(organiser)

    assert [(item["actorName"], item["action"], item["categoryName"], item["entryName"]) for item in records] == [
        ("Ruth Amadi", "entry_rejected", "XD A", "Tomas Berg / Noor Aziz"),
        ("Ruth Amadi", "entry_added", "XD A", "Tomas Berg / Noor Aziz"),
    ]


def test_names_are_resolved_when_the_log_is_read(organiser):
    organiser.add_entry(organiser.create_category(), {"playerId": organiser.user.player_id})
    organiser.user.player.name = "Anonymous player"

    [record] = list_records(organiser)

    assert (record["actorName"], record["entryName"]) == ("Anonymous player", "Anonymous player")


def test_result_record_includes_its_match(organiser):
    match = MatchFactory(category=organiser.create_category(), finished=True)
    record_audit(organiser.event.id, organiser.user, AuditAction.RESULT_ENTERED, match_id=match.id)

    [record] = list_records(organiser)

    assert record["match"]["id"] == str(match.id)


def test_filter_selects_one_entrys_history(organiser):
    entries = EntryFactory.create_batch(2, category=organiser.create_category())
    for entry in entries:
        organiser.send_request("PATCH", f"/entries/{entry.id}", {"isPaid": True})

    [record] = list_records(organiser, entryId=entries[0].id)

    assert (record["entryId"], record["details"]) == (str(entries[0].id), {"field": "isPaid", "value": True})


def test_log_leaves_out_other_events(organiser, client):
    organiser.add_entry(organiser.create_category(), "Tomas Berg")

    assert list_records(OrganiserClient(client)) == []
