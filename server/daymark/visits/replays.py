"""Recognizes a planning request that is repeated because its response was lost."""

import json
from hashlib import sha256
from typing import Any, TypeVar
from uuid import UUID, uuid4, uuid5

from sqlalchemy import func, select

from daymark.database import db
from daymark.errors import ConflictError
from daymark.users.models import User
from daymark.visits.models import Visit
from daymark.visits.series.models import VisitSeries

Record = TypeVar("Record", Visit, VisitSeries)


def calculate_request_digest(values: dict[str, Any], author: User) -> str:
    content = {name: value for name, value in values.items() if name not in ("id", "sent_at")}
    serialized_request = json.dumps([author.id, content], sort_keys=True, default=str)
    return sha256(serialized_request.encode()).hexdigest()


def derive_record_ids(values: dict[str, Any]) -> list[UUID]:
    """Return an ID for each of `site_ids`. The same request `id` gives the same IDs."""
    request_id = values.get("id") or uuid4()
    return [uuid5(request_id, str(index)) for index in range(len(values["site_ids"]))]


def find_replayed_records(model: type[Record], record_ids: list[UUID], digest: str) -> list[Record]:
    """Return the records that an earlier request created, in the order of `record_ids`."""
    # The lock makes a concurrent replay wait for the first request's commit.
    lock_key = int.from_bytes(record_ids[0].bytes[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    records = db.session.scalars(select(model).where(model.id.in_(record_ids))).all()
    if any(record.request_digest != digest for record in records):
        raise ConflictError(
            "id_conflict", "This was already planned with other details. Check the Agenda."
        )
    return sorted(records, key=lambda record: record_ids.index(record.id))
