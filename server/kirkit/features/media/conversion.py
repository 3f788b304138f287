"""Turns an uploaded file into the file and thumbnail that are stored. Its name and declared type are ignored."""

import os
import re
from dataclasses import dataclass
from typing import IO

from kirkit.domain.media import MediaKind
from kirkit.features.media.errors import MediaTooLargeError, MediaUnsupportedError
from kirkit.features.media.limits import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from kirkit.features.media.photos import convert_photo, write_thumbnail
from kirkit.features.media.videos import convert_video

SIGNATURE_LENGTH = 12
PHOTO_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF....WEBP", re.DOTALL)
VIDEO_SIGNATURE_BY_DEMUXER = {
    # HEIC and AVIF photos use the same container as MP4, under their own brands.
    "mov": re.compile(rb"....(ftyp(?!hei|mif1|avif)|moov|mdat|wide)", re.DOTALL),
    "matroska": re.compile(rb"\x1a\x45\xdf\xa3"),
}


@dataclass(frozen=True)
class ConvertedMedia:
    kind: MediaKind
    content_type: str
    size_bytes: int
    duration_seconds: float | None = None


def convert_media(source: IO[bytes], output: IO[bytes], thumbnail_output: IO[bytes]) -> ConvertedMedia:
    """Blocks while decoding. Raises an `ApplicationError` that names the reason for a refusal."""
    source.seek(0)
    signature = source.read(SIGNATURE_LENGTH)

    if PHOTO_SIGNATURE.match(signature):
        _check_size(source, MAX_PHOTO_BYTES)
        write_thumbnail(convert_photo(source, output), thumbnail_output)
        return ConvertedMedia(MediaKind.PHOTO, "image/jpeg", _get_size(output))

    for demuxer_name, video_signature in VIDEO_SIGNATURE_BY_DEMUXER.items():
        if video_signature.match(signature):
            _check_size(source, MAX_VIDEO_BYTES)
            video = convert_video(source, demuxer_name, output)
            write_thumbnail(video.first_frame, thumbnail_output)
            return ConvertedMedia(MediaKind.VIDEO, video.content_type, _get_size(output), video.duration_seconds)

    raise MediaUnsupportedError(f"content that starts with {signature!r}")


def _get_size(file: IO[bytes]) -> int:
    return file.seek(0, os.SEEK_END)


def _check_size(source: IO[bytes], limit_bytes: int) -> None:
    if _get_size(source) > limit_bytes:
        raise MediaTooLargeError(_get_size(source), limit_bytes)
