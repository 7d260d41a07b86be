"""The Celery application with every periodic task's interval shortened."""

from datetime import timedelta

from featherline.worker import app

for entry in app.conf.beat_schedule.values():
    entry["schedule"] = timedelta(seconds=2)
