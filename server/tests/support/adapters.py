from kirkit.adapters.media_storage import DirectoryMediaStorage
from kirkit.adapters.registry import Adapters


def build_test_adapters(settings):
    return Adapters(
        media_storage=DirectoryMediaStorage(settings.media_directory),
    )
