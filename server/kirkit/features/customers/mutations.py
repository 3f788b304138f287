from kirkit.features.common.writes import MutationHandler, MutationHandlers
from kirkit.features.customers import schemas, service

CUSTOMER_MUTATIONS: MutationHandlers = {
    "customer.create": MutationHandler(schemas.CustomerCreate, service.create_customer),
    "customer.update": MutationHandler(schemas.CustomerUpdate, service.update_customer),
    "address.create": MutationHandler(schemas.AddressCreate, service.create_address),
    "address.update": MutationHandler(schemas.AddressUpdate, service.update_address),
}
