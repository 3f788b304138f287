import asyncio
from functools import partial

from sqlalchemy import delete

from kirkit.core.database import run_after_commit
from kirkit.core.errors import InvalidDataError
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.domain.search import fold_text
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import open_write
from kirkit.features.deletion.schemas import BusinessDeletion
from kirkit.features.passwords.service import require_password
from kirkit.models.business import Business


async def delete_business(runtime: Runtime, actor: Actor, client_address: str, request: BusinessDeletion) -> None:
    """Every table cascades from the business row. The orphan clean-up removes files that an outage leaves behind."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    await require_password(runtime, actor, client_address, request.password)
    async with open_write(runtime, actor) as context:
        if fold_text(request.business_name) != fold_text(context.business.name):
            raise InvalidDataError("businessName must be the name of the business")
        await context.session.execute(delete(Business).where(Business.id == actor.business_id))
        delete_files = partial(asyncio.to_thread, runtime.adapters.media_storage.delete_prefix, f"{actor.business_id}/")
        run_after_commit(context.session, delete_files)
