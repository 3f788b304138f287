from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.database import run_after_commit
from kirkit.core.errors import NotFoundError
from kirkit.domain.media import BYTES_PER_MB, MediaPolicy
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.features.common.scopes import build_order_scope
from kirkit.features.common.writes import WriteContext
from kirkit.features.media.errors import StorageFullError
from kirkit.features.media.files import delete_files
from kirkit.features.media.schemas import MediaPage
from kirkit.features.orders.aggregate import get_writable_order, mark_order_changed
from kirkit.features.orders.media import load_media_rows
from kirkit.models.media import Media
from kirkit.models.order import Order

EVICTION_BATCH_SIZE = 50


async def list_order_media(session: AsyncSession, actor: Actor, order_id: UUID) -> MediaPage:
    if not await session.scalar(select(Order.id).where(build_order_scope(actor), Order.id == order_id)):
        raise NotFoundError("Order", order_id)
    return MediaPage(items=await load_media_rows(session, [order_id]), next_cursor=None)


async def delete_media(context: WriteContext, order_id: UUID, media_id: UUID) -> None:
    """A record that is already gone is not an error, so a retry is safe."""
    require_permission(context.actor, Permission.DELETE_MEDIA)
    order = await get_writable_order(context, order_id)
    media = await context.session.scalars(select(Media).where(Media.order_id == order.id, Media.id == media_id))
    await remove_media(context, media.all())


async def remove_media(context: WriteContext, media_list: Sequence[Media]) -> None:
    """Delete the records and release their quota. The files go after the commit, so a rollback loses none."""
    for media in media_list:
        context.business.storage_used_bytes -= media.size_bytes
        mark_order_changed(context, await context.session.get_one(Order, media.order_id))
        await context.session.delete(media)
    storage_keys = [media.storage_key for media in media_list]
    run_after_commit(context.session, partial(delete_files, context.runtime.adapters.media_storage, storage_keys))


async def reserve_quota(context: WriteContext, size_bytes: int) -> None:
    """Count `size_bytes` as used. If they do not fit, apply the business's policy."""
    business = context.business
    quota_bytes = business.storage_quota_mb * BYTES_PER_MB
    may_evict = business.media_policy == MediaPolicy.AUTO_DELETE_OLDEST and size_bytes <= quota_bytes
    while (excess_bytes := business.storage_used_bytes + size_bytes - quota_bytes) > 0:
        oldest_media = await select_oldest_media(context, excess_bytes) if may_evict else []
        if not oldest_media:
            raise StorageFullError(size_bytes, business.storage_used_bytes, quota_bytes)
        await remove_media(context, oldest_media)
    business.storage_used_bytes += size_bytes


async def select_oldest_media(context: WriteContext, size_bytes: int) -> list[Media]:
    """Return the fewest oldest records that hold `size_bytes`, or one batch if that holds less."""
    statement = select(Media).where(Media.business_id == context.business.id).order_by(Media.created_at, Media.id)
    selected_media = []
    for media in await context.session.scalars(statement.limit(EVICTION_BATCH_SIZE)):
        if size_bytes <= 0:
            break
        selected_media.append(media)
        size_bytes -= media.size_bytes
    return selected_media
