from celery import shared_task

from daymark.locations import retention
from daymark.locations.history import measure_outdated_days
from daymark.locations.models import DailyDistance
from daymark.organization.service import get_organization
from daymark.transactions import commit_transaction

# Both jobs commit after each user, so that they never hold locks for which uploads would wait.


@shared_task
def measure_daily_distances() -> None:
    """Measure ahead of time, which leaves a report only the days that changed since."""
    for user_id in retention.list_tracked_user_ids():
        measure_outdated_days(DailyDistance.user_id == user_id)
        commit_transaction()


@shared_task
def delete_expired_pings() -> None:
    organization = get_organization()
    for user_id in retention.list_tracked_user_ids():
        retention.purge_user_history(organization, user_id)
        commit_transaction()
    retention.purge_sharing_state(organization)
