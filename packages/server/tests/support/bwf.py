from datetime import date

from sqlalchemy import select

from dev.bwf_samples.draws import SampleDraw
from dev.bwf_samples.files import build_source_file
from dev.bwf_samples.tournaments import SampleTournament
from featherline.core.database import commit_transaction, db
from featherline.modules.bwf_import.importer import import_files


def build_tournament(tournament_id=1, **fields):
    return SampleTournament(tournament_id, **{"name": f"Open {tournament_id}", "start_date": date(2026, 3, 3)} | fields)


def build_knockout(slots=(0, 3, 2, 1), tournament=None, discipline="MS"):
    """Return the file of a played draw."""
    draw = SampleDraw(tournament or build_tournament(), discipline, seed_count=2)
    draw.play_knockout(slots)
    return draw.build_document()


def build_match(discipline="MS", **fields):
    """Return the record of a final."""
    return build_knockout([0, 1], discipline=discipline)["matches"][0] | fields


def build_score(*games):
    return [{"home": home, "away": away} for home, away in games]


def import_documents(*documents, event_name=None):
    files = [build_source_file(f"{index}.json", document) for index, document in enumerate(documents)]
    report = import_files(files, event_name)
    commit_transaction()
    return report


def get_only_row(model):
    return db.session.scalars(select(model)).one()


def list_rows(model, *order_by):
    return db.session.scalars(select(model).order_by(*order_by)).all()
