{% extends "console/packs/base.html" %}
{% set section = "rates" %}
{% block title %}Review your draft{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.list_tables"), "Change something else") }}{% endblock %}
{% block subtitle %}
{%- if differences %}
{% if workspace.draft.origin %}{{ workspace.draft.origin }}. {% endif %}
{% if workspace.published_pack %}Compared with the published pack, {{ workspace.published_pack.version }}.{% else %}This will be the first pack.{% endif %}
{% endif -%}
{% endblock %}

{% block content %}
{% macro resolve_button(part, label, choice, confirmation=none) %}
{{ ui.post_button(url_for("drafts.resolve_part"), label, values={"part_key": part.part_key, "choice": choice, "state_token": workspace.state_token}, confirmation=confirmation) }}
{% endmacro %}

{% if not differences %}
{% call ui.empty_state("pencil-square", "Nothing to publish", "Change a rate or upload a pack file, and the differences appear here.") %}
<a class="button button-primary" href="{{ url_for('tables.list_tables') }}">Change a rate</a>
{% endcall %}
{% else %}
{{ packs.problem_list("Not published", form.form_errors) }}
{% for draft in overlapping_drafts %}
{% call ui.notice("warning") %}
<p>The <a href="{{ url_for('scheduled.show_draft', draft_id=draft.id) }}">publication scheduled for {{ draft.scheduled_date | date }}</a> changes the same figures. Whichever comes second will be stopped for review.</p>
{% endcall %}
{% endfor %}
<div class="columns">
  <div class="stack">
    {% for part in differences %}
    {% set part_type, _, name = part.part_key.partition(":") %}
    {% call packs.difference_card(part, shows_slips=true) %}
      {% if part.part_key in workspace.conflicting_keys %}
      {{ ui.notice("error", "This was published again after your change began. Keeping yours replaces what is published, as shown above.") }}
      <div class="button-row">
        {{ resolve_button(part, "Keep what is published", "undo") }}
        {{ resolve_button(part, "Keep mine", "keep") }}
      </div>
      {% else %}
      <div class="button-row">
        {% set period = workspace.find_changed_period(part.part_key) %}
        {% if part_type == "table" and workspace.parts[part.part_key] %}
        <a class="button" href="{{ url_for('tables.edit_table', table_id=name, revision=period or workspace.parts[part.part_key].asOf) }}">Edit</a>
        {% elif part_type == "indicator" and workspace.parts[part.part_key] %}
        <a class="button" href="{{ url_for('tables.edit_indicator', name=name, period=period) }}">Edit</a>
        {% endif %}
        {% if workspace.published_pack %}{{ resolve_button(part, "Undo", "undo", "Undo your change to " ~ part.title ~ "?") }}{% endif %}
      </div>
      {% endif %}
    {% endcall %}
    {% endfor %}
  </div>
  <div class="stack">
    {% if workspace.conflicting_keys %}
    {{ ui.notice("info", "You can publish once you have chosen what to keep.") }}
    {% else %}
    {% call ui.post_form(class_name="card stack") %}
      {{ form.state_token }}
      <h2>Publish to phones</h2>
      <fieldset class="field" aria-label="{{ form.timing.label.text }}">
        <div class="segmented">{% for option in form.timing %}<label>{{ option }}{{ option.label.text }}</label>{% endfor %}</div>
        {{ ui.field_messages(form.timing) }}
      </fieldset>
      <div class="when-scheduled">{{ ui.field(form.publish_date) }}</div>
      {% if form.has_slips %}{{ ui.field(form.are_slips_confirmed) }}{% endif %}
      <div class="button-form when-immediate">{{ ui.button("Publish now", icon_name="paper-airplane") }}</div>
      <div class="button-form when-scheduled">{{ ui.button("Schedule", icon_name="calendar-days") }}</div>
    {% endcall %}
    {% endif %}
    {{ ui.post_button(url_for("drafts.discard_draft"), "Discard draft", "danger", "trash", {"state_token": workspace.state_token}, "Discard every change in your draft?") }}
  </div>
</div>
{% endif %}
{% endblock %}
