"""Converts an uploaded image to the stored form: an upright, square JPEG without metadata."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from common.errors import InvalidInputError

PHOTO_SIZE = (512, 512)
JPEG_QUALITY = 88
# The JPEG plugin also opens MPO, the multi-picture JPEG that phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 65_000_000
# A JPEG is decoded at a reduced scale; PNG and WebP take 4 bytes of memory for every pixel.
MAX_DECODED_PIXEL_COUNT = 25_000_000

UNREADABLE_MESSAGE = "We couldn't read that photo. Choose a JPEG, PNG or WebP."
TOO_MANY_PIXELS_MESSAGE = "That photo has too many pixels. Choose a smaller one."


def check_pixel_count(image: Image.Image, max_pixel_count: int) -> None:
    if image.width * image.height > max_pixel_count:
        raise Image.DecompressionBombError(f"size {image.size} exceeds {max_pixel_count} pixels")


def convert_to_rgba(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples at 255 and does not scale them.
        image = image.point(lambda sample: sample / 257).convert("L")
        image.info.clear()
    return image.convert("RGBA")


def apply_orientation(image: Image.Image) -> None:
    exif = image.getexif()
    # `exif_transpose` serializes the other tags again, and raises if one is malformed.
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_image(upload: IO[bytes]) -> Image.Image:
    """Returns the first frame of `upload`, upright and in RGBA mode."""
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        check_pixel_count(image, MAX_PIXEL_COUNT)
        image.draft(None, PHOTO_SIZE)
        check_pixel_count(image, MAX_DECODED_PIXEL_COUNT)
        apply_orientation(image)
        return convert_to_rgba(image)


def process_photo(upload: IO[bytes]) -> bytes:
    try:
        image = decode_image(upload)
    except Image.DecompressionBombError as error:
        raise InvalidInputError("invalid_photo", TOO_MANY_PIXELS_MESSAGE, field="photo") from error
    except Exception as error:
        # Pillow reports corrupt input as OSError, SyntaxError, ValueError, struct.error and more.
        raise InvalidInputError("invalid_photo", UNREADABLE_MESSAGE, field="photo") from error

    square = ImageOps.fit(image, PHOTO_SIZE, Image.Resampling.LANCZOS)
    # A new image inherits no EXIF data, color profile or comment.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
