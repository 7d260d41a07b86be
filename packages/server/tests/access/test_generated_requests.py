"""Schemathesis generates valid and invalid input from the OpenAPI file. `GENERATED_EXAMPLE_COUNT` lengthens the run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from tests.access.operations import OPENAPI_DOCUMENT, OperationClient, list_operations_with_input

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "10"))
REAL_IDS = ["$member_player", "$stranger_player", "$drawn_player", "$category", "$entry", "$draw", "$match", "$event"]

schemathesis.openapi.format("uuid", strategies.sampled_from(REAL_IDS))


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@strategies.composite
def merge_fields(draw, valid_fields, generated_value):
    """Keep some of `valid_fields`, so that the request often passes validation and reaches the service."""
    if not isinstance(generated_value, dict):
        return generated_value
    return generated_value | {name: value for name, value in valid_fields.items() if draw(strategies.booleans())}


@pytest.mark.parametrize("operation", list_operations_with_input(), ids=str)
@settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=strategies.data(), mode=strategies.sampled_from(GenerationMode))
def test_generated_request_causes_no_server_error(sandbox, api_schema, operation, data, mode):
    client = OperationClient(sandbox, operation)
    api_operation = api_schema.find_operation_by_id(operation.operation_id)
    # Fixed path parameters make negative generation break the query or the body.
    path_parameters = {parameter.name: "unused" for parameter in api_operation.path_parameters}
    case = data.draw(api_operation.as_strategy(mode, path_parameters=path_parameters, headers={"Authorization": ""}))
    query = data.draw(merge_fields(client.valid_query, case.query))
    body = data.draw(merge_fields(client.valid_body, case.body)) if operation.body_schema else None

    assert client.send_request(query, body).status_code < 500
