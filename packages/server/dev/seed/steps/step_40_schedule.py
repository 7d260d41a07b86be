"""The published schedule of the tournament in play, laid out around the current time."""

from datetime import date, datetime, time, timedelta

from sqlalchemy import select, update

from dev.seed.people import ORGANISER_NAME, get_sample_user
from dev.seed.steps.step_30_tournaments import TIME_ZONE, WINTER_OPEN_NAME
from featherline.core.clock import get_current_time
from featherline.core.database import db, get_or_404
from featherline.modules.event_management.schemas import UpdateEventRequest
from featherline.modules.event_management.service import update_event
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.modules.notifications.models import Notification
from featherline.modules.scheduling.auto_schedule import apply_job_result, compute_job_result
from featherline.modules.scheduling.draft import change_draft
from featherline.modules.scheduling.match_specs import build_match_specs
from featherline.modules.scheduling.publishing import ScheduleChange, publish_changes, publish_draft
from featherline.modules.scheduling.queries import load_board_matches
from featherline.modules.scheduling.schemas import DraftChange, PlayingDayRequest, ScheduleSettingsRequest
from featherline.modules.scheduling.settings import list_event_dates
from featherline.modules.scheduling.settings_service import save_schedule_settings
from featherline.rules.scheduling.problem import Problem, TimeWindow
from featherline.rules.scheduling.scheduler import compute_schedule

COURT_NAMES = [f"Court {number}" for number in range(1, 7)]
REST_MINUTES = 30
SLOT_MINUTES = 30
REMAINING_PLAY_TODAY = timedelta(hours=3)
LAST_DAY_HOURS = (time(9), time(20))

# Two opponents, the minutes after the start of the current slot, and the court.
PINNED_MATCHES = [
    ({"Jon Keller", "Rafi Hadi"}, 0, "Court 1"),
    ({"Sofia Reyes", "Kim Tran"}, 0, "Court 2"),
    ({"Mina Park", "Lena Vogt"}, SLOT_MINUTES, "Court 3"),
    ({"Dan Osei", "Yuto Mori"}, SLOT_MINUTES, "Court 4"),
]


def create_sample_data() -> None:
    event = db.session.scalars(select(Event).where(Event.name == WINTER_OPEN_NAME)).one()
    now = get_current_time()
    slot_start_at = now.replace(minute=now.minute - now.minute % SLOT_MINUTES, second=0, microsecond=0)

    first_start_at = schedule_played_matches(event, last_end_at=slot_start_at - timedelta(minutes=SLOT_MINUTES))
    save_settings(
        event, first_start_at.astimezone(TIME_ZONE), (slot_start_at + REMAINING_PLAY_TODAY).astimezone(TIME_ZONE)
    )
    pin_featured_matches(event, slot_start_at)
    apply_job_result(event.id, compute_job_result(event, slot_start_at, seed=40, report_progress=lambda _: None))
    unschedule_two_matches(event)
    publish_draft(event.id, get_sample_user(ORGANISER_NAME))

    # The emails would bury the sign-in codes in the mail catcher's output.
    db.session.execute(update(Notification).where(Notification.event_id == event.id).values(is_email_pending=False))


def schedule_played_matches(event: Event, last_end_at: datetime) -> datetime:
    """Give the played matches courts, and planned and actual times up to `last_end_at`. Return the first start."""
    played = [match for match in load_board_matches(event.id) if match.has_started]
    specs = tuple(build_match_specs(event.id, played))
    schedule = compute_schedule(Problem(specs, len(COURT_NAMES), (TimeWindow(0, 24 * 60),), REST_MINUTES))
    assignments = list(filter(None, schedule.assignments))
    first_start_at = last_end_at - timedelta(minutes=max(assignment.end_minute for assignment in assignments))

    changes = []
    for board_match, assignment in zip(played, assignments, strict=True):
        match = get_or_404(Match, board_match.id)
        match.started_at = first_start_at + timedelta(minutes=assignment.start_minute)
        match.finished_at = first_start_at + timedelta(minutes=assignment.end_minute)
        changes.append(ScheduleChange(match, match.started_at, COURT_NAMES[assignment.court_index or 0]))
    publish_changes(event, changes, get_sample_user(ORGANISER_NAME))
    return first_start_at


def save_settings(event: Event, local_start: datetime, local_end: datetime) -> None:
    """In the early hours the played matches reach back to yesterday, which then becomes the event's first day."""
    update_event(event.id, UpdateEventRequest(start_date=local_start.date()))
    days = [build_day_request(event, day, local_start, local_end) for day in list_event_dates(event)]
    save_schedule_settings(
        event.id, ScheduleSettingsRequest(court_names=COURT_NAMES, rest_minutes=REST_MINUTES, days=days)
    )


def build_day_request(event: Event, day: date, local_start: datetime, local_end: datetime) -> PlayingDayRequest:
    start_time = local_start.time() if day == local_start.date() else time.min
    end_time = local_end.time() if day == local_end.date() else time.min
    if day > local_end.date():
        start_time = LAST_DAY_HOURS[0]
    if day == event.end_date:
        end_time = LAST_DAY_HOURS[1]
    return PlayingDayRequest(date=day, start_time=f"{start_time:%H:%M}", end_time=f"{end_time:%H:%M}")


def pin_featured_matches(event: Event, slot_start_at: datetime) -> None:
    changes = [
        DraftChange(
            match_id=match.id, scheduled_at=slot_start_at + timedelta(minutes=offset), court=court, is_pinned=True
        )
        for match in load_board_matches(event.id)
        for names, offset, court in PINNED_MATCHES
        if not match.has_started and names <= {player.name for player in match.side_a + match.side_b}
    ]
    change_draft(event.id, changes)


def unschedule_two_matches(event: Event) -> None:
    ready_matches = [
        match
        for match in load_board_matches(event.id)
        if (match.category_name, match.round) == ("MS B", "Last 16") and not (match.has_started or match.is_pinned)
    ]
    change_draft(
        event.id, [DraftChange(match_id=match.id, scheduled_at=None, court=None) for match in ready_matches[-2:]]
    )
