import json

from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from tests.support.bwf import build_knockout, build_match, import_documents, list_rows


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["bwf", *map(str, arguments)])


def test_import_reads_directories_recursively(app, tmp_path):
    (tmp_path / "2026").mkdir()
    (tmp_path / "2026" / "DRAW.JSON").write_text(json.dumps(build_knockout()))
    (tmp_path / "notes.txt").write_text("Not imported")

    result = run_command(app, "import", tmp_path)

    expected_summary = "Files imported: 1. Files skipped: 0. Match records read: 3. Events changed: 1. Warnings: 0.\n"
    assert (result.exit_code, result.stderr, result.stdout) == (0, "1/1 files\n", expected_summary)


def test_import_names_skipped_file_and_exits_with_1(app, tmp_path):
    path = tmp_path / "truncated.json"
    path.write_text("{")

    result = run_command(app, "import", path)

    assert result.exit_code == 1
    assert result.stdout.startswith(f"Skipped: {path}: This is not valid JSON")


def test_event_option_names_event_of_file_without_code(app, tmp_path):
    (tmp_path / "tie.json").write_text(json.dumps([build_match("team", tournamentCode=None)]))

    run_command(app, "import", tmp_path, "--event", "Compass Cup 2026")

    assert list_rows(Event.name) == ["Compass Cup 2026"]


def test_import_fails_for_directory_without_json_files(app, tmp_path):
    assert run_command(app, "import", tmp_path).stderr == "Error: No .json files found\n"


def test_remove_deletes_event_with_its_matches(app):
    import_documents(build_knockout())

    run_command(app, "remove", "Open 1", "--yes")

    assert (list_rows(Event), list_rows(Match)) == ([], [])
