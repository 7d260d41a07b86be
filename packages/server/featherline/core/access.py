"""Every route declares who may call it; the application does not start otherwise."""

from collections.abc import Callable
from typing import Literal, TypeVar

from flask import Flask

ViewT = TypeVar("ViewT", bound=Callable[..., object])


def declare_access(view: ViewT, access_level: Literal["guest", "user"]) -> ViewT:
    vars(view)["access_level"] = access_level
    return view


def allow_guests(view: ViewT) -> ViewT:
    return declare_access(view, "guest")


def assert_access_declared(app: Flask) -> None:
    endpoints = [endpoint for endpoint, view in app.view_functions.items() if not hasattr(view, "access_level")]
    if endpoints:
        raise RuntimeError(f"endpoints lack @allow_guests or @require_sign_in: {endpoints}")
