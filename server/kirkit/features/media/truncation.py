"""Finds a cut-off video by its container's element sizes. FFmpeg reads such a file up to the cut without an error."""

import os
import struct
from collections.abc import Callable
from typing import IO

from kirkit.features.media.errors import MediaDamagedError

HEADER_BYTES = 16
# A recording of 30 s has a few thousand elements.
MAX_ELEMENT_COUNT = 100_000

# Returns the distance to the next element, or None if the rest of the file needs no check.
MeasureElement = Callable[[bytes], int | None]


def measure_mp4_box(header: bytes) -> int | None:
    size, box_type, extended_size = struct.unpack(">I4sQ", header)
    # Size 0 means "to the end of the file". Some cameras append a trailer that is not a box.
    if size == 0 or not box_type.isalpha():
        return None
    return int(extended_size if size == 1 else size)


def measure_matroska_element(header: bytes) -> int:
    # The ID and the size are variable-length integers: one byte, plus one for each leading zero bit.
    id_length = 9 - header[0].bit_length()
    size_length = 9 - header[id_length].bit_length()
    size_mask = (1 << 7 * size_length) - 1
    size = int.from_bytes(header[id_length : id_length + size_length]) & size_mask
    # All bits set is the unknown size of a live recording, whose children follow the header.
    return id_length + size_length + (0 if size == size_mask else size)


def check_complete(source: IO[bytes], measure_element: MeasureElement) -> None:
    size_bytes = source.seek(0, os.SEEK_END)
    offset = 0
    for _ in range(MAX_ELEMENT_COUNT):
        if offset > size_bytes:
            raise MediaDamagedError(f"it has {size_bytes} bytes, but its container declares at least {offset}")
        source.seek(offset)
        element_size = measure_element(source.read(HEADER_BYTES).ljust(HEADER_BYTES, b"\0"))
        if offset == size_bytes or element_size is None:
            return
        offset += element_size
    raise MediaDamagedError(f"its container has more than {MAX_ELEMENT_COUNT} elements")
