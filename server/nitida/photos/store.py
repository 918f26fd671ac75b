"""Photo files: `PHOTO_DIRECTORY/ab/ab12….jpg`, with `ab12….thumbnail.jpg` beside it."""

import logging
import os
import re
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from anyio import to_thread

from nitida.enums import PhotoSize
from nitida.errors import ApiError, ErrorCode
from nitida.photos.images import ImageProcessor, NormalizedImage
from nitida.settings import exit_with_settings_errors

logger = logging.getLogger(__name__)

FILE_NAME_PATTERN = re.compile(r"([0-9a-f]{32})(\.thumbnail)?\.jpg")


@dataclass(frozen=True)
class StoredPhoto:
    storage_path: str
    width: int
    height: int


def write_file_durably(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class PhotoStore:
    def __init__(self, directory: Path, image_processor: ImageProcessor) -> None:
        try:
            directory.mkdir(parents=True, exist_ok=True)
        except OSError as error:
            exit_with_settings_errors(f"PHOTO_DIRECTORY: {error}")
        if not os.access(directory, os.W_OK):
            exit_with_settings_errors(f"PHOTO_DIRECTORY: {directory} is not writable")
        self._directory = directory.resolve()
        self._image_processor = image_processor

    def get_file_path(self, storage_path: str, size: PhotoSize) -> Path:
        path = self._directory / storage_path
        return path if size is PhotoSize.FULL else path.with_suffix(".thumbnail.jpg")

    async def locate_file(self, storage_path: str, size: PhotoSize) -> Path:
        path = self.get_file_path(storage_path, size)
        if not await to_thread.run_sync(path.is_file):
            logger.error("the file of a photo record is missing: path=%s", path)
            raise ApiError(ErrorCode.PHOTO_NOT_FOUND, "the photo's file is missing")
        return path

    async def save_photo(self, file: BinaryIO) -> StoredPhoto:
        """Return once both files are durable. The name is new, so no write replaces a photo."""
        image = await self._image_processor.normalize_image(file)
        name = uuid4().hex
        storage_path = f"{name[:2]}/{name}.jpg"
        try:
            await to_thread.run_sync(self._write_files, storage_path, image)
        except OSError:
            await self.delete_photo(storage_path)
            raise
        return StoredPhoto(storage_path, image.width, image.height)

    async def delete_photo(self, storage_path: str) -> None:
        for size in PhotoSize:
            await to_thread.run_sync(self.get_file_path(storage_path, size).unlink, True)

    async def list_shard_names(self) -> list[str]:
        paths = await to_thread.run_sync(list, self._directory.glob("[0-9a-f][0-9a-f]"))
        return [path.name for path in paths]

    async def list_storage_paths(self, shard_name: str) -> set[str]:
        """List the photos in one subdirectory, ignoring files that this class did not name."""
        paths = await to_thread.run_sync(list, (self._directory / shard_name).glob("*.jpg"))
        matches = (FILE_NAME_PATTERN.fullmatch(path.name) for path in paths)
        return {f"{shard_name}/{match[1]}.jpg" for match in matches if match}

    def _write_files(self, storage_path: str, image: NormalizedImage) -> None:
        shard_directory = (self._directory / storage_path).parent
        shard_directory.mkdir(exist_ok=True)
        for size, content in image.jpeg_by_size.items():
            write_file_durably(self.get_file_path(storage_path, size), content)
        sync_directory(shard_directory)
        sync_directory(self._directory)
