from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.permissions import Role
from kirkit.models.base import SyncedModel, TenantModel, build_sync_index


class User(SyncedModel):
    __tablename__ = "users"
    __table_args__ = (build_sync_index(),)

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class AuthSession(TenantModel):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "business_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Incremented by each rotation. Both tokens carry the generation that they were issued for.
    generation: Mapped[int] = mapped_column(default=0)
    # The newest generation whose access token was used, which proves that the device received it.
    confirmed_generation: Mapped[int] = mapped_column(default=0)
    rotated_at: Mapped[datetime] = mapped_column(default=get_now)
