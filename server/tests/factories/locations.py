from uuid import uuid4

from factory import LazyFunction

from daymark.clock import get_current_time
from daymark.locations.models import SharingPeriod
from tests.factories.base import BaseFactory


class SharingPeriodFactory(BaseFactory):
    class Meta:
        model = SharingPeriod

    session_id = LazyFunction(uuid4)
    started_at = LazyFunction(get_current_time)
