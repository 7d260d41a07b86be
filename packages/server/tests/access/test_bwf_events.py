import pytest
from sqlalchemy import update

from featherline.modules.events.models import Event
from featherline.modules.players.models import Source
from tests.access.permission_table import ADMIN_ROWS, ORGANISER_ROWS, REGISTRATION_ROWS

# These write to no existing event.
EXEMPT_REQUEST_LINES = {
    "POST /organiser/events",
    "POST /organiser/events/$event/duplicate",
    "POST /organiser/events/$open_event/entries/import/preview",
}
EVENT_ROWS = REGISTRATION_ROWS + ORGANISER_ROWS + [row for row in ADMIN_ROWS if "/events/" in row.request_line]
WRITE_ROWS = [
    row for row in EVENT_ROWS if not row.request_line.startswith("GET") and row.request_line not in EXEMPT_REQUEST_LINES
]


@pytest.mark.parametrize("row", WRITE_ROWS, ids=str)
def test_write_to_bwf_event_is_refused_even_for_a_permitted_role(sandbox, row):
    with sandbox.roll_back_changes():
        sandbox.connection.execute(update(Event).values(source=Source.BWF))

        response = sandbox.send_row_request(min(row.allowed_roles), row)

    assert (response.status_code, response.json["message"]) == (403, "BWF events are read-only")
