from typing import Annotated

from pydantic import Field

from featherline.core.schemas import RequestSchema
from featherline.modules.entries.forms import BlankAsNone


class ReviewEntryRequest(RequestSchema):
    reason: Annotated[Annotated[str, Field(max_length=500)] | None, BlankAsNone] = None
