import sys

from kirkit.core.errors import ApplicationError
from kirkit.features.billing.confirmation import confirm_purchase, list_pending_purchases
from kirkit.features.common.runtime import Runtime


async def print_pending_purchases(runtime: Runtime) -> None:
    lines = await list_pending_purchases(runtime.database)
    print("\n".join(lines) or "No purchase is waiting for a transfer")


async def run_purchase_confirmation(runtime: Runtime, reference: str) -> None:
    try:
        print(f"Confirmed: {await confirm_purchase(runtime.database, reference)}")
    except ApplicationError as error:
        sys.exit(error.message)
