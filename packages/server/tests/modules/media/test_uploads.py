import re
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from featherline.modules.media.service import MAX_PHOTO_BYTES, create_upload
from featherline.modules.media.storage import get_thumbnail_path
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url, encode_image


def post_file(client, content):
    return client.post("/media", user=UserFactory(), data={"file": (BytesIO(content), "holiday.jpg")})


def fetch_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_upload_is_stored_as_jpeg_under_a_random_name(client, image_format, mode):
    response = post_file(client, encode_image(Image.new(mode, (60, 40)), image_format))

    assert response.status_code == 201
    assert re.fullmatch(r"/media/[0-9a-f-]{36}\.jpg", response.json["url"])
    assert fetch_image(client, response.json["url"]).format == "JPEG"


def test_upload_loses_its_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "MARKER"
    content = encode_image(exif=exif, comment="MARKER", xmp=b"MARKER", icc_profile=b"MARKER")

    url = post_file(client, content).json["url"]

    assert (content.count(b"MARKER"), client.get(url).data.count(b"MARKER")) == (4, 0)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied(client, orientation):
    image, exif = Image.new("L", (64, 32)), Image.Exif()
    image.paste(255, (0, 0, 16, 16))
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(image, exif=exif)
    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    stored_image = fetch_image(client, post_file(client, content).json["url"])

    assert (stored_image.size, stored_image.getbbox()) == (expected_image.size, expected_image.getbbox())


def test_malformed_exif_tag_is_ignored(client):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Artist: "Text"})
    # Renumbering the tag puts text where a rational number belongs.
    malformed_exif = exif.tobytes().replace(ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2))

    url = post_file(client, encode_image(exif=malformed_exif, dpi=(72, 72))).json["url"]

    assert fetch_image(client, url).size == (40, 60)


def test_transparency_becomes_white(client):
    url = post_file(client, encode_image(Image.new("RGBA", (8, 8)), "PNG")).json["url"]

    assert fetch_image(client, url).getpixel((0, 0)) == (255, 255, 255)


def test_image_and_thumbnail_are_scaled_down(client):
    url = post_file(client, encode_image(Image.new("RGB", (4096, 1024)))).json["url"]

    assert fetch_image(client, url).size == (2048, 512)
    assert fetch_image(client, url.replace(".jpg", ".thumb.jpg")).size == (400, 100)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image()[:-20], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_unreadable_file_returns_422(client, content):
    response = post_file(client, content)

    assert (response.status_code, response.json["fields"]) == (422, {"file": "Choose a JPEG, PNG or WebP photo"})


@pytest.mark.parametrize("data", [{"other": "text"}, {"file": "text"}])
def test_form_without_a_file_returns_422(client, data):
    response = client.post("/media", user=UserFactory(), data=data, content_type="multipart/form-data")

    assert (response.status_code, list(response.json["fields"])) == (422, ["file"])


@pytest.mark.parametrize(("extra_byte_count", "expected_status_code"), [(0, 201), (1, 413), (100_000, 413)])
def test_file_size_limit_is_10_megabytes(client, extra_byte_count, expected_status_code):
    content = encode_image().ljust(MAX_PHOTO_BYTES + extra_byte_count, b"\0")

    assert post_file(client, content).status_code == expected_status_code


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_pixel_limit_is_checked_before_decoding(client, size):
    header = encode_image(Image.new("1", size), "PNG")[:100]

    response = post_file(client, header)

    assert (response.status_code, response.json["code"]) == (413, "too_large")


def test_upload_requires_sign_in(client):
    assert client.post("/media", data={"file": (BytesIO(encode_image()), "photo.jpg")}).status_code == 401


def test_image_is_cached_for_a_year(client):
    response = client.get(create_upload_url(UserFactory()))

    assert (response.mimetype, response.cache_control.max_age) == ("image/jpeg", 365 * 24 * 3600)


def test_missing_thumbnail_falls_back_to_the_briefly_cached_image(client):
    upload = create_upload(encode_image(), UserFactory())
    image_content = client.get(upload.url).data
    get_thumbnail_path(upload.id).unlink()

    response = client.get(f"/media/{upload.id}.thumb.jpg")

    assert (response.data, response.cache_control.max_age) == (image_content, 60)
