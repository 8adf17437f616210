{% extends "console/base.html" %}
{% set section = "rates" %}
{% block title %}Attach a photo{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.edit_table", table_id=table.id), table.title) }}{% endblock %}
{% block subtitle %}A tariff poster or notice that backs the figures. Only operators can see it.{% endblock %}
{% block content %}
{% call ui.post_form(class_name="card stack narrow", has_file=true) %}
  {{ ui.file_field(form.photo, max_bytes, "image/jpeg,image/png,image/webp") }}
  {{ ui.field(form.caption) }}
  {{ ui.button("Attach photo") }}
{% endcall %}
{% endblock %}
