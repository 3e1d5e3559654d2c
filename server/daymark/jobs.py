"""Celery set-up. Features declare their jobs with `@shared_task` in their own `jobs.py`.

Jobs take IDs and are idempotent. Pending work is a database row that a periodic job picks up, so
a lost message only delays it.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from daymark.transactions import commit_transaction, run_after_commit

DAILY = crontab(hour=2, minute=0)


@dataclass(frozen=True)
class PeriodicJob:
    task: "Task[[], Any]"
    schedule: crontab | timedelta


def register_jobs(app: Flask, periodic_jobs: Sequence[PeriodicJob]) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        task_ignore_result=True,
        # Keeps the redacting handler of `configure_logging`, which Celery would replace.
        worker_hijack_root_logger=False,
        beat_schedule={
            job.task.name: {"task": job.task.name, "schedule": job.schedule}
            for job in periodic_jobs
        },
        **app.config["CELERY"],
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_after_commit(task: "Task[Any, Any]", *args: str) -> None:
    run_after_commit(lambda: task.delay(*args))
