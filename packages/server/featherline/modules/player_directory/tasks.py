from datetime import timedelta

from celery import shared_task

from featherline.core.jobs import schedule_periodic_task
from featherline.modules.player_directory import popularity


@shared_task(name="player_directory.refresh_popularity")
def refresh_popularity() -> None:
    popularity.refresh_popularity()


schedule_periodic_task("player_directory.refresh_popularity", timedelta(hours=1))
