from urllib.parse import parse_qsl, urlsplit

from tests.access.table import Request, Scope, access_case
from tests.media.samples import build_photo
from tests.support.media import upload_media


@access_case("POST /orders/{order_id}/media", Scope.ASSIGNED, "admin callcenter field plant")
async def add_media(setup):
    files = {"file": ("photo.jpg", build_photo(), "image/jpeg")}
    return Request({"order_id": (await setup.create_order())["id"]}, data={"phase": "before"}, files=files)


@access_case("GET /orders/{order_id}/media", Scope.ASSIGNED)
async def list_order_media(setup):
    return Request({"order_id": (await setup.create_order())["id"]})


@access_case("DELETE /orders/{order_id}/media/{media_id}", Scope.ASSIGNED, "admin callcenter")
async def delete_media(setup):
    order = await setup.create_order()
    return Request({"order_id": order["id"], "media_id": (await upload_media(setup.admin, order))["id"]})


@access_case("GET /media/{media_id}/{variant}", Scope.PUBLIC)
async def download_media_by_signed_link(setup):
    media = await upload_media(setup.admin, await setup.create_order())
    link = urlsplit(media["url"])
    return Request({"media_id": media["id"], "variant": link.path.split("/")[-1]}, params=dict(parse_qsl(link.query)))
