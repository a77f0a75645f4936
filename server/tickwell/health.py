from marshmallow import fields
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tickwell.api import Blueprint, Schema
from tickwell.errors import ApiError
from tickwell.extensions import db, get_redis, limiter

blueprint = Blueprint("health", __name__)


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.route("/health")
@limiter.exempt
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when MySQL and Redis answer."""
    try:
        db.session.execute(select(1))
        get_redis().ping()
    except (OperationalError, RedisError) as error:
        raise ApiError(503, "unavailable", "The service is temporarily unavailable.") from error
    return {"status": "ok"}
