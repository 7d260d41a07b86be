from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask.testing import FlaskClient

from featherline.core.database import commit_transaction, db
from featherline.modules.accounts.tokens import issue_token


def build_auth_headers(user):
    return {"Authorization": f"Bearer {issue_token(user)}"} if user else {}


class ApiClient(FlaskClient):
    """Takes `user=` on every request. Each request has its own session and really commits, as in production."""

    def open(self, *arguments, user=None, headers=None, **options):
        all_headers = build_auth_headers(user) | (headers or {})
        commit_transaction()
        with self.application.app_context():
            return super().open(*arguments, headers=all_headers, **options)

    def send_concurrently(self, requests):
        """Send `(method, path, user, json)` tuples at the same moment, one thread each; return the responses."""
        prepared = [(method, path, build_auth_headers(user), json) for method, path, user, json in requests]
        commit_transaction()
        barrier = Barrier(len(prepared))

        def send_request(prepared_request):
            method, path, headers, json = prepared_request
            barrier.wait()
            return FlaskClient(self.application).open(path, method=method, headers=headers, json=json)

        with ThreadPoolExecutor(len(prepared)) as executor:
            responses = list(executor.map(send_request, prepared))
        db.session.expire_all()
        return responses
