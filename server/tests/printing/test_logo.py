from base64 import b64decode, b64encode
from datetime import UTC, datetime
from io import BytesIO

import pytest
from PIL import Image

from tests.media.samples import encode_image
from tests.support.clients import update_business_row
from tests.support.mutations import pull_changes
from tests.support.orders import create_order


def build_logo(foreground="black", background="white"):
    """An 8 x 2 mark inside a margin: one full row above a row with its first dot only."""
    image = Image.new("RGBA", (40, 20), background)
    image.paste(foreground, (10, 5, 18, 6))
    image.paste(foreground, (10, 6, 11, 7))
    return image


async def upload_logo(client, content=None):
    content = encode_image(build_logo()) if content is None else content
    return await client.put("/business/logo", json={"image": b64encode(content).decode()})


async def get_logo_url(client):
    return (await client.get_json("/business"))["logoUrl"]


@pytest.mark.parametrize(
    ("foreground", "background"), [("black", "white"), ("black", "#00000000"), ("yellow", "white"), ("white", "navy")]
)
async def test_mark_becomes_black_dots_without_its_margin(admin_client, foreground, background):
    bitmap = (await upload_logo(admin_client, encode_image(build_logo(foreground, background)))).json()["bitmap"]

    assert (bitmap["width"], bitmap["height"], b64decode(bitmap["data"])) == (8, 2, b"\xff\x80")


@pytest.mark.parametrize(("mark_size", "expected_size"), [((300, 300), (96, 96)), ((384, 48), (256, 32))])
async def test_large_logo_is_scaled_to_fit_a_label(admin_client, mark_size, expected_size):
    image = Image.new("RGB", (400, 400), "white")
    image.paste(Image.new("RGB", mark_size, "black"), (8, 8))

    bitmap = (await upload_logo(admin_client, encode_image(image))).json()["bitmap"]

    assert (bitmap["width"], bitmap["height"]) == expected_size


async def test_field_device_pulls_the_bitmap(admin_client, field_client):
    await upload_logo(admin_client)

    [logo] = (await pull_changes(field_client))["logos"]
    assert logo["bitmap"] == {"width": 8, "height": 2, "data": "/4A="}


async def test_another_business_does_not_receive_the_logo(admin_client, other_business_client):
    await upload_logo(admin_client)

    assert (await pull_changes(other_business_client))["logos"] == []


async def test_tracking_page_shows_the_logo(admin_client, anonymous_client):
    order = await create_order(admin_client)
    await upload_logo(admin_client)

    page = await anonymous_client.get(f"/public/track/{order['trackingToken']}")

    assert f'src="{await get_logo_url(admin_client)}"' in page.text


async def test_public_image_is_a_png_without_metadata(admin_client, anonymous_client):
    await upload_logo(admin_client, encode_image(build_logo().convert("RGB"), "JPEG", comment="Private note"))

    response = await anonymous_client.get(await get_logo_url(admin_client))

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size, image.info) == ("PNG", (40, 20), {})


async def test_new_logo_has_a_new_url(admin_client):
    await upload_logo(admin_client)
    first_url = await get_logo_url(admin_client)

    await upload_logo(admin_client, encode_image(build_logo("red")))

    assert await get_logo_url(admin_client) != first_url


async def test_removal_reaches_devices_and_ends_the_public_url(admin_client, anonymous_client):
    await upload_logo(admin_client)
    logo_url, cursor = await get_logo_url(admin_client), (await pull_changes(admin_client))["cursor"]

    await admin_client.delete("/business/logo")

    changes = await pull_changes(admin_client, cursor)
    assert (changes["business"]["logoUrl"], [logo["bitmap"] for logo in changes["logos"]]) == (None, [None])
    assert (await anonymous_client.get(logo_url)).status_code == 404


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "intact PNG, JPEG or WebP", id="empty"),
        pytest.param(b"<svg></svg>", "intact PNG, JPEG or WebP", id="svg"),
        pytest.param(encode_image(build_logo())[:60], "intact PNG, JPEG or WebP", id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (1, 1), "white")), "blank", id="blank"),
        pytest.param(encode_image(Image.new("1", (3000, 3000))), "3000x3000", id="oversized"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(admin_client, content, expected_message):
    response = await upload_logo(admin_client, content)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_only_an_administrator_changes_the_logo(callcenter_client):
    assert (await upload_logo(callcenter_client)).status_code == 403
    assert (await callcenter_client.delete("/business/logo")).status_code == 403


async def test_read_only_business_cannot_upload_a_logo(admin_client):
    await update_business_row(admin_client, trial_ends_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert (await upload_logo(admin_client)).json()["code"] == "read_only"
