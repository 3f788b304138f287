import asyncio
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from kirkit.core.clock import get_now
from kirkit.models.payment import Discount, Payment
from kirkit.models.rejected_payment import RejectedPayment
from tests.support.clients import update_business_row
from tests.support.mutations import apply_mutations, build_id, get_rejection_code, send_mutations
from tests.support.orders import (
    build_discount_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_order,
    get_customer,
    get_order,
)


@pytest.fixture
async def order(admin_client):
    return await create_order(admin_client, total="300.00")


async def get_balance(client, order):
    return (await get_order(client, order["id"]))["balance"]


async def list_rejected_payments(client):
    statement = select(RejectedPayment.amount, RejectedPayment.error_code)
    async with client.runtime.database.open_snapshot() as session:
        return (await session.execute(statement.where(RejectedPayment.business_id == client.actor.business_id))).all()


async def test_partial_payment_lowers_the_order_and_customer_balance(admin_client, order):
    await apply_mutations(admin_client, build_payment_mutation(order, "100"))

    assert await get_balance(admin_client, order) == "200.00"
    assert (await get_customer(admin_client, order["customerId"]))["balance"] == "200.00"


async def test_overpayment_is_refused(admin_client, order):
    payments = [build_payment_mutation(order, "100.00"), build_payment_mutation(order, "250.00")]

    results = await send_mutations(admin_client, payments)

    assert results[1]["error"] == {
        "code": "amount_exceeds_balance",
        "message": "Amount exceeds balance: amount 250.00, balance 200.00",
    }


async def test_exact_remainder_settles_the_order(admin_client):
    order = await create_order(admin_client, total="368.15")

    await apply_mutations(admin_client, build_payment_mutation(order, "200"), build_payment_mutation(order, "168.15"))

    assert await get_balance(admin_client, order) == "0.00"


async def test_concurrently_replayed_payment_is_recorded_once(admin_client, order):
    mutation = build_payment_mutation(order, "100.00")

    await asyncio.gather(*(apply_mutations(admin_client, mutation) for _ in range(8)))

    assert await get_balance(admin_client, order) == "200.00"


async def test_payment_id_in_a_second_mutation_is_neither_applied_nor_kept(admin_client, order):
    mutation = build_payment_mutation(order, "100.00")
    await apply_mutations(admin_client, mutation)

    assert await get_rejection_code(admin_client, mutation | {"id": build_id()}) == "already_exists"
    assert (await get_balance(admin_client, order), await list_rejected_payments(admin_client)) == ("200.00", [])


async def test_concurrent_payments_never_exceed_the_balance(admin_client, order):
    payments = [build_payment_mutation(order, "70.00") for _ in range(10)]

    codes = await asyncio.gather(*(get_rejection_code(admin_client, payment) for payment in payments))

    assert (codes.count(None), await get_balance(admin_client, order)) == (4, "20.00")


async def test_cancelling_keeps_the_payments(admin_client, order):
    await apply_mutations(
        admin_client, build_payment_mutation(order, "100"), build_stage_mutation(order, "pickup", "cancelled")
    )

    assert (await get_order(admin_client, order["id"]))["paid"] == "100.00"


async def test_rejected_payment_is_kept_once(admin_client):
    mutation = build_payment_mutation(await create_order(admin_client, stage="cancelled"), "100.00")

    await asyncio.gather(*(send_mutations(admin_client, [mutation, mutation | {"id": build_id()}]) for _ in range(3)))

    assert await list_rejected_payments(admin_client) == [(Decimal(100), "order_cancelled")]


async def test_kept_payment_cannot_also_be_applied_by_the_device(admin_client, order):
    payment_id = build_id()
    await send_mutations(admin_client, [build_payment_mutation(order, "999.00", id=payment_id)])

    assert (
        await get_rejection_code(admin_client, build_payment_mutation(order, "9.00", id=payment_id)) == "already_exists"
    )


async def test_payment_after_expiry_is_kept(admin_client, order):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=30))

    await send_mutations(admin_client, [build_payment_mutation(order, "100.00")])

    assert await list_rejected_payments(admin_client) == [(Decimal(100), "read_only")]


async def test_plant_cannot_record_a_payment(plant_client, order):
    assert await get_rejection_code(plant_client, build_payment_mutation(order, "100.00")) == "not_allowed"


@pytest.mark.parametrize("model", [Payment, Discount])
@pytest.mark.parametrize(
    "build_statement", [delete, lambda model: update(model).values(amount=1)], ids=["delete", "update"]
)
async def test_database_refuses_to_change_a_money_row(admin_client, runtime, order, model, build_statement):
    await apply_mutations(admin_client, build_payment_mutation(order, "100"), build_discount_mutation(order, "10"))

    with pytest.raises(IntegrityError, match="append-only"):
        async with runtime.database.open_transaction() as session:
            await session.execute(build_statement(model).where(model.business_id == admin_client.actor.business_id))
