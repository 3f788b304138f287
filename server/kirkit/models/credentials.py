from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.permissions import Role
from kirkit.models.base import Base, TenantModel


class Invitation(TenantModel):
    __tablename__ = "invitations"
    __table_args__ = (Index(None, "business_id"),)

    email: Mapped[str]
    role: Mapped[Role]
    # With SECRET_KEY this yields the code, so an administrator can share it again and a database dump cannot.
    code_seed: Mapped[UUID] = mapped_column(default=uuid4)
    code_hash: Mapped[str] = mapped_column(unique=True)
    is_emailed: Mapped[bool]
    is_accepted: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class PasswordReset(TenantModel):
    __tablename__ = "password_resets"
    __table_args__ = (Index(None, "business_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str]
    is_used: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """The attempts of one window. The key is a keyed hash, so the table holds no e-mail or network address."""

    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
