from io import BytesIO
from tempfile import TemporaryFile

from PIL import Image, ImageOps

from app.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 2 * 1024 * 1024
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 85


def decode_jpeg(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=["JPEG"]) as image:
        # Opening reads only the header, so this precedes any pixel decoding.
        if max(image.size) > MAX_SIDE_PIXELS:
            raise ApiError(ErrorCode.INVALID_PHOTO, f"file exceeds {MAX_SIDE_PIXELS} px per side.")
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
