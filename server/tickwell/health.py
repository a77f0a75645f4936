from marshmallow import fields
from sqlalchemy import select

from tickwell.api import Blueprint, Schema
from tickwell.extensions import db, get_redis

blueprint = Blueprint("health", __name__)


class HealthSchema(Schema):
    status = fields.String(required=True)


@blueprint.route("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when MySQL and Redis answer."""
    db.session.execute(select(1))
    get_redis().ping()
    return {"status": "ok"}
