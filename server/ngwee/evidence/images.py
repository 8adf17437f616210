"""Verification and re-encoding of uploaded photos."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

MAX_PHOTO_BYTES = 10_000_000
MAX_MEGAPIXELS = 25
# Only these decoders ever see an upload.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_SIZE = (2400, 2400)
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85


class InvalidPhotoError(Exception):
    """A photo cannot be attached. The message is written for operators."""


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes


def encode_photo(stream: IO[bytes]) -> EncodedPhoto:
    """Return upright JPEGs that hold the pixels of `stream` and none of its metadata."""
    pixel_limit_message = f"That photo is over {MAX_MEGAPIXELS} megapixels. Send a smaller one."
    try:
        with Image.open(stream, formats=ACCEPTED_FORMATS) as upload:
            # Only the header has been read so far.
            if upload.width * upload.height > MAX_MEGAPIXELS * 1_000_000:
                raise InvalidPhotoError(pixel_limit_message)
            upload.thumbnail(IMAGE_SIZE)
            pixels = ImageOps.exif_transpose(upload).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError(pixel_limit_message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("That is not a complete JPEG, PNG or WebP picture.") from error
    # A new image has no EXIF, XMP, comment or colour profile to carry over.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    image_content = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(image_content, _encode_jpeg(image))


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
