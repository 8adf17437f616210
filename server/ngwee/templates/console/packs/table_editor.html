{% extends "console/packs/base.html" %}
{% set section = "rates" %}
{% block title %}{{ table.title }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.list_tables"), "Rates and fees") }}{% endblock %}
{% block actions %}{% if stale_table %}<span>{{ packs.staleness_pill(stale_table) }}</span>{% endif %}{% endblock %}
{% block subtitle %}
{%- if form.revision.asOf > today %}Figures that start on{% elif form.is_movable %}Your draft’s figures from{% elif form.next_revision_date %}Figures of{% else %}Figures in force since{% endif %} {{ form.revision.asOf | date }}
{%- endblock %}

{% block content %}
{% macro figure_field(index) %}
{{ ui.field(form.get_figure_field(index), prefix="K" if table.unit in ("price", "kwacha"), suffix="%" if table.unit == "percent") }}
{% endmacro %}

{% macro band_fields(index) %}
<div class="band">
  {% if form.get_bound_field(index) %}{{ ui.field(form.get_bound_field(index)) }}{% else %}<p class="secondary">No limit</p>{% endif %}
  {{ figure_field(index) }}
</div>
{% endmacro %}

{% macro revision_row(revision) %}
{% call ui.list_row(revision.asOf | date, figures.STATUS_LABELS[revision.verificationStatus], url_for("tables.edit_table", table_id=table.id, revision=revision.asOf)) %}
  {% if revision.asOf == form.revision.asOf %}{{ ui.pill("Shown", "success") }}{% elif revision.asOf > today %}{{ ui.pill("Upcoming", "info") }}{% endif %}
{% endcall %}
{% endmacro %}

{{ packs.editor_notices(form, is_stale, is_in_draft) }}
<div class="columns">
  {% call ui.post_form(warns_on_leave=true) %}
    {{ form.fingerprint }}
    {% if has_scales %}
    {% for scale in form.row_groups %}
    {% set blank_index = scale[-1][0] %}
    <div class="card">
      <fieldset class="scale">
        {% if figures.get_row_label(scale[0][1]) %}<legend>{{ figures.get_row_label(scale[0][1]) }}</legend>{% endif %}
        <div class="band caption" aria-hidden="true"><strong>Up to</strong><strong>{{ figures.FIGURE_LABELS[table.unit] }}</strong></div>
        {% for index, row in scale[:-1] %}{{ band_fields(index) }}{% endfor %}
        <details class="band-options" {% if not form.is_band_empty(blank_index) %}open{% endif %}>
          <summary>Add or remove a band {{ icon("chevron-down", 16) }}</summary>
          {{ band_fields(blank_index) }}
          <p class="caption">Type a new band here, and it is put in order. To remove a band, empty both of its boxes.</p>
        </details>
      </fieldset>
    </div>
    {% endfor %}
    {% else %}
    <div class="card field-grid">
      {% for row in form.revision.rows %}{{ figure_field(loop.index0) }}{% endfor %}
    </div>
    {% endif %}
    <div class="card stack">
      <div class="field">
        {{ ui.field(form.as_of) }}
        <p class="caption">
          {% if form.is_movable %}
          The first day on which these figures apply.
          {% elif form.can_move_earlier %}
          An earlier date moves the start of these figures. A later one adds new figures.
          {% elif form.as_of.object_data | string == form.revision.asOf %}
          Keep {{ form.revision.asOf | date }} to correct these figures. A later date adds new ones and keeps these as history.
          {% else %}
          The old figures are kept as history. To correct them instead, pick {{ form.revision.asOf | date }}.
          {% if stale_table %}If you checked and nothing has changed, save as it is.{% endif %}
          {% endif %}
        </p>
      </div>
      {% set valid_until_field = "" if form.next_revision_date else ui.field(form.valid_until) %}
      {% if table.validUntil %}{{ valid_until_field }}{% endif %}
      <details class="options" {% if form.source_ids.errors or form.valid_until.errors or form.revision.verificationStatus == "unconfirmed" %}open{% endif %}>
        <summary>{{ "Sources" if table.validUntil else "Sources and end date" }} {{ icon("chevron-down", 16) }}</summary>
        <div class="stack">
          {{ ui.field(form.verification_status) }}
          {% if not table.validUntil %}{{ valid_until_field }}{% endif %}
          <fieldset>
            <legend>{{ form.source_ids.label.text }}</legend>
            {{ ui.field_messages(form.source_ids) }}
            <div class="checklist">
              {% for choice in form.source_ids.choices %}
              <label class="checkbox"><input type="checkbox" name="source_ids" value="{{ choice.value }}" {% if choice.value in (form.source_ids.data or []) %}checked{% endif %}><span>{{ choice.label }}</span></label>
              {% endfor %}
            </div>
          </fieldset>
        </div>
      </details>
      <p class="caption cited-sources">
        {{ figures.STATUS_LABELS[form.revision.verificationStatus] }}
        {% for choice in form.source_ids.choices if choice.value in form.revision.sourceIds %} · {{ choice.label }}{% endfor %}
      </p>
    </div>
    <div class="submit-bar">{{ ui.button("Save and review") }}</div>
  {% endcall %}

  <div class="stack">
    <section class="stack">
      {{ ui.section_header("Evidence") }}
      <div class="card stack">
        {% if photos %}
        <ul class="photo-grid">
          {% for photo in photos %}
          <li>
            <a href="{{ url_for('evidence.show_photo', photo_id=photo.id) }}">
              <img src="{{ url_for('evidence.get_thumbnail', photo_id=photo.id) }}" alt="" loading="lazy">
              {{ photo.caption or photo.file_name }}
              <span class="caption">{{ photo.uploaded_at | datetime }}</span>
            </a>
          </li>
          {% endfor %}
        </ul>
        {% else %}
        <p class="secondary">No photo yet. Keep the poster or notice that these figures come from. Only operators can see it.</p>
        {% endif %}
        <a class="button" href="{{ url_for('evidence.attach_photo', table_id=table.id) }}">{{ icon("camera") }}Attach a photo</a>
      </div>
    </section>
    <section class="stack">
      {{ ui.section_header("History") }}
      {% call(revision) ui.expandable_list(revisions | reverse | list) %}{{ revision_row(revision) }}{% endcall %}
    </section>
  </div>
</div>
{% endblock %}
