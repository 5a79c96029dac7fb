from io import BytesIO
from tempfile import TemporaryFile

from PIL import ExifTags, Image, ImageOps

from app.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 85
# Decoding passes over the image once per scan. An ordinary file has about ten at most.
MAX_SCAN_COUNT = 100
SCAN_MARKER = b"\xff\xda"


def decode_jpeg(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=["JPEG"]) as image:
        # Opening reads only the header, so this precedes any pixel decoding.
        if max(image.size) > MAX_SIDE_PIXELS:
            raise ApiError(ErrorCode.INVALID_PHOTO, f"file exceeds {MAX_SIDE_PIXELS} px per side.")
        if data.count(SCAN_MARKER) > MAX_SCAN_COUNT:
            raise ApiError(ErrorCode.INVALID_PHOTO, f"file exceeds {MAX_SCAN_COUNT} scans.")
        # exif_transpose rewrites the other tags, and fails on a mistyped one.
        exif = image.getexif()
        for tag in set(exif) - {ExifTags.Base.Orientation}:
            del exif[tag]
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGB")


def normalize_jpeg(data: bytes) -> bytes:
    """Re-encode a JPEG as upright RGB without metadata."""
    if len(data) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    try:
        image = decode_jpeg(data)
    except ApiError:
        raise
    except Exception:
        # Pillow reports a corrupt file with many exception types.
        raise ApiError(ErrorCode.INVALID_PHOTO) from None
    image.info.clear()
    # Pillow releases the GIL only when it encodes to a real file; a BytesIO would stall requests.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        output.seek(0)
        return output.read()
