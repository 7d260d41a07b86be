from featherline.modules.clubs import service
from featherline.modules.clubs.membership import set_user_club
from featherline.modules.clubs.schemas import CreateClubRequest
from tests.support.factories import UserFactory


def create_club(admin=None, name="Riverside Smash", city="Bristol"):
    return service.create_club(admin or UserFactory(), CreateClubRequest(name=name, city=city))


def create_member(club, **attributes):
    member = UserFactory(**attributes)
    set_user_club(member, club)
    return member
