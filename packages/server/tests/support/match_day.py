from datetime import UTC, datetime, timedelta

from featherline.modules.events.models import EventStatus, StaffRole
from tests.support.draws import create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, EventFactory, UserFactory, create_staff_user

START_AT = datetime(2027, 1, 9, 10, tzinfo=UTC)


def add_minutes(minute_count):
    return START_AT + timedelta(minutes=minute_count)


class MatchDay:
    """A two-day event on the default four courts, stopped at `START_AT`, with a draw of four that includes `player`.

    Requests are sent as a scorer, the lowest staff role.
    """

    def __init__(self, client, time_machine):
        self.client = client
        self.time_machine = time_machine
        self.move_to_minute(0)

        self.event = EventFactory(status=EventStatus.IN_PROGRESS, start_date=START_AT.date())
        self.scorer = create_staff_user(self.event, StaffRole.SCORER)
        self.player = UserFactory(display_name="Mina Park")
        self.drawn = self.create_player_draw(entry_count=4)
        self.match, self.other_match, self.final = self.drawn.list_matches()

    def move_to_minute(self, minute_count):
        self.time_machine.move_to(add_minutes(minute_count), tick=False)

    def create_player_draw(self, entry_count):
        category = CategoryFactory(event=self.event)
        player_entry = EntryFactory(category=category, players=[self.player.player], seed=1)
        other_entries = EntryFactory.create_batch(entry_count - 1, category=category)
        return create_published_draw(entries=[player_entry, *other_entries])

    def create_player_match(self):
        """Return a match of `player` in another category."""
        return self.create_player_draw(entry_count=2).get_match(1, 1)

    def schedule_matches(self):
        """Put the draw on Court 1 at 10:00, 10:30 and 11:20."""
        for match, minute_count in [(self.match, 0), (self.other_match, 30), (self.final, 80)]:
            match.court, match.scheduled_at = "Court 1", add_minutes(minute_count)

    def get_desk(self, **query):
        path = f"/organiser/events/{self.event.id}/match-desk"
        return self.client.get(path, user=self.scorer, query_string=query).json

    def call_match(self, match, **body):
        return self.post_action(match, "call", body)

    def start_match(self, match, **body):
        return self.post_action(match, "start", body)

    def post_action(self, match, action, body):
        path = f"/organiser/matches/{match.id}/{action}"
        return self.client.post(path, user=self.scorer, json={"version": match.version} | body)

    def undo_call(self, match):
        return self.client.delete(f"/organiser/matches/{match.id}/call?version={match.version}", user=self.scorer)


class UmpirePad:
    """A pad that has loaded `match_day.match`, and keeps sending that version as an offline pad would."""

    def __init__(self, match_day, device_id="first-device"):
        self.match_day = match_day
        self.base_body = {"deviceId": device_id, "version": match_day.match.version}
        self.sequence_number = 0

    def save_log(self, *rally_winners, **fields):
        """Each of `rally_winners` is one game, such as "AAB". `fields` overrides the body."""
        self.sequence_number += 1
        games = [{"rallyWinners": list(winners)} for winners in rally_winners]
        body = self.base_body | {"sequenceNumber": self.sequence_number, "games": games} | fields
        path = f"/organiser/matches/{self.match_day.match.id}/rally-log"
        return self.match_day.client.put(path, user=self.match_day.scorer, json=body)
