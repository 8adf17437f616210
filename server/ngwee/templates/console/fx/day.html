{% extends "console/base.html" %}
{% set section = "fx" %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('static', filename='exchange-rates.css') }}">
<script defer src="{{ url_for('static', filename='day-picker.js') }}"></script>
{% endblock %}
{% block back %}{{ ui.back_link(url_for(".show_rates"), "Exchange rates") }}{% endblock %}
{% block title %}Enter rates by hand{% endblock %}
{% block subtitle %}Add or correct one day. Later uploads never replace a rate that you type here.{% endblock %}
{% block content %}
<form id="day-picker" class="card narrow day-picker" novalidate>
  {{ ui.field(picker.date, min="2006-01-01", max=today) }}
  {{ ui.button("Open", "secondary") }}
</form>
{% if form %}
{% call ui.post_form(class_name="stack narrow", warns_on_leave=true) %}
<div class="card stack">
  <h2>Rates for {{ picker.date.data.strftime("%A") }} {{ picker.date.data | date }}</h2>
  <p class="secondary">Kwacha for one unit. Leave a currency empty if it has no rate for this day. Emptying one removes its rate.</p>
  {{ ui.form_errors(form) }}
  {% if warnings %}
  {% call ui.notice("warning") %}
    <strong>Check before saving</strong>
    <ul>{% for warning in warnings %}<li>{{ warning }}</li>{% endfor %}</ul>
    {{ ui.field(form.is_confirmed) }}
  {% endcall %}
  {% endif %}
  <div class="field-grid">
    {% for currency, previous in previous_rates.items() %}
    <div class="field">
      {{ ui.field(form[currency], prefix="K", inputmode="decimal", autocomplete="off") }}
      {% if previous %}<p class="caption">Before: K{{ previous.zmw_per_unit }} on <a href="{{ url_for('.edit_day', date=previous.day) }}">{{ previous.day | date }}</a></p>{% endif %}
      {{ form["original_" ~ currency]() }}
    </div>
    {% endfor %}
  </div>
</div>
<div class="submit-bar">{{ ui.button("Save rates") }}</div>
{% endcall %}
{% endif %}
{% endblock %}
