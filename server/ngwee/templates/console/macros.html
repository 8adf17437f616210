{# Shared components. A `tone` is success, warning, error, info or neutral; tiles also take copper and violet. #}

{% macro brand() %}
<div class="brand">
  <img src="{{ url_for('static', filename='coin.svg') }}" alt="" width="32" height="32">
  <strong>Ngwee</strong>
  {{ pill("Console") }}
</div>
{% endmacro %}

{% macro pill(text, tone="neutral", icon_name=none) %}
<span class="pill tone-{{ tone }}">{% if icon_name %}{{ icon(icon_name, 14) }}{% endif %}{{ text }}</span>
{% endmacro %}

{% macro tile(icon_name, tone="success") %}
<span class="tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro back_link(url, label) %}
<a class="back-link" href="{{ url }}">{{ icon("arrow-left", 18) }}{{ label }}</a>
{% endmacro %}

{# Pass `text`, or use it with {% call %}. #}
{% macro notice(tone, text=none) %}
{% set icon_names = {"success": "check-circle", "warning": "exclamation-triangle", "error": "exclamation-circle"} %}
<div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
  {{ icon(icon_names.get(tone, "information-circle")) }}
  <div>{{ caller() if caller else text }}</div>
</div>
{% endmacro %}

{% macro flashed_messages() %}
{% for tone, message in get_flashed_messages(with_categories=true) %}
{{ notice(tone, message) }}
{% endfor %}
{% endmacro %}

{# The body of a {% call %} is the action. #}
{% macro empty_state(icon_name, title, message, tone="neutral") %}
<div class="card empty-state">
  {{ tile(icon_name, tone) }}
  <h2>{{ title }}</h2>
  <p class="secondary">{{ message }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{# An item of <ul class="card list">. The body of a {% call %} is the trailing content. #}
{% macro list_row(title, detail=none, url=none, icon_name=none, tone="success") %}
<li>
  {% if url %}<a class="row" href="{{ url }}">{% else %}<div class="row">{% endif %}
    {% if icon_name %}{{ tile(icon_name, tone) }}{% endif %}
    <div class="row-body">
      <div class="row-text">
        <strong>{{ title }}</strong>
        {% if detail %}<span class="caption">{{ detail }}</span>{% endif %}
      </div>
      {% if caller %}<div class="row-trailing">{{ caller() }}</div>{% endif %}
    </div>
  {% if url %}{{ icon("chevron-right", 16) }}</a>{% else %}</div>{% endif %}
</li>
{% endmacro %}

{# The body of the {% call(item) %} renders one list_row. Later items open on request. #}
{% macro expandable_list(items, visible_count=4) %}
<div class="card list">
  <ul class="list">{% for item in items[:visible_count] %}{{ caller(item) }}{% endfor %}</ul>
  {% if items[visible_count:] %}
  <details>
    <summary>{{ items[visible_count:] | length }} more {{ icon("chevron-down", 16) }}</summary>
    <ul class="list">{% for item in items[visible_count:] %}{{ caller(item) }}{% endfor %}</ul>
  </details>
  {% endif %}
</div>
{% endmacro %}

{% macro section_header(title, url=none, link_label="See all") %}
<div class="section-header">
  <h2>{{ title }}</h2>
  {% if url %}<a href="{{ url }}" aria-label="{{ link_label }}: {{ title }}">{{ link_label }}</a>{% endif %}
</div>
{% endmacro %}

{% macro pagination(page) %}
{% if page.pages > 1 %}
<nav class="pagination" aria-label="Pages">
  <span class="caption">Page {{ page.page }} of {{ page.pages }}</span>
  {% if page.has_prev %}<a class="button" href="?page={{ page.prev_num }}">Newer</a>{% endif %}
  {% if page.has_next %}<a class="button" href="?page={{ page.next_num }}">Older</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{# A POST form with its CSRF token. `warns_on_leave` asks before typed text is lost. #}
{% macro post_form(action=none, class_name="stack", has_file=false, warns_on_leave=false) %}
<form method="post" class="{{ class_name }}" novalidate
  {% if action %}action="{{ action }}"{% endif %}
  {% if has_file %}enctype="multipart/form-data"{% endif %}
  {% if warns_on_leave %}data-warns-on-leave{% endif %}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
  {{ caller() }}
</form>
{% endmacro %}

{# `variant` is secondary, primary or danger. #}
{% macro button(label, variant="primary", icon_name=none) %}
<button class="button button-{{ variant }}" {{ kwargs | xmlattr }}>{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}</button>
{% endmacro %}

{% macro post_button(action, label, variant="secondary", icon_name=none, values={}, confirmation=none) %}
{% call post_form(action, class_name="button-form") %}
  {% for name, value in values.items() %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  {{ button(label, variant, icon_name, **{"data-confirmation": confirmation}) }}
{% endcall %}
{% endmacro %}

{% macro form_errors(form) %}
{% for message in form.form_errors %}{{ notice("error", message) }}{% endfor %}
{% endmacro %}

{% macro field_messages(field) %}
<div id="{{ field.id }}-messages" class="field-messages">
  {%- for message in field.errors %}<p class="field-error">{{ message }}</p>{% endfor %}
  {%- if field.description %}<p class="caption">{{ field.description }}</p>{% endif -%}
</div>
{% endmacro %}

{# A WTForms field with its label and errors. Other keyword arguments become attributes. #}
{% macro field(field, prefix=none, suffix=none) %}
{% set attributes = dict(kwargs, **{"aria-describedby": field.id ~ "-messages", "aria-invalid": "true" if field.errors else false}) %}
<div class="field">
  {% if field.type == "BooleanField" %}
  <label class="checkbox">{{ field(**attributes) }}<span>{{ field.label.text }}</span></label>
  {% else %}
  {{ field.label }}
  <div class="control">
    {% if prefix %}<span class="affix">{{ prefix }}</span>{% endif %}
    {{ field(**attributes) }}
    {% if suffix %}<span class="affix">{{ suffix }}</span>{% endif %}
  </div>
  {% endif %}
  {{ field_messages(field) }}
</div>
{% endmacro %}

{# The browser refuses a file over `max_bytes` before it is sent. #}
{% macro file_field(upload_field, max_bytes, accept) %}
{{ field(upload_field, accept=accept, **{"data-max-bytes": max_bytes, "data-size-message": "That file is too large. The limit is " ~ (max_bytes | megabytes) ~ "."}) }}
{% endmacro %}
