import json
import os
from pathlib import Path


def apply_default_environment() -> None:
    """Set each variable of `default_environment.json` that is not set. `npm run dev` reads the same file."""
    defaults = json.loads(Path(__file__).with_name("default_environment.json").read_text())
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
