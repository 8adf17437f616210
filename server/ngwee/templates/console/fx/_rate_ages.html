{% import "console/macros.html" as ui %}
{% set statuses = list_currency_statuses() %}
{% if statuses | selectattr("newest_rate") | list %}
<ul class="card list">
  {% for status in statuses %}
  {% set rate = status.newest_rate %}
  {% set detail = "K%s · %s" | format(rate.zmw_per_unit, rate.day | date) if rate else none %}
  {% call ui.list_row(status.name, detail, url_for("fx_console.edit_day")) %}
    {% set age_text = "No rate" if not rate else "Today" if status.age_days < 1 else (status.age_days | counted("day")) ~ " old" %}
    {{ ui.pill(age_text, *(("warning", "exclamation-triangle") if status.is_stale else ("success", "check"))) }}
  {% endcall %}
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("arrows-right-left", "No exchange rates yet", "Upload the Bank of Zambia's workbook to load every day since 2006.") }}
{% endif %}
