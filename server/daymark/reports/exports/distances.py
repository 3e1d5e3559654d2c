from collections.abc import Iterator, Sequence
from typing import Any

from daymark.database import db
from daymark.reports.date_range import DateRange
from daymark.reports.distances import describe_distances, select_people
from daymark.transactions import commit_transaction
from daymark.users.models import USER_NAME_ORDER

# Holds at most 36,600 days in memory.
PERSON_BATCH_SIZE = 100


def generate_distance_rows(date_range: DateRange) -> Iterator[Sequence[Any]]:
    people = db.session.scalars(select_people(date_range).order_by(*USER_NAME_ORDER)).all()
    yield ["Person", "E-mail", "Date", "Distance (km)", "Distance (m)"]
    for start in range(0, len(people), PERSON_BATCH_SIZE):
        batch = describe_distances(people[start : start + PERSON_BATCH_SIZE], date_range)
        # New measurements lock their rows, which would block pings during a slow download.
        commit_transaction()
        for person in batch:
            for day in person["days"]:
                distance_m = day["distance_m"]
                distance_km = round(distance_m / 1000, 1)
                yield [person["name"], person["email"], day["date"], distance_km, distance_m]
