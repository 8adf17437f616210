"""Request and response schemas of the exchange-rate endpoints."""

from marshmallow import EXCLUDE, Schema, fields, validate

from ngwee.fx.currencies import CURRENCIES
from ngwee.fx.importer.rules.value_range import MAX_RATE, MIN_RATE
from ngwee.rate_packs.schemas import OpenSchema

RANGE_MONTH_COUNTS = {"1M": 1, "1Y": 12, "5Y": 60, "all": None}
# The inverse of the highest rate that the importer accepts.
MIN_INVERSE = validate.Range(min=float(1 / MAX_RATE))
# apispec does not convert marshmallow's Tuple field.
POINT_JSON_SCHEMA = {
    "type": "array",
    "prefixItems": [
        {"type": "string", "format": "date"},
        {"type": "number", "minimum": float(MIN_RATE)},
    ],
    "minItems": 2,
    "maxItems": 2,
}


FxRatesSchema = OpenSchema.from_dict(
    {currency: fields.Float(validate=MIN_INVERSE) for currency in CURRENCIES}, name="FxRatesSchema"
)
FxRateDatesSchema = OpenSchema.from_dict(
    {currency: fields.Date() for currency in CURRENCIES}, name="FxRateDatesSchema"
)


class FxLatestSchema(OpenSchema):
    date = fields.Date(required=True, metadata={"description": "The newest of rateDates."})
    fetched_at = fields.DateTime(
        required=True,
        data_key="fetchedAt",
        metadata={"description": "When these rates last changed on the server."},
    )
    rates = fields.Nested(
        FxRatesSchema,
        required=True,
        metadata={"description": "Foreign units per kwacha. A currency with no data is absent."},
    )
    rate_dates = fields.Nested(
        FxRateDatesSchema,
        required=True,
        data_key="rateDates",
        metadata={"description": "The date of each currency's rate."},
    )
    previous_rates = fields.Nested(
        FxRatesSchema,
        required=True,
        data_key="previousRates",
        metadata={"description": "Each currency's observation before its newest."},
    )


class FxHistoryQuerySchema(Schema):
    class Meta:
        unknown = EXCLUDE

    pair = fields.String(required=True, validate=validate.OneOf(CURRENCIES))
    range = fields.String(required=True, validate=validate.OneOf(list(RANGE_MONTH_COUNTS)))


class FxHistorySchema(OpenSchema):
    pair = fields.String(required=True, validate=validate.OneOf(CURRENCIES))
    points = fields.Raw(
        required=True,
        metadata={
            "description": "[date, kwacha per unit] pairs, oldest first.",
            "type": "array",
            "items": POINT_JSON_SCHEMA,
        },
    )
