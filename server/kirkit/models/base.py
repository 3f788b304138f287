from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Index, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(14, 2),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum, native_enum=False, length=32, values_callable=lambda enum: [member.value for member in enum]
        ),
    }


class TenantModel(Base):
    """A row of one business, deleted with it. Each table needs an index that starts with business_id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), sort_order=-1)


class SyncedModel(TenantModel):
    """A row that devices pull. Every write sets `version` to the business's version."""

    __abstract__ = True

    version: Mapped[int] = mapped_column(BigInteger)


class FieldEditsMixin:
    """Records the time and device of each field's last edit, for last-write-wins."""

    field_edits: Mapped[dict[str, Any]] = mapped_column(default=dict, server_default="{}")


def build_sync_index() -> Index:
    """Return the index that the pull of a SyncedModel pages through."""
    return Index(None, "business_id", "version", "id")
