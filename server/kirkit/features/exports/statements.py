"""One query for each sheet of the business export. A column's label is the text key of its header."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, SQLColumnExpression, String, case, cast, func, select

from kirkit.domain.money import ZERO
from kirkit.features.reports.open_accounts import select_accounts
from kirkit.models.base import TenantModel
from kirkit.models.business import Business
from kirkit.models.customer import Address, Customer
from kirkit.models.ledger import LedgerEntry
from kirkit.models.media import Media
from kirkit.models.order import Order, OrderItem, StageEvent
from kirkit.models.payment import Discount, Payment
from kirkit.models.price_item import PriceItem
from kirkit.models.route import Route
from kirkit.models.sms import SmsLog
from kirkit.models.user import User

Statement = Select[*tuple[Any, ...]]


def select_columns(model: type[TenantModel], business_id: UUID, **columns: SQLColumnExpression[Any]) -> Statement:
    labelled_columns: list[Label[Any]] = [column.label(key) for key, column in columns.items()]
    return select(*labelled_columns).select_from(model).where(model.business_id == business_id)


def select_order_records(
    model: type[OrderItem | StageEvent | Payment | Discount | SmsLog | Media | LedgerEntry],
    business_id: UUID,
    **columns: SQLColumnExpression[Any],
) -> Statement:
    statement = select_columns(model, business_id, order=Order.number, **columns)
    return statement.outerjoin(Order, Order.id == model.order_id)


def select_user_name(user_id: SQLColumnExpression[Any]) -> SQLColumnExpression[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def select_money_records(
    model: type[Payment | Discount], business_id: UUID, **columns: SQLColumnExpression[Any]
) -> Statement:
    person = select_user_name(model.by_user_id)
    return select_order_records(
        model, business_id, date=model.at, amount=model.amount, **columns, person=person, note=model.note
    ).order_by(model.at)


def select_customers(business_id: UUID) -> Statement:
    """One row for each address, in the form that the import reads. Only a customer's first row has the amounts."""
    address_order = [Address.position, Address.id]
    is_first_row = func.row_number().over(partition_by=Customer.id, order_by=address_order) == 1
    location = func.concat(case((Address.is_approximate, "~")), Address.lat, ", ", Address.lng)
    accounts = select_accounts(business_id)
    return (
        select_columns(
            Customer,
            business_id,
            name=Customer.name,
            phone=Customer.phone,
            secondPhone=Customer.second_phone,
            address=Address.text,
            neighbourhood=Address.neighbourhood,
            addressLabel=Address.label,
            directions=Address.directions,
            location=case((Address.lat.is_not(None), location)),
            balance=case((is_first_row, func.coalesce(accounts.c.due_amount, ZERO))),
            refundDue=case((is_first_row, func.nullif(accounts.c.refund_due_amount, ZERO))),
            note=case((is_first_row, Customer.notes)),
            recordId=cast(Customer.id, String),
        )
        .outerjoin(accounts, accounts.c.customer_id == Customer.id)
        .outerjoin(Address, (Address.customer_id == Customer.id) & ~Address.archived)
        .where(Customer.merged_into_id.is_(None), Customer.erased_at.is_(None))
        .order_by(Customer.search_text, Customer.id, *address_order)
    )


def select_orders(business_id: UUID) -> Statement:
    return (
        select_columns(
            Order,
            business_id,
            order=Order.number,
            date=Order.created_at,
            customer=Customer.name,
            phone=Customer.phone,
            address=Address.text,
            module=Order.module,
            stage=Order.stage,
            pickupDate=Order.pickup_date,
            time=Order.appointment_time,
            deliveryDate=Order.delivery_date,
            driver=select_user_name(Order.driver_id),
            amount=Order.total,
            paid=Order.paid,
            note=Order.notes,
        )
        .join(Customer, Customer.id == Order.customer_id)
        .outerjoin(Address, Address.id == Order.address_id)
        .order_by(Order.number)
    )


def build_order_statements(business_id: UUID) -> dict[str, Statement]:
    return {
        "orders": select_orders(business_id),
        "items": select_order_records(
            OrderItem,
            business_id,
            label=OrderItem.label_code,
            kind=OrderItem.kind,
            pricing=OrderItem.pricing,
            width=OrderItem.width_cm,
            length=OrderItem.length_cm,
            pieces=OrderItem.pieces,
            unitPrice=OrderItem.unit_price,
            amount=OrderItem.line_total,
            status=OrderItem.status,
            rack=OrderItem.rack,
            note=OrderItem.note,
        ).order_by(Order.number, OrderItem.index),
        "stageHistory": select_order_records(
            StageEvent,
            business_id,
            date=StageEvent.at,
            **{"from": StageEvent.from_stage, "to": StageEvent.to_stage},
            person=select_user_name(StageEvent.by_user_id),
        ).order_by(StageEvent.sequence_number),
        "sms": select_order_records(
            SmsLog, business_id, date=SmsLog.at, phone=SmsLog.to, status=SmsLog.status, text=SmsLog.body
        ).order_by(SmsLog.at),
        "media": select_order_records(
            Media, business_id, date=Media.captured_at, kind=Media.kind, stage=Media.phase
        ).order_by(Media.created_at),
    }


def build_money_statements(business_id: UUID) -> dict[str, Statement]:
    return {
        "payments": select_money_records(Payment, business_id, method=Payment.method, cardRef=Payment.card_ref).where(
            ~Payment.is_opening_balance
        ),
        "discounts": select_money_records(Discount, business_id),
        "ledger": select_order_records(
            LedgerEntry,
            business_id,
            date=LedgerEntry.at,
            kind=LedgerEntry.kind,
            category=LedgerEntry.category,
            method=LedgerEntry.method,
            person=select_user_name(LedgerEntry.user_id),
            amount=LedgerEntry.amount,
            note=LedgerEntry.note,
        ).order_by(LedgerEntry.at, LedgerEntry.sequence_number),
    }


def build_business_statements(business_id: UUID) -> dict[str, Statement]:
    return {
        "routes": select_columns(
            Route,
            business_id,
            date=Route.date,
            driver=select_user_name(Route.driver_id),
            stops=func.jsonb_array_length(Route.stops),
            distance=Route.distance_m,
        ).order_by(Route.date, Route.trip_number),
        "priceList": select_columns(
            PriceItem,
            business_id,
            module=PriceItem.module,
            kind=PriceItem.kind,
            pricing=PriceItem.pricing,
            unitPrice=PriceItem.unit_price,
            active=PriceItem.active,
        ).order_by(PriceItem.module, PriceItem.position),
        "staff": select_columns(
            User, business_id, name=User.display_name, email=User.email, role=User.role, active=User.active
        ).order_by(User.created_at),
        "business": select(
            Business.name.label("business"), Business.phone.label("phone"), Business.address_text.label("address")
        ).where(Business.id == business_id),
    }


def build_statements(business_id: UUID, is_customers_only: bool) -> dict[str, Statement]:
    """Return the queries by the text key of their sheet's name."""
    statements = {"customers": select_customers(business_id)}
    if not is_customers_only:
        statements |= build_order_statements(business_id)
        statements |= build_money_statements(business_id)
        statements |= build_business_statements(business_id)
    return statements
