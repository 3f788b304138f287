from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from kirkit.core.errors import NotAllowedError


class Role(StrEnum):
    ADMIN = "admin"
    CALLCENTER = "callcenter"
    FIELD = "field"
    PLANT = "plant"
    ACCOUNTING = "accounting"


class Permission(StrEnum):
    SEE_ALL_ORDERS = "seeAllOrders"
    EDIT_CUSTOMERS = "editCustomers"
    EDIT_ORDERS = "editOrders"
    EDIT_ITEMS = "editItems"
    ADVANCE_STAGE = "advanceStage"
    ADD_MEDIA = "addMedia"
    CANCEL_ORDER = "cancelOrder"
    ASSIGN_DRIVER = "assignDriver"
    PLAN_ROUTES = "planRoutes"
    REMOVE_ITEM = "removeItem"
    DELETE_MEDIA = "deleteMedia"
    SET_PRICE = "setPrice"
    RECORD_PAYMENT = "recordPayment"
    GIVE_DISCOUNT = "giveDiscount"
    GIVE_UNLIMITED_DISCOUNT = "giveUnlimitedDiscount"
    SEND_SMS = "sendSms"
    RECORD_EXPENSE = "recordExpense"
    MANAGE_ACCOUNTS = "manageAccounts"
    PRINT = "print"
    MOVE_STAGE_BACK = "moveStageBack"
    MANAGE_BUSINESS = "manageBusiness"


ROLES_BY_PERMISSION: dict[Permission, set[Role]] = {
    Permission.SEE_ALL_ORDERS: {Role.ADMIN, Role.CALLCENTER, Role.PLANT, Role.ACCOUNTING},
    Permission.EDIT_CUSTOMERS: {Role.ADMIN, Role.CALLCENTER, Role.FIELD},
    Permission.EDIT_ORDERS: {Role.ADMIN, Role.CALLCENTER, Role.FIELD},
    Permission.EDIT_ITEMS: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.PLANT},
    Permission.ADVANCE_STAGE: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.PLANT},
    Permission.ADD_MEDIA: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.PLANT},
    Permission.CANCEL_ORDER: {Role.ADMIN, Role.CALLCENTER},
    Permission.ASSIGN_DRIVER: {Role.ADMIN, Role.CALLCENTER},
    Permission.PLAN_ROUTES: {Role.ADMIN, Role.CALLCENTER},
    Permission.REMOVE_ITEM: {Role.ADMIN, Role.CALLCENTER},
    Permission.DELETE_MEDIA: {Role.ADMIN, Role.CALLCENTER},
    Permission.SET_PRICE: {Role.ADMIN, Role.CALLCENTER},
    Permission.RECORD_PAYMENT: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.ACCOUNTING},
    Permission.GIVE_DISCOUNT: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.ACCOUNTING},
    Permission.GIVE_UNLIMITED_DISCOUNT: {Role.ADMIN, Role.ACCOUNTING},
    Permission.SEND_SMS: {Role.ADMIN, Role.CALLCENTER, Role.ACCOUNTING},
    Permission.RECORD_EXPENSE: {Role.ADMIN, Role.CALLCENTER, Role.FIELD, Role.ACCOUNTING},
    Permission.MANAGE_ACCOUNTS: {Role.ADMIN, Role.ACCOUNTING},
    Permission.PRINT: set(Role),
    Permission.MOVE_STAGE_BACK: {Role.ADMIN},
    Permission.MANAGE_BUSINESS: {Role.ADMIN},
}


@dataclass(frozen=True)
class Actor:
    """The authenticated user of a request."""

    user_id: UUID
    business_id: UUID
    role: Role


def has_permission(actor: Actor, permission: Permission) -> bool:
    return actor.role in ROLES_BY_PERMISSION[permission]


def require_permission(actor: Actor, permission: Permission) -> None:
    if not has_permission(actor, permission):
        raise NotAllowedError(f"role {actor.role} lacks the permission {permission}")
