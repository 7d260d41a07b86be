from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from featherline.core.database import db, get_or_404
from featherline.core.errors import ConflictError
from featherline.core.pagination import PageQuery, paginate_rows
from featherline.modules.accounts.models import User, UserBlock
from featherline.modules.entries.models import Invite
from featherline.modules.events.locking import lock_events
from featherline.modules.moderation.schemas import BlockedPlayerPage
from featherline.modules.personal_area.entry_queries import select_open_invites
from featherline.modules.players.models import Player
from featherline.modules.registration.invite_answers import decline_invite


def block_player(blocker: User, player_id: UUID) -> None:
    """Idempotent. Also declines the open invites from that player."""
    player = get_or_404(Player, player_id)
    if player.user_id is None or player.anonymised:
        raise ConflictError("not_blockable", "This player has no account to block")
    if player.user_id == blocker.id:
        raise ConflictError("not_blockable", "You can’t block yourself")

    open_invites = select_open_invites(blocker).where(Invite.inviter_user_id == player.user_id)
    lock_events(invite.entry.event_id for invite in db.session.scalars(open_invites))
    for invite in db.session.scalars(open_invites).all():
        decline_invite(invite.id, blocker)

    statement = insert(UserBlock).values(blocker_id=blocker.id, blocked_id=player.user_id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_player(blocker: User, player_id: UUID) -> None:
    blocked_id = get_or_404(Player, player_id).user_id
    db.session.execute(delete(UserBlock).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))


def list_blocked_players(blocker: User, query: PageQuery) -> BlockedPlayerPage:
    statement = (
        select(Player)
        .join(UserBlock, UserBlock.blocked_id == Player.user_id)
        .where(UserBlock.blocker_id == blocker.id)
        .order_by(UserBlock.created_at.desc(), Player.id)
    )
    rows, next_cursor = paginate_rows(statement, query)
    return BlockedPlayerPage(items=[row.Player for row in rows], next_cursor=next_cursor)
