import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from daymark.geo import calculate_distance_m
from tests.factories.users import UserFactory
from tests.factories.visits import VisitFactory
from tests.support.visit_steps import (
    STARTED_AT,
    VERIFIED_AT,
    build_verification,
    post_concurrently,
    start_visit,
    verify_visit,
)

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test" / "vectors"
DISTANCE_VECTORS = json.loads((VECTOR_DIRECTORY / "distance.json").read_text())
VERIFICATION_VECTORS = json.loads((VECTOR_DIRECTORY / "verification.json").read_text())
NO_FIX = {"lat": None, "lng": None, "accuracyM": None}

points = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


@pytest.mark.parametrize("case", DISTANCE_VECTORS["cases"], ids=lambda case: case["name"])
def test_distance_matches_the_shared_vector(case):
    distance_m = calculate_distance_m(*case["from"].values(), *case["to"].values())

    assert distance_m == pytest.approx(case["distanceM"], abs=DISTANCE_VECTORS["toleranceM"])


@given(points, points)
def test_distance_is_symmetric(first, second):
    assert calculate_distance_m(*first, *second) == pytest.approx(
        calculate_distance_m(*second, *first), abs=0.5
    )


@given(points, points, points)
def test_detour_is_never_shorter(start, detour, end):
    detour_m = calculate_distance_m(*start, *detour) + calculate_distance_m(*detour, *end)

    assert calculate_distance_m(*start, *end) <= detour_m + 0.5


@pytest.mark.parametrize("case", VERIFICATION_VECTORS["cases"], ids=lambda case: case["name"])
def test_verification_matches_the_shared_vector(case, employee, employee_client):
    lat, lng, radius_m = case["site"].values()
    visit = VisitFactory(assignee=employee, site__lat=lat, site__lng=lng, site__radius_m=radius_m)

    result = verify_visit(employee_client, visit, **case["fix"], mismatchRemark="Large site").json

    assert result["mismatch"] is not case["isVerified"]
    assert result["verifyDistanceM"] == case["distanceM"]


def test_fix_inside_the_radius_verifies_with_the_original_time(visit, employee_client):
    result = verify_visit(employee_client, visit, distance_m=80).json

    assert (result["status"], result["mismatch"]) == ("verified", False)
    assert result["verifiedAt"] == VERIFIED_AT
    assert result["verification"]["accuracyM"] == 12


@pytest.mark.parametrize("remark", [None, "Oops", "  Oops  ", "😀😀😀😀"])
def test_mismatch_needs_a_remark_of_five_characters(remark, visit, employee_client):
    response = verify_visit(employee_client, visit, distance_m=2000, mismatchRemark=remark)

    assert response.status_code == 422
    assert "mismatchRemark" in response.json["fields"]
    assert visit.status == "planned"


def test_coarse_fix_2_km_away_does_not_verify_without_a_remark(visit, employee_client):
    assert verify_visit(employee_client, visit, distance_m=2000, accuracyM=3000).status_code == 422


def test_mismatch_with_a_remark_is_verified_and_flagged(visit, employee_client):
    result = verify_visit(employee_client, visit, distance_m=2000, mismatchRemark=" Mo\0ved ").json

    assert (result["status"], result["mismatch"]) == ("verified", True)
    assert result["mismatchRemark"] == "Moved"


def test_missing_fix_is_a_mismatch_without_coordinates(visit, employee_client):
    result = verify_visit(employee_client, visit, **NO_FIX, mismatchRemark="Basement").json

    assert result["mismatch"] and result["locationUnavailable"]
    assert result["verifyLat"] is None


def test_partial_fix_is_refused(visit, employee_client):
    assert verify_visit(employee_client, visit, lng=None).status_code == 422


def test_mock_location_is_flagged(visit, employee_client):
    assert verify_visit(employee_client, visit, isMocked=True).json["isMocked"] is True


def test_fix_is_judged_by_the_held_site_version(visit, employee_client, admin_client):
    body = build_verification(visit, siteVersion=1)
    move = {"lat": 41.0, "updatedAt": visit.site.updated_at.isoformat()}
    admin_client.patch(f"/sites/{visit.site_id}", json=move)

    result = employee_client.post(f"/visits/{visit.id}/verification", json=body).json

    assert result["mismatch"] is False
    assert (result["verification"]["siteLat"], result["site"]["lat"]) == (40.7, 41.0)


def test_site_version_that_never_existed_is_refused(visit, employee_client):
    assert "siteVersion" in verify_visit(employee_client, visit, siteVersion=2).json["fields"]


def test_replay_succeeds_and_leaves_the_status(started_visit, employee_client):
    response = verify_visit(employee_client, started_visit, sentAt="2026-03-03T15:00:00Z")

    assert (response.status_code, response.json["status"]) == (200, "in_progress")


def test_concurrent_replays_store_one_verification(visit, employee_client):
    body = build_verification(visit)

    statuses = post_concurrently(
        employee_client, f"/visits/{visit.id}/verification", lambda: {"json": body}
    )

    history = employee_client.get(f"/visits/{visit.id}").json["history"]
    assert set(statuses) == {200}
    assert [event["kind"] for event in history] == ["created", "verified"]


def test_second_verification_with_other_content_is_a_conflict(visit, employee_client):
    verify_visit(employee_client, visit, distance_m=80)

    assert verify_visit(employee_client, visit, distance_m=10).status_code == 409


def test_timestamp_without_an_offset_is_refused(visit, employee_client):
    assert verify_visit(employee_client, visit, verifiedAt="2026-03-03T14:00").status_code == 422


def test_start_needs_a_verification(visit, employee_client):
    assert start_visit(employee_client, visit).json["code"] == "not_verified"


def test_first_start_stands(started_visit, employee_client):
    result = start_visit(employee_client, started_visit, startedAt="2026-03-03T14:20:00Z").json

    assert (result["status"], result["startedAt"]) == ("in_progress", STARTED_AT)


@pytest.mark.parametrize(
    ("sent_at", "expected_seconds"),
    [("13:00", 7200), ("17:00", -7200), ("14:56", None), ("15:04", None)],
)
def test_admin_sees_a_clock_difference_over_five_minutes(
    sent_at, expected_seconds, visit, employee_client, admin_client
):
    verify_visit(employee_client, visit, sentAt=f"2026-03-03T{sent_at}:00Z")

    detail = admin_client.get(f"/visits/{visit.id}").json

    assert detail["status"] == "verified"
    assert detail["history"][1]["clockDifferenceSeconds"] == pytest.approx(expected_seconds, abs=50)


def test_step_notifies_its_author_and_admins_and_no_colleague(
    visit, employee_client, admin_client, sign_in, connect_socket
):
    clients = (employee_client, admin_client, sign_in(UserFactory()))
    sockets = [connect_socket(client) for client in clients]

    verify_visit(employee_client, visit)

    assert [len(socket.get_received()) for socket in sockets] == [1, 1, 0]
