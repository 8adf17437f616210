{% extends "console/base.html" %}
{% set section = "account" %}
{% block title %}Your account{% endblock %}
{% block subtitle %}{{ get_current_operator().email }}{% endblock %}
{% block content %}
{% call ui.post_form(class_name="card stack narrow") %}
  <h2>Change your password</h2>
  <p class="secondary">This signs you out on every device.</p>
  <input hidden readonly autocomplete="username" value="{{ get_current_operator().email }}">
  {{ ui.field(form.current_password) }}
  {{ ui.field(form.new_password) }}
  {{ ui.field(form.repeated_password) }}
  {{ ui.button("Change password") }}
{% endcall %}
{% endblock %}
