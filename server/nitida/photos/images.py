"""Validates an image and re-encodes it as an upright sRGB JPEG without metadata."""

import asyncio
import os
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from nitida.enums import PhotoSize
from nitida.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
FULL_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 400
JPEG_QUALITY = 80
MAX_CONCURRENT_DECODES = 2

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class NormalizedImage:
    width: int
    height: int
    jpeg_by_size: dict[PhotoSize, bytes]


class ImageProcessor:
    """Runs Pillow on a few threads of its own, which bounds the memory of decoded images."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_DECODES, thread_name_prefix="images")
        # Held by a caller for as long as it keeps a whole source image in memory.
        self.buffer_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DECODES)

    async def normalize_image(self, file: BinaryIO) -> NormalizedImage:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, normalize_image, file)


def normalize_image(file: BinaryIO) -> NormalizedImage:
    check_file_size(file)
    image = convert_to_srgb(rotate_upright(decode_image(file)))
    image.info.clear()
    width, height = image.size
    full_jpeg = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    return NormalizedImage(
        width, height, {PhotoSize.FULL: full_jpeg, PhotoSize.THUMBNAIL: encode_jpeg(image)}
    )


def check_file_size(file: BinaryIO) -> None:
    byte_count = file.seek(0, os.SEEK_END)
    file.seek(0)
    if byte_count == 0:
        raise ApiError(ErrorCode.PHOTO_EMPTY, "the file has 0 bytes")
    if byte_count > MAX_FILE_BYTES:
        message = f"byte_count={byte_count} exceeds the limit of {MAX_FILE_BYTES}"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message)


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the image, no larger than `FULL_EDGE_PX`."""
    try:
        image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A JPEG can be decoded at 1/2, 1/4 or 1/8 scale, which saves time and memory.
        scale = min(FULL_EDGE_PX / max(image.size), 1)
        image.draft(None, (max(int(image.width * scale), 1), max(int(image.height * scale), 1)))
        image.load()
        image = expand_mode(image)
        image.thumbnail((FULL_EDGE_PX, FULL_EDGE_PX))
    except Image.DecompressionBombError as error:
        message = f"the image exceeds the limit of {MAX_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, message) from error
    except UnidentifiedImageError as error:
        message = "the file is not a JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.PHOTO_INVALID, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"the image is truncated or corrupt: {error}"
        raise ApiError(ErrorCode.PHOTO_INVALID, message) from error
    return image


def expand_mode(image: Image.Image) -> Image.Image:
    """Convert the PNG modes that Pillow cannot resample, or clips when converting to RGB."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.mode in ("1", "P") or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def rotate_upright(image: Image.Image) -> Image.Image:
    """Unlike `ImageOps.exif_transpose`, this does not fail on an unrelated malformed tag."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        return image
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        background = Image.new("RGB", image.size, "white")
        background.paste(image, mask=image.getchannel("A"))
        image = background
    if profile:
        # An unreadable profile costs only color accuracy, which is no reason to refuse the photo.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            image = (
                ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile, outputMode="RGB")
                or image
            )
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
