from threading import Event

import gevent

from featherline.core.threads import run_in_native_thread


def test_other_greenlets_run_while_function_blocks():
    other_greenlet_ran = Event()
    gevent.spawn(other_greenlet_ran.set)

    assert run_in_native_thread(lambda: other_greenlet_ran.wait(timeout=30)) is True
