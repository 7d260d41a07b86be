"""Migrates the database, creates a tournament, and prints its ids and its organiser's token as JSON."""

import json

import flask_migrate

from featherline.app import create_app
from featherline.core.database import commit_transaction
from featherline.core.jobs import beat_schedule
from featherline.modules.accounts.tokens import issue_token
from tests.support.draws import create_published_draw

with create_app().app_context():
    flask_migrate.upgrade()
    drawn = create_published_draw()
    drawn.organiser.is_platform_admin = True
    sample_data = {
        "event_id": str(drawn.category.event_id),
        "match_id": str(drawn.get_match(1, 1).id),
        "organiser_token": issue_token(drawn.organiser),
        "periodic_task_names": list(beat_schedule),
    }
    commit_transaction()
    print(json.dumps(sample_data))
