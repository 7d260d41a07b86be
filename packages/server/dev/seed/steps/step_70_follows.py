from sqlalchemy import select

from dev.bwf_samples.players import build_side
from dev.seed.people import get_sample_user
from dev.seed.steps.step_30_tournaments import WINTER_OPEN_NAME
from featherline.core.database import db
from featherline.modules.events.models import Event
from featherline.modules.follows.models import FollowTargetType
from featherline.modules.follows.service import follow_target
from featherline.modules.player_directory.popularity import refresh_popularity
from featherline.modules.players.models import Player

FOLLOWED_NAMES = ["Theo Marsh", "Jon Keller", "Priya Nair"]


def create_sample_data() -> None:
    user = get_sample_user("Mina Park")

    external_ids = [str(build_side(discipline, 0)["players"][0]["id"]) for discipline in ("WS", "MS")]
    bwf_player_ids = db.session.scalars(select(Player.id).where(Player.external_id.in_(external_ids))).all()
    for player_id in [*bwf_player_ids, *(get_sample_user(name).player_id for name in FOLLOWED_NAMES)]:
        follow_target(user, FollowTargetType.PLAYER, player_id)

    event_id = db.session.scalars(select(Event.id).where(Event.name == WINTER_OPEN_NAME)).one()
    follow_target(user, FollowTargetType.EVENT, event_id)
    refresh_popularity()
