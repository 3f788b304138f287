from kirkit.features.common.writes import MutationHandler, MutationHandlers
from kirkit.features.ledger import schemas, service

LEDGER_MUTATIONS: MutationHandlers = {
    "expense.create": MutationHandler(schemas.ExpenseCreate, service.create_expense),
}
