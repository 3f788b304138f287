"""Drawn photos of the sample business's carpets: stained before washing, and clean after it."""

import random
from io import BytesIO

from fastapi import UploadFile
from PIL import Image, ImageChops, ImageDraw, ImageFilter
from sqlalchemy import select

from dev.sample_business import SAMPLE_BUSINESS_ID, SampleBusiness
from kirkit.domain.media import MediaPhase
from kirkit.domain.pricing import OrderModule
from kirkit.domain.stages import OrderStage
from kirkit.features.media.schemas import MediaUpload
from kirkit.features.media.uploads import upload_media
from kirkit.models.order import Order, OrderItem

ITEM_COUNT = 4
PALETTES = [("#8E1B1B", "#1F2F54"), ("#1F3F6E", "#A3471F"), ("#2F5D46", "#7A1F2B")]
IVORY = "#EADFC4"


def draw_carpet_photo(seed: int, is_stained: bool) -> bytes:
    """Return a JPEG of 1200 x 1600 pixels."""
    field_color, border_color = PALETTES[seed % len(PALETTES)]
    photo = Image.new("RGB", (1200, 1600), "#C9B08E")
    drawing = ImageDraw.Draw(photo)
    for inset, color in [(70, border_color), (110, IVORY), (125, border_color), (205, IVORY), (220, field_color)]:
        drawing.rectangle((inset, inset, 1200 - inset, 1600 - inset), color)
    diamonds = [(x, y, 28, IVORY) for x in (165, 1035) for y in range(170, 1480, 90)]
    diamonds += [(x, y, 28, IVORY) for y in (165, 1435) for x in range(252, 1000, 87)]
    diamonds += [(x, y, 60, IVORY) for x in (330, 870) for y in (350, 1250)]
    diamonds += [(600, 800, 320 - 55 * ring, [IVORY, border_color, field_color][ring % 3]) for ring in range(6)]
    for x, y, radius, color in diamonds:
        drawing.polygon([(x - radius, y), (x, y - 1.4 * radius), (x + radius, y), (x, y + 1.4 * radius)], color)

    stain_layer = Image.new("RGB", photo.size, "#C4B8A4" if is_stained else "white")
    generator = random.Random(seed)
    for _ in range(5 if is_stained else 0):
        center = (generator.randint(300, 900), generator.randint(400, 1200))
        ImageDraw.Draw(stain_layer).circle(center, generator.randint(50, 130), "#5E4424")
    noise_layer = Image.effect_noise(photo.size, 12).point(lambda value: min(255, value + 112)).convert("RGB")
    output = BytesIO()
    ImageChops.multiply(photo, ImageChops.multiply(stain_layer.filter(ImageFilter.BoxBlur(14)), noise_layer)).save(
        output, "JPEG"
    )
    return output.getvalue()


async def load_sample_media(sample: SampleBusiness) -> None:
    statement = (
        select(OrderItem)
        .join(Order, Order.id == OrderItem.order_id)
        .where(Order.business_id == SAMPLE_BUSINESS_ID, Order.module == OrderModule.CARPET)
        .where(Order.stage == OrderStage.DISTRIBUTION)
        .order_by(Order.number.desc(), OrderItem.index)
    )
    async with sample.runtime.database.open_snapshot() as session:
        items = (await session.scalars(statement.limit(ITEM_COUNT))).all()
    for seed, item in enumerate(items):
        for phase in MediaPhase:
            file = UploadFile(BytesIO(draw_carpet_photo(seed, is_stained=phase == MediaPhase.BEFORE)))
            upload = MediaUpload(file=file, phase=phase, item_id=item.id)
            await upload_media(sample.runtime, sample.actors["plant"], item.order_id, upload)
