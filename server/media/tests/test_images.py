import struct
import zlib
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from common.errors import ApiError
from media.images import MAX_IMAGE_BYTES, encode_image
from sync.tests.payloads import build_image

ROTATE_CLOCKWISE = 6


def encode_and_open(content, keeps_png=False):
    return Image.open(BytesIO(encode_image(ContentFile(content), keeps_png=keeps_png).content))


def get_refusal_code(content):
    with pytest.raises(ApiError) as refusal:
        encode_image(ContentFile(content), keeps_png=False)
    return refusal.value.code


def build_png_with_declared_size(width, height):
    """Return a PNG whose header declares the size and whose pixels could not be decoded."""
    png = build_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def test_image_is_turned_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE

    assert encode_and_open(build_image(size=(40, 30), exif=exif)).size == (30, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_metadata_is_dropped(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = build_image(image_format=image_format, exif=exif, comment="private")

    assert b"private" in content
    assert b"private" not in encode_image(ContentFile(content), keeps_png=True).content


def test_large_image_is_scaled_down():
    assert encode_and_open(build_image(size=(4096, 1024))).size == (2048, 512)


def test_transparent_logo_stays_a_transparent_png():
    content = build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    image = encode_and_open(content, keeps_png=True)

    assert (image.format, image.getpixel((0, 0))[3]) == ("PNG", 0)


def test_transparent_photo_becomes_a_jpeg_on_white():
    image = encode_and_open(build_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


def test_multi_picture_jpeg_is_accepted():
    second_image = Image.new("RGB", (40, 30))
    content = build_image(image_format="MPO", save_all=True, append_images=[second_image])

    assert encode_and_open(content).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image(image_format="TIFF"), build_image(image_format="PNG")[:60]],
    ids=["empty", "text", "other format", "truncated"],
)
def test_unreadable_file_is_refused(content):
    assert get_refusal_code(content) == "invalid_image"


@pytest.mark.parametrize("size", [(8000, 7501), (100_000, 100_000)])
def test_image_above_60_megapixels_is_refused_before_decoding(size):
    assert get_refusal_code(build_png_with_declared_size(*size)) == "image_too_large"


@pytest.mark.parametrize("size", [(1, 5000), (9000, 3), (101, 1)])
def test_image_thinner_than_100_to_1_is_refused(size):
    assert get_refusal_code(build_image(size=size)) == "invalid_image"


def test_image_of_100_to_1_is_scaled_down():
    assert encode_and_open(build_image(size=(5000, 50))).width == 2048


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_with_any_byte_damaged_is_encoded_or_refused(image_format):
    content = build_image(image_format=image_format)
    outcomes = set()
    for index in range(len(content)):
        damaged_content = content[:index] + bytes([content[index] ^ 1]) + content[index + 1 :]
        try:
            outcomes.add(encode_and_open(damaged_content).format)
        except ApiError as refusal:
            outcomes.add(refusal.code)

    assert outcomes <= {"JPEG", "invalid_image", "image_too_large"}


def test_file_above_15_mb_is_refused():
    assert get_refusal_code(build_image().ljust(MAX_IMAGE_BYTES + 1)) == "image_too_large"
