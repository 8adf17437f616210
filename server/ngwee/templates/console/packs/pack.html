{% extends "console/packs/base.html" %}
{% set section = "packs" %}
{% block title %}Pack {{ pack.version }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("packs.list_packs"), "Published packs") }}{% endblock %}
{% block content %}
<div class="columns">
  <div class="stack">
    {% for part in differences %}
    {{ packs.difference_card(part) }}
    {% else %}
    {{ ui.empty_state("archive-box", pack.summary, "There are no differences to show. Download the pack to see everything in it.") }}
    {% endfor %}
  </div>
  <div class="card stack">
    <div>{{ ui.pill("Live on phones", "success", "check-circle") if is_latest else ui.pill("Replaced by a later pack") }}</div>
    <div class="row-text">
      <strong>{{ pack.summary }}</strong>
      <span class="caption">{{ pack.published_by }} · {{ pack.published_at | datetime }}</span>
    </div>
    <a class="button" href="{{ url_for('packs.download_pack', version=pack.version) }}">{{ icon("arrow-down-tray") }}Download</a>
    {% if not is_latest %}
    {{ ui.post_button(url_for("packs.start_rollback", version=pack.version), "Roll back to this pack", icon_name="arrow-uturn-left") }}
    <p class="caption">A rollback publishes these figures again under a new version. You review it first.</p>
    {% elif previous_pack %}
    {{ ui.post_button(url_for("packs.start_rollback", version=previous_pack.version), "Undo this publication", icon_name="arrow-uturn-left") }}
    <p class="caption">This brings back the figures of {{ previous_pack.version }}. You review them first.</p>
    {% endif %}
  </div>
</div>
{% endblock %}
