"""What the operator does on the command line, after reading the bank statement."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.database import Database
from kirkit.core.errors import ApplicationError, ErrorCode, NotFoundError
from kirkit.core.packages import PackageKind
from kirkit.domain.codes import normalize_code
from kirkit.domain.purchases import MB_PER_GB, PurchaseStatus, add_months
from kirkit.features.common.writes import lock_business
from kirkit.features.messaging.credits import add_sms_credits
from kirkit.models.business import Business
from kirkit.models.purchase import Purchase

UNIT_NAMES = {PackageKind.PLAN: "month plan", PackageKind.STORAGE: "GB storage", PackageKind.SMS: "SMS credits"}


def describe_purchase(purchase: Purchase, business: Business) -> str:
    # The name is quoted by repr, which also escapes terminal control characters.
    return (
        f"{purchase.reference}  {purchase.created_at:%Y-%m-%d}  {purchase.price:>10} {business.currency}"
        f"  {purchase.quantity} {UNIT_NAMES[purchase.kind]}  {business.name!r}"
    )


async def list_pending_purchases(database: Database) -> list[str]:
    statement = select(Purchase, Business).join(Business).where(Purchase.status == PurchaseStatus.PENDING)
    async with database.open_snapshot() as session:
        return [describe_purchase(*row) for row in await session.execute(statement.order_by(Purchase.created_at))]


def grant_package(session: AsyncSession, business: Business, purchase: Purchase) -> None:
    match purchase.kind:
        case PackageKind.PLAN:
            # The remaining days of the trial or plan are kept.
            business.plan_ends_at = add_months(max(business.expires_at, get_now()), purchase.quantity)
        case PackageKind.STORAGE:
            business.storage_quota_mb += purchase.quantity * MB_PER_GB
        case PackageKind.SMS:
            add_sms_credits(session, business, purchase.quantity)


async def confirm_purchase(database: Database, reference: str) -> str:
    """Grant the package once, and describe it. A cancelled request is accepted too, since its money has arrived."""
    async with database.open_transaction() as session:
        purchase = await session.scalar(select(Purchase).where(Purchase.reference == normalize_code(reference)))
        if purchase is None:
            raise NotFoundError("Purchase", reference)
        business = await lock_business(session, purchase.business_id)
        await session.refresh(purchase)
        if purchase.status is PurchaseStatus.CONFIRMED:
            message = f"Purchase {purchase.reference} was already confirmed on {purchase.confirmed_at:%Y-%m-%d}"
            raise ApplicationError(ErrorCode.ALREADY_EXISTS, message)
        grant_package(session, business, purchase)
        purchase.status, purchase.confirmed_at = PurchaseStatus.CONFIRMED, get_now()
        return describe_purchase(purchase, business)
