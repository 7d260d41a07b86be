from datetime import UTC, date, datetime

import pytest

from featherline.core.date_formats import format_date_range, format_local_time


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [
        (date(2027, 1, 9), "9 Jan 2027"),
        (date(2027, 1, 10), "9–10 Jan 2027"),
        (date(2027, 2, 1), "9 Jan 2027 – 1 Feb 2027"),
    ],
)
def test_date_range_omits_repeated_month(end_date, expected):
    assert format_date_range(date(2027, 1, 9), end_date) == expected


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("Australia/Sydney", "Sat 9 Jan at 10:30"), (None, "Fri 8 Jan at 23:30 UTC")]
)
def test_local_time_names_utc_without_time_zone(time_zone, expected):
    assert format_local_time(datetime(2027, 1, 8, 23, 30, tzinfo=UTC), time_zone) == expected
