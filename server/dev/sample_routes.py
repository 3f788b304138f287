"""Today's deliveries of one driver, saved as a route. The other visits are left to plan."""

from uuid import uuid4

from sqlalchemy import select

from dev.sample_business import SampleBusiness
from kirkit.core.clock import get_now
from kirkit.domain.stages import OrderStage
from kirkit.features.routes.optimiser import solve_request
from kirkit.features.routes.schemas import GeoPoint, OptimiseRequest, OptimiseStop
from kirkit.models.business import Business
from kirkit.models.customer import Address
from kirkit.models.order import Order


async def load_sample_routes(sample: SampleBusiness) -> None:
    driver = sample.actors["driver"]
    async with sample.runtime.database.open_snapshot() as session:
        plant = GeoPoint.model_validate(await session.get_one(Business, driver.business_id))
        rows = await session.execute(
            select(Order.id.label("order_id"), Address.lat, Address.lng)
            .join(Address, Address.id == Order.address_id)
            .where(Order.driver_id == driver.user_id, Order.stage == OrderStage.DISTRIBUTION, Address.lat.is_not(None))
        )
    stops = [OptimiseStop.model_validate(row) for row in rows]
    result = solve_request(OptimiseRequest(start=plant, end=plant, stops=stops))
    await sample.apply_mutation(
        "callcenter",
        "route.create",
        get_now(),
        id=uuid4(),
        driver_id=driver.user_id,
        date=sample.get_date(0),
        type="delivery",
        stops=[{"order_id": order_id, "kind": "delivery"} for order_id in result.stop_order_ids],
        start=plant,
        end=plant,
        distance_m=result.distance_m,
        duration_s=result.duration_s,
    )
