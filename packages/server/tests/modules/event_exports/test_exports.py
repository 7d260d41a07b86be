import csv
import io
from datetime import UTC, datetime

import pytest
from openpyxl import load_workbook

from featherline.rules.disciplines import Discipline
from tests.support.entry_lists import EntryListClient
from tests.support.factories import MatchFactory, PlayerFactory


def create_organiser(client):
    organiser = EntryListClient(client)
    organiser.categories["team"] = organiser.create_category("MS A", "team")
    return organiser


@pytest.fixture
def organiser(client):
    organiser = create_organiser(client)
    player = {"name": "陈晓明", "gender": "m", "birthYear": 1990, "phone": "+44 7700 900321", "club": "=Net | Kill"}
    organiser.add_entry(
        organiser.categories["XD"], player, {"name": "Noor Aziz", "phone": "07700900654"}, seed=1, isPaid=True
    )
    organiser.add_entry(organiser.categories["team"], "Noor Aziz", "Ivo Lang", "Elif Kaya", teamName="Herons")
    return organiser


def export_file(organiser, resource, export_format):
    return organiser.send_request("GET", f"{organiser.event_path}/{resource}/export?format={export_format}")


def export_csv_rows(organiser, resource):
    return list(csv.DictReader(io.StringIO(export_file(organiser, resource, "csv").data.decode("utf-8-sig"))))


def describe_entries(organiser):
    keys = ("categoryName", "discipline", "status", "seed", "isPaid", "teamName")
    entries = organiser.list_entries()["items"]
    return [([entry[key] for key in keys], [member["formData"] for member in entry["members"]]) for entry in entries]


def test_csv_cell_never_becomes_a_formula_or_loses_a_leading_zero(organiser):
    row = export_csv_rows(organiser, "entries")[0]

    assert (row["Phone"], row["Club"], row["Partner phone"]) == ("'+44 7700 900321", "'=Net \\| Kill", "'07700900654")


def test_every_xlsx_cell_is_text(organiser):
    worksheet = load_workbook(io.BytesIO(export_file(organiser, "entries", "xlsx").data)).active

    data_types = {cell.value: cell.data_type for row in worksheet for cell in row if cell.value}

    assert data_types.keys() >= {"=Net | Kill", "+44 7700 900321", "07700900654", "1990"}
    assert set(data_types.values()) == {"s"}


def test_xlsx_leaves_out_characters_that_xml_cannot_hold(organiser):
    organiser.add_entry(organiser.categories["MS"], "Omar\x07 Reid")

    worksheet = load_workbook(io.BytesIO(export_file(organiser, "entries", "xlsx").data)).active

    assert worksheet["F2"].value == "Omar Reid"


@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
def test_exported_entries_import_into_another_event(organiser, client, export_format):
    other_organiser = create_organiser(client)

    other_organiser.import_file(export_file(organiser, "entries", export_format).data)

    assert describe_entries(other_organiser) == describe_entries(organiser)


def test_exported_entries_add_nothing_to_their_own_event(organiser):
    report = organiser.import_file(export_file(organiser, "entries", "csv").data).json

    assert [row["outcome"] for row in report["rows"]] == ["skipped", "skipped"]


def test_file_name_is_plain_ascii(organiser):
    organiser.event.name = 'Café "Open"; 2027'

    headers = export_file(organiser, "results", "xlsx").headers

    assert headers["Content-Disposition"] == 'attachment; filename="cafe-open-2027-results.xlsx"'


def test_results_have_the_completed_matches_in_local_time(organiser):
    category = organiser.categories["WS"]
    sides = ([PlayerFactory(name="Elif Kaya")], [PlayerFactory(name="Noor Aziz")])
    MatchFactory(
        category=category, sides=sides, finished=True, court="2", scheduled_at=datetime(2027, 7, 3, 9, tzinfo=UTC)
    )
    MatchFactory(category=category)

    [row] = export_csv_rows(organiser, "results")

    assert (
        "|".join(row.values()) == "WS A|Final|WS|Elif Kaya|Noor Aziz|Elif Kaya|21–15, 21–18|Finished|2|2027-07-03 10:00"
    )


def test_results_list_a_tie_before_its_rubbers(organiser):
    category = organiser.categories["team"]
    for position in (2, 1):
        tie = MatchFactory(category=category, finished=True, position=position, round=f"Tie {position}")
        MatchFactory(category=category, finished=True, tie_id=tie.id, discipline=Discipline.MD, round=tie.round)

    rows = export_csv_rows(organiser, "results")

    assert [f"{row['Round']} {row['Discipline']}" for row in rows] == [
        "Tie 1 team",
        "Tie 1 MD",
        "Tie 2 team",
        "Tie 2 MD",
    ]
