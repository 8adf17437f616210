"""The editor of one indicator point."""

from datetime import date, timedelta

from wtforms import HiddenField, SelectField, ValidationError
from wtforms.widgets import MonthInput

from ngwee.clock import get_today
from ngwee.console.forms import REQUIRED, ConsoleForm, IsoDateField
from ngwee.rate_packs import figures
from ngwee.rate_packs.console.fields import FigureField, build_source_choices, validate_year
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.parts import compute_fingerprint
from ngwee.rate_packs.schemas import MIN_INDICATOR_VALUE


class DailyPointForm(ConsoleForm):
    fingerprint = HiddenField()
    value = FigureField("Figure", "indicator", MIN_INDICATOR_VALUE, validators=[REQUIRED])
    period = IsoDateField("Date", [REQUIRED, validate_year])
    source = SelectField("Source")

    def validate_period(self, field: IsoDateField) -> None:
        if field.data and field.data > get_today():
            raise ValidationError("That is in the future.")

    def build_points(self, points: list[JsonObject]) -> list[JsonObject]:
        """Return `points` with the submitted point, which replaces one of the same period."""
        period = f"{self.period.data:{self.period.format[0]}}"
        points_by_period = {point["period"]: point for point in points}
        points_by_period[period] = points_by_period.get(period, {}) | {
            "indicator": points[0]["indicator"],
            "period": period,
            "value": self.value.data,
            "source": self.source.data,
        }
        return [points_by_period[period] for period in sorted(points_by_period)]


class MonthlyPointForm(DailyPointForm):
    period = IsoDateField(
        "Month",
        [REQUIRED, validate_year],
        format="%Y-%m",
        widget=MonthInput(),
        render_kw={"placeholder": "YYYY-MM"},
    )


def _parse_period(period: str) -> date:
    return date.fromisoformat(f"{period}-01" if figures.is_monthly_period(period) else period)


def create_indicator_form(
    points: list[JsonObject], corrected_point: JsonObject | None, sources: list[JsonObject]
) -> DailyPointForm:
    """Build the form for `corrected_point` or, without one, for the next period."""
    point = corrected_point or points[-1]
    is_monthly = figures.is_monthly_period(point["period"])
    period = _parse_period(point["period"])
    if corrected_point is None:
        today = get_today()
        period = min(min(period, today) + timedelta(days=31), today) if is_monthly else today
    form_class = MonthlyPointForm if is_monthly else DailyPointForm
    form = form_class(
        data={
            "fingerprint": compute_fingerprint(points),
            "period": period,
            "value": point["value"] if corrected_point else None,
            "source": point["source"],
        }
    )
    form.source.choices = build_source_choices(sources)
    return form
