from collections.abc import Callable
from threading import Lock
from typing import TypeVar

import gevent

ResultT = TypeVar("ResultT")

native_thread_lock = Lock()


def run_in_native_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound `function` without blocking the gevent worker's other requests and sockets.

    Calls run one at a time, which bounds their memory. `function` has no application context.
    """
    with native_thread_lock:
        outcome: ResultT | Exception = gevent.get_hub().threadpool.apply(capture_outcome, (function,))
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def capture_outcome(function: Callable[[], ResultT]) -> ResultT | Exception:
    """gevent's thread pool prints any exception that escapes to standard error, even one that the caller handles."""
    try:
        return function()
    except Exception as error:
        return error
