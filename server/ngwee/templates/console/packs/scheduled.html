{% extends "console/packs/base.html" %}
{% set section = "packs" %}
{% set draft = workspace.draft %}
{% block title %}Scheduled for {{ draft.scheduled_date | date }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("packs.list_packs"), "Published packs") }}{% endblock %}
{% block subtitle %}By {{ draft.operator.email }}{% endblock %}
{% block content %}
{% if draft.failure_message %}
{{ packs.problem_list("Stopped, and not published", draft.failure_message.splitlines()) }}
{% elif workspace.conflicting_keys %}
{{ ui.notice("warning", "Some of these figures were published again since, so this will be stopped. Move it to your draft and choose what to keep.") }}
{% endif %}
<div class="columns">
  <div class="stack">
    {% for part in differences %}
    {{ packs.difference_card(part) }}
    {% else %}
    {{ ui.empty_state("check-circle", "Already published", "Phones already get these figures, so you can cancel this.") }}
    {% endfor %}
  </div>
  <div class="card stack">
    <p class="secondary">To edit it, publish it now or pick another day, move it to your draft.</p>
    {{ ui.post_button(url_for("scheduled.reopen_draft", draft_id=draft.id), "Move to my draft", "primary", "pencil-square") }}
    {{ ui.post_button(url_for("scheduled.cancel_draft", draft_id=draft.id), "Cancel publication", "danger", "trash", confirmation="Cancel this publication and discard its changes?") }}
  </div>
</div>
{% endblock %}
