import os

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 10_000

# Preloading imports psycopg before gevent patches it, and loses socket events between workers.
preload_app = False

# Open WebSockets never finish by themselves, so a restart waits only for ordinary requests.
graceful_timeout = 5

# Instances on one host would share the default socket path, and a service user may have no home directory for it.
control_socket_disable = True
