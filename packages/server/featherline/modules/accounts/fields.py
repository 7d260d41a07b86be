"""Personal details that the profile and the entry form validate in the same way."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field

from featherline.core.clock import get_current_time

MIN_BIRTH_YEAR = 1900
MIN_NATIONAL_DIGIT_COUNT = 6


def validate_birth_year(birth_year: int) -> int:
    current_year = get_current_time().year
    if not MIN_BIRTH_YEAR <= birth_year <= current_year:
        raise ValueError(f"Enter a year between {MIN_BIRTH_YEAR} and {current_year}")
    return birth_year


def is_possible_phone_number(phone: str) -> bool:
    """The country of a number without `+` is unknown, so only its characters and length are checked."""
    if not set(phone) <= set("+0123456789 ()-./"):
        return False
    if phone.startswith("+"):
        return phonenumbers.is_possible_number_string(phone, "ZZ")
    return len(phonenumbers.normalize_digits_only(phone)) >= MIN_NATIONAL_DIGIT_COUNT


def validate_phone_number(phone: str) -> str:
    if not is_possible_phone_number(phone):
        raise ValueError("Enter a valid phone number")
    return phone


BirthYear = Annotated[int, AfterValidator(validate_birth_year)]
PhoneNumber = Annotated[str, Field(max_length=25), AfterValidator(validate_phone_number)]
