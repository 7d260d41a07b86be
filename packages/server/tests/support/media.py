from io import BytesIO

from PIL import Image

from featherline.modules.media.service import create_upload


def encode_image(image=None, image_format="JPEG", **save_options):
    buffer = BytesIO()
    (image or Image.new("RGB", (60, 40), "teal")).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def create_upload_url(user):
    return create_upload(encode_image(), user).url
