"""Pairs the operations of the OpenAPI file with the valid requests of the permission table."""

import json
from dataclasses import dataclass
from functools import cache
from urllib.parse import parse_qs, urlencode

from featherline.config import SERVER_DIRECTORY
from tests.access.permission_table import ROWS
from tests.access.routing import find_rule

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    operation_id: str
    query_schema: dict
    body_schema: dict | None

    def __str__(self):
        return self.operation_id


def parse_operation(definition):
    properties = {item["name"]: item["schema"] for item in definition["parameters"] if item["in"] == "query"}
    body_schema = definition.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")
    return Operation(definition["operationId"], {"properties": properties}, body_schema)


def list_operations_with_input():
    operations = [parse_operation(item) for methods in OPENAPI_DOCUMENT["paths"].values() for item in methods.values()]
    return [operation for operation in operations if operation.query_schema["properties"] or operation.body_schema]


@cache
def map_rows_by_operation_id(app):
    return {find_rule(app, row.request_line)[1].endpoint.rpartition(".")[2]: row for row in reversed(ROWS)}


class OperationClient:
    """Calls one operation as a permitted role, with the real ids of its row in the path."""

    def __init__(self, sandbox, operation):
        row = map_rows_by_operation_id(sandbox.app)[operation.operation_id]
        self.sandbox = sandbox
        self.role = "member" if "member" in row.allowed_roles else min(row.allowed_roles)
        self.request_line, _, query_string = row.request_line.partition("?")
        self.valid_query = parse_qs(query_string)
        self.valid_body = row.body or {}

    def send_request(self, query, body):
        query_string = urlencode(query, doseq=True, safe="$", errors="surrogatepass")
        return self.sandbox.send_isolated_request(self.role, f"{self.request_line}?{query_string}", body)
