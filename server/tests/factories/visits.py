from factory import LazyAttribute, LazyFunction, SelfAttribute, SubFactory, Trait

from daymark.clock import get_current_time
from daymark.visits.models import Visit
from daymark.visits.steps.models import Submission
from tests.factories.base import BaseFactory
from tests.factories.checklists import TemplateFactory
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory


class VisitFactory(BaseFactory):
    """Sets only the visit's own columns. `tests/support/visit_steps.py` stores real work."""

    class Meta:
        model = Visit

    class Params:
        checklist = SubFactory(TemplateFactory)
        is_completed = Trait(status="completed", completed_at=SelfAttribute("scheduled_start"))

    site = SubFactory(SiteFactory)
    assignee = SubFactory(UserFactory)
    scheduled_start = LazyFunction(get_current_time)
    template_id = LazyAttribute(lambda visit: visit.checklist.id)
    template_version = LazyAttribute(lambda visit: visit.checklist.version)
    created_by = SelfAttribute("assignee.id")


class SubmissionFactory(BaseFactory):
    class Meta:
        model = Submission

    class Params:
        visit = SubFactory(VisitFactory, is_completed=True)

    visit_id = SelfAttribute("visit.id")
    user_id = SelfAttribute("visit.assignee_id")
    answers = LazyFunction(lambda: [{"item_id": "stocked", "value": True, "is_unexpected": False}])
    submitted_at = LazyFunction(get_current_time)
