"""Dates and times as users read them in emails and server-rendered pages."""

from datetime import date, datetime
from zoneinfo import ZoneInfo


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_date_range(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_date(start_date)
    if (start_date.year, start_date.month) == (end_date.year, end_date.month):
        return f"{start_date.day}–{format_date(end_date)}"
    return f"{format_date(start_date)} – {format_date(end_date)}"


def format_local_time(value: datetime, time_zone: str | None) -> str:
    """Format `value` in the IANA `time_zone`. Without one, use UTC and name it."""
    local_time = value.astimezone(ZoneInfo(time_zone or "UTC"))
    text = f"{local_time:%a} {local_time.day} {local_time:%b} at {local_time:%H:%M}"
    return text if time_zone else f"{text} UTC"
