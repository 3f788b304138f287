"""Finds the shortest path through a distance matrix with the CP-SAT solver of OR-Tools.

Index 0 of a matrix is the start, the last index is the end, and the others are the stops.
"""

from collections.abc import Sequence
from itertools import pairwise

from ortools.sat.python import cp_model

from kirkit.domain.geography import Coordinates, calculate_distance_m, estimate_duration_s
from kirkit.features.routes.schemas import GeoPoint, OptimiseRequest, OptimiseResponse

DistanceMatrix = list[list[int]]

SOLVER_TIME_LIMIT_S = 5.0


def build_distance_matrix(start: Coordinates, stops: Sequence[Coordinates], end: Coordinates | None) -> DistanceMatrix:
    """Without `end`, the last index is at distance 0 from every point, so the path ends at any stop."""
    points = [start, *stops, end]
    return [
        [calculate_distance_m(origin, destination) if origin and destination else 0 for destination in points]
        for origin in points
    ]


def calculate_path_length(distances: DistanceMatrix, stop_indexes: Sequence[int]) -> int:
    path = [0, *stop_indexes, len(distances) - 1]
    return sum(distances[origin][destination] for origin, destination in pairwise(path))


def find_shortest_path(distances: DistanceMatrix, time_limit_s: float = SOLVER_TIME_LIMIT_S) -> list[int]:
    """Return the matrix indexes of the stops in visiting order.

    The path is optimal unless `time_limit_s` elapses, and is never longer than the matrix's own order.
    Raises TimeoutError when the solver has no path by then.
    """
    end_index = len(distances) - 1
    model = cp_model.CpModel()
    arcs = [
        (origin, destination, model.new_bool_var(""))
        for origin in range(end_index)
        for destination in range(1, end_index + 1)
        if origin != destination
    ]
    # A fixed arc from the end to the start makes the path a circuit.
    model.add_circuit([*arcs, (end_index, 0, True)])
    model.minimize(sum(distances[origin][destination] * is_used for origin, destination, is_used in arcs))

    solver = cp_model.CpSolver()
    solver.parameters.max_time_in_seconds = time_limit_s
    solver.parameters.num_workers = 1
    # Level 2 adds the subtour cuts that prove optimality. Presolve and probing only cost time here.
    solver.parameters.linearization_level = 2
    solver.parameters.cp_model_presolve = False
    solver.parameters.cp_model_probing_level = 0
    if solver.solve(model) not in (cp_model.OPTIMAL, cp_model.FEASIBLE):
        raise TimeoutError(f"No path through stop_count={end_index - 1} in time_limit_s={time_limit_s}")

    successors = {origin: destination for origin, destination, is_used in arcs if solver.value(is_used)}
    path = [0]
    while path[-1] != end_index:
        path.append(successors[path[-1]])
    given_order = list(range(1, end_index))
    return min(given_order, path[1:-1], key=lambda order: calculate_path_length(distances, order))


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
