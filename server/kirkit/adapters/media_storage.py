"""The interface to file storage, and its adapter for a local directory."""

import os
import shutil
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import IO, Protocol

CHUNK_SIZE_BYTES = 256 * 1024


@dataclass(frozen=True)
class StoredFile:
    key: str
    size_bytes: int
    modified_at: datetime


class MediaStorage(Protocol):
    """Files by key. A key is a relative path whose first segment is the business ID.

    A prefix is empty or ends with a slash. Every method blocks: async code calls it through `asyncio.to_thread`.
    """

    def save_file(self, key: str, source: IO[bytes]) -> None:
        """Store `source` from its start. A reader of `key` never sees a partial file."""

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        """Return the content in chunks. Raises `FileNotFoundError` at the call, before any iteration."""

    def list_files(self, prefix: str) -> Iterator[StoredFile]:
        """Yield every file below `prefix`, in no particular order."""

    def delete_file(self, key: str) -> None:
        """Delete `key`. A missing file is not an error."""

    def delete_prefix(self, prefix: str) -> None:
        """Delete every file below `prefix`."""


class DirectoryMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    def save_file(self, key: str, source: IO[bytes]) -> None:
        path = self._resolve_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        # A crash leaves the partial file in the listing, where the orphan clean-up finds it.
        partial_path = path.with_name(f"{path.name}.partial")
        source.seek(0)
        with partial_path.open("wb") as target:
            shutil.copyfileobj(source, target, CHUNK_SIZE_BYTES)
            target.flush()
            os.fsync(target.fileno())
        partial_path.replace(path)

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        path = self._resolve_path(key)
        size_bytes = path.stat().st_size
        return _read_chunks(path, range(size_bytes) if byte_range is None else byte_range)

    def list_files(self, prefix: str) -> Iterator[StoredFile]:
        for directory, _, file_names in os.walk(self._resolve_path(prefix)):
            for file_name in file_names:
                path = Path(directory, file_name)
                try:
                    status = path.stat()
                except FileNotFoundError:  # Renamed or deleted since the directory was read.
                    continue
                yield StoredFile(
                    key=path.relative_to(self._root_directory).as_posix(),
                    size_bytes=status.st_size,
                    modified_at=datetime.fromtimestamp(status.st_mtime, UTC),
                )

    def delete_file(self, key: str) -> None:
        self._resolve_path(key).unlink(missing_ok=True)

    def delete_prefix(self, prefix: str) -> None:
        directory = self._resolve_path(prefix)
        if directory.is_dir():
            shutil.rmtree(directory)

    def _resolve_path(self, key: str) -> Path:
        path = (self._root_directory / key).resolve()
        if not path.is_relative_to(self._root_directory):
            raise ValueError(f"key {key!r} is outside the storage directory")
        return path


def _read_chunks(path: Path, byte_range: range) -> Iterator[bytes]:
    with path.open("rb") as file:
        file.seek(byte_range.start)
        while chunk := file.read(min(CHUNK_SIZE_BYTES, byte_range.stop - file.tell())):
            yield chunk
