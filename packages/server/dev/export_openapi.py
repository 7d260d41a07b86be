"""Writes `openapi.json`. It opens no connection, so the settings only need to be well-formed."""

import json

from dev.environment import apply_default_environment
from featherline.app import create_app
from featherline.config import SERVER_DIRECTORY
from featherline.core.openapi import build_openapi_document


def main() -> None:
    apply_default_environment()
    with create_app().app_context():
        document = build_openapi_document()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")


if __name__ == "__main__":
    main()
