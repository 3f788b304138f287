from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.pricing import OrderModule, Pricing
from kirkit.models.base import SyncedModel, build_sync_index


class PriceItem(SyncedModel):
    __tablename__ = "price_items"
    __table_args__ = (build_sync_index(), CheckConstraint("unit_price >= 0", name="unit_price"))

    module: Mapped[OrderModule]
    kind: Mapped[str]
    pricing: Mapped[Pricing]
    unit_price: Mapped[Decimal]
    position: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
