{% extends "console/packs/base.html" %}
{% set section = "rates" %}
{% block title %}Rates and fees{% endblock %}
{% block subtitle %}{% if workspace.parts %}Pick what changed. Nothing reaches phones until you publish.{% endif %}{% endblock %}

{% block content %}
{% macro table_section(title, tables) %}
{% if tables %}
<section class="stack">
  {{ ui.section_header(title) }}
  <ul class="card list">
    {% for table in tables %}
    {% set contents = figures.format_figure(table.rows[0], table.unit) if table.kind == "flat" else table.rows | length | counted("figure") %}
    {% call ui.list_row(table.title, contents ~ " · from " ~ table.asOf | date, url_for("tables.edit_table", table_id=table.id)) %}
      {% if "table:" ~ table.id in workspace.changed_keys %}{{ ui.pill("In your draft", "info") }}{% endif %}
      {% if stale_tables[table.id] %}{{ packs.staleness_pill(stale_tables[table.id]) }}{% endif %}
      {% if table.verificationStatus == "unconfirmed" %}{{ ui.pill("Unconfirmed") }}{% endif %}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{% if not workspace.parts %}
{{ packs.no_pack_state() }}
{% else %}
<form class="field" role="search">
  <div class="control">
    <span class="affix icon-affix">{{ icon("magnifying-glass") }}</span>
    <input type="search" name="q" value="{{ query }}" aria-label="Search rates and fees" placeholder="Search diesel, PAYE, ZESCO…">
  </div>
</form>
{{ table_section("Changes often", frequent_tables) }}
{% if latest_points %}
<section class="stack">
  {{ ui.section_header("Indicators") }}
  <ul class="card list">
    {% for name, point in latest_points.items() %}
    {% set description = figures.describe_indicator(name) %}
    {% call ui.list_row(description.title, description.format_value(point.value) ~ " · " ~ figures.format_period(point.period), url_for("tables.edit_indicator", name=name)) %}
      {% if "indicator:" ~ name in workspace.changed_keys %}{{ ui.pill("In your draft", "info") }}{% endif %}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{{ table_section("Taxes, fees and tariffs", other_tables) }}
{% if not (frequent_tables or latest_points or other_tables) %}
{% call ui.empty_state("magnifying-glass", "Nothing matches", "Try one word from the name of the tax, fee or product.") %}
<a class="button" href="{{ url_for('tables.list_tables') }}">Show everything</a>
{% endcall %}
{% endif %}
{{ packs.draft_bar(workspace) }}
{% endif %}
{% endblock %}
