from enum import StrEnum

from kirkit.domain.permissions import Permission


class OrderStage(StrEnum):
    PICKUP = "pickup"
    WASHING = "washing"
    DISTRIBUTION = "distribution"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


STAGE_SEQUENCE = (OrderStage.PICKUP, OrderStage.WASHING, OrderStage.DISTRIBUTION, OrderStage.DELIVERED)
UNFINISHED_STAGES = STAGE_SEQUENCE[:-1]


def get_move_permission(from_stage: OrderStage, to_stage: OrderStage) -> Permission | None:
    """Return the permission that the move needs, or None if no role may make it."""
    if from_stage is OrderStage.CANCELLED:
        return None
    if to_stage is OrderStage.CANCELLED:
        return Permission.CANCEL_ORDER if from_stage in UNFINISHED_STAGES else None
    step_count = STAGE_SEQUENCE.index(to_stage) - STAGE_SEQUENCE.index(from_stage)
    return {1: Permission.ADVANCE_STAGE, -1: Permission.MOVE_STAGE_BACK}.get(step_count)
