{% extends "console/standalone.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
{% call ui.post_form(class_name="card stack") %}
  <h1>Sign in</h1>
  <p class="secondary">Keep the rates, fees and tariffs in the Ngwee app up to date.</p>
  {{ ui.flashed_messages() }}
  {{ ui.form_errors(form) }}
  {{ ui.field(form.email, autofocus=true) }}
  {{ ui.field(form.password) }}
  {{ ui.button("Sign in") }}
{% endcall %}
<a class="text-link" href="{{ url_for('accounts.request_password_reset') }}">Forgot your password?</a>
{% endblock %}
