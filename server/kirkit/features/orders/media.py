"""Loads the media that orders embed, with fresh links."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.domain.media import BYTES_PER_MB
from kirkit.domain.media_links import MediaVariant, build_link
from kirkit.features.common.queries import Row, build_row_select, fetch_rows
from kirkit.features.orders import records
from kirkit.models.media import Media

SELECT_MEDIA = (
    build_row_select(records.Media, Media.order_id)
    .add_columns(Media.size_bytes, Media.link_secret)
    .order_by(Media.created_at, Media.id)
)


async def load_media_rows(session: AsyncSession, order_ids: Collection[UUID]) -> list[Row]:
    """Return the fields of `records.Media` for orders that the caller has checked against its scope."""
    now = get_now()
    return [
        {
            **row,
            "size_mb": row["size_bytes"] / BYTES_PER_MB,
            "url": build_link(row["id"], row["link_secret"], MediaVariant.FILE, now),
            "thumbnail_url": build_link(row["id"], row["link_secret"], MediaVariant.THUMBNAIL, now),
        }
        for row in await fetch_rows(session, SELECT_MEDIA, order_ids)
    ]
