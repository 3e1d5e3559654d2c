from uuid import uuid4

import pytest

from daymark.clock import get_current_time
from tests.factories.checklists import TemplateFactory, build_item


def post_template(client, items, **values):
    return client.post("/templates", json={"name": "Store check", "items": items, **values})


def patch_template(client, template, **changes):
    updated_at = client.get(f"/templates/{template.id}").json["updatedAt"]
    return client.patch(f"/templates/{template.id}", json={"updatedAt": updated_at, **changes})


def list_templates(client, **query):
    return client.get("/templates", query_string=query).json["items"]


def test_only_the_first_template_becomes_the_default(admin_client):
    first, second = (post_template(admin_client, [build_item()]).json for _ in range(2))

    assert (first["isDefault"], second["isDefault"]) == (True, False)
    assert admin_client.get("/organization").json["defaultTemplateId"] == first["id"]


def test_items_keep_their_settings(admin_client):
    items = [
        build_item("a", "bool", expectedAnswer=False, required=True, helpText="Look behind it"),
        build_item("b", "number", unit="°C", min=0, max=8),
        build_item("c", "choice", options=["Full", "Empty"], expectedAnswer="Full"),
        build_item("d", "signature"),
    ]

    stored_items = post_template(admin_client, items).json["items"]

    for stored_item, item in zip(stored_items, items, strict=True):
        assert stored_item.items() >= item.items()


@pytest.mark.parametrize(
    ("items", "expected_field"),
    [
        ([], "items"),
        ([build_item(str(index)) for index in range(201)], "items"),
        ([build_item("a"), build_item("a")], "items"),
        ([build_item(label=" ")], "items.0.label"),
        ([build_item("a", "date")], "items.0.type"),
        ([build_item("a", "choice", options=["Only"])], "items.0.options"),
        ([build_item("a", "choice", options=["Same", "Same "])], "items.0.options"),
        ([build_item("a", "text", options=["A", "B"])], "items.0.options"),
        (
            [build_item("a", "choice", options=["A", "B"], expectedAnswer="C")],
            "items.0.expectedAnswer",
        ),
        ([build_item("a", "bool", expectedAnswer=1)], "items.0.expectedAnswer"),
        ([build_item("a", "number", min=8, max=2)], "items.0.max"),
        ([build_item("a", "photo", min=1)], "items.0.type"),
    ],
)
def test_invalid_items_are_reported_at_their_field(admin_client, items, expected_field):
    response = post_template(admin_client, items)

    assert response.status_code == 422
    assert list(response.json["fields"]) == [expected_field]


def test_repeated_creation_stores_one_template_with_the_same_item_ids(admin_client):
    template_id = str(uuid4())
    items = [{"label": "Stocked?", "type": "bool"}]

    first, second = (post_template(admin_client, items, id=template_id).json for _ in range(2))

    assert list_templates(admin_client) == [first] == [second]


def test_reused_id_with_other_content_is_a_conflict(admin_client):
    response = post_template(admin_client, [build_item("other")], id=str(TemplateFactory().id))

    assert response.status_code == 409


def test_edit_adds_a_version_and_leaves_the_former_one_unchanged(admin_client, employee_client):
    template = TemplateFactory(name="Before", items=[build_item("a"), build_item("b")])

    edited = patch_template(admin_client, template, name="After", items=[build_item("b")]).json
    former = employee_client.get(f"/templates/{template.id}/versions/1").json

    assert (edited["version"], edited["name"], len(edited["items"])) == (2, "After", 1)
    assert (former["name"], [item["id"] for item in former["items"]]) == ("Before", ["a", "b"])


def test_saving_the_same_content_adds_no_version(admin_client):
    template = TemplateFactory(items=[build_item("a", "number", min=2)])
    items = admin_client.get(f"/templates/{template.id}").json["items"]

    assert patch_template(admin_client, template, items=items).json["version"] == 1


def test_history_lists_the_newest_version_first(admin_client):
    template = TemplateFactory(name="Before")
    patch_template(admin_client, template, name="After")

    versions = admin_client.get(f"/templates/{template.id}/versions").json["items"]

    assert [version["name"] for version in versions] == ["After", "Before"]


@pytest.mark.parametrize("version", [0, 2, 10**30])
def test_unknown_version_is_not_found(employee_client, version):
    response = employee_client.get(f"/templates/{TemplateFactory().id}/versions/{version}")

    assert response.status_code == 404


def test_edit_of_a_template_that_another_admin_changed_is_refused(admin_client):
    template = TemplateFactory()
    stale_body = {"updatedAt": template.updated_at.isoformat(), "name": "Second"}
    patch_template(admin_client, template, name="First")

    response = admin_client.patch(f"/templates/{template.id}", json=stale_body)

    assert response.json["code"] == "stale_record"


def test_new_default_replaces_the_former_one(admin_client):
    TemplateFactory(name="A")

    response = patch_template(admin_client, TemplateFactory(name="B"), isDefault=True)

    assert response.json["isDefault"]
    assert [template["isDefault"] for template in list_templates(admin_client)] == [False, True]


def test_default_template_cannot_be_archived(admin_client):
    response = patch_template(admin_client, TemplateFactory(), isArchived=True)

    assert response.json["code"] == "default_template"


def test_archived_template_cannot_become_the_default(admin_client):
    TemplateFactory()
    template = TemplateFactory(archived_at=get_current_time())

    assert patch_template(admin_client, template, isDefault=True).status_code == 409


def test_archived_template_leaves_the_list_and_its_versions_stay_readable(admin_client):
    TemplateFactory()
    template = TemplateFactory(name="Retired")

    patch_template(admin_client, template, isArchived=True)

    assert len(list_templates(admin_client)) == 1
    assert list_templates(admin_client, isArchived="true")[0]["name"] == "Retired"
    assert admin_client.get(f"/templates/{template.id}/versions/1").status_code == 200


def test_query_count_is_independent_of_the_template_count(admin_client, count_queries):
    TemplateFactory()
    expected_count = count_queries(lambda: admin_client.get("/templates"))
    TemplateFactory.create_batch(5)

    assert count_queries(lambda: admin_client.get("/templates")) == expected_count
