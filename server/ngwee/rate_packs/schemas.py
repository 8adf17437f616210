"""Field-level rules of a rate pack. Rules across fields are in ngwee.rate_packs.validation."""

from marshmallow import INCLUDE, Schema, fields, validate

from ngwee.schema_fields import JsonDate, JsonNumber, JsonTimestamp, PrintableRegexp

SCHEMA_VERSION = 1
MAX_NUMBER = 1_000_000_000
MIN_INDICATOR_VALUE = -100
VERSION_PATTERN = r"^[0-9]{4}\.[0-9]{2}\.[0-9]{2}\.[0-9]{2}$"
TABLE_KINDS = ("bands", "flat", "tiered", "fee-grid", "values")
TABLE_UNITS = ("percent", "price", "kwacha", "number", "date")
VERIFICATION_STATUSES = ("official", "corroborated", "single-source", "unconfirmed")

NOT_EMPTY = validate.Length(min=1, error="Must not be empty.")
NUMBER_RANGE = validate.Range(0, MAX_NUMBER, error="Must be between {min:,} and {max:,}.")


class OpenSchema(Schema):
    """Accepts unknown fields, so that a newer pack stays readable."""

    class Meta:
        unknown = INCLUDE


class RateRowSchema(OpenSchema):
    lower_bound = JsonNumber(data_key="from", required=True, validate=NUMBER_RANGE)
    to = JsonNumber(required=True, allow_none=True, validate=NUMBER_RANGE)
    rate = JsonNumber(required=True, validate=NUMBER_RANGE)
    fixed = JsonNumber(required=True, validate=NUMBER_RANGE)
    key = fields.String(validate=NOT_EMPTY)
    label = fields.String()
    date = JsonDate()
    as_of = JsonDate(data_key="asOf")


class RateRevisionSchema(OpenSchema):
    as_of = JsonDate(data_key="asOf", required=True)
    rows = fields.List(fields.Nested(RateRowSchema), required=True, validate=NOT_EMPTY)
    source_ids = fields.List(fields.String(), data_key="sourceIds", required=True)
    verification_status = fields.String(
        data_key="verificationStatus", validate=validate.OneOf(VERIFICATION_STATUSES)
    )


class RateTableSchema(RateRevisionSchema):
    id = fields.String(required=True, validate=NOT_EMPTY)
    title = fields.String(required=True, validate=NOT_EMPTY)
    kind = fields.String(required=True, validate=validate.OneOf(TABLE_KINDS))
    unit = fields.String(required=True, validate=validate.OneOf(TABLE_UNITS))
    verification_status = fields.String(
        data_key="verificationStatus", required=True, validate=validate.OneOf(VERIFICATION_STATUSES)
    )
    valid_until = JsonDate(data_key="validUntil")
    review_interval_days = fields.Integer(
        data_key="reviewIntervalDays", strict=True, validate=validate.Range(1, MAX_NUMBER)
    )
    history = fields.List(fields.Nested(RateRevisionSchema))


class SourceSchema(OpenSchema):
    id = fields.String(required=True, validate=NOT_EMPTY)
    authority = fields.String(required=True, validate=NOT_EMPTY)
    title = fields.String(required=True, validate=NOT_EMPTY)
    url = fields.String(
        required=True,
        validate=PrintableRegexp(
            r"^https://[^\s/]\S*$", error="Must be a link that starts with https://."
        ),
    )


class IndicatorPointSchema(OpenSchema):
    indicator = fields.String(required=True, validate=NOT_EMPTY)
    period = fields.String(
        required=True,
        validate=PrintableRegexp(
            r"^[0-9]{4}-[0-9]{2}(-[0-9]{2})?$", error="Must be written as YYYY-MM or YYYY-MM-DD."
        ),
    )
    value = JsonNumber(required=True, validate=validate.Range(MIN_INDICATOR_VALUE, MAX_NUMBER))
    source = fields.String(required=True)


class GuideSchema(OpenSchema):
    id = fields.String(required=True, validate=NOT_EMPTY)
    title = fields.String(required=True, validate=NOT_EMPTY)
    body_markdown = fields.String(data_key="bodyMarkdown", required=True)
    updated_at = JsonDate(data_key="updatedAt", required=True)


class RatePackSchema(OpenSchema):
    schema_version = fields.Integer(
        data_key="schemaVersion",
        required=True,
        strict=True,
        validate=validate.Range(
            SCHEMA_VERSION, SCHEMA_VERSION, error="This server reads only version {max}."
        ),
    )
    version = fields.String(
        required=True,
        validate=PrintableRegexp(VERSION_PATTERN, error="Must be written as YYYY.MM.DD.NN."),
    )
    effective_date = JsonDate(data_key="effectiveDate", required=True)
    fetched_at = JsonTimestamp(data_key="fetchedAt", required=True)
    tables = fields.Dict(keys=fields.String(), values=fields.Nested(RateTableSchema), required=True)
    sources = fields.List(fields.Nested(SourceSchema), required=True)
    indicators = fields.List(fields.Nested(IndicatorPointSchema), required=True)
    guides = fields.List(fields.Nested(GuideSchema), required=True)
