from featherline.core.database import lock_or_404
from featherline.modules.accounts.models import User
from featherline.modules.matches.player_events import lock_player_events
from featherline.modules.media.references import replace_upload
from featherline.modules.players.models import Player
from featherline.modules.profiles.schemas import UpdateProfileRequest

# The fields that no cached event response shows. A null clears them.
PRIVATE_FIELDS = {"gender", "birth_year", "phone"}


def update_profile(user: User, request: UpdateProfileRequest) -> User:
    if request.display_name and request.display_name != user.display_name:
        rename_user(user, request.display_name)
    if "avatar_url" in request.model_fields_set and request.avatar_url != user.avatar_url:
        replace_avatar(user, request.avatar_url)

    for name, value in request.model_dump(include=PRIVATE_FIELDS, exclude_unset=True, by_alias=False).items():
        setattr(user, name, value)
    return user


def rename_user(user: User, display_name: str) -> None:
    player = lock_player(user)
    user.display_name = player.name = display_name
    player.is_searchable = True


def replace_avatar(user: User, avatar_url: str | None) -> None:
    player = lock_player(user)
    replace_upload(player.avatar_url, avatar_url, user, "avatarUrl")
    player.avatar_url = avatar_url


def lock_player(user: User) -> Player:
    lock_player_events([user.player_id])
    return lock_or_404(Player, user.player_id)
