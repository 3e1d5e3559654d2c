"""The base schema and the fields that features share."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

# NUL and unpaired surrogates, which PostgreSQL cannot store.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
# The characters that JavaScript's trim() removes, so that the app measures the same length.
WHITESPACE = (
    " \t\n\v\f\r\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
MIN_YEAR = 1900
MAX_YEAR = 2200


def clean_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text).strip(WHITESPACE)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """Uses camelCase keys in JSON and snake_case keys in Python."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class Text(fields.String):
    """A trimmed string whose length is counted in code points."""

    def __init__(self, min_length: int = 0, max_length: int = 200, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        bounds = "{min} to {max}" if min_length else "at most {max}"
        self.validators.append(
            validate.Length(min_length or None, max_length, error=f"Enter {bounds} characters.")
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return clean_text(super()._deserialize(value, attr, data, **kwargs))


class EmailAddress(Text):
    """A trimmed, lower-case e-mail address."""

    def __init__(self, **kwargs: Any) -> None:
        is_email = validate.Email(error="Enter a valid e-mail address.")
        super().__init__(3, 254, validate=is_email, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class BoundedList(fields.List[Any]):
    """Checks the length before the items, so that an overlong list costs nothing to refuse."""

    def __init__(
        self,
        item_field: fields.Field[Any],
        max_length: int,
        *,
        min_length: int | None = None,
        error: str | None = None,
        **kwargs: Any,
    ) -> None:
        super().__init__(item_field, **kwargs)
        self.check_length = validate.Length(min_length, max_length, error=error)
        # OpenAPI's minItems and maxItems are derived from the validators.
        self.validators.append(self.check_length)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.check_length(value)
        return super()._deserialize(value, attr, data, **kwargs)


class Timestamp(fields.AwareDateTime):
    """An ISO 8601 timestamp with an offset, loaded as UTC."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, attr, data, **kwargs)
        check_year(timestamp.year)
        return timestamp.astimezone(UTC)


class CalendarDate(fields.Date):
    """An ISO 8601 date without a time."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(lambda value: check_year(value.year))


class WallTime(fields.Time):
    """A time of day as `HH:MM`, in the organization's time zone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", **kwargs)
        self.metadata = {
            **self.metadata,
            "pattern": r"^([01]\d|2[0-3]):[0-5]\d$",
            "format": "HH:MM",
        }


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        is_in_range = validate.Range(-90, 90, error="Latitude must be between -90 and 90.")
        super().__init__(validate=is_in_range, **kwargs)


class Longitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        is_in_range = validate.Range(-180, 180, error="Longitude must be between -180 and 180.")
        super().__init__(validate=is_in_range, **kwargs)


def check_year(year: int) -> None:
    """Refuse years near the limits of `datetime`, where date arithmetic overflows."""
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValidationError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}.")


def create_list_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the `{items, nextCursor}` schema for `item_schema`. Call it once for each schema."""
    return type(
        item_schema.__name__.removesuffix("Schema") + "ListSchema",
        (BaseSchema,),
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True, dump_default=None),
        },
    )


def create_sort_field(*sort_keys: str) -> fields.String:
    """Accept each of `sort_keys`, with `-` for descending order. The first is the default."""
    choices = [prefix + key for key in sort_keys for prefix in ("", "-")]
    return fields.String(load_default=sort_keys[0], validate=validate.OneOf(choices))
