from datetime import date

import pytest

from tests.support.entry_lists import build_xlsx

CLEAN_CSV = """\
Category,Name,Gender,Birth year,Phone,Club,Partner name,Partner gender,Seed
MS A,Tomás Bergström,m,1990,+44 7700 900321,Mill Lane,,,1
MS A,Ivo Lang,m,2002,,,,,
WS A,Chloé Aziz,f,1997,07700 900654,Öresund BK,,,
XD A,Tomás Bergström,m,1990,+44 7700 900321,Mill Lane,Chloé Aziz,f,2
"""
EXPECTED_ENTRIES = [
    ("MS A", ["Tomás Bergström"], 1),
    ("MS A", ["Ivo Lang"], None),
    ("WS A", ["Chloé Aziz"], None),
    ("XD A", ["Tomás Bergström", "Chloé Aziz"], 2),
]

FORM_RESPONSES = [
    ["Timestamp", "Which event are you entering?", "First name", "Surname", "Date of birth", "Partner", "Seed"],
    [date(2027, 1, 2), "Men's Singles A", "Tomás", "Bergström", date(1990, 3, 4), None, 1],
    [date(2027, 1, 2), "Men's Singles A", "Ivo", "Lang", date(2002, 3, 4), "N/A"],
    [date(2027, 1, 3), "Women’s singles A", "Chloé", "Aziz", date(1997, 3, 4)],
    [date(2027, 1, 3), "Mixed doubles A", "Tomás", "Bergström", date(1990, 3, 4), "Chloe Aziz", 2.0],
]
PLANNER_HEADER = [["Spring Open"], ["Main Draw"], ["Entries"], ["No.", "Name", "Note", "Entry Info"]]
PLANNER_SHEETS = {
    "MS A - Main Draw": [*PLANNER_HEADER, [1, "Tomás Bergström [1]"], [2, "Ivo Lang"]],
    "WS A - Main Draw": [*PLANNER_HEADER, [1, "Chloé Aziz"]],
    "XD A - Main Draw": [*PLANNER_HEADER, [1, "Tomás Bergström [2]"], [None, "Chloé Aziz"]],
    "Notes": [["Doors open at nine"]],
}
FILES = {
    "utf_8": CLEAN_CSV,
    "byte_order_mark": CLEAN_CSV.encode("utf-8-sig"),
    "european_excel": ("Entries;;\n;;\n" + CLEAN_CSV.replace(",", " ; ").replace("MS A", "ms a")).encode("cp1252"),
    "tab_separated_utf_16": CLEAN_CSV.replace(",", "\t").replace("\n", "\r\n\r\n").encode("utf-16"),
    "repeated_header": CLEAN_CSV + CLEAN_CSV.splitlines()[0],
    "form_responses": build_xlsx({"Form responses": FORM_RESPONSES}),
    "tournament_planner": build_xlsx(PLANNER_SHEETS),
}


@pytest.mark.parametrize("file_name", FILES)
def test_each_way_of_saving_gives_the_same_entries_and_players(organiser, file_name):
    report = organiser.import_file(FILES[file_name]).json

    assert organiser.summarise_entries() == EXPECTED_ENTRIES
    assert (report["newPlayerCount"], len(report["rows"])) == (3, 4)


def test_preview_names_the_encoding_and_the_columns_and_writes_nothing(organiser):
    report = organiser.preview_file(FILES["european_excel"]).json

    [sheet] = report["sheets"]
    assert (report["encoding"], sheet["headerRowNumber"], organiser.summarise_entries()) == ("cp1252", 3, [])
    assert sheet["columns"][6].items() >= {"sample": "Chloé Aziz", "field": "name", "playerNumber": 2}.items()


@pytest.mark.parametrize(("encoding", "name"), [("cp1250", "Łukasz Żak"), ("gb18030", "陈晓明"), ("cp949", "한지우")])
def test_organiser_chooses_another_encoding(organiser, encoding, name):
    organiser.import_file(f"Category,Name\nMS A,{name}".encode(encoding), encoding=encoding)

    assert organiser.summarise_entries() == [("MS A", [name], None)]


def test_unknown_headings_are_a_problem_of_the_sheet(organiser):
    [sheet] = organiser.preview_file("Meldeliste\nDisziplin;Spieler\nHE;Ivo Lang").json["sheets"]

    assert [column["heading"] for column in sheet["columns"]] == ["Disziplin", "Spieler"]
    assert sheet["problem"].startswith("No “Name” heading was found")


def test_organiser_maps_the_columns_and_categories_of_a_list_without_headings(organiser):
    columns = [{"columnIndex": 0, "field": "category"}, {"columnIndex": 1, "field": "name"}]
    sheets = [{"sheetIndex": 0, "headerRowNumber": 0, "columns": columns}]

    organiser.import_file("HE;Ivo Lang", sheets=sheets, categoryIds={"HE": organiser.categories["MS"].id})

    assert organiser.summarise_entries() == [("MS A", ["Ivo Lang"], None)]


def test_organiser_ignores_a_recognised_column(organiser):
    sheets = [{"sheetIndex": 0, "columns": [{"columnIndex": 2, "field": None}]}]

    organiser.import_file("Category,Name,Seed\nMS A,Ivo Lang,high", sheets=sheets)

    assert organiser.summarise_entries() == [("MS A", ["Ivo Lang"], None)]


def test_organiser_skips_a_sheet(organiser):
    organiser.import_file(FILES["tournament_planner"], sheets=[{"sheetIndex": 0, "isSkipped": True}])

    assert organiser.summarise_entries() == EXPECTED_ENTRIES[2:]


def test_pair_may_share_one_cell(organiser):
    organiser.import_file("Event,Players\nXD A,Ivo Lang / Noor Aziz")

    assert organiser.summarise_entries() == [("XD A", ["Ivo Lang", "Noor Aziz"], None)]


def test_rows_with_one_team_name_form_one_entry(organiser):
    organiser.create_category("Teams", "team")

    organiser.import_file("Category,Team,Name\nTeams,Herons,Ivo Lang\nTeams,herons,Noor Aziz\nTeams,Herons,Elif Kaya")

    assert organiser.summarise_entries() == [("Teams", ["Ivo Lang", "Noor Aziz", "Elif Kaya"], None)]


def test_entries_of_one_seed_tier_take_successive_seeds(organiser):
    organiser.import_file("Category,Name\nMS A,Ivo Lang [3/4]\nMS A,Omar Reid [3/4]")

    assert organiser.summarise_entries() == [("MS A", ["Ivo Lang"], 3), ("MS A", ["Omar Reid"], 4)]
