import pytest

from kirkit.adapters.media_storage import DirectoryMediaStorage
from kirkit.adapters.s3_media_storage import S3MediaStorage, build_media_storage


def test_directory_is_the_default(settings):
    assert isinstance(build_media_storage(settings), DirectoryMediaStorage)


def test_bucket_selects_s3(settings):
    values = {"s3_endpoint_url": "http://127.0.0.1:1", "s3_access_key_id": "key", "s3_secret_access_key": "secret"}
    s3_settings = settings.model_validate(settings.model_dump() | values | {"s3_bucket": "media"})

    assert isinstance(build_media_storage(s3_settings), S3MediaStorage)


def test_incomplete_s3_settings_stop_the_start(settings):
    with pytest.raises(ValueError, match="S3_SECRET_ACCESS_KEY must be set together"):
        build_media_storage(settings.model_copy(update={"s3_bucket": "media"}))
