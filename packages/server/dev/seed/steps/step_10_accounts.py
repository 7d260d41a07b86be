from dev.seed.people import MEN, ORGANISER_NAME, WOMEN, get_sample_user
from featherline.modules.accounts.models import Gender
from featherline.modules.profiles.schemas import UpdateProfileRequest
from featherline.modules.profiles.service import update_profile


def create_sample_data() -> None:
    for index, name in enumerate([ORGANISER_NAME, *WOMEN, *MEN]):
        profile = UpdateProfileRequest(
            display_name=name,
            gender=Gender.MALE if name in MEN else Gender.FEMALE,
            birth_year=1984 + index * 7 % 22,
            # Ofcom reserves 07700 900000 to 900999 for fiction.
            phone=f"+44 7700 900{index:03d}",
        )
        update_profile(get_sample_user(name), profile)
