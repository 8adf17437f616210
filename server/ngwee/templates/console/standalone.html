{# Layout of pages that need no session and no database. #}
{% extends "console/document.html" %}
{% import "console/macros.html" as ui %}

{% block body %}
<main class="standalone">
  {{ ui.brand() }}
  {% block content %}{% endblock %}
</main>
{% endblock %}
