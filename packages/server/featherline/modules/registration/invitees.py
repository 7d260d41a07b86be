"""Turns the players and addresses of a request into invites."""

from featherline.core.database import get_or_404
from featherline.core.errors import InvalidFieldsError
from featherline.modules.accounts.models import User
from featherline.modules.accounts.service import get_or_create_user
from featherline.modules.entries.checks import get_enterable_player
from featherline.modules.entries.invites import create_invite
from featherline.modules.entries.models import Entry
from featherline.modules.registration.schemas import InviteeRequest


def count_expected_players(entry: Entry) -> int:
    """Return the size of the entry if every open invite is accepted."""
    return len(entry.members) + len(entry.open_invites)


def count_missing_players(entry: Entry) -> int:
    return max(0, entry.category.discipline.min_player_count - count_expected_players(entry))


def count_allowed_invitees(entry: Entry) -> int:
    return entry.category.discipline.max_player_count - count_expected_players(entry)


def send_invites(entry: Entry, inviter: User, invitee_requests: list[InviteeRequest]) -> None:
    if len(invitee_requests) > count_allowed_invitees(entry):
        max_count = entry.category.discipline.max_player_count
        message = f"This entry takes at most {max_count} players" if max_count > 1 else "Singles has no partner"
        raise InvalidFieldsError({"invitees": message})

    for index, invitee_request in enumerate(invitee_requests):
        field_path = f"invitees.{index}.{'email' if invitee_request.email else 'playerId'}"
        invitee = resolve_invitee(invitee_request, field_path)
        if invitee.id == inviter.id:
            raise InvalidFieldsError({field_path: "You can’t invite yourself"})
        if entry.find_member(invitee.player_id) or any(invite.invitee is invitee for invite in entry.open_invites):
            raise InvalidFieldsError({field_path: "You’ve already picked this player"})
        create_invite(entry, inviter, invitee, is_by_email=invitee_request.email is not None)


def resolve_invitee(invitee_request: InviteeRequest, field_path: str) -> User:
    if invitee_request.email:
        return get_or_create_user(invitee_request.email)

    assert invitee_request.player_id, "InviteeRequest requires player_id when email is None"
    player = get_enterable_player(invitee_request.player_id, field_path)
    assert player.user_id, "get_enterable_player returns only account holders when owner_user_ids is empty"
    return get_or_404(User, player.user_id)
