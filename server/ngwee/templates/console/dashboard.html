{% extends "console/packs/base.html" %}
{% set section = "overview" %}
{% block title %}Overview{% endblock %}
{% block content %}
{% macro stale_section(title, tables, icon_name, tone) %}
{% if tables %}
<section class="stack">
  {{ ui.section_header(title) }}
  {% call(table) ui.expandable_list(tables) %}
  {% set url = url_for("tables.edit_indicator", name=table.table_id) if table.is_indicator else url_for("tables.edit_table", table_id=table.table_id) %}
  {{ ui.list_row(table.title, table.reason, url, icon_name, tone) }}
  {% endcall %}
</section>
{% endif %}
{% endmacro %}

{% set pack = workspace.published_pack %}
{% if pack %}
<section class="card card-highlight hero">
  <div class="row-text">
    <h2 class="caption"><strong>Live on phones</strong></h2>
    <a class="headline" href="{{ url_for('packs.show_pack', version=pack.version) }}">{{ pack.version }}</a>
    <span class="caption">{{ pack.summary }} · {{ pack.published_at | datetime }}</span>
  </div>
  <div class="button-row">
    <a class="button button-primary" href="{{ url_for('tables.list_tables') }}">{{ icon("pencil-square") }}Change a rate</a>
  </div>
</section>
{% else %}
{{ packs.no_pack_state() }}
{% endif %}

<div class="{{ 'columns' if pack else 'stack' }}">
  <div class="stack">
    {{ packs.scheduled_section(scheduled_workspaces) }}
    {% if pack and not stale_tables %}
    <section class="stack">
      {{ ui.section_header("Due for review") }}
      <ul class="card list">{{ ui.list_row("Everything is up to date", "No table is expired or due for review.", icon_name="check-circle") }}</ul>
    </section>
    {% endif %}
    {{ stale_section("Expired", stale_tables | selectattr("is_expired") | list, "exclamation-circle", "error") }}
    {{ stale_section("Due for review", stale_tables | rejectattr("is_expired") | list, "clock", "warning") }}
    {% if unconfirmed_tables %}
    <section class="stack">
      {{ ui.section_header("Unconfirmed") }}
      {% call(table) ui.expandable_list(unconfirmed_tables, 3) %}
      {{ ui.list_row(table.title, url=url_for("tables.edit_table", table_id=table.id), icon_name="question-mark-circle", tone="neutral") }}
      {% endcall %}
    </section>
    {% endif %}
  </div>
  <div class="stack">
    <section class="stack">
      {{ ui.section_header("Exchange rates", url_for("fx_console.show_rates"), "Update") }}
      {% include "console/fx/_rate_ages.html" %}
    </section>
    <section class="stack">
      {{ ui.section_header("Recent jobs", url_for("jobs_console.list_jobs")) }}
      {% include "console/jobs/_recent_jobs.html" %}
    </section>
    <section class="stack">
      {{ ui.section_header("Crash reports", url_for("crashes.list_causes")) }}
      <ul class="card list">
        {% for cause in crash_causes %}
        {% set report = cause.latest_report %}
        {{ ui.list_row(report.error_type ~ " on " ~ report.screen, cause.report_count | counted("report"), url_for("crashes.list_causes", _anchor="cause-" ~ report.cause_fingerprint), "bug-ant", "error") }}
        {% else %}
        {{ ui.list_row("No crashes reported", icon_name="shield-check") }}
        {% endfor %}
      </ul>
    </section>
  </div>
</div>
{{ packs.draft_bar(workspace) }}
{% endblock %}
