from datetime import datetime

from daymark.database import UpdatedAt, db
from daymark.errors import ConflictError


def check_unchanged(record: UpdatedAt, updated_at: datetime) -> None:
    """Lock and reload `record`, and refuse the edit unless it still has `updated_at`."""
    db.session.refresh(record, with_for_update={"of": type(record), "key_share": True})
    check_updated_at(record, updated_at)


def check_updated_at(record: UpdatedAt, updated_at: datetime) -> None:
    """Refuse the edit unless `record`, which the caller has locked, still has `updated_at`."""
    if record.updated_at != updated_at:
        raise ConflictError(
            "stale_record", "Someone else has just changed this. Reload it and try again."
        )
