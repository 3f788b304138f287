from pydantic import Field

from kirkit.core.schemas import Schema, ShortText, Token


class PageQuery(Schema):
    query: ShortText = ""
    cursor: Token | None = None
    limit: int = Field(default=50, ge=1, le=200)
