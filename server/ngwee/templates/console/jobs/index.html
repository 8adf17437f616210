{% extends "console/base.html" %}
{% import "console/jobs/_macros.html" as jobs_ui %}
{% set section = "jobs" %}
{% block title %}Jobs{% endblock %}
{% block subtitle %}Work that the server does in the background. Every operator gets an email if a job fails.{% endblock %}
{% block content %}
{{ jobs_ui.job_list(page.items) }}
{{ ui.pagination(page) }}
{% endblock %}
