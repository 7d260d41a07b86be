from celery import Celery

from featherline.app import create_app

app: Celery = create_app().extensions["celery"]
