from uuid import uuid4

from dev.sample_business import SampleBusiness
from kirkit.domain.permissions import Role
from kirkit.features.staff.invitations import create_invitation
from kirkit.features.staff.schemas import InvitationCreate


async def load_sample_invitations(sample: SampleBusiness) -> None:
    payload = InvitationCreate(id=uuid4(), email="driver3@kirkit.test", role=Role.FIELD)
    await create_invitation(sample.runtime, sample.actors["admin"], payload)
