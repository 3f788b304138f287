import asyncio
import hmac
import re
from uuid import UUID

from fastapi.responses import Response, StreamingResponse

from kirkit.core.clock import get_now
from kirkit.core.errors import NotAllowedError, NotFoundError
from kirkit.domain.media_links import MediaVariant, sign_link
from kirkit.features.common.runtime import Runtime
from kirkit.features.media.files import THUMBNAIL_SUFFIX
from kirkit.features.media.schemas import MediaLinkQuery
from kirkit.models.media import Media

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def parse_range(range_header: str, size_bytes: int) -> range | None:
    """Return an empty range if it lies outside the file, and None for a header that RFC 9110 lets a server ignore."""
    match = RANGE_PATTERN.fullmatch(range_header)
    if match is None or match[0] == "bytes=-":
        return None
    first, last = match.groups()
    if not first:
        return range(max(0, size_bytes - int(last)), size_bytes)
    return range(int(first), min(size_bytes, int(last) + 1) if last else size_bytes)


async def get_linked_media(runtime: Runtime, media_id: UUID, variant: MediaVariant, link: MediaLinkQuery) -> Media:
    async with runtime.database.open_snapshot() as session:
        media = await session.get(Media, media_id)
    if media is None:
        raise NotFoundError("Media", media_id)
    if not hmac.compare_digest(sign_link(media.link_secret, variant, link.expires).encode(), link.signature.encode()):
        raise NotAllowedError("the link's signature is invalid")
    if link.expires <= get_now().timestamp():
        raise NotAllowedError(f"the link expired at Unix time {link.expires}")
    return media


async def build_download(
    runtime: Runtime, media_id: UUID, variant: MediaVariant, link: MediaLinkQuery, range_header: str
) -> Response:
    media = await get_linked_media(runtime, media_id, variant, link)
    headers = {
        "Cache-Control": f"private, max-age={link.expires - int(get_now().timestamp())}, immutable",
        "X-Content-Type-Options": "nosniff",
    }
    if variant == MediaVariant.THUMBNAIL:
        key, content_type, byte_range = media.storage_key + THUMBNAIL_SUFFIX, "image/jpeg", None
    else:
        key, content_type = media.storage_key, media.content_type
        byte_range = parse_range(range_header, media.size_bytes)
        headers |= {"Accept-Ranges": "bytes", "Content-Length": str(media.size_bytes)}

    if byte_range is not None:
        if len(byte_range) == 0:
            return Response(status_code=416, headers={"Content-Range": f"bytes */{media.size_bytes}"})
        headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{media.size_bytes}"
        headers["Content-Length"] = str(len(byte_range))

    try:
        chunks = await asyncio.to_thread(runtime.adapters.media_storage.read_file, key, byte_range)
    except FileNotFoundError as error:
        raise NotFoundError("The file of Media", media_id) from error
    return StreamingResponse(chunks, 200 if byte_range is None else 206, headers, content_type)
