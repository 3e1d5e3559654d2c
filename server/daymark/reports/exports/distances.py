from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import select

from daymark.database import db
from daymark.locations.daily_distances import measure_outdated_days
from daymark.locations.models import DailyDistance
from daymark.reports.date_range import DateRange
from daymark.reports.distances import match_days
from daymark.reports.exports.visits import BATCH_SIZE
from daymark.transactions import commit_transaction
from daymark.users.models import USER_NAME_ORDER, User


def generate_distance_rows(date_range: DateRange) -> Iterator[Sequence[Any]]:
    measure_outdated_days(match_days(date_range))
    # New measurements lock their rows, which would block pings during a slow download.
    commit_transaction()
    statement = (
        select(User.name, User.email, DailyDistance.date, DailyDistance.distance_m)
        .join(DailyDistance)
        .where(match_days(date_range))
        .order_by(*USER_NAME_ORDER, DailyDistance.date)
        .execution_options(yield_per=BATCH_SIZE)
    )
    yield ["Person", "E-mail", "Date", "Distance (km)", "Distance (m)"]
    for name, email, day, distance_m in db.session.execute(statement):
        yield [name, email, day, round(distance_m / 1000, 1), distance_m]
