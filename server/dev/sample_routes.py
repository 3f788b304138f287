"""Today's deliveries of one driver, saved as a route. The other visits are left to plan."""

from itertools import pairwise
from uuid import uuid4

from sqlalchemy import func, select

from dev.sample_business import SampleBusiness
from kirkit.core.clock import get_now
from kirkit.domain.geography import Coordinates, calculate_distance_m, estimate_duration_s
from kirkit.domain.stages import OrderStage
from kirkit.features.routes.schemas import GeoPoint
from kirkit.models.business import Business
from kirkit.models.customer import Address
from kirkit.models.order import Order


async def load_sample_routes(sample: SampleBusiness) -> None:
    driver = sample.actors["driver"]
    async with sample.runtime.database.open_snapshot() as session:
        plant = GeoPoint.model_validate(await session.get_one(Business, driver.business_id))
        result = await session.execute(
            select(Order.id, Address.lat, Address.lng)
            .join(Address, Address.id == Order.address_id)
            .where(Order.driver_id == driver.user_id, Order.stage == OrderStage.DISTRIBUTION, Address.lat.is_not(None))
            .order_by(func.atan2(Address.lat - plant.lat, plant.lng - Address.lng).desc())
        )
        stops = result.all()
    plant_point = Coordinates(plant.lat, plant.lng)
    path = [plant_point, *(Coordinates(stop.lat, stop.lng) for stop in stops), plant_point]
    distance_m = sum(calculate_distance_m(*leg) for leg in pairwise(path))
    await sample.apply_mutation(
        "callcenter",
        "route.create",
        get_now(),
        id=uuid4(),
        driver_id=driver.user_id,
        date=sample.get_date(0),
        type="delivery",
        stops=[{"order_id": stop.id, "kind": "delivery"} for stop in stops],
        start=plant,
        end=plant,
        distance_m=distance_m,
        duration_s=estimate_duration_s(distance_m, len(stops)),
    )
