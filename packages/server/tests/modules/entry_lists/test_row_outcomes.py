import pytest

from featherline.modules.entries.models import EntryStatus
from tests.support.factories import EntryFactory, PlayerFactory, UserFactory
from tests.support.organiser import create_draw_slots

HEADER = "Category,Name,Birth year,Club,Partner,Seed,Phone\n"
NAMESAKES_CSV = HEADER + "XD A,Wei Chen,,,Noor Aziz\nMS A,Wei Chen,1990\nMS A,Wei Chen,2004\n"


def get_outcomes(response):
    return [(row["outcome"], row["message"]) for row in response.json["rows"]]


def list_first_player_ids(organiser):
    return [entry["playerIds"][0] for entry in organiser.list_entries()["items"]]


def test_each_problem_has_its_spreadsheet_row_number_and_valid_rows_are_imported(organiser):
    messages_by_line = {
        "MS A,IVO LANG,1990,,,1": "Repeats row 2",
        "MS Z,Omar Reid": "This event has no category called “MS Z”",
        ",Omar Reid": "The category is missing",
        "MS A,,1990": "The player’s name is missing",
        "XD A,Omar Reid,,,TBA": "XD A needs a partner",
        "XD A,Omar Reid,,,Omar Reid": "Omar Reid is in this entry twice",
        "MS A,Omar Reid,,,Noor Aziz": "MS A is singles, so an entry has one player",
        "WS A,Elif Kaya,19999": "Birth year “19999” isn’t a four-digit year or a cell formatted as a date",
        "WS A,Elif Kaya,,,,,7.7E+09": "Phone “7.7E+09” isn’t valid. Enter a valid phone number.",
        "MS A,Omar Reid,,,,1": "Another entry in MS A is already seed 1",
    }

    rows = organiser.import_file(HEADER + 'MS A,Ivo Lang,1990,"Mill\nLane",,1\n\n' + "\n".join(messages_by_line)).json[
        "rows"
    ]

    assert [(row["rowNumber"], row["message"]) for row in rows[1:]] == list(
        enumerate(messages_by_line.values(), start=4)
    )
    assert organiser.summarise_entries() == [("MS A", ["Ivo Lang"], 1)]


def test_rows_beyond_the_capacity_are_problems(organiser):
    organiser.categories["MS"].max_entries = 2
    EntryFactory(category=organiser.categories["MS"])

    response = organiser.preview_file(HEADER + "MS A,Ivo Lang\nMS A,Omar Reid")

    assert get_outcomes(response) == [("ready", None), ("problem", "MS A is full. Its limit is 2.")]


def test_category_with_a_published_draw_takes_no_rows(organiser):
    create_draw_slots(organiser.categories["MS"])

    response = organiser.import_file(HEADER + "MS A,Ivo Lang")

    assert get_outcomes(response) == [("problem", "The draw for MS A is already published")]


def test_second_import_adds_nothing(organiser):
    organiser.import_file(HEADER + "MS A,Ivo Lang,1990,,,1\nXD A,Ivo Lang,,Mill Lane,Noor Aziz")

    response = organiser.import_file(HEADER + "XD A,Noor Aziz,,,Ivo Lang\nMS A,Ivo Lang,1990,,,1")

    assert get_outcomes(response) == [("skipped", "Already entered")] * 2


def test_import_does_not_undo_a_withdrawal(organiser):
    EntryFactory(
        category=organiser.categories["MS"], status=EntryStatus.WITHDRAWN, players=[PlayerFactory(name="Ivo Lang")]
    )

    assert get_outcomes(organiser.import_file(HEADER + "MS A,Ivo Lang")) == [
        ("skipped", "Already entered, and withdrawn")
    ]


def test_person_in_several_categories_is_one_player_with_all_their_details(organiser):
    organiser.import_file(HEADER + "MS A,Ivo Lang,1990\nXD A,Ivo Lang,,Mill Lane,Noor Aziz")

    singles_member, mixed_member = (entry["members"][0] for entry in organiser.list_entries()["items"])

    assert singles_member == mixed_member
    assert (mixed_member["formData"]["birthYear"], mixed_member["player"]["clubName"]) == (1990, "Mill Lane")


def test_import_reuses_a_player_who_was_added_by_hand(organiser):
    [player_id] = organiser.add_entry(organiser.categories["MS"], "Ivo Lang").json["playerIds"]

    organiser.import_file(HEADER + "XD A,Ivo Lang,,,Noor Aziz")

    assert list_first_player_ids(organiser) == [player_id, player_id]


def test_import_never_links_an_account(organiser):
    EntryFactory(category=organiser.categories["MS"], players=[UserFactory(display_name="Ivo Lang").player])

    [row] = organiser.import_file(HEADER + "XD A,Ivo Lang,,,Noor Aziz").json["rows"]

    assert row["message"].startswith("Ivo Lang is added without an account")
    assert len(set(list_first_player_ids(organiser))) == 2


def test_account_holder_is_not_entered_again_by_name_with_another_partner(organiser):
    EntryFactory(
        category=organiser.categories["XD"], players=[UserFactory(display_name="Ivo Lang").player, PlayerFactory()]
    )

    response = organiser.preview_file(HEADER + "XD A,Ivo Lang,,,Noor Aziz")

    assert get_outcomes(response) == [("problem", "Ivo Lang is already entered in XD A")]


def test_unanswered_namesake_question_blocks_the_import(organiser):
    response = organiser.import_file(NAMESAKES_CSV)

    assert (response.json["code"], organiser.summarise_entries()) == ("unanswered_questions", [])


def test_answer_chooses_between_namesakes(organiser):
    [question] = organiser.preview_file(NAMESAKES_CSV).json["rows"][0]["questions"]
    ids_by_birth_year = {candidate["birthYear"]: candidate["id"] for candidate in question["candidates"]}

    organiser.import_file(NAMESAKES_CSV, answers={question["id"]: ids_by_birth_year[2004]})

    mixed_player_id, older_player_id, younger_player_id = list_first_player_ids(organiser)
    assert older_player_id != younger_player_id == mixed_player_id


def test_answer_may_add_another_namesake_and_is_not_asked_again(organiser):
    [question] = organiser.preview_file(NAMESAKES_CSV).json["rows"][0]["questions"]

    organiser.import_file(NAMESAKES_CSV, answers={question["id"]: "new"})

    assert len(set(list_first_player_ids(organiser))) == 3
    assert organiser.import_file(NAMESAKES_CSV).json["outcomeCounts"]["skipped"] == 3


@pytest.mark.parametrize(
    ("status_text", "expected_statuses"),
    [("Approved", ["approved"]), ("Reserve", ["pending_review"]), ("Withdrawn", [])],
)
def test_status_column_decides_the_entrys_status(organiser, status_text, expected_statuses):
    organiser.import_file(f"Category,Name,Status\nMS A,Ivo Lang,{status_text}")

    assert [entry["status"] for entry in organiser.list_entries()["items"]] == expected_statuses


def test_imported_player_is_found_by_search(organiser):
    organiser.import_file(HEADER + "MS A,Tomás Berg\nMS A,Ivo Lang")

    assert organiser.list_entries(query="tomas")["totals"]["entryCount"] == 1


def test_one_name_stands_for_at_most_20_players(organiser):
    response = organiser.preview_file(HEADER + "\n".join(f"MS A,Wei Chen,{1970 + index}" for index in range(21)))

    assert get_outcomes(response)[19:] == [
        ("ready", None),
        ("problem", "More than 20 different players are called Wei Chen"),
    ]
