"""Production entry point of the API, the `flask` command and the Celery processes."""

import gc

from daymark.app import create_app
from daymark.request_log import configure_logging

configure_logging()
app = create_app()
celery = app.extensions["celery"]
# A full collection would otherwise scan every imported module, pausing a request for 100 ms.
gc.freeze()
