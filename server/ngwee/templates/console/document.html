<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <title>{% block title %}{% endblock %} · Ngwee console</title>
    <link rel="icon" href="{{ url_for('static', filename='coin.svg') }}">
    {% for name in ["theme", "layout", "components", "lists", "forms"] %}
    <link rel="stylesheet" href="{{ url_for('static', filename=name ~ '.css') }}">
    {% endfor %}
    <script defer src="{{ url_for('static', filename='forms.js') }}"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
