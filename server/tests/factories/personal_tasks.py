from factory import LazyFunction

from daymark.personal_tasks.models import PersonalTask
from tests.factories.base import BaseFactory
from tests.factories.users import UserFactory


class TaskFactory(BaseFactory):
    class Meta:
        model = PersonalTask

    user_id = LazyFunction(lambda: UserFactory().id)
    title = "Send mileage claim"
