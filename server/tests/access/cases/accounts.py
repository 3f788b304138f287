from tests.access.table import Request, Scope, access_case
from tests.support.accounts import ALL_DATES, build_expense_mutation, get_cash
from tests.support.mutations import apply_mutations, build_id, send_mutations
from tests.support.orders import build_payment_mutation
from tests.support.routes import get_date

ACCOUNTANTS = "admin accounting"


async def send_payment(setup, amount="100.00"):
    """Return the ID of a payment that the driver took. One above 300.00 is rejected."""
    mutation = build_payment_mutation(await setup.create_order(), amount)
    await send_mutations(setup.driver, [mutation])
    return mutation["payload"]["id"]


@access_case("expense.create", Scope.CALLER, "admin callcenter field accounting")
async def create_expense(setup):
    return build_expense_mutation("300.00")


@access_case("GET /ledger", Scope.CALLER, ACCOUNTANTS)
@access_case("GET /reports/ledger/export", Scope.CALLER, ACCOUNTANTS)
async def read_ledger(setup):
    await send_payment(setup)
    return Request(params=ALL_DATES)


@access_case("GET /ledger/cash", Scope.CALLER, ACCOUNTANTS)
@access_case("GET /reports/open-accounts", Scope.CALLER, ACCOUNTANTS)
@access_case("GET /reports/open-accounts/export", Scope.CALLER, ACCOUNTANTS)
async def read_balances(setup):
    await send_payment(setup)
    return Request()


@access_case("GET /reports/revenue", Scope.CALLER, ACCOUNTANTS)
@access_case("GET /reports/revenue/export", Scope.CALLER, ACCOUNTANTS)
async def read_revenue(setup):
    await send_payment(setup)
    return Request(params={"period": "month"})


@access_case("GET /reports/revenue/rows", Scope.CALLER, ACCOUNTANTS)
async def list_revenue_rows(setup):
    await send_payment(setup)
    return Request(params={"figure": "collected", "startDate": get_date(-1), "endDate": get_date(1)})


@access_case("POST /ledger/handovers", Scope.BUSINESS, ACCOUNTANTS)
async def create_handover(setup):
    await send_payment(setup)
    user_id = setup.driver.user_id
    amount = (await get_cash(setup.admin))[user_id]
    return Request(json={"id": build_id(), "userId": user_id, "expectedAmount": amount, "countedAmount": amount})


@access_case("POST /ledger/movements", Scope.BUSINESS, ACCOUNTANTS)
async def give_advance(setup):
    return Request(json={"id": build_id(), "kind": "advance", "amount": "50.00", "userId": setup.driver.user_id})


@access_case("POST /ledger/{entry_id}/reversal", Scope.BUSINESS, ACCOUNTANTS)
async def reverse_expense(setup):
    mutation = build_expense_mutation("300.00")
    await apply_mutations(setup.driver, mutation)
    return Request({"entry_id": mutation["payload"]["id"]}, json={"id": build_id(), "reason": "Entered twice"})


@access_case("POST /payments/{payment_id}/reversals", Scope.BUSINESS, ACCOUNTANTS)
async def reverse_payment(setup):
    body = {"id": build_id(), "kind": "reversal", "amount": "100.00", "reason": "Entered twice"}
    return Request({"payment_id": await send_payment(setup)}, json=body)


@access_case("GET /rejected-payments", Scope.CALLER, ACCOUNTANTS)
async def list_rejected_payments(setup):
    await send_payment(setup, "400.00")
    return Request()


@access_case("POST /rejected-payments/{payment_id}/resolution", Scope.BUSINESS, ACCOUNTANTS)
async def resolve_rejected_payment(setup):
    return Request(
        {"payment_id": await send_payment(setup, "400.00")}, json={"id": build_id(), "resolution": "returnedByOffice"}
    )
