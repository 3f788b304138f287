from kirkit.core.clock import get_now
from kirkit.domain.sms import SmsStatus
from tests.access.table import Request, Scope, access_case
from tests.support.mutations import build_id

SENDERS = "admin callcenter accounting"


@access_case("GET /sms/settings", Scope.CALLER, SENDERS)
async def get_sms_settings(setup):
    return Request()


@access_case("PATCH /sms/templates/{template_type}", Scope.CALLER, "admin")
async def update_sms_template(setup):
    template = (await setup.admin.get_json("/sms/settings"))["templates"][0]
    return Request({"template_type": template["type"]}, json={"isEnabled": False})


@access_case("GET /sms/credits", Scope.CALLER, SENDERS)
async def list_sms_credits(setup):
    return Request()


@access_case("GET /orders/{order_id}/sms-options", Scope.ASSIGNED, SENDERS)
async def get_sms_options(setup):
    return Request({"order_id": (await setup.create_order())["id"]})


@access_case("POST /orders/{order_id}/sms", Scope.ASSIGNED, SENDERS)
async def send_sms(setup):
    return Request({"order_id": (await setup.create_order())["id"]}, json={"id": build_id(), "body": "Merhaba"})


@access_case("POST /sms/{sms_id}/resend", Scope.ASSIGNED, SENDERS)
async def resend_sms(setup):
    setup.admin.runtime.adapters.sms_sender.result = SmsStatus.FAILED
    order, sms_id = await setup.create_order(), build_id()
    await setup.admin.post(f"/orders/{order['id']}/sms", json={"id": sms_id, "body": "Merhaba"})
    return Request({"sms_id": sms_id})


@access_case("POST /notifications/read", Scope.CALLER)
async def mark_notifications_read(setup):
    await setup.create_order()
    return Request(json={"through": get_now().isoformat()})
