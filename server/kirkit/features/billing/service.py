"""What an administrator can do. All of it works after the trial or plan has ended."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.packages import Package
from kirkit.core.settings import Settings
from kirkit.domain.codes import generate_code, normalize_code
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.domain.purchases import PurchaseStatus
from kirkit.features.billing import schemas
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext
from kirkit.models.purchase import Purchase


def get_bank_account(settings: Settings) -> schemas.BankAccount | None:
    if settings.bank_account_holder is None or settings.bank_iban is None:
        return None
    return schemas.BankAccount(holder=settings.bank_account_holder, iban=settings.bank_iban)


def list_packages(settings: Settings) -> list[Package]:
    return settings.packages if get_bank_account(settings) else []


async def get_billing(session: AsyncSession, settings: Settings, actor: Actor) -> schemas.Billing:
    require_permission(actor, Permission.MANAGE_BUSINESS)
    purchases = await session.scalars(
        select(Purchase)
        .where(Purchase.business_id == actor.business_id, Purchase.status != PurchaseStatus.CANCELLED)
        .order_by(Purchase.created_at.desc())
    )
    return schemas.Billing(
        bank_account=get_bank_account(settings),
        packages=list_packages(settings),
        purchases=[schemas.Purchase.model_validate(purchase) for purchase in purchases],
    )


def get_package(settings: Settings, payload: schemas.PurchaseCreate) -> Package:
    for package in list_packages(settings):
        if (package.kind, package.quantity) == (payload.kind, payload.quantity):
            return package
    message = f"No package with kind={payload.kind} and quantity={payload.quantity} is on sale"
    raise ApplicationError(ErrorCode.PACKAGE_UNAVAILABLE, message)


async def create_purchase(context: WriteContext, payload: schemas.PurchaseCreate) -> Purchase:
    """Return the package's pending request if there is one, so that one transfer has one reference."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    if await context.session.get(Purchase, payload.id) is not None:
        return await get_record(context.session, context.actor, Purchase, payload.id)
    fields = {"business_id": context.business.id, **get_package(context.runtime.settings, payload).model_dump()}
    purchase = await context.session.scalar(select(Purchase).filter_by(**fields, status=PurchaseStatus.PENDING))
    if purchase is None:
        purchase = Purchase(**fields, id=payload.id, reference=normalize_code(generate_code()))
        context.session.add(purchase)
        await context.session.flush()
    return purchase


async def cancel_purchase(context: WriteContext, purchase_id: UUID) -> Purchase:
    """A confirmed purchase is returned unchanged."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    purchase = await get_record(context.session, context.actor, Purchase, purchase_id)
    if purchase.status is PurchaseStatus.PENDING:
        purchase.status = PurchaseStatus.CANCELLED
    return purchase
