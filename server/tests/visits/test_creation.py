from uuid import uuid4

import pytest

from daymark.clock import get_current_time
from tests.factories.checklists import TemplateFactory, build_item
from tests.factories.sites import SiteFactory
from tests.factories.users import UserFactory
from tests.support.visit_steps import post_concurrently

START = "2026-03-04T14:00:00+00:00"


@pytest.fixture
def template():
    return TemplateFactory()


@pytest.fixture
def body(template):
    return {"id": str(uuid4()), "siteId": str(SiteFactory().id), "scheduledStart": START}


def test_admin_plans_a_visit_for_an_employee(body, admin, admin_client, employee):
    result = admin_client.post("/visits", json=body | {"assigneeId": str(employee.id)}).json

    assert (result["status"], result["durationMinutes"]) == ("planned", 30)
    assert (result["assigneeName"], result["createdBy"]) == (employee.name, str(admin.id))


def test_self_planned_visit_uses_the_default_template(body, template, employee, employee_client):
    result = employee_client.post("/visits", json=body).json

    assert (result["id"], result["assigneeId"]) == (body["id"], str(employee.id))
    assert result["templateId"] == str(template.id)


def test_self_planned_visit_keeps_the_held_version(body, template, employee_client, admin_client):
    edit = {"items": [build_item("other")], "updatedAt": template.updated_at.isoformat()}
    assert admin_client.patch(f"/templates/{template.id}", json=edit).json["version"] == 2

    result = employee_client.post("/visits", json=body | {"templateVersion": 1}).json

    assert result["templateVersion"] == 1


def test_self_planned_visit_to_a_site_archived_meanwhile_is_stored(body, employee_client):
    site = SiteFactory(archived_at=get_current_time())

    assert employee_client.post("/visits", json=body | {"siteId": str(site.id)}).status_code == 201


def test_visit_needs_a_template_when_there_is_no_default(employee_client):
    body = {"siteId": str(SiteFactory().id), "scheduledStart": START}

    assert "templateId" in employee_client.post("/visits", json=body).json["fields"]


def test_employee_cannot_plan_for_a_colleague(body, employee_client):
    response = employee_client.post("/visits", json=body | {"assigneeId": str(UserFactory().id)})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("field_name", "create_value"),
    [
        ("siteId", uuid4),
        ("siteId", lambda: SiteFactory(archived_at=get_current_time()).id),
        ("assigneeId", lambda: UserFactory(active=False).id),
        ("templateId", uuid4),
        ("templateId", lambda: TemplateFactory(archived_at=get_current_time()).id),
        ("templateVersion", lambda: 2),
        ("followUpOfId", uuid4),
        ("durationMinutes", lambda: 0),
    ],
)
def test_invalid_value_names_its_field(field_name, create_value, body, admin_client, employee):
    values = body | {"assigneeId": employee.id, field_name: create_value()}

    assert list(admin_client.post("/visits", json=values).json["fields"]) == [field_name]


def test_concurrent_replays_create_one_visit(body, employee_client):
    statuses = post_concurrently(employee_client, "/visits", lambda: {"json": body})

    assert set(statuses) == {201}
    assert len(employee_client.get("/visits").json["items"]) == 1


def test_replay_succeeds_after_an_admin_has_moved_the_visit(body, employee_client, admin_client):
    created = employee_client.post("/visits", json=body).json
    move = {"scheduledStart": "2026-03-05T14:00:00+00:00", "updatedAt": created["updatedAt"]}
    admin_client.patch(f"/visits/{body['id']}", json=move)

    result = employee_client.post("/visits", json=body | {"sentAt": START}).json

    assert result["scheduledStart"] == move["scheduledStart"]


def test_same_id_with_other_content_is_a_conflict(body, employee_client):
    employee_client.post("/visits", json=body)

    assert employee_client.post("/visits", json=body | {"notes": "Other"}).status_code == 409


def test_same_request_from_a_colleague_reveals_nothing(body, employee_client, sign_in):
    employee_client.post("/visits", json=body)

    assert sign_in(UserFactory()).post("/visits", json=body).status_code == 409


@pytest.mark.usefixtures("template")
def test_several_sites_are_planned_one_after_another(admin_client, employee):
    sites = SiteFactory.create_batch(3)[::-1]
    body = {"siteIds": [site.id for site in sites], "assigneeId": employee.id}

    result = admin_client.post(
        "/visits/batch", json=body | {"scheduledStart": START, "durationMinutes": 45}
    ).json

    assert [row["siteName"] for row in result["items"]] == [site.name for site in sites]
    assert [row["scheduledStart"][11:16] for row in result["items"]] == ["14:00", "14:45", "15:30"]


def test_follow_up_is_linked_from_the_original(body, visit, admin_client):
    admin_client.post("/visits", json=body | {"followUpOfId": visit.id})

    assert admin_client.get(f"/visits/{visit.id}").json["followUpId"] == body["id"]
