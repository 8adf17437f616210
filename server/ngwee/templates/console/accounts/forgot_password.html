{% extends "console/standalone.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
{% call ui.post_form(class_name="card stack") %}
  <h1>Reset your password</h1>
  <p class="secondary">We’ll email you a link to choose a new one.</p>
  {{ ui.field(form.email, autofocus=true) }}
  {{ ui.button("Send the link") }}
{% endcall %}
<a class="text-link" href="{{ url_for('accounts.sign_in') }}">Back to sign in</a>
{% endblock %}
