from featherline.core.schemas import Name, RequestSchema
from featherline.modules.accounts.fields import BirthYear, PhoneNumber
from featherline.modules.accounts.models import Gender
from featherline.modules.media.schemas import MediaUrl


class UpdateProfileRequest(RequestSchema):
    display_name: Name | None = None
    gender: Gender | None = None
    birth_year: BirthYear | None = None
    phone: PhoneNumber | None = None
    avatar_url: MediaUrl | None = None
