{% extends "console/packs/base.html" %}
{% set section = "overview" %}
{% block title %}Overview{% endblock %}
{% block content %}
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

<div class="columns">
  <div class="stack">
    {{ packs.scheduled_section(scheduled_workspaces) }}
    {% if pack %}
    <section class="stack">
      {{ ui.section_header("Needs attention") }}
      <ul class="card list">
        {% for table in stale_tables %}
        {{ ui.list_row(table.title, table.reason, url_for("tables.edit_table", table_id=table.table_id), *(("exclamation-circle", "error") if table.is_expired else ("clock", "warning"))) }}
        {% else %}
        {{ ui.list_row("Everything is up to date", "No table is expired or due for review.", icon_name="check-circle") }}
        {% endfor %}
      </ul>
    </section>
    {% endif %}
    {% if unconfirmed_tables %}
    <section class="stack">
      {{ ui.section_header("Unconfirmed figures") }}
      <ul class="card list">
        {% for table in unconfirmed_tables %}
        {{ ui.list_row(table.title, url=url_for("tables.edit_table", table_id=table.id)) }}
        {% endfor %}
      </ul>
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
