from kirkit.adapters.media_storage import DirectoryMediaStorage
from kirkit.adapters.registry import Adapters
from kirkit.core.settings import Settings


def build_development_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
