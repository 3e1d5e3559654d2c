from celery import shared_task

from daymark.locations import retention
from daymark.locations.daily_distances import measure_outdated_days
from daymark.organization.service import get_organization
from daymark.transactions import commit_transaction


@shared_task
def measure_daily_distances() -> None:
    """Measure ahead of time, which leaves a report only the days that changed since."""
    measure_outdated_days()


@shared_task
def delete_expired_pings() -> None:
    organization = get_organization()
    for user_id in retention.list_tracked_user_ids():
        retention.purge_user_history(organization, user_id)
        # Uploads would otherwise wait for the row locks until the job ends.
        commit_transaction()
    retention.purge_sharing_state(organization)
