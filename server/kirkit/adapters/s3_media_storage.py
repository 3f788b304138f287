"""`MediaStorage` on an S3-compatible object store."""

from collections.abc import Iterator
from contextlib import closing
from typing import IO

import boto3
from botocore.config import Config
from botocore.response import StreamingBody

from kirkit.adapters.media_storage import CHUNK_SIZE_BYTES, DirectoryMediaStorage, MediaStorage, StoredFile
from kirkit.core.settings import Settings


class S3MediaStorage:
    def __init__(
        self, *, endpoint_url: str, region: str, bucket: str, access_key_id: str, secret_access_key: str
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=Config(
                connect_timeout=5,
                retries={"mode": "standard"},
                # Several S3-compatible stores reject the trailing checksums that boto3 sends by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    def save_file(self, key: str, source: IO[bytes]) -> None:
        # One streamed PUT: an interrupted multipart upload would leave parts that no listing shows.
        source.seek(0)
        self._client.put_object(Bucket=self._bucket, Key=key, Body=source)

    def read_file(self, key: str, byte_range: range | None = None) -> Iterator[bytes]:
        try:
            if byte_range is None:
                response = self._client.get_object(Bucket=self._bucket, Key=key)
            else:
                range_header = f"bytes={byte_range.start}-{byte_range.stop - 1}"
                response = self._client.get_object(Bucket=self._bucket, Key=key, Range=range_header)
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(f"key {key!r} is not in bucket {self._bucket!r}") from error
        return _read_chunks(response["Body"])

    def list_files(self, prefix: str) -> Iterator[StoredFile]:
        for page in self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket, Prefix=prefix):
            for entry in page.get("Contents", []):
                yield StoredFile(key=entry["Key"], size_bytes=entry["Size"], modified_at=entry["LastModified"])

    def delete_file(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_prefix(self, prefix: str) -> None:
        for stored_file in self.list_files(prefix):
            self.delete_file(stored_file.key)


def build_media_storage(settings: Settings) -> MediaStorage:
    """Return the S3 adapter if it is configured, and otherwise the adapter for `MEDIA_DIRECTORY`."""
    if settings.s3_endpoint_url and settings.s3_bucket and settings.s3_access_key_id and settings.s3_secret_access_key:
        return S3MediaStorage(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        )
    if settings.s3_endpoint_url or settings.s3_bucket or settings.s3_access_key_id or settings.s3_secret_access_key:
        raise ValueError("S3_ENDPOINT_URL, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
    return DirectoryMediaStorage(settings.media_directory)


def _read_chunks(body: StreamingBody) -> Iterator[bytes]:
    with closing(body):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)
