import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api_user import get_error
from tests.support.images import create_image, encode_image

# The transposition that a camera applies to the pixels for each EXIF orientation.
CAMERA_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_oriented_jpeg(orientation):
    """Encode a landscape picture whose top left quarter is white."""
    image = Image.new("L", (64, 32))
    image.paste(255, (0, 0, 32, 16))
    transposition = CAMERA_TRANSPOSITIONS[orientation]
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(
        image if transposition is None else image.transpose(transposition), exif=exif
    )


def create_jpeg_declaring(side):
    data = create_image()
    size_offset = data.index(b"\xff\xc0") + 5
    return data[:size_offset] + struct.pack(">HH", side, side) + data[size_offset + 4 :]


def create_jpeg_with_repeated_scan(count):
    data = create_image(progressive=True)
    last_scan = data[data.rindex(b"\xff\xda") : -2]
    return data[:-2] + last_scan * count + data[-2:]


def create_exif_with_text_resolution():
    orientation = struct.pack(">HHIHH", ExifTags.Base.Orientation, 3, 1, 6, 0)
    resolution = struct.pack(">HHI4s", ExifTags.Base.XResolution, 2, 4, b"abc")
    return b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + orientation + resolution + bytes(4)


async def store_and_download(user, data):
    photo_id = (await user.send_photo(data)).raise_for_status().json()["id"]
    return (await user.send("GET", f"/photos/{photo_id}")).content


VALID_JPEGS = {
    "baseline": create_image(),
    "largest": create_image((1600, 1600)),
    "progressive": create_image(progressive=True),
    "greyscale": create_image(mode="L"),
    "CMYK": create_image(mode="CMYK"),
    "multi-picture": create_image(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]
    ),
    "mistyped EXIF tag": create_image(exif=create_exif_with_text_resolution()),
    "corrupt EXIF": create_image(exif=b"Exif\x00\x00MM\x00*\xff\xff\xff\xff"),
}

INVALID_FILES = {
    "empty": (b"", 422, "invalid_photo"),
    "truncated": (create_image((400, 300))[:5000], 422, "invalid_photo"),
    "PNG": (create_image(image_format="PNG"), 422, "invalid_photo"),
    "too wide": (create_image((1601, 10)), 422, "invalid_photo"),
    "huge declared size": (create_jpeg_declaring(65_000), 422, "invalid_photo"),
    "too many scans": (create_jpeg_with_repeated_scan(200), 422, "invalid_photo"),
    "one byte over": (bytes(2 * 1024 * 1024 + 1), 413, "payload_too_large"),
    "oversized body": (bytes(5_000_000), 413, "payload_too_large"),
}


@pytest.mark.filterwarnings("ignore:Corrupt EXIF")
@pytest.mark.parametrize("data", VALID_JPEGS.values(), ids=VALID_JPEGS)
async def test_ordinary_jpeg_is_stored_as_rgb(user, data):
    image = Image.open(BytesIO(await store_and_download(user, data)))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize("orientation", CAMERA_TRANSPOSITIONS)
async def test_photo_is_stored_upright(user, orientation):
    stored = await store_and_download(user, create_oriented_jpeg(orientation))

    image = Image.open(BytesIO(stored)).convert("L")
    assert image.size == (64, 32)
    assert image.getpixel((8, 4)) > 200


async def test_photo_is_stored_without_metadata(user):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    data = create_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    assert b"private" not in await store_and_download(user, data)


@pytest.mark.parametrize(("data", "status", "code"), INVALID_FILES.values(), ids=INVALID_FILES)
async def test_invalid_file_is_rejected_and_not_stored(server, user, data, status, code):
    response = await user.send_photo(data)

    assert get_error(response) == (status, code)
    assert server.list_photo_files() == []


async def test_another_users_photo_cannot_be_read(user, other_user):
    response = await user.send("GET", f"/photos/{await other_user.upload_photo()}")

    assert get_error(response) == (404, "photo_not_found")


async def test_another_users_photo_cannot_be_attached(user, other_user):
    response = await user.send_question(photoId=await other_user.upload_photo())

    assert get_error(response) == (404, "photo_not_found")


async def test_photo_cannot_be_attached_twice(user):
    photo_id = await user.upload_photo()
    await user.ask(photoId=photo_id)

    assert get_error(await user.send_question(photoId=photo_id)) == (404, "photo_not_found")
