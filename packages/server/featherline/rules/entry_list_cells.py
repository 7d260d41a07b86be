"""Reads the text of an entry list's cells. The message of each `ValueError` is shown to the user."""

import re

PLACEHOLDERS = {"-", "--", "–", "—", "?", "n/a", "#n/a", "none", "null", "tba", "tbc", "tbd", "partner wanted"}
GENDER_WORDS = {
    "m": {"m", "male", "man", "men", "boy"},
    "f": {"f", "female", "w", "woman", "women", "girl", "lady"},
    "other": {"other", "o", "x", "non-binary", "nonbinary", "prefer not to say"},
}
PAID_WORDS = {"yes", "y", "true", "paid", "received", "x", "✓", "✔"}
UNPAID_WORDS = {"", "no", "n", "false", "unpaid", "not paid", "pending", "due"}

YEAR_IN_DATE = re.compile(r"(?<!\d)(\d{4})(?:[01]\d[0-3]\d)?(?!\d)")
DATE_WITH_SHORT_YEAR = re.compile(r"\w{1,9}[ ./-]\w{1,9}[ ./-]\d\d")
SEED_SUFFIX = re.compile(r"\[(\d[\d/\-– ]{0,10})\]$")
SEED_RANGE = re.compile(r"\[?(\d{1,3})(?:[.,]0+| ?[/\-–] ?(\d{1,3}))?\]?")
AMOUNT = re.compile(r"[£$€]? ?(\d+)(?:[.,]\d\d?)? ?[£$€]?")


def clean_cell(text: str) -> str:
    """Blank a placeholder, and remove the apostrophe that keeps a CSV cell from being read as a formula or number."""
    if text.casefold() in PLACEHOLDERS:
        return ""
    return text[1:].replace("\\|", "|") if re.match(r"'[-+=@|%\d]", text) else text


def parse_gender(text: str) -> str | None:
    gender = next((gender for gender, words in GENDER_WORDS.items() if text.casefold() in words), None)
    if text and gender is None:
        raise ValueError(f"Gender “{text}” isn’t recognised. Use M, F or Other.")
    return gender


def parse_birth_year(text: str) -> int | None:
    """Return the four-digit year of a year or a date. The order of day and month therefore does not matter."""
    if not text:
        return None
    if year_match := YEAR_IN_DATE.search(text):
        return int(year_match[1])
    if DATE_WITH_SHORT_YEAR.fullmatch(text):
        raise ValueError(f"Date of birth “{text}” has a two-digit year. Write the year in full.")
    raise ValueError(f"Birth year “{text}” isn’t a four-digit year or a cell formatted as a date")


def split_seed_suffix(name: str) -> tuple[str, str]:
    """Split "Ivo Lang [3/4]" into the name and the seed's text."""
    suffix_match = SEED_SUFFIX.search(name)
    return (name[: suffix_match.start()].strip(), suffix_match[1]) if suffix_match else (name, "")


def parse_seed_range(text: str, max_seed: int) -> range:
    """Return the seeds that the entry may take: none, one, or a tier such as "5/8"."""
    if text in ("", "0"):
        return range(0)
    if range_match := SEED_RANGE.fullmatch(text):
        first_seed, last_seed = int(range_match[1]), int(range_match[2] or range_match[1])
        if 1 <= first_seed <= last_seed <= max_seed:
            return range(first_seed, last_seed + 1)
    raise ValueError(f"Seed “{text}” isn’t a number from 1 to {max_seed}")


def parse_paid_mark(text: str) -> bool:
    if amount_match := AMOUNT.fullmatch(text):
        return bool(amount_match[1].strip("0"))
    if text.casefold() not in PAID_WORDS | UNPAID_WORDS:
        raise ValueError(f"Paid “{text}” isn’t recognised. Use Yes or No.")
    return text.casefold() in PAID_WORDS
