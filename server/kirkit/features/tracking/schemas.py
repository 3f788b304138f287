from datetime import date

from kirkit.core.schemas import Schema
from kirkit.domain.stages import OrderStage


class Tracking(Schema):
    """Everything that the holder of a tracking link may see."""

    order_number: int
    stage: OrderStage
    pickup_date: date
    delivery_date: date | None
    # The local date on which the order last entered each stage.
    stage_dates: dict[OrderStage, date]
    business_name: str
    logo_url: str | None
    customer_first_name: str
