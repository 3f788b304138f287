"""The behaviour of every `MediaStorage`. A subclass provides the `storage` fixture."""

from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest


def save_files(storage, *keys):
    for key in keys:
        storage.save_file(key, BytesIO(b"0123456789"))


def list_keys(storage, prefix=""):
    return sorted(stored_file.key for stored_file in storage.list_files(prefix))


class MediaStorageSuite:
    def test_file_of_several_chunks_is_read_back_whole(self, storage):
        content = bytes(range(256)) * 4000

        storage.save_file("a/media/1.mp4", BytesIO(content))

        assert b"".join(storage.read_file("a/media/1.mp4")) == content

    def test_source_is_saved_from_its_start(self, storage):
        source = BytesIO()
        source.write(b"carpet")

        storage.save_file("a/1", source)

        assert b"".join(storage.read_file("a/1")) == b"carpet"

    def test_second_save_replaces_the_content(self, storage):
        save_files(storage, "a/1")

        storage.save_file("a/1", BytesIO(b"new"))

        assert b"".join(storage.read_file("a/1")) == b"new"

    @pytest.mark.parametrize(
        ("byte_range", "expected"), [(range(1), b"0"), (range(2, 5), b"234"), (range(7, 10), b"789")]
    )
    def test_range_returns_only_its_bytes(self, storage, byte_range, expected):
        save_files(storage, "a/1")

        assert b"".join(storage.read_file("a/1", byte_range)) == expected

    def test_missing_file_raises_before_iteration(self, storage):
        with pytest.raises(FileNotFoundError):
            storage.read_file("a/missing")

    def test_listing_holds_only_the_files_below_the_prefix(self, storage):
        save_files(storage, "a/1", "a/media/2", "ab/3", "b/4")

        assert list_keys(storage, "a/") == ["a/1", "a/media/2"]

    def test_listing_of_an_unused_prefix_is_empty(self, storage):
        assert list_keys(storage, "unused/") == []

    def test_listing_gives_the_size_and_the_modification_time(self, storage):
        save_files(storage, "a/1")

        [stored_file] = storage.list_files("")

        assert stored_file.size_bytes == 10
        assert abs(datetime.now(UTC) - stored_file.modified_at) < timedelta(minutes=30)

    def test_deletion_removes_one_file_and_can_be_repeated(self, storage):
        save_files(storage, "a/1", "a/2")

        storage.delete_file("a/1")
        storage.delete_file("a/1")

        assert list_keys(storage) == ["a/2"]

    def test_prefix_deletion_keeps_other_prefixes_and_can_be_repeated(self, storage):
        save_files(storage, "a/1", "a/media/2", "ab/3")

        storage.delete_prefix("a/")
        storage.delete_prefix("a/")

        assert list_keys(storage) == ["ab/3"]
