{% extends "console/standalone.html" %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
{% call ui.post_form(class_name="card stack") %}
  <h1>Choose a new password</h1>
  {{ ui.field(form.new_password, autofocus=true) }}
  {{ ui.field(form.repeated_password) }}
  {{ ui.button("Change password") }}
{% endcall %}
{% endblock %}
