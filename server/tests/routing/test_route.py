import json
import threading
import uuid
from itertools import pairwise

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from daymark.routing import valhalla
from tests.factories.sites import SiteFactory

ORIGIN = {"lat": 47.0, "lng": 9.5}
# The length of 0.01 degrees of latitude.
STEP_M = 1111.95


def create_sites(count):
    return [SiteFactory(lat=47.01 + index / 100, lng=9.5) for index in range(count)]


def post_route(client, sites, origin=ORIGIN):
    return client.post("/route", json={"origin": origin, "siteIds": [site.id for site in sites]})


def answer_with_roads(request):
    """Answer as Valhalla does, including its limit on locations."""
    coordinates = [[point["lon"], point["lat"]] for point in request.json["locations"]]
    if len(coordinates) > 20:
        return Response(status=400)
    legs = [
        {"distance": 2000, "duration": 180, "steps": [{"geometry": {"coordinates": pair}}]}
        for pair in pairwise(coordinates)
    ]
    return Response(json.dumps({"routes": [{"legs": legs}]}))


@pytest.fixture
def start_router(app, monkeypatch):
    servers = []

    def start(handle_request):
        server = make_server("127.0.0.1", 0, Request.application(handle_request), threaded=True)
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        monkeypatch.setitem(app.config, "VALHALLA_URL", f"http://127.0.0.1:{server.port}")
        servers.append(server)

    yield start
    for server in servers:
        server.shutdown()


def test_estimate_is_one_and_a_half_times_the_straight_line_at_35_kmh(employee_client):
    route = post_route(employee_client, create_sites(1)).json

    assert route["isEstimate"] is True
    assert route["legs"][0]["distanceM"] == pytest.approx(1.5 * STEP_M, abs=0.1)
    assert route["legs"][0]["durationMinutes"] == pytest.approx(3.86, abs=0.01)


def test_route_without_an_origin_starts_at_the_first_site(employee_client):
    legs = post_route(employee_client, create_sites(3), origin=None).json["legs"]

    assert [leg["points"][0]["lat"] for leg in legs] == pytest.approx([47.01, 47.02])


def test_sites_are_visited_in_the_requested_order_with_repeats(employee_client):
    first, second = create_sites(2)

    legs = post_route(employee_client, [second, first, second]).json["legs"]

    assert [leg["points"][-1]["lat"] for leg in legs] == [second.lat, first.lat, second.lat]


def test_unknown_site_is_named(employee_client):
    response = employee_client.post("/route", json={"siteIds": [uuid.uuid4()]})

    assert list(response.json["fields"]) == ["siteIds"]


def test_more_than_50_stops_are_refused_with_the_limit(employee_client):
    assert "50" in post_route(employee_client, create_sites(1) * 51).json["fields"]["siteIds"]


def test_router_supplies_the_legs(employee_client, start_router):
    start_router(answer_with_roads)

    route = post_route(employee_client, create_sites(1)).json

    assert route["isEstimate"] is False
    assert route["legs"] == [
        {"distanceM": 2000, "durationMinutes": 3, "points": [ORIGIN, {"lat": 47.01, "lng": 9.5}]}
    ]


def test_route_beyond_the_location_limit_of_the_router_has_every_leg(employee_client, start_router):
    start_router(answer_with_roads)

    route = post_route(employee_client, create_sites(2) * 25).json

    assert (route["isEstimate"], len(route["legs"])) == (False, 50)


@pytest.mark.parametrize(
    "response",
    [Response('{"code": "NoSegment"}', 400), Response("<html>"), Response('{"routes": []}')],
    ids=["unroutable point", "not JSON", "no route"],
)
def test_router_failure_falls_back_to_the_estimate(employee_client, start_router, response):
    start_router(lambda request: response)

    assert post_route(employee_client, create_sites(1)).json["isEstimate"] is True


def test_router_timeout_falls_back_to_the_estimate(employee_client, start_router, monkeypatch):
    monkeypatch.setattr(valhalla, "TIMEOUT_SECONDS", 0.05)
    test_finished = threading.Event()
    start_router(lambda request: test_finished.wait() and answer_with_roads(request))

    route = post_route(employee_client, create_sites(1)).json
    test_finished.set()

    assert route["isEstimate"] is True
