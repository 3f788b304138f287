from dataclasses import dataclass

from kirkit.adapters.media_storage import DirectoryMediaStorage, MediaStorage
from kirkit.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Every external system other than PostgreSQL. Each entry point passes its own to `create_app`."""

    media_storage: MediaStorage


def build_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
