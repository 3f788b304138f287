"""A month of settled orders, and the expenses, handovers and deposits that go with the money."""

from contextlib import AbstractAsyncContextManager
from decimal import Decimal
from random import Random
from uuid import uuid4

from sqlalchemy import ColumnElement, func, select

from dev.sample_business import SampleBusiness
from dev.sample_customers import SampleCustomer
from dev.sample_orders import TURNAROUND_DAYS, SampleOrder
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.money import ZERO
from kirkit.domain.pricing import OrderModule
from kirkit.domain.stages import OrderStage
from kirkit.features.common.writes import WriteContext, WriteOrigin, open_write
from kirkit.features.ledger.schemas import CashMovementCreate, HandoverCreate
from kirkit.features.ledger.service import create_cash_movement, post_handover
from kirkit.features.price_list.service import list_price_items
from kirkit.models.customer import Address
from kirkit.models.ledger import LedgerEntry

FIRST_DAY = -32
FUEL_AMOUNT = 450
DRIVER_LOGINS = ["driver", "driver2"]
# The last days have no handover, so that the drivers still hold cash.
LAST_HANDOVER_DAY = -4
# Each entry holds the day offset, category, amount, method and note.
OFFICE_EXPENSES = [
    (-32, "rent", "9000", "transfer", "Atölye kirası"),
    (-29, "supplies", "1850", "cash", "Halı şampuanı, 60 litre"),
    (-21, "utilities", "3240.60", "transfer", "Su ve elektrik"),
    (-15, "vehicle", "1400", "card", "Yağ değişimi"),
    (-8, "supplies", "760", "cash", "Ambalaj naylonu"),
    (-2, "rent", "9000", "transfer", "Atölye kirası"),
    (-1, "meals", "420", "cash", "Öğle yemeği"),
]


def open_office_write(sample: SampleBusiness, day: int, hour: float) -> AbstractAsyncContextManager[WriteContext]:
    origin = WriteOrigin(occurred_at=sample.get_moment(day, hour))
    return open_write(sample.runtime, sample.actors["accounting"], origin)


async def create_settled_orders(sample: SampleBusiness) -> None:
    """One a day, numbered below the other sample orders."""
    async with open_write(sample.runtime, sample.actors["admin"]) as context:
        last_order_number, context.business.last_order_number = context.business.last_order_number, 968
        price_list = await list_price_items(context.session, context.actor)
        addresses = await context.session.scalars(
            select(Address).where(Address.business_id == context.business.id).order_by(Address.text)
        )
        customers = [SampleCustomer(address.customer_id, address.id) for address in addresses]
    random = Random(2)
    for delivery_day in range(FIRST_DAY, 0):
        module = OrderModule.UPHOLSTERY if delivery_day % 6 == 0 else OrderModule.CARPET
        usual_entries = [entry for entry in price_list if entry.module is module][:3]
        order = SampleOrder(sample, random, DRIVER_LOGINS[delivery_day % 2], delivery_day - TURNAROUND_DAYS)
        await order.book_pickup(random.choice(customers), random.choices(usual_entries, k=random.randint(1, 3)))
        await order.advance_to(OrderStage.DELIVERED, is_partly_paid=False)
    async with open_write(sample.runtime, sample.actors["admin"]) as context:
        context.business.last_order_number = last_order_number


async def sum_cash_until(context: WriteContext, condition: ColumnElement[bool]) -> Decimal:
    statement = select(func.sum(LedgerEntry.amount)).where(
        LedgerEntry.business_id == context.business.id,
        LedgerEntry.method == "cash",
        LedgerEntry.at <= context.origin.occurred_at,
    )
    return await context.session.scalar(statement.where(condition)) or ZERO


async def buy_fuel(sample: SampleBusiness, login: str, day: int) -> None:
    """In cash if the driver holds enough, and otherwise with the company card."""
    async with open_office_write(sample, day, 16) as context:
        held_amount = await sum_cash_until(context, LedgerEntry.user_id == sample.actors[login].user_id)
    method = "cash" if held_amount > FUEL_AMOUNT else "card"
    expense = {"id": uuid4(), "category": "fuel", "amount": FUEL_AMOUNT, "method": method}
    await sample.apply_mutation(login, "expense.create", sample.get_moment(day, 16), **expense)


async def hand_over_cash(sample: SampleBusiness, login: str, day: int) -> None:
    user_id = sample.actors[login].user_id
    async with open_office_write(sample, day, 18.3) as context:
        expected = await sum_cash_until(context, LedgerEntry.user_id == user_id)
        if expected > 0:
            handover = HandoverCreate(
                id=uuid4(),
                user_id=user_id,
                expected_amount=expected,
                counted_amount=expected // 5 * 5,
                writes_off_difference=True,
            )
            await post_handover(context, handover)


async def load_sample_accounts(sample: SampleBusiness) -> None:
    await create_settled_orders(sample)
    async with open_office_write(sample, FIRST_DAY, 8) as context:
        await create_cash_movement(context, CashMovementCreate(id=uuid4(), kind=LedgerKind.OPENING, amount="2500"))
    for day, category, amount, method, note in OFFICE_EXPENSES:
        expense = {"id": uuid4(), "category": category, "amount": amount, "method": method, "note": note}
        await sample.apply_mutation("accounting", "expense.create", sample.get_moment(day, 14), **expense)
    for day in range(FIRST_DAY, 0):
        login = DRIVER_LOGINS[day % 2]
        if day % 3 == 0:
            await buy_fuel(sample, login, day)
        if day <= LAST_HANDOVER_DAY:
            await hand_over_cash(sample, login, day)
        if day % 10 == 4:
            async with open_office_write(sample, day, 19) as context:
                if (amount_over_float := await sum_cash_until(context, ~LedgerEntry.is_held) // 500 * 500 - 2000) > 0:
                    deposit = CashMovementCreate(id=uuid4(), kind=LedgerKind.DEPOSIT, amount=amount_over_float)
                    await create_cash_movement(context, deposit)
