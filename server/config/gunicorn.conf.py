"""Usage: gunicorn --config config/gunicorn.conf.py"""

# ruff: noqa: N999 - the file has the name that gunicorn documents.

import gc
import os

wsgi_app = "config.wsgi"
bind = "0.0.0.0:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1)))
timeout = 30
preload_app = True
control_socket_disable = True

# Only requests are bounded: migrations and periodic tasks can run longer statements.
os.environ.setdefault("STATEMENT_TIMEOUT_SECONDS", "20")


def when_ready(arbiter: object) -> None:
    """Load shared data before the workers fork, so that they share its memory pages."""
    from config.preload import preload_shared_data

    preload_shared_data()
    # A collection in a worker would write to these objects, and so copy their pages.
    gc.collect()
    gc.freeze()
    gc.set_threshold(10_000)  # At the default of 700, one request in four runs a collection.
