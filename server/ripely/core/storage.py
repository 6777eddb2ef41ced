"""Private files in an S3-compatible bucket."""

from functools import cached_property
from typing import TYPE_CHECKING
from uuid import UUID

import boto3
from botocore.config import Config

from ripely.core.settings import Settings

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client


def build_file_key(user_id: UUID, name: str) -> str:
    """Return a key under the user's prefix, which account deletion clears."""
    return f"users/{user_id}/{name}"


class FileStorage:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self.bucket = settings.s3_bucket

    @cached_property
    def client(self) -> "S3Client":
        return boto3.Session().client(
            "s3",
            endpoint_url=self._settings.s3_endpoint_url,
            region_name=self._settings.s3_region,
            aws_access_key_id=self._settings.s3_access_key_id,
            aws_secret_access_key=self._settings.s3_secret_access_key.get_secret_value(),
            config=Config(connect_timeout=3, read_timeout=20, retries={"total_max_attempts": 2}),
        )

    def write_file(self, key: str, content: bytes, content_type: str) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=content, ContentType=content_type)

    def read_file(self, key: str) -> bytes:
        """Return the content at `key`, or raise `FileNotFoundError`."""
        try:
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error

    def delete_file(self, key: str) -> None:
        """Delete `key`. A missing key is not an error."""
        self.client.delete_object(Bucket=self.bucket, Key=key)

    def list_user_files(self, user_id: UUID) -> list[str]:
        pages = self.client.get_paginator("list_objects_v2").paginate(
            Bucket=self.bucket, Prefix=build_file_key(user_id, "")
        )
        return [entry["Key"] for page in pages for entry in page.get("Contents", [])]
