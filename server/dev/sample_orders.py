"""Five weeks of orders, each taken through its stages by the staff who would do the work."""

import secrets
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from random import Random
from uuid import UUID, uuid4

from dev.sample_business import SampleBusiness
from dev.sample_customers import SampleCustomer, create_sample_customers
from kirkit.domain.pricing import OrderModule, Pricing
from kirkit.domain.stages import OrderStage
from kirkit.features.price_list.service import list_price_items
from kirkit.models.order import Order
from kirkit.models.price_item import PriceItem

# The pickup day of each order, as an offset from today, by the stage that the order has reached.
PICKUP_DAY_OFFSETS = {
    OrderStage.DELIVERED: [-34, -30, -27, -22, -19, -16, -14, -12, -11, -10, -9, -8, -7, -6, -5, -4, -4],
    OrderStage.CANCELLED: [-6],
    OrderStage.DISTRIBUTION: [-5, -4, -4, -4, -4, -4, -4],
    OrderStage.WASHING: [-3, -2, -2, -1, -1],
    OrderStage.PICKUP: [0, 0, 0, 0, 0, 1, 2],
}
TURNAROUND_DAYS = 4
CARPET_SIZES_CM = [(200, 300), (160, 230), (120, 180), (200, 290), (80, 300), (170, 240)]


@dataclass
class SampleOrder:
    """Writes one order's history."""

    sample: SampleBusiness
    random: Random
    driver_login: str
    pickup_day: int
    id: UUID = field(default_factory=uuid4)
    items: dict[UUID, PriceItem] = field(default_factory=dict)

    def get_moment(self, days_after_pickup: int, hour: int) -> datetime:
        return self.sample.get_moment(self.pickup_day + days_after_pickup, hour + self.random.random())

    async def book_pickup(self, customer: SampleCustomer, price_items: Sequence[PriceItem]) -> None:
        self.items = {uuid4(): price_item for price_item in price_items}
        await self.sample.apply_mutation(
            "callcenter",
            "order.create",
            self.get_moment(-1, 11),
            id=self.id,
            customer_id=customer.id,
            address_id=customer.address_id,
            module=price_items[0].module,
            pickup_date=self.sample.get_date(self.pickup_day),
            delivery_date=self.sample.get_date(self.pickup_day + TURNAROUND_DAYS),
            driver_id=self.sample.actors[self.driver_login].user_id,
            tracking_token=secrets.token_urlsafe(16),
            items=[
                {"id": item_id, "price_item_id": entry.id, "kind": entry.kind, "pricing": entry.pricing}
                | {"unit_price": entry.unit_price, "pieces": 1 if entry.pricing is Pricing.PER_PIECE else None}
                for item_id, entry in self.items.items()
            ],
        )

    async def change_stage(self, login: str, moment: datetime, from_stage: str, to_stage: str) -> None:
        await self.sample.apply_mutation(
            login, "order.change_stage", moment, order_id=self.id, from_stage=from_stage, to_stage=to_stage
        )

    async def process_items(self, is_ready: bool) -> None:
        """Measure the items at the plant and, once they are washed, put them on a rack."""
        rack = f"{self.random.choice('ABC')}{self.random.randint(1, 6)}"
        for item_id, entry in self.items.items():
            changes: dict[str, object] = {"status": "ready", "rack": rack} if is_ready else {}
            if entry.pricing is Pricing.PER_M2:
                changes["width_cm"], changes["length_cm"] = self.random.choice(CARPET_SIZES_CM)
            moment = self.get_moment(1, 8)
            await self.sample.apply_mutation("plant", "item.update", moment, id=item_id, order_id=self.id, **changes)

    async def collect_payment(self, moment: datetime, is_partial: bool) -> None:
        async with self.sample.runtime.database.open_snapshot() as session:
            balance = (await session.get_one(Order, self.id)).balance
        method = self.random.choice(["cash", "cash", "card", "transfer"])
        await self.sample.apply_mutation(
            "accounting" if method == "transfer" else self.driver_login,
            "payment.create",
            moment,
            id=uuid4(),
            order_id=self.id,
            amount=max(balance // 200 * 100, 50) if is_partial else balance,
            method=method,
            card_ref=str(self.random.randint(100_000, 999_999)) if method == "card" else None,
        )

    async def advance_to(self, stage: OrderStage, is_partly_paid: bool) -> None:
        if stage is OrderStage.CANCELLED:
            await self.change_stage("callcenter", self.get_moment(0, 9), "pickup", "cancelled")
        if stage in (OrderStage.PICKUP, OrderStage.CANCELLED):
            return
        await self.change_stage(self.driver_login, self.get_moment(0, 13), "pickup", "washing")
        await self.process_items(is_ready=self.pickup_day <= -2)
        if is_partly_paid:
            await self.collect_payment(self.get_moment(1, 10), is_partial=True)
        if stage is OrderStage.WASHING:
            return
        await self.change_stage("plant", self.get_moment(TURNAROUND_DAYS - 1, 17), "washing", "distribution")
        if stage is OrderStage.DISTRIBUTION:
            return
        delivered_at = self.get_moment(TURNAROUND_DAYS, 10)
        if not is_partly_paid:
            await self.collect_payment(delivered_at, is_partial=False)
        await self.change_stage(self.driver_login, delivered_at, "distribution", "delivered")


async def load_sample_orders(sample: SampleBusiness) -> None:
    customers = await create_sample_customers(sample)
    async with sample.runtime.database.open_snapshot() as session:
        price_list = await list_price_items(session, sample.actors["admin"])
    random = Random(1)
    schedule = [(stage, day) for stage, days in PICKUP_DAY_OFFSETS.items() for day in days]
    for index, (stage, pickup_day) in enumerate(schedule):
        module = OrderModule.UPHOLSTERY if index % 7 == 6 else OrderModule.CARPET
        usual_entries = [entry for entry in price_list if entry.module is module][:4]
        price_items = random.choices(usual_entries, weights=[6, 3, 2, 1], k=random.randint(1, 3))
        order = SampleOrder(sample, random, "driver2" if index % 3 == 2 else "driver", pickup_day)
        await order.book_pickup(customers[index % len(customers)], price_items)
        await order.advance_to(stage, is_partly_paid=index % 5 == 3)
