"""Two events that are open for registration, with entries in every status."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import update

from dev.seed.people import ORGANISER_NAME, get_sample_user
from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.entries.forms import EntryForm
from featherline.modules.entries.models import Entry
from featherline.modules.entry_management.review import approve_entry, reject_entry
from featherline.modules.event_management.categories import create_category
from featherline.modules.event_management.schemas import CreateCategoryRequest, CreateEventRequest, UpdateEventRequest
from featherline.modules.event_management.service import create_event, update_event
from featherline.modules.events.models import Category, CategoryFormat, Event, EventStatus
from featherline.modules.notifications.models import Notification
from featherline.modules.registration.invite_answers import accept_invite, decline_invite
from featherline.modules.registration.membership import update_own_form, withdraw_own_entry
from featherline.modules.registration.profile_sync import build_profile_form_data
from featherline.modules.registration.schemas import InviteeRequest, SubmitEntryRequest
from featherline.modules.registration.submission import submit_entry
from featherline.rules.disciplines import Discipline

TIME_ZONE = "Europe/London"


def create_sample_data() -> None:
    cup = create_doubles_cup()
    create_doubles_entries(cup)
    create_singles_entries(cup)

    league = create_team_league()
    create_league_entries(league)

    # Dozens of emails would hide the first sign-in code in the mail catcher.
    statement = update(Notification).where(Notification.event_id.in_([cup.id, league.id]))
    db.session.execute(statement.values(is_email_pending=False))


def create_doubles_cup() -> Event:
    today = get_current_time().date()
    request = CreateEventRequest(
        name="Northern Doubles Cup",
        venue="Kirkstall Sports Centre",
        city="Leeds",
        start_date=today + timedelta(weeks=3),
        end_date=today + timedelta(weeks=3, days=1),
        time_zone=TIME_ZONE,
        eligibility_text=(
            "Open to club players aged 16 and over. A grade is for first-team and county players. "
            "You can enter up to three categories, at £12 a player for each, paid at the desk."
        ),
        registration_closes_at=datetime.combine(today + timedelta(days=3), time(23, 59), ZoneInfo(TIME_ZONE)),
    )
    return create_open_event(request)


def create_team_league() -> Event:
    start_date = get_current_time().date() + timedelta(weeks=5)
    request = CreateEventRequest(
        name="City 3v3 and Team League",
        venue="Eastside Leisure",
        city="Bristol",
        start_date=start_date,
        end_date=start_date,
        time_zone=TIME_ZONE,
        eligibility_text="All levels are welcome. Teammates don’t have to play for the same club.",
    )
    return create_open_event(request)


def create_doubles_entries(event: Event) -> None:
    mixed = create_sample_category(event, "XD A", Discipline.XD, 16)
    approve_entries(create_complete_entry(mixed, "Priya", "Omar"), create_complete_entry(mixed, "Hana", "Ben"))
    create_complete_entry(mixed, "Freja", "Nils")
    submit_sample_entry(mixed, "Mina", "Theo")

    women = create_sample_category(event, "WD A", Discipline.WD, 16)
    approve_entries(create_complete_entry(women, "Sofia", "Ada"))
    create_complete_entry(women, "Alexandra", "Isha")
    withdraw_own_entry(create_complete_entry(women, "Kim", "Eve"), get_sample_user("Kim"))
    submit_sample_entry(women, "Lena", "Mina")

    men = create_sample_category(event, "MD A", Discipline.MD, 16)
    approve_entries(create_complete_entry(men, "Jon", "Yuto"))
    decline_invite(submit_sample_entry(men, "Luka", "Tiago").invites[0].id, get_sample_user("Tiago"))


def create_singles_entries(event: Event) -> None:
    men = create_sample_category(event, "MS A", Discipline.MS, 4)
    reason = "A grade is for first-team and county players."
    reject_entry(submit_sample_entry(men, "Ali").id, get_sample_user(ORGANISER_NAME), reason)
    approve_entries(*(submit_sample_entry(men, name) for name in ("Jon", "Rafi", "Ken", "Arun")))

    women = create_sample_category(event, "WS A", Discipline.WS, 8)
    approve_entries(submit_sample_entry(women, "Lena"), submit_sample_entry(women, "Noor"))
    submit_sample_entry(women, "Carla")


def create_league_entries(event: Event) -> None:
    triples = create_sample_category(event, "3v3 Open", Discipline.TRIPLES, 12, CategoryFormat.GROUPS_KNOCKOUT)
    approve_entries(create_complete_entry(triples, "Carla", "Tiago", "Luka"))
    entry = create_complete_entry(triples, "Dan", "Mina", "Wei")
    update_own_form(entry, get_sample_user("Mina"), EntryForm(phone=None))

    teams = create_sample_category(event, "Club teams", Discipline.TEAM, 6, CategoryFormat.GROUPS)
    approve_entries(create_complete_entry(teams, "Jon", "Lena", "Sofia", "Yuto", team_name="Harbour Firsts"))
    submit_sample_entry(teams, "Priya", "Omar", "Rafi", "Kim", team_name="Eastside Eagles")


def create_open_event(request: CreateEventRequest) -> Event:
    event = create_event(get_sample_user(ORGANISER_NAME), request)
    return update_event(event.id, UpdateEventRequest(status=EventStatus.REGISTRATION_OPEN))


def create_sample_category(
    event: Event,
    name: str,
    discipline: Discipline,
    max_entries: int,
    category_format: CategoryFormat = CategoryFormat.KNOCKOUT,
) -> Category:
    request = CreateCategoryRequest(name=name, discipline=discipline, max_entries=max_entries, format=category_format)
    return create_category(event.id, request)


def submit_sample_entry(category: Category, *names: str, team_name: str | None = None) -> Entry:
    """The first of `names` submits the entry and invites the others."""
    submitter, *invitees = map(get_sample_user, names)
    request = SubmitEntryRequest(
        form_data=build_profile_form_data(submitter),
        invitees=[InviteeRequest(player_id=invitee.player_id) for invitee in invitees],
        team_name=team_name,
    )
    return submit_entry(category, submitter, request)


def create_complete_entry(category: Category, *names: str, team_name: str | None = None) -> Entry:
    entry = submit_sample_entry(category, *names, team_name=team_name)
    for invite in entry.invites:
        accept_invite(invite.id, invite.invitee)
    return entry


def approve_entries(*entries: Entry) -> None:
    for entry in entries:
        approve_entry(entry.id, get_sample_user(ORGANISER_NAME))
