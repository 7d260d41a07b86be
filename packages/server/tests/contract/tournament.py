from uuid import uuid4

from tests.support.results import A_WINS

EVENT_FIELDS = {
    "venue": "Riverside Sports Hall",
    "startDate": "2027-01-09",
    "endDate": "2027-01-10",
    "timeZone": "Australia/Sydney",
    "eligibilityText": "Over 18",
    "isPublic": True,
}
CATEGORY_FIELDS = {"name": "MS A", "discipline": "MS", "maxEntries": 16, "format": "knockout"}


class Tournament:
    """An event with open registration, and the organiser who runs it."""

    def __init__(self, organiser):
        self.organiser = organiser
        self.name = f"Open {uuid4().hex}"
        self.id = organiser.call_route("POST", "/organiser/events", EVENT_FIELDS | {"name": self.name})["id"]
        self.set_status("registration_open")

    def set_status(self, status):
        return self.organiser.call_route("PATCH", f"/organiser/events/{self.id}", {"status": status})

    def create_category(self, **fields):
        return self.organiser.call_route("POST", f"/organiser/events/{self.id}/categories", CATEGORY_FIELDS | fields)

    def add_entry(self, category, players, **fields):
        path = f"/organiser/categories/{category['id']}/entries"
        return self.organiser.call_route("POST", path, {"players": players} | fields)

    def add_entries(self, category, entry_count, seed_count=0, player_count=1):
        return [
            self.add_entry(
                category,
                [{"name": f"Player {number} {index}"} for index in range(player_count)],
                **({"seed": number} if number <= seed_count else {}),
            )
            for number in range(1, entry_count + 1)
        ]

    def publish_draws(self, category, options=None):
        self.set_status("registration_closed")
        self.organiser.call_route("POST", f"/organiser/categories/{category['id']}/draws", options)
        return self.organiser.call_route("POST", f"/organiser/categories/{category['id']}/draws/publish")["items"]

    def create_matches(self, entry_count=4):
        category = self.create_category()
        self.add_entries(category, entry_count)
        return self.publish_draws(category)[0]["matches"]

    def put_result(self, match, **fields):
        body = {"version": match["version"], "status": "finished", "games": A_WINS} | fields
        return self.organiser.send_request("PUT", f"/organiser/matches/{match['id']}/result", body)
