"""Photos are decoded and encoded again, which proves their content and drops all metadata."""

from typing import IO

from PIL import ExifTags, Image

from kirkit.features.media.errors import MediaDamagedError, MediaDimensionsTooLargeError
from kirkit.features.media.limits import MAX_PHOTO_PIXELS, PHOTO_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS

JPEG_QUALITY = 80
PIXEL_LIMIT_TEXT = f"{MAX_PHOTO_PIXELS // 1_000_000} megapixels"
# `ImageOps.exif_transpose` also rewrites the EXIF block, and raises on any malformed tag in it.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def convert_photo(source: IO[bytes], output: IO[bytes]) -> Image.Image:
    """Write `source` as an upright JPEG of at most `PHOTO_EDGE_PIXELS` a side, and return its image."""
    try:
        image = _decode_photo(source)
    except Image.DecompressionBombError as error:
        raise MediaDimensionsTooLargeError(None, PIXEL_LIMIT_TEXT) from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:  # Pillow raises each for corrupt data.
        raise MediaDamagedError(str(error)) from error
    _write_jpeg(image, output)
    return image


def write_thumbnail(image: Image.Image, output: IO[bytes]) -> None:
    _write_jpeg(image.resize(_fit_within_edge(image.size, THUMBNAIL_EDGE_PIXELS)), output)


def _fit_within_edge(size: tuple[int, int], edge_pixels: int) -> tuple[int, int]:
    scale = min(1, edge_pixels / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _decode_photo(source: IO[bytes]) -> Image.Image:
    photo: Image.Image = Image.open(source, formats=["JPEG", "PNG", "WEBP"])
    # Only the header has been read so far.
    if photo.width * photo.height > MAX_PHOTO_PIXELS:
        raise MediaDimensionsTooLargeError(photo.size, PIXEL_LIMIT_TEXT)
    size = _fit_within_edge(photo.size, PHOTO_EDGE_PIXELS)
    # A JPEG is then decoded at 1/2, 1/4 or 1/8 scale, so a large one never fills memory.
    photo.draft(None, size)
    transposition = TRANSPOSITION_BY_ORIENTATION.get(photo.getexif().get(ExifTags.Base.Orientation, 1))
    photo = photo.resize(size)
    if transposition is not None:
        photo = photo.transpose(transposition)

    image = Image.new("RGB", photo.size, "white")
    overlay = photo.convert("RGBA")
    image.paste(overlay, mask=overlay)
    # Without its profile, a phone's wide-gamut photo shows the wrong colours.
    if photo.mode in {"RGB", "RGBA"}:
        image.info["icc_profile"] = photo.info.get("icc_profile")
    return image


def _write_jpeg(image: Image.Image, output: IO[bytes]) -> None:
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
