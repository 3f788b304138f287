from kirkit.features.common.writes import MutationHandler, MutationHandlers
from kirkit.features.payments import rejections, schemas, service

PAYMENT_MUTATIONS: MutationHandlers = {
    "payment.create": MutationHandler(schemas.PaymentCreate, service.create_payment, rejections.store_rejected_payment),
    "discount.create": MutationHandler(schemas.DiscountCreate, service.create_discount),
}
