{% import "console/macros.html" as ui %}

{% macro count_stats(counts, labels) %}
<div class="stats import-stats">
  {% for count in counts %}
  <div><strong>{{ "{:,}".format(count) }}</strong><span class="caption">{{ labels[loop.index0] }}</span></div>
  {% endfor %}
</div>
{% endmacro %}

{# The body of the {% call(item) %} draws one list item. Items past `visible_count` are folded. #}
{% macro folded_list(title, items, visible_count=5, max_count=200) %}
{% if items %}
<section class="stack">
  {{ ui.section_header(title) }}
  <div class="card folded-list">
    <ul>{% for item in items[:visible_count] %}{{ caller(item) }}{% endfor %}</ul>
    {% if items | length > visible_count %}
    <details>
      <summary>Show {{ [items | length, max_count] | min - visible_count }} more{{ icon("chevron-down", 16) }}</summary>
      <ul>{% for item in items[visible_count:max_count] %}{{ caller(item) }}{% endfor %}</ul>
      {% if items | length > max_count %}
      <p class="caption">And {{ "{:,}".format(items | length - max_count) }} more that are not listed.</p>
      {% endif %}
    </details>
    {% endif %}
  </div>
</section>
{% endif %}
{% endmacro %}

{% macro rate_item(rate, old_value=none) %}
<li class="difference">
  <span><strong>{{ rate.currency }}</strong> <span class="secondary">{{ rate.day | date }}</span></span>
  <span class="difference-values">
    {% if old_value %}<del>K{{ old_value }}</del>{{ icon("arrow-right", 14) }}{% endif %}
    <ins class="amount">K{{ rate.zmw_per_unit }}</ins>
  </span>
</li>
{% endmacro %}

{% macro skipped_list(title, cells) %}
{% call(cell) folded_list(title, cells) %}
{% set row_number, currency, reason = cell %}
<li class="difference">
  <strong>Row {{ row_number }}{% if currency %}, {{ currency }}{% endif %}</strong>
  <span class="caption">{{ reason }}</span>
</li>
{% endcall %}
{% endmacro %}
