{% extends "console/standalone.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div class="card empty-state">
  {{ ui.tile(icon_name, "warning") }}
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
  <a class="button button-primary" href="{{ url_for('console.show_dashboard') }}">Go to the overview</a>
</div>
{% endblock %}
