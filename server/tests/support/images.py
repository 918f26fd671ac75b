from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_jpeg(width=64, height=48):
    return encode_image(Image.new("RGB", (width, height), "teal"))


def create_camera_jpeg(width=2048, height=1536):
    """Return noise that compresses about as well as a photo of a room."""
    bands = [Image.effect_noise((width // 4, height // 4), 20) for _ in "RGB"]
    return encode_image(Image.merge("RGB", bands).resize((width, height)), quality=80)


def decode_image(content):
    return Image.open(BytesIO(content))
