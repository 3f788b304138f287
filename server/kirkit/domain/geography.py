"""Straight-line distances and driving time estimates. `src/domain/geography.ts` has the same rules."""

import math
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_000
# 18 km/h along the straight line is about 25 km/h on city streets, which are 1.4 times as long.
STRAIGHT_LINE_SPEED_M_PER_S = 5
STOP_DURATION_S = 300


class Coordinates(NamedTuple):
    lat: float
    lng: float


def calculate_distance_m(origin: Coordinates, destination: Coordinates) -> int:
    """Return the great-circle distance by the haversine formula."""
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    # Rounding can take the haversine of antipodal points above 1.
    return round(2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1))))


def estimate_duration_s(distance_m: int, stop_count: int) -> int:
    return round(distance_m / STRAIGHT_LINE_SPEED_M_PER_S) + stop_count * STOP_DURATION_S
