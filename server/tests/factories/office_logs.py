from datetime import timedelta

from factory import LazyAttribute, LazyFunction

from daymark.clock import get_current_time
from daymark.office_logs.models import OfficeLog
from tests.factories.base import BaseFactory
from tests.factories.users import UserFactory


class OfficeLogFactory(BaseFactory):
    class Meta:
        model = OfficeLog

    user_id = LazyFunction(lambda: UserFactory().id)
    title = "Weekly report"
    start = LazyFunction(get_current_time)
    end = LazyAttribute(lambda log: log.start + timedelta(minutes=40))
