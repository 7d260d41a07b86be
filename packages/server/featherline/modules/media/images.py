"""Validates and re-encodes images."""

from io import BytesIO

from PIL import ExifTags, Image

from featherline.core.errors import InvalidFieldsError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MALFORMED_IMAGE_ERRORS = (OSError, SyntaxError, ValueError, IndexError)
MAX_MEGAPIXELS = 50
JPEG_QUALITY = 85
TOO_MANY_PIXELS_MESSAGE = f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def reencode_image(content: bytes, max_side_pixels: int) -> bytes:
    """Return an upright JPEG without metadata, scaled down to at most `max_side_pixels` on each side."""
    try:
        image = decode_image(content, max_side_pixels)
    except Image.DecompressionBombError:
        raise TooLargeError(TOO_MANY_PIXELS_MESSAGE) from None
    except MALFORMED_IMAGE_ERRORS:
        raise InvalidFieldsError({"file": "Choose a JPEG, PNG or WebP photo"}) from None

    # A new image has none of the source's `info`, from which Pillow would copy the JPEG comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)

    buffer = BytesIO()
    canvas.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def decode_image(content: bytes, max_side_pixels: int) -> Image.Image:
    # `Image.open` reads only the header.
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooLargeError(TOO_MANY_PIXELS_MESSAGE)

    max_size = (max_side_pixels, max_side_pixels)
    image.draft("RGB", max_size)
    image.load()

    target_mode = "RGBA" if image.has_transparency_data else "RGB"
    if image.mode != target_mode:
        image = image.convert(target_mode)
    image.thumbnail(max_size)
    return apply_orientation(image)


def apply_orientation(image: Image.Image) -> Image.Image:
    """`ImageOps.exif_transpose` also serialises the other EXIF tags, and raises if one of them is malformed."""
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    return image if transposition is None else image.transpose(transposition)
