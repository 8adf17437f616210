{% extends "console/packs/base.html" %}
{% set section = "rates" %}
{% block title %}{{ table.title }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.list_tables"), "Rates and fees") }}{% endblock %}
{% block actions %}{% if stale_table %}<span>{{ packs.staleness_pill(stale_table) }}</span>{% endif %}{% endblock %}
{% block subtitle %}
{%- if form.is_movable %}Your draft’s figures from{% elif form.revision.asOf > today %}Figures that start on{% elif form.next_revision_date %}Figures of{% else %}Figures in force since{% endif %} {{ form.revision.asOf | date }}
{%- endblock %}

{% block content %}
{% macro figure_field(index) %}
{{ ui.field(form.get_figure_field(index), prefix="K" if table.unit in ("price", "kwacha"), suffix="%" if table.unit == "percent") }}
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
    {% if scales %}
    {% for scale in scales.values() %}
    <div class="card">
      <fieldset class="scale">
        {% if figures.get_row_label(scale[0][1]) %}<legend>{{ figures.get_row_label(scale[0][1]) }}</legend>{% endif %}
        <div class="band caption" aria-hidden="true"><strong>Up to</strong><strong>{{ figures.FIGURE_LABELS[table.unit] }}</strong></div>
        {% for index, row in scale %}
        <div class="band">
          {% if form.get_bound_field(index) %}{{ ui.field(form.get_bound_field(index)) }}{% else %}<p class="secondary">No limit</p>{% endif %}
          {{ figure_field(index) }}
        </div>
        {% endfor %}
      </fieldset>
    </div>
    {% endfor %}
    {% else %}
    <div class="card field-grid">
      {% for row in form.revision.rows %}{{ figure_field(loop.index0) }}{% endfor %}
    </div>
    {% endif %}
    <div class="card stack">
      {{ ui.field(form.as_of) }}
      <p class="caption">
        {% if form.is_movable %}
        The first day on which these figures apply.
        {% else %}
        A later date adds new figures and keeps the old ones as history. To correct a mistake, pick {{ form.revision.asOf | date }}.
        {% if stale_table %}If you checked and nothing has changed, save as it is.{% endif %}
        {% endif %}
      </p>
      <details class="options" {% if form.source_ids.errors or form.valid_until.errors or form.revision.verificationStatus == "unconfirmed" %}open{% endif %}>
        <summary>Sources and end date {{ icon("chevron-down", 16) }}</summary>
        <div class="stack">
          {{ ui.field(form.verification_status) }}
          {% if not form.next_revision_date %}{{ ui.field(form.valid_until) }}{% endif %}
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
