"""SQL conditions for the records that an actor may read or write. Every order or customer query starts from one."""

from sqlalchemy import ColumnElement, func, select

from kirkit.domain.permissions import Actor, Permission, has_permission
from kirkit.models.customer import Customer
from kirkit.models.order import Order, PreviousAssignment


def build_order_scope(actor: Actor) -> ColumnElement[bool]:
    in_business = Order.business_id == actor.business_id
    if has_permission(actor, Permission.SEE_ALL_ORDERS):
        return in_business
    return in_business & (Order.driver_id == actor.user_id)


def build_order_write_scope(actor: Actor) -> ColumnElement[bool]:
    """Also admits a previous driver, who may have worked offline without knowing of the reassignment."""
    if has_permission(actor, Permission.SEE_ALL_ORDERS):
        return build_order_scope(actor)
    was_assigned = select(PreviousAssignment.id).where(
        PreviousAssignment.order_id == Order.id, PreviousAssignment.user_id == actor.user_id
    )
    return build_order_scope(actor) | was_assigned.exists()


def build_customer_scope(actor: Actor) -> ColumnElement[bool]:
    """A field user sees the customers of their orders with their merged duplicates, and those that they created."""
    in_business = Customer.business_id == actor.business_id
    if has_permission(actor, Permission.SEE_ALL_ORDERS):
        return in_business
    # PostgreSQL probes an index per customer for this form. For a union with a join it reads all the user's orders.
    assigned_orders = select(Order.id).where(
        Order.driver_id == actor.user_id, Order.customer_id.in_([Customer.id, Customer.merged_into_id])
    )
    return in_business & ((Customer.created_by_user_id == actor.user_id) | assigned_orders.correlate(Customer).exists())


def build_customer_write_scope(actor: Actor) -> ColumnElement[bool]:
    in_business = Customer.business_id == actor.business_id
    if has_permission(actor, Permission.SEE_ALL_ORDERS):
        return in_business
    remaining_id = func.coalesce(Customer.merged_into_id, Customer.id)
    writable_orders = select(Order.id).where(Order.customer_id == remaining_id, build_order_write_scope(actor))
    return in_business & ((Customer.created_by_user_id == actor.user_id) | writable_orders.exists())
