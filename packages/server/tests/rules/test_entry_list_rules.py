import pytest

from featherline.rules import entry_list_cells as cells
from featherline.rules.entry_list_columns import ColumnField, ColumnTarget, map_columns, recognise_heading


@pytest.mark.parametrize(
    ("heading", "expected_field", "expected_player_number"),
    [
        ("FULL NAME", "name", 1),
        ("Partner", "name", 2),
        ("Player 3", "name", 3),
        ("Partner’s date of birth (optional)", "birth_year", 2),
        ("partnerBirthYear", "birth_year", 2),
        ("player_2_club", "club", 2),
        ("D.O.B.", "birth_year", 1),
        ("Mobile no.", "phone", 1),
        ("No.", "entry_number", 1),
    ],
)
def test_heading_is_recognised(heading, expected_field, expected_player_number):
    assert recognise_heading(heading) == ColumnTarget(ColumnField(expected_field), expected_player_number)


@pytest.mark.parametrize("heading", ["", "Timestamp", "Emergency contact name", "Player 21"])
def test_other_heading_is_ignored(heading):
    assert recognise_heading(heading) is None


def test_repeated_heading_belongs_to_the_player_named_before_it():
    assert map_columns(["Name", "Club", "Partner", "Club"])[ColumnTarget(ColumnField.CLUB, 2)] == 3


@pytest.mark.parametrize("text", ["1994", "1994.0", "04/03/1994", "1994-03-04 00:00", "4 March 1994", "19940304"])
def test_birth_year_is_read_from_any_spelling_of_a_date(text):
    assert cells.parse_birth_year(text) == 1994


def test_century_of_a_two_digit_year_is_not_guessed():
    with pytest.raises(ValueError, match="two-digit year"):
        cells.parse_birth_year("04/03/05")


@pytest.mark.parametrize(("text", "expected_seeds"), [("", []), ("0", []), ("2.0", [2]), ("[3/4]", [3, 4])])
def test_seed_is_absent_single_or_a_tier(text, expected_seeds):
    assert list(cells.parse_seed_range(text, max_seed=512)) == expected_seeds


@pytest.mark.parametrize("text", ["top", "-1", "1.5", "513"])
def test_invalid_seed_is_refused(text):
    with pytest.raises(ValueError, match="from 1 to 512"):
        cells.parse_seed_range(text, max_seed=512)


@pytest.mark.parametrize(("text", "expected_mark"), [("YES", True), ("£12.50", True), ("0", False), ("", False)])
def test_paid_mark_is_a_word_or_an_amount(text, expected_mark):
    assert cells.parse_paid_mark(text) is expected_mark
