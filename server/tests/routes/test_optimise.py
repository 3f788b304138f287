import asyncio
import os
import time
from functools import partial
from itertools import permutations
from uuid import UUID

import pytest
from anyio import to_process
from hypothesis import given, settings
from hypothesis import strategies as st

from kirkit.core.errors import ApplicationError
from kirkit.domain.geography import Coordinates, calculate_distance_m
from kirkit.features.routes import optimiser
from kirkit.features.routes.optimiser import optimise_stops
from kirkit.features.routes.schemas import OptimiseRequest
from kirkit.features.routes.solver import build_distance_matrix, calculate_path_length, find_shortest_path

START = {"lat": 41.0, "lng": 29.0}


def build_stops(*latitudes):
    """Stops on the start's meridian, where 0.01 degrees are 1,112 m. Each ID is the stop's index."""
    return [{"orderId": str(UUID(int=index)), "lat": lat, "lng": 29.0} for index, lat in enumerate(latitudes)]


async def post_stops(client, stops, **fields):
    return await client.post("/routes/optimise", json={"start": START, "stops": stops} | fields)


def get_stop_indexes(response):
    return [UUID(order_id).int for order_id in response.json()["stopOrderIds"]]


def test_distance_is_the_great_circle():
    assert calculate_distance_m(Coordinates(41.0082, 28.9784), Coordinates(39.9334, 32.8597)) == 349_356


async def test_route_is_shorter_than_the_order_by_distance(field_client):
    response = await post_stops(field_client, build_stops(41.01, 40.98, 41.03, 41.06))

    assert get_stop_indexes(response) == [1, 0, 2, 3]
    assert (response.json()["distanceM"], response.json()["durationS"]) == (11_120, 3424)


async def test_route_leads_to_its_end(field_client):
    response = await post_stops(field_client, build_stops(40.99, 41.03), end={"lat": 40.95, "lng": 29.0})

    assert get_stop_indexes(response) == [1, 0]


async def test_zero_stops_give_an_empty_route(field_client):
    response = await post_stops(field_client, [])

    assert response.json() == {"stopOrderIds": [], "distanceM": 0, "durationS": 0}


async def test_one_stop_gives_its_distance(field_client):
    response = await post_stops(field_client, build_stops(41.01))

    assert response.json() == {"stopOrderIds": [str(UUID(int=0))], "distanceM": 1112, "durationS": 522}


async def test_identical_points_keep_their_order(field_client):
    response = await post_stops(field_client, build_stops(*[41.01] * 50))

    assert get_stop_indexes(response) == list(range(50))
    assert response.json()["distanceM"] == 1112


async def test_51_stops_are_refused_with_the_limit(field_client):
    response = await post_stops(field_client, build_stops(*[41.01] * 51))

    assert response.status_code == 422
    assert "at most 50" in response.json()["message"]


@pytest.mark.parametrize(
    ("name", "value"), [("lat", 90.1), ("lng", -181), ("lat", None), ("lat", "NaN"), ("lng", "east")]
)
async def test_invalid_coordinate_is_refused_by_name(field_client, name, value):
    [stop] = build_stops(41.01)

    response = await post_stops(field_client, [stop | {name: value}])

    assert response.status_code == 422
    assert f"stops.0.{name}" in response.json()["message"]


async def test_repeated_order_is_refused(field_client):
    response = await post_stops(field_client, build_stops(41.01) * 2)

    assert response.status_code == 422
    assert "more than once" in response.json()["message"]


async def test_accounting_may_not_optimise(accounting_client):
    assert (await post_stops(accounting_client, [])).status_code == 403


async def test_optimising_needs_a_signed_in_user(anonymous_client):
    assert (await post_stops(anonymous_client, [])).status_code == 401


async def test_solver_runs_in_a_process_of_low_priority(field_client):
    await post_stops(field_client, [])

    assert await to_process.run_sync(os.nice, 0) >= 10


async def test_concurrent_requests_get_their_own_results(field_client):
    responses = await asyncio.gather(
        post_stops(field_client, build_stops(41.02, 41.01)), post_stops(field_client, build_stops(41.01, 41.02))
    )

    assert [get_stop_indexes(response) for response in responses] == [[1, 0], [0, 1]]


async def test_timeout_is_reported_as_unavailable():
    with pytest.raises(ApplicationError) as error:
        await optimise_stops(OptimiseRequest(start=START, stops=build_stops(41.01)), timeout_s=0)

    assert (error.value.status_code, error.value.code) == (503, "service_unavailable")


async def test_slow_worker_start_does_not_count_towards_the_timeout(monkeypatch):
    request = OptimiseRequest(start=START, stops=build_stops(41.01))
    await optimise_stops(request)
    monkeypatch.setattr(optimiser, "prepare_worker", partial(time.sleep, 2.1))

    response = await optimise_stops(request, timeout_s=2)

    assert response.distance_m == 1112


points = st.builds(Coordinates, st.floats(-90, 90), st.floats(-180, 180))


@settings(max_examples=40, deadline=None, derandomize=True)
@given(start=points, stops=st.lists(points, max_size=6), end=st.none() | points)
def test_no_permutation_is_shorter(start, stops, end):
    distances = build_distance_matrix(start, stops, end)
    stop_indexes = list(range(1, len(stops) + 1))

    path = find_shortest_path(distances)

    assert sorted(path) == stop_indexes
    assert calculate_path_length(distances, path) == min(
        calculate_path_length(distances, order) for order in permutations(stop_indexes)
    )
