"""The base classes of request and response bodies, and the validated field types they share."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100
MAX_INTEGER = 2**31 - 1


def _require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class Schema(BaseModel):
    """A camelCase body. OpenAPI lists every field as required, because a response contains them all."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_extra=_require_all_properties,
    )


class RequestSchema(Schema):
    """A body that is only ever received. OpenAPI lists a field with a default as optional."""

    model_config = ConfigDict(json_schema_extra=None)


def _validate_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise ValueError(f"year must be in {MIN_YEAR}..{MAX_YEAR}, got {year}")


def _validate_date(value: date) -> date:
    _validate_year(value.year)
    return value


def _validate_instant(value: datetime) -> datetime:
    _validate_year(value.year)
    return value.astimezone(UTC)


def _format_instant(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, with more digits only when `value` has them."""
    timespec = "microseconds" if value.microsecond % 1000 else "milliseconds"
    return value.isoformat(timespec=timespec).replace("+00:00", "Z")


_get_time_zone_names = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/London")
    return name


# Trimmed text without NUL, which PostgreSQL cannot store. Bound its length, in code points, at the
# field: `Annotated[Text, Field(min_length=1, max_length=100)]`.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
# A non-negative integer that fits an INTEGER column.
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
# A finite, non-negative quantity such as grams or metres.
Amount = Annotated[float, Field(ge=0, le=1_000_000, allow_inf_nan=False)]
Instant = Annotated[
    AwareDatetime, AfterValidator(_validate_instant), PlainSerializer(_format_instant, when_used="json")
]
LocalDate = Annotated[date, AfterValidator(_validate_date)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)]
