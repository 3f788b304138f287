"""Runs the storage suite against SeaweedFS. Needs its `weed` program on PATH."""

import json
import subprocess
import time
from io import BytesIO

import boto3
import pytest
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from kirkit.adapters.s3_media_storage import S3MediaStorage
from tests.media.storage_suite import MediaStorageSuite
from tests.support.ports import find_free_ports

ACCESS_KEY_ID = "test-access-key"
SECRET_ACCESS_KEY = "test-secret-key"
REGION = "us-east-1"
BUCKET = "media"
STARTUP_TIMEOUT_SECONDS = 90
PORT_OPTIONS = [
    f"-{service}.port{suffix}" for service in ("master", "volume", "filer", "s3") for suffix in ("", ".grpc")
]


def create_bucket_when_ready(endpoint_url):
    client = boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=REGION,
        aws_access_key_id=ACCESS_KEY_ID,
        aws_secret_access_key=SECRET_ACCESS_KEY,
        config=Config(retries={"total_max_attempts": 1}),
    )
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while True:
        try:
            return client.create_bucket(Bucket=BUCKET)
        except (BotoCoreError, ClientError):
            if time.monotonic() > deadline:
                raise
            time.sleep(0.2)


@pytest.fixture(scope="module")
def endpoint_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    credentials = {"accessKey": ACCESS_KEY_ID, "secretKey": SECRET_ACCESS_KEY}
    identity = {"name": "test", "credentials": [credentials], "actions": ["Admin", "Read", "Write", "List"]}
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    ports = dict(zip(PORT_OPTIONS, find_free_ports(len(PORT_OPTIONS)), strict=True))
    command = [
        *("weed", "server", "-s3", "-dir=.", "-s3.config=s3.json", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
        *("-master.telemetry=false", "-master.volumeSizeLimitMB=16", "-master.raftHashicorp", "-s3.port.iceberg=0"),
        *("-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock", "-volume.minFreeSpace=10MiB"),
        *(f"{option}={port}" for option, port in ports.items()),
    ]
    with (directory / "weed.log").open("w") as log, subprocess.Popen(command, cwd=directory, stderr=log) as process:
        try:
            url = f"http://127.0.0.1:{ports['-s3.port']}"
            create_bucket_when_ready(url)
            yield url
        finally:
            process.kill()


def build_storage(endpoint_url, secret_access_key=SECRET_ACCESS_KEY):
    return S3MediaStorage(
        endpoint_url=endpoint_url,
        region=REGION,
        bucket=BUCKET,
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=secret_access_key,
    )


class TestS3MediaStorage(MediaStorageSuite):
    @pytest.fixture
    def storage(self, endpoint_url):
        storage = build_storage(endpoint_url)
        yield storage
        storage.delete_prefix("")

    def test_listing_continues_past_the_first_page_of_1000_keys(self, storage):
        for index in range(1001):
            storage.save_file(f"a/{index}", BytesIO(b"x"))

        assert len(list(storage.list_files("a/"))) == 1001

    def test_wrong_secret_key_raises(self, endpoint_url):
        storage = build_storage(endpoint_url, secret_access_key="wrong")

        with pytest.raises(ClientError, match="SignatureDoesNotMatch"):
            storage.save_file("a/1", BytesIO(b"x"))
