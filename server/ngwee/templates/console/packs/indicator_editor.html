{% extends "console/packs/base.html" %}
{% set section = "rates" %}
{% set description = figures.describe_indicator(name) %}
{% block title %}{{ description.title }}{% endblock %}
{% block back %}{{ ui.back_link(url_for("tables.list_tables"), "Rates and fees") }}{% endblock %}
{% block subtitle %}Latest: {{ description.format_value(points[-1].value) }}, {{ figures.format_period(points[-1].period) }}{% endblock %}

{% block content %}
{{ packs.editor_notices(form, is_stale, is_in_draft) }}
<div class="columns">
  {% call ui.post_form(class_name="card stack", warns_on_leave=true) %}
    {{ form.fingerprint }}
    <h2>{{ "Correct a figure" if corrected_point else "Add the next figure" }}</h2>
    <div class="field-grid">
      {{ ui.field(form.value, suffix=description.suffix) }}
      {{ ui.field(form.period) }}
    </div>
    {{ ui.field(form.source) }}
    {{ ui.button("Save and review") }}
  {% endcall %}
  <section class="stack">
    {{ ui.section_header("History") }}
    {% call(point) ui.expandable_list(points | reverse | list, 6) %}
      {% call ui.list_row(figures.format_period(point.period), url=url_for("tables.edit_indicator", name=name, period=point.period)) %}
        <span class="amount">{{ description.format_value(point.value) }}</span>
      {% endcall %}
    {% endcall %}
  </section>
</div>
{% endblock %}
