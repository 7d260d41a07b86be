import gc

from gunicorn.errors import AppImportError

from featherline.app import create_app

try:
    app = create_app(async_mode="gevent")
except SystemExit as settings_error:
    # Gunicorn prints this error and stops, whereas it restarts a worker that exits without end.
    raise AppImportError(settings_error) from None

# The objects created at start-up live until exit. Excluding them shortens the pause of each full collection.
gc.freeze()
