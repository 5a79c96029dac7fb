from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image(size=(64, 48), mode="RGB", image_format="JPEG", **options):
    return encode_image(Image.effect_noise(size, 40).convert(mode), image_format, **options)
