{% extends "console/base.html" %}
{% set section = "crashes" %}
{% block title %}Crash reports{% endblock %}
{% block subtitle %}The last {{ retention_days }} days, grouped by cause. Reports hold nothing that a user typed.{% endblock %}
{% block content %}
{% for cause in causes %}
{% set report = cause.latest_report %}
<section class="card stack" id="cause-{{ report.cause_fingerprint }}">
  <div class="row-body">
    <div class="row-text">
      <h2>{{ report.error_type }} on {{ report.screen }}</h2>
      <span class="caption">Latest: {{ report.received_at | datetime }}</span>
    </div>
    {{ ui.pill(cause.report_count | counted("report"), "error") }}
  </div>
  <div class="pill-row">
    {{ ui.pill({"android": "Android", "ios": "iOS"}.get(report.platform, "Other platform")) }}
    {{ ui.pill("App " ~ report.app_version) }}
    {{ ui.pill("Pack " ~ report.rate_pack_version) }}
  </div>
  {% if report.frames %}
  <details class="options">
    <summary>Stack frames {{ icon("chevron-down", 16) }}</summary>
    <ol>
      {% for frame in report.frames %}
      <li><code>{{ frame.function_name }} <span class="secondary">{{ frame.file_name }}:{{ frame.line }}:{{ frame.column }}</span></code></li>
      {% endfor %}
    </ol>
  </details>
  {% endif %}
</section>
{% else %}
{{ ui.empty_state("shield-check", "No crashes reported", "If the app fails on a phone, the cause appears here.", "success") }}
{% endfor %}
{% endblock %}
