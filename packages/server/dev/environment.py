import json
import os
import secrets
from pathlib import Path


def apply_default_environment() -> None:
    """Set each variable of `default_environment.json` that is not set. `npm run dev` reads the same file.

    The default `SECRET_KEY` is random, and shared only with child processes.
    """
    defaults = json.loads(Path(__file__).with_name("default_environment.json").read_text())
    for name, value in (defaults | {"SECRET_KEY": secrets.token_hex(32)}).items():
        os.environ.setdefault(name, value)
