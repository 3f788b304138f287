from datetime import timedelta
from uuid import UUID

from kirkit.core.clock import get_now
from kirkit.features.messaging.notifications import delete_old_notifications
from kirkit.models.notification import Notification
from kirkit.models.user import User
from tests.support.clients import update_business_row, update_row
from tests.support.mutations import apply_mutations, build_mutation, pull_changes
from tests.support.orders import build_stage_mutation, create_order


async def list_notifications(client):
    return sorted((await pull_changes(client))["notifications"], key=lambda notification: notification["at"])


async def list_titles(client):
    return [notification["title"]["en"] for notification in await list_notifications(client)]


async def assign_driver(client, order, driver_id):
    await apply_mutations(client, build_mutation("order.update", id=order["id"], driverId=driver_id))


async def test_driver_is_notified_of_the_assignment_and_each_move(admin_client, field_client):
    await create_order(admin_client, stage="distribution", driverId=field_client.user_id)

    assert await list_titles(field_client) == [
        "Order #1 is assigned to you",
        "Order #1 is in washing",
        "Order #1 is in distribution",
    ]


async def test_move_is_pushed_to_the_driver_and_administrators_only(admin_client, field_client, plant_client, adapters):
    order = await create_order(admin_client, driverId=field_client.user_id)

    await apply_mutations(plant_client, build_stage_mutation(order, "pickup", "washing"))

    push = adapters.push_service.messages[-1]
    assert set(push.user_ids) == {admin_client.actor.user_id, field_client.actor.user_id}
    assert (push.title, push.body) == ("Order #1 is in washing", "By Hasan Aydın")


async def test_administrator_gets_a_new_order_unread_in_both_languages(admin_client, callcenter_client):
    await create_order(callcenter_client)

    [notification] = await list_notifications(admin_client)
    assert (notification["title"], notification["isRead"]) == ({"en": "New order #1", "tr": "Yeni sipariş #1"}, False)


async def test_own_change_is_listed_as_read(admin_client):
    await create_order(admin_client)

    assert [notification["isRead"] for notification in await list_notifications(admin_client)] == [True]


async def test_saving_the_same_driver_again_notifies_once(admin_client, field_client):
    order = await create_order(admin_client)

    await assign_driver(admin_client, order, field_client.user_id)
    await assign_driver(admin_client, order, field_client.user_id)

    assert await list_titles(field_client) == ["Order #1 is assigned to you"]


async def test_previous_driver_no_longer_pulls_the_orders_notifications(admin_client, field_client):
    order = await create_order(admin_client, driverId=field_client.user_id)

    await assign_driver(admin_client, order, None)

    assert await list_titles(field_client) == []


async def test_deactivated_driver_is_not_notified(admin_client, field_client, adapters):
    order = await create_order(admin_client, driverId=field_client.user_id)
    await update_row(admin_client, User, field_client.actor.user_id, active=False)

    await apply_mutations(admin_client, build_stage_mutation(order, "pickup", "washing"))

    assert adapters.push_service.messages[-1].user_ids == [admin_client.actor.user_id]


async def test_failed_push_does_not_undo_the_change(admin_client, adapters):
    adapters.push_service.is_failing = True

    order = await create_order(admin_client, stage="washing")

    assert (order["stage"], len(order["stageEvents"]), len(order["smsLogs"])) == ("washing", 1, 1)
    assert await list_titles(admin_client) == []


async def test_reading_leaves_later_notifications_unread(admin_client, callcenter_client):
    await create_order(callcenter_client, stage="washing")
    first, _ = await list_notifications(admin_client)

    await admin_client.post("/notifications/read", json={"through": first["at"]})

    assert [notification["isRead"] for notification in await list_notifications(admin_client)] == [True, False]


async def test_reading_changes_no_other_users_inbox(admin_client, field_client):
    await create_order(admin_client, driverId=field_client.user_id)

    await admin_client.post("/notifications/read", json={"through": get_now().isoformat()})

    assert [notification["isRead"] for notification in await list_notifications(field_client)] == [False]


async def test_reading_works_after_the_trial(admin_client):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=30))

    assert (await admin_client.post("/notifications/read", json={"through": get_now().isoformat()})).status_code == 204


async def test_notifications_older_than_14_days_are_deleted(admin_client):
    await create_order(admin_client, stage="washing")
    first, _ = await list_notifications(admin_client)
    await update_row(admin_client, Notification, UUID(first["id"]), at=get_now() - timedelta(days=15))

    await delete_old_notifications(admin_client.runtime)

    assert await list_titles(admin_client) == ["Order #1 is in washing"]
