"""Converts an uploaded logo for the tracking page and for thermal printers. A phone cannot read pixels."""

from base64 import b64encode
from dataclasses import dataclass
from functools import reduce
from io import BytesIO

from PIL import Image, ImageChops, ImageStat

from kirkit.core.errors import InvalidDataError
from kirkit.features.printing.schemas import LogoBitmap

MAX_LOGO_PIXELS = 4_000_000
PNG_MAX_SIZE = (400, 400)
# At most 3 KB of raster data, which keeps a 58 mm label under 12 KB.
BITMAP_MAX_SIZE = (256, 96)
MIN_CONTRAST = 32
# A dot is black above this share of the image's highest contrast. Dithering would blur small lettering.
BLACK_THRESHOLD = 0.4


@dataclass(frozen=True)
class LogoImages:
    png: bytes
    bitmap: LogoBitmap


def convert_logo(file_content: bytes) -> LogoImages:
    image = decode_image(file_content)
    png = BytesIO()
    image.save(png, "PNG")
    return LogoImages(png.getvalue(), build_bitmap(image))


def decode_image(file_content: bytes) -> Image.Image:
    """Return the image on white, without its metadata."""
    try:
        source_image = Image.open(BytesIO(file_content), formats=["PNG", "JPEG", "WEBP"])
        # Only the header has been read so far.
        if source_image.width * source_image.height > MAX_LOGO_PIXELS:
            raise InvalidDataError(
                f"image is {source_image.width}x{source_image.height}; the limit is {MAX_LOGO_PIXELS} pixels"
            )
        overlay = source_image.convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidDataError(f"image must be an intact PNG, JPEG or WebP file: {type(error).__name__}") from error
    overlay.thumbnail(PNG_MAX_SIZE)
    image = Image.new("RGB", overlay.size, "white")
    image.paste(overlay, mask=overlay)
    return image


def measure_contrast(image: Image.Image) -> Image.Image:
    """Return each pixel's difference from the border's colour, so that a coloured background prints white."""
    border_mask = Image.new("L", image.size, 255)
    border_mask.paste(0, (1, 1, image.width - 1, image.height - 1))
    background = Image.new("RGB", image.size, tuple(ImageStat.Stat(image, border_mask).median))
    return reduce(ImageChops.lighter, ImageChops.difference(image, background).split())


def build_bitmap(image: Image.Image) -> LogoBitmap:
    contrast = measure_contrast(image)
    _, highest_contrast = ImageStat.Stat(contrast).extrema[0]
    if highest_contrast < MIN_CONTRAST:
        raise InvalidDataError("image is blank on a white background")
    threshold_table = [255 if value > highest_contrast * BLACK_THRESHOLD else 0 for value in range(256)]

    foreground = contrast.crop(contrast.point(threshold_table).getbbox())
    foreground.thumbnail(BITMAP_MAX_SIZE)
    bitmap = foreground.point(threshold_table, "1")
    return LogoBitmap(width=bitmap.width, height=bitmap.height, data=b64encode(bitmap.tobytes()).decode())
