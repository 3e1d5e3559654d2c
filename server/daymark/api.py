"""flask-smorest, adapted to the API's conventions."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Flask
from flask_smorest import Api, Blueprint
from marshmallow import Schema, fields

from daymark.request_body import ArgumentsParser
from daymark.schemas import BaseSchema
from daymark.transactions import commit_transaction

API_PREFIX = "/api"

View = Callable[..., Any]


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.String(), required=True, data_key="fields"
    )


class DaymarkApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


class ApiBlueprint(Blueprint):  # type: ignore[misc]
    """A blueprint whose views each run in one transaction, committed before the response."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema_class: type[Schema], **options: Any) -> Callable[[View], View]:
        """Instantiate `schema_class` once. webargs would do so for each request."""
        decorator: Callable[[View], View] = super().arguments(schema_class(), **options)
        return decorator

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: View, **options: Any
    ) -> None:
        @wraps(view_func)
        def run_in_transaction(**arguments: Any) -> Any:
            response = view_func(**arguments)
            commit_transaction()
            return response

        super().add_url_rule(rule, endpoint, run_in_transaction, **options)


def register_api(app: Flask, blueprints: list[ApiBlueprint]) -> DaymarkApi:
    api = DaymarkApi(
        app, spec_kwargs={"title": "Daymark API", "version": "1", "openapi_version": "3.1.0"}
    )
    api.spec.components.security_scheme("accessToken", {"type": "http", "scheme": "bearer"})
    api.spec.options["security"] = [{"accessToken": []}]
    for blueprint in blueprints:
        api.register_blueprint(blueprint, url_prefix=API_PREFIX)
    return api
