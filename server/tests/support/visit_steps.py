"""The requests of a visit's steps, with valid defaults that keyword arguments override."""

from concurrent.futures import ThreadPoolExecutor
from math import degrees
from threading import Barrier
from uuid import uuid4

from flask.testing import FlaskClient

from daymark.api import API_PREFIX
from daymark.database import db
from daymark.geo import EARTH_RADIUS_M

VERIFIED_AT = "2026-03-03T14:00:00+00:00"
STARTED_AT = "2026-03-03T14:01:00+00:00"
SUBMITTED_AT = "2026-03-03T14:30:00+00:00"


def build_verification(visit, distance_m=80, **overrides):
    """Return a fix that is `distance_m` north of the site."""
    lat = visit.site.lat + degrees(distance_m / EARTH_RADIUS_M)
    fix = {"lat": lat, "lng": visit.site.lng, "accuracyM": 12, "verifiedAt": VERIFIED_AT}
    return fix | overrides


def build_submission(visit, **overrides):
    answers = [{"itemId": "stocked", "value": True}]
    identity = {"id": str(uuid4()), "visitId": str(visit.id)}
    return identity | {"answers": answers, "submittedAt": SUBMITTED_AT} | overrides


def build_report(**overrides):
    return {"reason": "site_closed", "reportedAt": SUBMITTED_AT} | overrides


def verify_visit(client, visit, **overrides):
    body = build_verification(visit, **overrides)
    return client.post(f"/visits/{visit.id}/verification", json=body)


def start_visit(client, visit, **overrides):
    return client.post(f"/visits/{visit.id}/start", json={"startedAt": STARTED_AT} | overrides)


def submit_checklist(client, visit, **overrides):
    return client.post("/submissions", json=build_submission(visit, **overrides))


def report_incomplete(client, visit, **overrides):
    return client.post(f"/visits/{visit.id}/incomplete-report", json=build_report(**overrides))


def complete_visit(client, visit, **overrides):
    verify_visit(client, visit)
    start_visit(client, visit)
    return submit_checklist(client, visit, **overrides)


def edit_visit(client, visit, **changes):
    body = {"updatedAt": visit.updated_at.isoformat()} | changes
    return client.patch(f"/visits/{visit.id}", json=body)


def cancel_visit(client, visit):
    return client.post(f"/visits/{visit.id}/cancellation", json={})


def post_concurrently(client, path, build_options, request_count=4):
    """Send the same request from several threads at once and return the status codes."""
    db.session.commit()
    barrier = Barrier(request_count)
    headers = {"Authorization": f"Bearer {client.access_token}"}

    def send_request(_index):
        barrier.wait()
        thread_client = FlaskClient(client.application)
        return thread_client.post(API_PREFIX + path, headers=headers, **build_options()).status_code

    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(send_request, range(request_count)))
