"""Data that an earlier release stored opens whole after an upgrade."""

from uuid import uuid4

import pytest
from flask import Flask
from flask_migrate import Migrate, upgrade
from sqlalchemy import select, text

from daymark.app import MIGRATIONS_DIRECTORY
from daymark.database import db
from daymark.locations.daily_distances import measure_outdated_days
from daymark.locations.models import DailyDistance
from tests.support.config import create_config, create_environ, create_temporary_database

# One measured day, and one day with two pings 300 m apart that awaits its measurement.
INSERT_DISTANCES_0001 = """
WITH person AS (
    INSERT INTO users (id, name, email, role, active, created_at, updated_at)
    VALUES (:user_id, 'Ada', 'ada@example.com', 'employee', true, now(), now())
),
pings AS (
    INSERT INTO location_pings (user_id, recorded_at, lat, lng, accuracy_m, local_date)
    VALUES (:user_id, '2027-01-12 10:00Z', 0, 10, 10, '2027-01-12'),
        (:user_id, '2027-01-12 10:01Z', 0.0027, 10, 10, '2027-01-12')
)
INSERT INTO daily_distances (user_id, date, distance_m, ping_count, measured_ping_count)
VALUES (:user_id, '2027-01-11', 1200, 5, 5), (:user_id, '2027-01-12', 0, 2, 1)
"""


@pytest.fixture
def database_at_0001(tmp_path):
    with create_temporary_database() as database_url:
        # `create_app` would rebind the Socket.IO server and Celery, which the other tests use.
        app = Flask(__name__)
        app.config.update(create_config(create_environ(database_url, tmp_path)))
        db.init_app(app)
        Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
        with app.app_context():
            upgrade(revision="0001")
            yield
            db.session.close()
            db.engine.dispose()


def test_distances_of_0001_are_kept_and_measured(database_at_0001):
    db.session.execute(text(INSERT_DISTANCES_0001), {"user_id": uuid4()})
    db.session.commit()

    upgrade()
    measure_outdated_days()

    distances_m = db.session.scalars(select(DailyDistance.distance_m).order_by(DailyDistance.date))
    assert distances_m.all() == [1200, 300]
