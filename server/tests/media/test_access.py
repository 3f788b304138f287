from datetime import timedelta
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from kirkit.core.clock import get_now
from kirkit.features.media import downloads
from kirkit.features.media.downloads import parse_range
from tests.media.samples import build_android_video, build_photo
from tests.support.clients import add_staff_client
from tests.support.media import list_media_ids, post_media, upload_media
from tests.support.mutations import apply_mutations, build_mutation
from tests.support.orders import create_order


@pytest.fixture
async def order(admin_client):
    return await create_order(admin_client)


@pytest.fixture
async def video(admin_client, order):
    return await upload_media(admin_client, order, build_android_video())


async def get_status_codes(client, order, media):
    """Return the statuses of an upload, a listing and a deletion."""
    path = f"/orders/{order['id']}/media"
    responses = [await post_media(client, order), await client.get(path), await client.delete(f"{path}/{media['id']}")]
    return [response.status_code for response in responses]


@pytest.mark.parametrize(
    ("role", "expected"),
    [
        ("callcenter", [200, 200, 204]),
        ("field", [200, 200, 403]),
        ("plant", [200, 200, 403]),
        ("accounting", [403, 200, 403]),
    ],
)
async def test_role_decides_who_uploads_lists_and_deletes(admin_client, role, expected):
    client = await add_staff_client(admin_client, role)
    order = await create_order(admin_client, driverId=client.user_id if role == "field" else None)

    assert await get_status_codes(client, order, await upload_media(admin_client, order)) == expected


async def test_unassigned_driver_has_no_access(field_client, order, video):
    assert await get_status_codes(field_client, order, video) == [404, 404, 403]


async def test_other_business_has_no_access(other_business_client, order, video):
    assert await get_status_codes(other_business_client, order, video) == [404, 404, 404]


async def test_anonymous_client_has_no_access(anonymous_client, order, video):
    assert await get_status_codes(anonymous_client, order, video) == [401, 401, 401]


async def test_previous_driver_still_uploads_but_gets_no_links(admin_client, field_client):
    order = await create_order(admin_client, driverId=field_client.user_id)
    media = await upload_media(admin_client, order)
    await apply_mutations(admin_client, build_mutation("order.update", id=order["id"], driverId=None))

    assert await get_status_codes(field_client, order, media) == [200, 404, 403]


async def test_media_cannot_be_deleted_through_another_order(admin_client, other_business_client, order, video):
    other_order = await create_order(other_business_client)

    await other_business_client.delete(f"/orders/{other_order['id']}/media/{video['id']}")

    assert await list_media_ids(admin_client, order) == [video["id"]]


async def test_links_serve_the_photo_and_its_thumbnail_without_a_token(admin_client, anonymous_client, order):
    media = await upload_media(admin_client, order, build_photo((800, 600)))

    responses = [await anonymous_client.get(media[field]) for field in ("url", "thumbnailUrl")]

    assert [Image.open(BytesIO(response.content)).size for response in responses] == [(800, 600), (400, 300)]
    assert responses[0].headers["Cache-Control"].startswith("private, max-age=")


async def test_video_is_served_uncompressed_with_its_length(anonymous_client, video):
    response = await anonymous_client.get(video["url"], headers={"Accept-Encoding": "gzip"})

    assert "Content-Encoding" not in response.headers
    assert (response.headers["Content-Type"], response.headers["Accept-Ranges"]) == ("video/mp4", "bytes")
    assert int(response.headers["Content-Length"]) == len(response.content) == video["sizeMb"] * 1024**2


async def test_range_request_gets_its_bytes(anonymous_client, video):
    response = await anonymous_client.get(video["url"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Range"] == f"bytes 4-7/{video['sizeMb'] * 1024**2:.0f}"


async def test_range_beyond_the_file_is_not_satisfiable(anonymous_client, video):
    response = await anonymous_client.get(video["url"], headers={"Range": "bytes=9999999-"})

    assert response.status_code == 416


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("bytes=0-1", range(2)),
        ("bytes=90-", range(90, 100)),
        ("bytes=90-500", range(90, 100)),
        ("bytes=-10", range(90, 100)),
        ("bytes=-500", range(100)),
        ("bytes=-0", range(0)),
        ("bytes=0-1,5-6", None),
        ("bytes=-", None),
        ("", None),
    ],
)
def test_range_header_is_parsed(header, expected):
    assert parse_range(header, 100) == expected


@given(st.from_regex(r"bytes=[0-9]{0,4}-[0-9]{0,4}", fullmatch=True), st.integers(1, 2000))
def test_parsed_range_stays_inside_the_file(header, size_bytes):
    assert all(0 <= offset < size_bytes for offset in parse_range(header, size_bytes) or [])


@pytest.mark.parametrize(("minutes", "expected"), [(59, 200), (121, 403)])
async def test_link_lasts_between_one_and_two_hours(anonymous_client, video, monkeypatch, minutes, expected):
    monkeypatch.setattr(downloads, "get_now", lambda: get_now() + timedelta(minutes=minutes))

    assert (await anonymous_client.get(video["url"])).status_code == expected


@pytest.mark.parametrize(
    ("original", "replacement"), [("expires=", "expires=1"), ("signature=", "signature=ş"), ("/thumbnail", "/file")]
)
async def test_altered_link_is_refused(anonymous_client, video, original, replacement):
    response = await anonymous_client.get(video["thumbnailUrl"].replace(original, replacement))

    assert response.status_code == 403


async def test_signature_of_one_file_does_not_open_another(admin_client, anonymous_client, order, video):
    photo = await upload_media(admin_client, order)

    response = await anonymous_client.get(photo["url"].replace(photo["id"], video["id"]))

    assert response.status_code == 403


async def test_link_of_deleted_media_stops_working(admin_client, anonymous_client, order, video):
    await admin_client.delete(f"/orders/{order['id']}/media/{video['id']}")

    assert (await anonymous_client.get(video["url"])).status_code == 404
