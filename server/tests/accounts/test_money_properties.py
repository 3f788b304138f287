"""Random work, compared with sums that the test keeps itself, in integer kuruş and without the server's code."""

from collections import Counter
from dataclasses import dataclass, field
from random import Random

import pytest

from tests.support.accounts import (
    ALL_DATES,
    build_expense_mutation,
    get_cash,
    get_report,
    hand_over,
    list_all_pages,
    post_operation,
    reverse_payment,
)
from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code
from tests.support.orders import (
    build_discount_mutation,
    build_item,
    build_order_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    get_customer,
    get_order,
)

STEP_COUNT = 70


def format_kurus(kurus):
    return f"{'-' if kurus < 0 else ''}{abs(kurus) // 100}.{abs(kurus) % 100:02}"


@dataclass
class ExpectedOrder:
    id: str
    customer_id: str
    item_id: str
    unit_price: int
    area_cm2: int
    discount: int = 0
    paid: int = 0
    is_cancelled: bool = False

    @property
    def total(self):
        return max((self.area_cm2 * self.unit_price + 5_000) // 10_000 - self.discount, 0)

    @property
    def due(self):
        return 0 if self.is_cancelled else self.total - self.paid


@dataclass
class Simulation:
    random: Random
    admin: object
    driver: object
    customers: list
    orders: list = field(default_factory=list)
    # Each holds the payload, the order, the account and the kuruş that can still be reversed.
    payments: list = field(default_factory=list)
    rejected_payments: list = field(default_factory=list)
    # Kuruş by "office", "driver" or "bank".
    accounts: Counter = field(default_factory=Counter)
    expenses: int = 0

    def choose_payer(self):
        client, method = self.random.choice([self.admin, self.driver]), self.random.choice(["cash", "cash", "card"])
        return client, method, "bank" if method == "card" else "driver" if client is self.driver else "office"

    async def create_order(self):
        width, length, price = (
            self.random.randint(10, 400),
            self.random.randint(10, 400),
            self.random.randint(1, 20_000),
        )
        item = build_item(widthCm=width, lengthCm=length, unitPrice=format_kurus(price))
        customer = self.random.choice(self.customers)
        mutation = build_order_mutation(customer, items=[item], driverId=self.driver.user_id)
        await apply_mutations(self.admin, mutation)
        self.orders.append(ExpectedOrder(mutation["payload"]["id"], customer["id"], item["id"], price, width * length))

    async def edit_item(self):
        order, price = self.random.choice(self.orders), self.random.randint(0, 20_000)
        if not order.is_cancelled:
            order.unit_price = price
            changes = {"id": order.item_id, "orderId": order.id, "unitPrice": format_kurus(price)}
            await apply_mutations(self.admin, build_mutation("item.update", **changes))

    async def collect_payment(self):
        order = self.random.choice(self.orders)
        client, method, account = self.choose_payer()
        kurus = self.random.randint(1, max(order.due, 100) * 5 // 4)
        mutation = build_payment_mutation({"id": order.id}, format_kurus(kurus), method=method)
        is_applied = await get_rejection_code(client, mutation) is None
        assert is_applied == (kurus <= order.due)
        self.accounts[account] += kurus
        order.paid += kurus if is_applied else 0
        (self.payments if is_applied else self.rejected_payments).append((mutation["payload"], order, account, kurus))

    async def give_discount(self):
        order = self.random.choice(self.orders)
        if order.due > 0:
            kurus = self.random.randint(1, order.due)
            order.discount += kurus
            await apply_mutations(self.admin, build_discount_mutation({"id": order.id}, format_kurus(kurus)))

    async def reverse_payment(self):
        if not self.payments:
            return
        payload, order, account, remaining = self.payments.pop(self.random.randrange(len(self.payments)))
        kurus, kind = self.random.randint(1, remaining), self.random.choice(["reversal", "refund"])
        assert await reverse_payment(self.admin, payload, format_kurus(kurus), kind=kind) is None
        order.paid -= kurus
        self.accounts["office" if (kind, account) == ("refund", "driver") else account] -= kurus
        if kurus < remaining:
            self.payments.append((payload, order, account, remaining - kurus))

    async def resolve_rejected_payment(self):
        if not self.rejected_payments:
            return
        payload, _, account, kurus = self.rejected_payments.pop()
        order = next((order for order in self.orders if order.due >= kurus), None)
        body = {"resolution": "applied", "orderId": order.id} if order else {"resolution": "voided"}
        assert await post_operation(self.admin, f"/rejected-payments/{payload['id']}/resolution", **body) is None
        if order:
            order.paid += kurus
        else:
            self.accounts[account] -= kurus

    async def cancel_order(self):
        order = self.random.choice(self.orders)
        order.is_cancelled = True
        await apply_mutations(self.admin, build_stage_mutation({"id": order.id}, "pickup", "cancelled"))

    async def record_expense(self):
        client, method, account = self.choose_payer()
        kurus = self.random.randint(1, 30_000)
        await apply_mutations(client, build_expense_mutation(format_kurus(kurus), method=method))
        self.accounts[account] -= kurus
        self.expenses += kurus

    async def hand_over_cash(self):
        held, writes_off = self.accounts["driver"], self.random.random() < 0.5
        counted = max(held + self.random.randint(-500, 500), 0)
        amounts = format_kurus(held), format_kurus(counted)
        assert await hand_over(self.admin, self.driver, *amounts, writesOffDifference=writes_off) is None
        self.accounts["driver"] = 0 if writes_off else held - counted
        self.accounts["office"] += counted

    async def run_steps(self):
        weights = {
            self.create_order: 3,
            self.edit_item: 2,
            self.collect_payment: 7,
            self.give_discount: 2,
            self.reverse_payment: 2,
            self.resolve_rejected_payment: 1,
            self.cancel_order: 1,
            self.record_expense: 2,
            self.hand_over_cash: 1,
        }
        for run_step in [self.create_order, *self.random.choices([*weights], [*weights.values()], k=STEP_COUNT)]:
            await run_step()

    def sum_customer_balances(self):
        return {
            customer["id"]: sum(order.due for order in self.orders if order.customer_id == customer["id"])
            for customer in self.customers
        }


async def check_balances(simulation):
    admin, balances = simulation.admin, simulation.sum_customer_balances()
    for order in simulation.orders:
        assert (await get_order(admin, order.id))["balance"] == format_kurus(order.total - order.paid)
    for customer_id, kurus in balances.items():
        assert (await get_customer(admin, customer_id))["balance"] == format_kurus(kurus)
    accounts = await list_all_pages(admin, "/reports/open-accounts")
    assert {account["customerId"]: account["balance"] for account in accounts} == {
        customer_id: format_kurus(kurus) for customer_id, kurus in balances.items() if kurus > 0
    }


async def check_ledger(simulation):
    cash = await get_cash(simulation.admin)
    assert cash["office"] == format_kurus(simulation.accounts["office"])
    assert cash.get(simulation.driver.user_id, "0.00") == format_kurus(simulation.accounts["driver"])
    running_kurus = 0
    for row in reversed(await list_all_pages(simulation.admin, "/ledger", **ALL_DATES, limit=20)):
        running_kurus += int(row["amount"].replace(".", ""))
        assert row["balance"] == format_kurus(running_kurus)
    assert running_kurus == sum(simulation.accounts.values())


async def check_report(simulation):
    report = await get_report(simulation.admin)
    billed_orders = [order for order in simulation.orders if not order.is_cancelled]
    expected_kurus = {
        "collectedAmount": sum(order.paid for order in simulation.orders),
        "billedAmount": sum(order.total for order in billed_orders),
        "discountAmount": sum(order.discount for order in billed_orders),
        "outstandingAmount": sum(max(kurus, 0) for kurus in simulation.sum_customer_balances().values()),
        "expenseAmount": simulation.expenses,
    }
    assert {name: report[name] for name in expected_kurus} == {
        name: format_kurus(kurus) for name, kurus in expected_kurus.items()
    }
    for split in ["buckets", "methods", "modules"]:
        split_kurus = sum(int(part["collectedAmount"].replace(".", "")) for part in report[split])
        assert split_kurus == expected_kurus["collectedAmount"]


@pytest.mark.parametrize("seed", range(5))
async def test_balances_ledger_and_report_agree_with_an_independent_sum(admin_client, field_client, seed):
    customers = [await create_customer(admin_client) for _ in range(3)]
    simulation = Simulation(Random(seed), admin_client, field_client, customers)

    await simulation.run_steps()

    await check_balances(simulation)
    await check_ledger(simulation)
    await check_report(simulation)
