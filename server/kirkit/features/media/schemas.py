from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from kirkit.core.clock import get_now
from kirkit.core.schemas import Schema, Timestamp, Token
from kirkit.domain.media import MediaPhase
from kirkit.features.orders.records import Media


class MediaUpload(Schema):
    file: UploadFile
    phase: MediaPhase
    id: UUID = Field(default_factory=uuid4, description="A second upload with the same id returns the first record.")
    item_id: UUID | None = None
    captured_at: Timestamp = Field(default_factory=get_now)


class MediaPage(Schema):
    items: list[Media]
    next_cursor: str | None


class MediaLinkQuery(Schema):
    expires: int
    signature: Token
