from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.registration.invite_answers import accept_invite
from featherline.modules.registration.schemas import SubmitEntryRequest
from featherline.modules.registration.submission import submit_entry
from featherline.rules.disciplines import Discipline
from tests.support.factories import CategoryFactory

FORM_DATA = {"name": "Mina Park", "gender": "f", "birthYear": 1991, "phone": "+44 7700 900123", "club": "Riverside"}


def build_entry_body(*invitees, **fields):
    return {"formData": FORM_DATA, "invitees": [{"playerId": str(user.player_id)} for user in invitees]} | fields


def post_entry(client, category, user, *invitees, **fields):
    return client.post(f"/categories/{category.id}/entries", user=user, json=build_entry_body(*invitees, **fields))


def post_answer(client, invite, answer, **body):
    return client.post(f"/invites/{invite.id}/{answer}", user=invite.invitee, json=body or None)


def create_submitted_entry(user, *invitees, category=None, accepted_by=(), **fields):
    """Submit an entry through the service layer, by default in a new category that fits the number of invitees."""
    discipline = {0: Discipline.WS, 1: Discipline.XD}.get(len(invitees), Discipline.TEAM)
    request = SubmitEntryRequest.model_validate(build_entry_body(*invitees, **fields))
    entry = submit_entry(category or CategoryFactory(discipline=discipline), user, request)
    for invitee in accepted_by:
        accept_invite(find_invite(entry, invitee).id, invitee)
    return entry


def find_invite(entry, invitee):
    return next(invite for invite in entry.invites if invite.invitee is invitee)


def publish_empty_draw(category):
    draw = Draw(event_id=category.event_id, category=category, name="Main", draw_type=DrawType.KNOCKOUT, position=1)
    draw.published_at = get_current_time()
    db.session.add(draw)
