from tests.factories.visits import SubmissionFactory


def list_ids(client, query=""):
    return [item["id"] for item in client.get(f"/submissions?{query}").json["items"]]


def test_employee_lists_only_their_own(employee, employee_client):
    submission = SubmissionFactory(visit__assignee=employee)
    SubmissionFactory()

    assert list_ids(employee_client) == [str(submission.id)]


def test_admin_pages_from_the_last_received(admin_client):
    older, newer = SubmissionFactory.create_batch(2)

    first_page = admin_client.get("/submissions?limit=1").json

    assert first_page["items"][0]["id"] == str(newer.id)
    assert list_ids(admin_client, f"cursor={first_page['nextCursor']}") == [str(older.id)]


def test_list_filters_by_visit(admin_client):
    submission, _ = SubmissionFactory.create_batch(2)

    assert list_ids(admin_client, f"visitId={submission.visit_id}") == [str(submission.id)]


def test_query_count_does_not_grow_with_the_list(admin_client, count_queries):
    def count_list_queries(added_count):
        SubmissionFactory.create_batch(added_count)
        return count_queries(lambda: list_ids(admin_client))

    assert count_list_queries(1) == count_list_queries(5)
