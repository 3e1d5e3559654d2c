"""No token, code or coordinate reaches the log."""

import logging
import re
from io import StringIO

import pytest
from celery import shared_task
from sqlalchemy import text

from daymark.clock import get_current_time
from daymark.database import db
from daymark.request_log import configure_logging, create_log_handler
from tests.factories.sites import SiteFactory
from tests.factories.users import PASSWORD
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import complete_visit, verify_visit

POSITION = {"lat": 48.137154, "lng": 11.576124}


@shared_task
def fail_with_position():
    raise ValueError(POSITION)


@shared_task(autoretry_for=(ValueError,), max_retries=1)
def retry_with_position():
    raise ValueError(POSITION)


@pytest.fixture
def log(caplog):
    """Everything that the production handler writes, at the most verbose level."""
    caplog.set_level(logging.DEBUG, "daymark")
    caplog.set_level(logging.INFO)
    # The test's SMTP server logs the messages that it receives.
    caplog.set_level(logging.WARNING, "mail.log")
    handler = create_log_handler()
    handler.setStream(StringIO())
    logging.getLogger().addHandler(handler)
    yield handler.stream
    logging.getLogger().removeHandler(handler)


@pytest.fixture
def visit(employee):
    return VisitFactory(assignee=employee, site=SiteFactory(**POSITION))


@pytest.fixture
def failing_verification_insert():
    """PostgreSQL's message for a violated constraint contains the whole row."""
    db.session.execute(text("ALTER TABLE verifications ADD CONSTRAINT ck_test CHECK (false)"))
    yield
    db.session.execute(text("ALTER TABLE verifications DROP CONSTRAINT ck_test"))
    db.session.commit()


def find_secrets(log, client, *other_secrets):
    secrets = [client.access_token, client.refresh_token, PASSWORD, "48.13", "11.57"]
    return [secret for secret in (*secrets, *other_secrets) if secret in log.getvalue()]


def test_sign_in_and_visit_log_no_secret(log, sign_in, employee, visit):
    client = sign_in(employee)
    client.post("/auth/refresh", json={"refreshToken": client.refresh_token})
    complete_visit(client, visit)

    assert "POST /api/submissions 201" in log.getvalue()
    assert find_secrets(log, client) == []


def test_ping_batch_logs_no_secret(log, employee_client):
    ping = POSITION | {"accuracyM": 5, "recordedAt": get_current_time().isoformat()}

    employee_client.post("/pings", json={"pings": [ping]})

    assert "POST /api/pings 200" in log.getvalue()
    assert find_secrets(log, employee_client) == []


def test_password_reset_logs_no_secret(log, employee, employee_client, received_mail):
    employee_client.post("/auth/forgot", json={"email": employee.email})
    [code] = set(re.findall(r"[\w-]{43}", received_mail[0]["text"]))

    employee_client.post("/auth/reset", json={"code": code, "password": PASSWORD})

    assert "POST /api/auth/reset 200" in log.getvalue()
    assert find_secrets(log, employee_client, code) == []


@pytest.mark.usefixtures("failing_verification_insert")
def test_server_error_logs_its_traceback_and_no_secret(log, employee_client, visit):
    response = verify_visit(employee_client, visit)

    assert response.status_code == 500
    assert "CheckViolation" in log.getvalue()
    assert "steps/service.py" in log.getvalue()
    assert find_secrets(log, employee_client) == []


def test_failed_job_logs_its_traceback_and_no_secret(log, employee_client):
    fail_with_position.apply(throw=False)

    assert re.search(r"test_logs\.py.*ValueError", log.getvalue(), re.DOTALL)
    assert find_secrets(log, employee_client) == []


def test_retried_job_logs_no_secret(log, employee_client):
    with pytest.raises(ValueError, match="lat"):
        retry_with_position.apply(throw=False)

    assert "retry:" in log.getvalue()
    assert find_secrets(log, employee_client) == []


def test_celery_keeps_the_redacting_handler(app):
    assert app.extensions["celery"].conf.worker_hijack_root_logger is False


def test_visit_report_logs_nothing_about_its_text(log, employee_client, visit):
    configure_logging()
    complete_visit(employee_client, visit)

    response = employee_client.get(f"/visits/{visit.id}/report")

    assert response.status_code == 200
    assert "fontTools" not in log.getvalue()
