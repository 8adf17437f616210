{# Layout of an upload's pages: its preview, its progress and its result. #}
{% extends "console/base.html" %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='exchange-rates.css') }}">{% endblock %}
{% block back %}{{ ui.back_link(url_for(".show_rates"), "Exchange rates") }}{% endblock %}
{% block subtitle %}{{ rate_import.file_name }} · uploaded {{ rate_import.uploaded_at | datetime }} by {{ rate_import.uploaded_by }}{% endblock %}
