from typing import Literal
from uuid import UUID

from featherline.core.pagination import Page
from featherline.core.schemas import EmailAddress, RequestSchema, ResponseSchema
from featherline.modules.events.models import StaffRole


class AddStaffRequest(RequestSchema):
    email: EmailAddress
    role: Literal["organiser", "scorer"]


class StaffResponse(ResponseSchema):
    user_id: UUID
    email: str | None
    # Null until the person has changed something in the event, so that adding an address does not reveal whose it is.
    name: str | None
    role: StaffRole


class StaffPage(Page[StaffResponse]):
    pass
