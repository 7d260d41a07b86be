import json
from contextlib import contextmanager
from io import BytesIO
from string import Template

from flask.testing import FlaskClient

from featherline.core.realtime import can_join_room
from featherline.core.resources import get_redis
from tests.support.live_servers import build_token_headers


class Sandbox:
    """Sends requests to the scenario as one of its roles. `$name` in a path or body is a value of the scenario."""

    def __init__(self, app, connection, scenario):
        self.app = app
        self.connection = connection
        self.scenario = scenario

    @contextmanager
    def roll_back_changes(self):
        savepoint = self.connection.begin_nested()
        try:
            yield
        finally:
            savepoint.rollback()
            with self.app.app_context():
                get_redis().flushdb()

    def substitute_values(self, template):
        return Template(template).safe_substitute(self.scenario.values)

    def send_request(self, role, request_line, body=None, files=None, file_name="upload"):
        """Send a request, such as `GET /me`, whose changes stay. `body` is JSON, or form fields beside `files`."""
        method, path = self.substitute_values(request_line).split()
        options = {}
        if files is not None:
            uploads = {name: (BytesIO(content), file_name) for name, content in files.items()}
            options = {"data": uploads | (body or {}), "content_type": "multipart/form-data"}
        elif body is not None:
            content = body if isinstance(body, bytes) else self.substitute_values(json.dumps(body))
            options = {"data": content, "content_type": "application/json"}

        headers = build_token_headers(self.scenario.tokens.get(role))
        return FlaskClient(self.app).open(path, method=method, headers=headers, buffered=True, **options)

    def send_isolated_request(self, *arguments, **options):
        with self.roll_back_changes():
            return self.send_request(*arguments, **options)

    def send_row_request(self, role, row):
        return self.send_isolated_request(role, row.request_line, row.body, row.files)

    def can_join_room(self, role, room):
        with self.app.app_context():
            return can_join_room(self.substitute_values(room), self.scenario.values.get(f"{role}_user"))
