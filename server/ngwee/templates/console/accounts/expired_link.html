{% extends "console/standalone.html" %}
{% block title %}This link has expired{% endblock %}
{% block content %}
{% call ui.empty_state("link-slash", self.title(), "A reset link works once, and only for a short time.", tone="warning") %}
<a class="button button-primary" href="{{ url_for('accounts.request_password_reset') }}">Get a new link</a>
{% endcall %}
{% endblock %}
