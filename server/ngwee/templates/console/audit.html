{% extends "console/base.html" %}
{% set section = "audit" %}
{% block title %}Audit log{% endblock %}
{% block subtitle %}Who did what, newest first, in Zambian time.{% endblock %}
{% block content %}
{% set tiles = {"pack": ("archive-box", "success"), "draft": ("pencil-square", "info"), "evidence": ("camera", "copper"), "operator": ("user-circle", "neutral"), "fx": ("arrows-right-left", "violet")} %}
{% if page.items %}
<ul class="card list">
  {% for event in page %}
  {% set icon_name, tone = tiles.get(event.action.split(".")[0], ("cog-6-tooth", "neutral")) %}
  {{ ui.list_row(event.summary, event.actor ~ " · " ~ event.occurred_at | datetime, icon_name=icon_name, tone=tone) }}
  {% endfor %}
</ul>
{{ ui.pagination(page) }}
{% else %}
{{ ui.empty_state("clipboard-document-list", "Nothing recorded yet", "Sign-ins, edits and publications will be listed here.") }}
{% endif %}
{% endblock %}
