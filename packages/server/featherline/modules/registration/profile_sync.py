"""Copies details between a user's profile and their entry forms."""

from pydantic import JsonValue

from featherline.modules.accounts.models import User
from featherline.modules.entries.forms import EntryForm
from featherline.modules.entries.schemas import EntryFormResponse
from featherline.modules.profiles.schemas import UpdateProfileRequest
from featherline.modules.profiles.service import update_profile


def build_profile_form_data(user: User) -> dict[str, JsonValue]:
    form = EntryFormResponse(
        name=user.display_name, gender=user.gender, birth_year=user.birth_year, phone=user.phone, club=user.club_name
    )
    return form.model_dump(mode="json")


def fill_empty_profile_fields(user: User, form: EntryForm) -> None:
    """`form.club` is not copied: a profile's club comes only from an approved application."""
    request = UpdateProfileRequest(
        display_name=user.display_name or form.name,
        gender=user.gender or form.gender,
        birth_year=user.birth_year or form.birth_year,
        phone=user.phone or form.phone,
    )
    update_profile(user, request)
