{% extends "console/fx/_import_page.html" %}
{% import "console/fx/_macros.html" as fx_ui %}
{% set section = "fx" %}
{% set job = rate_import.job %}
{% block title %}{{ {"succeeded": "Rates imported", "failed": "Import failed"}.get(job.status, "Importing") }}{% endblock %}
{% block head %}
{{ super() }}
{% if not job.is_finished %}
<script defer src="{{ url_for('static', filename='import-progress.js') }}"></script>
<noscript><meta http-equiv="refresh" content="3"></noscript>
{% endif %}
{% endblock %}
{% block content %}
{% if job.status == "succeeded" %}
<div class="card stack">
  {{ ui.notice("success", "The rates are saved and live.") }}
  {{ fx_ui.count_stats(counts, ["Added", "Changed", "Already there", "Skipped"]) }}
</div>
{{ fx_ui.skipped_list("Skipped, last row first", rate_import.skipped_cells | reverse | list) }}
{% elif job.status == "failed" %}
{% call ui.empty_state("exclamation-circle", "No rate was changed", job.summary, "error") %}
  {{ ui.post_button(url_for(".confirm_import", import_id=rate_import.id), "Try again", "primary", "arrow-path") }}
{% endcall %}
{% else %}
<div id="import-progress" class="card stack narrow" data-job-id="{{ job.id }}" data-csrf-token="{{ csrf_token() }}">
  <h2 id="import-status" role="status">{{ "Waiting to start…" if job.status == "queued" else "Saving the rates…" }}</h2>
  <progress value="0" aria-labelledby="import-status"></progress>
  <p class="caption">You can leave this page; the import carries on. Phones get all of the rates together, when it ends.</p>
</div>
{% endif %}
{% endblock %}
