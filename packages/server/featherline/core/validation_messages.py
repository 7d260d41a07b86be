"""Turns pydantic's validation errors into messages for users."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

MESSAGE_TEMPLATES = {
    "missing": "This is required",
    "string_too_short": "This is required",
    "string_too_long": "Use at most {max_length} characters",
    "too_short": "Add at least {min_length}",
    "too_long": "Add at most {max_length}",
    "greater_than_equal": "Enter {ge} or more",
    "less_than_equal": "Enter {le} or less",
    "int_parsing": "Enter a whole number",
    "int_type": "Enter a whole number",
    "int_from_float": "Enter a whole number",
    "enum": "Choose {expected}",
    "literal_error": "Choose {expected}",
}


def build_field_messages(error: ValidationError) -> dict[str, str]:
    """Map each dotted field path, such as `formData.birthYear`, to its message."""
    return {".".join(map(str, detail["loc"])) or "body": format_message(detail) for detail in error.errors()}


def format_message(detail: ErrorDetails) -> str:
    if template := MESSAGE_TEMPLATES.get(detail["type"]):
        return template.format(**detail.get("ctx", {}))
    if detail["msg"].startswith("value is not a valid email address"):
        return "Enter a valid email address"
    return detail["msg"].removeprefix("Value error, ")
