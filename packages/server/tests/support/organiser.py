from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.events.models import StaffRole
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory, EventFactory, create_staff_user


class OrganiserClient:
    """Creates an event, and calls the routes under `/organiser` as its owner."""

    def __init__(self, client, **event_fields):
        self.client = client
        self.event = EventFactory(**event_fields)
        self.user = create_staff_user(self.event, StaffRole.OWNER)
        self.event_path = f"/events/{self.event.id}"

    def send_request(self, method, path, json=None, **options):
        return self.client.open(f"/organiser{path}", method=method, json=json, user=self.user, **options)

    def create_category(self, name="MS A", discipline="MS", **fields):
        return CategoryFactory(event=self.event, name=name, discipline=Discipline(discipline), **fields)

    def add_entry(self, category, *players, **fields):
        """Each of `players` is a name, or the JSON of one entrant."""
        entrants = [{"name": player} if isinstance(player, str) else player for player in players]
        return self.send_request("POST", f"/categories/{category.id}/entries", {"players": entrants, **fields})

    def list_entries(self, **query):
        return self.send_request("GET", f"{self.event_path}/entries", query_string=query).json


def create_draw_slots(category, entries=(), *, is_published=True):
    """Create a draw that has slots but no matches."""
    db.session.add(
        Draw(
            event_id=category.event_id,
            category_id=category.id,
            name="Main draw",
            draw_type=DrawType.KNOCKOUT,
            position=1,
            published_at=get_current_time() if is_published else None,
            slots=[DrawSlot(position=position, entry_id=entry.id) for position, entry in enumerate(entries, start=1)],
        )
    )


def get_member_names(entry_json):
    return [member["player"]["name"] for member in entry_json["members"]]
