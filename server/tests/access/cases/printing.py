from base64 import b64encode

from tests.access.table import Request, Scope, access_case
from tests.media.samples import build_photo


def build_logo_upload():
    return {"image": b64encode(build_photo()).decode()}


@access_case("PUT /templates/{template_type}", Scope.CALLER, "admin")
async def save_template(setup):
    return Request({"template_type": "label"}, json={"paperMm": 80, "fields": ["logo"], "footerText": ""})


@access_case("PUT /business/logo", Scope.CALLER, "admin")
async def upload_logo(setup):
    return Request(json=build_logo_upload())


@access_case("DELETE /business/logo", Scope.CALLER, "admin")
async def remove_logo(setup):
    await setup.admin.put("/business/logo", json=build_logo_upload())
    return Request()


@access_case("GET /public/logos/{logo_id}", Scope.PUBLIC)
async def get_logo_image(setup):
    await setup.admin.put("/business/logo", json=build_logo_upload())
    return Request({"logo_id": (await setup.admin.get_json("/business"))["logoUrl"].split("/")[-1]})
