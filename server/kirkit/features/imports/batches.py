"""Stores one batch of parsed customers with bulk statements, to hold the business's lock briefly."""

import secrets
from collections.abc import Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from kirkit.domain.languages import Language
from kirkit.domain.money import ZERO
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.pricing import ItemStatus, OrderModule, Pricing
from kirkit.domain.search import build_search_text
from kirkit.domain.stages import OrderStage
from kirkit.features.common.writes import WriteContext
from kirkit.features.imports.parsing import ParsedCustomer
from kirkit.features.orders.service import allocate_order_number
from kirkit.models.base import TenantModel
from kirkit.models.customer import Address, Customer
from kirkit.models.order import Order, OrderItem
from kirkit.models.payment import Payment

OPENING_BALANCE_KINDS = {Language.EN: "Previous balance", Language.TR: "Önceki bakiye"}
# 16 random bytes are 22 URL-safe characters.
TRACKING_TOKEN_BYTES = 16
Values = dict[str, Any]


def build_customer_values(context: WriteContext, customer: ParsedCustomer) -> Values:
    return {
        "id": uuid4(),
        "version": context.version,
        "name": customer.name,
        "phone": customer.phone,
        "second_phone": customer.second_phone,
        "notes": customer.notes,
        "balance": customer.balance,
        "search_text": build_search_text(customer.name, customer.phone, customer.second_phone),
    }


def build_debt_values(context: WriteContext, customer_id: UUID, amount: Decimal) -> Values:
    today = context.origin.occurred_at.astimezone(ZoneInfo(context.business.time_zone)).date()
    return {
        "id": uuid4(),
        "version": context.version,
        "number": allocate_order_number(context.business),
        "customer_id": customer_id,
        "module": OrderModule.CARPET,
        "stage": OrderStage.DELIVERED,
        "pickup_date": today,
        "delivery_date": today,
        "total": amount,
        "paid": ZERO,
        "tracking_token": secrets.token_urlsafe(TRACKING_TOKEN_BYTES),
        "is_opening_balance": True,
        "last_item_index": 1,
    }


def build_refund_due_values(context: WriteContext, customer_id: UUID, amount: Decimal) -> Values:
    """A paid and cancelled order, which is refunded like any other."""
    return build_debt_values(context, customer_id, amount) | {"stage": OrderStage.CANCELLED, "paid": amount}


def build_payment_values(context: WriteContext, order_values: Values) -> Values:
    return {
        "order_id": order_values["id"],
        "customer_id": order_values["customer_id"],
        "amount": order_values["paid"],
        "method": PaymentMethod.CASH,
        "note": OPENING_BALANCE_KINDS[context.business.language],
        "is_opening_balance": True,
        "by_user_id": context.actor.user_id,
        "at": context.origin.occurred_at,
    }


def build_item_values(context: WriteContext, order_values: Values) -> Values:
    return {
        "order_id": order_values["id"],
        "index": 1,
        "label_code": f"{order_values['number']}-1",
        "kind": OPENING_BALANCE_KINDS[context.business.language],
        "pricing": Pricing.PER_PIECE,
        "pieces": 1,
        "unit_price": order_values["total"],
        "line_total": order_values["total"],
        "status": ItemStatus.DELIVERED,
    }


def list_address_values(customer_id: UUID, customer: ParsedCustomer) -> list[Values]:
    return [
        address._asdict() | {"customer_id": customer_id, "position": position}
        for position, address in enumerate(customer.addresses)
    ]


async def insert_rows(context: WriteContext, model: type[TenantModel], rows: Sequence[Values]) -> None:
    if rows:
        connection = await context.session.connection()
        await connection.execute(insert(model), [row | {"business_id": context.business.id} for row in rows])


async def store_batch(context: WriteContext, batch: Sequence[ParsedCustomer]) -> int:
    """Return the number of customers created."""
    # Checked again under the lock: staff or a concurrent import may have added a number since the validation.
    statement = select(Customer.phone).where(
        Customer.business_id == context.business.id, Customer.phone.in_([customer.phone for customer in batch])
    )
    known_phones = set(await context.session.scalars(statement))
    new_customers = [customer for customer in batch if customer.phone not in known_phones]
    customer_rows = [build_customer_values(context, customer) for customer in new_customers]
    address_rows, order_rows = [], []
    for row, customer in zip(customer_rows, new_customers, strict=True):
        address_rows += list_address_values(row["id"], customer)
        if customer.balance:
            order_rows.append(build_debt_values(context, row["id"], customer.balance))
        if customer.refund_due:
            order_rows.append(build_refund_due_values(context, row["id"], customer.refund_due))
    await insert_rows(context, Customer, customer_rows)
    await insert_rows(context, Address, address_rows)
    await insert_rows(context, Order, order_rows)
    await insert_rows(context, OrderItem, [build_item_values(context, row) for row in order_rows])
    await insert_rows(context, Payment, [build_payment_values(context, row) for row in order_rows if row["paid"]])
    return len(new_customers)
