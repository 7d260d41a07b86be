"""One finished tournament and one in play. Later steps give the second its times, courts and live matches."""

from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

import time_machine

from dev.seed.people import ORGANISER_NAME, get_sample_user
from dev.seed.tournaments.definitions import SampleCategory
from dev.seed.tournaments.entries import EntryBuilder
from dev.seed.tournaments.events import create_tournament
from featherline.core.clock import get_current_time
from featherline.modules.event_management.schemas import CreateEventRequest, UpdateEventRequest
from featherline.modules.event_management.service import update_event
from featherline.modules.events.models import CategoryFormat, EventStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import GameScore, MatchStatus, Side
from featherline.rules.team_ties import MatchResult

WINTER_OPEN_NAME = "Riverside Winter Open"
TIME_ZONE = ZoneInfo("Europe/London")
# Long enough for every player to have rested before the next match.
TIME_SINCE_LAST_RESULT = timedelta(minutes=45)

AUTUMN_CLASSIC_CATEGORIES = [
    SampleCategory("MS A", Discipline.MS, 8, ["Rafi", "Jon", "Theo", "Omar", "Ken", "Dan"], has_third_place_match=True),
    SampleCategory("WS A", Discipline.WS, 8, ["Mina", "Lena", "Hana", "Priya", "Freja", "Sofia", "Isha"]),
    SampleCategory("WD A", Discipline.WD, 4, ["Sofia/Ada", "Mina/Hana", "Kim/Eve"], format=CategoryFormat.GROUPS),
    SampleCategory("XD A", Discipline.XD, 8, ["Priya/Omar", "Mina/Theo", "Lena/Jon", "Freja/Nils", "Carla/Tiago"]),
]

WINTER_OPEN_CATEGORIES = [
    SampleCategory(
        "MS A",
        Discipline.MS,
        entry_count=11,
        account_entries=["Jon", "Ken", "Rafi", "Luka", "Arun", "Nils", "Tiago"],
        fixed_slots={"Rafi": (0, 5)},
        played_count=7,
    ),
    SampleCategory(
        "WS A",
        Discipline.WS,
        entry_count=16,
        account_entries=["Hana", "Mina", "Lena", "Freja", "Priya", "Isha", "Noor", "Alexandra"],
        fixed_slots={"Lena": (0, 13)},
        played_count=9,
    ),
    SampleCategory(
        "MS B",
        Discipline.MS,
        entry_count=24,
        account_entries=["Ben", "Wei", "Dan", "Yuto", "Sam", "Józef", "Ali"],
        fixed_slots={"Dan": (0, 5), "Yuto": (0, 7)},
        played_count=9,
        fixed_results={
            3: MatchResult(MatchStatus.RETIRED, (GameScore(21, 15), GameScore(7, 4)), Side.B),
            5: MatchResult(MatchStatus.WALKOVER, winner=Side.A),
        },
    ),
    SampleCategory(
        "WD B",
        Discipline.WD,
        entry_count=16,
        account_entries=["Carla/Maya", "Zoë/Ruth", "Sofia/Ada", "Kim/Eve"],
        format=CategoryFormat.GROUPS_KNOCKOUT,
        fixed_slots={"Sofia/Ada": (2, 1), "Kim/Eve": (2, 2)},
        played_count=16,
    ),
    SampleCategory(
        "XD A",
        Discipline.XD,
        entry_count=16,
        account_entries=["Freja/Nils", "Noor/Arun", "Mina/Theo", "Priya/Omar", "Alexandra/Tiago"],
        fixed_slots={"Mina/Theo": (0, 13), "Priya/Omar": (0, 14)},
        played_count=7,
        fixed_results={6: MatchResult(MatchStatus.FINISHED, (GameScore(21, 18), GameScore(22, 20)))},
    ),
    SampleCategory("Club teams", Discipline.TEAM, entry_count=4, format=CategoryFormat.GROUPS, played_count=13),
]


def create_sample_data() -> None:
    builder = EntryBuilder(get_sample_user(ORGANISER_NAME), Random(30))
    today = get_current_time().astimezone(TIME_ZONE).date()

    autumn_date = today - timedelta(weeks=13)
    with time_machine.travel(datetime.combine(autumn_date, time(17), TIME_ZONE).timestamp()):
        request = build_event_request("Autumn Classic", "Harbourside Leisure Centre", autumn_date, autumn_date)
        event = create_tournament(request, AUTUMN_CLASSIC_CATEGORIES, builder)
        update_event(event.id, UpdateEventRequest(status=EventStatus.FINISHED))

    with time_machine.travel(get_current_time() - TIME_SINCE_LAST_RESULT):
        request = build_event_request(WINTER_OPEN_NAME, "Riverside Sports Hall", today, today + timedelta(days=1))
        create_tournament(request, WINTER_OPEN_CATEGORIES, builder)


def build_event_request(name: str, venue: str, start_date: date, end_date: date) -> CreateEventRequest:
    return CreateEventRequest(
        name=name,
        venue=venue,
        city="Bristol",
        start_date=start_date,
        end_date=end_date,
        time_zone=TIME_ZONE.key,
        eligibility_text="Open to players aged 16 and over. County players must enter the A grade.",
    )
