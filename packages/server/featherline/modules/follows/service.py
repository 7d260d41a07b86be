from uuid import UUID

from sqlalchemy import delete, func, select

from featherline.core.database import db, get_or_404, lock_or_404
from featherline.core.errors import ConflictError, NotFoundError
from featherline.modules.accounts.models import User
from featherline.modules.events.permissions import can_view_event
from featherline.modules.follows.models import FOLLOW_MODELS, FollowTargetType
from featherline.modules.players.models import Player

MAX_FOLLOWS_PER_TYPE = 1000


def follow_target(user: User, target_type: FollowTargetType, target_id: UUID) -> None:
    # The lock serialises the user's requests, so parallel ones neither insert twice nor pass the limit.
    lock_or_404(User, user.id)
    model = FOLLOW_MODELS[target_type]
    require_followable_target(user, target_type, target_id)
    if db.session.get(model, {"user_id": user.id, "target_id": target_id}):
        return

    follow_count = db.session.scalars(select(func.count()).where(model.user_id == user.id)).one()
    if follow_count >= MAX_FOLLOWS_PER_TYPE:
        plural_noun = "players" if target_type is FollowTargetType.PLAYER else "tournaments"
        message = f"You can follow up to {MAX_FOLLOWS_PER_TYPE:,} {plural_noun}. Unfollow one first."
        raise ConflictError("follow_limit_reached", message)

    db.session.add(model(user_id=user.id, target_id=target_id))


def unfollow_target(user: User, target_type: FollowTargetType, target_id: UUID) -> None:
    model = FOLLOW_MODELS[target_type]
    db.session.execute(delete(model).where(model.user_id == user.id, model.target_id == target_id))


def require_followable_target(user: User, target_type: FollowTargetType, target_id: UUID) -> None:
    if target_type is FollowTargetType.EVENT and not can_view_event(target_id, user.id):
        raise NotFoundError
    if target_type is FollowTargetType.PLAYER and get_or_404(Player, target_id).anonymised:
        raise ConflictError("player_anonymised", "This player has deleted their account")
