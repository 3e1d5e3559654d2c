from marshmallow import fields

from daymark.schemas import BaseSchema, BoundedList, Latitude, Longitude

MAX_STOP_COUNT = 50


class RoutePointSchema(BaseSchema):
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class RouteRequestSchema(BaseSchema):
    origin = fields.Nested(RoutePointSchema, load_default=None)
    site_ids = BoundedList(
        fields.UUID(),
        MAX_STOP_COUNT,
        min_length=1,
        required=True,
        error="A route has {min} to {max} stops.",
    )


class RouteLegSchema(BaseSchema):
    distance_m = fields.Float(required=True)
    duration_minutes = fields.Float(required=True)
    points = fields.List(fields.Nested(RoutePointSchema), required=True)


class RouteSchema(BaseSchema):
    is_estimate = fields.Boolean(required=True)
    legs = fields.List(
        fields.Nested(RouteLegSchema),
        required=True,
        metadata={"description": "One leg to each site. Without an origin the first has none."},
    )
