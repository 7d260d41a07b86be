from featherline.modules.follows.models import FollowTargetType
from featherline.modules.follows.service import follow_target
from featherline.modules.players.models import Player
from tests.support.factories import UserFactory


def create_follower(*targets):
    """Create a user who follows each player or event of `targets`."""
    user = UserFactory()
    for target in targets:
        follow_target(
            user, FollowTargetType.PLAYER if isinstance(target, Player) else FollowTargetType.EVENT, target.id
        )
    return user
