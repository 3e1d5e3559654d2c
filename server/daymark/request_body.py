"""Reads JSON and multipart bodies."""

from typing import Any

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from webargs.multidictproxy import MultiDictProxy
from werkzeug.datastructures import CombinedMultiDict
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge


class ApiRequest(Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        """Werkzeug truncates a chunked body at `max_content_length` instead of refusing it."""
        data = super().get_data(*args, **kwargs)
        if self.content_length is None and len(data) == self.max_content_length:
            raise RequestEntityTooLarge
        return data

    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        try:
            return super().get_json(force, silent, cache)
        except RecursionError:
            if silent:
                return None
            raise BadRequest from None


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            # The nesting is too deep, or an integer has too many digits.
            raise BadRequest from None

    def load_files(self, req: Request, schema: Schema) -> MultiDictProxy:
        """Load a multipart body's files and fields together, as OpenAPI has one request body."""
        return MultiDictProxy(CombinedMultiDict([req.files, req.form]), schema)
