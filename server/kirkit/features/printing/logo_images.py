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
    picture = decode_picture(file_content)
    png = BytesIO()
    picture.save(png, "PNG")
    return LogoImages(png.getvalue(), build_bitmap(picture))


def decode_picture(file_content: bytes) -> Image.Image:
    """Return the image on white, without its metadata."""
    try:
        image = Image.open(BytesIO(file_content), formats=["PNG", "JPEG", "WEBP"])
        # Only the header has been read so far.
        if image.width * image.height > MAX_LOGO_PIXELS:
            raise InvalidDataError(f"image is {image.width}x{image.height}; the limit is {MAX_LOGO_PIXELS} pixels")
        overlay = image.convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidDataError(f"image must be an intact PNG, JPEG or WebP file: {type(error).__name__}") from error
    overlay.thumbnail(PNG_MAX_SIZE)
    picture = Image.new("RGB", overlay.size, "white")
    picture.paste(overlay, mask=overlay)
    return picture


def measure_contrast(picture: Image.Image) -> Image.Image:
    """Return each pixel's difference from the border's colour, so that a coloured background prints white."""
    border_mask = Image.new("L", picture.size, 255)
    border_mask.paste(0, (1, 1, picture.width - 1, picture.height - 1))
    background = Image.new("RGB", picture.size, tuple(ImageStat.Stat(picture, border_mask).median))
    return reduce(ImageChops.lighter, ImageChops.difference(picture, background).split())


def build_bitmap(picture: Image.Image) -> LogoBitmap:
    contrast = measure_contrast(picture)
    _, highest_contrast = ImageStat.Stat(contrast).extrema[0]
    if highest_contrast < MIN_CONTRAST:
        raise InvalidDataError("image is blank on a white background")
    threshold_table = [255 if value > highest_contrast * BLACK_THRESHOLD else 0 for value in range(256)]

    mark = contrast.crop(contrast.point(threshold_table).getbbox())
    mark.thumbnail(BITMAP_MAX_SIZE)
    dots = mark.point(threshold_table, "1")
    return LogoBitmap(width=dots.width, height=dots.height, data=b64encode(dots.tobytes()).decode())
