"""The scenario's events. Each function returns its subjects by the name that the permission table uses."""

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.events.models import EventStaff, EventStatus, StaffRole
from featherline.modules.matches.event_queries import load_rubbers
from featherline.modules.registration.invite_answers import accept_invite
from featherline.rules.disciplines import Discipline
from tests.access.roles import STAFF
from tests.support.draws import create_draft_draw, create_published_draw
from tests.support.factories import CategoryFactory, EntryFactory, EventFactory
from tests.support.registration import create_submitted_entry, find_invite

EVENT_NAME = "Kestrel Cup"
NAME_ONLY_PLAYER_NAME = "Kestrel Reserve"


def create_staffed_event(users, **fields):
    event = EventFactory(**fields)
    db.session.add_all(EventStaff(event_id=event.id, user_id=users[role].id, role=StaffRole(role)) for role in STAFF)
    return event


def build_form_data(user):
    return {"name": user.display_name, "phone": user.phone, "birthYear": user.birth_year}


def create_singles_entries(event, users, entry_count):
    """Return the entries of a new category, in which the member and the captain are the two seeds."""
    category = CategoryFactory(event=event)
    seeded_entries = []
    for seed, user in enumerate((users["member"], users["captain"]), start=1):
        seeded_entries.append(EntryFactory(category=category, players=[user.player], seed=seed))
        seeded_entries[-1].members[0].form_data = build_form_data(user)
    return seeded_entries + EntryFactory.create_batch(entry_count - 2, category=category)


def create_running_event(client, users):
    today = get_current_time().date()
    event = create_staffed_event(users, name=EVENT_NAME, status=EventStatus.IN_PROGRESS, start_date=today)
    subjects = create_played_draws(event, users) | create_unplayed_draws(event, users)

    def post_as_owner(path, body):
        return client.post(f"/organiser{path}", user=users["owner"], json=body).json["id"]

    call_body = {"version": subjects["version"], "court": "Court 1"}
    post_as_owner(f"/matches/{subjects['called_match'].id}/call", call_body)
    reserve_body = {"players": [{"name": NAME_ONLY_PLAYER_NAME}]}
    return subjects | {
        "event": event,
        "reserve": post_as_owner(f"/categories/{subjects['category'].id}/reserves", reserve_body),
        "job": post_as_owner(f"/events/{event.id}/schedule/jobs", {}),
    }


def create_played_draws(event, users):
    finished, live = (create_published_draw(entries=create_singles_entries(event, users, 2)) for _ in range(2))
    finished_match, live_match = finished.get_match(1, 1), live.get_match(1, 1)
    finished.finish_match(finished_match)
    live.start_match(live_match)
    return {"finished_match": finished_match, "finished_version": finished_match.version, "live_match": live_match}


def create_unplayed_draws(event, users):
    published = create_published_draw(category=CategoryFactory(event=event))
    draft = create_draft_draw(entries=create_singles_entries(event, users, 2))
    teams = create_published_draw(2, category=CategoryFactory(event=event, discipline=Discipline.TEAM, rubbers=["MS"]))
    tie = teams.get_match(1, 1)
    rubber = load_rubbers([tie.id])[0]
    return {
        "category": published.category,
        "draw": published.draws[0],
        "drawn_entry": published.entries[0],
        "drawn_player": published.entries[0].player_ids[0],
        "match": published.get_match(1, 1),
        "called_match": published.get_match(1, 2),
        "version": published.get_match(1, 1).version,
        "draft_category": draft.category,
        "draft_draw": draft.draws[0],
        "draft_match": draft.get_match(1, 1),
        "tie": tie,
        "rubber": rubber,
        "rubber_version": rubber.version,
    }


def create_open_event(client, users):
    captain, member, teammate = users["captain"], users["member"], users["teammate"]
    event = create_staffed_event(users)

    def submit_entry(discipline, *invitees):
        category = CategoryFactory(event=event, discipline=discipline)
        return create_submitted_entry(captain, *invitees, category=category, formData=build_form_data(captain))

    team_entry = submit_entry(Discipline.TEAM, member, teammate)
    for user in (member, teammate):
        accept_invite(find_invite(team_entry, user).id, user)
    invite_body = {"invitees": [{"email": users["invitee"].email}]}
    client.post(f"/entries/{team_entry.id}/invites", user=captain, json=invite_body)
    return {
        "open_event": event,
        "open_category": CategoryFactory(event=event, name="Singles"),
        "entry": team_entry,
        "email_invite": find_invite(team_entry, users["invitee"]),
        "member_invite": find_invite(submit_entry(Discipline.XD, member), member),
        "pending_entry": submit_entry(Discipline.MS),
    }


def create_inactive_events(users):
    draft_event = create_staffed_event(users, status=EventStatus.DRAFT)
    return {
        "draft_event": draft_event,
        "draft_event_category": CategoryFactory(event=draft_event),
        "ownerless_event": EventFactory(status=EventStatus.REGISTRATION_CLOSED),
    }
