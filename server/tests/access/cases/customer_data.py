from tests.access.table import Request, Scope, access_case
from tests.support.imports import import_file, read_sample
from tests.support.mutations import build_id
from tests.support.orders import create_customer


@access_case("POST /customers/import", Scope.CALLER, "admin")
@access_case("POST /customers/import/preview", Scope.CALLER, "admin")
async def upload_customer_list(setup):
    return Request(files={"file": ("customers.csv", read_sample("clean.csv"))})


@access_case("GET /customer-imports/{import_id}", Scope.BUSINESS, "admin")
async def get_import_progress(setup):
    import_id = build_id()
    phone = f"532{int(import_id[:5], 16):07}"
    await import_file(setup.admin, f"name,phone\nAli,{phone}".encode(), id=import_id)
    return Request({"import_id": import_id})


@access_case("GET /business/export", Scope.CALLER, "admin")
@access_case("GET /customer-duplicates", Scope.CALLER, "admin")
async def read_all_customers(setup):
    await setup.create_order()
    return Request()


@access_case("POST /customers/{customer_id}/merge", Scope.BUSINESS, "admin")
async def merge_customers(setup):
    customer, duplicate = await create_customer(setup.admin), await create_customer(setup.admin)
    return Request({"customer_id": customer["id"]}, json={"duplicateId": duplicate["id"]})


@access_case("POST /customers/{customer_id}/erase", Scope.BUSINESS, "admin")
async def erase_customer(setup):
    return Request({"customer_id": (await create_customer(setup.admin))["id"]})
