from kirkit.features.common.writes import MutationHandler, MutationHandlers, WriteContext
from kirkit.features.orders import service as order_service
from kirkit.features.orders.schemas import OrderCreate
from kirkit.features.payments import rejections, schemas, service
from kirkit.models.order import Order


async def create_order(context: WriteContext, payload: OrderCreate) -> Order:
    """Extends the handler of the orders feature, which may not import this one."""
    order = await order_service.create_order(context, payload)
    await rejections.apply_early_payments(context, order)
    return order


PAYMENT_MUTATIONS: MutationHandlers = {
    "payment.create": MutationHandler(schemas.PaymentCreate, service.create_payment, rejections.store_rejected_payment),
    "discount.create": MutationHandler(schemas.DiscountCreate, service.create_discount),
}
