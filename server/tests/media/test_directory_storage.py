from io import BytesIO

import pytest

from kirkit.adapters.media_storage import DirectoryMediaStorage
from tests.media.storage_suite import MediaStorageSuite


class TestDirectoryMediaStorage(MediaStorageSuite):
    @pytest.fixture
    def storage(self, tmp_path):
        return DirectoryMediaStorage(tmp_path / "media")

    def test_key_outside_the_directory_is_refused(self, storage):
        with pytest.raises(ValueError, match="outside the storage directory"):
            storage.save_file("../outside", BytesIO(b"x"))
