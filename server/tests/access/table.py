"""The access table's vocabulary. Each file in cases/ declares who may use the operations of one feature."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto

from tests.support.clients import UserClient
from tests.support.orders import create_customer, create_order

# The rows of the specification's table are written out in the cases, never read from the server's own table.
ALL_ROLES = "admin callcenter field plant accounting"
CUSTOMER_NAME = "Gizli Müşteri"
CUSTOMER_PHONE = "+905329990001"


class Scope(Enum):
    # No sign-in is needed: every caller succeeds.
    PUBLIC = auto()
    # The request names no record, so another business succeeds on its own data.
    CALLER = auto()
    # The request names a record of the business, which another business does not find.
    BUSINESS = auto()
    # The request names a record of one driver, which another driver does not find either.
    ASSIGNED = auto()


@dataclass(frozen=True)
class Case:
    # "GET /orders/{order_id}" or "order.create".
    operation: str
    roles: str
    scope: Scope
    # From a caller's name to its outcome, where that does not follow from `roles` and `scope`.
    overrides: dict[str, str]
    # Creates the records, and returns a `Request` or a mutation. Called again for each caller.
    prepare: Callable

    def get_expected_outcome(self, caller_name):
        """Return "allowed" or an error code."""
        if caller_name in self.overrides:
            return self.overrides[caller_name]
        if self.scope is Scope.PUBLIC:
            return "allowed"
        if caller_name == "anonymous":
            return "not_authenticated"
        if caller_name == "other_business":
            return "allowed" if self.scope is Scope.CALLER else "not_found"
        if caller_name.removeprefix("other_") not in self.roles.split():
            return "not_allowed"
        return "not_found" if caller_name == "other_field" and self.scope is Scope.ASSIGNED else "allowed"


@dataclass(frozen=True)
class Request:
    """`path` fills the operation's placeholders. The other fields are passed to httpx."""

    path: dict = field(default_factory=dict)
    params: dict | None = None
    json: object = None
    data: dict | None = None
    files: dict | None = None


@dataclass(frozen=True)
class Setup:
    admin: UserClient
    # The caller named "field", to whom `create_order` assigns its orders.
    driver: UserClient
    # Who is about to send the request. For the anonymous caller this is `admin`.
    caller: UserClient

    async def create_order(self, **fields):
        customer = await create_customer(self.admin, name=CUSTOMER_NAME, phone=CUSTOMER_PHONE)
        return await create_order(self.admin, customer, **{"driverId": self.driver.user_id} | fields)


CASES = []


def access_case(operation, scope, roles=ALL_ROLES, **overrides):
    def register_case(prepare):
        CASES.append(Case(operation, roles, scope, overrides, prepare))
        return prepare

    return register_case
