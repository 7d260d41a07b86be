from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import db
from featherline.core.resources import get_redis
from featherline.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@allow_guests
@api_endpoint()
def get_health() -> HealthResponse:
    return HealthResponse()


@blueprint.get("/health/ready")
@allow_guests
@api_endpoint()
def get_readiness() -> HealthResponse:
    """Respond with 503 while PostgreSQL or Redis is unreachable."""
    db.session.execute(select(1))
    get_redis().ping()
    return HealthResponse()
