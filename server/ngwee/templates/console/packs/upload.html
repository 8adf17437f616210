{% extends "console/packs/base.html" %}
{% set section = "packs" %}
{% block title %}Upload a pack file{% endblock %}
{% block back %}{{ ui.back_link(url_for("packs.list_packs"), "Published packs") }}{% endblock %}
{% block subtitle %}For what the editor doesn’t cover: a new table, source or guide.{% endblock %}
{% block content %}
<div class="stack narrow">
  {{ packs.problem_list("This file can’t be used", form.form_errors) }}
  {% call ui.post_form(class_name="card stack", has_file=true) %}
    {{ ui.file_field(form.pack_file, max_bytes, ".json,application/json") }}
    <p class="caption">JSON, up to {{ max_bytes | megabytes }}. You will see the differences before anything is published.</p>
    {{ ui.button("Check and review") }}
  {% endcall %}
  {% if published_pack %}
  <a class="button" href="{{ url_for('packs.download_pack', version=published_pack.version) }}">{{ icon("arrow-down-tray") }}Download the published pack</a>
  {% endif %}
</div>
{% endblock %}
