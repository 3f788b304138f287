from kirkit.features.common.writes import MutationHandler, MutationHandlers
from kirkit.features.orders import items, returns, schemas, service, stages

ORDER_MUTATIONS: MutationHandlers = {
    "order.create": MutationHandler(schemas.OrderCreate, service.create_order),
    "order.update": MutationHandler(schemas.OrderUpdate, service.update_order),
    "order.change_stage": MutationHandler(schemas.StageChange, stages.change_stage, returns.record_rejected_pickup),
    "item.create": MutationHandler(schemas.ItemCreate, items.create_item),
    "item.update": MutationHandler(schemas.ItemUpdate, items.update_item),
    "item.remove": MutationHandler(schemas.ItemRemove, items.remove_item),
}
