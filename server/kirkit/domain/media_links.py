"""Expiring links to media. They need no token, because an image or video element cannot send one."""

import hmac
from datetime import datetime
from enum import StrEnum
from uuid import UUID

LINK_PERIOD_SECONDS = 60 * 60


class MediaVariant(StrEnum):
    FILE = "file"
    THUMBNAIL = "thumbnail"


def sign_link(link_secret: str, variant: MediaVariant, expires: int) -> str:
    return hmac.digest(link_secret.encode(), f"{variant}:{expires}".encode(), "sha256").hex()[:32]


def build_link(media_id: UUID, link_secret: str, variant: MediaVariant, now: datetime) -> str:
    """Return a path that is valid for one to two periods. It is constant within a period, so clients can cache it."""
    expires = (int(now.timestamp()) // LINK_PERIOD_SECONDS + 2) * LINK_PERIOD_SECONDS
    return f"/media/{media_id}/{variant}?expires={expires}&signature={sign_link(link_secret, variant, expires)}"
