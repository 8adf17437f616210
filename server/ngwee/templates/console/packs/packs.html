{% extends "console/packs/base.html" %}
{% set section = "packs" %}
{% block title %}Published packs{% endblock %}
{% block actions %}
{%- if page.items %}<a class="button" href="{{ url_for('drafts.upload_pack') }}">{{ icon("arrow-up-tray") }}Upload a pack file</a>{% endif -%}
{% endblock %}
{% block content %}
{{ packs.scheduled_section(scheduled_workspaces) }}
{% if page.items %}
<section class="stack">
  {{ ui.section_header("Newest first") }}
  <ul class="card list">
    {% for pack in page %}
    {% set is_live = loop.first and page.page == 1 %}
    {% call ui.list_row(pack.version, pack.summary ~ " · " ~ pack.published_at | datetime, url_for("packs.show_pack", version=pack.version), "archive-box", "success" if is_live else "neutral") %}
      {% if is_live %}{{ ui.pill("Live", "success") }}{% endif %}
    {% endcall %}
    {% endfor %}
  </ul>
</section>
{{ ui.pagination(page) }}
{% else %}
{{ packs.no_pack_state() }}
{% endif %}
{% endblock %}
