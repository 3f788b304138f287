"""The sample business and its staff. dev/README.md in the repository root lists the logins."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from kirkit.core.clock import get_local_date, get_now
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Actor, Role
from kirkit.features.auth.passwords import hash_password
from kirkit.features.auth.schemas import RegisterRequest
from kirkit.features.auth.service import register_business
from kirkit.features.business.schemas import BusinessUpdate
from kirkit.features.business.service import update_business
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import open_write
from kirkit.features.sync.push import push_mutations
from kirkit.features.sync.schemas import Mutation, SyncRequest
from kirkit.models.user import User

SAMPLE_BUSINESS_ID = UUID("5a3b1e00-0000-4000-8000-000000000001")
SAMPLE_PASSWORD = "kirkit-demo"
TIME_ZONE = "Europe/Istanbul"
# Each key is the local part of an address at kirkit.test.
STAFF = {
    "callcenter": ("Derya Koç", Role.CALLCENTER),
    "driver": ("Hasan Aydın", Role.FIELD),
    "driver2": ("Emre Çelik", Role.FIELD),
    "plant": ("Yusuf Polat", Role.PLANT),
    "accounting": ("Nurcan Güneş", Role.ACCOUNTING),
}


@dataclass(frozen=True)
class SampleBusiness:
    runtime: Runtime
    # By login: "admin" and the keys of STAFF.
    actors: dict[str, Actor]

    def get_date(self, day_offset: int) -> date:
        return get_local_date(get_now(), TIME_ZONE) + timedelta(days=day_offset)

    def get_moment(self, day_offset: int, hour: float) -> datetime:
        midnight = datetime.combine(self.get_date(day_offset), time(), ZoneInfo(TIME_ZONE))
        return midnight + timedelta(hours=hour)

    async def apply_mutation(self, login: str, mutation_type: str, occurred_at: datetime, **payload: object) -> None:
        """Send a mutation as the user's device would, and fail unless it is applied."""
        mutation = Mutation(id=uuid4(), type=mutation_type, occurred_at=occurred_at.isoformat(), payload=payload)
        request = SyncRequest(sent_at=get_now(), mutations=[mutation])
        results = await push_mutations(self.runtime, self.actors[login], request)
        if not results or results[0].error:
            raise RuntimeError(f"The sample mutation {mutation_type} was not applied: {results}")


async def create_sample_business(runtime: Runtime) -> SampleBusiness:
    request = RegisterRequest(
        business_id=SAMPLE_BUSINESS_ID,
        business_name="Moda Halı Yıkama",
        display_name="Kemal Arslan",
        email="admin@kirkit.test",
        password=SAMPLE_PASSWORD,
        language=Language.TR,
    )
    tokens = await register_business(runtime, request)
    actors = {"admin": Actor(tokens.user.id, SAMPLE_BUSINESS_ID, Role.ADMIN)}
    password_hash = await hash_password(runtime.settings, SAMPLE_PASSWORD)
    async with open_write(runtime, actors["admin"]) as context:
        address_text = "Sanayi Sk. 12, Hasanpaşa, Kadıköy"
        update_business(
            context, BusinessUpdate(phone="0216 330 00 00", address_text=address_text, lat=40.9968, lng=29.0441)
        )
        context.business.last_order_number = 1000
        for login, (display_name, role) in STAFF.items():
            actors[login] = Actor(uuid4(), SAMPLE_BUSINESS_ID, role)
            context.session.add(
                User(
                    id=actors[login].user_id,
                    business_id=SAMPLE_BUSINESS_ID,
                    version=context.version,
                    email=f"{login}@kirkit.test",
                    password_hash=password_hash,
                    display_name=display_name,
                    role=role,
                )
            )
    return SampleBusiness(runtime, actors)
