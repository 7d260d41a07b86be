import re
from copy import deepcopy
from typing import Any

from flask import current_app
from pydantic import BaseModel, create_model
from pydantic.alias_generators import to_camel

from featherline.core.api import api
from featherline.core.realtime import SocketPayload


def build_openapi_document() -> dict[str, Any]:
    """Return SpecTree's document with camelCase path parameters, bearer security and the socket payloads."""
    document: dict[str, Any] = deepcopy(api.spec)
    access_levels = {view.__name__: vars(view)["access_level"] for view in current_app.view_functions.values()}

    for operations in document["paths"].values():
        for operation in operations.values():
            if access_levels[operation["operationId"]] == "user":
                operation["security"] = [{"bearerToken": []}]
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])

    document["paths"] = {camelize_path(path): operations for path, operations in document["paths"].items()}
    document["components"]["securitySchemes"] = {"bearerToken": {"type": "http", "scheme": "bearer"}}
    document["components"]["schemas"] |= build_socket_schemas()
    return document


def camelize_path(path: str) -> str:
    return re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path)


def build_socket_schemas() -> dict[str, Any]:
    """Return each payload's schema, and `SocketEvents`, which maps event names to payloads."""
    fields: dict[str, Any] = {payload.event_name: (payload, ...) for payload in SocketPayload.__subclasses__()}
    model: type[BaseModel] = create_model("SocketEvents", **dict(sorted(fields.items())))
    schema = model.model_json_schema(ref_template="#/components/schemas/{model}", mode="serialization")
    definitions: dict[str, Any] = schema.pop("$defs")
    return definitions | {"SocketEvents": schema}
