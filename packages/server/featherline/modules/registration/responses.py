from featherline.modules.accounts.models import User
from featherline.modules.draws.state import is_category_published
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.entries.responses import build_entry_response
from featherline.modules.registration.invitees import count_allowed_invitees
from featherline.modules.registration.permissions import is_captain
from featherline.modules.registration.schemas import EntryDetailResponse


def build_entry_detail(entry: Entry, viewer: User) -> EntryDetailResponse:
    is_published = is_category_published(entry.category_id)
    can_edit = entry.is_active and entry.find_member(viewer.player_id) is not None
    can_change_players = can_edit and not is_published
    can_manage_invites = can_change_players and is_captain(entry, viewer) and entry.status is not EntryStatus.APPROVED
    can_invite = can_manage_invites and entry.category.event.is_registration_open

    return EntryDetailResponse(
        **dict(build_entry_response(entry, viewer)),
        is_draw_published=is_published,
        can_edit=can_edit,
        can_withdraw=can_change_players and entry.submitted_by == viewer.id,
        can_leave=can_change_players and entry.submitted_by != viewer.id,
        can_cancel_invites=can_manage_invites,
        can_drop_invites=can_manage_invites and entry.has_enough_members and bool(entry.unaccepted_invites),
        max_invitee_count=count_allowed_invitees(entry) if can_invite else 0,
        open_invite_id=next((invite.id for invite in entry.open_invites if invite.invitee.id == viewer.id), None),
    )
