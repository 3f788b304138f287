from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.domain.permissions import Actor, Permission, has_permission
from kirkit.domain.stages import UNFINISHED_STAGES, OrderStage
from kirkit.features.common.collections import SyncedCollection
from kirkit.features.common.scopes import build_customer_scope, build_order_scope
from kirkit.features.orders.queries import load_orders
from kirkit.features.orders.returns import build_to_return_condition
from kirkit.models.customer import Customer
from kirkit.models.order import Order, PreviousAssignment

RECENT_PERIOD = timedelta(days=30)


def build_order_working_set() -> list[ColumnElement[bool]]:
    """Unfinished orders, then finished ones that are recent, have money due either way, or carpets to return."""
    is_unfinished = Order.stage.in_(UNFINISHED_STAGES)
    is_unsettled = (Order.stage == OrderStage.DELIVERED) & (Order.total != Order.paid)
    is_refund_due = (Order.stage == OrderStage.CANCELLED) & (Order.paid > 0)
    is_recent = Order.updated_at >= get_now() - RECENT_PERIOD
    is_current = is_recent | is_unsettled | is_refund_due
    # A separate condition, because an EXISTS inside the OR would keep PostgreSQL from using its indexes.
    return [is_unfinished, ~is_unfinished & is_current, ~is_current & build_to_return_condition()]


def build_removal_scope(actor: Actor) -> ColumnElement[bool]:
    if has_permission(actor, Permission.SEE_ALL_ORDERS):
        return false()
    is_assigned_again = select(Order.id).where(Order.id == PreviousAssignment.order_id, build_order_scope(actor))
    return (PreviousAssignment.user_id == actor.user_id) & ~is_assigned_again.exists()


async def load_removed_order_ids(session: AsyncSession, assignment_ids: Sequence[UUID]) -> list[UUID]:
    statement = select(PreviousAssignment.order_id).where(PreviousAssignment.id.in_(assignment_ids))
    return list(await session.scalars(statement))


async def find_removed_customer_ids(session: AsyncSession, actor: Actor, order_ids: Sequence[UUID]) -> list[UUID]:
    """Return the customers of the removed `order_ids` that the actor no longer sees for any other reason."""
    if not order_ids:
        return []
    customer_ids = set(await session.scalars(select(Order.customer_id).where(Order.id.in_(order_ids))))
    visible_ids = await session.scalars(
        select(Customer.id).where(build_customer_scope(actor), Customer.id.in_(customer_ids))
    )
    return sorted(customer_ids.difference(visible_ids))


ORDERS = SyncedCollection("orders", Order, load_orders, build_order_scope, build_order_working_set)
REMOVED_ORDERS = SyncedCollection(
    "removed_order_ids", PreviousAssignment, load_removed_order_ids, build_removal_scope, build_working_set=list
)
