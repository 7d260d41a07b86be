from datetime import UTC, date, datetime

from featherline.rules.scheduling.problem import Assignment, MatchSpec, Problem, TimeWindow
from tests.support.draws import create_published_draw

# London is on UTC in January, so local times equal UTC times.
EVENT_DATE = date(2099, 1, 10)


def build_spec(players="", *, minutes=30, feeders=(), fixed_at=None, court_index=0, **fields):
    """Each character of `players` is a known player; a dict gives probabilities."""
    probabilities = players if isinstance(players, dict) else dict.fromkeys(players, 1.0)
    fixed = None if fixed_at is None else Assignment(fixed_at, fixed_at + minutes, court_index)
    return MatchSpec(minutes, probabilities, tuple(feeders), fixed_assignment=fixed, **fields)


def build_problem(*matches, court_count=2, windows=((0, 600),), rest_minutes=30, **fields):
    return Problem(matches, court_count, tuple(TimeWindow(*window) for window in windows), rest_minutes, **fields)


def create_one_day_draw(entry_count=4, **arguments):
    return create_published_draw(
        entry_count, **{"event__start_date": EVENT_DATE, "event__end_date": EVENT_DATE} | arguments
    )


def format_timestamp(local_time):
    return f"{EVENT_DATE}T{local_time}:00Z" if local_time else None


def build_datetime(local_time):
    return datetime.fromisoformat(format_timestamp(local_time)).astimezone(UTC)


def build_change(match, local_time, court="Court 1", **fields):
    return {"matchId": str(match.id), "scheduledAt": format_timestamp(local_time), "court": court, **fields}


def get_board_match(board, match):
    return next(item for item in board["matches"] if item["id"] == str(match.id))


class ScheduleClient:
    """Calls one event's schedule routes as its organiser."""

    def __init__(self, client, drawn):
        self.client = client
        self.user = drawn.organiser
        self.path = f"/organiser/events/{drawn.category.event_id}/schedule"

    def send_request(self, method, suffix="", json=None):
        return self.client.open(self.path + suffix, method=method, json=json, user=self.user)

    def get_board(self):
        return self.send_request("GET").json

    def save_settings(self, start_time="09:00", end_time="18:00", day=EVENT_DATE, **fields):
        days = [{"date": str(day), "startTime": start_time, "endTime": end_time}]
        body = {"courtNames": ["Court 1", "Court 2"], "restMinutes": 30, "days": days} | fields
        return self.send_request("PUT", "/settings", body)

    def change_draft(self, *changes):
        return self.send_request("PATCH", "/draft", {"changes": changes})

    def publish_draft(self):
        return self.send_request("POST", "/publish")

    def call_match(self, match):
        body = {"version": match.version, "court": "Court 1"}
        assert self.client.post(f"/organiser/matches/{match.id}/call", json=body, user=self.user).status_code == 200

    def run_job(self, **body):
        return self.send_job_request("GET", self.send_request("POST", "/jobs", body).json).json

    def send_job_request(self, method, job, suffix=""):
        return self.client.open(f"/organiser/schedule-jobs/{job['id']}{suffix}", method=method, user=self.user)

    def apply_new_job(self, **body):
        return self.send_job_request("POST", self.run_job(**body), "/apply").json
