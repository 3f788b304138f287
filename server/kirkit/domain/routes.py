from enum import StrEnum

MAX_STOP_COUNT = 50


class RouteType(StrEnum):
    PICKUP = "pickup"
    DELIVERY = "delivery"
    MIXED = "mixed"


class RouteState(StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    DONE = "done"


class StopKind(StrEnum):
    PICKUP = "pickup"
    DELIVERY = "delivery"


class StopStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"
    # Taken off the route without a visit: left behind at the plant, or removed by hand.
    REMOVED = "removed"
