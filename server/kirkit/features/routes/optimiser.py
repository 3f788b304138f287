"""Runs the solver in worker processes, so that it never delays the event loop."""

import os

from anyio import BrokenWorkerProcess, fail_after, to_process

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.geography import Coordinates, estimate_duration_s
from kirkit.features.routes.schemas import GeoPoint, OptimiseRequest, OptimiseResponse
from kirkit.features.routes.solver import build_distance_matrix, calculate_path_length, find_shortest_path

# Includes the wait for a free worker.
OPTIMISER_TIMEOUT_S = 10
LOWEST_PROCESS_PRIORITY = 19


def get_coordinates(point: GeoPoint) -> Coordinates:
    return Coordinates(point.lat, point.lng)


def solve_request(request: OptimiseRequest) -> OptimiseResponse:
    distances = build_distance_matrix(
        get_coordinates(request.start),
        [get_coordinates(stop) for stop in request.stops],
        get_coordinates(request.end) if request.end else None,
    )
    stop_indexes = find_shortest_path(distances)
    distance_m = calculate_path_length(distances, stop_indexes)
    return OptimiseResponse(
        stop_order_ids=[request.stops[index - 1].order_id for index in stop_indexes],
        distance_m=distance_m,
        duration_s=estimate_duration_s(distance_m, len(request.stops)),
    )


def solve_at_low_priority(request: OptimiseRequest) -> OptimiseResponse:
    """Runs in a worker process, which then gets only the CPU time that other requests leave."""
    os.setpriority(os.PRIO_PROCESS, 0, LOWEST_PROCESS_PRIORITY)
    return solve_request(request)


async def optimise_stops(request: OptimiseRequest, timeout_s: float = OPTIMISER_TIMEOUT_S) -> OptimiseResponse:
    try:
        with fail_after(timeout_s):
            return await to_process.run_sync(solve_at_low_priority, request, cancellable=True)
    except (TimeoutError, BrokenWorkerProcess) as error:
        message = f"The optimiser gave no result for stop_count={len(request.stops)} within timeout_s={timeout_s}"
        raise ApplicationError(ErrorCode.SERVICE_UNAVAILABLE, message, 503) from error
