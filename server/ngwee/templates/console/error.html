{% extends "console/standalone.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div class="card empty-state">
  {{ ui.tile(icon_name, "warning") }}
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
  {% if request.method == "POST" %}
  <a class="button button-primary" href="{{ url_for('console.show_dashboard') }}" data-goes-back>Go back</a>
  {% elif status_code >= 500 %}
  <a class="button button-primary" href="">Try again</a>
  {% else %}
  <a class="button button-primary" href="{{ url_for('console.show_dashboard') }}">Go to the overview</a>
  {% endif %}
</div>
{% if request.endpoint == "accounts.sign_in" and status_code == 429 %}
<a class="text-link" href="{{ url_for('accounts.request_password_reset') }}">Reset your password to get in now</a>
{% endif %}
{% endblock %}
