from dataclasses import dataclass

from kirkit.adapters.media_storage import MediaStorage
from kirkit.adapters.s3_media_storage import build_media_storage
from kirkit.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Every external system other than PostgreSQL. Each entry point passes its own to `create_app`."""

    media_storage: MediaStorage


def build_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=build_media_storage(settings),
    )
