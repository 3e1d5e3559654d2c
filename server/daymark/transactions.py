"""One transaction for each request or job, with side effects deferred until it commits."""

import logging
from collections.abc import Callable

from daymark.database import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction has committed, and never if it fails."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. The data is stored, so failures are only logged."""
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception as error:
            logger.warning("After-commit callback failed with %s", type(error).__name__)
