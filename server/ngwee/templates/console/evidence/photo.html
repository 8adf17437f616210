{% extends "console/base.html" %}
{% set section = "rates" %}
{% block title %}{{ photo.caption or "Photo" }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.edit_table", table_id=photo.table_id), "Back to the table") }}{% endblock %}
{% block subtitle %}{{ photo.file_name }} · {{ photo.uploaded_by }} · {{ photo.uploaded_at | datetime }}{% endblock %}
{% block content %}
<img class="photo" src="{{ url_for('evidence.get_image', photo_id=photo.id) }}" alt="{{ photo.caption or photo.file_name }}">
<div class="button-row">
  <a class="button" href="{{ url_for('evidence.get_image', photo_id=photo.id) }}">{{ icon("arrows-pointing-out") }}Full size</a>
  {{ ui.post_button(url_for("evidence.delete_photo", photo_id=photo.id), "Delete photo", "danger", "trash", confirmation="Delete this photo for good?") }}
</div>
{% endblock %}
