"""Completes the replacement of one player of a drawn entry. The caller holds the event's lock."""

from collections.abc import Sequence
from uuid import UUID

from featherline.core.database import db
from featherline.core.errors import ConflictError
from featherline.modules.accounts.models import User
from featherline.modules.audit.models import AuditAction
from featherline.modules.audit.service import record_audit
from featherline.modules.draws.match_rows import SELECT_MATCHES
from featherline.modules.entries.models import Entry
from featherline.modules.entries.status import remove_member
from featherline.modules.matches.models import Match
from featherline.modules.notifications.models import NotificationKind
from featherline.modules.notifications.service import notify_users
from featherline.rules.scoring import MatchStatus, Side


def complete_member_replacement(entry: Entry, old_player_id: UUID, new_player_id: UUID, organiser: User) -> None:
    """Remove the old member, once the new one has been added. Played matches keep the players who played them."""
    members = {member.player.id: member for member in entry.members}
    old_member, new_member = members[old_player_id], members[new_player_id]
    if list_member_matches(entry, old_player_id, MatchStatus.LIVE):
        raise ConflictError("player_on_court", f"{old_member.player.name} is on court. Try again after that match.")

    user_ids = set(entry.user_ids) - {new_member.player.user_id}
    kind = NotificationKind.ENTRY_MEMBER_REPLACED
    notify_users(user_ids, kind, by_email=True, event_id=entry.event_id, entry_id=entry.id)

    new_member.position = old_member.position
    remove_member(entry, old_member)
    entry.members.sort(key=lambda member: member.position)
    for match in list_member_matches(entry, old_player_id, MatchStatus.SCHEDULED):
        replace_match_player(match, old_player_id, new_player_id)

    action = AuditAction.ENTRY_MEMBER_REPLACED
    record_audit(entry.event_id, organiser, action, category_id=entry.category_id, entry_id=entry.id)


def list_member_matches(entry: Entry, player_id: UUID, status: MatchStatus) -> Sequence[Match]:
    statement = SELECT_MATCHES.where(
        (Match.entry_a_id == entry.id) | (Match.entry_b_id == entry.id),
        Match.participants.any(player_id=player_id),
        Match.status == status,
    )
    return db.session.scalars(statement).all()


def replace_match_player(match: Match, old_player_id: UUID, new_player_id: UUID) -> None:
    side_a, side_b = (
        [new_player_id if player_id == old_player_id else player_id for player_id in match.get_player_ids(side)]
        for side in Side
    )
    match.set_player_ids(side_a, side_b)
    match.version += 1
