"""Decodes an uploaded image and encodes a clean copy: upright, bounded and without metadata."""

from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore
from typing import Any

from django.core.files import File
from PIL import Image, ImageOps
from rest_framework import status

from common.error_codes import ErrorCode
from common.errors import ApiError

MAX_IMAGE_BYTES = 15 * 1024 * 1024
MAX_IMAGE_PIXELS = 60_000_000
# The shorter side of a thinner image scales to 0 pixels.
MAX_ASPECT_RATIO = 100
# The longer side, in pixels.
STORED_IMAGE_SIZE = 2048
THUMBNAIL_SIZE = 400
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
JPEG_QUALITY = 85
MAX_CONCURRENT_DECODES = 2

# A PNG of MAX_IMAGE_PIXELS takes about 550 MB to decode, and each request has its own thread.
_decoding_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)


@dataclass(frozen=True)
class EncodedImage:
    file_extension: str
    content: bytes
    thumbnail_content: bytes

    @property
    def content_type(self) -> str:
        return f"image/{self.file_extension}"


def encode_image(upload: "File[Any]", *, keeps_png: bool) -> EncodedImage:
    """Encode `upload` as JPEG, or as PNG with its transparency if it is one and `keeps_png`."""
    if upload.size > MAX_IMAGE_BYTES:
        raise _create_size_error(f"{MAX_IMAGE_BYTES} bytes")
    try:
        with _decoding_semaphore, Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            # Image.open has read only the header so far.
            _check_dimensions(*source.size)
            image_format = "PNG" if keeps_png and source.format == "PNG" else "JPEG"
            image = _decode_pixels(source, keeps_transparency=image_format == "PNG")
    except Image.DecompressionBombError as error:
        raise _create_size_error(f"{MAX_IMAGE_PIXELS} pixels") from error
    except (ApiError, MemoryError):
        raise
    except Exception as error:
        # Pillow's decoders raise many unrelated types for a damaged file.
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file is not a complete JPEG, PNG or WebP image.", field="file"
        ) from error

    content = _encode_pixels(image, image_format)
    image.thumbnail((THUMBNAIL_SIZE, THUMBNAIL_SIZE))
    return EncodedImage(image_format.lower(), content, _encode_pixels(image, image_format))


def _check_dimensions(width: int, height: int) -> None:
    if width * height > MAX_IMAGE_PIXELS:
        raise _create_size_error(f"{MAX_IMAGE_PIXELS} pixels")
    if max(width, height) > min(width, height) * MAX_ASPECT_RATIO:
        message = f"The image's aspect ratio exceeds the limit of {MAX_ASPECT_RATIO}:1."
        raise ApiError(ErrorCode.INVALID_IMAGE, message, field="file")


def _decode_pixels(source: Image.Image, *, keeps_transparency: bool) -> Image.Image:
    # Lets the JPEG decoder scale while it reads, so that it never holds the full image.
    source.draft("RGB", (STORED_IMAGE_SIZE, STORED_IMAGE_SIZE))
    source.thumbnail((STORED_IMAGE_SIZE, STORED_IMAGE_SIZE))
    pixels = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image has none of the source's metadata.
    if keeps_transparency:
        return Image.frombytes("RGBA", pixels.size, pixels.tobytes())
    opaque_image = Image.new("RGB", pixels.size, "white")
    opaque_image.paste(pixels, mask=pixels)
    return opaque_image


def _encode_pixels(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()


def _create_size_error(limit: str) -> ApiError:
    return ApiError(
        ErrorCode.IMAGE_TOO_LARGE,
        f"The image exceeds the limit of {limit}.",
        field="file",
        status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
    )
