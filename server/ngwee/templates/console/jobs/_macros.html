{% import "console/macros.html" as ui %}

{% macro status_pill(job) %}
{% set pills = {"queued": ("Waiting", "neutral", "clock"), "running": ("Running", "info", "arrow-path"), "succeeded": ("Done", "success", "check"), "failed": ("Failed", "error", "x-mark")} %}
{{ ui.pill(*pills[job.status]) }}
{% endmacro %}

{% macro job_list(jobs) %}
{% set tiles = {"import": ("arrow-up-tray", "violet"), "publication": ("calendar-days", "success"), "staleness": ("bell-alert", "copper"), "retention": ("trash", "neutral")} %}
{% if jobs %}
<ul class="card list">
  {% for job in jobs %}
  {% set icon_name, tone = tiles[job.kind] %}
  <li class="row job-row">
    {{ ui.tile(icon_name, tone) }}
    <div class="row-body">
      <div class="row-text">
        <strong>{{ job.title }}</strong>
        <span class="caption">{{ job.created_at | datetime }}</span>
      </div>
      {{ status_pill(job) }}
      {% if job.summary %}<p class="caption">{{ job.summary }}</p>{% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("cog-6-tooth", "No jobs yet", "Imports, scheduled publications and the daily checks will be listed here.") }}
{% endif %}
{% endmacro %}
