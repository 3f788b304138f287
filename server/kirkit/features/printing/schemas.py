from typing import Literal
from uuid import UUID

from pydantic import Base64Bytes, Field

from kirkit.core.schemas import Schema, ShortText
from kirkit.domain.printing import TemplateField, TemplateType


class TemplateSettings(Schema):
    paper_mm: Literal[58, 80]
    fields: list[TemplateField] = Field(max_length=len(TemplateField))
    footer_text: ShortText


class Template(TemplateSettings):
    id: UUID
    business_id: UUID
    type: TemplateType
    version: int


class LogoUpload(Schema):
    image: Base64Bytes = Field(description="A PNG, JPEG or WebP file")


class LogoBitmap(Schema):
    width: int
    height: int
    data: str = Field(description="Base64. Rows are padded to whole bytes, the highest bit is first, and 1 is black.")


class Logo(Schema):
    id: UUID
    bitmap: LogoBitmap | None
    version: int
