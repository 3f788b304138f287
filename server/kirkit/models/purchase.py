from datetime import datetime
from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.core.packages import PackageKind
from kirkit.domain.purchases import PurchaseStatus
from kirkit.models.base import TenantModel


class Purchase(TenantModel):
    """A request for a package, at the price of that moment. The operator confirms it when the transfer arrives."""

    __tablename__ = "purchases"
    __table_args__ = (Index(None, "business_id"),)

    kind: Mapped[PackageKind]
    quantity: Mapped[int]
    price: Mapped[Decimal]
    # Without punctuation, which some banks remove from a transfer's description.
    reference: Mapped[str] = mapped_column(unique=True)
    status: Mapped[PurchaseStatus] = mapped_column(default=PurchaseStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    confirmed_at: Mapped[datetime | None]
