from typing import Any

from sqlalchemy import ARRAY, CheckConstraint, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.printing import TemplateType
from kirkit.models.base import SyncedModel, build_sync_index


class Template(SyncedModel):
    """A business without a row of a type uses the app's default template."""

    __tablename__ = "templates"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("business_id", "type"),
        CheckConstraint("paper_mm IN (58, 80)", name="paper_mm"),
    )

    type: Mapped[TemplateType]
    paper_mm: Mapped[int]
    fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    footer_text: Mapped[str]


class Logo(SyncedModel):
    """A removed logo keeps its row with both images null, so that devices pull the removal."""

    __tablename__ = "logos"
    __table_args__ = (build_sync_index(), UniqueConstraint("business_id"))

    png: Mapped[bytes | None]
    bitmap: Mapped[dict[str, Any] | None]
