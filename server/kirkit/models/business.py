from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.languages import Language
from kirkit.domain.media import MediaPolicy
from kirkit.models.base import Base


class Business(Base):
    __tablename__ = "businesses"
    __table_args__ = (
        CheckConstraint("sms_credits >= 0", name="sms_credits"),
        CheckConstraint("storage_used_bytes >= 0", name="storage_used"),
        CheckConstraint("discount_limit_percent BETWEEN 0 AND 100", name="discount_limit"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    logo_url: Mapped[str | None]
    currency: Mapped[str] = mapped_column(default="TRY")
    language: Mapped[Language]
    time_zone: Mapped[str] = mapped_column(default="Europe/Istanbul")
    phone: Mapped[str | None]
    address_text: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    trial_ends_at: Mapped[datetime]
    plan_ends_at: Mapped[datetime | None]
    storage_quota_mb: Mapped[int] = mapped_column(default=0)
    storage_used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    sms_credits: Mapped[int] = mapped_column(default=0)
    media_policy: Mapped[MediaPolicy] = mapped_column(default=MediaPolicy.BLOCK)
    discount_limit_percent: Mapped[int] = mapped_column(default=10)
    last_order_number: Mapped[int] = mapped_column(default=0)
    # Incremented by every write, under this row's lock, so versions commit in ascending order.
    version: Mapped[int] = mapped_column(BigInteger, default=1)
    # A restore replaces it, which invalidates every device's cursor.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def expires_at(self) -> datetime:
        return max(self.trial_ends_at, self.plan_ends_at or self.trial_ends_at)
