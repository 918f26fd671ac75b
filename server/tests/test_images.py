import random
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from nitida.enums import PhotoSize
from nitida.errors import ApiError
from nitida.photos.images import normalize_image
from tests.support.images import create_jpeg, decode_image, encode_image


def normalize_content(content):
    return decode_image(normalize_image(BytesIO(content)).jpeg_by_size[PhotoSize.FULL])


def get_refusal_code(content):
    with pytest.raises(ApiError) as refusal:
        normalize_image(BytesIO(content))
    return refusal.value.code


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    return exif


def create_noise_image():
    return Image.frombytes("RGB", (64, 64), random.Random(0).randbytes(64 * 64 * 3))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        *[("JPEG", mode) for mode in ("RGB", "L", "CMYK")],
        *[("PNG", mode) for mode in ("RGB", "RGBA", "L", "LA", "P")],
        *[("WEBP", mode) for mode in ("RGB", "RGBA")],
    ],
)
def test_ordinary_image_becomes_an_rgb_jpeg_of_the_same_color(image_format, mode):
    source = Image.new("RGB", (40, 30), (102, 102, 102)).convert(mode)

    image = normalize_content(encode_image(source, image_format))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (40, 30))
    assert image.getpixel((5, 5)) == pytest.approx((102, 102, 102), abs=3)


def test_16_bit_png_keeps_its_gray_level():
    image = normalize_content(encode_image(Image.new("I;16", (8, 8), 0x8080), "PNG"))

    assert image.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


def test_multi_picture_jpeg_gives_its_first_picture():
    first, second = Image.new("RGB", (40, 30)), Image.new("RGB", (8, 8))

    content = encode_image(first, "MPO", save_all=True, append_images=[second])

    assert normalize_content(content).size == (40, 30)


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((4096, 3072), (2048, 1536)), ((1500, 3000), (1024, 2048)), ((9000, 1), (2048, 1))],
)
def test_long_edge_is_reduced_to_2048(source_size, expected_size):
    assert normalize_content(create_jpeg(*source_size)).size == expected_size


def test_rotated_photo_is_stored_upright():
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 32, 32))

    image = normalize_content(encode_image(source, exif=create_exif(orientation=6)))

    assert image.size == (32, 64)
    assert (image.getpixel((16, 8)), image.getpixel((16, 56))) == ((0, 0, 0), (255, 255, 255))


@pytest.mark.parametrize("orientation", range(1, 9))
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_every_orientation_matches_pillows_reading(image_format, orientation):
    content = encode_image(create_noise_image(), image_format, exif=create_exif(orientation))

    upright_content = encode_image(ImageOps.exif_transpose(decode_image(content)), "PNG")

    assert normalize_content(content).tobytes() == normalize_content(upright_content).tobytes()


def test_metadata_is_removed():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(
        create_noise_image(), exif=create_exif(1), comment="door", xmp=b"<x/>", icc_profile=profile
    )

    assert [marker for marker, _ in normalize_content(content).applist] == ["APP0"]


def test_unreadable_color_profile_is_ignored():
    content = encode_image(create_noise_image(), icc_profile=b"not a profile")

    assert normalize_content(content).size == (64, 64)


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})], ids=str
)
def test_transparency_is_flattened_on_white(mode, options):
    image = normalize_content(encode_image(Image.new(mode, (8, 8), 0), "PNG", **options))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(image_format):
    content = encode_image(create_noise_image(), image_format)

    assert get_refusal_code(content[: len(content) // 2]) == "photo_invalid"


@pytest.mark.parametrize("image_format", ["GIF", "TIFF", "PDF"])
def test_other_formats_are_refused(image_format):
    assert get_refusal_code(encode_image(create_noise_image(), image_format)) == "photo_invalid"


@pytest.mark.parametrize("size", [(8001, 8000), (20000, 20000)])
def test_image_over_64_megapixels_is_refused(size):
    assert get_refusal_code(encode_image(Image.new("1", size), "PNG")) == "photo_too_large"


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupted_image_is_stored_or_refused_by_name(image_format):
    generator = random.Random(0)
    source = encode_image(create_noise_image().resize((8, 8)), image_format, exif=create_exif(6))
    outcomes = set()
    for _ in range(500):
        content = bytearray(source)
        for _ in range(2):
            content[generator.randrange(len(content))] = generator.randrange(256)
        try:
            outcomes.add(normalize_content(content).format)
        except ApiError as error:
            outcomes.add(error.code)

    assert outcomes <= {"JPEG", "photo_invalid", "photo_too_large"}
