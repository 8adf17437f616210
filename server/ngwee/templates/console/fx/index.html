{% extends "console/base.html" %}
{% import "console/jobs/_macros.html" as jobs_ui %}
{% set section = "fx" %}
{% block title %}Exchange rates{% endblock %}
{% block subtitle %}Kwacha for one unit of each currency, midway between Buy and Sale.{% endblock %}
{% block content %}
<div class="columns">
  <section class="stack">
    {{ ui.section_header("Upload a file") }}
    {% call ui.post_form(class_name="card stack", has_file=true) %}
      <p class="secondary">Choose the Bank of Zambia's workbook of average exchange rates, just as you downloaded it. You see what would change before anything is saved.</p>
      {{ ui.file_field(form.file, limits.MAX_FILE_BYTES, ".xlsx,.csv,.tsv,.txt") }}
      {{ ui.button("Check the file", icon_name="arrow-up-tray") }}
      <p class="caption">The workbook has no yuan: enter it by hand, or upload a file with the columns <code>date,currency,zmw_per_unit</code>. Up to {{ limits.MAX_FILE_BYTES | megabytes }} and {{ limits.MAX_ROW_COUNT | counted("row") }}.</p>
    {% endcall %}
    <a class="button" href="{{ url_for('.edit_day') }}">{{ icon("pencil-square") }}Enter rates by hand</a>
  </section>
  <section class="stack">
    {{ ui.section_header("On phones now") }}
    {% include "console/fx/_rate_ages.html" %}
  </section>
</div>
{% if recent_imports %}
<section class="stack">
  {{ ui.section_header("Recent uploads") }}
  <ul class="card list">
    {% for rate_import in recent_imports %}
    {% call ui.list_row(rate_import.file_name, rate_import.uploaded_at | datetime, url_for(".show_import", import_id=rate_import.id)) %}
      {{ jobs_ui.status_pill(rate_import.job) if rate_import.job else ui.pill("Not imported", "warning") }}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endblock %}
