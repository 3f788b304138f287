"""An upload stores its files first, and then commits the record, the quota and any eviction in one transaction.

A crash at any point therefore leaves at worst files without a record, which `cleanup` deletes.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from functools import partial
from tempfile import TemporaryFile
from uuid import UUID

from sqlalchemy import select

from kirkit.core.clock import get_now
from kirkit.core.database import run_after_commit
from kirkit.core.errors import AlreadyExistsError, ApplicationError, NotFoundError
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.scopes import build_order_write_scope
from kirkit.features.common.writes import WriteContext, WriteOrigin, open_write, require_writable
from kirkit.features.customers.service import require_unerased_customer
from kirkit.features.media.conversion import ConvertedMedia, convert_media
from kirkit.features.media.files import create_storage_key, delete_files, save_files
from kirkit.features.media.schemas import MediaUpload
from kirkit.features.media.service import reserve_quota
from kirkit.features.orders import records
from kirkit.features.orders.aggregate import get_writable_order, mark_order_changed
from kirkit.features.orders.media import load_media_rows
from kirkit.models.media import Media
from kirkit.models.order import Order, OrderItem

# Bounds the memory that decoded images take, however many uploads arrive at once.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media-conversion")


async def authorize_upload(runtime: Runtime, actor: Actor, order_id: UUID) -> None:
    require_permission(actor, Permission.ADD_MEDIA)
    async with runtime.database.open_snapshot() as session:
        if not await session.scalar(select(Order.id).where(build_order_write_scope(actor), Order.id == order_id)):
            raise NotFoundError("Order", order_id)


async def upload_media(runtime: Runtime, actor: Actor, order_id: UUID, upload: MediaUpload) -> records.Media:
    storage = runtime.adapters.media_storage
    # These files have no name, so a killed process leaves nothing in the temporary directory.
    with TemporaryFile() as content, TemporaryFile() as thumbnail:
        converted = await asyncio.get_running_loop().run_in_executor(
            CONVERSION_EXECUTOR, convert_media, upload.file.file, content, thumbnail
        )
        storage_key = create_storage_key(actor.business_id, converted.content_type)
        await save_files(storage, storage_key, content, thumbnail)

    try:
        async with open_write(runtime, actor, WriteOrigin(occurred_at=min(upload.captured_at, get_now()))) as context:
            await create_media(context, order_id, upload, converted, storage_key)
            rows = await load_media_rows(context.session, [order_id])
    except ApplicationError:
        # Only after a refusal. After any other error the commit may have succeeded, and needs its files.
        await delete_files(storage, [storage_key])
        raise
    return next(records.Media(**row) for row in rows if row["id"] == upload.id)


async def create_media(
    context: WriteContext, order_id: UUID, upload: MediaUpload, converted: ConvertedMedia, storage_key: str
) -> None:
    session = context.session
    order = await get_writable_order(context, order_id)
    await require_unerased_customer(context, order.customer_id)
    if existing_media := await session.get(Media, upload.id):
        if existing_media.order_id != order.id:
            raise AlreadyExistsError("Media", upload.id)
        run_after_commit(session, partial(delete_files, context.runtime.adapters.media_storage, [storage_key]))
        return

    require_writable(context)
    await reserve_quota(context, converted.size_bytes)
    # The item may have been removed while the capture waited on the device. The order still keeps the capture.
    item_id = await session.scalar(
        select(OrderItem.id).where(OrderItem.order_id == order.id, OrderItem.id == upload.item_id)
    )
    session.add(
        Media(
            **asdict(converted),
            id=upload.id,
            business_id=order.business_id,
            order_id=order.id,
            item_id=item_id,
            phase=upload.phase,
            storage_key=storage_key,
            by_user_id=context.actor.user_id,
            captured_at=context.origin.occurred_at,
        )
    )
    mark_order_changed(context, order)
    await session.flush()
