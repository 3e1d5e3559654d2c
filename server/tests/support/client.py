from flask.testing import FlaskClient

from daymark.api import API_PREFIX
from daymark.database import db


class ApiClient(FlaskClient):
    """Takes paths without the /api prefix, and gives each request its own database session."""

    access_token = None

    def open(self, path, **options):
        if self.access_token:
            authorization = {"Authorization": f"Bearer {self.access_token}"}
            options["headers"] = authorization | options.get("headers", {})
        # A test's own changes become visible to the request, and the request's to the test.
        db.session.commit()
        with self.application.app_context():
            response = super().open(API_PREFIX + path, **options | {"buffered": True})
        db.session.expire_all()
        return response
