import json

from sqlalchemy import select

from featherline.core.database import commit_transaction, db, lock_or_404
from featherline.modules.accounts.tokens import issue_token
from featherline.modules.bwf_import.models import BwfImport
from featherline.modules.events.models import Event
from tests.support.bwf import build_knockout, build_score, build_tournament, import_documents
from tests.support.factories import UserFactory
from tests.support.live_servers import run_celery_worker


def build_final(tournament_id, losing_points):
    match = build_knockout([0, 1], build_tournament(tournament_id))["matches"][0]
    return [match | {"winner": 1, "score": build_score((21, losing_points), (21, losing_points))}]


class QueuedCorrection:
    """A corrected result that is uploaded to one instance, while a spectator on the other has cached the old one."""

    def __init__(self, tournament_id, upload_server, spectator_server, connect_socket):
        import_documents(build_final(tournament_id, losing_points=5))
        self.event_id = db.session.scalar(select(Event.id).where(Event.name == f"Open {tournament_id}"))
        token = issue_token(UserFactory(is_platform_admin=True))
        commit_transaction()

        self.server, self.socket = spectator_server, connect_socket(spectator_server)
        self.socket.subscribe_to_room(f"event:{self.event_id}")
        assert self.read_first_game() == {"a": 21, "b": 5}

        files = {"files": ("draw-1.json", json.dumps(build_final(tournament_id, losing_points=12)))}
        self.job_id = upload_server.send_request("POST", "/admin/bwf-imports", token, files=files).json()["id"]

    def read_first_game(self):
        return self.server.send_request("GET", f"/events/{self.event_id}/matches").json()["items"][0]["games"][0]

    def read_first_game_after_update(self):
        self.socket.wait_for_event("event:update")
        return self.read_first_game()


def test_write_of_each_worker_reaches_socket_and_cached_read(live_servers, connect_socket):
    blocked_correction = QueuedCorrection(1, *live_servers, connect_socket)
    other_correction = QueuedCorrection(2, *reversed(live_servers), connect_socket)
    # The row lock blocks the worker that takes the first job, so the other worker must run the second.
    lock_or_404(BwfImport, blocked_correction.job_id)

    with run_celery_worker("first"), run_celery_worker("second"):
        try:
            games = [other_correction.read_first_game_after_update()]
        finally:
            commit_transaction()
        games.append(blocked_correction.read_first_game_after_update())

    assert games == [{"a": 21, "b": 12}] * 2
