import pytest

from tests.factories.users import UserFactory
from tests.support.exports import read_export
from tests.support.locations import SharingDevice, create_ping, parse_time

MONDAY, TUESDAY = "2027-01-11", "2027-01-12"


@pytest.fixture
def record_travel(sign_in):
    def record(name, distances_by_day):
        person = UserFactory(name=name)
        device = SharingDevice(sign_in(person), parse_time("00:00", "2027-01-01"))
        for day, distance_m in distances_by_day.items():
            device.upload(create_ping("09:00", 0, day), create_ping("09:05", distance_m, day))
        return person, device

    return record


def list_distances(client, **query):
    query = {"from": MONDAY, "to": TUESDAY} | query
    return client.get("/reports/distances", query_string=query).json


def test_each_distance_equals_the_one_in_activity(admin_client, record_travel):
    person, device = record_travel("Ada", {MONDAY: 1200, TUESDAY: 3400})
    list_distances(admin_client)
    # These arrive after the first measurement. The second follows a gap and adds nothing.
    device.upload(create_ping("09:07", 4000, TUESDAY), create_ping("11:00", 9000, TUESDAY))

    [item] = list_distances(admin_client)["items"]

    activity_days = [
        {
            "date": day,
            "distanceM": device.client.get(f"/users/{person.id}/path?date={day}").json["distanceM"],
        }
        for day in (MONDAY, TUESDAY)
    ]
    assert item["days"] == activity_days
    assert item["distanceM"] == 5200


def test_people_are_paged_by_their_total_distance(admin_client, record_travel):
    record_travel("Ada", {MONDAY: 1000})
    record_travel("Ben", {MONDAY: 800, TUESDAY: 800})
    record_travel("Cy", {"2027-01-08": 5000})

    first_page = list_distances(admin_client, sort="-distanceM", limit=1)
    last_page = list_distances(admin_client, sort="-distanceM", cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + last_page["items"]] == ["Ben", "Ada"]


def test_the_export_has_a_row_for_each_person_and_day(admin_client, record_travel):
    record_travel("Ben", {TUESDAY: 800})
    record_travel("Ada", {MONDAY: 1234, TUESDAY: 3400})

    rows = read_export(admin_client, "distances", MONDAY, TUESDAY)

    assert [
        (row["Person"], row["Date"], row["Distance (km)"], row["Distance (m)"]) for row in rows
    ] == [
        ("Ada", MONDAY, "1.2", "1234"),
        ("Ada", TUESDAY, "3.4", "3400"),
        ("Ben", TUESDAY, "0.8", "800"),
    ]


def test_the_query_count_does_not_grow_with_people(admin_client, record_travel, count_queries):
    def count_queries_after_measuring():
        list_distances(admin_client)
        return count_queries(lambda: list_distances(admin_client))

    record_travel("Ada", {MONDAY: 1000})
    initial_count = count_queries_after_measuring()
    record_travel("Ben", {MONDAY: 800, TUESDAY: 800})

    assert count_queries_after_measuring() == initial_count
