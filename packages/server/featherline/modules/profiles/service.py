from featherline.modules.accounts.models import User
from featherline.modules.entries.player_events import lock_player_events
from featherline.modules.profiles.schemas import UpdateProfileRequest

NULLABLE_FIELDS = frozenset({"gender", "birth_year", "phone"})


def update_profile(user: User, request: UpdateProfileRequest) -> User:
    if request.display_name and request.display_name != user.display_name:
        lock_player_events([user.player_id])
        user.player.name = request.display_name
        user.player.is_searchable = True

    for name, value in request.get_changes(nullable=NULLABLE_FIELDS).items():
        setattr(user, name, value)
    return user
