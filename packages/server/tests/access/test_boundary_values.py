"""Each field of each operation takes, in turn, the values most likely to break it, in an otherwise valid request."""

import json
from uuid import UUID

import pytest

from tests.access.operations import OPENAPI_DOCUMENT, OperationClient, list_operations_with_input
from tests.access.permission_table import ROWS

TEXT_VALUES = ["", "a\0b", "a\ud800b", "\x1f", "%_\\'\"{}<>\r\n\u202e\ufdfa\U0001f3f8"]
VALUES_BY_TYPE = {
    "string": [*TEXT_VALUES, 1],
    "integer": [-1, 2**31, 10**30, "text"],
    "number": [1e308, 5e-324, float("nan"), "text"],
    "boolean": [True, "text"],
    "array": [[], "text"],
    "object": [{}, "text"],
    "null": [None],
    "date": ["0001-01-01", "1970-01-01", "2100-12-31", "9999-12-31"],
    "date-time": ["0001-01-01T00:00+23:59", "1970-01-01T00:00+23:59", "2100-12-31T23:59-23:59", "9999-12-31T23:59Z"],
    "email": ["a\0@example.com", "a\ud800@example.com", "a@example.com\r\nBcc: b@example.com", "é@bücher.example.com"],
    "uuid": ["text", str(UUID(int=0)), "$drawn_player", "$reserve", "$draft_category", "$draft_draw", "$tie"],
}


def generate_variants(schema, valid_value=None):
    """Yield copies of `valid_value` in which one field, at any depth, has a boundary value."""
    if "$ref" in schema:
        schema = OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]

    for option in schema.get("anyOf", []):
        yield from generate_variants(option, valid_value)
    for name, field_schema in schema.get("properties", {}).items():
        fields = valid_value or {}
        yield from (fields | {name: value} for value in generate_variants(field_schema, fields.get(name)))
    if "items" in schema:
        first_item, *other_items = valid_value or [None]
        yield [first_item, first_item]
        yield from ([value, *other_items] for value in generate_variants(schema["items"], first_item))

    if "enum" in schema:
        yield from [*schema["enum"], "text"]
    else:
        yield from (schema[bound] for bound in ("minimum", "maximum") if bound in schema)
        yield from VALUES_BY_TYPE.get(schema.get("format")) or VALUES_BY_TYPE.get(schema.get("type"), [])


@pytest.mark.parametrize("operation", list_operations_with_input(), ids=str)
def test_boundary_value_causes_no_server_error(sandbox, operation):
    client = OperationClient(sandbox, operation)
    inputs = [
        *((query, client.valid_body) for query in generate_variants(operation.query_schema, client.valid_query)),
        *((client.valid_query, body) for body in generate_variants(operation.body_schema or {}, client.valid_body)),
    ]

    assert [(query, body) for query, body in inputs if client.send_request(query, body).status_code >= 500] == []


@pytest.mark.parametrize("row", [row for row in ROWS if row.files], ids=str)
def test_boundary_value_in_multipart_body_causes_no_server_error(sandbox, row):
    texts = [text.encode(errors="replace").decode() for text in TEXT_VALUES]
    import_options = [
        json.dumps({"answers": {text: text}, "categoryIds": {text: str(UUID(int=0))}}) for text in TEXT_VALUES
    ]
    variants = [
        *({"files": dict.fromkeys(row.files, text.encode())} for text in texts),
        *({"files": {}, "body": dict.fromkeys(row.files, text)} for text in texts),
        *({"files": row.files, "file_name": text.replace("\r\n", "")} for text in texts),
        *({"files": row.files, "body": {"eventName": text, "options": text}} for text in texts + import_options),
    ]

    def send_variant(variant):
        return sandbox.send_isolated_request(min(row.allowed_roles), row.request_line, **variant)

    assert [variant for variant in variants if send_variant(variant).status_code >= 500] == []
