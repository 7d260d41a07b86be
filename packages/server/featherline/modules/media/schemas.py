from typing import Annotated

from pydantic import Field, PlainValidator, WithJsonSchema
from werkzeug.datastructures import FileStorage

from featherline.core.schemas import RequestSchema, ResponseSchema


def validate_uploaded_file(value: object) -> FileStorage:
    if not isinstance(value, FileStorage):
        raise ValueError("Choose a file")
    return value


UploadedFile = Annotated[
    FileStorage, PlainValidator(validate_uploaded_file), WithJsonSchema({"type": "string", "format": "binary"})
]
MediaUrl = Annotated[str, Field(min_length=1, max_length=200)]


class UploadMediaForm(RequestSchema):
    file: UploadedFile


class MediaResponse(ResponseSchema):
    url: str
