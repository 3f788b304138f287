from datetime import datetime
from uuid import UUID

from kirkit.core.packages import Package, PackageKind
from kirkit.core.schemas import Money, Schema
from kirkit.domain.purchases import PurchaseStatus


class BankAccount(Schema):
    holder: str
    iban: str


class PurchaseCreate(Schema):
    id: UUID
    kind: PackageKind
    quantity: int


class Purchase(PurchaseCreate):
    price: Money
    reference: str
    status: PurchaseStatus
    created_at: datetime
    confirmed_at: datetime | None


class Billing(Schema):
    # Null, with no packages, until the operator has set the bank account.
    bank_account: BankAccount | None
    packages: list[Package]
    # Pending and confirmed, newest first.
    purchases: list[Purchase]
