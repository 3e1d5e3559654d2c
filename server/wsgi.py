"""Production entry point of the API, the `flask` command and the Celery processes."""

from daymark.app import create_app
from daymark.request_log import configure_logging

configure_logging()
app = create_app()
celery = app.extensions["celery"]
