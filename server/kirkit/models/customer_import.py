from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from kirkit.models.base import TenantModel


class CustomerImport(TenantModel):
    """The progress of one import request, which any API process can then report."""

    __tablename__ = "customer_imports"
    __table_args__ = (Index(None, "business_id"),)

    processed_count: Mapped[int]
    total_count: Mapped[int]
