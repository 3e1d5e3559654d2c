from tests.factories.users import UserFactory


def get_names(response):
    return [user["name"] for user in response.json["items"]]


def test_pages_contain_each_user_once_when_names_are_equal(admin_client):
    expected_ids = {str(user.id) for user in UserFactory.create_batch(5, name="Same Name")}

    first = admin_client.get("/users?search=same&limit=3").json
    second = admin_client.get(f"/users?search=same&limit=3&cursor={first['nextCursor']}").json

    assert sorted(user["id"] for user in first["items"] + second["items"]) == sorted(expected_ids)
    assert second["nextCursor"] is None


def test_invalid_cursor_is_named(admin_client):
    assert "cursor" in admin_client.get("/users?cursor=invalid").json["fields"]


def test_search_matches_words_in_any_order(admin_client):
    UserFactory(name="Maya Okafor")

    assert get_names(admin_client.get("/users?search=okaf MAYA")) == ["Maya Okafor"]


def test_search_treats_wildcards_as_text(admin_client):
    assert get_names(admin_client.get("/users?search=%25")) == []


def test_query_count_does_not_grow_with_the_list(admin_client, count_queries):
    expected_count = count_queries(lambda: admin_client.get("/users"))
    UserFactory.create_batch(5)

    assert count_queries(lambda: admin_client.get("/users")) == expected_count


def test_state_filter_does_not_change_the_state_counts(admin_client):
    UserFactory(name="Invited Person", password_hash=None)
    UserFactory.create_batch(2, active=False)

    response = admin_client.get("/user-summaries?state=invited&role=employee")

    assert get_names(response) == ["Invited Person"]
    assert response.json["stateCounts"] == {"invited": 1, "active": 0, "deactivated": 2}


def test_summary_query_count_does_not_grow_with_the_list(admin_client, count_queries):
    expected_count = count_queries(lambda: admin_client.get("/user-summaries"))
    UserFactory.create_batch(5, password_hash=None)

    assert count_queries(lambda: admin_client.get("/user-summaries")) == expected_count
