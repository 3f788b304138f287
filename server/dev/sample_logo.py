"""A drawn logo for the sample business."""

from io import BytesIO

from PIL import Image, ImageDraw

from dev.sample_business import SampleBusiness
from kirkit.features.common.writes import open_write
from kirkit.features.printing.logo_images import convert_logo
from kirkit.features.printing.service import save_logo

LOGO_COLOR = "#8E1B1B"


def draw_logo() -> bytes:
    """Return a PNG of a fringed rug."""
    logo = Image.new("RGB", (400, 240), "white")
    drawing = ImageDraw.Draw(logo)
    for y in range(30, 220, 20):
        drawing.line((10, y, 390, y), LOGO_COLOR, width=8)
    drawing.rounded_rectangle((40, 10, 360, 230), 12, "white", LOGO_COLOR, width=16)
    for radius, color in [(72, LOGO_COLOR), (48, "white"), (24, LOGO_COLOR)]:
        half_width = 1.6 * radius
        drawing.polygon(
            [(200 - half_width, 120), (200, 120 - radius), (200 + half_width, 120), (200, 120 + radius)], color
        )
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


async def load_sample_logo(sample: SampleBusiness) -> None:
    async with open_write(sample.runtime, sample.actors["admin"]) as context:
        await save_logo(context, convert_logo(draw_logo()))
