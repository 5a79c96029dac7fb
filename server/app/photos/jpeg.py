from io import BytesIO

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
        return ImageOps.exif_transpose(image.convert("RGB"))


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
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
