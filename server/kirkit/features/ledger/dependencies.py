from typing import Annotated

from fastapi import Depends

from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.dependencies import CurrentActor, ReadSession
from kirkit.models.business import Business


async def get_managed_business(actor: CurrentActor, session: ReadSession) -> Business:
    require_permission(actor, Permission.MANAGE_ACCOUNTS)
    return await session.get_one(Business, actor.business_id)


# The caller's business. Refuses a role that may not read the accounts.
ManagedBusiness = Annotated[Business, Depends(get_managed_business, scope="function")]
