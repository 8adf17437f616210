"""The crash report request. It has no free-text field, and unknown fields are refused."""

from marshmallow import RAISE, Schema, ValidationError, fields, validate

from ngwee.schema_fields import is_storable_text

MAX_FRAME_COUNT = 30
POSITION_RANGE = validate.Range(0, 2**31 - 1)


def _validate_storable(text: str) -> None:
    if not is_storable_text(text):
        raise ValidationError("Must not contain NUL or an unpaired surrogate.")


def _create_text_field(max_length: int, data_key: str) -> fields.String:
    return fields.String(
        data_key=data_key,
        required=True,
        validate=[validate.Length(max=max_length), _validate_storable],
    )


class CrashFrameSchema(Schema):
    class Meta:
        unknown = RAISE

    function_name = _create_text_field(200, "functionName")
    file_name = _create_text_field(200, "fileName")
    line = fields.Integer(required=True, strict=True, validate=POSITION_RANGE)
    column = fields.Integer(required=True, strict=True, validate=POSITION_RANGE)


class CrashReportSchema(Schema):
    class Meta:
        unknown = RAISE

    error_type = _create_text_field(100, "errorType")
    frames = fields.List(
        fields.Nested(CrashFrameSchema),
        required=True,
        validate=validate.Length(max=MAX_FRAME_COUNT),
    )
    screen = _create_text_field(100, "screen")
    app_version = _create_text_field(50, "appVersion")
    rate_pack_version = _create_text_field(50, "ratePackVersion")
    platform = fields.String(required=True, validate=validate.OneOf(["android", "ios", "other"]))
