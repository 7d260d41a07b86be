from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from featherline.core.database import db, lock_or_404
from featherline.modules.accounts.models import User
from featherline.modules.clubs.membership import lock_membership, move_user, set_user_club
from featherline.modules.clubs.models import Club, ClubApplication
from featherline.modules.clubs.schemas import CreateClubRequest, UpdateClubRequest
from featherline.modules.matches.player_events import lock_player_events
from featherline.modules.media.references import replace_upload
from featherline.modules.players.models import Player


def create_club(user: User, request: CreateClubRequest) -> Club:
    """The creator leaves any current club, and as the only member becomes the admin."""
    lock_membership(user, None)
    club = Club(name=request.name, city=request.city)
    set_logo(club, user, request.logo_url)
    db.session.add(club)
    db.session.flush()

    move_user(user, club)
    return club


def update_club(club: Club, user: User, request: UpdateClubRequest) -> None:
    if request.name and request.name != club.name:
        rename_club(club, request.name)

    lock_or_404(Club, club.id)
    club.city = request.city or club.city
    if "logo_url" in request.model_fields_set:
        set_logo(club, user, request.logo_url)


def rename_club(club: Club, name: str) -> None:
    # Events are locked before the club, as in `lock_membership`, and again for a member who joined in between.
    lock_member_events(club.id)
    lock_or_404(Club, club.id)
    for player in lock_member_events(club.id):
        player.club_name = name
    club.name = name


def lock_member_events(club_id: UUID) -> Sequence[Player]:
    """Lock every event that shows a member of the club, and return the members' players."""
    players = select(Player).join_from(User, User.player).where(User.club_id == club_id)
    lock_player_events([player.id for player in db.session.scalars(players)])
    return db.session.scalars(players).all()


def set_logo(club: Club, user: User, logo_url: str | None) -> None:
    replace_upload(club.logo_url, logo_url, user, "logoUrl")
    club.logo_url = logo_url


def erase_club_data(user: User) -> None:
    """For account deletion: delete the user's applications with their messages, and leave the club."""
    lock_membership(user, None)
    db.session.execute(delete(ClubApplication).where(ClubApplication.user_id == user.id))
    set_user_club(user, None)
