"""Keeps a few matches of the sample tournament live until it receives SIGINT or SIGTERM."""

import signal
import sys
import time
from random import Random

import click
import structlog

from dev.environment import apply_default_environment
from dev.seed.steps.step_45_match_day import create_winter_open_play
from dev.simulated_play import SimulatedPlay
from featherline.app import create_app
from featherline.core.database import commit_transaction, db
from featherline.core.errors import ApiError

logger = structlog.get_logger()


def run_simulation_step(play: SimulatedPlay) -> None:
    """A service may refuse an action: a person has changed the match, or a later match depends on the result."""
    for action in (play.play_rally, play.replenish_live_matches):
        try:
            action()
            commit_transaction()
        except ApiError as error:
            db.session.rollback()
            logger.info("simulator_action_refused", action=action.__name__, code=error.code)


@click.command()
@click.option("--interval-seconds", type=click.FloatRange(min=0), default=3, help="The delay between two rallies.")
def main(interval_seconds: float) -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())

    apply_default_environment()
    with create_app().app_context():
        play = create_winter_open_play(Random())
        while True:
            run_simulation_step(play)
            time.sleep(interval_seconds)


if __name__ == "__main__":
    main()
