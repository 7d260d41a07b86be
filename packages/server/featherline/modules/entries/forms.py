"""The entry form that each member fills in."""

from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator

from featherline.core.schemas import Name, RequestSchema
from featherline.modules.accounts.fields import BirthYear, PhoneNumber
from featherline.modules.accounts.models import Gender
from featherline.modules.entries.models import EntryMember


class RequiredFormField(StrEnum):
    """Keys of `EntryMember.form_data` that become a "missing fields" to-do while they are empty."""

    NAME = "name"
    GENDER = "gender"
    BIRTH_YEAR = "birthYear"
    PHONE = "phone"


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BlankAsNone = BeforeValidator(convert_blank_to_none)


class EntryForm(RequestSchema):
    """`model_dump(mode="json")` gives the value of `EntryMember.form_data`."""

    name: Annotated[Name | None, BlankAsNone] = None
    gender: Annotated[Gender | None, BlankAsNone] = None
    birth_year: Annotated[BirthYear | None, BlankAsNone] = None
    phone: Annotated[PhoneNumber | None, BlankAsNone] = None
    club: Annotated[Name | None, BlankAsNone] = None


def list_missing_fields(member: EntryMember) -> list[RequiredFormField]:
    return [field for field in RequiredFormField if not member.form_data.get(field)]
