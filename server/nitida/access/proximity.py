"""The proximity rule. The app states the same rule; `contracts/rule-cases.json` tests both."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8
ACCESS_RADIUS_M = 200
MAX_ACCURACY_M = 100


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_distance_m(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    # Rounding can push the value just above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def is_within_access_radius(distance_m: float, accuracy_m: float) -> bool:
    return accuracy_m <= MAX_ACCURACY_M and distance_m - accuracy_m <= ACCESS_RADIUS_M
